import type { Conflict, DataExport, RecordType } from '@shared/api';
import type { Entry } from '@shared/entry';
import type { Milestone } from '@shared/milestone';
import { getBadgeKey, type Badge } from '@shared/progress';
import type { DeviceChanges, RowChange } from './readAccount';

interface MergedRecords<Live> {
  records: Live[];
  /** Pending edits that lose to the server's version, as the next sync would store them. */
  conflicts: Conflict[];
}

/** Keeps the first item for each key. */
function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const keys = new Set<string>();
  return items.filter((item) => !keys.has(getKey(item)) && keys.add(getKey(item)));
}

/** The union of both sides. For a record that both know, the later edit or deletion wins. */
function mergeRecords<Live extends Entry | Milestone>(
  recordType: RecordType,
  deviceRecords: Live[],
  serverRecords: Live[],
  changes: RowChange[],
): MergedRecords<Live> {
  const recordsById = new Map(deviceRecords.map((record) => [record.id, record]));
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const conflicts: Conflict[] = [];
  for (const serverRecord of serverRecords) {
    const { id, updatedAt } = serverRecord;
    const deviceRecord = recordsById.get(id);
    const change = changesById.get(id);
    const deviceVersion = change ?? deviceRecord;
    if (deviceVersion && Date.parse(deviceVersion.updatedAt) >= Date.parse(updatedAt)) continue;
    recordsById.set(id, serverRecord);
    if (deviceRecord && change) {
      const record = { ...deviceRecord, revision: change.revision, deletedAt: null };
      conflicts.push({ id, recordType, recordId: id, record, resolvedAt: null } as Conflict);
    }
  }
  return { records: [...recordsById.values()], conflicts };
}

function mergeBadges(badges: Badge[]): Badge[] {
  return removeDuplicates(
    badges.sort((left, right) => Date.parse(left.earnedAt) - Date.parse(right.earnedAt)),
    getBadgeKey,
  );
}

export function mergeExports(
  device: DataExport,
  server: DataExport,
  changes: DeviceChanges,
): DataExport {
  const entries = mergeRecords('entry', device.entries, server.entries, changes.entries);
  const milestones = mergeRecords(
    'milestone',
    device.milestones,
    server.milestones,
    changes.milestones,
  );
  const pendingProfile = changes.profileFields.map((field) => [field, device.user[field]]);
  const conflicts = [server, device, entries, milestones]
    .flatMap((source) => source.conflicts)
    .filter(({ id }) => !changes.resolvedConflictIds.includes(id));
  return {
    ...device,
    user: { ...server.user, ...Object.fromEntries(pendingProfile) },
    entitlement: server.entitlement,
    usage: server.usage,
    badges: mergeBadges([...server.badges, ...device.badges]),
    conflicts: removeDuplicates(conflicts, ({ id }) => id),
    milestones: milestones.records,
    entries: entries.records,
  };
}
