import { screen } from '@testing-library/react-native';
import {
  createExpense,
  createHistoryEvent,
  createHome,
  createProject,
  INTERNAL_ERROR,
  pressBack,
  runOperation,
} from '../../../../test';
import {
  DISCLAIMER,
  fillField,
  getAlert,
  getButton,
  getHeading,
  listTexts,
  openProject,
  openTab,
  pickValue,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderApp,
} from '../../../../test/app';
import type { Project } from '../../../shared/api/types';

describe('Ledger', () => {
  const TITLES = /^(Roof|Deck|Pool)$/;

  async function openLedger() {
    await renderApp({
      homes: [
        createHome(),
        createHome({ id: 'home-2', nickname: 'Lake cabin' }),
      ],
      projects: [
        createProject({ title: 'Deck', estLow: 4000, estHigh: 9000 }),
        createProject({
          id: 'roof',
          title: 'Roof',
          priority: 'safety',
          homeId: 'home-2',
        }),
        createProject({ id: 'pool', title: 'Pool', status: 'hidden' }),
      ],
      expenses: [createExpense({ amount: 1200 })],
    });
    await openTab('Ledger');
  }

  test('leads to Add when there are no projects', async () => {
    await renderApp();
    await openTab('Ledger');
    expect(getHeading('No projects yet')).toBeVisible();

    await pressButton('Add a project');

    expect(getButton('Enter project')).toBeVisible();
  });

  test('shows the home, status, range and spend, with the disclaimer', async () => {
    await openLedger();

    expect(getButton('Deck')).toHaveTextContent(
      /Planned.*Main house.*\$4,000 – \$9,000.*\$1,200 spent/,
    );
    expect(screen.getByText(DISCLAIMER)).toBeVisible();
  });

  test('lists a hidden project only under the Hidden chip', async () => {
    await openLedger();
    expect(listTexts(TITLES)).toEqual(['Roof', 'Deck']);

    await pressControl('radio', 'Hidden');

    expect(listTexts(TITLES)).toEqual(['Pool']);
  });

  test('filters by home', async () => {
    await openLedger();

    await pressButton('All homes');
    await pressControl('radio', 'Lake cabin');

    expect(listTexts(TITLES)).toEqual(['Roof']);
  });
});

describe('Enter project', () => {
  async function enterTitle() {
    const app = await renderApp();
    await openTab('Add');
    await pressButton('Enter project');
    await fillField('Title', 'Paint the porch');
    return app;
  }

  test('saves once after two taps on Save, and leads to Project Detail', async () => {
    const { server } = await enterTitle();

    await pressButtonTwice('Save');

    expect(server.appliedWrites).toEqual(['POST /projects']);
    expect(getHeading('Paint the porch')).toBeVisible();
  });

  test('refuses a low estimate above the high one', async () => {
    const { server } = await enterTitle();

    await fillField('Estimate, low', '5,000');
    await fillField('Estimate, high', '3,000');
    await pressButton('Save');

    expect(getAlert("High can't be less than low.")).toBeVisible();
    expect(server.appliedWrites).toEqual([]);
  });

  test('saves the cost of a past project as an expense on its date', async () => {
    const { server } = await enterTitle();

    await pressControl('radio', 'Complete');
    await pickValue('Completed on', new Date(2009, 4, 20));
    await fillField('What it cost', '8,400');
    await pressButton('Save');

    expect(server.rows).toMatchObject({
      projects: [{ status: 'complete', completedAt: '2009-05-20' }],
      expenses: [{ amount: 8400, date: '2009-05-20' }],
    });
  });

  test('keeps what was typed when the phone cannot store it', async () => {
    const { device } = await enterTitle();
    device.keyValues.canWrite = false;

    await pressButton('Save');

    expect(getAlert('Something went wrong. Try again.')).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Paint the porch',
    );
  });

  test('stays open after Back and Keep editing', async () => {
    await enterTitle();

    await pressBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Paint the porch',
    );
  });

  test('closes without saving after Back and Discard', async () => {
    const { server } = await enterTitle();

    await pressBack();
    await pressButton('Discard');

    expect(screen.queryByLabelText('Title')).toBeNull();
    expect(server.appliedWrites).toEqual([]);
  });
});

describe('Project Detail', () => {
  async function openDetail(fields?: Partial<Project>) {
    const app = await renderApp({
      projects: [createProject(fields)],
      expenses: [createExpense({ amount: 1200 })],
    });
    await openProject();
    return app;
  }

  test('says by how much the spend is over the estimate', async () => {
    await openDetail({ estLow: 500, estHigh: 1000 });

    expect(screen.getByText('$200 over the estimate')).toBeVisible();
  });

  test("completes a project on the phone's date", async () => {
    const { server } = await openDetail({ status: 'in_progress' });
    jest.setSystemTime(new Date(2027, 2, 15, 23, 30));

    await pressButton('Status: In Progress');
    await pressControl('radio', 'Complete');

    expect(server.rows.projects).toMatchObject([
      { status: 'complete', completedAt: '2027-03-15' },
    ]);
  });

  test('leaves Complete after a confirmation that names the amount', async () => {
    const { server } = await openDetail({
      status: 'complete',
      completedAt: '2020-01-01',
    });
    await pressButton('Status: Complete');
    await pressControl('radio', 'Planned');
    expect(
      screen.getByText(/\$1,200 will leave your total invested/),
    ).toBeOnTheScreen();

    await pressButton('Move to Planned');

    expect(server.rows.projects).toMatchObject([
      { status: 'planned', completedAt: null },
    ]);
  });

  test('deletes after a confirmation that says what goes with it', async () => {
    await openDetail();
    await pressButton('Project options');
    await pressButton('Delete project');
    expect(
      screen.getByText(/Its expenses and history go with it/),
    ).toBeOnTheScreen();

    await pressButton('Delete');

    expect(getHeading('No projects yet')).toBeVisible();
  });

  test('says so when another device deletes the project', async () => {
    const { server } = await openDetail();

    server.store.deleteRow('projects', 'project-1');
    await runOperation(() => server.publishChange('projects'));

    expect(getHeading('This project is gone')).toBeVisible();
  });

  test('keeps a field that another device changed while the form was open', async () => {
    const { server } = await openDetail();
    await pressButton('Project options');
    await pressButton('Edit project');
    server.store.updateRow('projects', 'project-1', { notes: 'Cedar' });
    await runOperation(() => server.publishChange('projects'));

    await fillField('Title', 'Mend the fence');
    await pressButton('Save');

    expect(server.rows.projects).toMatchObject([
      { title: 'Mend the fence', notes: 'Cedar' },
    ]);
  });

  test('shows the history after a failure and Retry', async () => {
    const { server } = await renderApp({ projects: [createProject()] });
    server.setRoute('GET /projects/{project_id}/history', () => [
      createHistoryEvent({ summary: 'Moved to Planned' }),
    ]);
    server.injectFault('GET /projects/{project_id}/history', INTERNAL_ERROR);
    await openProject();

    await pressButton('Retry');

    expect(screen.getByText('Moved to Planned')).toBeVisible();
  });
});
