import NetInfo from '@react-native-community/netinfo';

/** The `network` service. */
export function createNetwork() {
  // By default NetInfo tests reachability by requesting a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown; requests are then worth trying.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
