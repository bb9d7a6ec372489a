import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '@server/app';
import { createSmtpMailer, parseSmtpUrl } from '@server/auth/mailer';
import { createTokenSigner } from '@server/auth/tokens';
import type { MasterKeys } from '@server/crypto/masterKeys';
import type { AppDependencies } from '@server/dependencies';
import { createErrorHandler } from '@server/http/errorHandler';
import { startHttpServer } from '@server/http/httpServer';
import { createLogger } from '@server/http/logger';
import { closeStorage, openStorage } from '@server/storage';
import { createAiStub, type AiStub } from './ai/aiStub';
import { createAiStubRouter } from './ai/aiStubRoutes';
import { seedDemoAccount } from './demoAccount';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './devDatabase';
import { createDevRouter } from './devRoutes';
import { DEV_MASTER_KEYS, DEV_TOKEN_SECRET } from './devSecrets';
import { startSmtpSink, type SignInCodeListener, type SmtpSink } from './smtpSink';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface DevServerOptions {
  /** Defaults to loopback. A phone on the local network needs `0.0.0.0`. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to `DATABASE_URL`, then to `sutura_dev`. A missing database is created. */
  databaseUrl?: string;
  masterKeys?: MasterKeys;
  hasDemoAccount?: boolean;
  /** The `TRANSCRIPTION_*` and `LLM_*` variables. Defaults to those of the process. */
  aiEnv?: Record<string, string>;
  onSignInCode?: SignInCodeListener;
  overrides?: Partial<AppDependencies>;
}

export interface DevServer {
  /** The loopback URL, without a trailing slash. */
  url: string;
  port: number;
  dependencies: AppDependencies;
  smtpSink: SmtpSink;
  close: () => Promise<void>;
}

export function printSignInCode(email: string, code: string): void {
  console.log(`Sign-in code for ${email}: ${code}`);
}

function createDevApp(dependencies: AppDependencies, smtpSink: SmtpSink, aiStub: AiStub): Express {
  return express()
    .use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: ['Retry-After'], maxAge: 600 }))
    .use(createDevRouter(dependencies, smtpSink))
    .use(createAiStubRouter(dependencies, aiStub))
    .use(createApp(dependencies))
    .use(createErrorHandler(dependencies.logger));
}

/** Starts the real API with a local SMTP sink and the `/dev` routes. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { host = '127.0.0.1', port = 0, databaseUrl = getDevDatabaseUrl(), overrides } = options;
  const logger = overrides?.logger ?? createLogger('warn');
  await createDatabaseIfMissing(databaseUrl);
  const storage = await openStorage(databaseUrl, options.masterKeys ?? DEV_MASTER_KEYS, logger);
  const smtpSink = await startSmtpSink(options.onSignInCode);
  const aiStub = createAiStub(options.aiEnv ?? process.env, logger);
  const dependencies: AppDependencies = {
    ...storage,
    tokenSigner: createTokenSigner(DEV_TOKEN_SECRET),
    mailer: createSmtpMailer(parseSmtpUrl(smtpSink.url), 'Sutura <sign-in@sutura.test>'),
    draftGenerator: aiStub,
    logger,
    getNow: () => new Date(),
    trustedProxies: [],
    ...overrides,
  };
  if (options.hasDemoAccount) await seedDemoAccount(dependencies);
  const httpServer = await startHttpServer(
    createDevApp(dependencies, smtpSink, aiStub),
    host,
    port,
  );
  return {
    url: `http://127.0.0.1:${httpServer.port}`,
    port: httpServer.port,
    dependencies,
    smtpSink,
    close: async () => {
      await httpServer.close();
      await Promise.all([smtpSink.close(), closeStorage(storage)]);
    },
  };
}
