import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '@/services/Services';

export function createConnectivity(): Connectivity {
  // By default, NetInfo on iOS contacts a Google address every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `isConnected` is null while unknown. `isInternetReachable` needs the check disabled above.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
}
