import type { SqlConnection } from '@/services/types';
import type { Milestone } from '@shared/milestone';
import { matchesProcedureKey, normalizeRules, type NormalizedRules } from '@shared/progress';
import { splitWords } from '@shared/text';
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

/** Returns the logbook's distinct procedure keys that contain one of `substrings`. */
async function findProcedureKeys(
  connection: SqlConnection,
  substrings: string[],
): Promise<string[]> {
  const condition = joinConditions(
    substrings.map((substring) => createContainsCondition('term_key', substring)),
    'OR',
  );
  const rows = await connection.queryRows<{ key: string }>(
    `SELECT term_key AS key FROM terms WHERE field = 'procedure' AND ${condition.sql}`,
    condition.parameters,
  );
  return rows.map(({ key }) => key);
}

/** Each distinct procedure is judged once, and leaves SQLite only if it contains a keyword. */
export async function createProcedureCondition(
  connection: SqlConnection,
  rules: NormalizedRules,
): Promise<SqlFragment> {
  if (rules.matchesAnyProcedure) {
    const keys = await findProcedureKeys(
      connection,
      rules.excludedPatterns.map(({ text }) => text),
    );
    const excludedKeys = keys.filter((key) => !matchesProcedureKey(key, rules));
    return negateCondition(createInCondition('procedure_key', excludedKeys));
  }
  const firstWords = rules.wordPatterns.flatMap((pattern) => splitWords(pattern).slice(0, 1));
  const keys = await findProcedureKeys(connection, [...rules.keyPatterns, ...firstWords]);
  return createInCondition(
    'procedure_key',
    keys.filter((key) => matchesProcedureKey(key, rules)),
  );
}

/** Returns `matchesNormalizedRules` as a condition on `entry_index`. */
export function createMatchCondition(
  rules: NormalizedRules,
  procedureCondition: SqlFragment,
): SqlFragment {
  const conditions = [createInCondition('role', rules.roles), procedureCondition];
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
    const condition = createMatchCondition(
      rules,
      await createProcedureCondition(connection, rules),
    );
    await connection.runStatement(
      `INSERT INTO milestone_matches
       SELECT ?, date, created_time, entry_id FROM entry_index WHERE ${condition.sql}`,
      [rules.milestoneId, ...condition.parameters],
    );
  }
}
