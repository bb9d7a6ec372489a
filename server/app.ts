import { sql } from 'drizzle-orm';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './account/routes';
import { createAiRouter } from './ai/routes';
import { createAuthRouter } from './auth/routes';
import { createBillingRouter } from './billing/routes';
import type { AppDependencies } from './dependencies';
import { createErrorHandler } from './http/errorHandler';
import { ApiError } from './http/errors';
import { createRequestLogger } from './http/logger';
import { createSyncRouter } from './sync/routes';

/** Each router parses its own bodies, after authentication and with its own size limit. */
export function createApp(dependencies: AppDependencies): Express {
  const { database, logger, trustedProxies } = dependencies;
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.disable('etag');
  app.use(createRequestLogger(logger), helmet(), (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await database.execute(sql`SELECT 1`);
    response.status(204).end();
  });
  app.use(createSyncRouter(dependencies));
  app.use(createAiRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createBillingRouter(dependencies));

  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path.');
  });
  app.use(createErrorHandler(logger));
  return app;
}
