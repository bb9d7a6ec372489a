import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { DURATION_MS } from '@/constants/theme';

/** Animates from 0 to `target` on mount and then follows it. Reduced motion skips the animation. */
export function useAnimatedNumber(
  target: number,
  durationMs: number = DURATION_MS.fill,
): SharedValue<number> {
  const animatedNumber = useSharedValue(0);
  useEffect(() => {
    animatedNumber.set(
      withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedNumber, durationMs, target]);
  return animatedNumber;
}
