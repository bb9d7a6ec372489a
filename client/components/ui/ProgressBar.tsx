import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS, type ColorName } from '@/constants/theme';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { createThemedStyles, useColors } from '@/hooks/useColors';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 100. */
  percentage: number;
  color?: ColorName;
  testID?: string;
}

export function createProgressAccessibilityProps(label: string, percentage: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(percentage),
  };
}

export function ProgressBar({
  label,
  percentage,
  color = 'accent',
  testID,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const animatedPercentage = useAnimatedNumber(percentage);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));
  return (
    <View
      {...createProgressAccessibilityProps(label, percentage)}
      style={styles.track}
      testID={testID}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.full },
}));
