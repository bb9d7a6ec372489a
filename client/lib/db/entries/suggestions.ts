import type { SqlConnection } from '@/services/types';
import type { EntryFields } from '@shared/entry';
import type { TermField } from '../derived/terms';
import { joinConditions } from '../sql';
import { createSearchConditions } from './entryFilter';

const RECENT_ENTRY_COUNT = 100;

export interface TermCount {
  text: string;
  entryCount: number;
}

export type RecentProcedure = Pick<EntryFields, 'procedure' | 'role'>;

/**
 * Returns the most frequent values of `field` that contain every word of `searchText`. Spellings
 * that differ only in case, accents or spaces are one value.
 */
export function listFrequentTerms(
  connection: SqlConnection,
  field: TermField,
  searchText: string,
  limit: number,
): Promise<TermCount[]> {
  const condition = joinConditions(createSearchConditions('term_key', searchText), 'AND');
  return connection.queryRows<TermCount>(
    `SELECT text, entry_count AS entryCount FROM terms WHERE field = ? AND ${condition.sql}
     ORDER BY entry_count DESC, term_key LIMIT ?`,
    [field, ...condition.parameters, limit],
  );
}

/** Returns the most used procedure and role pairs of the newest entries; the newer wins a tie. */
export function listRecentProcedures(
  connection: SqlConnection,
  limit: number,
): Promise<RecentProcedure[]> {
  return connection.queryRows<RecentProcedure>(
    `SELECT text AS procedure, role FROM (
       SELECT procedure_key, role, date, created_time FROM entry_index
       ORDER BY date DESC, created_time DESC LIMIT ?
     ) CROSS JOIN terms ON field = 'procedure' AND term_key = procedure_key
     GROUP BY procedure_key, role
     ORDER BY count(*) DESC, max(date) DESC, max(created_time) DESC LIMIT ?`,
    [RECENT_ENTRY_COUNT, limit],
  );
}
