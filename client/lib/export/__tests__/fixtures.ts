import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createMilestones, storeLocalRecords, updateProfile } from '@/lib/db';
import { NOW, buildTestEntry, createMilestoneFields } from '@/lib/db/__tests__/fixtures';
import { openTestDatabase } from '@dev/testing/sqlcipher';
import { createExportFile } from '..';

export const DISPLAY_NAME = 'MUDr. Ľubica Ďurišová';

/** Opens a database with the given partial records until the current test ends. */
export async function openLogbook({ entries = [], milestones = [], profile }) {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  const newMilestones = milestones.map(({ id = randomUUID(), ...fields }) => ({
    id,
    fields: createMilestoneFields(fields),
  }));
  await database.write('local', async (connection) => {
    await updateProfile(connection, { displayName: DISPLAY_NAME, ...profile });
    await storeLocalRecords(connection, { entries: entries.map(buildTestEntry) }, NOW);
    await createMilestones(connection, newMilestones, NOW);
  });
  return { database };
}

export function exportFile(source, format, overrides, options) {
  const request = { format, filter: {}, locale: 'en', includesNotes: false, ...overrides };
  return createExportFile(source, request, options);
}
