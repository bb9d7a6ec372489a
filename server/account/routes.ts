import { Router } from 'express';
import { getAccountId, limitAccountRate, requireSession } from '@server/auth/authentication';
import { runTransaction } from '@server/db/database';
import type { AppDependencies } from '@server/dependencies';
import type { RateLimit } from '@server/http/rateLimit';
import { deleteAccounts } from './deleteAccounts';
import { exportAccount } from './exportAccount';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'export', maxRequestCount: 30, windowSeconds: 60 };

export function createAccountRouter(dependencies: AppDependencies): Router {
  const limitExportRate = limitAccountRate(dependencies, EXPORT_RATE_LIMIT);
  return Router()
    .get('/export', requireSession(dependencies), limitExportRate, async (_request, response) => {
      response.json(await exportAccount(dependencies, getAccountId(response)));
    })
    .delete('/account', requireSession(dependencies), async (_request, response) => {
      await runTransaction(dependencies.database, (transaction) =>
        deleteAccounts(transaction, [getAccountId(response)]),
      );
      response.status(204).end();
    });
}
