import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Row, Stack, Touchable } from '@/components/ui';
import { createTint } from '@/constants/theme';
import { usePeriodFormatters } from '@/hooks/progress/usePeriodFormatters';
import { createThemedStyles } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useLocale';
import { selectAxisLabels, selectCountLabels } from '@/lib/charts/barLabels';
import { calculateStackedBars, type StackedBarLayout } from '@/lib/charts/stackedBars';
import { isYearPeriod } from '@/lib/progress/periods';
import { sumEntryTotals, type TimelineBucket } from '@shared/progress';
import { ChartFrame } from './ChartFrame';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';
import { StackedBars } from './StackedBars';

const PLOT_HEIGHT = 88;
/** With the plot's own headroom, this fits the count above the tallest bar. */
const PLOT_TOP = 10;
const BAR_OPACITY = { emphasized: 1, regular: 0.72, unselected: 0.4 };

interface TimelineChartProps {
  buckets: TimelineBucket[];
  selectedPeriod: string | undefined;
  onPressPeriod: (period: string) => void;
}

function useSpokenSummary(buckets: TimelineBucket[]): string {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodFormatters();
  const [peakBucket] = [...buckets].sort((left, right) => right.entryCount - left.entryCount);
  if (!peakBucket?.entryCount) return t('progress.timeline.noEntries');
  const periods = buckets.map(({ period }) => formatPeriod(period));
  const count = sumEntryTotals(buckets).entryCount;
  return t('progress.timeline.summary', {
    start: periods[0],
    end: periods.at(-1),
    entries: t('common.entryCount', { count }),
    peakPeriod: formatPeriod(peakBucket.period),
    peakCount: peakBucket.entryCount,
  });
}

interface BarLabelsProps {
  layout: StackedBarLayout;
  emphasizedPeriod: string | undefined;
}

function BarLabels({ layout, emphasizedPeriod }: BarLabelsProps): ReactNode {
  const { formatShortMonth } = useFormatters();

  /** On an axis of more than 12 months, January stands for its year. */
  function formatAxisLabel(period: string): string {
    const showsYear = isYearPeriod(period) || (layout.bars.length > 12 && period.endsWith('-01'));
    return showsYear ? period.slice(0, 4) : formatShortMonth(period).slice(0, 3);
  }

  return (
    <>
      {selectCountLabels(layout).map(({ bucket, centerX, topY }) => (
        <ChartLabel
          key={bucket.period}
          text={String(bucket.entryCount)}
          x={centerX}
          y={PLOT_TOP + topY - LABEL_HEIGHT}
          isEmphasized={bucket.period === emphasizedPeriod}
        />
      ))}
      {selectAxisLabels(layout).map(({ bucket, centerX }) => (
        <ChartLabel
          key={bucket.period}
          text={formatAxisLabel(bucket.period)}
          x={centerX}
          y={PLOT_TOP + PLOT_HEIGHT + 2}
          isEmphasized={bucket.period === emphasizedPeriod}
        />
      ))}
    </>
  );
}

/** One full-height touch target per bar, which also speaks the bar's numbers. */
function BarButtons({ buckets, selectedPeriod, onPressPeriod }: TimelineChartProps): ReactNode {
  const styles = useStyles();
  const { formatPeriod, formatTotals } = usePeriodFormatters();
  return (
    <Row align="stretch" style={StyleSheet.absoluteFill}>
      {buckets.map((bucket) => (
        <Touchable
          key={bucket.period}
          label={`${formatPeriod(bucket.period)}, ${formatTotals(bucket)}`}
          aria-expanded={bucket.period === selectedPeriod}
          onPress={() => onPressPeriod(bucket.period)}
          style={[styles.column, bucket.period === selectedPeriod && styles.activeColumn]}
          pressedStyle={styles.activeColumn}
          testID={`button-period-${bucket.period}`}
        />
      ))}
    </Row>
  );
}

/** Entries per month or year, stacked by role. Without a selection, the last bar is emphasized. */
export function TimelineChart(props: TimelineChartProps): ReactNode {
  const { buckets, selectedPeriod } = props;
  const styles = useStyles();
  const summary = useSpokenSummary(buckets);
  const emphasizedPeriod = selectedPeriod ?? buckets.at(-1)?.period;

  function getOpacity(period: string): number {
    if (period === emphasizedPeriod) return BAR_OPACITY.emphasized;
    return selectedPeriod ? BAR_OPACITY.unselected : BAR_OPACITY.regular;
  }

  return (
    <ChartFrame height={PLOT_TOP + PLOT_HEIGHT + LABEL_HEIGHT + 2} testID="chart-timeline">
      {(width) => {
        const size = { width, height: PLOT_HEIGHT };
        const layout = calculateStackedBars(buckets, size);
        return (
          <>
            <View accessible role="img" aria-label={summary} style={styles.plot}>
              <StackedBars layout={layout} size={size} getOpacity={getOpacity} />
              {layout.maxEntryCount === 0 && (
                <Stack justify="center" style={StyleSheet.absoluteFill}>
                  <AppText variant="small" color="textSecondary" isCentered>
                    {summary}
                  </AppText>
                </Stack>
              )}
            </View>
            <BarLabels layout={layout} emphasizedPeriod={emphasizedPeriod} />
            <BarButtons {...props} />
          </>
        );
      }}
    </ChartFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: { marginTop: PLOT_TOP },
  column: { flex: 1, borderRadius: 4 },
  activeColumn: { backgroundColor: createTint(colors.textSecondary) },
}));
