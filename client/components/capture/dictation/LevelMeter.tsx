import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';

const BAR_COUNT = 40;
/** The bars after these stay empty, and mark the direction of time. */
const HISTORY_BAR_COUNT = 32;
const BAR_WIDTH = 4;
const MIN_LEVEL_DBFS = -55;
const MAX_LEVEL_DBFS = -8;

function calculateBarFraction(level: number): number {
  const fraction = (level - MIN_LEVEL_DBFS) / (MAX_LEVEL_DBFS - MIN_LEVEL_DBFS);
  return Math.min(Math.max(fraction, 0), 1) ** 2;
}

interface LevelMeterProps {
  /** In dBFS, oldest first. */
  levels: number[];
  height: number;
}

export function LevelMeter({ levels, height }: LevelMeterProps): ReactNode {
  const styles = useStyles();
  const barHeights = levels
    .slice(-HISTORY_BAR_COUNT)
    .map((level) => Math.max(BAR_WIDTH, calculateBarFraction(level) * height));
  return (
    <Row aria-hidden justify="space-between" style={[styles.meter, { height }]}>
      {Array.from({ length: BAR_COUNT }, (_, barIndex) => (
        <View
          key={barIndex}
          style={[
            styles.bar,
            barIndex < barHeights.length && [styles.activeBar, { height: barHeights[barIndex] }],
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { paddingHorizontal: SPACING.lg },
  bar: {
    width: BAR_WIDTH,
    height: BAR_WIDTH,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  activeBar: { backgroundColor: colors.accent },
}));
