import { screen } from '@testing-library/react-native';
import {
  createDocument,
  createExpense,
  createFinding,
  createProject,
  createReport,
  createServer,
  createSignedInDevice,
  INTERNAL_ERROR,
} from '../../../test';
import {
  getAlert,
  getButton,
  getHeading,
  launchApp,
  listTexts,
  openProject,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/app';

describe('the first load', () => {
  test('shows skeletons until every list has arrived', async () => {
    const server = createServer();
    server.delayResponse('GET /expenses');

    await launchApp(createSignedInDevice(server));

    expect(
      screen.getAllByRole('progressbar', { name: 'Loading' })[0],
    ).toBeVisible();
    expect(screen.queryByText('Total invested')).toBeNull();
  });

  test('gives the cause of a failure, and succeeds on Retry', async () => {
    const server = createServer();
    server.injectFault('GET /homes', INTERNAL_ERROR, Infinity);
    await launchApp(createSignedInDevice(server));
    expect(screen.getByText(/Lintel had a problem on its side/)).toBeVisible();
    server.clearFaults();

    await pressButton('Retry');

    expect(getButton('Total invested')).toBeVisible();
  });
});

test('a cold start without a network opens a project that was never opened', async () => {
  const { device } = await renderApp({ projects: [createProject()] });
  await device.goOffline();
  await restartApp(device);

  await openProject('Replace the fence');

  expect(getHeading('Replace the fence')).toBeVisible();
});

test('the banner shows only while the phone is offline', async () => {
  const { device } = await renderApp();
  await device.goOffline();
  expect(getAlert('Offline')).toBeVisible();

  await device.goOnline();

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('Overview', () => {
  const ROWS = {
    projects: [
      createProject({
        title: 'Roof',
        status: 'complete',
        completedAt: '2027-01-05',
        findingId: 'fixed',
      }),
      createProject({ id: 'project-2', title: 'Deck', status: 'in_progress' }),
    ],
    expenses: [
      createExpense({ amount: 1200 }),
      createExpense({ id: 'expense-2', projectId: 'project-2' }),
    ],
    documents: [createDocument()],
    reports: [createReport()],
    findings: [
      createFinding({ title: 'Bare wire', priority: 'safety' }),
      createFinding({ id: 'fixed', title: 'Leak', priority: 'major' }),
      createFinding({ id: 'minor', title: 'Scuff', priority: 'minor' }),
    ],
  };

  test.each([
    ['Total invested', /\$1,200/, 'Roof'],
    ['In Progress', /1/, 'Deck'],
    ['1 high-priority finding open', /\$100 – \$300/, 'Bare wire'],
  ])(
    '%p shows %p and leads to a list of only %p',
    async (name, figure, title) => {
      await renderApp(ROWS);
      expect(getButton(name)).toHaveTextContent(figure);

      await pressButton(name);

      expect(listTexts(/^(Roof|Deck|Bare wire|Leak|Scuff)$/)).toEqual([title]);
    },
  );
});
