import { screen } from '@testing-library/react-native';
import { INTERNAL_ERROR } from '../../../../test';
import {
  advanceClock,
  createDocument,
  createFinding,
  createPhotoFile,
  createReport,
  type FakeDevice,
  type FakeServer,
  OWNER,
  runOperation,
} from '../../../../test';
import {
  getAlert,
  getButton,
  getHeading,
  listTexts,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../../test/app';
import type { Report } from '../../../shared/api/types';

async function openImport() {
  await openTab('Add');
  await pressButton('Import report');
}

async function importPdf() {
  await openImport();
  await pressButton('Choose a PDF');
  await pickValue('Inspection date', new Date(2027, 1, 3));
  await pressButton('Import');
}

async function openReport(fields: Partial<Report>) {
  const app = await renderApp({
    documents: [createDocument()],
    reports: [createReport(fields)],
  });
  await pressControl('tab', 'Inspection Report');
  return app;
}

describe('Import report', () => {
  test('opens from the empty Inspection Report tab', async () => {
    await renderApp();
    await pressControl('tab', 'Inspection Report');

    await pressButton('Import a report');

    expect(getButton('Choose a PDF')).toBeVisible();
  });

  test('uploads a PDF and shows the progress of its report', async () => {
    const { server } = await renderApp();

    await importPdf();

    expect(server.rows.reports).toMatchObject([
      { inspectionDate: '2027-02-03' },
    ]);
    expect(screen.getByLabelText('Import: Queued')).toBeVisible();
  });

  test('needs a file', async () => {
    await renderApp();
    await openImport();

    await pressButton('Import');

    expect(getAlert('Add the report first.')).toBeVisible();
  });

  test('needs a connection', async () => {
    const { device } = await renderApp();
    await device.goOffline();

    await openImport();

    expect(screen.getByText('Needs a connection')).toBeVisible();
    expect(getButton('Import')).toBeDisabled();
  });

  test('offers only the file picker when camera access is denied', async () => {
    const { device } = await renderApp();
    device.permissions.camera = 'denied';

    await openImport();

    expect(listTexts(/^(Choose a PDF|Scan pages)$/)).toEqual(['Choose a PDF']);
  });

  test('stores one document when an upload is retried after a lost response', async () => {
    const { server } = await renderApp();
    server.injectFault('POST /documents', 'lostResponse');
    await importPdf();

    await pressButton('Retry');

    expect(server.rows).toMatchObject({
      documents: [{ type: 'inspection' }],
      reports: [{ state: 'queued' }],
    });
  });

  test('shows the size limit after a 413', async () => {
    const { server } = await renderApp();
    server.injectFault('POST /documents', {
      status: 413,
      text: '<h1>Too large</h1>',
    });

    await importPdf();

    expect(screen.getByText(/A PDF can be up to 40 MB/)).toBeVisible();
  });
});

describe('a scan', () => {
  async function scanPage(
    device: FakeDevice,
    buttonLabel: string,
    uri: string,
  ) {
    device.pickers.takePhoto.mockResolvedValueOnce(createPhotoFile({ uri }));
    await pressButton(buttonLabel);
  }

  test.each([
    ['Move earlier', ['file:///b.jpg', 'file:///a.jpg']],
    ['Remove page', ['file:///a.jpg']],
  ])('after %p on its second page uploads %j', async (action, expectedUris) => {
    const { device } = await renderApp();
    await openImport();
    await scanPage(device, 'Scan pages', 'file:///a.jpg');
    await scanPage(device, 'Add page', 'file:///b.jpg');

    await pressButton('Page 2');
    await pressButton(action);
    await pressButton('Import');

    expect(device.uploadedUris).toEqual(expectedUris);
  });
});

describe('a report that is being read', () => {
  function finishParse(server: FakeServer) {
    server.rows.reports = [createReport()];
    server.rows.findings = [createFinding()];
  }

  test('shows the page count from its event stream', async () => {
    const { server } = await openReport({ state: 'queued' });

    await runOperation(() =>
      server.live.publishReport(
        OWNER.id,
        createReport({ state: 'parsing', parsedPageCount: 5 }),
      ),
    );

    expect(screen.getByText('5 of 12')).toBeVisible();
  });

  test('shows its findings and closes the stream when it is ready', async () => {
    const { server } = await openReport({ state: 'parsing' });

    finishParse(server);
    await runOperation(() =>
      server.live.publishReport(OWNER.id, createReport()),
    );

    expect(getButton('Loose handrail')).toBeVisible();
    expect(server.live.listOpenPaths()).toEqual(['/events']);
  });

  test('shows its findings by polling when no event arrives', async () => {
    const { server } = await openReport({ state: 'parsing' });

    finishParse(server);
    await advanceClock(3000);

    expect(getButton('Loose handrail')).toBeVisible();
  });

  test('does not claim to have no findings when they could not be fetched', async () => {
    const { server } = await openReport({ state: 'parsing' });
    server.rows.reports = [createReport({ findingCount: 1 })];
    server.injectFault('GET /findings', 'lostRequest');

    await runOperation(() =>
      server.live.publishReport(OWNER.id, createReport({ findingCount: 1 })),
    );

    expect(screen.queryByText('No findings detected')).toBeNull();
  });
});

test('a failed parse gives its reason and is queued again by Retry', async () => {
  const { server } = await openReport({
    state: 'failed',
    errorCode: 'analysis_failed',
  });
  server.setRoute('POST /reports/{report_id}/retry', () =>
    createReport({ state: 'queued' }),
  );
  expect(
    screen.getByText("Couldn't analyse this report, try again"),
  ).toBeVisible();

  await pressButton('Retry');

  expect(screen.getByLabelText('Import: Queued')).toBeVisible();
});

test('a ready report without findings says so', async () => {
  await openReport({ state: 'ready' });

  expect(getHeading('No findings detected')).toBeVisible();
});

test('a report names the pages that could not be read', async () => {
  await openReport({ unreadablePages: [3, 7] });

  expect(getButton("2 pages couldn't be read: 3, 7")).toBeVisible();
});

describe('an upload that has not finished', () => {
  async function failUpload() {
    const app = await renderApp();
    app.server.injectFault('POST /documents', INTERNAL_ERROR);
    await importPdf();
    return app;
  }

  test('can be retried after a restart', async () => {
    const { server, device } = await failUpload();
    await restartApp(device);
    await pressControl('tab', 'Inspection Report');

    await pressButton('Retry');

    expect(server.rows.reports).toHaveLength(1);
  });

  test('makes sign-out ask first', async () => {
    await failUpload();
    await pressButton('Account');

    await pressButton('Sign out');

    expect(getHeading('Sign out with 1 unsent change?')).toBeVisible();
  });
});

test('the inspection date can be corrected', async () => {
  const { server } = await openReport({ state: 'ready' });
  await pressButton('Report options');
  await pressButton('Change inspection date');

  await pickValue('Inspection date', new Date(2019, 4, 6));
  await pressButton('Save');

  expect(server.rows.reports).toMatchObject([{ inspectionDate: '2019-05-06' }]);
});
