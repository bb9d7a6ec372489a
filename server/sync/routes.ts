import { Router, json } from 'express';
import { getSessionKey, limitAccountRate, requireAccessToken } from '@server/auth/authentication';
import type { AppDependencies } from '@server/dependencies';
import { ApiError, parseRequest } from '@server/http/errors';
import { clearRateLimits, type RateLimit } from '@server/http/rateLimit';
import { syncEnvelopeSchema } from '@shared/api';
import { createSyncService } from './syncService';

const RATE_LIMIT: RateLimit = { name: 'sync', maxRequestCount: 1200, windowSeconds: 60 };

/** Fits 500 entries with every text at its limit, even as six-byte JSON escapes. */
const MAX_BODY_BYTES = 20 * 1024 * 1024;

export function createSyncRouter(dependencies: AppDependencies): Router {
  const { syncAccount } = createSyncService(dependencies);
  return Router().post(
    '/sync',
    requireAccessToken(dependencies),
    limitAccountRate(dependencies, RATE_LIMIT),
    json({ limit: MAX_BODY_BYTES }),
    async (request, response) => {
      const sessionKey = getSessionKey(response);
      try {
        response.json(
          await syncAccount(sessionKey, parseRequest(syncEnvelopeSchema, request.body)),
        );
      } catch (error) {
        // The request was counted before the deletion was known, and no row of it may remain.
        if (error instanceof ApiError && error.code === 'account_deleted') {
          await clearRateLimits(dependencies.database, [sessionKey.accountId]);
        }
        throw error;
      }
    },
  );
}
