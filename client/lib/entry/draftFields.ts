import {
  resolveRole,
  type CaptureKind,
  type DraftField,
  type StructuredDraft,
} from '@shared/draft';
import type { EntryFields } from '@shared/entry';
import { ENTRY_FIELD_NAMES, type EntryFieldName } from './describeEntry';

const DRAFT_FIELD_BY_NAME: Partial<Record<EntryFieldName, DraftField>> = {
  procedure: 'procedure',
  date: 'date',
  durationMin: 'durationMin',
  role: 'role',
  diagnosis: 'diagnosis',
  operatorName: 'operator',
};

/** A structured draft in the terms of an entry. */
export interface EntryDraft {
  kind: CaptureKind;
  fields: Partial<EntryFields>;
  confidence: StructuredDraft['confidence'];
  /** The draft names a team, in which the user cannot be found without a `displayName`. */
  needsDisplayName: boolean;
}

/** `unclear` had evidence below the confidence threshold, and `missing` had none. */
export type DraftFieldStatus = 'filled' | 'unclear' | 'missing';

export function createEntryDraft(
  kind: CaptureKind,
  draft: StructuredDraft,
  displayName: string | null,
): EntryDraft {
  const { procedure, date, durationMin, diagnosis, operator: operatorName, confidence } = draft;
  const role = resolveRole(draft, displayName) ?? undefined;
  const fields = { procedure, date, durationMin, role, diagnosis, operatorName };
  const hasTeam = Boolean(operatorName ?? draft.assistants?.length);
  return { kind, fields, confidence, needsDisplayName: hasTeam && !displayName };
}

/** Returns null for a field that no draft can fill. */
export function getDraftFieldStatus(
  { fields, confidence }: EntryDraft,
  name: EntryFieldName,
): DraftFieldStatus | null {
  const draftField = DRAFT_FIELD_BY_NAME[name];
  if (draftField === undefined) return null;
  if (fields[name] !== undefined) return 'filled';
  return draftField in confidence ? 'unclear' : 'missing';
}

/** Returns the names of the `savedFields` that still hold the value of `draft`. */
export function listAiFields(draft: EntryDraft, savedFields: EntryFields): EntryFieldName[] {
  return ENTRY_FIELD_NAMES.filter((name) => draft.fields[name] === savedFields[name]);
}
