import { randomUUID } from 'node:crypto';
import { v5 as createNameBasedId } from 'uuid';
import type { Conflict, SyncResult } from '@shared/api';
import type { Badge } from '@shared/progress';
import type { ChangeSet } from './ChangeSet';
import { decideWrite, type WriteDecision } from './decideWrite';
import { createVersion } from './recordVersions';
import type { RecordKey } from './storedRecords';
import { isLater } from './timestamps';
import type { ValidatedRequest } from './validateRecords';

const ID_NAMESPACE = '8f0d5c0e-4c0b-4b6f-9a57-3f6f1d2c7b41';

function getBadgeId({ code, milestoneId }: Badge): string {
  return createNameBasedId(JSON.stringify([code, milestoneId]), ID_NAMESPACE);
}

/** Returns the keys of the stored records that `applyChanges` reads. */
export function listTargetKeys(request: ValidatedRequest): RecordKey[] {
  return [
    ...request.writes.map(({ type, write }) => ({ type, id: write.id })),
    ...request.badges.map((badge): RecordKey => ({ type: 'badge', id: getBadgeId(badge) })),
    ...request.resolvedConflictIds.map((id): RecordKey => ({ type: 'conflict', id })),
  ];
}

function applyWrite(
  changes: ChangeSet,
  deviceId: string,
  { type, write }: ValidatedRequest['writes'][number],
): SyncResult {
  const { id, baseRevision } = write;
  const stored = changes.getValue(type, id);

  function decideAtNextRevision(): WriteDecision {
    const version = createVersion(type, write, stored?.current, changes.nextRevision);
    return decideWrite(stored, { type, deviceId, baseRevision, version });
  }

  const decision = decideAtNextRevision();
  const { losingVersion } = decision;
  if (losingVersion) {
    const conflict = {
      id: randomUUID(),
      recordType: type,
      recordId: id,
      record: losingVersion,
      resolvedAt: null,
    };
    changes.setValue('conflict', conflict.id, conflict as Conflict);
  }
  // The winner's revision follows the copy's, so that a device has pulled the copy of its version
  // by the time it replaces that version.
  const { outcome, state } = losingVersion ? decideAtNextRevision() : decision;
  if (outcome !== 'replayed') changes.setValue(type, id, state, state.current.revision);
  return { id, recordType: type, outcome, record: state.current };
}

function mergeBadge(changes: ChangeSet, badge: Badge): void {
  const id = getBadgeId(badge);
  const stored = changes.getValue('badge', id);
  if (stored && !isLater(stored.earnedAt, badge.earnedAt)) return;
  const milestoneName = badge.milestoneName ?? stored?.milestoneName ?? null;
  changes.setValue('badge', id, { ...badge, milestoneName });
}

/** Ignores an unknown `id`, which a device holds after the server was restored from a backup. */
function resolveConflict(changes: ChangeSet, id: string, now: string): void {
  const conflict = changes.getValue('conflict', id);
  if (conflict?.resolvedAt !== null) return;
  changes.setValue('conflict', id, { ...conflict, record: null, resolvedAt: now });
}

/** Applies the records of `request` to `changes`, and returns one result per write. */
export function applyChanges(
  changes: ChangeSet,
  request: ValidatedRequest,
  now: string,
): SyncResult[] {
  const results = request.writes.map((write) => applyWrite(changes, request.deviceId, write));
  for (const badge of request.badges) mergeBadge(changes, badge);
  for (const id of request.resolvedConflictIds) resolveConflict(changes, id, now);
  return results;
}
