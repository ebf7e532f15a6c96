import { screen } from '@testing-library/react-native';
import {
  createErrorResponse,
  createEstimate,
  createExpense,
  createHome,
  createProject,
  createServer,
  createSignedInDevice,
  INTERNAL_ERROR,
} from '../../../../test';
import {
  DISCLAIMER,
  fillField,
  getAlert,
  getButton,
  getHeading,
  launchApp,
  listTexts,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../test/app';
import type { AccountRows } from '../../../shared/sync';

const LIST_ROUTE = 'GET /homes/{home_id}/estimates';
const REFRESH_ROUTE = 'POST /homes/{home_id}/estimate';

/** Holds an estimate of $460k – $540k. A refresh gives $552k – $648k. */
function createEstimateServer(
  rows?: Partial<AccountRows>,
  estimates = [createEstimate()],
) {
  const server = createServer({
    homes: [createHome({ purchasePrice: 400_000, purchaseDate: '2020-06-01' })],
    ...rows,
  });
  server.setRoute(LIST_ROUTE, () => estimates);
  server.setRoute(REFRESH_ROUTE, () => {
    const estimate = createEstimate({
      asOf: '2027-03-15',
      low: 552_000,
      high: 648_000,
    });
    estimates.push(estimate);
    return estimate;
  });
  return server;
}

async function openOverview(server = createEstimateServer()) {
  const device = createSignedInDevice(server);
  await launchApp(device);
  return { server, device };
}

test('the value card shows the range, its date, the chart and the disclaimer', async () => {
  await openOverview();

  expect(screen.getByText('$460k – $540k')).toBeVisible();
  expect(screen.getByText('As of Mar 1, 2027')).toBeVisible();
  expect(
    screen.getByRole('img', {
      name: 'Value history: Bought Jun 2020 to Mar 2027',
    }),
  ).toBeVisible();
  expect(screen.getByText(DISCLAIMER)).toBeVisible();
});

test('the estimate shows after a cold start without a network', async () => {
  const { device } = await openOverview();
  await device.goOffline();

  await restartApp(device);

  expect(screen.getByText('$460k – $540k')).toBeVisible();
});

test('the estimate shows after a failure and Retry', async () => {
  const server = createEstimateServer();
  server.injectFault(LIST_ROUTE, INTERNAL_ERROR, Infinity);
  await openOverview(server);
  server.clearFaults();

  await pressButton('Retry');

  expect(screen.getByText('$460k – $540k')).toBeVisible();
});

test('the first estimate is requested once the purchase price has been sent', async () => {
  const { server } = await openOverview(
    createEstimateServer({ homes: [createHome()] }, []),
  );
  await pressButton('Add purchase price');

  await fillField('Purchase price', '400,000');
  await pressButton('Save');

  expect(server.appliedWrites).toEqual([
    'PATCH /homes/{home_id}',
    REFRESH_ROUTE,
  ]);
});

test('the value card says when the ledger has changed since the estimate', async () => {
  await openOverview(
    createEstimateServer({
      projects: [createProject({ status: 'complete' })],
      expenses: [createExpense()],
    }),
  );

  expect(
    screen.getByText('Your ledger has changed since this estimate.'),
  ).toBeVisible();
});

test('the breakdown lists the terms that add up to the midpoint', async () => {
  await openOverview();

  await pressButton('How this is worked out');

  expect(listTexts(/^(\+ )?\$[\d,]+$/)).toEqual([
    '$400,000',
    '+ $100,000',
    '$0',
    '$0',
    '$500,000',
  ]);
});

describe('Refresh estimate', () => {
  test("shows a new estimate as of the phone's date", async () => {
    const { server } = await openOverview();

    await pressButton('Refresh estimate');

    expect(server.listRequestBodies(REFRESH_ROUTE)).toEqual([
      { asOf: '2027-03-15' },
    ]);
    expect(screen.getByText('$552k – $648k')).toBeVisible();
  });

  test('asks for the purchase price when there is none', async () => {
    const { server } = await renderApp();

    await pressButton('Refresh estimate');

    expect(getHeading('Add the purchase price')).toBeOnTheScreen();
    expect(server.listRequests(REFRESH_ROUTE)).toEqual([]);
  });

  test('gives the cause of a failure', async () => {
    const { server } = await openOverview();
    server.injectFault(
      REFRESH_ROUTE,
      createErrorResponse(502, 'ai_unavailable'),
    );

    await pressButton('Refresh estimate');

    expect(
      getAlert("The AI model didn't answer. Try again."),
    ).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const { device } = await openOverview();

    await device.goOffline();

    expect(screen.getByText('Needs a connection')).toBeVisible();
    expect(getButton('Refresh estimate')).toBeDisabled();
  });
});
