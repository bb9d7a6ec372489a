import {
  AudioQuality,
  IOSOutputFormat,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';

/** Mono AAC, a quarter of the size of the high quality preset. The low one is AMR on Android. */
export const RECORDING_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: { mimeType: 'audio/webm' },
};

export async function prepareRecorder(recorder: AudioRecorder): Promise<void> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  await recorder.prepareToRecordAsync();
}

/** Finalizes the file, unless the time limit already has, and returns its URI. */
export async function stopRecorder(recorder: AudioRecorder): Promise<string> {
  if (recorder.getStatus().canRecord) await recorder.stop();
  if (!recorder.uri) throw new Error('The recorder stopped without a file.');
  return recorder.uri;
}

export function resetAudioMode(): void {
  setAudioModeAsync({ allowsRecording: false }).catch(console.error);
}
