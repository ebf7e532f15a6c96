import { screen } from '@testing-library/react-native';
import {
  createDocument,
  createFinding,
  createProject,
  createReport,
  pressBack,
} from '../../../../test';
import {
  DISCLAIMER,
  fillField,
  getButton,
  listTexts,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderApp,
} from '../../../../test/app';
import type { AccountRows } from '../../../shared/sync';

const ROWS = {
  documents: [createDocument()],
  reports: [createReport()],
  findings: [
    createFinding({ title: 'Loose handrail' }),
    createFinding({
      id: 'finding-2',
      title: 'Bare wire',
      priority: 'safety',
      trade: 'Electrician',
    }),
  ],
};

async function openFindings(rows?: Partial<AccountRows>) {
  const app = await renderApp({ ...ROWS, ...rows });
  await pressControl('tab', 'Inspection Report');
  return app;
}

describe('the findings list', () => {
  test('puts safety first', async () => {
    await openFindings();

    expect(listTexts(/^(Bare wire|Loose handrail)$/)).toEqual([
      'Bare wire',
      'Loose handrail',
    ]);
  });

  test('shows the trade, range and Tracked badge, with the disclaimer', async () => {
    await openFindings({
      projects: [createProject({ findingId: 'finding-2' })],
    });

    expect(getButton('Bare wire')).toHaveTextContent(
      /Electrician.*\$100 – \$300.*Tracked/,
    );
    expect(screen.getByText(DISCLAIMER)).toBeVisible();
  });

  test('dismisses the findings that are marked as fixed', async () => {
    const { server } = await openFindings();
    await pressButton('Report options');
    await pressButton('Mark several as fixed');

    await pressControl('radio', 'All');
    await pressButton('Dismiss 2 findings');

    expect(server.rows.findings).toMatchObject([
      { isDismissed: true },
      { isDismissed: true },
    ]);
  });

  test('takes a finding that the owner adds offline', async () => {
    const { device } = await openFindings();
    await device.goOffline();
    await pressButton('Add a finding');

    await fillField('Title', 'Sticking door');
    await fillField('Cost, low', '50');
    await fillField('Cost, high', '120');
    await pressButton('Save');

    expect(screen.getByText('Added by you')).toBeVisible();
  });

  test('is deleted with its report, after a confirmation that says so', async () => {
    await openFindings();
    await pressButton('Report options');
    await pressButton('Delete report');
    expect(screen.getByText(/Its findings go with it/)).toBeOnTheScreen();

    await pressButton('Delete');

    expect(getButton('Import a report')).toBeVisible();
  });

  test('offers to dismiss the older findings that it restates', async () => {
    const { server } = await renderApp({
      ...ROWS,
      reports: [
        createReport(),
        createReport({ id: 'report-2', inspectionDate: '2027-03-01' }),
      ],
      findings: [
        createFinding(),
        createFinding({ id: 'finding-2', reportId: 'report-2' }),
      ],
    });
    server.setRoute('GET /reports/{report_id}/restated-findings', () => [
      { findingId: 'finding-2', olderFindingId: 'finding-1' },
    ]);
    await pressControl('tab', 'Inspection Report');

    await pressButton('Repeats 1 older finding');
    await pressButton('Dismiss 1 finding');

    expect(server.rows.findings).toMatchObject([
      { isDismissed: true },
      { isDismissed: false },
    ]);
  });
});

describe('Finding Detail', () => {
  async function openFinding() {
    const app = await openFindings();
    await pressButton('Loose handrail');
    return app;
  }

  test('opens the report at the page of the quote', async () => {
    await openFinding();

    await pressButton(/The handrail moves when pushed/);

    expect(screen.getByLabelText('PDF')).toHaveTextContent(/#page=4$/);
  });

  test('adds a Planned project with the same range, also offline', async () => {
    const { device } = await openFinding();
    await device.goOffline();

    await pressButton('Add to ledger');

    expect(getButton('Status: Planned')).toBeVisible();
    expect(screen.getByText('$100 – $300')).toBeVisible();
  });

  test('adds one project after two taps', async () => {
    const { server } = await openFinding();

    await pressButtonTwice('Add to ledger');

    expect(server.appliedWrites).toEqual([
      'POST /findings/{finding_id}/project',
    ]);
  });

  test('offers Open project once the finding is tracked', async () => {
    await openFinding();
    await pressButton('Add to ledger');

    await pressBack();

    expect(getButton('Open project')).toBeVisible();
  });

  test('restores a dismissed finding', async () => {
    await openFinding();
    await pressButton('Finding options');
    await pressButton('Dismiss');

    await pressButton('Restore finding');

    expect(getButton('Add to ledger')).toBeVisible();
  });
});

describe('a repair request', () => {
  async function openRepairRequest() {
    const app = await openFindings();
    app.server.setRoute(
      'POST /reports/{report_id}/repair-request',
      () => 'pdf',
    );
    await pressButton('Repair request');
    return app;
  }

  test('starts with the high-priority findings, and can leave out costs', async () => {
    const { server } = await openRepairRequest();

    await pressControl('checkbox', 'Include costs');
    await pressButton('Preview 1 item');

    expect(
      server.listRequestBodies('POST /reports/{report_id}/repair-request'),
    ).toEqual([{ findingIds: ['finding-2'], includeCosts: false }]);
  });

  test('is sent through the share sheet', async () => {
    const { device } = await openRepairRequest();
    await pressButton('Preview 1 item');

    await pressButton('Send');

    expect(device.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Repair-request-2027-03-15.pdf' }),
    );
  });

  test('cannot be previewed offline', async () => {
    const { device } = await openRepairRequest();

    await device.goOffline();

    expect(getButton('Preview 1 item')).toBeDisabled();
  });
});
