import type { Account, LocalDatabase } from '@/lib/db';
import { resetSyncHistory, storeSignInProfile } from '@/lib/sync';
import type { SignInReply } from '@shared/api';
import { assignOwner, countUnsyncedData, openAccountDatabase, readOwner } from './accountDatabase';
import { isAccountDeleted } from './accountDeletion';
import type { SessionContext } from './sessionContext';
import { eraseDevice, reportStorageError, startSession } from './sessionLifecycle';
import { readStoredSession, accountSchema, writeStoredSession } from './storedSession';
import type { ErasureConfirmer, SignInOutcome } from './types';

/** What the server says about the account whose data is on the device. */
type OwnerStatus = 'deleted' | 'not_deleted' | 'unknown';

interface OwnerChange {
  user: Account;
  ownerStatus: OwnerStatus;
  confirmErasure: ErasureConfirmer;
}

async function fetchOwnerStatus(context: SessionContext): Promise<OwnerStatus> {
  const session = await readStoredSession(context.secretStore);
  if (session?.status !== 'expired') return 'unknown';
  return (await isAccountDeleted(context, session.tokens.refreshToken)) ? 'deleted' : 'not_deleted';
}

/** Erases `database` unless its data belongs to `user`. Returns false when the user declines. */
async function releaseDatabase(
  context: SessionContext,
  database: LocalDatabase,
  { user, ownerStatus, confirmErasure }: OwnerChange,
): Promise<boolean> {
  const owner = await readOwner(database);
  if (!owner || owner.id === user.id) return true;
  if (owner.email === user.email && ownerStatus === 'not_deleted') {
    // The server was restored from a backup older than the account: this is the only copy.
    await database.write('internal', (connection) => resetSyncHistory(connection, null));
    return true;
  }
  if (ownerStatus !== 'deleted') {
    const counts = await countUnsyncedData(database);
    const hasUnsyncedData = Object.values(counts).some((count) => count > 0);
    if (hasUnsyncedData && !(await confirmErasure(counts, owner.email))) return false;
  }
  await eraseDevice(context, ownerStatus === 'deleted' ? 'account_deleted' : 'none');
  return true;
}

async function completeSignIn(context: SessionContext, reply: SignInReply): Promise<void> {
  const { user: userWithProfile, ...tokens } = reply;
  const user = accountSchema.parse(userWithProfile);
  const database = await openAccountDatabase(context);
  await assignOwner(database, user);
  await database.write('internal', (connection) => storeSignInProfile(connection, userWithProfile));
  await writeStoredSession(context.secretStore, { status: 'active', user, tokens });
  await startSession(context, database, { user, tokens });
}

export async function signIn(
  context: SessionContext,
  { email, code }: { email: string; code: string },
  confirmErasure: ErasureConfirmer,
): Promise<SignInOutcome> {
  const { status } = context.state.getValue();
  // Autofill and a tap can submit the same code twice.
  if (status === 'signed_in') return 'signed_in';
  if (status !== 'signed_out') throw new Error(`Cannot sign in while the status is ${status}.`);

  // Fetched first: a failure after the verification would waste the single-use code.
  const ownerStatus = await fetchOwnerStatus(context);
  const reply = await context.publicApi.verifySignIn(email, code);
  try {
    const change = { user: reply.user, ownerStatus, confirmErasure };
    if (context.database && !(await releaseDatabase(context, context.database, change))) {
      context.publicApi.revokeSession(reply.refreshToken).catch(() => undefined);
      return 'cancelled';
    }
    await completeSignIn(context, reply);
    return 'signed_in';
  } catch (error) {
    await reportStorageError(context, error);
    throw error;
  }
}
