import type { SqlConnection } from '@/services/types';
import type { LocalDate } from '@shared/date';
import {
  buildCumulativeCurve,
  calculateForecast,
  calculatePercentage,
  compareUrgency,
  getPacePeriod,
  type CurveInterval,
  type CurvePoint,
  type MilestoneForecast,
} from '@shared/progress';
import { countEntries } from '../entries/entryQueries';
import {
  parseSyncStatus,
  selectSyncStatus,
  type RecordSyncStatus,
  type SyncStatusRow,
} from '../records/syncStatus';
import { querySingleRow } from '../sql';
import {
  MILESTONE_COLUMNS,
  MILESTONE_ORDER,
  MILESTONE_SOURCE,
  parseMilestoneRow,
  type CountedMilestone,
  type MilestoneRow,
} from './milestoneQueries';

/** With more matching entries than this, the curve has a point per month instead of per day. */
const MAX_DAILY_CURVE_ENTRY_COUNT = 200;

export interface MilestoneProgress extends CountedMilestone, MilestoneForecast, RecordSyncStatus {
  percentage: number;
}

export interface MilestoneDetail extends MilestoneProgress {
  /** At least two points, in date order. */
  curve: CurvePoint[];
  /** Automatic matches that the user removed. */
  excludedCount: number;
}

/** Returns the live milestones, the most urgent first and the completed last. */
export async function listMilestoneProgress(
  connection: SqlConnection,
  today: LocalDate,
): Promise<MilestoneProgress[]> {
  const { firstDate } = await querySingleRow<{ firstDate: LocalDate | null }>(
    connection,
    'SELECT min(date) AS firstDate FROM entry_index',
  );
  const { startDate, dayCount } = getPacePeriod(firstDate ?? today, today);
  const rows = await connection.queryRows<MilestoneRow & SyncStatusRow & { recentCount: number }>(
    `SELECT ${MILESTONE_COLUMNS}, ${selectSyncStatus('milestones')}, (
       SELECT count(*) FROM milestone_matches
       WHERE milestone_id = milestones.id AND date BETWEEN ? AND ?
     ) AS recentCount
     FROM ${MILESTONE_SOURCE} ORDER BY ${MILESTONE_ORDER}`,
    [startDate, today],
  );
  return rows
    .map((row) => {
      const milestone = parseMilestoneRow(row);
      return {
        ...milestone,
        ...calculateForecast(milestone, { entryCount: row.recentCount, dayCount }, today),
        ...parseSyncStatus(row),
        percentage: calculatePercentage(milestone.count, milestone.targetCount),
      };
    })
    .sort(compareUrgency);
}

/** Returns null when the milestone does not exist or is deleted. */
export async function getMilestoneDetail(
  connection: SqlConnection,
  milestoneId: string,
  today: LocalDate,
): Promise<MilestoneDetail | null> {
  const milestones = await listMilestoneProgress(connection, today);
  const milestone = milestones.find(({ id }) => id === milestoneId);
  if (milestone === undefined) return null;
  const isDaily = milestone.count - milestone.initialCount <= MAX_DAILY_CURVE_ENTRY_COUNT;
  const intervals = await connection.queryRows<CurveInterval>(
    `SELECT min(date) AS startDate, max(date) AS endDate, count(*) AS entryCount
     FROM milestone_matches WHERE milestone_id = ?
     GROUP BY ${isDaily ? 'date' : 'substr(date, 1, 7)'} ORDER BY startDate`,
    [milestoneId],
  );
  const excludedEntries = await countEntries(connection, { excludedMilestoneId: milestoneId });
  return {
    ...milestone,
    curve: buildCumulativeCurve(milestone.initialCount, intervals, today),
    excludedCount: excludedEntries.entryCount,
  };
}
