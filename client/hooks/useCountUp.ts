import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAnimatedNumber } from './useAnimatedNumber';

/** Returns an integer that counts from 0 to `target`. Each step re-renders the caller. */
export function useCountUp(target: number): number {
  const animatedNumber = useAnimatedNumber(target);
  const [count, setCount] = useState(0);
  useAnimatedReaction(
    () => Math.round(animatedNumber.get()),
    (currentCount, previousCount) => {
      if (currentCount !== previousCount) scheduleOnRN(setCount, currentCount);
    },
  );
  return count;
}
