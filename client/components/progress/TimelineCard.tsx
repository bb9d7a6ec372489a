import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TimelineChart } from '@/components/charts/TimelineChart';
import { AppText, Card, ReadErrorView, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { listMonthsOfYear } from '@/lib/db';
import { isYearPeriod, selectBuckets, type TimelineRange } from '@/lib/progress/periods';
import { ROLES } from '@shared/entry';
import type { Timeline } from '@shared/progress';
import { PeriodPanel } from './PeriodPanel';
import { RangeSwitch } from './RangeSwitch';
import { RoleLegend } from './RoleLegend';

export function TimelineCard({ timeline }: { timeline: Timeline }): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState<TimelineRange>('recent');
  const [selectedPeriod, setSelectedPeriod] = useState<string | null>(null);
  const [expandedYear, setExpandedYear] = useState<string | null>(null);
  const monthsQuery = useDatabaseQuery(['monthsOfYear', expandedYear], async (connection) =>
    expandedYear === null ? null : listMonthsOfYear(connection, expandedYear),
  );
  const buckets = monthsQuery.data ?? selectBuckets(timeline, range);
  const selectedBucket = buckets.find(({ period }) => period === selectedPeriod);
  const usedRoles = ROLES.filter((role) => buckets.some(({ roleCounts }) => roleCounts[role] > 0));

  function getTitle(): string {
    if (monthsQuery.data) return t('progress.timeline.inYear', { year: expandedYear });
    const isYearly = buckets.some(({ period }) => isYearPeriod(period));
    return t(isYearly ? 'progress.timeline.perYear' : 'progress.timeline.perMonth');
  }

  function selectRange(nextRange: TimelineRange): void {
    setRange(nextRange);
    setExpandedYear(null);
  }

  if (monthsQuery.isError) return <ReadErrorView onRetry={monthsQuery.refetch} />;
  return (
    <Card testID="card-timeline">
      <Row justify="space-between" canWrap style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {getTitle()}
        </AppText>
        <RangeSwitch range={expandedYear === null ? range : null} onChange={selectRange} />
      </Row>
      <TimelineChart
        buckets={buckets}
        selectedPeriod={selectedBucket?.period}
        onPressPeriod={(period) => setSelectedPeriod(period === selectedPeriod ? null : period)}
      />
      {selectedBucket ? (
        <PeriodPanel
          bucket={selectedBucket}
          buckets={buckets}
          onSelectPeriod={setSelectedPeriod}
          onShowMonths={setExpandedYear}
        />
      ) : (
        <RoleLegend roles={usedRoles} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Offsets the height of the switch's touch targets.
  header: { marginTop: -SPACING.md, marginBottom: -SPACING.sm },
  title: { paddingVertical: SPACING.sm },
});
