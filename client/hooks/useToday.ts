import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday, type LocalDate } from '@shared/date';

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

/** Returns the device's calendar day, and re-renders after midnight or a time zone change. */
export function useToday(): LocalDate {
  return useClockValue(getToday);
}
