import { z } from 'zod';
import { getValue, setValues } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import { entrySchema } from '@shared/entry';
import { formValuesSchema } from './formValues';

const autosaveSchema = z.object({
  entryId: z.string(),
  values: formValuesSchema,
  /** The entry as an edit form loaded it. */
  original: entrySchema.nullable(),
  isReview: z.boolean(),
});

/** The state of one unfinished form. There is one per entry, so no form overwrites another's. */
export type Autosave = z.infer<typeof autosaveSchema>;

async function listAutosaves(connection: SqlConnection): Promise<Autosave[]> {
  const storedValue = await getValue(connection, 'formAutosave');
  return z.array(autosaveSchema).safeParse(storedValue).data ?? [];
}

/** Omits the autosaves of Review, whose drafts the capture queue already offers. */
export async function listUnfinishedEntries(connection: SqlConnection): Promise<Autosave[]> {
  return (await listAutosaves(connection)).filter(({ isReview }) => !isReview);
}

export async function findAutosave(
  connection: SqlConnection,
  entryId: string,
): Promise<Autosave | undefined> {
  return (await listAutosaves(connection)).find((autosave) => autosave.entryId === entryId);
}

export async function storeAutosave(connection: SqlConnection, autosave: Autosave): Promise<void> {
  const autosaves = await listAutosaves(connection);
  const otherAutosaves = autosaves.filter(({ entryId }) => entryId !== autosave.entryId);
  await setValues(connection, { formAutosave: [autosave, ...otherAutosaves] });
}

/** Returns false when `entryId` has no autosave. */
export async function deleteAutosave(connection: SqlConnection, entryId: string): Promise<boolean> {
  const autosaves = await listAutosaves(connection);
  const otherAutosaves = autosaves.filter((autosave) => autosave.entryId !== entryId);
  if (otherAutosaves.length === autosaves.length) return false;
  await setValues(connection, { formAutosave: otherAutosaves });
  return true;
}
