import { useEffect, useEffectEvent, useState } from 'react';

/** Returns the newest result of `loadValue`, or null before the first one and after a failure. */
export function usePolledValue<Value>(
  loadValue: () => Promise<Value | null>,
  intervalMs: number,
): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  const refreshValue = useEffectEvent(() => {
    if (navigator.onLine) loadValue().then(setValue, () => setValue(null));
  });
  useEffect(() => {
    const timer = setInterval(() => refreshValue(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return value;
}
