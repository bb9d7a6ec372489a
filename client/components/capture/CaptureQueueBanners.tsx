import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Stack, TextButton } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { listCaptures, type Capture } from '@/lib/capture';
import { DraftsBanner } from './queue/DraftsBanner';
import { FailureBanner } from './queue/FailureBanner';
import { OverQuotaBanner, QueuedBanner } from './queue/PendingBanners';

/** Shows waiting drafts, queued captures and failure notices. Renders nothing without any. */
export function CaptureQueueBanners(): ReactNode {
  const { t } = useTranslation();
  const { data: captures = [], isError, refetch } = useDatabaseQuery(['captures'], listCaptures);

  function filterCaptures(status: Capture['status']): Capture[] {
    return captures.filter((capture) => capture.status === status);
  }

  if (isError) {
    return (
      <Banner
        icon={DatabaseZap}
        color="error"
        title={t('common.readFailed.title')}
        accessory={<TextButton label={t('common.retry')} onPress={refetch} />}
      />
    );
  }
  if (captures.length === 0) return null;
  return (
    <Stack gap="sm" aria-live="polite">
      <DraftsBanner captures={filterCaptures('ready')} />
      <QueuedBanner captures={filterCaptures('queued')} />
      <OverQuotaBanner captures={filterCaptures('over_quota')} />
      {filterCaptures('failed').map((capture) => (
        <FailureBanner key={capture.id} capture={capture} />
      ))}
    </Stack>
  );
}
