import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createDiscardDialog } from '@/components/capture/captureMessages';
import { ProcessingView } from '@/components/capture/ProcessingView';
import { CameraPanel } from '@/components/capture/scan/CameraPanel';
import { ScanProblemView } from '@/components/capture/scan/ScanProblemView';
import { SubmissionView } from '@/components/capture/SubmissionView';
import { useCaptureSubmission } from '@/hooks/capture/useCaptureSubmission';
import { useCameraAccess } from '@/hooks/capture/useDeviceAccess';
import { useScanPages } from '@/hooks/capture/useScanPages';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const submission = useCaptureSubmission();
  const scan = useScanPages(submission.submitContent);
  const reportedAccess = useCameraAccess();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const access = hasCameraError ? 'unavailable' : reportedAccess;
  const { state } = scan;

  useConfirmDiscard(scan.pageCount > 0, undefined, createDiscardDialog(t, 'scan'));

  if (submission.step !== 'idle') return <SubmissionView kind="scan" submission={submission} />;
  if (state.step === 'reading') {
    const message = state.pageCount > 1 ? t('capture.scan.pagePosition', state) : undefined;
    return (
      <ProcessingView kind="scan" stage="reading" message={message} onCancel={scan.showCamera} />
    );
  }
  if (state.step === 'problem') {
    return (
      <ScanProblemView
        problem={state.problem}
        skippedPhotoNumbers={state.skippedPhotoNumbers}
        scan={scan}
        hasCamera={access === 'granted'}
      />
    );
  }
  if (access === 'denied' || access === 'unavailable') {
    return <ScanProblemView problem={access} scan={scan} hasCamera={false} />;
  }
  return (
    <CameraPanel
      scan={scan}
      hasPermission={access === 'granted'}
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onCameraError={() => setHasCameraError(true)}
    />
  );
}
