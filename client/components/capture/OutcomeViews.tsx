import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Crown from 'lucide-react-native/icons/crown';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StatusView } from '@/components/ui';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useSession } from '@/hooks/useSession';
import type { Capture } from '@/lib/capture';
import { USAGE_KEY_BY_KIND } from '@shared/billing';
import type { CaptureKind } from '@shared/draft';
import { CaptureFrame } from './CaptureFrame';
import { createDiscardDialog, describeFailure } from './captureMessages';
import { AddManuallyButton } from './FallbackButtons';

interface QueuedViewProps {
  capture: Capture;
  onRetry: () => unknown;
}

export function QueuedView({ capture, onRetry }: QueuedViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CaptureFrame
      kind={capture.kind}
      footer={
        <>
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
            testID="button-done"
          />
          <Button
            variant="plain"
            label={t('common.retry')}
            onPress={onRetry}
            testID="button-retry"
          />
        </>
      }
    >
      <StatusView
        icon={CloudOff}
        color="info"
        title={t('capture.queue.waiting')}
        message={t(
          `capture.queue.${capture.failureCode === 'offline' ? 'offline' : 'unavailable'}`,
        )}
        testID="state-queued"
      />
    </CaptureFrame>
  );
}

export function OverQuotaView({ kind }: { kind: CaptureKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CaptureFrame
      kind={kind}
      footer={
        <>
          <Button
            label={t('capture.seePremium')}
            onPress={() => navigation.navigate('Paywall', { reason: USAGE_KEY_BY_KIND[kind] })}
            testID="button-see-premium"
          />
          <AddManuallyButton />
        </>
      }
    >
      <StatusView
        icon={Crown}
        title={t('capture.queue.overQuota')}
        message={t('capture.queue.overQuotaMessage')}
        testID="state-over-quota"
      />
    </CaptureFrame>
  );
}

interface FailedViewProps {
  capture: Capture;
  onRetake: () => unknown;
}

/** Either action dismisses the notice. Closing the screen leaves it on Logbook. */
export function FailedView({ capture, onRetake }: FailedViewProps): ReactNode {
  const { t } = useTranslation();
  const { captureQueue } = useSession();
  const { id, kind } = capture;
  return (
    <CaptureFrame
      kind={kind}
      footer={
        <>
          <Button label={t(`capture.${kind}.retake`)} onPress={onRetake} testID="button-retake" />
          <AddManuallyButton onLeave={() => captureQueue.discardCapture(id)} />
        </>
      }
    >
      <StatusView
        icon={FileX}
        color="warning"
        title={describeFailure(t, capture)}
        message={t(`capture.${kind}.failureAdvice`)}
        testID="state-failed"
      />
    </CaptureFrame>
  );
}

interface StorageErrorViewProps {
  kind: CaptureKind;
  onRetry: () => unknown;
}

/** The capture exists only in memory, so leaving the screen asks first. */
export function StorageErrorView({ kind, onRetry }: StorageErrorViewProps): ReactNode {
  const { t } = useTranslation();
  useConfirmDiscard(true, undefined, createDiscardDialog(t, kind));
  return (
    <CaptureFrame
      kind={kind}
      footer={<Button label={t('common.retry')} onPress={onRetry} testID="button-retry" />}
    >
      <StatusView
        icon={DatabaseZap}
        color="error"
        title={t('capture.storageError.title')}
        message={t('capture.storageError.message')}
      />
    </CaptureFrame>
  );
}
