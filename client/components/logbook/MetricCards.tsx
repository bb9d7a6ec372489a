import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Card, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLocale';
import type { LogbookMetrics } from '@/lib/db';

const MIN_CARD_WIDTH = 80;

export function MetricCards({ metrics }: { metrics: LogbookMetrics }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercentage } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const cards = [
    { name: 'week', value: formatNumber(metrics.weekEntryCount) },
    { name: 'month', value: formatNumber(metrics.monthEntryCount) },
    { name: 'operator', value: formatPercentage(metrics.operatorPercentage) },
  ] as const;
  return (
    <Row gap="sm" align="stretch" canWrap>
      {cards.map(({ name, value }) => (
        <Card
          key={name}
          accessible
          style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
        >
          <AppText variant="caption" color="textSecondary">
            {t(`logbook.metrics.${name}`)}
          </AppText>
          <AppText variant="title" isTabular testID={`metric-${name}`}>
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
