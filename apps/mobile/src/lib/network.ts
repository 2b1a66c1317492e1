import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability check polls a third-party host; only the app's own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network, and returns a function that unsubscribes. */
export function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
