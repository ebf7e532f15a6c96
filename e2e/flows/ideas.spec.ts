import { expect, test } from '../support/fixtures';

const IDEA = 'We would like a 12 by 16 ft deck.';

test.beforeEach(async ({ phone, account }) => {
  await account.post('/homes', { nickname: 'Main house' });
  await phone.signIn(account);
  await phone.openAddScreen('Explore idea');
  await phone.sendMessage(IDEA);
  await expect(phone.getButton('Save as project')).toBeVisible();
});

test("Save as project makes an Ideas project with the chosen approach's range", async ({
  phone,
  account,
}) => {
  const [{ proposal }] = await account.get('/ideas');
  const { title, costLow, costHigh } = proposal.approaches[1];

  await phone.selectOption(new RegExp(`^${title}`));
  await phone.pressButtons('Save as project');

  await expect(phone.getButton('Status: Ideas')).toBeVisible();
  expect(await account.get('/projects')).toMatchObject([
    { estLow: costLow, estHigh: costHigh },
  ]);
});

test('a saved idea keeps its conversation', async ({ phone }) => {
  await phone.pressButtons('Save as project', 'Open the conversation');

  await expect(phone.getText(IDEA)).toBeVisible();
});

test('leaving the chat keeps an unsaved idea', async ({ phone }) => {
  await phone.goBack();

  await phone.openAddScreen('Explore idea');

  await expect(phone.getText(IDEA)).toBeVisible();
});
