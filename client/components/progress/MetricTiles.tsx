import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Card, IconCircle, Row, Stack } from '@/components/ui';
import { SPACING, type ColorName } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

const MIN_TILE_WIDTH = 136;

interface MetricTilesProps {
  color: ColorName;
  metrics: { icon: LucideIcon; value: string; label: string; testID: string }[];
}

/** Figures with an icon, side by side while they fit. */
export function MetricTiles({ color, metrics }: MetricTilesProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  return (
    <Row gap="sm" align="stretch" canWrap>
      {metrics.map(({ icon, value, label, testID }) => (
        <Card
          key={testID}
          accessible
          style={[
            styles.tile,
            isCompact && styles.compact,
            { flexBasis: MIN_TILE_WIDTH * fontScale },
          ]}
        >
          <IconCircle icon={icon} color={color} size={isCompact ? 28 : 40} />
          <Stack isFlexible>
            <AppText variant="heading" isTabular testID={testID}>
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Stack>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  compact: { gap: SPACING.sm, paddingLeft: 10, paddingRight: SPACING.xs },
});
