import type { SqlConnection } from '@/services/types';
import { addDays, getWeekdayIndex, toYearMonth, type LocalDate } from '@shared/date';
import {
  calculateLevel,
  calculateOverallProgress,
  calculatePercentage,
  calculateXp,
  type OverallProgress,
  type Timeline,
} from '@shared/progress';
import { listFrequentTerms, type TermCount } from '../entries/suggestions';
import { listMilestoneProgress, type MilestoneProgress } from '../milestones/milestoneProgress';
import { querySingleRow } from '../sql';
import { getStatistics, getStreaks } from './statistics';
import { getTimeline } from './timeline';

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

/** Returns everything that the Progress tab shows. */
export async function getProgressOverview(
  connection: SqlConnection,
  today: LocalDate,
): Promise<ProgressOverview> {
  const milestones = await listMilestoneProgress(connection, today);
  return {
    ...(await getTimeline(connection, today)),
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
