import { useTranslation } from 'react-i18next';
import { useClockValue } from '@/hooks/useClockValue';
import { useFormatters } from '@/hooks/useLocale';
import { useSyncStatus } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { toLocalDate } from '@shared/date';

const RECENT_SYNC_MS = 60_000;

/** Describes the last complete sync: "Just now", a time today, or a date. */
export function useLastSyncText(): string {
  const { t } = useTranslation();
  const { formatTime, formatTimestampDate } = useFormatters();
  const today = useToday();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const isRecent = useClockValue(
    () => lastSyncedAt !== null && Date.now() - Date.parse(lastSyncedAt) < RECENT_SYNC_MS,
  );
  if (lastSyncedAt === null) return t('sync.never');
  if (isRecent) return t('sync.justNow');
  const isToday = toLocalDate(new Date(lastSyncedAt)) === today;
  return isToday ? formatTime(lastSyncedAt) : formatTimestampDate(lastSyncedAt);
}
