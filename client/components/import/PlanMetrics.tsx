import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricRow } from '@/components/ui';
import { useFormatters } from '@/hooks/useLocale';
import type { ImportPlan } from '@/lib/import';

export function PlanMetrics({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const counts = [
    { name: 'new', count: plan.acceptedRows.length, color: 'accent' },
    { name: 'existing', count: plan.existingEntryCount, color: 'text' },
    { name: 'rejected', count: plan.rejectedRows.length, color: 'warning' },
  ] as const;
  return (
    <MetricRow
      metrics={counts.map(({ name, count, color }) => ({
        name,
        label: t(`dataImport.metrics.${name}`),
        value: formatNumber(count),
        color: count > 0 ? color : 'textSecondary',
      }))}
    />
  );
}
