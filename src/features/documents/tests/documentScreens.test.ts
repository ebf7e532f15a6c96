import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  createDocument,
  createPdfFile,
  createProject,
  INTERNAL_ERROR,
} from '../../../../test';
import {
  fillField,
  getAlert,
  getButton,
  getHeading,
  listTexts,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/app';

const DOWNLOAD_RETRY_MS = 1000;
const DOCUMENTS = [
  createDocument({ name: 'Fence permit', type: 'permit' }),
  createDocument({
    id: 'document-2',
    name: 'Fence before',
    type: 'photo',
    mimeType: 'image/heic',
  }),
];

async function openDocuments(documents = DOCUMENTS) {
  const app = await renderApp({ documents, projects: [createProject()] });
  await pressControl('tab', 'Documents');
  return app;
}

test('a type chip filters the list', async () => {
  await openDocuments();

  await pressControl('radio', 'Permit');

  expect(listTexts(/^Fence /)).toEqual(['Fence permit']);
});

test('the form changes the name, the type and the project', async () => {
  const { server } = await openDocuments();
  await pressButton('Options for Fence permit');
  await pressButton('Move to a project');

  await fillField('Name', 'Fence quote');
  await pressControl('radio', 'Quote');
  await pickValue('Project', 'project-1');
  await pressButton('Save');

  expect(server.rows.documents[0]).toMatchObject({
    name: 'Fence quote',
    type: 'quote',
    projectId: 'project-1',
  });
});

test('cancelling the confirmation deletes nothing', async () => {
  const { server } = await openDocuments();
  await pressButton('Options for Fence permit');
  await pressButton('Delete document');

  await pressButton('Cancel');

  expect(server.appliedWrites).toEqual([]);
});

describe('adding a document', () => {
  async function openFileSources(permissions = {}) {
    const app = await renderApp();
    Object.assign(app.device.permissions, permissions);
    await pressControl('tab', 'Documents');
    await pressButton('Add a document');
    await pressButton('Quote');
    return app;
  }

  test('uploads the chosen file', async () => {
    const { server } = await openFileSources();

    await pressButton('Choose a file');

    expect(server.rows.documents).toMatchObject([
      { name: 'Roof quote', type: 'quote' },
    ]);
  });

  test('offline lists it as waiting', async () => {
    const { device } = await openFileSources();
    await device.goOffline();

    await pressButton('Choose a file');
    await advanceClock(1000);

    expect(getButton('Roof quote')).toHaveTextContent(/Waiting to sync/);
  });

  test('names the limit that a file exceeds', async () => {
    const { device } = await openFileSources();
    device.pickers.pickFile.mockResolvedValue(
      createPdfFile({ sizeBytes: 50_000_000 }),
    );

    await pressButton('Choose a file');

    expect(getAlert('That PDF is over the 40 MB limit.')).toBeOnTheScreen();
  });

  test('leaves the empty state when the picker is cancelled', async () => {
    const { device } = await openFileSources();
    device.pickers.pickFile.mockResolvedValue(null);

    await pressButton('Choose a file');

    expect(getHeading('No documents yet')).toBeVisible();
  });

  test('hides the camera when access is denied', async () => {
    await openFileSources({ camera: 'denied' });

    expect(listTexts(/^(Take|Choose) a/)).toEqual([
      'Choose a photo',
      'Choose a file',
    ]);
  });

  test('points to Settings when photo access is denied', async () => {
    const { device } = await openFileSources({ photos: 'denied' });

    await pressButton('Choose a photo');
    await pressButton('Open Settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the viewer', () => {
  test('shows a skeleton while the file downloads', async () => {
    const { server } = await openDocuments();
    server.delayResponse('GET /documents/{document_id}/file');

    await pressButton('Fence permit');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test("shows the server's JPEG of a HEIC photo", async () => {
    await openDocuments();

    await pressButton('Fence before');

    expect(screen.getByRole('img', { name: 'Fence before' })).toHaveProp(
      'source',
      {
        uri: expect.stringMatching(/document-2\/full\.jpg$/),
      },
    );
  });

  test('shows a PDF after a failure and Retry', async () => {
    const { server } = await openDocuments();
    server.injectFault('GET /documents/{document_id}/file', INTERNAL_ERROR, 2);
    await pressButton('Fence permit');
    await advanceClock(DOWNLOAD_RETRY_MS);

    await pressButton('Retry');

    expect(screen.getByLabelText('PDF')).toHaveTextContent(
      /document-1\/original\.pdf/,
    );
  });

  test('needs a connection for a file that was never opened', async () => {
    const { device } = await openDocuments();
    await device.goOffline();

    await pressButton('Fence permit');

    expect(getHeading('Needs a connection')).toBeVisible();
  });
});
