import { expect, test } from '../support/fixtures';
import { Phone } from '../support/Phone';

test('expenses of 1,200 and 350 show a spend of 1,550', async ({
  phone,
  account,
  project,
}) => {
  await phone.signIn(account);
  await phone.openProject(project.title);

  await phone.addExpense('1,200');
  await phone.addExpense('350');

  await expect(phone.getText('$1,550')).toBeVisible();
});

test.describe('completing a project', () => {
  test.beforeEach(async ({ phone, account, project }) => {
    await account.post('/expenses', {
      projectId: project.id,
      amount: 1890,
      date: '2026-12-01',
    });
    await phone.signIn(account);
    await phone.openProject(project.title);
    await phone.pressButtons('Status: In Progress');
    await phone.selectOption('Complete');
  });

  test("dates it with the phone's today", async ({
    page,
    account,
    project,
  }) => {
    const today = await page.evaluate(() =>
      new Date().toLocaleDateString('en-CA'),
    );

    await expect
      .poll(() => account.get(`/projects/${project.id}`))
      .toMatchObject({ completedAt: today });
  });

  test('logs the move', async ({ phone }) => {
    await expect(phone.getText(/^Moved to Complete/)).toBeVisible();
  });

  test('adds its spend to total invested', async ({ phone }) => {
    await phone.goBack();
    await phone.openTab('Home');

    await expect(phone.getButton(/^Total invested/)).toContainText('$1,890');
  });
});

test('a Hidden project is listed only under its own chip', async ({
  phone,
  account,
  home,
  project,
}) => {
  await account.post('/projects', {
    homeId: home.id,
    title: 'Add a hot tub',
    status: 'hidden',
  });
  await phone.signIn(account);
  await phone.openTab('Ledger');
  await expect(phone.getText(project.title)).toBeVisible();
  await expect(phone.getText('Add a hot tub')).toBeHidden();

  await phone.selectOption('Hidden');

  await expect(phone.getText('Add a hot tub')).toBeVisible();
});

test('a low estimate above the high one saves nothing', async ({
  phone,
  account,
  home,
}) => {
  await phone.signIn(account);
  await phone.openAddScreen('Enter project');

  await phone.fillFields({
    Title: 'Replace the fence',
    'Estimate, low': '5,000',
    'Estimate, high': '3,000',
  });
  await phone.pressButtons('Save');

  await expect(phone.getText("High can't be less than low.")).toBeVisible();
  expect(await account.get(`/projects?homeId=${home.id}`)).toEqual([]);
});

test('what a past project cost becomes an expense on its date', async ({
  phone,
  account,
  home,
}) => {
  await phone.signIn(account);
  await phone.openAddScreen('Enter project');

  await phone.selectOption('Complete');
  await phone.fillFields({
    Title: 'New furnace',
    'Completed on': '2009-11-01',
    'What it cost': '$4,200.50',
  });
  await phone.pressButtons('Save');

  await expect
    .poll(() => account.get(`/expenses?homeId=${home.id}`))
    .toMatchObject([{ amount: 4201, date: '2009-11-01' }]);
});

test('an edit appears on a second device without a reload', async ({
  phone,
  browser,
  account,
  project,
}) => {
  const secondPhone = new Phone(await browser.newPage());
  await secondPhone.signIn(account);
  await secondPhone.openProject(project.title);
  await phone.signIn(account);
  await phone.openProject(project.title);

  await phone.addExpense('350');

  await expect(secondPhone.getButton(/^Expense \$350/)).toBeVisible();
  await secondPhone.page.close();
});
