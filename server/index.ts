import pino from 'pino';
import { createDraftGenerator } from './ai/draftGenerator';
import { configureLanguageModel, configureTranscriber } from './ai/env';
import { createTaskRunner } from './ai/taskRunner';
import { createApp } from './app';
import { createSmtpMailer, parseSmtpUrl } from './auth/mailer';
import { createTokenSigner } from './auth/tokens';
import { registerShutdown, runCommand } from './command';
import { scheduleCleanup } from './db/expiredRows';
import type { AppDependencies } from './dependencies';
import { parseEnv, serverEnvSchema } from './env';
import { startHttpServer } from './http/httpServer';
import { createLogger } from './http/logger';
import { closeStorage, openStorage } from './storage';

runCommand(async () => {
  const env = parseEnv(serverEnvSchema);
  const logger = createLogger(env.LOG_LEVEL, pino.destination({ sync: false }));
  const storage = await openStorage(env.DATABASE_URL, env.MASTER_KEYS, logger);
  const dependencies: AppDependencies = {
    ...storage,
    tokenSigner: createTokenSigner(env.TOKEN_SECRET),
    mailer: createSmtpMailer(parseSmtpUrl(env.SMTP_URL), env.MAIL_FROM),
    draftGenerator: createDraftGenerator({
      taskRunner: createTaskRunner({
        filename: new URL('extractionTasks.mjs', import.meta.url).href,
      }),
      transcriber: configureTranscriber(env),
      languageModel: configureLanguageModel(env),
      logger,
    }),
    logger,
    getNow: () => new Date(),
    trustedProxies: env.TRUSTED_PROXIES,
  };
  const httpServer = await startHttpServer(createApp(dependencies), env.HOST, env.PORT);
  const stopCleanup = scheduleCleanup(dependencies);

  registerShutdown(async () => {
    logger.info('Shutting down');
    stopCleanup();
    await httpServer.close();
    await closeStorage(storage);
  });
  logger.info({ region: env.DATA_REGION }, `Listening on http://${env.HOST}:${httpServer.port}`);
});
