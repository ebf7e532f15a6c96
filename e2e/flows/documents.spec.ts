import { expect, test } from '../support/fixtures';
import { renderPhoto } from '../support/samples';

const RECEIPT_HTML =
  '<h1>Hardware store</h1><p>Galvanized flashing, four lengths</p><p>Total paid by card: 350.00</p>';

test('deleting a receipt keeps its expense', async ({
  phone,
  page,
  account,
  home,
  project,
}) => {
  const file = await renderPhoto(page, RECEIPT_HTML);
  const receipt = await account.uploadDocument({
    homeId: home.id,
    type: 'receipt',
    name: 'Flashing',
    file,
  });
  await account.post('/expenses', {
    projectId: project.id,
    amount: 350,
    date: '2026-12-01',
    documentId: receipt.id,
  });
  await phone.signIn(account);
  await phone.openTab('Documents');

  await phone.pressButtons('Options for Flashing', 'Delete document', 'Delete');

  await expect
    .poll(() => account.get('/expenses'))
    .toMatchObject([{ amount: 350, documentId: null }]);
});

test('a document can be moved to a project', async ({
  phone,
  page,
  account,
  project,
}) => {
  await phone.signIn(account);
  await phone.openTab('Documents');
  await phone.pressButtons('Add a document', 'Quote');
  await phone.chooseFile(
    'Choose a file',
    await renderPhoto(page, RECEIPT_HTML, 'Roof quote.jpg'),
  );

  await phone.pressButtons('Options for Roof quote', 'Move to a project');
  await phone.getField('Project').selectOption({ label: project.title });
  await phone.pressButtons('Save');

  await expect
    .poll(() => account.get('/documents'))
    .toMatchObject([
      { name: 'Roof quote', type: 'quote', projectId: project.id },
    ]);
});

test('search finds a word inside a photographed receipt', async ({
  phone,
  page,
  account,
  home,
}) => {
  const file = await renderPhoto(page, RECEIPT_HTML);
  await account.uploadDocument({
    homeId: home.id,
    type: 'receipt',
    name: 'Saturday run',
    file,
  });
  await expect
    .poll(() => account.get('/search?query=galvanized'), { timeout: 60_000 })
    .toHaveLength(1);
  await phone.signIn(account);

  await phone.pressButtons('Search');
  await phone.fillFields({ 'Search everything': 'GALVAN' });
  await phone.pressButtons(/^Saturday run/);

  await expect(phone.getHeading('Saturday run')).toBeVisible();
});

test('a double tap zooms a photo', async ({ phone, page, account, home }) => {
  const file = await renderPhoto(page, RECEIPT_HTML);
  await account.uploadDocument({
    homeId: home.id,
    type: 'photo',
    name: 'Attic',
    file,
  });
  await phone.signIn(account);
  await phone.openTab('Documents');
  await phone.pressButtons(/^Attic/);

  await phone.getField('Attic').dblclick();

  await expect(phone.getField('Attic')).toHaveCSS(
    'transform',
    'matrix(2.5, 0, 0, 2.5, 0, 0)',
  );
});
