import { z } from 'zod';
import { ROLES, TEXT_LIMITS, roleSchema } from '@shared/entry';
import {
  createRequiredTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from '@shared/validation';

export const MILESTONE_TYPES = ['curriculum', 'requirement', 'portfolio'] as const;
export type MilestoneType = (typeof MILESTONE_TYPES)[number];

const MAX_TARGET_COUNT = 10_000;
export const MAX_MILESTONE_NAME_LENGTH = 200;
export const MAX_KEYWORD_COUNT = 100;

const keywordsSchema = z
  .array(createRequiredTextSchema(TEXT_LIMITS.procedure))
  .max(MAX_KEYWORD_COUNT, 'too_many_items');

/** The fields that decide which entries match. */
const milestoneRulesSchema = z.object({
  /** Match anywhere in the procedure, ignoring case and accents. */
  keywords: keywordsSchema,
  /** Match only at word boundaries: `OS` must not match "laparoskopie". */
  wholeWordKeywords: keywordsSchema,
  /** Each cancels the listed procedure that it describes; with a leading `!`, the whole entry. */
  excludedKeywords: keywordsSchema,
  matchesAnyProcedure: z.boolean(),
  roles: z.array(roleSchema).min(1, 'role_required').max(ROLES.length, 'too_many_items'),
});
export type MilestoneRules = z.infer<typeof milestoneRulesSchema>;

/** The fields that the user edits. */
export const milestoneFieldsSchema = milestoneRulesSchema.extend({
  name: createRequiredTextSchema(MAX_MILESTONE_NAME_LENGTH),
  type: z.enum(MILESTONE_TYPES),
  targetCount: z
    .int('invalid_target_count')
    .min(1, 'invalid_target_count')
    .max(MAX_TARGET_COUNT, 'invalid_target_count'),
  /** Cases recorded outside the app, such as in a paper logbook. */
  initialCount: z
    .int('invalid_initial_count')
    .min(0, 'invalid_initial_count')
    .max(MAX_TARGET_COUNT, 'invalid_initial_count'),
  dueDate: localDateSchema.nullable(),
});
export type MilestoneFields = z.infer<typeof milestoneFieldsSchema>;

export const milestoneSchema = milestoneFieldsSchema.extend({
  id: idSchema,
  /** Absent in older exports and in the replies of an older server. */
  excludedKeywords: keywordsSchema.default([]),
  /** Derived on each device; it never causes a sync conflict. */
  completedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Milestone = z.infer<typeof milestoneSchema>;

/** The value of each optional milestone field when it is not given. */
export const MILESTONE_DEFAULTS = {
  keywords: [],
  wholeWordKeywords: [],
  excludedKeywords: [],
  matchesAnyProcedure: false,
  initialCount: 0,
  dueDate: null,
  completedAt: null,
} satisfies Partial<Milestone>;
