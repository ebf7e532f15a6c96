import {
  advanceClock,
  createErrorResponse,
  createProject,
  INTERNAL_ERROR,
  MINUTE_MS,
  runOperation,
} from '../../../../test';
import { startHeadlessApp } from '../../../../test/HeadlessApp';

const ROWS = { projects: [createProject()] };

describe('an edit reaches the server exactly once', () => {
  test('when the app is killed before it is sent', async () => {
    const app = await startHeadlessApp(ROWS);
    await app.device.goOffline();
    await app.addExpense(350);

    await app.restartProcess();
    await app.device.goOnline();

    expect(app.server.appliedWrites).toEqual(['POST /expenses']);
    expect(app.edits).toEqual([]);
  });

  test('when the app is killed while it is in flight', async () => {
    const app = await startHeadlessApp(ROWS);
    app.server.delayResponse('POST /expenses');
    await app.addExpense(350);

    await app.restartProcess();

    expect(app.server.listRequests('POST /expenses')).toHaveLength(2);
    expect(app.server.appliedWrites).toEqual(['POST /expenses']);
    expect(app.edits).toEqual([]);
  });

  test.each([
    ['the response is lost', 'lostResponse'],
    ['the request is lost', 'lostRequest'],
    ['the server answers 500', INTERNAL_ERROR],
    ['a proxy answers 408', { status: 408, text: '' }],
    ['a proxy answers 502', { status: 502, text: '<h1>Bad Gateway</h1>' }],
    [
      'a Wi-Fi login page answers 200',
      { status: 200, text: '<h1>Log in</h1>' },
    ],
  ] as const)('when %s three times', async (_, fault) => {
    const app = await startHeadlessApp(ROWS);
    app.server.injectFault('POST /expenses', fault, 3);

    await app.addExpense(350);
    await advanceClock(MINUTE_MS);

    expect(app.server.listRequests('POST /expenses')).toHaveLength(4);
    expect(app.server.appliedWrites).toEqual(['POST /expenses']);
    expect(app.edits).toEqual([]);
  });

  test('when the access token has expired', async () => {
    const app = await startHeadlessApp(ROWS);
    app.server.accounts.expireAccessTokens();

    await app.addExpense(350);

    expect(app.server.appliedWrites).toEqual(['POST /expenses']);
    expect(app.edits).toEqual([]);
  });

  test('when a project, its expense and its receipt are all created offline', async () => {
    const app = await startHeadlessApp();
    await app.device.goOffline();
    const project = await app.addProject('Paint the porch');
    const expense = await app.addExpense(350, project.id);
    await app.addReceipt('receipt-1', project.id);
    await app.updateRow('expenses', expense.id, { documentId: 'receipt-1' });

    await app.restartProcess();
    await app.device.goOnline();

    expect(app.server.appliedWrites).toEqual([
      'POST /projects',
      'POST /expenses',
      'POST /documents',
      'PATCH /expenses/{expense_id}',
    ]);
    expect(app.server.rows.expenses).toMatchObject([
      { projectId: project.id, amount: 350, documentId: 'receipt-1' },
    ]);
  });
});

test('a later edit waits while an earlier one is being retried', async () => {
  const app = await startHeadlessApp(ROWS);
  app.server.injectFault('POST /expenses', INTERNAL_ERROR, 3);

  await app.addExpense(350);
  await app.addProject('Paint the porch');
  await advanceClock(MINUTE_MS);

  expect(app.server.appliedWrites).toEqual([
    'POST /expenses',
    'POST /projects',
  ]);
});

test('a 429 is retried once Retry-After has passed', async () => {
  const app = await startHeadlessApp(ROWS);
  app.server.injectFault(
    'POST /expenses',
    createErrorResponse(429, 'rate_limited', { 'retry-after': '120' }),
  );
  await app.addExpense(350);

  await advanceClock(MINUTE_MS);
  expect(app.server.appliedWrites).toEqual([]);

  await advanceClock(MINUTE_MS);
  expect(app.server.appliedWrites).toEqual(['POST /expenses']);
});

test('a 404 on a delete is a success', async () => {
  const app = await startHeadlessApp(ROWS);
  app.server.store.deleteRow('projects', 'project-1');

  await app.deleteRow('projects', 'project-1');

  expect(app.edits).toEqual([]);
  expect(app.rows.projects).toEqual([]);
});

test('an update sends only the changed fields', async () => {
  const app = await startHeadlessApp(ROWS);

  await app.updateRow('projects', 'project-1', {
    title: 'Replace the fence',
    notes: 'Cedar',
  });

  expect(app.server.listRequestBodies('PATCH /projects/{project_id}')).toEqual([
    { notes: 'Cedar', updatedAt: expect.any(String) },
  ]);
});

test('an update that changes nothing is not sent', async () => {
  const app = await startHeadlessApp(ROWS);

  await app.updateRow('projects', 'project-1', { title: 'Replace the fence' });

  expect(app.server.appliedWrites).toEqual([]);
});

test('an edit stays in the outbox until its result is on disk', async () => {
  const app = await startHeadlessApp(ROWS);
  app.device.files.canWrite = false;
  await app.addExpense(350);

  await app.device.goOffline();
  await app.restartProcess();

  expect(app.rows.expenses).toMatchObject([{ amount: 350 }]);
});

test('an edit that cannot be stored fails and is not shown', async () => {
  const app = await startHeadlessApp(ROWS);
  app.device.keyValues.canWrite = false;

  await expect(app.addExpense(350)).rejects.toThrow('cannot write');

  expect(app.rows.expenses).toEqual([]);
});

test('an upload reads the copy of the picked file', async () => {
  const app = await startHeadlessApp(ROWS);

  await app.addReceipt('receipt-1');

  expect(app.device.uploadedUris).toEqual([
    'file:///app/users/user-1/files/v1/documents/receipt-1/original.jpeg',
  ]);
});

test('a failure is cleared as soon as its edit is delivered', async () => {
  const app = await startHeadlessApp(ROWS);
  app.server.injectFault('POST /expenses', INTERNAL_ERROR, 2);
  app.server.delayResponse('POST /documents');
  await app.addExpense(350);
  await app.addReceipt('receipt-1');

  await advanceClock(MINUTE_MS);

  expect(app.session.sender.store.getState().failure).toBeNull();
});

describe('flushEdits', () => {
  test('rejects with the cause when an edit cannot be delivered', async () => {
    const app = await startHeadlessApp(ROWS);
    app.server.injectFault('POST /expenses', INTERNAL_ERROR, Infinity);
    await app.addExpense(350);

    const flush = runOperation(() => app.session.sender.flushEdits());

    await expect(flush).rejects.toMatchObject({ code: 'internal_error' });
  });

  test('rejects while edits are waiting for a network', async () => {
    const app = await startHeadlessApp(ROWS);
    await app.device.goOffline();
    await app.addExpense(350);

    const flush = runOperation(() => app.session.sender.flushEdits());

    await expect(flush).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('resolves when only rejected edits remain', async () => {
    const app = await startHeadlessApp(ROWS);
    await app.addExpense(350, 'deleted-project');

    const flush = runOperation(() => app.session.sender.flushEdits());

    await expect(flush).resolves.toBeUndefined();
  });
});
