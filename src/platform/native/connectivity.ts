import type NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../ports/device';

export function createConnectivity(
  netInfo: Pick<typeof NetInfo, 'addEventListener' | 'configure'>,
): Connectivity {
  // The default reachability check polls a third party's server.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      netInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
