import { readFileSync } from 'node:fs';
import { parseEnv as parseEnvFile } from 'node:util';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { DEV_MASTER_KEYS, DEV_TOKEN_SECRET } from '@dev/server/devSecrets';
import { startDevServer } from '@dev/server/devServer';
import { startSmtpSink, type SmtpSink } from '@dev/server/smtpSink';
import { createReleaseEnv, generateSecret } from '@dev/testing/releaseEnv';
import { spawnServer, type ServerProcess } from '@dev/testing/serverProcess';
import { createEmail } from '@dev/testing/testAccounts';
import { createTestDatabase, type TestDatabase } from '@dev/testing/testDatabase';
import { MAX_SCAN_TEXT_LENGTH } from '@shared/api';
import { buildServer } from '../../scripts/bundles';
import { parseEnv, serverEnvSchema } from '../env';
import { holdAccountLock } from './accountLock';
import { createDevice, createMilestone, expectError, requestCode, verifyCode } from './testClient';

describe('environment', () => {
  const VALID_ENV = createReleaseEnv('postgres://database.invalid/sutura', 'smtp://mail.invalid');
  const parseWith = (variables: object) =>
    parseEnv(serverEnvSchema, { ...VALID_ENV, ...variables });

  it('accepts lists with spaces, and empty optional variables', () => {
    const env = parseWith({
      MASTER_KEYS: `1:${generateSecret()}, 2:${generateSecret()}\n`,
      TRUSTED_PROXIES: '10.0.0.0/8, ::1',
      DATA_REGION: 'sk',
      PORT: '',
    });
    expect([...env.MASTER_KEYS.keys()]).toEqual([1, 2]);
    expect(env).toMatchObject({
      DATA_REGION: 'SK',
      TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
      PORT: 3000,
    });
  });

  it.each([
    'DATABASE_URL',
    'MASTER_KEYS',
    'TOKEN_SECRET',
    'DATA_REGION',
    'SMTP_URL',
    'MAIL_FROM',
    'TRUSTED_PROXIES',
    'TRANSCRIPTION_BASE_URL',
  ])('requires %s', (name) => {
    expect(() => parseWith({ [name]: '' })).toThrow(`${name}: not set`);
  });

  it.each([
    ['DATA_REGION', 'US'],
    ['DATA_REGION', 'GB'],
    ['DATA_REGION', 'CH'],
    ['TOKEN_SECRET', DEV_TOKEN_SECRET.toString('base64')],
    ['TOKEN_SECRET', Buffer.alloc(32).toString('base64')],
    ['TOKEN_SECRET', 'c2hvcnQ='],
    ['MASTER_KEYS', `1:${DEV_MASTER_KEYS.get(1)!.toString('base64')}`],
    ['MASTER_KEYS', VALID_ENV.TOKEN_SECRET],
    ['MASTER_KEYS', `${VALID_ENV.MASTER_KEYS},1:${generateSecret()}`],
    ['SMTP_URL', 'mail.invalid:587'],
    ['TRUSTED_PROXIES', 'true'],
  ])('refuses an invalid %s without printing it (%#)', (name, value) => {
    expect(() => parseWith({ [name]: value })).toThrow(`${name}: expected`);
    expect(() => parseWith({ [name]: value })).not.toThrow(value);
  });

  it('refuses .env.example until its two secrets are replaced', () => {
    const example = parseEnvFile(readFileSync('.env.example', 'utf8'));
    const { MASTER_KEYS, TOKEN_SECRET } = VALID_ENV;
    expect(() => parseEnv(serverEnvSchema, { ...example })).toThrow(
      /MASTER_KEYS.*\n.*TOKEN_SECRET/,
    );
    expect(() =>
      parseEnv(serverEnvSchema, { ...example, MASTER_KEYS, TOKEN_SECRET }),
    ).not.toThrow();
  });
});

describe('release process', () => {
  let database: TestDatabase;
  let smtpSink: SmtpSink;
  let env: Record<string, string>;
  let server: ServerProcess;

  const startRelease = (variables = {}) =>
    spawnServer('dist/server/index.mjs', { ...env, ...variables });

  async function signInWithCode(url: string) {
    const email = createEmail();
    const { body } = await verifyCode(url, email, await requestCode({ url, smtpSink }, email));
    return { ...body, ...createDevice(url, body.accessToken) };
  }

  beforeAll(async () => {
    await buildServer();
    database = await createTestDatabase();
    smtpSink = await startSmtpSink();
    env = createReleaseEnv(database.url, smtpSink.url);
    server = await startRelease();
  });

  afterAll(async () => {
    await server?.stop();
    await smtpSink.close();
    await database.drop();
  });

  it('serves sign-in, sync and scan', async () => {
    const phone = await signInWithCode(server.url);
    expect((await phone.sync({ milestones: [createMilestone()] })).cursor).toBe(1);
    const scan = await phone.http.post('/ai/scan').send({ text: 'Výkon: Apendektómia' });
    expect(scan.body.procedure).toBe('Apendektómia');
  });

  it('reads the longest text on its worker thread', async () => {
    const { http } = await signInWithCode(server.url);
    const text = 'Výkon: Apendektómia\n\n'.padEnd(MAX_SCAN_TEXT_LENGTH, 'Bez komplikácií. ');
    expect((await http.post('/ai/scan').send({ text })).body.procedure).toBe('Apendektómia');
  });

  it('serves no dev route and no CORS header', async () => {
    const { http, user } = await signInWithCode(server.url);
    expectError(await http.get('/dev/mailbox').query({ email: user.email }), 404, 'not_found');
    expectError(await http.put('/dev/entitlement').send({ state: 'active' }), 404, 'not_found');
    expectError(await http.put('/dev/ai').send({ mode: 'fixed' }), 404, 'not_found');
    const { headers } = await request(server.url).get('/health').set('Origin', server.url);
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('exits with the name of an invalid variable', async () => {
    await expect(startRelease({ DATA_REGION: 'US' })).rejects.toThrow(/Exit code 1.*DATA_REGION/s);
  });

  it('refuses a database of another master key, as the dev server does', async () => {
    const refusal = /master key.*MASTER_KEYS/;
    await expect(startRelease({ MASTER_KEYS: `1:${generateSecret()}` })).rejects.toThrow(refusal);
    await expect(startDevServer({ databaseUrl: database.url })).rejects.toThrow(refusal);
  });

  it('answers the request in flight before it exits on SIGTERM', async () => {
    const replica = await startRelease();
    onTestFinished(async () => void (await replica.stop('SIGKILL')));
    const phone = await signInWithCode(replica.url);
    const lock = await holdAccountLock(database.url, phone.user.id);
    const reply = phone.sync({ milestones: [createMilestone()] });
    await lock.waitForBlockedQuery();

    const exitCode = replica.stop('SIGTERM');
    await expect.poll(replica.getOutput, { timeout: 60_000 }).toContain('Shutting down');
    await lock.release();
    expect((await reply).results).toMatchObject([{ outcome: 'applied' }]);
    expect(await exitCode).toBe(0);
  });
});
