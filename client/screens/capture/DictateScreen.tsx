import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DictationProblemView } from '@/components/capture/dictation/DictationProblemView';
import { RecorderPanel } from '@/components/capture/dictation/RecorderPanel';
import { SubmissionView } from '@/components/capture/SubmissionView';
import { useCaptureSubmission } from '@/hooks/capture/useCaptureSubmission';
import { useMicrophoneAccess } from '@/hooks/capture/useDeviceAccess';
import type { RecordingProblem } from '@/hooks/capture/useVoiceRecorder';
import type { CaptureContent } from '@/lib/capture';
import { closeDialog } from '@/stores/dialogStore';
import { showToast } from '@/stores/toastStore';

export function DictateScreen(): ReactNode {
  const { t } = useTranslation();
  const submission = useCaptureSubmission();
  const access = useMicrophoneAccess();
  const [problem, setProblem] = useState<RecordingProblem | null>(null);
  const [discardCount, setDiscardCount] = useState(0);

  function submitRecording(content: CaptureContent, isInterrupted: boolean): Promise<void> {
    // A recording can end by itself while its discard dialog is open.
    closeDialog('cancel');
    if (isInterrupted) {
      showToast({
        tone: 'info',
        title: t('capture.voice.interrupted.title'),
        message: t('capture.voice.interrupted.message'),
      });
    }
    return submission.submitContent(content);
  }

  if (submission.step !== 'idle') return <SubmissionView kind="voice" submission={submission} />;
  const visibleProblem = access === 'denied' ? access : problem;
  if (visibleProblem) {
    return <DictationProblemView problem={visibleProblem} onRetake={() => setProblem(null)} />;
  }
  return (
    <RecorderPanel
      key={discardCount}
      isDisabled={access === 'pending'}
      onRecorded={submitRecording}
      onProblem={setProblem}
      onDiscarded={() => setDiscardCount(discardCount + 1)}
    />
  );
}
