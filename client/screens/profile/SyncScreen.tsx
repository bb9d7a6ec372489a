import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SYNC_MARKS } from '@/components/sync/SyncMark';
import { SyncProblemList } from '@/components/sync/SyncProblemList';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { Button, ListGroup, QueryView, Screen, ScreenHeader, StatusView } from '@/components/ui';
import { useIsServerUnreachable } from '@/hooks/sync/useIsServerUnreachable';
import { useSyncOverview, type SyncOverview } from '@/hooks/sync/useSyncOverview';
import { useSession, useSyncStatus } from '@/hooks/useSession';

const STATE_ICONS = {
  synced: { icon: CloudCheck, color: 'success' },
  syncing: { icon: RefreshCw, color: 'accent' },
  attention: SYNC_MARKS.conflict,
  offline: { icon: CloudOff, color: 'textSecondary' },
  error: { icon: CloudAlert, color: 'warning' },
} as const;

function useSyncStateName({ problemCount, pendingCount }: SyncOverview): keyof typeof STATE_ICONS {
  const isServerUnreachable = useIsServerUnreachable();
  const { failure, isRunning } = useSyncStatus((status) => status);
  if (problemCount > 0) return 'attention';
  if (isServerUnreachable) return 'offline';
  if (failure !== null) return 'error';
  return isRunning || pendingCount > 0 ? 'syncing' : 'synced';
}

function SyncDetails({ overview }: { overview: SyncOverview }): ReactNode {
  const { t } = useTranslation();
  const stateName = useSyncStateName(overview);
  return (
    <StatusView
      {...STATE_ICONS[stateName]}
      title={t(`sync.states.${stateName}.title`)}
      message={t(`sync.states.${stateName}.message`)}
      testID={`state-sync-${stateName}`}
    >
      {overview.problemCount > 0 && <SyncProblemList {...overview} />}
      <ListGroup>
        <SyncStatusRow label={t('sync.lastSync')} />
      </ListGroup>
    </StatusView>
  );
}

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useSession();
  const query = useSyncOverview();
  return (
    <Screen
      header={<ScreenHeader title={t('sync.title')} />}
      footer={
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('sync.syncNow')}
          onPress={syncEngine.requestSync}
          testID="button-sync-now"
        />
      }
      testID="screen-sync"
    >
      <QueryView query={query}>{(overview) => <SyncDetails overview={overview} />}</QueryView>
    </Screen>
  );
}
