import { cleanupAsync, render } from '@testing-library/react-native';
import { useState } from 'react';
import { configure, measureAsyncFunction, measureRenders } from 'reassure';
import {
  createServer,
  createSignedInDevice,
  type FakeDevice,
  flushIo,
} from '..';
import { App } from '../../src/app/App';
import { startHeadlessApp } from '../HeadlessApp';
import { createAccountRows, LARGE_SCALE, USUAL_SCALE } from './accounts';
import { SCENARIOS } from './scenarios';

const RUN_COUNT = 5;

// Reassure turns off the optimizing compiler.
jest.setTimeout(300_000);
// With the default `cleanup`, a run starts while the previous one is unmounting.
configure({ testingLibrary: { render, cleanup: cleanupAsync } });

function LaunchedApp({ device }: { device: FakeDevice }) {
  const [services] = useState(() => device.startProcess());
  return <App services={services} />;
}

describe.each([
  ['usual', USUAL_SCALE],
  ['large', LARGE_SCALE],
])('screens, %s account:', (_, scale) => {
  test.each(SCENARIOS)('launch, then $name', async scenario => {
    const device = createSignedInDevice(createServer(createAccountRows(scale)));

    await measureRenders(<LaunchedApp device={device} />, {
      runs: RUN_COUNT,
      async beforeEach() {
        device.killProcess();
        device.files.clear();
        Object.assign(device.server.rows, createAccountRows(scale));
      },
      async scenario() {
        await flushIo();
        await scenario.openScreen();
        await scenario.performAction();
      },
    });
  });
});

// The empty account measures the cost of the fakes.
describe.each([
  ['empty', 0],
  ['usual', USUAL_SCALE],
  ['large', LARGE_SCALE],
])('sync layer, %s account:', (_, scale) => {
  test('a cold start from the cache', async () => {
    const app = await startHeadlessApp(createAccountRows(scale));
    await app.device.goOffline();

    await measureAsyncFunction(() => app.restartProcess());
  });

  test('saving and sending an expense', async () => {
    const app = await startHeadlessApp(createAccountRows(scale));
    const project = await app.addProject('Paint the porch');

    await measureAsyncFunction(() => app.addExpense(350, project.id));
  });
});
