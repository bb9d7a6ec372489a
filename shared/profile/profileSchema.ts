import { z } from 'zod';
import { TEXT_LIMITS, roleSchema } from '@shared/entry';
import { createOptionalTextSchema, idSchema, timestampSchema } from '@shared/validation';

export const LOCALES = ['sk', 'cs', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export const STAGES = ['trainee', 'specialist'] as const;

/** Increment when the notice, terms or privacy notice changes: every user then accepts again. */
export const TERMS_VERSION = 1;

export const profileSchema = z.object({
  locale: localeSchema,
  /** A specialty id from the catalog, or the user's free text. */
  specialty: createOptionalTextSchema(TEXT_LIMITS.name),
  stage: z.enum(STAGES).nullable(),
  displayName: createOptionalTextSchema(TEXT_LIMITS.name),
  workplace: createOptionalTextSchema(TEXT_LIMITS.setting),
  defaultRole: roleSchema,
  termsAcceptedAt: timestampSchema.nullable(),
  termsVersion: z.int().min(0).nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const PROFILE_DEFAULTS: Profile = {
  locale: 'en',
  specialty: null,
  stage: null,
  displayName: null,
  workplace: null,
  defaultRole: 'assist',
  termsAcceptedAt: null,
  termsVersion: null,
};

export const userSchema = profileSchema.extend({
  id: idSchema,
  authSubject: z.string(),
  email: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
