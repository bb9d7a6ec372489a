import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useNetworkStore } from '@/stores/networkStore';

/** Calls `onResume` when the app returns to the foreground or the network comes back. */
export function useOnResume(onResume: () => unknown): void {
  const handleResume = useEffectEvent(onResume);
  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleResume();
    });
    const unsubscribeFromNetwork = useNetworkStore.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) handleResume();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, []);
}
