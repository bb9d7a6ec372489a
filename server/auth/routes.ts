import { Router, json, type RequestHandler } from 'express';
import { createEmailDigest } from '@server/account/accounts';
import type { AppDependencies } from '@server/dependencies';
import { ApiError, parseRequest } from '@server/http/errors';
import { clearRateLimits, createRateLimiter, type RateLimit } from '@server/http/rateLimit';
import {
  refreshRequestSchema,
  startSignInRequestSchema,
  verifySignInRequestSchema,
} from '@shared/api';
import { createSession, refreshSession, revokeSession } from './sessions';
import { issueSignInCode, redeemSignInCode } from './signInCodes';
import { renderSignInEmail } from './signInEmail';

const MAX_BODY_BYTES = 4096;

// A whole hospital can share one IP address.
const IP_REQUEST_LIMIT: RateLimit = { name: 'ip-auth', maxRequestCount: 6000, windowSeconds: 60 };
const IP_CODE_LIMIT: RateLimit = { name: 'ip-code', maxRequestCount: 3000, windowSeconds: 3600 };

// These bound both the emails and the guesses per address. A successful sign-in resets them.
const EMAIL_CODE_LIMITS: RateLimit[] = [
  { name: 'email-code', maxRequestCount: 5, windowSeconds: 15 * 60 },
  { name: 'daily-email-code', maxRequestCount: 15, windowSeconds: 24 * 3600 },
];

function limitIpRate({ database, keyring }: AppDependencies, limit: RateLimit): RequestHandler {
  const countRequest = createRateLimiter(database, limit);
  return async (request, _response, next) => {
    await countRequest(keyring.createDigest('ip', request.ip ?? '').toString('hex'));
    next();
  };
}

export function createAuthRouter(dependencies: AppDependencies): Router {
  const { database, keyring, mailer, getNow } = dependencies;
  const emailLimiters = EMAIL_CODE_LIMITS.map((limit) => createRateLimiter(database, limit));
  const getSubjectId = (email: string): string => createEmailDigest(keyring, email).toString('hex');
  const limitIpCodeRate = limitIpRate(dependencies, IP_CODE_LIMIT);
  const router = Router();
  router.use('/auth', limitIpRate(dependencies, IP_REQUEST_LIMIT), json({ limit: MAX_BODY_BYTES }));

  router.post('/auth/email/start', limitIpCodeRate, async (request, response) => {
    const { email, locale = 'en' } = parseRequest(startSignInRequestSchema, request.body);
    for (const countRequest of emailLimiters) await countRequest(getSubjectId(email));
    const code = await issueSignInCode(dependencies, email, getNow());
    await mailer.sendEmail(email, renderSignInEmail(code, locale));
    response.status(204).end();
  });

  router.post('/auth/email/verify', async (request, response) => {
    const { email, code } = parseRequest(verifySignInRequestSchema, request.body);
    if (!(await redeemSignInCode(dependencies, email, code, getNow()))) {
      throw new ApiError('invalid_code', 'The code is wrong, expired, used or out of attempts.');
    }
    await clearRateLimits(database, [getSubjectId(email)]);
    response.json(await createSession(dependencies, email));
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseRequest(refreshRequestSchema, request.body);
    response.json(await refreshSession(dependencies, refreshToken));
  });

  router.post('/auth/logout', async (request, response) => {
    const { refreshToken } = parseRequest(refreshRequestSchema, request.body);
    await revokeSession(dependencies, refreshToken);
    response.status(204).end();
  });

  return router;
}
