import type { SqlConnection } from '@/services/types';
import { parseRecord, type RecordTable, type RecordVersion } from '../records/recordTypes';
import { updateEntryTables } from './entryIndex';
import { updateMilestoneTables } from './milestoneIndex';

const PAGE_SIZE = 1000;

async function visitVersions<Table extends RecordTable>(
  connection: SqlConnection,
  table: Table,
  visitPage: (versions: RecordVersion<Table>[]) => Promise<void>,
): Promise<void> {
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const rows: { rowId: number; record: string }[] = await connection.queryRows(
      `SELECT rowid AS rowId, record FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [lastRowId, PAGE_SIZE],
    );
    await visitPage(rows.map(({ record }) => parseRecord<RecordVersion<Table>>(record)));
    lastRowId = rows[PAGE_SIZE - 1]?.rowId;
  }
}

/** Recalculates every derived table from `entries` and `milestones`. */
export async function rebuildDerivedTables(connection: SqlConnection): Promise<void> {
  // The two index tables come first, because their delete triggers write to the others.
  await connection.executeScript(`
    DELETE FROM milestone_index;
    DELETE FROM entry_index;
    DELETE FROM milestone_matches;
    DELETE FROM entry_totals;
    DELETE FROM month_totals;
    DELETE FROM terms;
    DELETE FROM streak_days;
  `);
  await visitVersions(connection, 'milestones', (page) =>
    updateMilestoneTables(connection, page, []),
  );
  await visitVersions(connection, 'entries', (page) => updateEntryTables(connection, page, []));
}
