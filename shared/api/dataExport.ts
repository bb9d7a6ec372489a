import { z } from 'zod';
import { entitlementSchema, usageSchema } from '@shared/billing';
import { entrySchema, roleSchema } from '@shared/entry';
import { milestoneSchema } from '@shared/milestone';
import { userSchema } from '@shared/profile';
import { badgeSchema, progressSchema } from '@shared/progress';
import { idSchema, localDateSchema, timestampSchema } from '@shared/validation';
import { conflictSchema } from './sync';

export const EXPORT_FORMAT_VERSION = 1;

/** The members that every JSON export has. */
const logbookExportSchema = z.object({
  formatVersion: z.literal(EXPORT_FORMAT_VERSION),
  exportedAt: timestampSchema,
  notice: z.string(),
  entries: z.array(entrySchema),
  milestones: z.array(milestoneSchema),
});
export type LogbookExport = z.infer<typeof logbookExportSchema>;

/** The reply of `GET /export`. It holds live records and unresolved conflicts. */
export const dataExportSchema = logbookExportSchema.extend({
  user: userSchema,
  badges: z.array(badgeSchema),
  progress: progressSchema.partial(),
  usage: z.array(usageSchema),
  entitlement: entitlementSchema,
  conflicts: z.array(conflictSchema),
});
export type DataExport = z.infer<typeof dataExportSchema>;

const fileShape = {
  origin: z.enum(['server_and_device', 'device']),
  /** Tells a human reader why the file may lack records. */
  warning: z.string().nullable(),
};

/** The file with all personal data. */
export const fullExportFileSchema = dataExportSchema.extend({
  ...fileShape,
  scope: z.literal('all'),
});
export type FullExportFile = z.infer<typeof fullExportFileSchema>;

/** The file with the entries that match `filter`, and no account data. */
export const filteredExportFileSchema = logbookExportSchema.extend({
  ...fileShape,
  scope: z.literal('filtered'),
  filter: z.object({
    startDate: localDateSchema.nullable(),
    endDate: localDateSchema.nullable(),
    roles: z.array(roleSchema),
    milestoneId: idSchema.nullable(),
  }),
});
export type FilteredExportFile = z.infer<typeof filteredExportFileSchema>;
