import type { Request, RequestHandler, Response } from 'express';
import type { AppDependencies } from '@server/dependencies';
import { createRateLimiter, type RateLimit } from '@server/http/rateLimit';
import { assertSessionExists, verifyAccessToken, type SessionKey } from './sessions';

function getBearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Returns the session that `requireSession` or `requireAccessToken` authenticated. */
export function getSessionKey(response: Response): SessionKey {
  const sessionKey: SessionKey | undefined = response.locals.sessionKey;
  if (!sessionKey) throw new Error('The route lacks requireSession.');
  return sessionKey;
}

export function getAccountId(response: Response): string {
  return getSessionKey(response).accountId;
}

/**
 * Checks the bearer token without a query. The session may be revoked, so this suits only a route
 * that reads the session's row itself; the others use `requireSession`.
 */
export function requireAccessToken(dependencies: AppDependencies): RequestHandler {
  return async (request, response, next) => {
    response.locals.sessionKey = await verifyAccessToken(dependencies, getBearerToken(request));
    next();
  };
}

/** Answers 401 `unauthorized` or `account_deleted` unless the token is of an existing session. */
export function requireSession(dependencies: AppDependencies): RequestHandler {
  return async (request, response, next) => {
    const sessionKey = await verifyAccessToken(dependencies, getBearerToken(request));
    await assertSessionExists(dependencies.database, sessionKey);
    response.locals.sessionKey = sessionKey;
    next();
  };
}

/** Applies `limit` per account. It must follow the authentication middleware. */
export function limitAccountRate({ database }: AppDependencies, limit: RateLimit): RequestHandler {
  const countRequest = createRateLimiter(database, limit);
  return async (_request, response, next) => {
    await countRequest(getAccountId(response));
    next();
  };
}
