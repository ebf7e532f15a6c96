import {
  advanceClock,
  createDocument,
  createErrorResponse,
  createExpense,
  createFinding,
  createProject,
  createReport,
  MINUTE_MS,
} from '../../../../test';
import { startHeadlessApp } from '../../../../test/HeadlessApp';

const INVALID_REQUEST = createErrorResponse(422, 'invalid_request');
const REPORT_ROWS = {
  documents: [createDocument()],
  reports: [createReport()],
  findings: [createFinding()],
};

describe('a rejected update', () => {
  async function startWithRejectedUpdate() {
    const app = await startHeadlessApp({ projects: [createProject()] });
    app.server.injectFault('PATCH /projects/{project_id}', INVALID_REQUEST);
    await app.updateRow('projects', 'project-1', {
      status: 'hidden',
      notes: 'Cedar',
    });
    return app;
  }

  test('is kept across a restart and not sent again', async () => {
    const app = await startWithRejectedUpdate();

    await app.restartProcess();
    await advanceClock(MINUTE_MS);

    expect(app.edits).toMatchObject([
      { rejectionCode: 'invalid_request', body: { notes: 'Cedar' } },
    ]);
    expect(app.server.appliedWrites).toEqual([]);
  });

  test('is no longer applied to its row', async () => {
    const app = await startWithRejectedUpdate();

    expect(app.rows.projects).toMatchObject([{ status: 'planned', notes: '' }]);
  });

  test('does not block later edits', async () => {
    const app = await startWithRejectedUpdate();

    await app.addExpense(350);

    expect(app.server.appliedWrites).toEqual(['POST /expenses']);
  });

  test('does not overwrite a field that was changed since, when applied again', async () => {
    const app = await startWithRejectedUpdate();
    await app.updateRow('projects', 'project-1', { status: 'in_progress' });

    await app.reviseRow('projects', 'project-1', {});

    expect(app.server.rows.projects).toMatchObject([
      { status: 'in_progress', notes: 'Cedar' },
    ]);
  });

  test.each([
    ['row', 'projects', 'project-1'],
    ['home', 'homes', 'home-1'],
  ] as const)('is removed with its %s', async (_, resource, id) => {
    const app = await startWithRejectedUpdate();

    await app.deleteRow(resource, id);

    expect(app.edits).toEqual([]);
  });

  test('remains when another row is deleted', async () => {
    const app = await startWithRejectedUpdate();
    const otherProject = await app.addProject('Paint the porch');

    await app.deleteRow('projects', otherProject.id);

    expect(app.edits).toMatchObject([{ body: { notes: 'Cedar' } }]);
  });
});

describe('a rejected create', () => {
  async function startWithRejectedProject() {
    const app = await startHeadlessApp();
    app.server.injectFault('POST /projects', INVALID_REQUEST);
    const project = await app.addProject('Paint the porch');
    await app.addExpense(350, project.id);
    return { app, project };
  }

  test('stays visible, and the edits that need its row wait', async () => {
    const { app } = await startWithRejectedProject();

    expect(app.rows.projects).toMatchObject([
      { title: 'Paint the porch', actualSpend: 350 },
    ]);
    expect(app.server.listRequests('POST /expenses')).toEqual([]);
  });

  test('is sent with its corrections, followed by the edits that waited', async () => {
    const { app, project } = await startWithRejectedProject();

    await app.reviseRow('projects', project.id, { title: 'Paint the deck' });

    expect(app.server.rows).toMatchObject({
      projects: [{ title: 'Paint the deck' }],
      expenses: [{ amount: 350 }],
    });
    expect(app.edits).toEqual([]);
  });

  test('is discarded together with the edits that need its row', async () => {
    const { app } = await startWithRejectedProject();

    await app.discardRejectedEdit();

    expect(app.edits).toEqual([]);
    expect(app.server.listRequests('POST /expenses')).toEqual([]);
  });
});

describe('a refused receipt', () => {
  async function startWithRefusedReceipt() {
    const app = await startHeadlessApp({
      projects: [createProject()],
      expenses: [createExpense()],
    });
    app.server.injectFault(
      'POST /documents',
      createErrorResponse(422, 'file_damaged'),
    );
    await app.addReceipt('damaged');
    await app.updateRow('expenses', 'expense-1', { documentId: 'damaged' });
    return app;
  }

  test('leaves its expense when it is discarded', async () => {
    const app = await startWithRefusedReceipt();

    await app.discardRejectedEdit();

    expect(app.rows.expenses).toMatchObject([
      { id: 'expense-1', documentId: null },
    ]);
  });

  test('is removed from the phone when it is discarded', async () => {
    const app = await startWithRefusedReceipt();

    await app.discardRejectedEdit();

    expect([...app.device.files.keys()].join()).not.toContain('damaged');
  });

  test('does not hide the receipt that replaces it', async () => {
    const app = await startWithRefusedReceipt();

    await app.addReceipt('replacement');
    await app.updateRow('expenses', 'expense-1', { documentId: 'replacement' });

    expect(app.rows.expenses).toMatchObject([{ documentId: 'replacement' }]);
  });
});

test('an upload whose file is gone is rejected', async () => {
  const app = await startHeadlessApp({ projects: [createProject()] });
  await app.device.goOffline();
  await app.addReceipt('receipt-1');
  app.device.files.clear();

  await app.device.goOnline();

  expect(app.edits).toMatchObject([{ rejectionCode: 'file_missing' }]);
});

test('an upload whose project was deleted elsewhere can be applied again', async () => {
  const app = await startHeadlessApp({ projects: [createProject()] });
  app.server.store.deleteRow('projects', 'project-1');
  await app.addReceipt('receipt-1', 'project-1');

  await app.reviseRow('documents', 'receipt-1', {});

  expect(app.server.rows.documents).toMatchObject([
    { id: 'receipt-1', projectId: null },
  ]);
});

test('a project whose finding was deleted elsewhere can be applied again', async () => {
  const app = await startHeadlessApp(REPORT_ROWS);
  app.server.store.deleteRow('findings', 'finding-1');
  const project = await app.trackFinding('finding-1');
  await app.addExpense(350, project.id);

  await app.reviseRow('projects', project.id, {});

  expect(app.server.rows).toMatchObject({
    projects: [{ title: 'Loose handrail' }],
    expenses: [{ amount: 350 }],
  });
});

test('an edit of a finding does not wait for the project that shares its id', async () => {
  const app = await startHeadlessApp(REPORT_ROWS);
  app.server.injectFault(
    'POST /findings/{finding_id}/project',
    INVALID_REQUEST,
  );
  await app.trackFinding('finding-1');

  await app.updateRow('findings', 'finding-1', { location: 'Porch' });

  expect(app.server.rows.findings).toMatchObject([{ location: 'Porch' }]);
});
