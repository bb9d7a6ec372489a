import { z } from 'zod';
import type { EmbeddedSettings } from '@/services/device/appConfig';

export type Environment = Record<string, string | undefined>;

export interface BuildSettings extends EmbeddedSettings {
  variant: 'development' | 'preview' | 'production';
  /** The iOS bundle identifier and Android package name of the production variant. */
  identifier: string;
  easProjectId?: string;
}

const requiredTextSchema = z.string('is required');

const productionSchema = z.object({
  APP_VARIANT: z.literal('production'),
  APP_IDENTIFIER: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'must be a reverse domain name')
    .default('app.sutura.logbook'),
  API_URL: z.url({ protocol: /^https$/, error: 'must be an https:// URL' }),
  COMPANY_NAME: requiredTextSchema,
  COMPANY_ADDRESS: requiredTextSchema,
  COMPANY_EMAIL: z.email('must be an email address'),
  EAS_PROJECT_ID: z.guid('must be a UUID').optional(),
});

const previewSchema = productionSchema
  .partial({ COMPANY_NAME: true, COMPANY_ADDRESS: true, COMPANY_EMAIL: true })
  .extend({ APP_VARIANT: z.literal('preview') });

const developmentSchema = previewSchema.extend({
  APP_VARIANT: z.literal('development'),
  API_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' }).optional(),
});

const environmentSchema = z.discriminatedUnion(
  'APP_VARIANT',
  [developmentSchema, previewSchema, productionSchema],
  'must be development, preview or production',
);

/** Validates the build's environment variables. The error names every invalid one. */
export function readBuildSettings(environment: Environment): BuildSettings {
  const nonBlankEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse({
    // An EAS profile that omits APP_VARIANT must not become a development build unnoticed.
    APP_VARIANT: environment.EAS_BUILD_PROFILE ?? 'development',
    ...Object.fromEntries(nonBlankEntries),
  });
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid build settings: ${problems.join('; ')}.`);
  }
  const { COMPANY_NAME: name, COMPANY_ADDRESS: address, COMPANY_EMAIL: email } = data;
  return {
    variant: data.APP_VARIANT,
    identifier: data.APP_IDENTIFIER,
    easProjectId: data.EAS_PROJECT_ID,
    apiUrl: data.API_URL?.replace(/\/+$/, ''),
    company: name && address && email ? { name, address, email } : undefined,
  };
}
