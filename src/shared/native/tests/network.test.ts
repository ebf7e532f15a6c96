import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('reports %j as isOnline=%s', (state, isOnline) => {
  (NetInfo.addEventListener as jest.Mock).mockImplementation(emit =>
    emit(state),
  );
  const listener = jest.fn();

  createNetworkStatus().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('disables the third-party reachability probe', () => {
  createNetworkStatus();

  const [configuration] = (NetInfo.configure as jest.Mock).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
