import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricRow } from '@/components/ui';
import { useFormatters } from '@/hooks/useLocale';
import type { LogbookMetrics } from '@/lib/db';

export function MetricCards({ metrics }: { metrics: LogbookMetrics }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercentage } = useFormatters();
  const cards = [
    { name: 'week', value: formatNumber(metrics.weekEntryCount) },
    { name: 'month', value: formatNumber(metrics.monthEntryCount) },
    { name: 'operator', value: formatPercentage(metrics.operatorPercentage) },
  ] as const;
  return (
    <MetricRow
      metrics={cards.map((card) => ({ ...card, label: t(`logbook.metrics.${card.name}`) }))}
    />
  );
}
