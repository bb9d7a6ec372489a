import type { Logger } from 'pino';
import type { DraftGenerator } from './ai/draftGenerator';
import type { Mailer } from './auth/mailer';
import type { TokenSigner } from './auth/tokens';
import type { Storage } from './storage';

/** Everything that differs between the release, dev and test servers. */
export interface AppDependencies extends Storage {
  tokenSigner: TokenSigner;
  mailer: Mailer;
  draftGenerator: DraftGenerator;
  logger: Logger;
  getNow: () => Date;
  /** Addresses or subnets of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
}
