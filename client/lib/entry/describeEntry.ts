import type { TFunction } from 'i18next';
import type { Formatters } from '@/lib/format/formatters';
import type { EntryFields } from '@shared/entry';

/** The fields that have a label and an input, in display order. */
export const ENTRY_FIELD_NAMES = [
  'procedure',
  'date',
  'role',
  'durationMin',
  'diagnosis',
  'operatorName',
  'supervisorName',
  'setting',
  'notes',
] as const;
export type EntryFieldName = (typeof ENTRY_FIELD_NAMES)[number];

export interface FieldDescription {
  name: EntryFieldName;
  label: string;
  /** Null when the field is empty. */
  value: string | null;
}

/** Returns every field of `entry` as a translated label and a formatted value. */
export function describeEntryFields(
  t: TFunction,
  { formatLongDate, formatDuration }: Formatters,
  entry: EntryFields,
): FieldDescription[] {
  const values = {
    ...entry,
    date: formatLongDate(entry.date),
    role: t(`common.roles.${entry.role}`),
    durationMin: entry.durationMin === null ? null : formatDuration(entry.durationMin),
  };
  return ENTRY_FIELD_NAMES.map((name) => ({
    name,
    label: t(`entry.fields.${name}`),
    value: values[name],
  }));
}
