import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CumulativeChart } from '@/components/charts/CumulativeChart';
import { AppText, Card, Icon, Row, Stack } from '@/components/ui';
import { useMilestoneStatus, type StatusDescription } from '@/hooks/progress/useMilestoneStatus';
import { useFormatters } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import type { MilestoneDetail } from '@/lib/db';
import { countMonthsBetween, toYearMonth } from '@shared/date';
import { MilestoneBar } from '../MilestoneBar';

/** Beyond this, naming a month would claim more than the recent pace can tell. */
const MAX_FORECAST_YEAR_COUNT = 10;

function useForecast({ forecastDate, remainingCount }: MilestoneDetail): StatusDescription {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const today = useToday();
  if (forecastDate === null) {
    const label = t('progress.forecast.none', { remainingCount });
    return { icon: Hourglass, color: 'textSecondary', label };
  }
  const label =
    countMonthsBetween(today, forecastDate) > MAX_FORECAST_YEAR_COUNT * 12
      ? t('progress.forecast.distant', { remainingCount, yearCount: MAX_FORECAST_YEAR_COUNT })
      : t('progress.forecast.month', {
          remainingCount,
          month: formatMonth(toYearMonth(forecastDate)),
        });
  return { icon: TrendingUp, color: 'accent', label };
}

function useStatusLines(milestone: MilestoneDetail): StatusDescription[] {
  const forecast = useForecast(milestone);
  const status = useMilestoneStatus(milestone);
  if (milestone.status === 'completed') return [status];
  return milestone.dueDate === null ? [forecast] : [forecast, status];
}

/** A milestone's count, its curve, and whether the recent pace meets the due date. */
export function ForecastCard({ milestone }: { milestone: MilestoneDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercentage } = useFormatters();
  const statusLines = useStatusLines(milestone);
  const { name, count, targetCount, percentage } = milestone;
  const summary = t('progress.detail.chartSummary', { value: count, targetCount });
  return (
    <Card testID="card-forecast">
      <Row gap="sm" align="baseline" justify="space-between" canWrap>
        <AppText
          color="textSecondary"
          isTabular
          style={styles.countLine}
          testID="text-milestone-count"
        >
          <AppText variant="display" style={[styles.count, styles.countLine]}>
            {formatNumber(count)}
          </AppText>
          {`  ${t('progress.detail.ofTarget', { targetCount })}`}
        </AppText>
        <AppText variant="heading" isTabular>
          {formatPercentage(percentage)}
        </AppText>
      </Row>
      <MilestoneBar name={name} percentage={percentage} />
      <CumulativeChart
        milestone={milestone}
        label={[summary, ...statusLines.map(({ label }) => label)].join(' ')}
      />
      {statusLines.map(({ icon, color, label }) => (
        <Row key={label} gap="sm">
          <Icon icon={icon} color={color} size={18} />
          <Stack isFlexible>
            <AppText variant="small">{label}</AppText>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { fontSize: 40 },
  countLine: { lineHeight: 44 },
});
