import { generateKey } from '@server/crypto/cipher';

export function generateSecret(): string {
  return generateKey().toString('base64');
}

/** Returns a valid environment for the release server, with new secrets. It cannot transcribe. */
export function createReleaseEnv(databaseUrl: string, smtpUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    MASTER_KEYS: `1:${generateSecret()}`,
    TOKEN_SECRET: generateSecret(),
    DATA_REGION: 'SK',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Sutura <sign-in@example.test>',
    TRUSTED_PROXIES: 'none',
    // The variable is required, and the SMTP sink is an address that the caller owns.
    TRANSCRIPTION_BASE_URL: smtpUrl.replace('smtp:', 'http:'),
    LLM_BASE_URL: '',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
}
