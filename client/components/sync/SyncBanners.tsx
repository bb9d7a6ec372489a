import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Note, ProgressBar, Stack, TextButton } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsServerUnreachable } from '@/hooks/sync/useIsServerUnreachable';
import { useSyncOverview } from '@/hooks/sync/useSyncOverview';
import { useSession, useSyncStatus } from '@/hooks/useSession';
import { SYNC_MARKS } from './SyncMark';

function FirstSyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useSession();
  const progress = useSyncStatus((status) => status.firstSyncProgress);
  const hasFailed = useSyncStatus((status) => status.failure !== null);
  const title = t('sync.firstSync.title');
  return (
    <Banner
      icon={hasFailed ? CloudOff : CloudDownload}
      color="accent"
      title={title}
      message={t(hasFailed ? 'sync.firstSync.paused' : 'sync.firstSync.message')}
      testID="banner-first-sync"
    >
      <Stack style={styles.progress}>
        <ProgressBar label={title} percentage={progress * 100} />
      </Stack>
      {hasFailed && (
        <TextButton
          label={t('common.retry')}
          onPress={syncEngine.requestSync}
          testID="button-retry"
        />
      )}
    </Banner>
  );
}

/** The first sync's progress, the offline note, and the way to conflicts and rejected records. */
export function SyncBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  const isServerUnreachable = useIsServerUnreachable();
  const problemCount = useSyncOverview().data?.problemCount ?? 0;
  if (!hasCompletedFirstSync) return <FirstSyncBanner />;
  return (
    <>
      {isServerUnreachable && (
        <Note icon={CloudOff} text={t('sync.offlineNote')} testID="banner-offline" />
      )}
      {problemCount > 0 && (
        <Banner
          {...SYNC_MARKS.conflict}
          title={t('sync.attention.title', { count: problemCount })}
          message={t('sync.attention.message')}
          accessory={
            <TextButton
              label={t('sync.attention.action')}
              onPress={() => navigation.navigate('Sync')}
              testID="button-resolve-sync"
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: SPACING.xs },
});
