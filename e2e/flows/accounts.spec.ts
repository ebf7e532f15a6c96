import { readdirSync, readFileSync } from 'node:fs';
import { Account, createEmail } from '../support/Account';
import { expect, test } from '../support/fixtures';
import { MAIL_DIRECTORY } from '../support/servers';

function findResetCode(email: string) {
  const messages = readdirSync(MAIL_DIRECTORY)
    .filter(name => name.endsWith('.json'))
    .map(name => JSON.parse(readFileSync(`${MAIL_DIRECTORY}/${name}`, 'utf8')));
  return messages
    .find(message => message.to === email)
    ?.text.match(/\d{4} ?\d{4}/)?.[0];
}

test('a first sign-in asks for a home, then shows the empty value state', async ({
  phone,
  account,
}) => {
  await phone.signIn(account);
  await expect(phone.getHeading('Create home')).toBeVisible();

  await phone.fillFields({ Nickname: 'Main house' });
  await phone.pressButtons('Save');

  await expect(
    phone.getText('Add purchase price to start tracking value.'),
  ).toBeVisible();
});

test('creating an account signs the user in', async ({ phone, page }) => {
  await page.goto('/');
  await phone.pressButtons('Create an account');
  await phone.fillFields({ Email: createEmail(), Password: 'a long password' });
  await phone.pressButtons('Create account');

  await expect(phone.getHeading('Create home')).toBeVisible();
});

test("social sign-in opens an account for the provider's identity", async ({
  phone,
  page,
}) => {
  const email = createEmail();
  await page.addInitScript(
    `localStorage.setItem('preview.openIdEmail', '${email}')`,
  );
  await page.goto('/');

  await phone.pressButtons(/^Continue with/);
  await expect(phone.getHeading('Create home')).toBeVisible();
  await phone.pressButtons('Account');

  await expect(phone.getText(email)).toBeVisible();
});

test('a code from the reset email sets a new password', async ({
  phone,
  page,
  account,
}) => {
  await page.goto('/');
  await phone.fillFields({ Email: account.email });
  await phone.pressButtons('Forgot password?', 'Send code');
  await expect.poll(() => findResetCode(account.email)).toBeDefined();

  await phone.fillFields({
    Code: findResetCode(account.email),
    'New password': 'a new password',
  });
  await phone.pressButtons('Set password');

  await expect(phone.getHeading('Create home')).toBeVisible();
});

test('changing the password keeps this device signed in', async ({
  phone,
  account,
  home,
}) => {
  await phone.signIn(account);
  await phone.pressButtons('Account', 'Change password');
  await phone.fillFields({
    'Current password': account.password,
    'New password': 'a new password',
  });
  await phone.pressButtons('Save');
  await expect(phone.getText('Password changed.')).toBeVisible();

  const response = phone.page.waitForResponse(`**/homes/${home.id}/estimates`);
  await phone.page.reload();

  expect((await response).status()).toBe(200);
});

test("the next user does not see the previous user's home", async ({
  phone,
  account,
  project,
  request,
}) => {
  const nextAccount = new Account(request);
  await nextAccount.signUp();
  await phone.signIn(account);
  await phone.openTab('Ledger');
  await expect(phone.getText(project.title)).toBeVisible();
  await phone.openTab('Home');
  await phone.pressButtons('Account', 'Sign out');
  await expect(phone.getButton('Sign in')).toBeVisible();

  await phone.signIn(nextAccount);

  await expect(phone.getHeading('Create home')).toBeVisible();
});

test('a deleted account cannot sign in', async ({ phone, account }) => {
  await phone.signIn(account);
  await expect(phone.getHeading('Create home')).toBeVisible();
  await phone.pressButtons('Account', 'Delete account', 'Delete');

  await phone.fillFields({ Email: account.email, Password: account.password });
  await phone.pressButtons('Sign in');

  await expect(
    phone.getText("That email and password don't match."),
  ).toBeVisible();
});
