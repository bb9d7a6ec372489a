import { DEMO_EMAIL } from '@dev/demoEmail';
import { createDemoLogbook } from '@dev/sampleData';
import { createTimestamp } from '@dev/sampleData/sampleDates';
import { createSession, revokeSession, verifyAccessToken } from '@server/auth/sessions';
import type { AppDependencies } from '@server/dependencies';
import { createSyncService } from '@server/sync/syncService';
import { syncEnvelopeSchema, type SyncReply, type SyncRequest } from '@shared/api';
import { toLocalDate } from '@shared/date';
import { setEntitlementState } from './devEntitlement';

const SEED_DEVICE_ID = '5eed0000-0000-4000-8000-000000000000';

type SendSync = (request: Partial<SyncRequest>) => Promise<SyncReply>;

async function pullRevisions(sendSync: SendSync): Promise<Map<string, number>> {
  const revisionById = new Map<string, number>();
  let reply: SyncReply | undefined;
  do {
    reply = await sendSync({ cursor: reply?.cursor ?? 0 });
    for (const { id, revision } of [...reply.entries, ...reply.milestones]) {
      revisionById.set(id, revision);
    }
  } while (reply.hasMore);
  return revisionById;
}

/**
 * Uploads the sample logbook as a device would. On a later day it overwrites the sample records,
 * so that they end today again; on the same day the upload is a replay. Added records stay.
 */
export async function seedDemoAccount(dependencies: AppDependencies): Promise<void> {
  const { accessToken, refreshToken, user } = await createSession(dependencies, DEMO_EMAIL);
  const sessionKey = await verifyAccessToken(dependencies, accessToken);
  const { syncAccount } = createSyncService(dependencies);
  const sendSync: SendSync = (request) =>
    syncAccount(
      sessionKey,
      syncEnvelopeSchema.parse({ deviceId: SEED_DEVICE_ID, cursor: 0, ...request }),
    );

  const today = toLocalDate(dependencies.getNow());
  const { profile, entries, milestones, badges } = createDemoLogbook(today);
  const revisionById = await pullRevisions(sendSync);
  const toWrite = <Sample extends { id: string }>(
    sample: Sample,
  ): Sample & { baseRevision: number } => ({
    ...sample,
    baseRevision: revisionById.get(sample.id) ?? 0,
    updatedAt: createTimestamp(today, today, entries.length),
  });
  const isNewAccount = revisionById.size === 0;
  const { rejected } = await sendSync({
    entries: entries.map(toWrite),
    milestones: milestones.map(toWrite),
    badges,
    profile: isNewAccount ? profile : {},
  });
  if (rejected.length > 0) throw new Error(`Invalid sample records: ${JSON.stringify(rejected)}`);
  // The sample has more milestones than the free tier can create.
  if (isNewAccount) await setEntitlementState(dependencies, user.id, 'active');
  await revokeSession(dependencies, refreshToken);
}
