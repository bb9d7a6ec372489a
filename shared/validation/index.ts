import { z } from 'zod';

/** The `message` of a zod issue on a user-editable field. The app translates it. */
export const VALIDATION_CODES = [
  'required',
  'too_long',
  'too_many_items',
  'invalid_date',
  'date_in_future',
  'date_too_early',
  'invalid_duration',
  'invalid_target_count',
  'invalid_initial_count',
  'role_required',
  'invalid_email',
] as const;
export type ValidationCode = (typeof VALIDATION_CODES)[number];

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
export const localDateSchema = z.iso.date({ error: 'invalid_date', abort: true });
export const countSchema = z.int().min(0);

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return z.string('required').trim().min(1, 'required').max(maxLength, 'too_long');
}

/** Returns a schema for trimmed text up to `maxLength`, where blank text becomes null. */
export function createOptionalTextSchema(maxLength: number): z.ZodNullable<z.ZodString> {
  return z
    .string()
    .trim()
    .max(maxLength, 'too_long')
    .nullable()
    .overwrite((text) => text || null);
}
