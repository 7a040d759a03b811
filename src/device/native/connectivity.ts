import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // A plant network may reach only our server, so NetInfo's internet probe is switched off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let lastNetwork: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        // Android also reports each change of signal strength, which must not end a backoff.
        const network = `${type}/${isConnected}`;
        if (network === lastNetwork) return;
        lastNetwork = network;
        // An unknown state counts as connected, so that sending is attempted.
        listener(isConnected !== false);
      });
    },
  };
}
