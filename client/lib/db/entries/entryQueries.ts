import type { SqlConnection } from '@/services/types';
import type { LocalDate, YearMonth } from '@shared/date';
import { ROLES, type Entry } from '@shared/entry';
import { matchesMilestone } from '@shared/progress';
import { normalizeText } from '@shared/text';
import { getEntryKey, type EntryKey } from '../derived/entryIndex';
import { listMilestones, type CountedMilestone } from '../milestones/milestoneQueries';
import { parseRecord } from '../records/recordTypes';
import {
  parseSyncStatus,
  selectSyncStatus,
  type RecordSyncStatus,
  type SyncStatusRow,
} from '../records/syncStatus';
import { createFragment, joinConditions, querySingleRow } from '../sql';
import { createFilterConditions, getFilterSource, type EntryFilter } from './entryFilter';

const LIST_PAGE_SIZE = 50;
const EXPORT_PAGE_SIZE = 500;
const ENTRY_COLUMNS = `record, ${selectSyncStatus('entries')}`;

type EntryRow = SyncStatusRow & { record: string };

export type EntryCursor = EntryKey;

export interface PageOptions {
  /** The `nextCursor` of the previous page. */
  cursor?: EntryCursor | null;
  pageSize?: number;
  order?: 'newest_first' | 'oldest_first';
}

export interface EntryListItem extends RecordSyncStatus {
  entry: Entry;
  /** Whether the entry has a manual tag for the filter's milestone. */
  isManualTag: boolean;
}

export interface EntryPage {
  items: EntryListItem[];
  /** Null on the last page. */
  nextCursor: EntryCursor | null;
}

export interface EntryCounts {
  entryCount: number;
  /** Months without entries are absent. */
  countsByMonth: Record<YearMonth, number>;
}

export interface EntryDetail extends RecordSyncStatus {
  entry: Entry;
  /** The milestones toward which the entry counts. */
  milestones: (CountedMilestone & { isManualTag: boolean })[];
}

/** Returns null when the entry does not exist or is deleted. */
export async function getEntryDetail(
  connection: SqlConnection,
  entryId: string,
): Promise<EntryDetail | null> {
  const [row] = await connection.queryRows<EntryRow>(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE id = ? AND deleted_at IS NULL`,
    [entryId],
  );
  if (row === undefined) return null;
  const entry = parseRecord<Entry>(row.record);
  const milestones = (await listMilestones(connection))
    .filter((milestone) => matchesMilestone(entry, milestone))
    .map((milestone) => ({ ...milestone, isManualTag: entry.milestoneIds.includes(milestone.id) }));
  return { entry, milestones, ...parseSyncStatus(row) };
}

/** Returns one page of the entries that match `filter`, by procedure date and then creation time. */
export async function listEntries(
  connection: SqlConnection,
  filter: EntryFilter = {},
  { cursor, pageSize = LIST_PAGE_SIZE, order = 'newest_first' }: PageOptions = {},
): Promise<EntryPage> {
  const [direction, comparison] = order === 'newest_first' ? ['DESC', '<'] : ['ASC', '>'];
  const cursorSql = `(date, created_time, entry_id) ${comparison} (?, ?, ?)`;
  const cursorConditions = cursor ? [createFragment(cursorSql, ...cursor)] : [];
  const condition = joinConditions([...cursorConditions, ...createFilterConditions(filter)], 'AND');
  const rows = await connection.queryRows<EntryRow>(
    `SELECT ${ENTRY_COLUMNS} FROM ${getFilterSource(filter)} CROSS JOIN entries ON id = entry_id
     WHERE ${condition.sql}
     ORDER BY date ${direction}, created_time ${direction}, entry_id ${direction} LIMIT ?`,
    [...condition.parameters, pageSize + 1],
  );
  const items = rows.slice(0, pageSize).map((row) => {
    const entry = parseRecord<Entry>(row.record);
    const isManualTag = entry.milestoneIds.some((id) => id === filter.milestoneId);
    return { entry, isManualTag, ...parseSyncStatus(row) };
  });
  const lastItem = rows.length > pageSize ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? getEntryKey(lastItem.entry) : null };
}

/** Passes every entry that matches `filter` to `visitPage`, oldest first, for export. */
export async function visitEntryPages(
  connection: SqlConnection,
  filter: EntryFilter,
  visitPage: (items: EntryListItem[]) => void,
): Promise<void> {
  const options: PageOptions = { pageSize: EXPORT_PAGE_SIZE, order: 'oldest_first' };
  do {
    const { items, nextCursor } = await listEntries(connection, filter, options);
    visitPage(items);
    options.cursor = nextCursor;
  } while (options.cursor !== null);
}

export async function countEntries(
  connection: SqlConnection,
  filter: EntryFilter = {},
): Promise<EntryCounts> {
  const conditions = createFilterConditions(filter);
  const condition = joinConditions(conditions, 'AND');
  const monthsSql =
    conditions.length === 0
      ? `SELECT month, ${ROLES.join(' + ')} AS entry_count FROM month_totals`
      : `SELECT substr(date, 1, 7) AS month, count(*) AS entry_count
         FROM ${getFilterSource(filter)} WHERE ${condition.sql} GROUP BY month`;
  const { entryCount, monthsJson } = await querySingleRow<{
    entryCount: number;
    monthsJson: string;
  }>(
    connection,
    `SELECT total(entry_count) AS entryCount, json_group_object(month, entry_count) AS monthsJson
     FROM (${monthsSql})`,
    condition.parameters,
  );
  return { entryCount, countsByMonth: JSON.parse(monthsJson) as Record<YearMonth, number> };
}

/** Counts the entries other than `id` with this date and procedure, ignoring case and accents. */
export async function countDuplicateEntries(
  connection: SqlConnection,
  { id, date, procedure }: { id: string; date: LocalDate; procedure: string },
): Promise<number> {
  const { entryCount } = await querySingleRow<{ entryCount: number }>(
    connection,
    `SELECT count(*) AS entryCount FROM entry_index
     WHERE date = ? AND procedure_key = ? AND entry_id != ?`,
    [date, normalizeText(procedure), id],
  );
  return entryCount;
}
