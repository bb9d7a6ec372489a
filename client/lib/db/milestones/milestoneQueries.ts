import type { SqlConnection } from '@/services/types';
import { ROLES } from '@shared/entry';
import type { Milestone, MilestoneRules } from '@shared/milestone';
import {
  MILESTONE_BADGE_CODE,
  normalizeRules,
  type NormalizedRules,
  type MilestoneCount,
} from '@shared/progress';
import { createMatchCondition, createProcedureCondition } from '../derived/milestoneIndex';
import type { TermCount } from '../entries/suggestions';
import { parseRecord } from '../records/recordTypes';
import { joinConditions, negateCondition, type SqlFragment } from '../sql';

const PREVIEW_EXAMPLE_COUNT = 5;

/** The live milestones, as a FROM clause. */
export const MILESTONE_SOURCE = 'milestone_index JOIN milestones ON id = milestone_id';
export const MILESTONE_ORDER = "record ->> 'createdAt', record ->> 'name', id";

/** The select list of a `MilestoneRow`. */
export const MILESTONE_COLUMNS = `record, match_count AS matchCount, (
  SELECT earned_at FROM badges WHERE code = '${MILESTONE_BADGE_CODE}' AND milestone_id = milestones.id
) AS earnedAt`;

export interface MilestoneRow {
  record: string;
  matchCount: number;
  earnedAt: string | null;
}

export type CountedMilestone = Milestone & MilestoneCount;

export interface EntryPreview {
  /** Matching entries, without any `initialCount`. */
  entryCount: number;
  /** The most frequent matching procedures. */
  examples: TermCount[];
}

interface RulePreview extends EntryPreview {
  /** The number of entries that only their role keeps from counting. */
  otherRoleCount: number;
  /** The entries that only `excludedKeywords` keep from counting. */
  excluded: EntryPreview;
}

/** Derives `completedAt`: the time of the badge, for as long as the count meets the target. */
export function parseMilestoneRow({
  record,
  matchCount,
  earnedAt,
}: MilestoneRow): CountedMilestone {
  const milestone = parseRecord<Milestone>(record);
  const count = milestone.initialCount + matchCount;
  return { ...milestone, count, completedAt: count >= milestone.targetCount ? earnedAt : null };
}

/** Returns the live milestones, oldest first. */
export async function listMilestones(connection: SqlConnection): Promise<CountedMilestone[]> {
  const rows = await connection.queryRows<MilestoneRow>(
    `SELECT ${MILESTONE_COLUMNS} FROM ${MILESTONE_SOURCE} ORDER BY ${MILESTONE_ORDER}`,
  );
  return rows.map(parseMilestoneRow);
}

/** `listMilestones` without the rules, which every save would otherwise transfer twice. */
export function listMilestoneCounts(connection: SqlConnection): Promise<MilestoneCount[]> {
  return connection.queryRows<MilestoneCount>(
    `SELECT id, record ->> 'name' AS name, record ->> 'targetCount' AS targetCount,
       match_count + (record ->> 'initialCount') AS count
     FROM ${MILESTONE_SOURCE} ORDER BY ${MILESTONE_ORDER}`,
  );
}

async function previewCondition(
  connection: SqlConnection,
  condition: SqlFragment,
): Promise<EntryPreview> {
  const rows = await connection.queryRows<TermCount & { totalCount: number }>(
    `SELECT text, entryCount, totalCount FROM (
       SELECT procedure_key, count(*) AS entryCount, sum(count(*)) OVER () AS totalCount
       FROM entry_index WHERE ${condition.sql}
       GROUP BY procedure_key ORDER BY entryCount DESC, procedure_key LIMIT ?
     ) CROSS JOIN terms ON field = 'procedure' AND term_key = procedure_key
     ORDER BY entryCount DESC, procedure_key`,
    [...condition.parameters, PREVIEW_EXAMPLE_COUNT],
  );
  return {
    entryCount: rows[0]?.totalCount ?? 0,
    examples: rows.map(({ text, entryCount }) => ({ text, entryCount })),
  };
}

async function previewExcludedEntries(
  connection: SqlConnection,
  rules: NormalizedRules,
  matchCondition: SqlFragment,
): Promise<EntryPreview> {
  if (rules.excludedPatterns.length === 0) return { entryCount: 0, examples: [] };
  const keywordCondition = await createProcedureCondition(connection, {
    ...rules,
    excludedPatterns: [],
  });
  const conditions = [
    createMatchCondition(rules, keywordCondition),
    negateCondition(matchCondition),
  ];
  return previewCondition(connection, joinConditions(conditions, 'AND'));
}

/** With the `id` of an existing milestone, its manual tags and exclusions apply too. */
export async function previewRules(
  connection: SqlConnection,
  milestoneRules: MilestoneRules & { id?: string },
): Promise<RulePreview> {
  const rules = normalizeRules(milestoneRules);
  const procedureCondition = await createProcedureCondition(connection, rules);
  const matchCondition = createMatchCondition(rules, procedureCondition);
  const anyRoleCondition = createMatchCondition(
    { ...rules, roles: [...ROLES] },
    procedureCondition,
  );
  const preview = await previewCondition(connection, matchCondition);
  const anyRolePreview = await previewCondition(connection, anyRoleCondition);
  return {
    ...preview,
    otherRoleCount: anyRolePreview.entryCount - preview.entryCount,
    excluded: await previewExcludedEntries(connection, rules, matchCondition),
  };
}
