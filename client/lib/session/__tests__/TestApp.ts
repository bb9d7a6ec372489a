import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { countEntries } from '@/lib/db';
import { addEntry, createDatabasePath } from '@/lib/db/__tests__/fixtures';
import { createSqlcipherOpener } from '@dev/testing/sqlcipher';
import { createEmail } from '@dev/testing/testAccounts';
import { DAY_MS, MINUTE_MS } from '@shared/date';
import { createSessionManager } from '..';
import { dropConnection, startFaultProxy } from './faultProxy';

export const ACCESS_TOKEN_EXPIRY_MS = 16 * MINUTE_MS;
export const REFRESH_TOKEN_EXPIRY_MS = 91 * DAY_MS;

export function waitUntil(predicate) {
  return vi.waitUntil(predicate, { timeout: 60_000, interval: 10 });
}

function createMemorySecretStore(secrets) {
  return {
    getSecret: async (name) => secrets.get(name) ?? null,
    setSecret: async (name, value) => void secrets.set(name, value),
    deleteSecret: async (name) => void secrets.delete(name),
  };
}

/** One installation: a session manager on a SQLCipher file, behind a proxy that injects faults. */
export class TestApp {
  secrets = new Map();
  databasePath = createDatabasePath();
  secretStore = createMemorySecretStore(this.secrets);
  databaseOpener = createSqlcipherOpener(this.databasePath);
  onEraseDevice = vi.fn(async () => {});
  confirmErasure = vi.fn(async () => true);

  static async createSignedIn(server, email = createEmail()) {
    const app = Object.assign(new TestApp(), { server, proxy: await startFaultProxy(server.url) });
    onTestFinished(() => app.manager.close());
    await app.launchProcess();
    await app.signIn(email);
    await app.runSync();
    return app;
  }

  get state() {
    return this.manager.getState();
  }

  /** Starts a new process on the same storage. */
  async launchProcess() {
    await this.manager?.close();
    const { secretStore, databaseOpener, onEraseDevice } = this;
    const apiUrl = this.proxy.url;
    this.manager = createSessionManager({ apiUrl, secretStore, databaseOpener, onEraseDevice });
    await this.manager.restoreSession();
  }

  async requestCode(email) {
    await this.manager.requestCode(email, 'sk');
    return this.server.smtpSink.findMessage(email).code;
  }

  async signIn(email = this.email) {
    this.email = email;
    return this.manager.verifyCode(email, await this.requestCode(email), this.confirmErasure);
  }

  setOnline(isOnline) {
    this.proxy.handlers = isOnline ? {} : { '*': dropConnection };
  }

  runSync() {
    return this.state.syncEngine.requestSync();
  }

  /** Adds entries that stay pending, because `/sync` is cut off until `setOnline(true)`. */
  async addPendingEntries(count, fields) {
    this.proxy.handlers['/sync'] = dropConnection;
    for (let index = 0; index < count; index++) {
      await this.state.database.write('local', (connection) => addEntry(connection, fields));
    }
  }

  async addSyncedEntries(count, fields) {
    await this.addPendingEntries(count, fields);
    this.setOnline(true);
    await this.runSync();
  }

  async countEntries() {
    return (await this.state.database.read(countEntries)).entryCount;
  }

  waitUntilSignedOut() {
    return waitUntil(() => this.state.status === 'signed_out');
  }

  async expireSession() {
    this.server.advanceClock(REFRESH_TOKEN_EXPIRY_MS);
    this.setOnline(true);
    await this.runSync();
    await this.waitUntilSignedOut();
  }

  listFilePaths() {
    const directory = path.dirname(this.databasePath);
    return readdirSync(directory).map((name) => path.join(directory, name));
  }

  expectErased(reason) {
    expect(this.state).toEqual({ status: 'signed_out', reason, email: null });
    expect(this.listFilePaths()).toEqual([]);
    expect(this.secrets).toEqual(new Map());
    expect(this.onEraseDevice).toHaveBeenLastCalledWith(reason);
  }
}
