import type { Request, RequestHandler, Response } from 'express';
import { createAuthenticationError, getAccount } from '@server/account/accounts';
import type { AppDependencies } from '@server/dependencies';
import { ApiError } from '@server/http/errors';
import { createRateLimiter, type RateLimit } from '@server/http/rateLimit';

async function authenticateRequest(
  { database, tokenSigner, getNow }: AppDependencies,
  request: Request,
): Promise<string> {
  const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const token = tokenSigner.verifyToken('access', bearer, getNow());
  if (!token) throw new ApiError('unauthorized', 'The bearer token is missing or invalid.');
  const { claims, isExpired } = token;
  if (isExpired) {
    throw await createAuthenticationError(database, claims.sub, 'The access token has expired.');
  }
  return claims.sub;
}

/** Returns the account id that `requireAccount` or `requireAccessToken` authenticated. */
export function getAccountId(response: Response): string {
  const { accountId } = response.locals;
  if (typeof accountId !== 'string') throw new Error('The route lacks requireAccount.');
  return accountId;
}

/**
 * Checks the bearer token without a query. The account may be deleted, so this suits only a route
 * that reads the account's row itself; the others use `requireAccount`.
 */
export function requireAccessToken(dependencies: AppDependencies): RequestHandler {
  return async (request, response, next) => {
    response.locals.accountId = await authenticateRequest(dependencies, request);
    next();
  };
}

/** Answers 401 `unauthorized` or `account_deleted` unless the token is of an existing account. */
export function requireAccount(dependencies: AppDependencies): RequestHandler {
  return async (request, response, next) => {
    const accountId = await authenticateRequest(dependencies, request);
    await getAccount(dependencies.database, accountId);
    response.locals.accountId = accountId;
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
