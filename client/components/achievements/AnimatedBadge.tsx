import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Stack } from '@/components/ui';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useColors } from '@/hooks/useColors';
import { BadgeHexagon } from './BadgeHexagon';

const SIZE = 68;
/** One ray from the middle of each side of the hexagon. */
const RAYS_PATH =
  'M61 34h5M7 34h-5M47.5 10.6l2.5-4.3M20.5 10.6l-2.5-4.3M47.5 57.4l2.5 4.3M20.5 57.4l-2.5 4.3';

/** An earned badge that scales in once, on mount, with rays around it. */
export function AnimatedBadge({ icon }: { icon: LucideIcon }): ReactNode {
  const colors = useColors();
  const progress = useAnimatedNumber(1);
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.8, 1], [0.3, 1.15, 1]) }],
  }));
  const raysStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 60}deg` }],
  }));
  return (
    <Stack aria-hidden align="center" justify="center" style={styles.container}>
      <Animated.View style={[StyleSheet.absoluteFill, raysStyle]}>
        <Svg width={SIZE} height={SIZE}>
          <Path d={RAYS_PATH} stroke={colors.warning} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </Animated.View>
      <Animated.View style={badgeStyle}>
        <BadgeHexagon icon={icon} isEarned size={52} />
      </Animated.View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE },
});
