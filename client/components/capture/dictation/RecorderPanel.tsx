import { useKeepAwake } from 'expo-keep-awake';
import Mic from 'lucide-react-native/icons/mic';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Icon, Note, Stack, TextButton } from '@/components/ui';
import { useVoiceRecorder, type VoiceRecorderHandlers } from '@/hooks/capture/useVoiceRecorder';
import { createThemedStyles } from '@/hooks/useColors';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useIsCompact } from '@/hooks/useIsCompact';
import { requestConfirmation } from '@/stores/dialogStore';
import { CaptureControls } from '../CaptureControls';
import { CaptureFrame } from '../CaptureFrame';
import { createDiscardDialog } from '../captureMessages';
import { RemainingAllowance } from '../RemainingAllowance';
import { LevelMeter } from './LevelMeter';
import { RecordingTimer } from './RecordingTimer';

function ExampleCard(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Card>
      <AppText variant="overline" color="textSecondary">
        {t('capture.voice.exampleTitle')}
      </AppText>
      <AppText variant={isCompact ? 'small' : 'body'}>{t('capture.voice.example')}</AppText>
      <Note icon={Shield} iconColor="success" text={t('capture.voice.privacy')} />
    </Card>
  );
}

interface RecorderPanelProps extends VoiceRecorderHandlers {
  isDisabled: boolean;
  onDiscarded: () => void;
}

export function RecorderPanel({
  isDisabled,
  onDiscarded,
  ...handlers
}: RecorderPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const recorder = useVoiceRecorder(handlers);
  const { isRecording } = recorder;
  const discardDialog = createDiscardDialog(t, 'voice');

  // The screen lock would end the recording.
  useKeepAwake('dictation', { suppressDeactivateWarnings: true });
  useConfirmDiscard(isRecording, recorder.discardRecording, discardDialog);

  async function confirmDiscard(): Promise<void> {
    if (!(await requestConfirmation(discardDialog))) return;
    await recorder.discardRecording();
    onDiscarded();
  }

  const controls = (
    <>
      <CaptureControls
        label={t(isRecording ? 'capture.voice.stop' : 'capture.voice.start')}
        isDisabled={isDisabled}
        onPress={isRecording ? recorder.stopRecording : recorder.startRecording}
        glyph={
          isRecording ? (
            <View style={styles.stopGlyph} />
          ) : (
            <Icon icon={Mic} color="onAccent" size={30} />
          )
        }
        leftAction={
          isRecording && (
            <TextButton
              color="error"
              label={t('common.discard')}
              onPress={confirmDiscard}
              testID="button-discard-recording"
            />
          )
        }
        testID={isRecording ? 'button-stop-recording' : 'button-start-recording'}
      />
      <AppText variant="small" color="textSecondary" isCentered>
        {t(isRecording ? 'capture.voice.stopHint' : 'capture.voice.startHint')}
      </AppText>
    </>
  );

  return (
    <CaptureFrame kind="voice" footer={controls} hasFooterDivider={false}>
      <Stack gap="sm" justify="space-evenly" style={styles.content}>
        <RecordingTimer isRecording={isRecording} durationMs={recorder.durationMs} />
        <LevelMeter levels={recorder.levels} height={isCompact ? 40 : 104} />
        <Stack gap="sm">
          <ExampleCard />
          <RemainingAllowance kind="voice" />
        </Stack>
      </Stack>
    </CaptureFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  stopGlyph: { width: 24, height: 24, borderRadius: 6, backgroundColor: colors.onAccent },
}));
