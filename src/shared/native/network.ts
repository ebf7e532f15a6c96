import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../services';

export function createNetworkStatus(): NetworkStatus {
  // The default probe polls a Google host, which says nothing about the API.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, when a request is worth trying.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
