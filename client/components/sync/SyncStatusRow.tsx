import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useLastSyncText } from '@/hooks/sync/useLastSyncText';
import { useSyncOverview } from '@/hooks/sync/useSyncOverview';

interface SyncStatusRowProps {
  label: string;
  onPress?: () => void;
}

/** A list row with the time of the last sync and the number of changes that wait for the next. */
export function SyncStatusRow({ label, onPress }: SyncStatusRowProps): ReactNode {
  const { t } = useTranslation();
  const lastSyncText = useLastSyncText();
  const pendingCount = useSyncOverview().data?.pendingCount ?? 0;
  return (
    <ListRow
      icon={RefreshCw}
      label={label}
      value={lastSyncText}
      description={pendingCount > 0 ? t('sync.pendingCount', { count: pendingCount }) : undefined}
      onPress={onPress}
      testID={onPress ? 'button-open-sync' : 'row-last-sync'}
    />
  );
}
