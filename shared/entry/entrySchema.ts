import { z } from 'zod';
import type { LocalDate } from '@shared/date';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from '@shared/validation';

export const ROLES = ['operator', 'first_assist', 'assist', 'observer'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const ENTRY_SOURCES = ['scan', 'voice', 'manual', 'import'] as const;
export const entrySourceSchema = z.enum(ENTRY_SOURCES);
export type EntrySource = z.infer<typeof entrySourceSchema>;

export const EARLIEST_ENTRY_DATE: LocalDate = '1950-01-01';
export const MAX_DURATION_MIN = 1440;
export const TEXT_LIMITS = { procedure: 200, diagnosis: 500, name: 120, setting: 120, notes: 5000 };
const MAX_MILESTONE_ID_COUNT = 500;

const entryDateSchema = localDateSchema.refine(
  (date) => date >= EARLIEST_ENTRY_DATE,
  'date_too_early',
);

/** Returns the entry date rule with its upper bound, which `getLatestDate` gives at parse time. */
export function createEntryDateSchema(getLatestDate: () => LocalDate): z.ZodISODate {
  return entryDateSchema.refine((date) => date <= getLatestDate(), 'date_in_future');
}

export const durationSchema = z
  .int('invalid_duration')
  .min(1, 'invalid_duration')
  .max(MAX_DURATION_MIN, 'invalid_duration');

const milestoneIdsSchema = z.array(idSchema).max(MAX_MILESTONE_ID_COUNT, 'too_many_items');

/** The fields that the user edits. New input also needs `createEntryDateSchema`. */
export const entryFieldsSchema = z.object({
  date: entryDateSchema,
  procedure: createRequiredTextSchema(TEXT_LIMITS.procedure),
  diagnosis: createOptionalTextSchema(TEXT_LIMITS.diagnosis),
  role: roleSchema,
  operatorName: createOptionalTextSchema(TEXT_LIMITS.name),
  supervisorName: createOptionalTextSchema(TEXT_LIMITS.name),
  durationMin: durationSchema.nullable(),
  setting: createOptionalTextSchema(TEXT_LIMITS.setting),
  notes: createOptionalTextSchema(TEXT_LIMITS.notes),
  /** Manual tags. */
  milestoneIds: milestoneIdsSchema,
  /** Automatic matches that the user removed. */
  excludedMilestoneIds: milestoneIdsSchema,
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

export const entrySchema = entryFieldsSchema.extend({
  id: idSchema,
  source: entrySourceSchema,
  /** Names of the fields whose saved value came from a draft. */
  aiFields: z.array(z.string().max(40)).max(20),
  /** The device's calendar day at the first save. Streaks run on it. */
  createdLocalDate: localDateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Entry = z.infer<typeof entrySchema>;

/** The value of each optional entry field when it is not given. */
export const ENTRY_DEFAULTS = {
  diagnosis: null,
  operatorName: null,
  supervisorName: null,
  durationMin: null,
  setting: null,
  notes: null,
  milestoneIds: [],
  excludedMilestoneIds: [],
  aiFields: [],
} satisfies Partial<Entry>;
