import { v4 as createUuid } from 'uuid';
import { getCaptureDraft } from '@/lib/capture';
import { getLiveRecords, getProfile } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import { getToday } from '@shared/date';
import type { Entry, EntryFields } from '@shared/entry';
import { findAutosave } from './autosaves';
import { createEntryDraft, type EntryDraft } from './draftFields';
import { createFormValues, type EntryFormValues } from './formValues';

/** What a form starts from. It does not change while the form is open. */
export interface FormSetup {
  entryId: string;
  initialValues: EntryFormValues;
  /** The values of the autosave that the form continues. */
  restoredValues?: EntryFormValues;
  /** Set when the form edits a stored entry. */
  original?: Entry;
  /** Set when the form reviews a capture, whose id is then `entryId`. */
  draft?: EntryDraft;
}

export interface EntryFormTarget {
  /** The entry to edit, or the unfinished one to continue. */
  entryId?: string;
  /** The entry to log again. */
  copiedEntryId?: string;
  /** The entry whose date and setting a new one keeps. */
  previousEntryId?: string;
}

/** Returns the setup of a new entry, dated today unless `fields` has a date. */
function createNewFormSetup(fields: Partial<EntryFields> & Pick<EntryFields, 'role'>): FormSetup {
  return {
    entryId: createUuid(),
    initialValues: createFormValues({ date: getToday(), ...fields }),
  };
}

function createEditFormSetup(original: Entry): FormSetup {
  return { entryId: original.id, initialValues: createFormValues(original), original };
}

async function loadEmptyForm(
  connection: SqlConnection,
  fields?: Partial<EntryFields>,
): Promise<FormSetup> {
  return createNewFormSetup({ ...fields, role: (await getProfile(connection)).defaultRole });
}

async function loadNextForm(connection: SqlConnection, entryId: string): Promise<FormSetup> {
  const [entry] = await getLiveRecords(connection, 'entries', [entryId]);
  return loadEmptyForm(connection, entry && { date: entry.date, setting: entry.setting });
}

async function loadCopyForm(connection: SqlConnection, entryId: string): Promise<FormSetup | null> {
  const [entry] = await getLiveRecords(connection, 'entries', [entryId]);
  if (!entry) return null;
  return createNewFormSetup({ ...entry, date: getToday(), durationMin: null, notes: null });
}

async function loadExistingForm(
  connection: SqlConnection,
  entryId: string,
): Promise<FormSetup | null> {
  const autosave = await findAutosave(connection, entryId);
  if (autosave) {
    const { original, values } = autosave;
    const setup = original ? createEditFormSetup(original) : await loadEmptyForm(connection);
    return { ...setup, entryId, restoredValues: values };
  }
  const [entry] = await getLiveRecords(connection, 'entries', [entryId]);
  return entry ? createEditFormSetup(entry) : null;
}

/** Returns null when the entry that the target names has been deleted. */
export function loadEntryForm(
  connection: SqlConnection,
  { entryId, copiedEntryId, previousEntryId }: EntryFormTarget = {},
): Promise<FormSetup | null> {
  if (entryId) return loadExistingForm(connection, entryId);
  if (copiedEntryId) return loadCopyForm(connection, copiedEntryId);
  if (previousEntryId) return loadNextForm(connection, previousEntryId);
  return loadEmptyForm(connection);
}

export type ReviewSetup = FormSetup & { draft: EntryDraft };

/** Returns null when the capture has been saved or discarded. */
export async function loadReviewForm(
  connection: SqlConnection,
  captureId: string,
): Promise<ReviewSetup | null> {
  const capture = await getCaptureDraft(connection, captureId);
  if (!capture) return null;
  const { displayName, defaultRole } = await getProfile(connection);
  const draft = createEntryDraft(capture.kind, capture.draft, displayName);
  return {
    entryId: captureId,
    initialValues: createFormValues({ ...draft.fields, role: draft.fields.role ?? defaultRole }),
    restoredValues: (await findAutosave(connection, captureId))?.values,
    draft,
  };
}
