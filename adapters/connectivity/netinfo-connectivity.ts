import type NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../../app/ports/connectivity';

type NetInfoLibrary = Pick<typeof NetInfo, 'addEventListener' | 'configure'>;

export function createNetInfoConnectivity(netInfo: NetInfoLibrary): Connectivity {
  // By default NetInfo polls a Google address. The app contacts no third party for this.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while unknown, when a request is still worth trying.
    subscribe: (listener) =>
      netInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
