import type { LocalDate } from '@shared/date';
import type { Role } from '@shared/entry';
import { normalizeText } from '@shared/text';
import {
  createContainsCondition,
  createFragment,
  createInCondition,
  type SqlFragment,
} from '../sql';

/** An omitted or empty member does not restrict the result. */
export interface EntryFilter {
  /** Every word must occur in some text field, ignoring case and accents. */
  searchText?: string;
  roles?: readonly Role[];
  /** Only entries that count toward this milestone. */
  milestoneId?: string | null;
  /** Only entries that do not count toward this milestone. */
  unmatchedMilestoneId?: string | null;
  /** Only automatic matches that the user removed from this milestone. */
  excludedMilestoneId?: string | null;
  /** Inclusive. */
  startDate?: LocalDate | null;
  /** Inclusive. */
  endDate?: LocalDate | null;
}

/** Further words share one slower condition, which keeps pasted text below SQLite's depth limit. */
const MAX_WORD_CONDITION_COUNT = 8;

/** Returns conditions that hold when the normalized `column` contains every word of `searchText`. */
export function createSearchConditions(column: string, searchText: string): SqlFragment[] {
  const words = normalizeText(searchText).match(/\S+/g) ?? [];
  const conditions = words
    .slice(0, MAX_WORD_CONDITION_COUNT)
    .map((word) => createContainsCondition(column, word));
  if (words.length <= MAX_WORD_CONDITION_COUNT) return conditions;
  const sql = `NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(${column}, value) = 0)`;
  return [
    ...conditions,
    createFragment(sql, JSON.stringify(words.slice(MAX_WORD_CONDITION_COUNT))),
  ];
}

/** Returns the FROM clause for `filter`. Its first table is stored in list order. */
export function getFilterSource(filter: EntryFilter): string {
  return filter.milestoneId
    ? 'milestone_matches CROSS JOIN entry_index USING (date, created_time, entry_id)'
    : 'entry_index';
}

const CONDITION_SQL_BY_MEMBER = [
  ['milestoneId', 'milestone_id = ?'],
  [
    'unmatchedMilestoneId',
    'entry_id NOT IN (SELECT entry_id FROM milestone_matches WHERE milestone_id = ?)',
  ],
  // The first term lets SQLite use the partial index entry_index_excluded.
  ['excludedMilestoneId', "excluded_milestone_ids != '' AND instr(excluded_milestone_ids, ?) > 0"],
  ['startDate', 'date >= ?'],
  ['endDate', 'date <= ?'],
] as const;

export function createFilterConditions(filter: EntryFilter): SqlFragment[] {
  const conditions = createSearchConditions('search_text', filter.searchText ?? '');
  if (filter.roles?.length) conditions.push(createInCondition('role', filter.roles));
  for (const [member, sql] of CONDITION_SQL_BY_MEMBER) {
    const value = filter[member];
    if (value) conditions.push(createFragment(sql, value));
  }
  return conditions;
}

export function isFilterActive(filter: EntryFilter): boolean {
  return createFilterConditions(filter).length > 0;
}
