import { z } from 'zod';
import {
  liveEntryWriteSchema,
  liveMilestoneWriteSchema,
  tombstoneWriteSchema,
  type EntryWrite,
  type MilestoneWrite,
  type RecordType,
  type SyncEnvelope,
  type SyncRejection,
} from '@shared/api';
import { getLatestDateOnEarth } from '@shared/date';
import { ENTRY_DEFAULTS, createEntryDateSchema } from '@shared/entry';
import { MILESTONE_DEFAULTS } from '@shared/milestone';
import { badgeSchema, type Badge } from '@shared/progress';

export type RecordWrite = EntryWrite | MilestoneWrite;

export interface ValidatedRequest extends Omit<SyncEnvelope, 'entries' | 'milestones' | 'badges'> {
  writes: { type: RecordType; write: RecordWrite }[];
  badges: Badge[];
  rejected: SyncRejection[];
}

type UnvalidatedRecord = { id?: unknown; deletedAt?: unknown } | null;

function createRejection(
  recordType: SyncRejection['recordType'],
  record: UnvalidatedRecord,
  { issues: [issue] }: z.ZodError,
): SyncRejection {
  return {
    id: typeof record?.id === 'string' ? record.id : null,
    recordType,
    code: 'invalid_request',
    field: issue?.path[0]?.toString() ?? null,
    reason: issue?.message ?? 'Invalid input',
  };
}

function parseRecords<Output>(
  recordType: SyncRejection['recordType'],
  records: unknown[],
  selectSchema: (record: UnvalidatedRecord) => z.ZodType<Output>,
): { accepted: Output[]; rejected: SyncRejection[] } {
  const accepted: Output[] = [];
  const rejected: SyncRejection[] = [];
  for (const record of records as UnvalidatedRecord[]) {
    const result = selectSchema(record).safeParse(record);
    if (result.success) accepted.push(result.data);
    else rejected.push(createRejection(recordType, record, result.error));
  }
  return { accepted, rejected };
}

function parseWrites(
  type: RecordType,
  records: unknown[],
  liveSchema: z.ZodType<RecordWrite>,
): Pick<ValidatedRequest, 'writes' | 'rejected'> {
  const { accepted, rejected } = parseRecords<RecordWrite>(type, records, (record) =>
    record?.deletedAt ? tombstoneWriteSchema : liveSchema,
  );
  return { writes: accepted.map((write) => ({ type, write })), rejected };
}

/** Lets null clear every optional field: a list, flag or count returns to its value in `defaults`. */
function createClearableSchema<Write>(
  schema: z.ZodType<Write>,
  defaults: object,
): z.ZodType<Write> {
  const defaultEntries = Object.entries(defaults);
  return z.preprocess((record: Record<string, unknown> | null) => {
    const clearedFields = defaultEntries.filter(([field]) => record?.[field] === null);
    return clearedFields.length > 0 ? { ...record, ...Object.fromEntries(clearedFields) } : record;
  }, schema);
}

/** Returns a function that validates each record of a request on its own. */
export function createRecordValidator(
  getNow: () => Date,
): (envelope: SyncEnvelope) => ValidatedRequest {
  const date = createEntryDateSchema(() => getLatestDateOnEarth(getNow()));
  const entryWriteSchema = createClearableSchema(
    liveEntryWriteSchema.extend({ date }),
    ENTRY_DEFAULTS,
  );
  const milestoneWriteSchema = createClearableSchema(liveMilestoneWriteSchema, MILESTONE_DEFAULTS);
  return (envelope) => {
    const entries = parseWrites('entry', envelope.entries, entryWriteSchema);
    const milestones = parseWrites('milestone', envelope.milestones, milestoneWriteSchema);
    const badges = parseRecords('badge', envelope.badges, () => badgeSchema);
    return {
      ...envelope,
      writes: [...entries.writes, ...milestones.writes],
      badges: badges.accepted,
      rejected: [...entries.rejected, ...milestones.rejected, ...badges.rejected],
    };
  };
}
