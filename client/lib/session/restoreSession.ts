import { failExpiredCaptures } from '@/lib/capture';
import { isAccountDeleted } from './accountDeletion';
import { assignOwner, openAccountDatabase, readOwner } from './accountDatabase';
import type { SessionContext } from './sessionContext';
import { closeSession, eraseAndSignOut, runTransition, startSession } from './sessionLifecycle';
import { readStoredSession } from './storedSession';

/** Erases the data of an expired session when its account has been deleted on another device. */
async function eraseIfAccountDeleted(context: SessionContext, refreshToken: string): Promise<void> {
  const initialState = context.state.getValue();
  // Without an answer, the next launch or sign-in asks again.
  if (!(await isAccountDeleted(context, refreshToken).catch(() => false))) return;
  await runTransition(context, async () => {
    if (context.state.getValue() === initialState)
      await eraseAndSignOut(context, 'account_deleted');
  });
}

export async function restoreSession(context: SessionContext): Promise<void> {
  const { secretStore, databaseOpener, state } = context;
  await closeSession(context);
  const session = await readStoredSession(secretStore);
  if (session?.status === 'erasing') return eraseAndSignOut(context, session.reason);

  if (!(await databaseOpener.hasDatabase())) {
    // The iOS keychain outlives a reinstall.
    await secretStore.deleteSecret('session');
    await secretStore.deleteSecret('databaseKey');
    return state.setValue({ status: 'signed_out', reason: 'none', email: null });
  }

  const database = await openAccountDatabase(context);
  await database.write('captures', failExpiredCaptures);
  if (!session) {
    const owner = await readOwner(database);
    return state.setValue({ status: 'signed_out', reason: 'none', email: owner?.email ?? null });
  }
  await assignOwner(database, session.user);
  if (session.status === 'active') return startSession(context, database, session);

  state.setValue({ status: 'signed_out', reason: 'session_expired', email: session.user.email });
  void eraseIfAccountDeleted(context, session.tokens.refreshToken);
}
