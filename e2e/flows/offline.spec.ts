import { expect, test } from '../support/fixtures';
import { readSampleReport, renderPhoto } from '../support/samples';

test.beforeEach(async ({ phone, account, project }) => {
  await phone.signIn(account);
  await phone.openTab('Ledger');
  await expect(phone.getText(project.title)).toBeVisible();
});

test('an expense added offline is synced on reconnect', async ({
  phone,
  account,
  project,
}) => {
  await phone.setOffline(true);
  await phone.openProject(project.title);
  await phone.addExpense('350');
  await expect(
    phone.getButton('Offline · 1 change will sync later'),
  ).toBeVisible();
  expect(await account.get('/expenses')).toEqual([]);

  await phone.setOffline(false);

  await expect
    .poll(() => account.get('/expenses'))
    .toMatchObject([{ amount: 350 }]);
});

test('Explore idea needs a connection', async ({ phone }) => {
  await phone.setOffline(true);

  await phone.openAddScreen('Explore idea');
  await phone.fillFields({ Message: 'A new deck' });

  await expect(phone.getText('Needs a connection')).toBeVisible();
  await expect(phone.getButton('Send')).toBeDisabled();
});

test('a cold start without a network shows the ledger with its unsent expense', async ({
  phone,
  project,
}) => {
  await phone.setOffline(true);
  await phone.openProject(project.title);
  await phone.addExpense('350');

  await phone.restartApp();
  await phone.openTab('Ledger');

  await expect(phone.getText('$350 spent')).toBeVisible();
});

test('a project, its expense and its receipt made offline all reach the server', async ({
  phone,
  page,
  account,
}) => {
  const photo = await renderPhoto(page, '<h1>Paint</h1>');
  await phone.setOffline(true);
  await phone.openAddScreen('Enter project');
  await phone.fillFields({ Title: 'Paint the basement' });
  await phone.pressButtons('Save', 'Add expense', 'Add a receipt');
  await phone.chooseFile('Take a photo', photo);
  await phone.fillFields({ Amount: '85' });
  await phone.pressButtons('Save');
  await expect(
    phone.getButton('Offline · 4 changes will sync later'),
  ).toBeVisible();

  await phone.restartApp();
  await phone.setOffline(false);

  await expect
    .poll(() => account.get('/expenses'))
    .toMatchObject([{ amount: 85, documentId: expect.any(String) }]);
});

test('a document that was opened before opens offline', async ({
  phone,
  account,
  home,
}) => {
  await account.uploadDocument({
    homeId: home.id,
    type: 'manual',
    name: 'Furnace',
    file: readSampleReport(),
  });
  await phone.openTab('Home');
  await phone.openTab('Documents');
  await phone.pressButtons(/^Furnace/);
  await expect(phone.getText('Page 1 of 12')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openTab('Documents');
  await phone.pressButtons(/^Furnace/);

  await expect(phone.getText('Page 1 of 12')).toBeVisible();
});

test('an edit that lost to a later one can be applied again', async ({
  phone,
  account,
  project,
}) => {
  await phone.setOffline(true);
  await phone.openProject(project.title);
  await phone.pressButtons('Project options', 'Edit project');
  await phone.fillFields({ Notes: 'Call on Monday' });
  await phone.pressButtons('Save');
  await expect(phone.getButton('Add expense')).toBeVisible();
  await account.patch(`/projects/${project.id}`, { title: 'Replace the roof' });
  await phone.setOffline(false);

  await phone.pressButtons("1 change couldn't be saved", 'Apply again', 'Save');

  await expect
    .poll(() => account.get(`/projects/${project.id}`))
    .toMatchObject({ title: 'Replace the roof', notes: 'Call on Monday' });
});
