import { isDeepStrictEqual } from 'node:util';
import { CONTENT_FIELDS_BY_TYPE, type RecordType, type Tombstone } from '@shared/api';
import { ENTRY_DEFAULTS } from '@shared/entry';
import { MILESTONE_DEFAULTS } from '@shared/milestone';
import type { RecordVersion } from './storedRecords';
import type { RecordWrite } from './validateRecords';

const DEFAULTS_BY_TYPE = { entry: ENTRY_DEFAULTS, milestone: MILESTONE_DEFAULTS };

/** Returns the complete version that `write` describes. Omitted fields come from `stored`. */
export function createVersion(
  type: RecordType,
  { baseRevision, ...fields }: RecordWrite,
  stored: RecordVersion | undefined,
  revision: number,
): RecordVersion {
  if (!fields.deletedAt) {
    const defaults = DEFAULTS_BY_TYPE[type];
    return { ...defaults, ...stored, ...fields, deletedAt: null, revision } as RecordVersion;
  }
  const retained: Pick<Tombstone, 'createdAt' | 'createdLocalDate' | 'source'> = stored ?? {};
  return {
    ...fields,
    createdAt: fields.createdAt ?? retained.createdAt,
    createdLocalDate: fields.createdLocalDate ?? retained.createdLocalDate,
    source: fields.source ?? retained.source,
    revision,
  };
}

/** Two tombstones have the same content, since neither has a content field. */
export function hasSameContent(
  type: RecordType,
  left: Record<string, unknown>,
  right: Record<string, unknown>,
): boolean {
  return CONTENT_FIELDS_BY_TYPE[type].every((field) =>
    isDeepStrictEqual(left[field], right[field]),
  );
}
