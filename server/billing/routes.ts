import { Router } from 'express';
import { getAccountId, limitAccountRate, requireSession } from '@server/auth/authentication';
import type { AppDependencies } from '@server/dependencies';
import type { RateLimit } from '@server/http/rateLimit';
import { getEntitlement, startTrial } from './entitlement';

const RATE_LIMIT: RateLimit = { name: 'entitlement', maxRequestCount: 600, windowSeconds: 60 };

export function createBillingRouter(dependencies: AppDependencies): Router {
  const { database, getNow } = dependencies;
  return Router()
    .use('/entitlement', requireSession(dependencies), limitAccountRate(dependencies, RATE_LIMIT))
    .get('/entitlement', async (_request, response) => {
      response.json(await getEntitlement(database, getAccountId(response), getNow()));
    })
    .post('/entitlement/trial', async (_request, response) => {
      response.json(await startTrial(database, getAccountId(response), getNow()));
    });
}
