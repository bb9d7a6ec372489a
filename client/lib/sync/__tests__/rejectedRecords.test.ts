import { expect, onTestFinished, test, vi } from 'vitest';
import { buildTestEntry } from '@/lib/db/__tests__/fixtures';
import { MIGRATIONS, migrateDatabase } from '@/lib/db/schema/migrations';
import { createSqlcipherOpener } from '@dev/testing/sqlcipher';
import { listRejectedRecords } from '..';

test('finds a rejection stored by schema version 2 without reading the other pending rows', async () => {
  const connection = await createSqlcipherOpener(':memory:').openDatabase('ab'.repeat(32));
  onTestFinished(() => connection.close());
  await migrateDatabase(connection, MIGRATIONS.slice(0, 2));
  const entry = buildTestEntry();
  for (const [record, rejection] of [
    [buildTestEntry(), null],
    [entry, JSON.stringify({ reason: 'future_date' })],
  ]) {
    await connection.runStatement('INSERT INTO entries VALUES (?, 0, 1, ?, ?, 0, NULL, ?)', [
      record.id,
      rejection,
      record.updatedAt,
      JSON.stringify(record),
    ]);
  }
  await migrateDatabase(connection);
  const querySpy = vi.spyOn(connection, 'queryRows');

  expect(await listRejectedRecords(connection)).toMatchObject([
    { recordType: 'entry', record: { id: entry.id }, reason: 'future_date' },
  ]);
  const plan = await connection.queryRows(`EXPLAIN QUERY PLAN ${querySpy.mock.calls[0][0]}`);
  expect(plan.map(({ detail }) => detail)).toContain('SCAN entries USING INDEX entries_rejected');
});
