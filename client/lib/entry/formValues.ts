import { z } from 'zod';
import { formatDuration } from '@/lib/format/formatters';
import { getLatestDateOnEarth, getToday, parseDuration, type LocalDate } from '@shared/date';
import {
  createEntryDateSchema,
  entryFieldsSchema,
  roleSchema,
  type EntryFields,
} from '@shared/entry';
import { idSchema } from '@shared/validation';

/** The state of the inputs, valid or not. An empty input is an empty string. */
export const formValuesSchema = z.object({
  procedure: z.string(),
  date: z.string(),
  durationMin: z.string(),
  role: roleSchema,
  diagnosis: z.string(),
  operatorName: z.string(),
  supervisorName: z.string(),
  setting: z.string(),
  notes: z.string(),
  milestoneIds: z.array(idSchema),
  excludedMilestoneIds: z.array(idSchema),
});
export type EntryFormValues = z.infer<typeof formValuesSchema>;

export function createFormValues(
  fields: Partial<EntryFields> & Pick<EntryFields, 'role'>,
): EntryFormValues {
  return {
    procedure: fields.procedure ?? '',
    date: fields.date ?? '',
    durationMin: fields.durationMin ? formatDuration(fields.durationMin) : '',
    role: fields.role,
    diagnosis: fields.diagnosis ?? '',
    operatorName: fields.operatorName ?? '',
    supervisorName: fields.supervisorName ?? '',
    setting: fields.setting ?? '',
    notes: fields.notes ?? '',
    milestoneIds: fields.milestoneIds ?? [],
    excludedMilestoneIds: fields.excludedMilestoneIds ?? [],
  };
}

/** Returns `text` as "1 h 30 min", which shows how it was parsed. Other text is unchanged. */
export function normalizeDurationText(text: string): string {
  const durationMin = parseDuration(text);
  return durationMin ? formatDuration(durationMin) : text;
}

/** Returns NaN, which the duration schema rejects, when `text` cannot be parsed. */
function parseOptionalDuration(text: string): number | null {
  return text.trim() === '' ? null : (parseDuration(text) ?? NaN);
}

/** An entry that was saved in a time zone further east can be dated after the device's today. */
function getLatestDate(originalDate: LocalDate | undefined): LocalDate {
  const today = getToday();
  if (originalDate === undefined || originalDate <= today) return today;
  return originalDate <= getLatestDateOnEarth(new Date()) ? originalDate : today;
}

/** `originalDate` is the stored date of the entry that the form edits. */
export function createFormSchema(
  originalDate?: LocalDate,
): z.ZodType<EntryFields, EntryFormValues> {
  const date = createEntryDateSchema(() => getLatestDate(originalDate));
  return formValuesSchema
    .transform((values): EntryFields => ({
      ...values,
      durationMin: parseOptionalDuration(values.durationMin),
    }))
    .pipe(entryFieldsSchema.extend({ date }));
}
