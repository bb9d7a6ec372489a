import { z } from 'zod';
import { MAX_MILESTONE_NAME_LENGTH } from '@shared/milestone';
import { countSchema, idSchema, localDateSchema, timestampSchema } from '@shared/validation';

export const progressSchema = z.object({
  xp: countSchema,
  level: z.int().min(1),
  currentStreak: countSchema,
  bestStreak: countSchema,
  lastEntryDay: localDateSchema.nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

/** Unique by `code` and `milestoneId`. */
export const badgeSchema = z.object({
  code: z.string().min(1).max(64),
  earnedAt: timestampSchema,
  milestoneId: idSchema.nullable().default(null),
  /** The milestone's name when the badge was earned; the badge outlives the milestone. */
  milestoneName: z.string().max(MAX_MILESTONE_NAME_LENGTH).nullable().default(null),
});
export type Badge = z.infer<typeof badgeSchema>;
