import { z } from 'zod';
import { entitlementSchema, usageSchema } from '@shared/billing';
import { ENTRY_DEFAULTS, entryFieldsSchema, entrySchema, entrySourceSchema } from '@shared/entry';
import { MILESTONE_DEFAULTS, milestoneFieldsSchema, milestoneSchema } from '@shared/milestone';
import { profileSchema } from '@shared/profile';
import { badgeSchema, progressSchema } from '@shared/progress';
import { countSchema, idSchema, localDateSchema, timestampSchema } from '@shared/validation';

/** The most entries and milestones, together, in one request or reply. */
export const MAX_SYNC_RECORD_COUNT = 500;

const RECORD_TYPES = ['entry', 'milestone'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** The fields that the user edits. Timestamps and derived values never cause a conflict. */
export const CONTENT_FIELDS_BY_TYPE = {
  entry: entryFieldsSchema.keyof().options,
  milestone: milestoneFieldsSchema.keyof().options,
};

function createKeyMask<Key extends string>(defaults: Record<Key, unknown>): Record<Key, true> {
  return Object.fromEntries(Object.keys(defaults).map((key) => [key, true])) as Record<Key, true>;
}

/** A deleted record. An entry keeps `createdLocalDate` and `source`, on which streaks depend. */
const tombstoneSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema,
  createdAt: timestampSchema.nullish(),
  createdLocalDate: localDateSchema.nullish(),
  source: entrySourceSchema.nullish(),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

// Writes go from a device to the server. An omitted optional field keeps its stored value.

const liveWriteShape = { baseRevision: countSchema, deletedAt: z.null().optional() };
export const tombstoneWriteSchema = tombstoneSchema.extend({ baseRevision: countSchema });
export const liveEntryWriteSchema = entrySchema
  .partial(createKeyMask(ENTRY_DEFAULTS))
  .extend(liveWriteShape);
export const liveMilestoneWriteSchema = milestoneSchema
  // The default would overwrite the stored list when a write omits the field.
  .extend({ excludedKeywords: milestoneFieldsSchema.shape.excludedKeywords })
  .partial(createKeyMask(MILESTONE_DEFAULTS))
  .extend(liveWriteShape);
type TombstoneWrite = z.infer<typeof tombstoneWriteSchema>;
export type EntryWrite = z.infer<typeof liveEntryWriteSchema> | TombstoneWrite;
export type MilestoneWrite = z.infer<typeof liveMilestoneWriteSchema> | TombstoneWrite;

// Records go from the server to a device, complete.

const liveRecordShape = { revision: countSchema, deletedAt: z.null() };
const tombstoneRecordSchema = tombstoneSchema.extend({ revision: countSchema });
const entryRecordSchema = z.union([entrySchema.extend(liveRecordShape), tombstoneRecordSchema]);
const milestoneRecordSchema = z.union([
  milestoneSchema.extend(liveRecordShape),
  tombstoneRecordSchema,
]);
export type EntryRecord = z.infer<typeof entryRecordSchema>;
export type MilestoneRecord = z.infer<typeof milestoneRecordSchema>;

const conflictShape = { id: idSchema, recordId: idSchema, resolvedAt: timestampSchema.nullable() };

/** `record` is the losing version, and null once the conflict is resolved. */
export const conflictSchema = z.discriminatedUnion('recordType', [
  z.object({
    ...conflictShape,
    recordType: z.literal('entry'),
    record: entryRecordSchema.nullable(),
  }),
  z.object({
    ...conflictShape,
    recordType: z.literal('milestone'),
    record: milestoneRecordSchema.nullable(),
  }),
]);
export type Conflict = z.infer<typeof conflictSchema>;

/** The time of the last change, by profile field name. A missing time means the server's now. */
const changedAtSchema = z.record(z.string().max(40), timestampSchema);

const profilePatchSchema = profileSchema.extend({ changedAt: changedAtSchema }).partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

// The elements are validated one by one, so that an invalid record is rejected alone.
const unvalidatedRecordsSchema = z.array(z.unknown()).max(MAX_SYNC_RECORD_COUNT).default([]);

export const syncEnvelopeSchema = z
  .object({
    deviceId: idSchema,
    cursor: countSchema,
    syncEpoch: idSchema.nullish(),
    /** Asks for a smaller page, on a connection where a full one times out. */
    maxPageBytes: z.int().positive().optional(),
    entries: unvalidatedRecordsSchema,
    milestones: unvalidatedRecordsSchema,
    badges: unvalidatedRecordsSchema,
    resolvedConflictIds: z.array(idSchema).max(MAX_SYNC_RECORD_COUNT).default([]),
    profile: profilePatchSchema.default({}),
    progress: progressSchema.partial().default({}),
  })
  .refine(
    ({ entries, milestones }) => entries.length + milestones.length <= MAX_SYNC_RECORD_COUNT,
    {
      path: ['entries'],
      error: `Too big: expected entries and milestones to have <=${MAX_SYNC_RECORD_COUNT} items together`,
    },
  );
export type SyncEnvelope = z.infer<typeof syncEnvelopeSchema>;

export interface SyncRequest extends z.input<typeof syncEnvelopeSchema> {
  entries?: EntryWrite[];
  milestones?: MilestoneWrite[];
  badges?: z.input<typeof badgeSchema>[];
}

const syncResultSchema = z.object({
  id: idSchema,
  recordType: z.enum(RECORD_TYPES),
  outcome: z.enum(['applied', 'replayed', 'superseded']),
  /** The current version on the server. */
  record: z.union([entryRecordSchema, milestoneRecordSchema]),
});
export type SyncResult = z.infer<typeof syncResultSchema>;

const syncRejectionSchema = z.object({
  id: z.string().nullable(),
  recordType: z.enum([...RECORD_TYPES, 'badge']),
  code: z.string(),
  field: z.string().nullable(),
  /** A ValidationCode when the field has one, otherwise a technical message. */
  reason: z.string(),
});
export type SyncRejection = z.infer<typeof syncRejectionSchema>;

export const syncReplySchema = z.object({
  cursor: countSchema,
  hasMore: z.boolean(),
  /** The account's newest revision; `cursor / latestRevision` is the progress of a first sync. */
  latestRevision: countSchema,
  syncEpoch: idSchema,
  results: z.array(syncResultSchema),
  entries: z.array(entryRecordSchema),
  milestones: z.array(milestoneRecordSchema),
  badges: z.array(badgeSchema),
  conflicts: z.array(conflictSchema),
  rejected: z.array(syncRejectionSchema),
  profile: profileSchema.extend({ changedAt: changedAtSchema }),
  progress: progressSchema.partial(),
  usage: usageSchema,
  entitlement: entitlementSchema,
});
export type SyncReply = z.infer<typeof syncReplySchema>;
