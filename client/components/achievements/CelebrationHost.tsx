import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { hideCelebration, useCelebrationStore } from '@/stores/celebrationStore';
import { CelebrationCard } from './CelebrationCard';

/** Clears the tab bar with the speed dial, and a form's footer. The toast is at the top. */
const BOTTOM_OFFSET = 148;

/**
 * Renders the result of `celebrateReward` above `children`. A touch passes through the card and
 * also dismisses it.
 */
export function CelebrationHost({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { celebrations, sequenceNumber } = useCelebrationStore();
  const [celebration, ...otherCelebrations] = celebrations;
  // The store outlives the session, and the next account must not see this one's milestone.
  useEffect(() => hideCelebration, []);
  return (
    <Stack isFlexible onTouchStart={hideCelebration}>
      {children}
      {celebration && (
        <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <CelebrationCard
            key={sequenceNumber}
            celebration={celebration}
            otherCelebrations={otherCelebrations}
          />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
