import NetInfo from '@react-native-community/netinfo';

// Left to itself, NetInfo probes a Google address on iOS. The system's own report is enough here, since the only
// host that matters is the app's API, and a request to it says best whether it can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** False only when the system says that there is no network. */
export const isOnline = async (): Promise<boolean> => (await NetInfo.refresh()).isConnected !== false;

/** Calls `listener` each time the network comes back. Returns a function that stops it. */
export function onReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) listener();
    if (isConnected !== null) wasOffline = !isConnected;
  });
}
