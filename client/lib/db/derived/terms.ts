import type { SqlConnection } from '@/services/types';
import type { Entry } from '@shared/entry';
import { normalizeText } from '@shared/text';
import { runBatch } from '../sql';

/** The entry fields that have autocomplete. */
const TERM_FIELDS = [
  'procedure',
  'diagnosis',
  'operatorName',
  'supervisorName',
  'setting',
] as const;
export type TermField = (typeof TERM_FIELDS)[number];

/** The entry fields that hold free text. */
export const TEXT_FIELDS = [...TERM_FIELDS, 'notes'] as const;

interface TermChange {
  field: TermField;
  termKey: string;
  /** Empty when no added entry has the term, which keeps the stored spelling. */
  text: string;
  countChange: number;
}

function collectChanges(
  field: TermField,
  addedEntries: readonly Entry[],
  removedEntries: readonly Entry[],
): TermChange[] {
  const changes = new Map<string, TermChange>();
  function addChange(text: string | null, sign: 1 | -1): void {
    if (text === null) return;
    const termKey = normalizeText(text);
    const countChange = (changes.get(termKey)?.countChange ?? 0) + sign;
    changes.set(termKey, { field, termKey, text: sign === 1 ? text : '', countChange });
  }
  for (const entry of removedEntries) addChange(entry[field], -1);
  for (const entry of addedEntries) addChange(entry[field], 1);
  return [...changes.values()];
}

export async function updateTerms(
  connection: SqlConnection,
  addedEntries: readonly Entry[],
  removedEntries: readonly Entry[],
): Promise<void> {
  await runBatch(
    connection,
    `INSERT INTO terms (field, term_key, text, entry_count)
     SELECT value ->> 'field', value ->> 'termKey', value ->> 'text', value ->> 'countChange'
     FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET
       text = coalesce(nullif(excluded.text, ''), text),
       entry_count = entry_count + excluded.entry_count`,
    TERM_FIELDS.flatMap((field) => collectChanges(field, addedEntries, removedEntries)),
  );
}
