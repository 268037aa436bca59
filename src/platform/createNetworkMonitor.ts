import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../types/dependencies';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo probes a Google server. This must precede every other use of it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // The cached state can be out of date after the background. An unknown state is worth a try.
    isConnected: async () => (await NetInfo.refresh()).isConnected !== false,

    subscribe(listener) {
      let previousNetworkId: string | undefined;
      // NetInfo also reports the current state at once, after each refresh and on signal changes.
      return NetInfo.addEventListener((state) => {
        const networkId = getNetworkId(state);
        const hasChanged = previousNetworkId !== undefined && networkId !== previousNetworkId;
        previousNetworkId = networkId;
        if (hasChanged) listener();
      });
    },
  };
}

function getNetworkId({ type, isConnected, details }: NetInfoState): string {
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : undefined;
  return [type, isConnected, ipAddress].join();
}
