import {
  advanceClock,
  createDocument,
  createFinding,
  createProject,
  createReport,
  createServer,
  createSignedInDevice,
  INTERNAL_ERROR,
  MINUTE_MS,
  runOperation,
  setAppState,
  UNAUTHORIZED_CLOSE_CODE,
} from '../../../../test';
import {
  launchHeadlessApp,
  startHeadlessApp,
} from '../../../../test/HeadlessApp';

const REMOTE_PROJECTS = [createProject({ title: 'Added elsewhere' })];

test('an edit appears on a second device', async () => {
  const first = await startHeadlessApp();
  const second = await launchHeadlessApp(createSignedInDevice(first.server));

  await first.addProject('Paint the porch');

  expect(second.rows.projects).toMatchObject([{ title: 'Paint the porch' }]);
});

test('the URL of the socket holds no token', async () => {
  const app = await startHeadlessApp();

  expect(app.server.live.listOpenPaths()).toEqual(['/events']);
});

describe('the number of list requests', () => {
  async function startCountingRequests() {
    const app = await startHeadlessApp();
    const initialCount = app.server.listRequests('GET /projects').length;
    const countRequests = () =>
      app.server.listRequests('GET /projects').length - initialCount;
    return { app, countRequests };
  }

  test('is 0 for a write by this device', async () => {
    const { app, countRequests } = await startCountingRequests();

    await app.addProject('Paint the porch');

    expect(countRequests()).toBe(0);
  });

  test('is 0 for a change to another resource', async () => {
    const { app, countRequests } = await startCountingRequests();

    await runOperation(() => app.server.publishChange('documents'));

    expect(countRequests()).toBe(0);
  });

  test('is 1 for a cold start', async () => {
    const { app, countRequests } = await startCountingRequests();

    await app.restartProcess();
    await advanceClock(MINUTE_MS);

    expect(countRequests()).toBe(1);
  });

  test('is 1 when the socket reopens with a new token', async () => {
    const { app, countRequests } = await startCountingRequests();

    app.server.accounts.expireAccessTokens();
    await runOperation(() =>
      app.server.live.closeConnections(UNAUTHORIZED_CLOSE_CODE),
    );
    await advanceClock(MINUTE_MS);

    expect(app.server.live.listOpenPaths()).toEqual(['/events']);
    expect(countRequests()).toBe(1);
  });
});

describe('the socket is closed', () => {
  test('in the background', async () => {
    const app = await startHeadlessApp();

    await setAppState('background');

    expect(app.server.live.listOpenPaths()).toEqual([]);
  });

  test('after sign-out', async () => {
    const app = await startHeadlessApp();

    await app.signOut();
    await advanceClock(MINUTE_MS);

    expect(app.server.live.listOpenPaths()).toEqual([]);
  });
});

describe('a change by another device arrives', () => {
  test('when the app returns to the foreground', async () => {
    const app = await startHeadlessApp();
    await setAppState('background');
    app.server.rows.projects = REMOTE_PROJECTS;

    await setAppState('active');

    expect(app.rows.projects).toEqual(REMOTE_PROJECTS);
  });

  test('when it was made while the socket was reconnecting', async () => {
    const app = await startHeadlessApp();
    await runOperation(() => app.server.live.closeConnections());
    app.server.rows.projects = REMOTE_PROJECTS;

    await advanceClock(MINUTE_MS);

    expect(app.rows.projects).toEqual(REMOTE_PROJECTS);
  });

  test.each(['refusing', 'unresponsive'] as const)(
    'by polling when the socket is %s',
    async availability => {
      const app = await startHeadlessApp();
      app.server.live.availability = availability;
      await app.restartProcess();
      await advanceClock(MINUTE_MS);
      app.server.rows.projects = REMOTE_PROJECTS;

      await advanceClock(MINUTE_MS);

      expect(app.rows.projects).toEqual(REMOTE_PROJECTS);
    },
  );

  test('when the refetch that it caused failed', async () => {
    const app = await startHeadlessApp();
    app.server.rows.projects = REMOTE_PROJECTS;
    app.server.injectFault('GET /projects', INTERNAL_ERROR);
    await runOperation(() => app.server.publishChange('projects'));

    await advanceClock(MINUTE_MS);

    expect(app.rows).toMatchObject({
      projects: REMOTE_PROJECTS,
      loadError: null,
    });
  });

  test('when it was made during the first fetch', async () => {
    const server = createServer();
    const sendEmptyList = server.delayResponse('GET /projects');
    const app = await launchHeadlessApp(createSignedInDevice(server));
    server.rows.projects = REMOTE_PROJECTS;
    await runOperation(() => server.publishChange('projects'));

    await runOperation(sendEmptyList);

    expect(app.rows.projects).toEqual(REMOTE_PROJECTS);
  });
});

test('a report is not shown as ready before its findings have arrived', async () => {
  const app = await startHeadlessApp({
    documents: [createDocument()],
    reports: [createReport({ state: 'parsing' })],
  });
  app.server.rows.reports = [createReport({ state: 'ready' })];
  app.server.rows.findings = [createFinding()];
  const sendFindings = app.server.delayResponse('GET /findings');

  await runOperation(() => app.server.publishChange('findings', 'reports'));
  expect(app.rows.reports).toMatchObject([{ state: 'parsing' }]);

  await runOperation(sendFindings);
  expect(app.rows.reports).toMatchObject([{ state: 'ready' }]);
});
