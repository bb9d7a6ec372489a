import { useRef, useState } from 'react';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/stores/toastStore';

interface ExclusiveAction {
  runAction: () => void;
  isRunning: boolean;
}

function reportActionFailure(error: unknown): void {
  console.error(error);
  showToast({
    tone: 'error',
    title: i18n.t('common.actionFailed.title'),
    message: i18n.t('common.actionFailed.message'),
  });
}

/**
 * Wraps `action` so that calls are ignored while its promise is pending. A rejection that
 * `action` does not handle is shown as an error toast.
 */
export function useExclusiveAction(action: () => unknown): ExclusiveAction {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void result.catch(reportActionFailure).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { runAction, isRunning };
}
