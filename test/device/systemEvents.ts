import { AppState, type AppStateStatus, BackHandler } from 'react-native';
import { runOperation } from '../clock';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<BackListener>();

function addListener<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): { remove(): void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Under Jest, React Native's `AppState` and `BackHandler` emit no events. */
export function installSystemEvents(): void {
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) =>
      addListener(appStateListeners, listener),
    );
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => addListener(backListeners, listener));
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await runOperation(() =>
    appStateListeners.forEach(listener => listener(state)),
  );
}

export async function pressBack(): Promise<void> {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  await runOperation(() =>
    [...backListeners].reverse().some(listener => listener(event)),
  );
}
