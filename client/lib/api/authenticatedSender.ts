import type { TokenPair } from '@shared/api';
import { hasApiErrorCode } from './ApiError';
import { createPublicApi } from './publicApi';
import { runCancellable, sendRequest, type ApiRequest } from './sendRequest';

export type SessionEndReason = 'session_expired' | 'account_deleted';

export interface AuthenticationOptions {
  apiUrl: string;
  tokens: TokenPair;
  /** Awaited before rotated tokens are used: using them invalidates the stored refresh token. */
  saveTokens(tokens: TokenPair): Promise<void>;
  /** Called for each request that finds the session ended; that request then rejects. */
  onSessionEnd(reason: SessionEndReason): void;
}

type RequestSender = <Body>(request: ApiRequest<Body>) => Promise<Body>;

/** Returns a sender that adds the access token and repeats a request once after a token refresh. */
export function createAuthenticatedSender(options: AuthenticationOptions): RequestSender {
  const { apiUrl, saveTokens, onSessionEnd } = options;
  const publicApi = createPublicApi(apiUrl);
  let { tokens } = options;
  let activeRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    try {
      const rotatedTokens = await publicApi.refreshTokens(tokens.refreshToken);
      await saveTokens(rotatedTokens);
      tokens = rotatedTokens;
    } catch (error) {
      if (hasApiErrorCode(error, 'unauthorized')) onSessionEnd('session_expired');
      throw error;
    } finally {
      activeRefresh = null;
    }
  }

  async function sendWithRefresh<Body>(request: ApiRequest<Body>): Promise<Body> {
    const initialTokens = tokens;
    try {
      return await sendRequest(apiUrl, { ...request, accessToken: initialTokens.accessToken });
    } catch (error) {
      if (!hasApiErrorCode(error, 'unauthorized')) throw error;
    }
    // A 401 that arrives after another request's refresh has finished needs no second refresh.
    if (tokens === initialTokens) {
      await runCancellable(() => (activeRefresh ??= refreshTokens()), request.signal);
    }
    return sendRequest(apiUrl, { ...request, accessToken: tokens.accessToken });
  }

  return async (request) => {
    try {
      return await sendWithRefresh(request);
    } catch (error) {
      if (hasApiErrorCode(error, 'account_deleted')) onSessionEnd('account_deleted');
      throw error;
    }
  };
}
