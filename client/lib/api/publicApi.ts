import { z } from 'zod';
import { signInReplySchema, tokenPairSchema, type SignInReply, type TokenPair } from '@shared/api';
import type { Locale } from '@shared/profile';
import { createJsonBody, sendRequest } from './sendRequest';

/** The routes that need no access token. */
export interface PublicApi {
  checkHealth(): Promise<void>;
  startSignIn(email: string, locale: Locale): Promise<void>;
  verifySignIn(email: string, code: string): Promise<SignInReply>;
  refreshTokens(refreshToken: string): Promise<TokenPair>;
  revokeSession(refreshToken: string): Promise<void>;
}

export function createPublicApi(apiUrl: string): PublicApi {
  function postJson<Body>(path: string, json: object, replySchema: z.ZodType<Body>): Promise<Body> {
    return sendRequest(apiUrl, { method: 'POST', path, body: createJsonBody(json), replySchema });
  }

  return {
    checkHealth: () =>
      sendRequest(apiUrl, { method: 'GET', path: '/health', replySchema: z.void() }),
    startSignIn: (email, locale) => postJson('/auth/email/start', { email, locale }, z.void()),
    verifySignIn: (email, code) =>
      postJson('/auth/email/verify', { email, code }, signInReplySchema),
    refreshTokens: (refreshToken) => postJson('/auth/refresh', { refreshToken }, tokenPairSchema),
    revokeSession: (refreshToken) => postJson('/auth/logout', { refreshToken }, z.void()),
  };
}
