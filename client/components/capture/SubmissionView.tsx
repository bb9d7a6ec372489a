import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import type { CaptureSubmission } from '@/hooks/capture/useCaptureSubmission';
import { requestConfirmation } from '@/stores/dialogStore';
import type { CaptureKind } from '@shared/draft';
import { createDiscardDialog } from './captureMessages';
import { FailedView, OverQuotaView, QueuedView, StorageErrorView } from './OutcomeViews';
import { ProcessingView } from './ProcessingView';

interface SubmissionViewProps {
  kind: CaptureKind;
  submission: CaptureSubmission;
}

/** Everything between a finished scan or recording and Review. */
export function SubmissionView({ kind, submission }: SubmissionViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { step, capture, retrySubmission, discardSubmission } = submission;

  async function cancelUpload(): Promise<void> {
    if (await requestConfirmation(createDiscardDialog(t, kind))) await discardSubmission();
  }

  if (step === 'storage_error') return <StorageErrorView kind={kind} onRetry={retrySubmission} />;
  if (!capture)
    return <ProcessingView kind={kind} stage={kind === 'scan' ? 'redacting' : 'storing'} />;
  if (capture.status === 'failed')
    return <FailedView capture={capture} onRetake={discardSubmission} />;
  if (capture.status === 'over_quota') return <OverQuotaView kind={kind} />;
  if (capture.status === 'queued' && capture.attemptCount > 0) {
    return <QueuedView capture={capture} onRetry={retrySubmission} />;
  }
  return (
    <ProcessingView
      kind={kind}
      stage="structuring"
      onCancel={cancelUpload}
      action={
        <Button
          variant="plain"
          label={t('capture.continueInBackground')}
          onPress={() => navigation.goBack()}
          testID="button-continue-in-background"
        />
      }
    />
  );
}
