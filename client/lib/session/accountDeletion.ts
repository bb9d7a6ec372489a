import { ApiError, hasApiErrorCode } from '@/lib/api';
import type { SessionContext } from './sessionContext';
import { eraseAndSignOut, isCurrentClient, runTransition } from './sessionLifecycle';
import type { DeletionOutcome, SignedInState } from './types';

/** A gateway sends these after it may have forwarded the request. */
const GATEWAY_FAILURE_STATUSES = [502, 504];

function isUnanswered(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || GATEWAY_FAILURE_STATUSES.includes(error.status);
}

export async function deleteAccount(
  context: SessionContext,
  { api, syncEngine }: SignedInState,
): Promise<DeletionOutcome> {
  // A network error does not tell whether a request arrived. Here it certainly deleted nothing.
  await context.publicApi.checkHealth();
  try {
    await api.deleteAccount();
  } catch (error) {
    if (!hasApiErrorCode(error, 'account_deleted')) {
      // Only the reply may have been lost. The engine retries until the server answers.
      void syncEngine.requestSync();
      if (isUnanswered(error)) return 'unknown';
      throw error;
    }
  }
  await runTransition(context, async () => {
    if (isCurrentClient(context, api)) await eraseAndSignOut(context, 'account_deleted');
  });
  return 'deleted';
}

/** Asks whether the account of a refused `refreshToken` is deleted. Rejects without an answer. */
export async function isAccountDeleted(
  { publicApi }: SessionContext,
  refreshToken: string,
): Promise<boolean> {
  try {
    await publicApi.refreshTokens(refreshToken);
    return false;
  } catch (error) {
    if (!hasApiErrorCode(error, 'account_deleted', 'unauthorized')) throw error;
    return hasApiErrorCode(error, 'account_deleted');
  }
}
