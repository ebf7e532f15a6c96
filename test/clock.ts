import { act } from '@testing-library/react-native';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const IO_LATENCY_MS = 1;
const FLUSH_STEP_MS = 25;
const FLUSH_STEP_COUNT = 6;

/** Makes each fake I/O operation a task of its own, as it is on a phone. */
export function simulateLatency(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, IO_LATENCY_MS));
}

/**
 * Completes pending I/O and the renders that follow from it, but no retry or
 * debounce. React runs effects when `act` ends, and those start more I/O.
 */
export async function flushIo(): Promise<void> {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}

export async function advanceClock(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushIo();
}

/** Runs `operation` to its end, which needs the fake clock to advance. */
export async function runOperation<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  const { promise } = await act(async () => ({
    promise: Promise.allSettled([operation()]),
  }));
  await flushIo();
  const [result] = await promise;
  if (result.status === 'rejected') {
    throw result.reason;
  }
  return result.value;
}
