import MicOff from 'lucide-react-native/icons/mic-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StatusView } from '@/components/ui';
import type { RecordingProblem } from '@/hooks/capture/useVoiceRecorder';
import { CaptureFrame } from '../CaptureFrame';
import { AddManuallyButton, OpenSettingsButton } from '../FallbackButtons';

interface DictationProblemViewProps {
  problem: RecordingProblem | 'denied';
  onRetake: () => void;
}

export function DictationProblemView({ problem, onRetake }: DictationProblemViewProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      {problem === 'denied' ? (
        <OpenSettingsButton />
      ) : (
        <Button label={t('capture.voice.retake')} onPress={onRetake} testID="button-retake" />
      )}
      <AddManuallyButton />
    </>
  );
  return (
    <CaptureFrame kind="voice" footer={footer}>
      <StatusView
        icon={problem === 'silent' ? VolumeX : MicOff}
        color="warning"
        title={t(`capture.voice.problems.${problem}.title`)}
        message={t(`capture.voice.problems.${problem}.message`)}
        testID={`state-${problem}`}
      />
    </CaptureFrame>
  );
}
