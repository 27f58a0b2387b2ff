import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../NetworkMonitor';

/** The app counts as online while `serverUrl` is reachable. */
export function createNativeNetworkMonitor(serverUrl: string): NetworkMonitor {
  // The default reachabilityUrl is a Google host. configure() drops existing listeners.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, useNativeReachability: false });

  return {
    subscribe: (listener) =>
      // isInternetReachable is null until the first probe completes.
      NetInfo.addEventListener((state) => listener(state.isInternetReachable !== false)),
  };
}
