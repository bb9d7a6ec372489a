import { TERM_FIELDS } from '@/lib/db';
import type { EntryFields } from '@shared/entry';
import { hasBirthNumber, removeBirthNumbers } from '@shared/redaction';

const FREE_TEXT_FIELD_NAMES = [...TERM_FIELDS, 'notes'] as const;
type FreeTextFieldName = (typeof FREE_TEXT_FIELD_NAMES)[number];

export function listFieldsWithBirthNumber(fields: EntryFields): FreeTextFieldName[] {
  return FREE_TEXT_FIELD_NAMES.filter((name) => hasBirthNumber(fields[name] ?? ''));
}

export function removeEntryBirthNumbers(fields: EntryFields): EntryFields {
  const redactedFields = { ...fields };
  for (const name of FREE_TEXT_FIELD_NAMES) {
    const text = fields[name];
    if (text !== null) redactedFields[name] = removeBirthNumbers(text);
  }
  return redactedFields;
}
