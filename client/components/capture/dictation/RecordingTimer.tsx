import CircleDot from 'lucide-react-native/icons/circle-dot';
import Mic from 'lucide-react-native/icons/mic';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Stack, Tag } from '@/components/ui';
import { MAX_RECORDING_SECONDS } from '@shared/api';

const WARNING_SECONDS = 20;

function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface RecordingTimerProps {
  isRecording: boolean;
  durationMs: number;
}

export function RecordingTimer({ isRecording, durationMs }: RecordingTimerProps): ReactNode {
  const { t } = useTranslation();
  const seconds = Math.min(Math.floor(durationMs / 1000), MAX_RECORDING_SECONDS);
  const isNearLimit = seconds >= MAX_RECORDING_SECONDS - WARNING_SECONDS;
  const limit = formatSeconds(MAX_RECORDING_SECONDS);
  return (
    <Stack gap="xs" align="center">
      <View role="status" aria-live="polite">
        {!isRecording && <Tag icon={Mic} label={t('capture.voice.ready')} />}
        {isRecording && !isNearLimit && (
          <Tag icon={CircleDot} color="error" label={t('capture.voice.recording')} />
        )}
        {isNearLimit && (
          <Tag
            icon={Timer}
            color="warning"
            label={t('capture.voice.endingSoon', { limit })}
            testID="tag-ending-soon"
          />
        )}
      </View>
      <AppText
        role="timer"
        color={isNearLimit ? 'warning' : 'text'}
        isTabular
        maxFontSizeMultiplier={1.2}
        style={styles.time}
      >
        {formatSeconds(seconds)}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {t('capture.voice.ofLimit', { limit })}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 60, lineHeight: 68, fontWeight: '600', letterSpacing: -1 },
});
