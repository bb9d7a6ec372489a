import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useCaptureName } from '@/hooks/capture/useCaptureName';
import { useFormatters } from '@/hooks/useLocale';
import { useSession } from '@/hooks/useSession';
import { getRemainingMinutes, type Capture } from '@/lib/capture';
import { requestConfirmation } from '@/stores/dialogStore';
import { createDiscardDialog } from '../captureMessages';
import { BannerRow } from './BannerParts';

const REFRESH_INTERVAL_MS = 30_000;

export function PendingCaptureRow({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const name = useCaptureName()(capture);
  const { captureQueue } = useSession();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation(createDiscardDialog(t, capture.kind));
    if (isConfirmed) await captureQueue.discardCapture(capture.id);
  }

  const duration = formatDuration(getRemainingMinutes(capture, now));
  return (
    <BannerRow
      title={name}
      description={t('capture.queue.timeLeft', { duration })}
      action={
        <IconButton
          icon={Trash}
          iconSize={20}
          color="textSecondary"
          label={`${t('common.discard')}: ${name}`}
          onPress={confirmDiscard}
          testID="button-discard-capture"
        />
      }
    />
  );
}
