import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BannerRow, IconButton } from '@/components/ui';
import { useCaptureName } from '@/hooks/capture/useCaptureName';
import { useClockValue } from '@/hooks/useClockValue';
import { useFormatters } from '@/hooks/useLocale';
import { useSession } from '@/hooks/useSession';
import { getRemainingMinutes, type Capture } from '@/lib/capture';
import { requestConfirmation } from '@/stores/dialogStore';
import { createDiscardDialog } from '../captureMessages';

export function PendingCaptureRow({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const name = useCaptureName()(capture);
  const { captureQueue } = useSession();
  const remainingMinutes = useClockValue(() => getRemainingMinutes(capture, Date.now()));

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation(createDiscardDialog(t, capture.kind));
    if (isConfirmed) await captureQueue.discardCapture(capture.id);
  }

  const duration = formatDuration(remainingMinutes);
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
