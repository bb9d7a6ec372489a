import { z } from 'zod';
import { languageModelEnvSchema, transcriptionEnvSchema } from './ai/env';
import { CommandError } from './command';
import { KEY_BYTE_COUNT } from './crypto/cipher';
import type { MasterKeys } from './crypto/masterKeys';

const EU_COUNTRY_CODES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' ');

const SECRET_ERROR = `expected ${KEY_BYTE_COUNT} random bytes from "openssl rand -base64 ${KEY_BYTE_COUNT}"`;

/** Example secrets are text or repeat a few bytes; a random key is neither. */
function isRandomKey(key: Buffer): boolean {
  const isText = key.every((byte) => byte >= 0x20 && byte < 0x7f);
  return key.length === KEY_BYTE_COUNT && !isText && new Set(key).size >= KEY_BYTE_COUNT / 2;
}

function splitList(list: string): string[] {
  return list.split(',').map((item) => item.trim());
}

const secretSchema = z
  .base64(SECRET_ERROR)
  .transform((text) => Buffer.from(text, 'base64'))
  .refine(isRandomKey, SECRET_ERROR);

const versionedKeySchema = z
  .string()
  .regex(/^[1-9]\d{0,8}:[^:]*$/, 'expected comma-separated <version>:<key> pairs')
  .transform((pair) => pair.split(':'))
  .pipe(z.tuple([z.string().transform(Number), secretSchema]));

const masterKeysSchema = z
  .string()
  .transform(splitList)
  .pipe(z.array(versionedKeySchema))
  .refine(
    (pairs) => new Set(pairs.map(([version]) => version)).size === pairs.length,
    'expected each version once',
  )
  .transform((pairs): MasterKeys => new Map(pairs));

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected "none", or comma-separated IP addresses and subnets',
);

export const storageEnvSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  MASTER_KEYS: masterKeysSchema,
});

export const serverEnvSchema = storageEnvSchema.extend({
  TOKEN_SECRET: secretSchema,
  DATA_REGION: z
    .string()
    .toUpperCase()
    .pipe(z.enum(EU_COUNTRY_CODES, 'expected the ISO 3166 code of an EU member state, such as SK')),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'expected an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().includes('@', 'expected an email address'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => (list === 'none' ? [] : splitList(list)))
    .pipe(z.array(proxySchema)),
  ...transcriptionEnvSchema.shape,
  ...languageModelEnvSchema.shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
export function parseEnv<Env>(
  schema: z.ZodType<Env>,
  variables: Record<string, string | undefined> = process.env,
): Env {
  const values = Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${values[name] === undefined ? 'not set' : message}`;
  });
  throw new CommandError(['Invalid environment (see .env.example):', ...new Set(lines)].join('\n'));
}
