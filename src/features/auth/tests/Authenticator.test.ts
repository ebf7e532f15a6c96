import {
  advanceClock,
  createDocument,
  createProject,
  createServer,
  FakeDevice,
  MINUTE_MS,
  OTHER_USER,
  OWNER,
  PASSWORD,
  runOperation,
} from '../../../../test';
import {
  type HeadlessApp,
  launchHeadlessApp,
  startHeadlessApp,
} from '../../../../test/HeadlessApp';

const ROWS = { projects: [createProject()], documents: [createDocument()] };

function listStoredKeys({ device }: HeadlessApp) {
  return [device.keychain, device.keyValues, device.files].flatMap(disk => [
    ...disk.keys(),
  ]);
}

async function signOutWithUnsentExpense() {
  const app = await startHeadlessApp(ROWS);
  await app.device.goOffline();
  await app.addExpense(350);
  await app.signOut();
  await app.device.goOnline();
  return app;
}

describe('a refused refresh', () => {
  async function addExpenseAfterRevocation() {
    const app = await startHeadlessApp(ROWS);
    app.server.accounts.revokeAllTokens();
    await app.addExpense(350);
    return app;
  }

  test('ends the session', async () => {
    const app = await addExpenseAfterRevocation();

    expect(app.authenticator.store.getState()).toEqual({
      status: 'signedOut',
      hasExpired: true,
    });
  });

  test('keeps the outbox for the next sign-in of the same user', async () => {
    const app = await addExpenseAfterRevocation();

    await app.signIn(OWNER);

    expect(app.server.appliedWrites).toEqual(['POST /expenses']);
  });
});

describe('signing out', () => {
  test('revokes the refresh token', async () => {
    const app = await startHeadlessApp();

    await app.signOut();

    expect(app.server.listRequestBodies('POST /auth/logout')).toEqual([
      { refreshToken: 'refresh-2' },
    ]);
  });

  test('removes the session, the cache and the files', async () => {
    const app = await startHeadlessApp(ROWS);
    await app.addReceipt('receipt-1');

    await app.signOut();

    expect(listStoredKeys(app)).toEqual([]);
  });

  test('keeps unsent edits for the next sign-in of the same user', async () => {
    const app = await signOutWithUnsentExpense();

    await app.signIn(OWNER);

    expect(app.server.rows.expenses).toMatchObject([{ amount: 350 }]);
  });

  test.each(['GET /projects', 'POST /auth/refresh'] as const)(
    'discards a late response to %s',
    async route => {
      const app = await startHeadlessApp(ROWS);
      const sendResponse = app.server.delayResponse(route);
      app.server.rows.projects = [];
      await app.restartProcess();
      await app.signOut();

      await runOperation(sendResponse);

      expect(listStoredKeys(app)).toEqual([]);
    },
  );

  test('discards a download that finishes later', async () => {
    const app = await startHeadlessApp(ROWS);
    const sendFile = app.server.delayResponse(
      'GET /documents/{document_id}/file',
    );
    const download = Promise.allSettled([
      app.session.fileCache.getOriginalUri(createDocument()),
    ]);
    await app.signOut();

    sendFile();
    await runOperation(() => download);

    expect(listStoredKeys(app)).toEqual([]);
  });

  test('completes when the keychain fails', async () => {
    const app = await startHeadlessApp(ROWS);
    app.device.keychain.canWrite = false;

    await app.signOut();

    expect(app.authenticator.store.getState().status).toBe('signedOut');
  });
});

describe('the next user', () => {
  test("never sees the previous user's rows", async () => {
    const app = await signOutWithUnsentExpense();
    app.renderedRows = [];

    await app.signIn(OTHER_USER);

    expect(app.rows.isLoaded).toBe(true);
    expect(app.renderedRows.flatMap(rows => rows.homes)).toEqual([]);
  });

  test("neither sees nor sends the previous user's edits", async () => {
    const app = await signOutWithUnsentExpense();

    await app.signIn(OTHER_USER);
    await advanceClock(MINUTE_MS);

    expect(app.edits).toEqual([]);
    expect(app.server.listRequests('POST /expenses')).toEqual([]);
  });

  test("does not remove the previous user's edits by signing out", async () => {
    const app = await signOutWithUnsentExpense();
    await app.signIn(OTHER_USER);
    await app.signOut();

    await app.signIn(OWNER);

    expect(app.server.rows.expenses).toMatchObject([{ amount: 350 }]);
  });
});

test('deleting the account removes everything, unsent edits included', async () => {
  const app = await startHeadlessApp(ROWS);
  app.server.setRoute('DELETE /account', () => undefined);
  await app.addReceipt('receipt-1', 'deleted-project');

  await runOperation(() => app.authenticator.deleteAccount(app.session));

  expect(listStoredKeys(app)).toEqual([]);
});

test('an unreadable stored session leads to sign-in', async () => {
  const device = new FakeDevice(createServer());
  device.keychain.set('session.v1', '{"user":');

  const app = await launchHeadlessApp(device);

  expect(app.authenticator.store.getState().status).toBe('signedOut');
});

test('after two concurrent sign-ins, a sign-out stops all sending', async () => {
  const app = await signOutWithUnsentExpense();
  app.server.injectFault('POST /expenses', 'lostRequest', Infinity);
  const credentials = { email: OWNER.email, password: PASSWORD };

  await runOperation(() =>
    Promise.all([
      app.authenticator.signIn('/auth/login', credentials),
      app.authenticator.signIn('/auth/login', credentials),
    ]),
  );
  await app.signOut();
  app.server.clearFaults();
  await advanceClock(MINUTE_MS);

  expect(app.server.appliedWrites).toEqual([]);
});
