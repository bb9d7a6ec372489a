import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns a primitive value derived from the clock, and re-renders when it changes. */
export function useClockValue<Value>(readValue: () => Value): Value {
  return useSyncExternalStore(subscribeToClock, readValue);
}
