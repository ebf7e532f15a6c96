import {
  advanceClock,
  createDocument,
  createExpense,
  createFinding,
  createProject,
  createReport,
  HOUR_MS,
  INTERNAL_ERROR,
  runOperation,
} from '../../../../test';
import {
  type HeadlessApp,
  startHeadlessApp,
} from '../../../../test/HeadlessApp';

const ROWS = {
  projects: [createProject()],
  expenses: [createExpense({ amount: 1200 })],
  documents: [createDocument()],
  reports: [createReport()],
  findings: [createFinding()],
};

/** Lists each change of the first project's spend, as a screen would show it. */
function listSpendChanges(app: HeadlessApp) {
  return app.renderedRows
    .filter(rows => rows.isLoaded)
    .map(rows => rows.projects[0]?.actualSpend)
    .filter((spend, index, spends) => spend !== spends[index - 1]);
}

describe('a cold start without a network', () => {
  test('opens the cached rows a year later', async () => {
    const app = await startHeadlessApp(ROWS);
    await app.device.goOffline();
    await advanceClock(365 * 24 * HOUR_MS);

    await app.restartProcess();

    expect(app.rows).toMatchObject({
      isLoaded: true,
      homes: [{ id: 'home-1' }],
      projects: [{ actualSpend: 1200 }],
      documents: [{ id: 'document-1' }],
      findings: [{ id: 'finding-1' }],
    });
  });

  test('opens the rows of a list whose last refetch failed', async () => {
    const app = await startHeadlessApp(ROWS);
    app.server.injectFault('GET /expenses', INTERNAL_ERROR);
    await runOperation(() => app.server.publishChange('expenses'));
    await app.device.goOffline();

    await app.restartProcess();

    expect(app.rows.expenses).toMatchObject([{ amount: 1200 }]);
  });

  test('counts both delivered and pending edits', async () => {
    const app = await startHeadlessApp(ROWS);
    await app.addExpense(350);
    await app.device.goOffline();
    await app.addExpense(50);

    await app.restartProcess();

    expect(app.rows.projects).toMatchObject([{ actualSpend: 1600 }]);
  });

  test('opens a document that was opened before', async () => {
    const app = await startHeadlessApp(ROWS);
    const openDocument = () =>
      app.session.fileCache.getOriginalUri(createDocument());
    await runOperation(openDocument);
    await app.device.goOffline();

    await app.restartProcess();

    expect(await runOperation(openDocument)).toMatch(
      /document-1\/original\.pdf$/,
    );
  });
});

test('an unreadable cache file is fetched again', async () => {
  const app = await startHeadlessApp(ROWS);
  app.device.files.set('users/user-1/queries/v1/expenses.json', '[[["expen');

  await app.restartProcess();

  expect(app.rows.expenses).toMatchObject([{ amount: 1200 }]);
});

test('a refetch that changes nothing writes nothing', async () => {
  const app = await startHeadlessApp(ROWS);
  const writeEntry = jest.spyOn(app.device.files, 'writeEntry');

  await app.restartProcess();

  expect(writeEntry).not.toHaveBeenCalled();
});

test('the file of a document that another device deleted is removed', async () => {
  const app = await startHeadlessApp(ROWS);
  await runOperation(() =>
    app.session.fileCache.getOriginalUri(createDocument()),
  );

  app.server.store.deleteRow('documents', 'document-1');
  await runOperation(() => app.server.publishChange('documents'));

  expect([...app.device.files.keys()].join()).not.toContain('document-1');
});

describe('a total changes once', () => {
  test('when a refetch does not have the pending expense yet', async () => {
    const app = await startHeadlessApp(ROWS);
    app.server.injectFault('POST /expenses', 'lostRequest');
    await app.addExpense(350);

    await runOperation(() => app.server.publishChange('expenses'));
    await advanceClock(HOUR_MS);

    expect(listSpendChanges(app)).toEqual([1200, 1550]);
  });

  test('when a refetch has the pending expense already', async () => {
    const app = await startHeadlessApp(ROWS);
    app.server.injectFault('POST /expenses', 'lostResponse');
    await app.addExpense(350);

    await runOperation(() => app.server.publishChange('expenses'));
    await advanceClock(HOUR_MS);

    expect(listSpendChanges(app)).toEqual([1200, 1550]);
  });

  test('when a list from before the expense arrives after it', async () => {
    const app = await startHeadlessApp(ROWS);
    const sendStaleList = app.server.delayResponse('GET /expenses');
    await runOperation(() => app.server.publishChange('expenses'));
    await app.addExpense(350);

    await runOperation(sendStaleList);

    expect(listSpendChanges(app)).toEqual([1200, 1550]);
  });
});

test('a finding that is tracked again does not regain its deleted expenses', async () => {
  const app = await startHeadlessApp({
    ...ROWS,
    projects: [createProject({ id: 'finding-1', findingId: 'finding-1' })],
    expenses: [createExpense({ projectId: 'finding-1', amount: 1200 })],
  });
  await app.device.goOffline();
  await app.deleteRow('projects', 'finding-1');
  await app.trackFinding('finding-1');

  // The real server deletes a project's expenses with it.
  app.server.rows.expenses = [];
  const sendExpenses = app.server.delayResponse('GET /expenses');
  app.server.live.availability = 'unresponsive';
  await app.device.goOnline();
  await runOperation(sendExpenses);

  expect(listSpendChanges(app)).toEqual([1200, undefined, 0]);
});
