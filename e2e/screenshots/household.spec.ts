import seedLogin from '../../server/dev/login.json';
import { expect } from '../support/fixtures';
import { test } from './capture';

test.beforeEach(async ({ phone }) => {
  await phone.signIn(seedLogin);
  await phone.waitForHome();
});

test('overview', async ({ phone, capture, captureLoaded }) => {
  await captureLoaded('overview');
  await phone.pressButtons(/switch or edit home/);
  await capture('home-switcher');
  await phone.pressButtons('Edit this home');
  await captureLoaded('home-form');
  await phone.pressButtons('Delete home');
  await capture('home-delete');
});

test('value breakdown', async ({ phone, captureLoaded }) => {
  await phone.pressButtons('How this is worked out');
  await captureLoaded('value-breakdown');
});

test('report', async ({ phone, capture, captureLoaded }) => {
  await phone.openTab('Inspection Report');
  await captureLoaded('report');
  await phone.selectOption('Trade');
  await capture('report-by-trade');
  await phone.pressButtons('Report options', 'Mark several as fixed');
  await captureLoaded('findings-mark-fixed');
});

test('finding', async ({ phone, captureLoaded }) => {
  await phone.pressButtons(/high-priority findings open/);
  await captureLoaded('findings-high-priority');
  await phone.pressButtons(/Safety · /);
  await captureLoaded('finding');
  await phone.pressButtons('Finding options', 'Edit finding');
  await captureLoaded('finding-form');
});

test('repair request', async ({
  phone,
  capture,
  captureLoaded,
  captureRequest,
}) => {
  await phone.openTab('Inspection Report');
  await phone.pressButtons('Repair request');
  await captureLoaded('repair-request');
  await captureRequest('repair-preview', '**/repair-request', () =>
    phone.pressButtons(/^Preview/),
  );
  await phone.pressButtons('Retry');
  await expect(phone.getText(/^Page 1 of/)).toBeVisible();
  await capture('repair-preview');
});

test('documents', async ({ phone, captureLoaded, captureRequest }) => {
  await phone.openTab('Documents');
  await captureLoaded('documents');
  await captureRequest('document', '**/api/documents/*/*', () =>
    phone.pressButtons(/Photo · /),
  );
  await phone.pressButtons('Retry');
  await captureLoaded('document');
  await phone.pressButtons('Document options', 'Rename or change type');
  await captureLoaded('document-form');
});

test('ledger', async ({ phone, capture, captureLoaded }) => {
  await phone.openTab('Ledger');
  await captureLoaded('ledger');
  await phone.pressButtons(/^Kitchen refresh/);
  await captureLoaded('project');
  await phone.getText(/^Created/).scrollIntoViewIfNeeded();
  await capture('project-history');
  await phone.pressButtons(/Has a receipt/);
  await captureLoaded('expense-form');
  await phone.goBack();
  await phone.pressButtons('Add expense');
  await capture('expense-form-empty');
});

test('saved idea', async ({ phone, captureLoaded }) => {
  await phone.openTab('Ledger');
  await phone.selectOption('Ideas');
  await phone.pressButtons(/patio/, 'Open the conversation');
  await captureLoaded('idea-saved');
});

test('search', async ({ phone, capture, captureLoaded, captureRequest }) => {
  await phone.pressButtons('Search');
  await capture('search-empty');
  await captureRequest('search', '**/api/search*', () =>
    phone.fillFields({ 'Search everything': 'roof' }),
  );
  await phone.pressButtons(/^Only titles and names/);
  await captureLoaded('search');
  await phone.fillFields({ 'Search everything': 'zeppelin' });
  await expect(phone.getHeading('No matches')).toBeVisible();
  await capture('search-no-matches');
});

test('account', async ({ phone, capture, captureLoaded }) => {
  await phone.pressButtons('Account');
  await captureLoaded('account');
  await phone.pressButtons('Change password');
  await captureLoaded('password-change');
  await phone.goBack();
  await phone.pressButtons(/^Sync status/);
  await capture('sync-empty');
});

test('500 estimates', async ({ phone, page, capture }) => {
  await page.route('**/estimates', async route => {
    const latest = (await (await route.fetch()).json()).at(-1);
    const json = Array.from({ length: 500 }, (_, index) => {
      const mid = 425_000 + index * 160 + Math.sin(index / 25) * 6000;
      const asOf = new Date(Date.UTC(2023, 3, 1 + index * 2.7))
        .toISOString()
        .slice(0, 10);
      return { ...latest, asOf, low: mid * 0.92, high: mid * 1.08 };
    });
    await route.fulfill({ json });
  });
  await page.reload();
  await expect(phone.getText('As of Dec 8, 2026')).toBeVisible();
  await capture('overview-500-estimates');
});

test('200% text', async ({ phone, page, capture }) => {
  await page.addStyleTag({ path: 'e2e/screenshots/largeText.css' });
  await capture('large-text-overview');
  await phone.openTab('Inspection Report');
  await capture('large-text-report');
  await phone.pressButtons(/Safety · /);
  await capture('large-text-finding');
  await phone.goBack();
  await capture('large-text-findings');
  await phone.openTab('Ledger');
  await capture('large-text-ledger');
  await phone.pressButtons(/^Missing shingles/);
  await capture('large-text-project');
  await phone.pressButtons('Add expense');
  await capture('large-text-expense-form');
});
