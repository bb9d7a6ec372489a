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

/** Both dates and new ids ascend, so that a large import writes each index sequentially. */
async function createEntries(rows: AcceptedRow[], now: Date): Promise<Entry[]> {
  const createdLocalDate = toLocalDate(now);
  const ids = (await mapInSlices(rows, () => createUuid())).sort();
  const entries = rows
    .map(({ entry }) => entry)
    .sort((left, right) => Number(left.date > right.date) - Number(left.date < right.date));
  return mapInSlices(entries, (entry, index): Entry => {
    // One millisecond per row keeps the file's order among the entries of a day.
    const createdAt = new Date(now.getTime() - entries.length + index).toISOString();
    return {
      id: ids[index] as string,
      source: 'import',
      aiFields: [],
      createdLocalDate,
      createdAt,
      updatedAt: createdAt,
      ...entry,
    };
  });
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
