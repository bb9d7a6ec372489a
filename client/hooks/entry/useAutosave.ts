import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import type { EntryFormValues, FormStorage } from '@/lib/entry';

const AUTOSAVE_INTERVAL_MS = 300;

/** Stores the form shortly after each change, and at once when the app leaves the foreground. */
export function useAutosave(
  { getValues, subscribe }: Pick<UseFormReturn<EntryFormValues>, 'getValues' | 'subscribe'>,
  storage: FormStorage,
  isDirty: boolean,
): void {
  const scheduleAutosave = useThrottledCallback(
    () => void storage.updateAutosave(isDirty ? getValues() : null).catch(console.error),
    AUTOSAVE_INTERVAL_MS,
    { leading: false },
  );

  useEffect(() => {
    const unsubscribeFromForm = subscribe({
      formState: { values: true },
      callback: () => scheduleAutosave(),
    });
    const appStateSubscription = AppState.addEventListener('change', scheduleAutosave.flush);
    return () => {
      unsubscribeFromForm();
      appStateSubscription.remove();
    };
  }, [scheduleAutosave, subscribe]);
}
