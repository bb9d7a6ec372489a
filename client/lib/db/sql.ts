import type { SqlConnection, SqlValue } from '@/services/types';

/** A piece of SQL with the values of its `?` parameters, in order. */
export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export function createFragment(sql: string, ...parameters: SqlValue[]): SqlFragment {
  return { sql, parameters };
}

/** With no `conditions`, the result is true for AND and false for OR. */
export function joinConditions(conditions: SqlFragment[], operator: 'AND' | 'OR'): SqlFragment {
  if (conditions.length === 0) return createFragment(operator === 'AND' ? 'TRUE' : 'FALSE');
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export function negateCondition({ sql, parameters }: SqlFragment): SqlFragment {
  return { sql: `NOT (${sql})`, parameters };
}

/** Uses `instr` and not `LIKE`, so that `%` and `_` in `substring` are ordinary characters. */
export function createContainsCondition(column: string, substring: string): SqlFragment {
  return createFragment(`instr(${column}, ?) > 0`, substring);
}

export function createInCondition(column: string, values: readonly string[]): SqlFragment {
  return createFragment(`${column} IN (SELECT value FROM json_each(?))`, JSON.stringify(values));
}

/** Runs `sql` once for all `rows`, which it reads with `json_each(?)`. Skips an empty batch. */
export async function runBatch(
  connection: SqlConnection,
  sql: string,
  rows: readonly unknown[],
): Promise<void> {
  if (rows.length > 0) await connection.runStatement(sql, [JSON.stringify(rows)]);
}

/** Returns the row of a query that always has one, such as an aggregate. */
export async function querySingleRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row> {
  const [row] = await connection.queryRows<Row>(sql, parameters);
  if (row === undefined) throw new Error(`Expected one row from: ${sql}`);
  return row;
}

export async function runTransaction<T>(
  connection: SqlConnection,
  operation: (connection: SqlConnection) => Promise<T>,
): Promise<T> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
