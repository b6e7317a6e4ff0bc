import { configure as configureNetInfo, refresh as getNetworkState } from '@react-native-community/netinfo';

export function createConnectivity() {
  // The reachability check polls a third-party host.
  configureNetInfo({ reachabilityShouldRun: () => false });
  return { isConnected: async () => (await getNetworkState()).isConnected !== false };
}
