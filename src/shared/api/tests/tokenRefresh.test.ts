import {
  advanceClock,
  INTERNAL_ERROR,
  MINUTE_MS,
  OWNER,
  runOperation,
} from '../../../../test';
import {
  type HeadlessApp,
  startHeadlessApp,
} from '../../../../test/HeadlessApp';

function getAuthStatus(app: HeadlessApp) {
  return app.authenticator.store.getState().status;
}

test('concurrent 401s cause one refresh', async () => {
  const app = await startHeadlessApp();
  const refreshSession = jest.spyOn(app.server.accounts, 'refreshSession');
  app.server.accounts.expireAccessTokens();

  const responses = await runOperation(() =>
    Promise.all(
      ['/homes', '/projects', '/expenses'].map(url => app.session.api.get(url)),
    ),
  );

  expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
  expect(refreshSession).toHaveBeenCalledTimes(1);
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  const app = await startHeadlessApp();
  const refreshSession = jest.spyOn(app.server.accounts, 'refreshSession');
  app.server.accounts.expireAccessTokens();
  const sendLate401 = app.server.delayResponse('GET /homes');
  await runOperation(() => app.server.publishChange('homes', 'projects'));

  await runOperation(sendLate401);

  expect(refreshSession).toHaveBeenCalledTimes(1);
});

test.each([
  ['whose response is lost', 'lostResponse'],
  ['that gets a 500', INTERNAL_ERROR],
] as const)('a refresh %s is repeated without a sign-out', async (_, fault) => {
  const app = await startHeadlessApp();
  app.server.accounts.expireAccessTokens();
  app.server.injectFault('POST /auth/refresh', fault);

  await app.addProject('Paint the porch');
  await advanceClock(MINUTE_MS);

  expect(getAuthStatus(app)).toBe('signedIn');
  expect(app.server.appliedWrites).toEqual(['POST /projects']);
});

test('each launch uses the refresh token that the last one received', async () => {
  const app = await startHeadlessApp();

  await app.restartProcess();
  await app.restartProcess();

  expect(app.server.listRequestBodies('POST /auth/refresh')).toEqual([
    { refreshToken: 'refresh-1' },
    { refreshToken: 'refresh-2' },
    { refreshToken: 'refresh-3' },
  ]);
});

test('a refresh token that could not be stored is never used', async () => {
  const app = await startHeadlessApp();
  app.device.keychain.canWrite = false;
  for (const title of ['Paint the porch', 'Paint the deck']) {
    app.server.accounts.expireAccessTokens();
    await app.addProject(title);
  }

  app.device.keychain.canWrite = true;
  await app.restartProcess();

  expect(getAuthStatus(app)).toBe('signedIn');
});

describe('a password change keeps the session', () => {
  function revokeAndCreateSession({ server }: HeadlessApp) {
    server.accounts.revokeAllTokens();
    return server.accounts.createSession(OWNER);
  }

  test('when an earlier refresh returns after it', async () => {
    const app = await startHeadlessApp();
    app.server.accounts.expireAccessTokens();
    const sendOldTokens = app.server.delayResponse('POST /auth/refresh');
    await app.addProject('Paint the porch');
    const data = revokeAndCreateSession(app);
    await runOperation(() =>
      app.session.tokens.replaceTokens(async () => ({ data })),
    );

    await runOperation(sendOldTokens);

    expect(getAuthStatus(app)).toBe('signedIn');
    expect(app.server.appliedWrites).toEqual(['POST /projects']);
  });

  test('when a refresh is refused before its response arrives', async () => {
    const app = await startHeadlessApp();
    const { api, tokens } = app.session;
    app.server.setRoute('POST /account/password', () =>
      revokeAndCreateSession(app),
    );
    const sendNewTokens = app.server.delayResponse('POST /account/password');
    void tokens.replaceTokens(() => api.post('/account/password'));
    await app.addProject('Paint the porch');

    await runOperation(sendNewTokens);
    await advanceClock(MINUTE_MS);

    expect(getAuthStatus(app)).toBe('signedIn');
    expect(app.server.rows.projects).toHaveLength(1);
  });
});
