import { writeFileSync } from 'node:fs';
import { expect, test } from '../support/fixtures';
import {
  createPdfFile,
  readSampleReport,
  renderPdf,
  renderPhoto,
} from '../support/samples';

test.beforeEach(async ({ phone, account }) => {
  await account.post('/homes', { nickname: 'Main house' });
  await phone.signIn(account);
});

test('a 12-page report moves from queued through parsing to ready', async ({
  phone,
  page,
}) => {
  await phone.waitForHome();
  // A refetch of the list could skip a state, so those requests stay pending.
  await page.route('**/api/reports', async route => {
    if (route.request().method() === 'POST') {
      await route.continue();
    }
  });
  // Each state lasts too briefly for polling, so the page records them.
  await page.evaluate(`
    window.importStates = new Set();
    new MutationObserver(() => {
      const progressBar = document.querySelector('[aria-label^="Import: "]');
      if (progressBar) importStates.add(progressBar.ariaLabel);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  `);

  await phone.importPdf(readSampleReport());

  await expect(phone.getText('24 findings from 12 pages')).toBeVisible();
  expect(await page.evaluate('[...importStates]')).toEqual([
    'Import: Uploading',
    'Import: Queued',
    'Import: Reading pages',
  ]);
});

test('imported findings list safety first, with a trade and a range', async ({
  phone,
}) => {
  await phone.importPdf(readSampleReport());

  await expect(phone.getHeading(/ · \d+$/).first()).toHaveText(
    /^Safety \/ Major/,
  );
  await expect(phone.getButton(/^Double-tapped breaker/)).toHaveText(
    /Safety · Electrician\$\d+ – \$\d+/,
  );
});

test('a report without defects says that none was detected', async ({
  phone,
  page,
}) => {
  await phone.importPdf(
    await renderPdf(
      page,
      '<h1>Roof</h1><p>The roof covering is asphalt shingle and is in good condition.</p>',
    ),
  );

  await expect(phone.getHeading('No findings detected')).toBeVisible();
});

test('a truncated PDF fails with its cause', async ({ phone }) => {
  await phone.importPdf(
    createPdfFile(readSampleReport().buffer.subarray(0, 20_000)),
  );

  await expect(
    phone.getText(/^That file is damaged or incomplete/),
  ).toBeVisible();
});

test('a PDF over 40 MB is refused with the limit', async ({
  phone,
}, testInfo) => {
  const path = testInfo.outputPath('large.pdf');
  writeFileSync(path, Buffer.alloc(41 * 1024 * 1024));
  await phone.openAddScreen('Import report');

  await phone.chooseFile(/^Choose a PDF/, path);

  await expect(
    phone.getText('That PDF is over the 40 MB limit.'),
  ).toBeVisible();
});

test('Retry completes an upload that lost its connection', async ({
  phone,
  page,
}) => {
  await phone.waitForHome();
  await page.route('**/api/documents', route => route.abort());
  await phone.importPdf(readSampleReport());
  await expect(phone.getHeading('Import failed')).toBeVisible();

  await page.unroute('**/api/documents');
  await phone.pressButtons('Retry');

  await expect(phone.getText('24 findings from 12 pages')).toBeVisible();
});

test('scanned pages are read as one report', async ({ phone, page }) => {
  const firstPage = await renderPhoto(
    page,
    '<h2>Electrical</h2><p>A breaker in the main panel is double tapped, which is a fire hazard. Recommend repair by a licensed electrician.</p>',
  );
  const secondPage = await renderPhoto(
    page,
    '<h2>Plumbing</h2><p>The drain under the kitchen sink is leaking into the cabinet. Recommend repair by a qualified plumber.</p>',
  );
  await phone.openAddScreen('Import report');

  await phone.chooseFile(/^Scan pages/, firstPage);
  await phone.chooseFile('Add page', secondPage);
  await expect(phone.getButton('Page 2')).toBeVisible();
  await phone.pressButtons('Import');

  await expect(phone.getText('2 findings from 2 pages')).toBeVisible({
    timeout: 60_000,
  });
});

test('with the camera denied, only the file picker is offered', async ({
  phone,
  page,
}) => {
  await phone.denyPermission('camera');
  await page.reload();

  await phone.openAddScreen('Import report');

  await expect(phone.getButton(/^Choose a PDF/)).toBeVisible();
  await expect(phone.getButton(/^Scan pages/)).toBeHidden();
});
