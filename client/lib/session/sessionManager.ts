import { Mutex } from 'async-mutex';
import { ApiError, createPublicApi } from '@/lib/api';
import { createObservable } from '@/lib/observable';
import { countUnsyncedData } from './accountDatabase';
import { deleteAccount } from './accountDeletion';
import { restoreSession } from './restoreSession';
import type { SessionContext } from './sessionContext';
import { closeSession, eraseAndSignOut, runTransition } from './sessionLifecycle';
import { signIn } from './signIn';
import { readStoredSession } from './storedSession';
import type { SessionManager, SessionOptions, SessionState, SignedInState } from './types';

function getSignedInState(context: SessionContext): SignedInState {
  const state = context.state.getValue();
  if (state.status === 'signed_in') return state;
  throw new ApiError('unauthorized', `Expected the status signed_in, got ${state.status}.`);
}

async function signOut(context: SessionContext): Promise<void> {
  // Revocation is best effort: signing out must work offline and with an unreadable session.
  const session = await readStoredSession(context.secretStore).catch(() => null);
  await eraseAndSignOut(context, 'none');
  if (session?.status !== 'active') return;
  context.publicApi.revokeSession(session.tokens.refreshToken).catch(() => undefined);
}

/** Returns a manager in the `loading` state; `restoreSession` starts it. */
export function createSessionManager(options: SessionOptions): SessionManager {
  const context: SessionContext = {
    ...options,
    publicApi: createPublicApi(options.apiUrl),
    state: createObservable<SessionState>({ status: 'loading' }),
    mutex: new Mutex(),
    database: null,
  };
  return {
    getState: context.state.getValue,
    subscribe: context.state.subscribe,
    restoreSession: () => runTransition(context, () => restoreSession(context)),
    requestCode: context.publicApi.startSignIn,
    verifyCode: (email, code, confirmErasure) =>
      context.mutex.runExclusive(() => signIn(context, { email, code }, confirmErasure)),
    countUnsyncedData: async () => countUnsyncedData(getSignedInState(context).database),
    signOut: () => runTransition(context, () => signOut(context)),
    deleteAccount: async () => deleteAccount(context, getSignedInState(context)),
    requestApi: async (...request) => getSignedInState(context).api.requestApi(...request),
    close: () => context.mutex.runExclusive(() => closeSession(context)),
  };
}
