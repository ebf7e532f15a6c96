import { readFileSync } from 'node:fs';
import { expect, test } from '../support/fixtures';
import { renderPdf } from '../support/samples';

const BREAKER = /^Double-tapped breaker/;

test.beforeEach(async ({ phone, account, home }) => {
  await account.importReport(home.id);
  await phone.signIn(account);
  await phone.openTab('Inspection Report');
});

test("Add to ledger makes a Planned project with the finding's range", async ({
  phone,
  account,
}) => {
  const findings = await account.get('/findings');
  const { costLow, costHigh } = findings.find(finding =>
    BREAKER.test(finding.title),
  );

  await phone.pressButtons(BREAKER, 'Add to ledger');

  await expect(phone.getButton('Status: Planned')).toBeVisible();
  await expect(phone.getText(`$${costLow} – $${costHigh}`)).toBeVisible();
  await expect(phone.getText('Created from a finding')).toBeVisible();
});

test('a finding that is in the ledger shows Tracked', async ({ phone }) => {
  await phone.pressButtons(BREAKER, 'Add to ledger', /^From a finding/);
  await expect(phone.getButton('Open project')).toBeVisible();

  await phone.goBack();

  await expect(phone.getButton(BREAKER)).toContainText('Tracked');
});

test('the evidence image opens the report at its page', async ({
  phone,
  page,
}) => {
  await phone.pressButtons(BREAKER);

  await page.getByLabel("The quote, highlighted on the report's page").click();

  await expect(phone.getText('Page 7 of 12')).toBeVisible();
});

test('a dismissed finding leaves the totals', async ({ phone }) => {
  await phone.pressButtons(BREAKER, 'Finding options', /^Dismiss/);
  await expect(phone.getButton('Restore finding')).toBeVisible();

  await phone.goBack();

  await expect(phone.getText('23 open findings from 12 pages')).toBeVisible();
});

test('a finding that the owner adds reaches the server', async ({
  phone,
  account,
}) => {
  await phone.pressButtons('Report options');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Add a finding' })
    .click();

  await phone.fillFields({
    Title: 'Gate drags',
    'Cost, low': '100',
    'Cost, high': '250',
  });
  await phone.pressButtons('Save');

  await expect
    .poll(() => account.get('/findings'))
    .toContainEqual(
      expect.objectContaining({
        title: 'Gate drags',
        costLow: 100,
        costHigh: 250,
      }),
    );
});

test('a newer report offers to dismiss the finding that it restates', async ({
  phone,
  page,
  account,
  home,
}) => {
  const newerReport = await renderPdf(
    page,
    '<h2>Electrical</h2><p>A breaker in the main panel is double tapped. Recommend repair by a licensed electrician.</p>',
  );
  await account.importReport(home.id, newerReport, '2026-12-01');

  await phone.pressButtons(/^Repeats 1 older finding/, 'Dismiss 1 finding');

  await expect
    .poll(() => account.get('/findings'))
    .toContainEqual(
      expect.objectContaining({ evidencePage: 7, isDismissed: true }),
    );
});

test('grouping by trade gives each trade a section', async ({ phone }) => {
  await phone.selectOption('Trade');

  await expect(phone.getHeading(/^Carpenter · \d+$/)).toBeVisible();
});

test('a repair request is previewed, then shared as a PDF', async ({
  phone,
  page,
}) => {
  await phone.pressButtons('Repair request', /^Preview \d+ items/);
  await expect(phone.getText(/^Page 1 of/)).toBeVisible();

  const download = page.waitForEvent('download');
  await phone.pressButtons('Send');

  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(
    /^%PDF-/,
  );
});
