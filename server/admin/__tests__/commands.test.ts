import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startDevServer } from '@dev/server/devServer';
import {
  createDevice,
  createEntry,
  expectError,
  setUpServer,
  signInDevice,
} from '@server/__tests__/testClient';
import { createSession } from '@server/auth/sessions';
import { generateKey } from '@server/crypto/cipher';
import { getCommand } from '../commands';

describe('rotate-master-key', () => {
  const oldKey = [1, generateKey()] as const;
  const newKey = [2, generateKey()] as const;
  const server = setUpServer({ masterKeys: new Map([oldKey]) });
  const startReplica = (...keys: (readonly [number, Buffer])[]) =>
    startDevServer({ databaseUrl: server.databaseUrl, masterKeys: new Map(keys) });

  it('makes the old key useless and the new key sufficient', async () => {
    const phone = await signInDevice(server);
    const { entries } = await phone.sync({ entries: [createEntry()] });
    await expect(startReplica(newKey)).rejects.toThrow(/version 1.*MASTER_KEYS/);

    // During a rolling restart, a replica without the new key still reads every new account.
    const upgradedReplica = await startReplica(oldKey, newKey);
    await createSession(upgradedReplica.dependencies, 'new@example.test');
    await upgradedReplica.close();
    await server.signIn('new@example.test');

    const env = {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      MASTER_KEYS: [oldKey, newKey]
        .map(([version, key]) => `${version}:${key.toString('base64')}`)
        .join(),
    };
    const nodeArguments = ['--import', 'tsx', 'server/admin.ts', 'rotate-master-key'];
    const { stdout } = await promisify(execFile)(process.execPath, nodeArguments, { env });
    expect(stdout).toBe('All keys are under master key 2. Accounts changed: 2.\n');

    await expect(startReplica(oldKey)).rejects.toThrow(/version 2.*MASTER_KEYS/);
    const replica = await startReplica(newKey);
    onTestFinished(replica.close);
    const { accessToken } = await createSession(replica.dependencies, phone.user.email);
    expect((await createDevice(replica.url, accessToken).sync()).entries).toEqual(entries);
  });
});

describe('other commands', () => {
  const server = setUpServer({ overrides: { getNow: () => new Date() } });
  const runAdmin = async (name: string, ...commandArguments: string[]) =>
    getCommand(name, commandArguments.length).run(server.dependencies, ...commandArguments);

  async function writeIdFile(content: string) {
    const directory = await mkdtemp(path.join(tmpdir(), 'sutura-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(path.join(directory, 'ids.txt'), content);
    return path.join(directory, 'ids.txt');
  }

  it('grants Premium and ends it', async () => {
    const phone = await signInDevice(server);
    await runAdmin('grant-premium', phone.user.email.toUpperCase(), '30');
    expect((await phone.sync()).entitlement).toMatchObject({ premium: true, source: 'grant' });
    await runAdmin('grant-premium', phone.user.email, '0');
    expect((await phone.sync()).entitlement.premium).toBe(false);
  });

  it('deletes the accounts in a file with a byte order mark and CRLF, and lists them', async () => {
    const phone = await signInDevice(server);
    await runAdmin('complete-restore', await writeIdFile(`\ufeff${phone.user.id}\r\n\r\n`));
    expectError(await phone.postSync(), 401, 'account_deleted');
    expect(await runAdmin('list-deleted-accounts')).toBe(phone.user.id);
  });

  it('changes nothing when the file has a line that is not an id', async () => {
    const phone = await signInDevice(server);
    const filePath = await writeIdFile(`${phone.user.id}\ntruncated`);
    await expect(runAdmin('complete-restore', filePath)).rejects.toThrow('received "truncated"');
    await phone.sync();
  });

  it.each([
    [['grant-premium', 'nobody@example.test', '30'], 'No account has the email'],
    [['grant-premium', 'nobody@example.test', 'month'], 'received "month"'],
    [['complete-restore', 'missing.txt'], 'missing.txt'],
    [['complete-restore'], 'Usage:'],
    [['unknown'], 'Usage:'],
  ])('explains the failure of %j', async ([name, ...commandArguments], message) => {
    await expect(runAdmin(name, ...commandArguments)).rejects.toThrow(message);
  });
});
