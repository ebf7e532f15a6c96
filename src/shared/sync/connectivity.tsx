import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';

const IsOnlineContext = createContext(true);

export function ConnectivityProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return <IsOnlineContext value={isOnline}>{children}</IsOnlineContext>;
}

export function useIsOnline(): boolean {
  return useContext(IsOnlineContext);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
}

/** Returns whether a live connection should be open. */
export function useCanConnect(): boolean {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  return isOnline && isForeground;
}
