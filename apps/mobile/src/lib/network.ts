import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

// Left to itself, NetInfo probes a Google address on iOS. The system's own report is enough here, since the only
// host that matters is the app's API, and a request to it says best whether it can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Where a browser has `navigator.connection`, NetInfo listens to that alone, and it need not fire when the network goes.
if (Platform.OS === 'web')
  for (const event of ['online', 'offline']) addEventListener(event, () => void NetInfo.refresh());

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
