import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** From the release of one tap to the release of the next. */
const MAX_INTERVAL_MS = 350;
/** Half a touch target, so that quick taps on adjacent controls all count. */
const MAX_DISTANCE = 24;

interface Tap {
  controlKey: string;
  timestamp: number;
  pageX: number;
  pageY: number;
}

let previousTap: Tap | undefined;

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return Math.abs(second.timestamp - first.timestamp) < MAX_INTERVAL_MS && distance < MAX_DISTANCE;
}

/** Returns false when `tap` must be ignored. */
function registerTap(tap: Tap): boolean {
  if (previousTap && previousTap.controlKey !== tap.controlKey && isDoubleTap(previousTap, tap)) {
    return false;
  }
  previousTap = tap;
  return true;
}

/**
 * Wraps `onPress` so that it ignores the second tap of a double tap that began on another control.
 * The first tap may have put this one under the finger, as closing a sheet does with Save. A
 * control whose `label` has changed counts as another one. A press without a touch always counts.
 */
export function useDoubleTapGuard(
  onPress: () => void,
  label = '',
): (event?: GestureResponderEvent) => void {
  const controlKey = useId() + label;

  return (event) => {
    const { timestamp = NaN, pageX = NaN, pageY = NaN } = event?.nativeEvent ?? {};
    if (registerTap({ controlKey, timestamp, pageX, pageY })) onPress();
  };
}
