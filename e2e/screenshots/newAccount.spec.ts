import { expect } from '../support/fixtures';
import { readSampleReport, renderPdf, renderPhoto } from '../support/samples';
import { test } from './capture';

test('first home', async ({ phone, account, captureLoaded }) => {
  await phone.signIn(account);
  await expect(phone.getHeading('Create home')).toBeVisible();
  await captureLoaded('home-form-empty');
});

for (const tab of [
  'Overview',
  'Inspection Report',
  'Documents',
  'Add',
  'Ledger',
]) {
  test(`${tab} without data`, async ({
    phone,
    account,
    captureLoaded,
    captureRequest,
  }) => {
    const name = tab.replace('Inspection ', '').toLowerCase();
    await account.post('/homes', { nickname: 'Main house' });
    await captureRequest(name, '**/api/homes', async () => {
      await phone.signIn(account);
      await phone.openTab(tab);
    });
    await phone.pressButtons('Retry');
    await expect(phone.getButton('Retry')).toBeHidden();
    await captureLoaded(`${name}-empty`);
  });
}

test.describe('with one home', () => {
  test.beforeEach(async ({ phone, account, home }) => {
    await account.patch(`/homes/${home.id}`, { yearBuilt: 1978, sqft: 1840 });
    await phone.signIn(account);
    await phone.waitForHome();
  });

  test('PDF import', async ({
    phone,
    capture,
    captureLoaded,
    captureRequest,
  }) => {
    await phone.openAddScreen('Import report');
    await captureLoaded('import-empty');
    await phone.chooseFile(/^Choose a PDF/, readSampleReport());
    await capture('import-pdf');
    await captureRequest('import', '**/api/reports', () =>
      phone.pressButtons('Import'),
    );
  });

  test('scan', async ({ phone, page, capture }) => {
    const photo = await renderPhoto(
      page,
      `<h1>Roof</h1>${'<p>Several shingles are missing on the south slope, above the garage.</p>'.repeat(12)}`,
    );
    await phone.openAddScreen('Import report');
    await phone.chooseFile(/^Scan pages/, photo);
    await phone.chooseFile('Add page', photo);
    await capture('import-scan');
    await phone.pressButtons('Page 1');
    await capture('import-scan-menu');
  });

  test('report without findings', async ({ phone, page, captureLoaded }) => {
    await phone.importPdf(
      await renderPdf(
        page,
        '<p>The roof covering is asphalt shingle and is in good condition.</p>',
      ),
    );
    await expect(phone.getHeading('No findings detected')).toBeVisible();
    await captureLoaded('report-no-findings');
  });

  test('restated findings', async ({ phone, page, account, home, capture }) => {
    await account.importReport(home.id);
    await phone.importPdf(
      await renderPdf(
        page,
        '<h2>Electrical</h2><p>A breaker in the main panel is double tapped. Recommend repair by a licensed electrician.</p>',
      ),
    );
    await expect(phone.getButton(/^Repeats/)).toBeVisible();
    await capture('report-restated');
    await phone.pressButtons(/^Repeats/);
    await capture('findings-restated');
  });

  test('idea chat', async ({
    phone,
    capture,
    captureLoaded,
    captureRequest,
  }) => {
    await phone.openAddScreen('Explore idea');
    await captureLoaded('idea-empty');
    await captureRequest('idea', '**/messages', () =>
      phone.sendMessage('We would like a deck off the kitchen.'),
    );
    await phone.pressButtons('Retry');
    await expect(phone.getButton('Save without a range')).toBeVisible();
    await capture('idea-question');
    await phone.sendMessage('12 by 16 feet');
    await expect(phone.getButton('Save as project')).toBeVisible();
    await captureLoaded('idea-proposal');
  });

  test('first estimate', async ({ phone, account, home, capture }) => {
    await account.patch(`/homes/${home.id}`, { purchasePrice: 1_250_000 });
    await expect(phone.getText('Estimated value')).toBeVisible();
    await capture('overview-one-estimate');
    await account.patch(`/homes/${home.id}`, { purchaseDate: '2004-05-01' });
    await expect(phone.getText(/may be worth more/)).toBeVisible();
    await capture('overview-capped');
  });

  test('long text and large amounts', async ({
    phone,
    account,
    home,
    capture,
  }) => {
    const title =
      'Rebuild the whole north wing, with a new foundation, roof, windows and all of the plumbing';
    await account.patch(`/homes/${home.id}`, {
      nickname: 'The old farmhouse at the far end of the orchard road',
    });
    const project = await account.post('/projects', {
      homeId: home.id,
      title,
      status: 'in_progress',
      estLow: 1_100_000,
      estHigh: 1_400_000,
    });
    await account.post('/expenses', {
      projectId: project.id,
      amount: 1_550_000,
      date: '2026-12-01',
      description: title,
    });
    await phone.openTab('Ledger');
    await expect(phone.getText('$1,550,000 spent')).toBeVisible();
    await capture('ledger-long');
    await phone.openProject('^Rebuild');
    await capture('project-long');
  });

  test('unsent and rejected edits', async ({
    phone,
    account,
    project,
    capture,
  }) => {
    await phone.openProject(project.title);
    await capture('project-empty');
    await phone.setOffline(true);
    await phone.addExpense('350');
    await phone.pressButtons('Project options', 'Edit project');
    await phone.fillFields({ Notes: 'Call the roofer on Monday.' });
    await phone.pressButtons('Save');
    await expect(phone.getText('Waiting to sync')).toHaveCount(2);
    await capture('project-pending');
    await phone.pressButtons(/^Offline/);
    await capture('sync-pending');

    await account.patch(`/projects/${project.id}`, {
      title: 'Replace the roof',
    });
    await phone.setOffline(false);
    await expect(phone.getButton('Apply again')).toBeVisible();
    await capture('sync-rejected');
    await phone.pressButtons('Apply again');
    await capture('project-form-rejected');
  });

  test('project form', async ({ phone, capture }) => {
    await phone.openAddScreen('Enter project');
    await phone.fillFields({
      Title: 'Replace the fence',
      'Estimate, low': '5000',
      'Estimate, high': '3000',
    });
    await phone.pressButtons('Save');
    await capture('project-form-invalid');
    await phone.goBack();
    await capture('project-form-discard');
  });
});
