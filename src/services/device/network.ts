import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from '../network';

export function createNetwork(): Network {
  // NetInfo's reachability check polls a Google server. The API's own errors serve that purpose.
  configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that requests are attempted.
    subscribeToConnectivity: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
