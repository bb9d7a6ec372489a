import { useSyncStatus } from '@/hooks/useSession';
import { useIsOnline } from '@/stores/networkStore';

/** Returns true when the device has no network or the last sync could not reach the server. */
export function useIsServerUnreachable(): boolean {
  const isOnline = useIsOnline();
  return useSyncStatus((status) => status.failure === 'offline') || !isOnline;
}
