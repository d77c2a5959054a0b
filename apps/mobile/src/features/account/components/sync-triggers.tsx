import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onReconnect } from '@/lib/network';
import { syncNow } from '../actions';

/** Syncs at launch, on coming back to the app and on reconnecting. The client itself follows finished reviews. */
export function SyncTriggers() {
  useEffect(() => {
    syncNow();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && syncNow());
    const stopListening = onReconnect(syncNow);
    return () => {
      foreground.remove();
      stopListening();
    };
  }, []);
  return null;
}
