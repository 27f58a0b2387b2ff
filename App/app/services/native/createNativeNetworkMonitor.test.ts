import NetInfo from '@react-native-community/netinfo';

import { createNativeNetworkMonitor } from './createNativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test('probes serverUrl instead of the default host', () => {
  createNativeNetworkMonitor('https://tapsake.example');

  const [{ reachabilityUrl }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('https://tapsake.example/health');
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isInternetReachable %s to isOnline %s', (isInternetReachable, expectedIsOnline) => {
  const listener = jest.fn();
  createNativeNetworkMonitor('https://tapsake.example').subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isInternetReachable });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
