import { useEffect, useRef } from 'react';

interface Cancellation {
  /** Returns a signal that aborts on the next `cancelTasks` and when the component unmounts. */
  getSignal: () => AbortSignal;
  cancelTasks: () => void;
}

export function useCancellation(): Cancellation {
  const controllerRef = useRef(new AbortController());

  useEffect(() => {
    controllerRef.current = new AbortController();
    return () => controllerRef.current.abort();
  }, []);

  function cancelTasks(): void {
    controllerRef.current.abort();
    controllerRef.current = new AbortController();
  }

  return { getSignal: () => controllerRef.current.signal, cancelTasks };
}
