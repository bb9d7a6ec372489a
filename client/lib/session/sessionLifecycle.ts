import { ApiError, createApiClient, type ApiClient } from '@/lib/api';
import { CaptureQueue } from '@/lib/capture';
import type { Account, LocalDatabase } from '@/lib/db';
import { createSyncEngine } from '@/lib/sync';
import type { TokenPair } from '@shared/api';
import { writeStoredSession, type ErasureReason } from './storedSession';
import type { SessionContext } from './sessionContext';
import type { SessionState } from './types';

/** Publishes `nextState` first, so that screens stop using the session before it is torn down. */
async function stopSession({ state }: SessionContext, nextState: SessionState): Promise<void> {
  const previousState = state.getValue();
  state.setValue(nextState);
  if (previousState.status !== 'signed_in') return;
  await Promise.all([previousState.syncEngine.stop(), previousState.captureQueue.stop()]);
}

export async function closeSession(context: SessionContext): Promise<void> {
  await stopSession(context, { status: 'loading' });
  const { database } = context;
  context.database = null;
  await database?.close();
}

export function reportStorageError(context: SessionContext, error: unknown): Promise<void> {
  return stopSession(context, { status: 'storage_error', error });
}

/** Runs `transition` exclusively. A failure becomes the `storage_error` state. */
export function runTransition(
  context: SessionContext,
  transition: () => Promise<void>,
): Promise<void> {
  return context.mutex.runExclusive(() =>
    transition().catch((error: unknown) => reportStorageError(context, error)),
  );
}

/** Erases all account data. Every step is idempotent, since an interrupted erasure starts over. */
export async function eraseDevice(context: SessionContext, reason: ErasureReason): Promise<void> {
  const { secretStore, databaseOpener } = context;
  await writeStoredSession(secretStore, { status: 'erasing', reason });
  await closeSession(context);
  await secretStore.deleteSecret('databaseKey');
  await databaseOpener.deleteDatabase();
  await context.onEraseDevice(reason);
  await secretStore.deleteSecret('session');
}

export async function eraseAndSignOut(
  context: SessionContext,
  reason: ErasureReason,
): Promise<void> {
  await eraseDevice(context, reason);
  context.state.setValue({ status: 'signed_out', reason, email: null });
}

/** Returns false for the client of an ended session, whose late replies must change nothing. */
export function isCurrentClient(context: SessionContext, api: ApiClient): boolean {
  const state = context.state.getValue();
  return state.status === 'signed_in' && state.api === api;
}

async function expireSession(
  context: SessionContext,
  user: Account,
  tokens: TokenPair,
): Promise<void> {
  await writeStoredSession(context.secretStore, { status: 'expired', user, tokens });
  await stopSession(context, {
    status: 'signed_out',
    reason: 'session_expired',
    email: user.email,
  });
}

function createSessionClient(
  context: SessionContext,
  user: Account,
  initialTokens: TokenPair,
): ApiClient {
  const api: ApiClient = createApiClient({
    apiUrl: context.apiUrl,
    tokens: initialTokens,
    saveTokens: (tokens) =>
      context.mutex.runExclusive(async () => {
        if (!isCurrentClient(context, api)) {
          throw new ApiError('unauthorized', 'The session ended during the token refresh.');
        }
        await writeStoredSession(context.secretStore, { status: 'active', user, tokens });
      }),
    onSessionEnd: (reason) =>
      void runTransition(context, async () => {
        if (!isCurrentClient(context, api)) return;
        if (reason === 'account_deleted') await eraseAndSignOut(context, reason);
        else await expireSession(context, user, initialTokens);
      }),
  });
  return api;
}

export async function startSession(
  context: SessionContext,
  database: LocalDatabase,
  { user, tokens }: { user: Account; tokens: TokenPair },
): Promise<void> {
  const api = createSessionClient(context, user, tokens);
  const syncEngine = await createSyncEngine(database, api);
  const captureQueue = new CaptureQueue({ database, api });
  context.state.setValue({ status: 'signed_in', user, database, api, syncEngine, captureQueue });
  void syncEngine.requestSync();
}
