import {
  createProject,
  createServer,
  createSignedInDevice,
  FakeDevice,
  OWNER,
} from '../../../../test';
import { getButton, launchApp, pressControl } from '../../../../test/app';
import { launchHeadlessApp } from '../../../../test/HeadlessApp';

// What version 1.0 leaves on a phone. Every later release must open it, so these
// fixtures never change: a new format gets new fixtures beside them.

const KEYCHAIN = {
  'session.v1':
    '{"user":{"id":"user-1","email":"owner@example.com","hasPassword":true,"createdAt":"2027-03-01T18:00:00Z"},"refreshToken":"refresh-1"}',
};

const FILES = {
  'users/user-1/queries/v1/homes.json':
    '[[["homes"],[{"id":"home-1","nickname":"Main house","addressText":null,"yearBuilt":1978,"sqft":null,"purchasePrice":400000,"purchaseDate":null,"createdAt":"2027-03-01T18:00:00Z","updatedAt":"2027-03-01T18:00:00Z"}]]]',
  'users/user-1/queries/v1/projects.json':
    '[[["projects"],[{"id":"project-1","homeId":"home-1","title":"Replace the fence","category":null,"status":"planned","priority":"moderate","estLow":null,"estHigh":null,"actualSpend":0,"notes":"","findingId":null,"conversationId":null,"completedAt":null,"createdAt":"2027-03-01T18:00:00Z","updatedAt":"2027-03-01T18:00:00Z"}]]]',
  'users/user-1/queries/v1/expenses.json':
    '[[["expenses"],[{"id":"expense-0","projectId":"project-1","amount":99,"date":"2027-03-01","vendor":null,"description":null,"documentId":null,"updatedAt":"2027-03-01T18:00:00Z"}]]]',
  'users/user-1/queries/v1/documents.json': '[[["documents"],[]]]',
  'users/user-1/queries/v1/reports.json': '[[["reports"],[]]]',
  'users/user-1/queries/v1/findings.json': '[[["findings"],[]]]',
  'users/user-1/queries/v1/ideas.json': '[[["ideas"],[]]]',
  'users/user-1/files/v1/documents/receipt-1/original.jpeg': 'bytes',
};

const KEY_VALUES = {
  'users/user-1/outbox/v1/edit-1':
    '{"resource":"expenses","action":"create","rowId":"expense-1","url":"/expenses","body":{"projectId":"project-1","amount":350,"date":"2027-03-02","id":"expense-1","updatedAt":"2027-03-02T18:00:00.000Z"},"localFields":{"createdAt":"2027-03-02T18:00:00.000Z"},"id":"edit-1","sequence":1}',
  'users/user-1/outbox/v1/edit-2':
    '{"resource":"documents","action":"create","rowId":"receipt-1","rowName":"Receipt","url":"/documents","body":{"id":"receipt-1","homeId":"home-1","projectId":"project-1","type":"receipt","name":"Receipt","updatedAt":"2027-03-02T18:00:01.000Z"},"localFields":{"createdAt":"2027-03-02T18:00:01.000Z","mimeType":"image/jpeg","sizeBytes":5,"pageCount":null,"uploadedAt":"2027-03-02T18:00:01.000Z"},"id":"edit-2","sequence":2}',
  'users/user-1/outbox/v1/edit-3':
    '{"resource":"expenses","action":"update","rowId":"expense-1","url":"/expenses/expense-1","body":{"documentId":"receipt-1","updatedAt":"2027-03-02T18:00:02.000Z"},"id":"edit-3","sequence":3}',
  'users/user-1/outbox/v1/edit-4':
    '{"resource":"expenses","action":"delete","rowId":"expense-0","url":"/expenses/expense-0","body":{},"id":"edit-4","sequence":4}',
  'users/user-1/outbox/v1/edit-5':
    '{"resource":"projects","action":"update","rowId":"project-1","rowName":"Replace the fence","url":"/projects/project-1","body":{"notes":"Cedar","updatedAt":"2027-03-02T18:00:03.000Z"},"id":"edit-5","sequence":5,"rejectionCode":"edit_conflict"}',
};

async function launchOfflineOnVersion1Data() {
  const server = createServer({ projects: [createProject()] });
  server.accounts.createSession(OWNER);
  const device = new FakeDevice(server);
  Object.entries(KEYCHAIN).forEach(entry => device.keychain.set(...entry));
  Object.entries(FILES).forEach(entry => device.files.set(...entry));
  Object.entries(KEY_VALUES).forEach(entry => device.keyValues.set(...entry));
  await device.goOffline();
  return launchHeadlessApp(device);
}

test('a version 1 session opens without a sign-in', async () => {
  const app = await launchOfflineOnVersion1Data();

  expect(app.session.user.email).toBe('owner@example.com');
});

test('a version 1 cache opens with its outbox applied', async () => {
  const app = await launchOfflineOnVersion1Data();

  expect(app.rows).toMatchObject({
    isLoaded: true,
    homes: [{ nickname: 'Main house' }],
    projects: [{ title: 'Replace the fence', actualSpend: 350, notes: '' }],
    expenses: [{ amount: 350, documentId: 'receipt-1' }],
    documents: [{ name: 'Receipt' }],
  });
});

test('a version 1 outbox is sent, except for its rejected edit', async () => {
  const app = await launchOfflineOnVersion1Data();

  await app.device.goOnline();

  expect(app.server.rows.expenses).toMatchObject([
    { amount: 350, documentId: 'receipt-1' },
  ]);
  expect(app.edits).toMatchObject([
    { rejectionCode: 'edit_conflict', body: { notes: 'Cedar' } },
  ]);
});

test('a version 1 edit keeps its idempotency key', async () => {
  const app = await launchOfflineOnVersion1Data();

  await app.device.goOnline();

  expect(app.server.listRequests('POST /expenses')).toMatchObject([
    { idempotencyKey: 'edit-1' },
  ]);
});

test('a version 1 unfinished import offers Retry', async () => {
  const device = createSignedInDevice(createServer());
  device.files.set('users/user-1/imports/v1/import-1/0', 'bytes');
  device.keyValues.set(
    'users/user-1/imports/v1/import-1',
    '{"id":"import-1","homeId":"home-1","inspectionDate":"2027-02-03","name":"Report","files":[{"uri":"file:///tmp/report.pdf","name":"report.pdf","mimeType":"application/pdf","sizeBytes":5}]}',
  );

  await launchApp(device);
  await pressControl('tab', 'Inspection Report');

  expect(getButton('Retry')).toBeVisible();
});
