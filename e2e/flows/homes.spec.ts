import { readFileSync } from 'node:fs';
import { expect, test } from '../support/fixtures';

test('an estimate needs a purchase price', async ({ phone, account, home }) => {
  await phone.signIn(account);

  await phone.pressButtons('Refresh estimate');

  await expect(phone.getHeading('Add the purchase price')).toBeVisible();
  expect(await account.get(`/homes/${home.id}/estimates`)).toEqual([]);
});

test('adding a purchase price gives the first estimate', async ({
  phone,
  account,
  home,
}) => {
  await phone.signIn(account);

  await phone.pressButtons('Add purchase price');
  await phone.fillFields({ 'Purchase price': '400,000' });
  await phone.pressButtons('Save');

  await expect(phone.getText('$368k – $432k')).toBeVisible();
  expect(await account.get(`/homes/${home.id}/estimates`)).toHaveLength(1);
});

test('touching the start of the chart shows the purchase', async ({
  phone,
  page,
  account,
  home,
}) => {
  await account.patch(`/homes/${home.id}`, {
    purchasePrice: 400_000,
    purchaseDate: '2023-03-15',
  });
  await phone.signIn(account);

  await page
    .getByRole('img', { name: /^Value history/ })
    .hover({ position: { x: 50, y: 60 } });
  await page.mouse.down();

  await expect(phone.getText('Bought Mar 15, 2023')).toBeVisible();
});

test('deleting the only home returns to Create home', async ({
  phone,
  account,
  project,
}) => {
  await phone.signIn(account);

  await phone.pressButtons(
    /switch or edit home/,
    'Edit this home',
    'Delete home',
    'Delete',
  );

  await expect(phone.getHeading('Create home')).toBeVisible();
  await expect
    .poll(() => account.get('/projects'))
    .not.toContainEqual(expect.objectContaining({ id: project.id }));
});

test('exporting a home shares a ZIP of its records', async ({
  phone,
  page,
  account,
  home,
}) => {
  await account.post('/projects', {
    homeId: home.id,
    title: 'Paint the porch',
  });
  await phone.signIn(account);

  const download = page.waitForEvent('download');
  await phone.pressButtons(/switch or edit home/, /^Export this home/);

  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(
    /^PK.*projects\.csv/is,
  );
});
