import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING, type ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Stack';

const MIN_CARD_WIDTH = 80;
const MAX_TITLE_VALUE_LENGTH = 5;

interface MetricRowProps {
  /** Each value's test id is `metric-${name}`. */
  metrics: readonly { name: string; label: string; value: string; color?: ColorName }[];
}

/** A few labelled figures in cards side by side. */
export function MetricRow({ metrics }: MetricRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasLongValue = metrics.some(({ value }) => value.length > MAX_TITLE_VALUE_LENGTH);
  return (
    <Row gap="sm" align="stretch" canWrap>
      {metrics.map(({ name, label, value, color }) => (
        <Card
          key={name}
          accessible
          style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
        >
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText
            variant={hasLongValue ? 'heading' : 'title'}
            color={color}
            isTabular
            testID={`metric-${name}`}
          >
            {value}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
