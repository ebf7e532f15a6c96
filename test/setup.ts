import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let consoleMessages: string[] = [];

function recordMessage(...parts: unknown[]): void {
  consoleMessages.push(format(...parts));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-15T18:00:00Z') });
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleMessages.join('\n')}`,
    );
  }
});
