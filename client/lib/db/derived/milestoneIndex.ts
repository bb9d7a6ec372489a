import type { SqlConnection } from '@/services/types';
import type { Milestone } from '@shared/milestone';
import { isProcedureExcluded, normalizeRules, type NormalizedRules } from '@shared/progress';
import { isLiveRecord, type RecordVersion } from '../records/recordTypes';
import {
  createContainsCondition,
  createFragment,
  createInCondition,
  joinConditions,
  negateCondition,
  runBatch,
  type SqlFragment,
} from '../sql';

/** Returns the logbook's distinct procedure keys for which `isProcedureExcluded` is true. */
async function listExcludedProcedureKeys(
  connection: SqlConnection,
  rules: NormalizedRules,
): Promise<string[]> {
  const condition = joinConditions(
    rules.excludedPatterns.map(({ text }) => createContainsCondition('term_key', text)),
    'OR',
  );
  const rows = await connection.queryRows<{ key: string }>(
    `SELECT term_key AS key FROM terms WHERE field = 'procedure' AND ${condition.sql}`,
    condition.parameters,
  );
  return rows.map(({ key }) => key).filter((key) => isProcedureExcluded(key, rules));
}

/**
 * Returns `matchesNormalizedRules` as a condition on `entry_index`, so that applying `rules` to
 * the whole logbook transfers only the distinct procedures with an excluded keyword out of SQLite.
 */
export async function createMatchCondition(
  connection: SqlConnection,
  rules: NormalizedRules,
): Promise<SqlFragment> {
  const conditions = [createInCondition('role', rules.roles)];
  if (!rules.matchesAnyProcedure) {
    const keywordConditions = [
      ...rules.keyPatterns.map((pattern) => createContainsCondition('procedure_key', pattern)),
      ...rules.wordPatterns.map((pattern) => createContainsCondition('procedure_words', pattern)),
    ];
    conditions.push(joinConditions(keywordConditions, 'OR'));
  }
  if (rules.excludedPatterns.length > 0) {
    const excludedKeys = await listExcludedProcedureKeys(connection, rules);
    conditions.push(negateCondition(createInCondition('procedure_key', excludedKeys)));
  }
  if (rules.milestoneId === null) return joinConditions(conditions, 'AND');
  conditions.push(createFragment('instr(excluded_milestone_ids, ?) = 0', rules.milestoneId));
  const tagCondition = createContainsCondition('tagged_milestone_ids', rules.milestoneId);
  return joinConditions([tagCondition, joinConditions(conditions, 'AND')], 'OR');
}

export async function listIndexedRules(connection: SqlConnection): Promise<NormalizedRules[]> {
  const rows = await connection.queryRows<{ rules: string }>('SELECT rules FROM milestone_index');
  return rows.map(({ rules }) => JSON.parse(rules) as NormalizedRules);
}

function serializeRules(version: RecordVersion<'milestones'>): string | null {
  return isLiveRecord(version) ? JSON.stringify(normalizeRules(version)) : null;
}

/** Recalculates the matches of those `versions` whose rules differ from `replacedVersions`. */
export async function updateMilestoneTables(
  connection: SqlConnection,
  versions: readonly RecordVersion<'milestones'>[],
  replacedVersions: readonly RecordVersion<'milestones'>[],
): Promise<void> {
  const oldRules = new Map(
    replacedVersions.map((version) => [version.id, serializeRules(version)]),
  );
  const changedVersions = versions.filter(
    (version) => serializeRules(version) !== oldRules.get(version.id),
  );
  const ruleSets = changedVersions.filter(isLiveRecord<Milestone>).map(normalizeRules);
  await runBatch(
    connection,
    'DELETE FROM milestone_index WHERE milestone_id IN (SELECT value FROM json_each(?))',
    changedVersions.map(({ id }) => id),
  );
  await runBatch(
    connection,
    `INSERT INTO milestone_index (milestone_id, rules)
     SELECT value ->> 'milestoneId', value FROM json_each(?)`,
    ruleSets,
  );
  for (const rules of ruleSets) {
    const condition = await createMatchCondition(connection, rules);
    await connection.runStatement(
      `INSERT INTO milestone_matches
       SELECT ?, date, created_time, entry_id FROM entry_index WHERE ${condition.sql}`,
      [rules.milestoneId, ...condition.parameters],
    );
  }
}
