import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';
import { createTint } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useLocale';
import {
  calculateCurveLayout,
  separateLabels,
  type CurveInput,
  type CurveLayout,
  type Point,
} from '@/lib/charts/cumulativeCurve';
import { toYearMonth } from '@shared/date';
import { ChartFrame } from './ChartFrame';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';

const PLOT_HEIGHT = 100;
/** Space around the plot for the dot and the line caps. */
const MARGIN = 6;
const CHARACTER_WIDTH = 6.3;
const START_LABEL_WIDTH = 56;
const AXIS_LABEL_Y = LABEL_HEIGHT + PLOT_HEIGHT + 4;

interface CurvePartProps {
  milestone: CurveInput;
  layout: CurveLayout;
  width: number;
}

function serializePoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

function CurvePlot({ milestone: { status }, layout, width }: CurvePartProps): ReactNode {
  const colors = useColors();
  const { points, currentPoint, targetY, dueX, forecastPoint } = layout;
  const curveColor = status === 'completed' ? colors.success : colors.accent;
  const baseline = [currentPoint, ...points.slice(0, 1)].map(({ x }) => ({ x, y: PLOT_HEIGHT }));

  function renderProjection(endPoint: Point, color: string): ReactNode {
    const line = serializePoints([currentPoint, endPoint]);
    return <Polyline points={line} stroke={color} strokeWidth={2} strokeDasharray={[2, 6]} />;
  }

  return (
    <View style={styles.plot}>
      <Svg width={width + 2 * MARGIN} height={PLOT_HEIGHT + 2 * MARGIN}>
        <G
          transform={`translate(${MARGIN} ${MARGIN})`}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Line x2={width} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.border} />
          <Line
            x2={width}
            y1={targetY}
            y2={targetY}
            stroke={colors.textSecondary}
            strokeDasharray={[1, 5]}
          />
          {dueX !== null && (
            <Line
              x1={dueX}
              x2={dueX}
              y2={PLOT_HEIGHT}
              stroke={status === 'overdue' ? colors.error : colors.border}
            />
          )}
          <Polygon
            points={serializePoints([...points, ...baseline])}
            fill={createTint(curveColor)}
          />
          <Polyline points={serializePoints(points)} stroke={curveColor} strokeWidth={2.5} />
          {status === 'behind' &&
            dueX !== null &&
            renderProjection({ x: dueX, y: targetY }, colors.warning)}
          {forecastPoint && renderProjection(forecastPoint, curveColor)}
          <Circle cx={currentPoint.x} cy={currentPoint.y} r={4.5} fill={curveColor} />
        </G>
      </Svg>
    </View>
  );
}

function CurveLabels({ milestone, layout, width }: CurvePartProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMonth } = useFormatters();
  const { startDate, currentPoint, targetY, dueX } = layout;
  const dueText = t('progress.detail.due');
  const todayText = t('common.today');
  const labelWidth = Math.max(dueText.length, todayText.length) * CHARACTER_WIDTH;
  const [dueLabelX, todayLabelX] = separateLabels([dueX ?? 0, currentPoint.x], labelWidth, width);
  const firstLabelX = dueX === null ? todayLabelX : Math.min(todayLabelX, dueLabelX);
  const startText = `${formatShortMonth(toYearMonth(startDate))} ${startDate.slice(0, 4)}`;
  const targetText = t('progress.detail.target', { targetCount: milestone.targetCount });
  return (
    <>
      <ChartLabel text={targetText} x={0} y={targetY} isLeftAligned />
      {firstLabelX - labelWidth / 2 >= START_LABEL_WIDTH && (
        <ChartLabel text={startText} x={0} y={AXIS_LABEL_Y} isLeftAligned />
      )}
      <ChartLabel text={todayText} x={todayLabelX} y={AXIS_LABEL_Y} />
      {dueX !== null && (
        <ChartLabel
          text={dueText}
          x={dueLabelX}
          y={AXIS_LABEL_Y}
          color={milestone.status === 'overdue' ? 'error' : undefined}
        />
      )}
    </>
  );
}

interface CumulativeChartProps {
  milestone: CurveInput;
  /** The spoken summary. */
  label: string;
}

/** A milestone's running count against its target and due date, with the forecast. */
export function CumulativeChart({ milestone, label }: CumulativeChartProps): ReactNode {
  return (
    <ChartFrame
      accessible
      role="img"
      aria-label={label}
      height={AXIS_LABEL_Y + LABEL_HEIGHT}
      testID="chart-curve"
    >
      {(width) => {
        const layout = calculateCurveLayout(milestone, { width, height: PLOT_HEIGHT });
        return (
          <>
            <CurvePlot milestone={milestone} layout={layout} width={width} />
            <CurveLabels milestone={milestone} layout={layout} width={width} />
          </>
        );
      }}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', left: -MARGIN, top: LABEL_HEIGHT - MARGIN },
});
