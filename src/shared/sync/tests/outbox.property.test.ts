import { act } from '@testing-library/react-native';
import fc from 'fast-check';
import {
  advanceClock,
  createErrorResponse,
  createProject,
  type Fault,
  INTERNAL_ERROR,
  MINUTE_MS,
  type Route,
} from '../../../../test';
import {
  type HeadlessApp,
  startHeadlessApp,
} from '../../../../test/HeadlessApp';

/** What the user has entered, and so what the app and the server must hold. */
interface Model {
  amountsById: Record<string, number>;
  writes: Route[];
}

type Step =
  | { type: 'create' | 'update' | 'delete' }
  | { type: 'disconnect' | 'expireToken' | 'refetch' }
  | { type: 'fault'; route: Route; fault: Fault; count: number }
  | { type: 'kill'; afterMs: number };

const editArbitrary = fc.record({
  type: fc.constantFrom('create', 'update', 'delete'),
});
const disruptionArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('disconnect', 'expireToken', 'refetch') }),
  fc.record({
    type: fc.constant('fault'),
    route: fc.constantFrom<Route>(
      'POST /expenses',
      'PATCH /expenses/{expense_id}',
      'DELETE /expenses/{expense_id}',
      'GET /expenses',
      'POST /auth/refresh',
    ),
    fault: fc.constantFrom<Fault>(
      'lostRequest',
      'lostResponse',
      INTERNAL_ERROR,
      createErrorResponse(429, 'rate_limited'),
    ),
    count: fc.integer({ min: 1, max: 3 }),
  }),
  // Each I/O operation takes 2 ms, so this kills at any point of a delivery.
  fc.record({ type: fc.constant('kill'), afterMs: fc.nat(24) }),
);
const stepsArbitrary = fc.array<Step>(
  fc.oneof(editArbitrary, disruptionArbitrary),
  { minLength: 12, maxLength: 20 },
);

function getAmountsById(expenses: { id: string; amount: number }[]) {
  return Object.fromEntries(expenses.map(({ id, amount }) => [id, amount]));
}

async function editExpense(app: HeadlessApp, model: Model, action: string) {
  const [id] = Object.keys(model.amountsById);
  const amount = model.writes.length + 1;
  if (action === 'create' || id === undefined) {
    model.amountsById[(await app.addExpense(amount)).id] = amount;
    model.writes.push('POST /expenses');
  } else if (action === 'update') {
    await app.updateRow('expenses', id, { amount });
    model.amountsById[id] = amount;
    model.writes.push('PATCH /expenses/{expense_id}');
  } else {
    await app.deleteRow('expenses', id);
    delete model.amountsById[id];
    model.writes.push('DELETE /expenses/{expense_id}');
  }
}

/** Restarts offline, so that the app shows only what was on disk. */
async function killWhileSending(app: HeadlessApp, afterMs: number) {
  await act(async () => app.device.setIsOnline(true));
  await act(() => jest.advanceTimersByTimeAsync(afterMs));
  app.killProcess();
  app.device.setIsOnline(false);
  await app.restartProcess();
}

async function runStep(app: HeadlessApp, model: Model, step: Step) {
  switch (step.type) {
    case 'disconnect':
      return app.device.goOffline();
    case 'expireToken':
      return app.server.accounts.expireAccessTokens();
    case 'refetch':
      return app.server.publishChange('expenses');
    case 'fault':
      return app.server.injectFault(step.route, step.fault, step.count);
    case 'kill':
      return killWhileSending(app, step.afterMs);
    default:
      return editExpense(app, model, step.type);
  }
}

test('under random failures and kills, each edit stays visible and is applied once, in order', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const app = await startHeadlessApp({ projects: [createProject()] });
    const model: Model = { amountsById: {}, writes: [] };

    for (const step of steps) {
      await runStep(app, model, step);
      expect(getAmountsById(app.rows.expenses)).toEqual(model.amountsById);
    }
    app.server.clearFaults();
    await app.device.goOnline();
    await advanceClock(MINUTE_MS);

    expect(app.server.appliedWrites).toEqual(model.writes);
    expect(getAmountsById(app.server.rows.expenses)).toEqual(model.amountsById);
    expect(app.edits).toEqual([]);
    app.killProcess();
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
