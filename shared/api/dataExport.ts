import { z } from 'zod';
import { entitlementSchema, usageSchema } from '@shared/billing';
import { entrySchema } from '@shared/entry';
import { milestoneSchema } from '@shared/milestone';
import { userSchema } from '@shared/profile';
import { badgeSchema, progressSchema } from '@shared/progress';
import { timestampSchema } from '@shared/validation';
import { conflictSchema } from './sync';

export const EXPORT_FORMAT_VERSION = 1;

/** The reply of `GET /export`. It holds live records and unresolved conflicts. */
export const dataExportSchema = z.object({
  formatVersion: z.literal(EXPORT_FORMAT_VERSION),
  exportedAt: timestampSchema,
  notice: z.string(),
  user: userSchema,
  entries: z.array(entrySchema),
  milestones: z.array(milestoneSchema),
  badges: z.array(badgeSchema),
  progress: progressSchema.partial(),
  usage: z.array(usageSchema),
  entitlement: entitlementSchema,
  conflicts: z.array(conflictSchema),
});
export type DataExport = z.infer<typeof dataExportSchema>;
