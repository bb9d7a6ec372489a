import { createContext, use, useSyncExternalStore } from 'react';
import type { SessionState, SignedInState } from '@/lib/session';
import type { SyncStatus } from '@/lib/sync';
import { useServices } from './useServices';

export const SignedInContext = createContext<SignedInState | null>(null);

export function useSessionState(): SessionState {
  const { subscribe, getState } = useServices().sessionManager;
  return useSyncExternalStore(subscribe, getState);
}

/** Returns the signed-in user with their database, API client and sync engine. */
export function useSession(): SignedInState {
  const session = use(SignedInContext);
  if (!session) throw new Error('useSession requires a SignedInContext provider.');
  return session;
}

/** Re-renders only when the result of `selectValue` changes, which must not be a new object. */
export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  const { subscribe, getStatus } = useSession().syncEngine;
  return useSyncExternalStore(subscribe, () => selectValue(getStatus()));
}
