import { useAudioRecorder, type RecordingStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { deleteTemporaryFiles, readRecording, type CaptureContent } from '@/lib/capture';
import { MAX_RECORDING_SECONDS } from '@shared/api';
import { RECORDING_OPTIONS, prepareRecorder, resetAudioMode, stopRecorder } from './audioRecorder';

const POLL_INTERVAL_MS = 100;

export type RecordingProblem = 'silent' | 'unavailable';

export interface VoiceRecorderHandlers {
  /** `isInterrupted` is true when a call or leaving the app ended the recording. */
  onRecorded: (content: CaptureContent, isInterrupted: boolean) => unknown;
  onProblem: (problem: RecordingProblem) => void;
}

interface VoiceRecorder {
  isRecording: boolean;
  durationMs: number;
  /** In dBFS, oldest first. */
  levels: number[];
  startRecording: () => Promise<void>;
  stopRecording: () => Promise<void>;
  discardRecording: () => Promise<void>;
}

/**
 * Makes one recording; remount it for the next. An interruption finishes the recording instead of
 * pausing it, because an unfinalized MP4 file is unreadable once the system kills the app.
 */
export function useVoiceRecorder({ onRecorded, onProblem }: VoiceRecorderHandlers): VoiceRecorder {
  const { cacheStorage } = useServices();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [isRecording, setIsRecording] = useState(false);
  const [progress, setProgress] = useState({ durationMs: 0, levels: [] as number[] });
  const isEndedRef = useRef(false);
  const fileUriRef = useRef<string | null>(null);

  function reportFailure(error: unknown): void {
    console.warn('The recorder failed.', error);
    onProblem('unavailable');
  }

  async function startRecording(): Promise<void> {
    await prepareRecorder(recorder);
    fileUriRef.current = recorder.uri;
    recorder.record({ forDuration: MAX_RECORDING_SECONDS });
    setIsRecording(true);
  }

  async function finishRecording(isInterrupted: boolean): Promise<void> {
    if (isEndedRef.current) return;
    isEndedRef.current = true;
    const uri = await stopRecorder(recorder);
    const content = await readRecording({ uri, levels: progress.levels }, cacheStorage);
    if (content) onRecorded(content, isInterrupted);
    else onProblem('silent');
  }

  async function discardRecording(): Promise<void> {
    if (isEndedRef.current) return;
    isEndedRef.current = true;
    await deleteTemporaryFiles(cacheStorage, [await stopRecorder(recorder)]);
  }

  const handleInterruption = useEffectEvent(() => finishRecording(true).catch(reportFailure));

  const handleStatus = useEffectEvent(({ isFinished, hasError, error, url }: RecordingStatus) => {
    if (!isFinished || isEndedRef.current) return;
    if (hasError || !url) reportFailure(error);
    else finishRecording(false).catch(reportFailure);
  });

  const pollRecorder = useEffectEvent(() => {
    const status = recorder.getStatus();
    if (status.isRecording) {
      const { durationMillis: durationMs, metering = -Infinity } = status;
      setProgress(({ levels }) => ({ durationMs, levels: [...levels, metering] }));
    } else if (status.canRecord) {
      // The system has paused the recorder, for which there is no event.
      void handleInterruption();
    }
  });

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
    const subscriptions = [
      recorder.addListener('recordingStatusUpdate', (status) => handleStatus(status)),
      AppState.addEventListener('change', (appState) => {
        if (appState === 'background') void handleInterruption();
      }),
    ];
    return () => {
      clearInterval(timer);
      for (const subscription of subscriptions) subscription.remove();
    };
  }, [isRecording, recorder]);

  // Covers a recorder error and the end of the session, which unmount without a stop.
  useEffect(
    () => () => {
      resetAudioMode();
      if (fileUriRef.current) void deleteTemporaryFiles(cacheStorage, [fileUriRef.current]);
    },
    [cacheStorage],
  );

  return {
    isRecording,
    ...progress,
    startRecording: () => startRecording().catch(reportFailure),
    stopRecording: () => finishRecording(false).catch(reportFailure),
    discardRecording: () => discardRecording().catch(reportFailure),
  };
}
