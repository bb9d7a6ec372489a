import { v4 as createUuid } from 'uuid';
import { importRecords, type ProgressListener, type Reward } from '@/lib/db';
import { mapInSlices } from '@/lib/mapInSlices';
import type { SqlConnection } from '@/services/types';
import { toLocalDate } from '@shared/date';
import type { Entry } from '@shared/entry';
import { planImport, type ImportPlan } from './planImport';
import type { AcceptedRow, Answers, Conversion } from './types';

export interface ImportResult {
  plan: ImportPlan;
  reward: Reward;
}

async function createEntries(rows: AcceptedRow[], now: Date): Promise<Entry[]> {
  const createdLocalDate = toLocalDate(now);
  const entries: Entry[] = [];
  await mapInSlices(rows, ({ entry }) => {
    // One millisecond per row keeps the file's order among the entries of a day.
    const createdAt = new Date(now.getTime() - rows.length + entries.length).toISOString();
    entries.push({
      id: entry.id ?? createUuid(),
      source: 'import',
      aiFields: [],
      createdLocalDate,
      createdAt,
      updatedAt: createdAt,
      ...entry,
    });
  });
  return entries;
}

/**
 * Adds what is new in `conversion`, pending `finishImport` or `undoImport`. It compares again
 * inside the caller's transaction, because a sync can add entries after the preview.
 */
export async function runImport(
  connection: SqlConnection,
  conversion: Conversion,
  answers: Answers,
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  const now = new Date();
  const plan = await planImport(connection, conversion, answers);
  const entries = await createEntries(plan.acceptedRows, now);
  const records = { entries, milestones: plan.milestones };
  return { plan, reward: await importRecords(connection, records, onProgress, now) };
}
