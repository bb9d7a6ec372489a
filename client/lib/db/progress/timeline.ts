import type { SqlConnection } from '@/services/types';
import { addMonths, toYearMonth, type LocalDate, type YearMonth } from '@shared/date';
import { ROLES, type Role } from '@shared/entry';
import { buildTimeline, fillMonths, type Timeline, type TimelineBucket } from '@shared/progress';

/** A longer career is shown by year, since more monthly bars are too thin for a small phone. */
const MAX_TIMELINE_MONTH_COUNT = 36;
const PERIOD_SQL = { month: 'month', year: 'substr(month, 1, 4)' };
const ROLE_SUMS = ROLES.map((role) => `sum(${role}) AS ${role}`).join(', ');

/** Returns the months or years that have entries, in order. `monthRange` is inclusive. */
async function listUsedPeriods(
  connection: SqlConnection,
  unit: keyof typeof PERIOD_SQL,
  monthRange?: [YearMonth, YearMonth],
): Promise<TimelineBucket[]> {
  const rows = await connection.queryRows<
    Record<Role, number> & { period: string; durationMin: number }
  >(
    `SELECT ${PERIOD_SQL[unit]} AS period, ${ROLE_SUMS}, sum(duration_min) AS durationMin
     FROM month_totals ${monthRange ? 'WHERE month BETWEEN ? AND ?' : ''}
     GROUP BY period ORDER BY period`,
    monthRange,
  );
  return rows.map(({ period, operator, first_assist, assist, observer, durationMin }) => ({
    period,
    entryCount: operator + first_assist + assist + observer,
    roleCounts: { operator, first_assist, assist, observer },
    durationMin,
  }));
}

export async function getTimeline(connection: SqlConnection, today: LocalDate): Promise<Timeline> {
  const currentMonth = toYearMonth(today);
  const startMonth = addMonths(currentMonth, 1 - MAX_TIMELINE_MONTH_COUNT);
  const recentMonths = await listUsedPeriods(connection, 'month', [startMonth, currentMonth]);
  return buildTimeline(recentMonths, await listUsedPeriods(connection, 'year'), today);
}

/** Returns January to December of `year`, empty months included. */
export async function listMonthsOfYear(
  connection: SqlConnection,
  year: string,
): Promise<TimelineBucket[]> {
  const monthRange: [YearMonth, YearMonth] = [`${year}-01`, `${year}-12`];
  return fillMonths(await listUsedPeriods(connection, 'month', monthRange), ...monthRange);
}
