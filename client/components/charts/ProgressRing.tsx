import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText, createProgressAccessibilityProps, Stack } from '@/components/ui';
import { useColors } from '@/hooks/useColors';
import { useCountUp } from '@/hooks/useCountUp';
import { useFormatters } from '@/hooks/useLocale';

const SIZE = 80;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - STROKE_WIDTH / 2, strokeWidth: STROKE_WIDTH };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ProgressRingProps {
  /** The accessible name. */
  label: string;
  /** An integer from 0 to 100. */
  percentage: number;
}

export function ProgressRing({ label, percentage }: ProgressRingProps): ReactNode {
  const colors = useColors();
  const { formatPercentage } = useFormatters();
  const displayedPercentage = useCountUp(percentage);
  return (
    <View {...createProgressAccessibilityProps(label, percentage)}>
      <Svg width={SIZE} height={SIZE} fill="none">
        <Circle {...RING} stroke={colors.surfaceRaised} />
        {displayedPercentage > 0 && (
          <Circle
            {...RING}
            stroke={percentage === 100 ? colors.success : colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * displayedPercentage) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        <AppText
          variant={percentage === 100 ? 'bodyStrong' : 'heading'}
          isTabular
          allowFontScaling={false}
        >
          {formatPercentage(displayedPercentage)}
        </AppText>
      </Stack>
    </View>
  );
}
