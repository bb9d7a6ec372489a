import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocale } from '@/hooks/useLocale';
import { useSession } from '@/hooks/useSession';
import { getCapture, type Capture, type CaptureContent } from '@/lib/capture';
import { closeDialog } from '@/stores/dialogStore';

type SubmissionState =
  | { step: 'idle' | 'storing' }
  | { step: 'storage_error'; content: CaptureContent }
  | { step: 'stored'; captureId: string };

export interface CaptureSubmission {
  step: SubmissionState['step'];
  /** The stored capture, kept current while the queue works on it. */
  capture: Capture | null;
  /** Never rejects: after a storage error `content` stays in memory for `retrySubmission`. */
  submitContent: (content: CaptureContent) => Promise<void>;
  retrySubmission: () => Promise<unknown>;
  /** Deletes the capture and returns to `idle`. */
  discardSubmission: () => Promise<void>;
}

/** Replaces the screen with Review once `capture` has a draft and the Paywall is not above it. */
function useOpenReview(capture: Capture | null): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const captureId = capture?.status === 'ready' && isFocused ? capture.id : null;
  useEffect(() => {
    if (!captureId) return;
    closeDialog('cancel');
    navigation.dispatch(StackActions.replace('Review', { captureId }));
  }, [captureId, navigation]);
}

/** Queues one scan or dictation and follows it to Review. */
export function useCaptureSubmission(): CaptureSubmission {
  const { captureQueue } = useSession();
  const locale = useLocale();
  const [state, setState] = useState<SubmissionState>({ step: 'idle' });
  const captureId = state.step === 'stored' ? state.captureId : null;
  const query = useDatabaseQuery(['captures', 'submitted', captureId], async (connection) =>
    captureId === null ? null : getCapture(connection, captureId),
  );
  const capture = query.data ?? null;
  useOpenReview(capture);

  async function submitContent(content: CaptureContent): Promise<void> {
    setState({ step: 'storing' });
    try {
      setState({ step: 'stored', captureId: await captureQueue.enqueueCapture(content, locale) });
    } catch (error) {
      console.error(error);
      setState({ step: 'storage_error', content });
    }
  }

  async function retrySubmission(): Promise<unknown> {
    if (state.step === 'storage_error') return submitContent(state.content);
    if (captureId) await captureQueue.processCapture(captureId);
    return query.refetch();
  }

  async function discardSubmission(): Promise<void> {
    setState({ step: 'idle' });
    if (captureId) await captureQueue.discardCapture(captureId);
  }

  const step = captureId && query.isError ? 'storage_error' : state.step;
  return { step, capture, submitContent, retrySubmission, discardSubmission };
}
