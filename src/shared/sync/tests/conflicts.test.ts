import {
  advanceClock,
  createDocument,
  createFinding,
  createProject,
  createReport,
  createSignedInDevice,
  HOUR_MS,
  MINUTE_MS,
  runOperation,
} from '../../../../test';
import {
  launchHeadlessApp,
  startHeadlessApp,
} from '../../../../test/HeadlessApp';

const ROWS = {
  projects: [createProject()],
  documents: [createDocument()],
  reports: [createReport()],
  findings: [createFinding()],
};

async function startTwoOfflineApps() {
  const first = await startHeadlessApp(ROWS);
  const second = await launchHeadlessApp(createSignedInDevice(first.server));
  await first.device.goOffline();
  await second.device.goOffline();
  return { first, second };
}

describe('the later edit wins between two devices', () => {
  async function editOnBothDevices() {
    const { first, second } = await startTwoOfflineApps();
    await first.updateRow('projects', 'project-1', { title: 'Earlier' });
    await advanceClock(MINUTE_MS);
    await second.updateRow('projects', 'project-1', { title: 'Later' });
    return { earlier: first, later: second };
  }

  test('when it arrives last', async () => {
    const { earlier, later } = await editOnBothDevices();

    await earlier.device.goOnline();
    await later.device.goOnline();

    expect(earlier.rows.projects).toMatchObject([{ title: 'Later' }]);
    expect(later.rows.projects).toMatchObject([{ title: 'Later' }]);
  });

  test('when it arrives first', async () => {
    const { earlier, later } = await editOnBothDevices();

    await later.device.goOnline();
    await earlier.device.goOnline();

    expect(earlier.rows.projects).toMatchObject([{ title: 'Later' }]);
    expect(earlier.edits).toMatchObject([
      { rejectionCode: 'edit_conflict', body: { title: 'Earlier' } },
    ]);
  });
});

test('two offline devices that track one finding make one project', async () => {
  const { first, second } = await startTwoOfflineApps();
  await first.addExpense(100, (await first.trackFinding('finding-1')).id);
  await second.addExpense(25, (await second.trackFinding('finding-1')).id);

  await first.device.goOnline();
  await second.device.goOnline();

  expect(first.rows.projects).toMatchObject([
    { id: 'project-1' },
    { findingId: 'finding-1', actualSpend: 125 },
  ]);
});

describe.each([
  ['fast', -HOUR_MS],
  ['slow', HOUR_MS],
])('a phone whose clock is an hour %s', (_, serverClockOffsetMs) => {
  async function startAfterRemoteEdit() {
    const app = await startHeadlessApp(ROWS);
    app.server.clockOffsetMs = serverClockOffsetMs;
    app.server.store.updateRow('projects', 'project-1', { notes: 'Cedar' });
    await runOperation(() => app.server.publishChange('projects'));
    return app;
  }

  test('can edit a row that another device has just changed', async () => {
    const app = await startAfterRemoteEdit();

    await app.updateRow('projects', 'project-1', { notes: 'Pine' });

    expect(app.server.rows.projects).toMatchObject([{ notes: 'Pine' }]);
  });

  test('does not conflict with its own queued edits', async () => {
    const app = await startAfterRemoteEdit();
    await app.device.goOffline();
    await app.updateRow('projects', 'project-1', { notes: 'Pine' });
    await app.addExpense(350);
    await app.updateRow('projects', 'project-1', { notes: 'Oak' });

    await app.device.goOnline();

    expect(app.server.rows.projects).toMatchObject([{ notes: 'Oak' }]);
    expect(app.edits).toEqual([]);
  });

  test('can apply an edit again after a conflict', async () => {
    const app = await startAfterRemoteEdit();
    await app.device.goOffline();
    await app.updateRow('projects', 'project-1', { notes: 'Pine' });
    await advanceClock(2 * HOUR_MS);
    app.server.store.updateRow('projects', 'project-1', { notes: 'Oak' });
    await app.device.goOnline();

    await app.reviseRow('projects', 'project-1', {});

    expect(app.server.rows.projects).toMatchObject([{ notes: 'Pine' }]);
    expect(app.edits).toEqual([]);
  });
});
