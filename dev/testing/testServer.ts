import { startDevServer, type DevServer, type DevServerOptions } from '@dev/server/devServer';
import { createSession } from '@server/auth/sessions';
import { createLogger } from '@server/http/logger';
import type { SignInReply } from '@shared/api';
import { createEmail } from './testAccounts';
import { createTestDatabase } from './testDatabase';

export type TestServerOptions = Omit<DevServerOptions, 'databaseUrl'>;

export interface TestServer extends DevServer {
  databaseUrl: string;
  /** Everything that the server has logged. */
  logLines: string[];
  /** Opens a session without the email round trip. Without `email`, the account is new. */
  signIn: (email?: string) => Promise<SignInReply>;
  /** Shifts the server's clock. Rate limit windows stay on the system clock. */
  advanceClock: (durationMs: number) => void;
}

/**
 * Starts the dev server on a free port and its own database, which `close` drops. Pass
 * `overrides.getNow` to replace the system clock.
 */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const logLines: string[] = [];
  const getBaseTime = options.overrides?.getNow ?? (() => new Date());
  let clockOffsetMs = 0;
  const server = await startDevServer({
    aiEnv: {},
    ...options,
    databaseUrl: database.url,
    overrides: {
      logger: createLogger('trace', { write: (line) => logLines.push(line) }),
      ...options.overrides,
      getNow: () => new Date(getBaseTime().getTime() + clockOffsetMs),
    },
  });
  return {
    ...server,
    databaseUrl: database.url,
    logLines,
    signIn: (email = createEmail()) => createSession(server.dependencies, email),
    advanceClock: (durationMs) => {
      clockOffsetMs += durationMs;
    },
    close: async () => {
      await server.close();
      await database.drop();
    },
  };
}
