import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Rect } from 'react-native-svg';
import { ROLE_COLORS } from '@/constants/theme';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useColors } from '@/hooks/useColors';
import type { ChartSize } from '@/lib/charts/chartSize';
import type { StackedBarLayout } from '@/lib/charts/stackedBars';

const EMPTY_BAR_HEIGHT = 2;
const MAX_CORNER_RADIUS = 2.5;

interface StackedBarsProps {
  layout: StackedBarLayout;
  size: ChartSize;
  getOpacity: (period: string) => number;
}

/** The bars of the timeline. They grow once, on mount. */
export function StackedBars({ layout, size, getOpacity }: StackedBarsProps): ReactNode {
  const colors = useColors();
  const scale = useAnimatedNumber(1);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  const width = layout.barWidth;
  return (
    <Animated.View style={[styles.bars, growthStyle]}>
      <Svg {...size}>
        {layout.bars.map(({ bucket, centerX, segments }) => {
          const column = {
            x: centerX - width / 2,
            width,
            rx: Math.min(MAX_CORNER_RADIUS, width / 5),
          };
          return (
            <G key={bucket.period} opacity={getOpacity(bucket.period)}>
              {segments.length === 0 && (
                <Rect
                  {...column}
                  y={size.height - EMPTY_BAR_HEIGHT}
                  height={EMPTY_BAR_HEIGHT}
                  fill={colors.border}
                />
              )}
              {segments.map(({ role, y, height }) => (
                <Rect
                  key={role}
                  {...column}
                  y={y}
                  height={height}
                  fill={colors[ROLE_COLORS[role]]}
                />
              ))}
            </G>
          );
        })}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bars: { transformOrigin: 'bottom' },
});
