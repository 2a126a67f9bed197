import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** An unknown state counts as connected, because the flag is only a hint. */
export function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  let isInitialStateObsolete = false;

  const subscription = addNetworkStateListener(({ isConnected = true }) => {
    isInitialStateObsolete = true;
    listener(isConnected);
  });

  void getNetworkStateAsync().then(({ isConnected = true }) => {
    if (!isInitialStateObsolete) listener(isConnected);
  });

  return () => {
    isInitialStateObsolete = true;
    subscription.remove();
  };
}
