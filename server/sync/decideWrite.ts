import type { RecordType, SyncResult } from '@shared/api';
import { hasSameContent } from './recordVersions';
import type { RecordState, RecordVersion } from './storedRecords';
import { isLater } from './timestamps';

interface IncomingWrite {
  type: RecordType;
  deviceId: string;
  baseRevision: number;
  /** Complete, and with the revision that it gets if it is applied. */
  version: RecordVersion;
}

export interface WriteDecision {
  outcome: SyncResult['outcome'];
  /** The record's state after the write. */
  state: RecordState;
  /** The version to keep as a conflict copy. */
  losingVersion?: RecordVersion;
}

/** Decides one write to an entry or milestone. `stored` is undefined for a new record. */
export function decideWrite(stored: RecordState | undefined, write: IncomingWrite): WriteDecision {
  const { type, deviceId, baseRevision, version } = write;
  const updatedAtByDeviceId = { ...stored?.updatedAtByDeviceId, [deviceId]: version.updatedAt };
  const overwrittenState: RecordState = {
    current: version,
    contentRevision: version.revision,
    writerDeviceIds: [deviceId],
    updatedAtByDeviceId,
  };
  if (!stored) return { outcome: 'applied', state: overwrittenState };

  const lastUpdatedAt = stored.updatedAtByDeviceId[deviceId];
  if (lastUpdatedAt && !isLater(version.updatedAt, lastUpdatedAt)) {
    return { outcome: 'replayed', state: stored };
  }

  const isNewer = isLater(version.updatedAt, stored.current.updatedAt);
  const isBaseCurrent =
    baseRevision >= stored.contentRevision && baseRevision <= stored.current.revision;
  if (hasSameContent(type, version, stored.current)) {
    const state: RecordState = {
      current:
        isNewer || isBaseCurrent ? version : { ...stored.current, revision: version.revision },
      contentRevision: stored.contentRevision,
      writerDeviceIds: [...new Set([...stored.writerDeviceIds, deviceId])],
      updatedAtByDeviceId,
    };
    return { outcome: 'applied', state };
  }

  if (isBaseCurrent || stored.writerDeviceIds.includes(deviceId)) {
    return { outcome: 'applied', state: overwrittenState };
  }

  return isNewer
    ? { outcome: 'applied', state: overwrittenState, losingVersion: stored.current }
    : { outcome: 'superseded', state: { ...stored, updatedAtByDeviceId }, losingVersion: version };
}
