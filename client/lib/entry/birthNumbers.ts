import { TEXT_FIELDS } from '@/lib/db';
import type { EntryFields } from '@shared/entry';
import { hasBirthNumber, removeBirthNumbers } from '@shared/redaction';

type TextField = (typeof TEXT_FIELDS)[number];

export function listFieldsWithBirthNumber(fields: EntryFields): TextField[] {
  return TEXT_FIELDS.filter((name) => hasBirthNumber(fields[name] ?? ''));
}

export function removeEntryBirthNumbers(fields: EntryFields): EntryFields {
  const redactedFields = { ...fields };
  for (const name of TEXT_FIELDS) {
    const text = fields[name];
    if (text !== null) redactedFields[name] = removeBirthNumbers(text);
  }
  return redactedFields;
}
