import type { SqlConnection } from '@/services/types';
import {
  addDays,
  getWeekdayIndex,
  toYearMonth,
  type LocalDate,
  type YearMonth,
} from '@shared/date';
import type { Role } from '@shared/entry';
import {
  buildTimeline,
  calculateLevel,
  calculateOverallProgress,
  calculatePercentage,
  calculateXp,
  type OverallProgress,
  type Timeline,
  type TimelineBucket,
} from '@shared/progress';
import { listFrequentTerms, type TermCount } from '../entries/suggestions';
import { listMilestoneProgress, type MilestoneProgress } from '../milestones/milestoneProgress';
import { querySingleRow } from '../sql';
import { getStatistics, getStreaks } from './statistics';

const FREQUENT_PROCEDURE_COUNT = 10;

export interface LogbookMetrics {
  entryCount: number;
  /** Entries from Monday to Sunday of the current week. */
  weekEntryCount: number;
  monthEntryCount: number;
  /** The share of all entries that have the role `operator`. */
  operatorPercentage: number;
  currentStreak: number;
}

export interface ProgressOverview extends Timeline {
  level: number;
  overall: OverallProgress;
  /** The most urgent first. */
  milestones: MilestoneProgress[];
  frequentProcedures: TermCount[];
}

export async function getLogbookMetrics(
  connection: SqlConnection,
  today: LocalDate,
): Promise<LogbookMetrics> {
  const { entryCount, operatorCount } = await getStatistics(connection);
  const { currentStreak } = await getStreaks(connection, today);
  const monday = addDays(today, -getWeekdayIndex(today));
  const periodCounts = await querySingleRow<{ weekEntryCount: number; monthEntryCount: number }>(
    connection,
    `SELECT (SELECT count(*) FROM entry_index WHERE date BETWEEN ? AND ?) AS weekEntryCount,
       total(operator + first_assist + assist + observer) AS monthEntryCount
     FROM month_totals WHERE month = ?`,
    [monday, addDays(monday, 6), toYearMonth(today)],
  );
  const operatorPercentage = entryCount === 0 ? 0 : calculatePercentage(operatorCount, entryCount);
  return { entryCount, ...periodCounts, operatorPercentage, currentStreak };
}

async function listUsedMonths(connection: SqlConnection): Promise<TimelineBucket[]> {
  const rows = await connection.queryRows<
    Record<Role, number> & { month: YearMonth; durationMin: number }
  >(
    `SELECT month, operator, first_assist, assist, observer, duration_min AS durationMin
     FROM month_totals ORDER BY month`,
  );
  return rows.map(({ month, operator, first_assist, assist, observer, durationMin }) => ({
    period: month,
    entryCount: operator + first_assist + assist + observer,
    roleCounts: { operator, first_assist, assist, observer },
    durationMin,
  }));
}

/** Returns everything that the Progress tab shows. */
export async function getProgressOverview(
  connection: SqlConnection,
  today: LocalDate,
): Promise<ProgressOverview> {
  const milestones = await listMilestoneProgress(connection, today);
  return {
    ...buildTimeline(await listUsedMonths(connection), today),
    level: calculateLevel(calculateXp(await getStatistics(connection))),
    overall: calculateOverallProgress(milestones),
    milestones,
    frequentProcedures: await listFrequentTerms(
      connection,
      'procedure',
      '',
      FREQUENT_PROCEDURE_COUNT,
    ),
  };
}
