import { onTestFinished } from 'vitest';
import { ApiError } from '@/lib/api';
import {
  deleteEntry,
  getEntryDetail,
  getProfile,
  getProgress,
  listBadges,
  parseRecord,
  storeLocalRecords,
  updateEntry,
} from '@/lib/db';
import { NOW, TODAY, addEntry, buildTestEntry } from '@/lib/db/__tests__/fixtures';
import { openTestDatabase } from '@dev/testing/sqlcipher';
import { createTestApiClient } from '@dev/testing/testAccounts';
import { MINUTE_MS } from '@shared/date';
import { countUnsyncedRecords, listConflicts, resolveConflict } from '..';
import { runSync } from '../runSync';

// An interceptor takes the place of one request; `sendRequest` delivers that request to the server.

export const deliverRequest = (sendRequest) => sendRequest();

export async function dropRequest() {
  throw new ApiError('offline', 'The connection was dropped.');
}

export const dropReply = (sendRequest) => sendRequest().then(dropRequest);

/** A client database with an API client, synced explicitly and without a scheduler. */
export class SyncDevice {
  /** Every request that the device has built, delivered or not. */
  requests = [];
  /** Replaces the default size of uploads and pulled pages. */
  maxByteCount;

  /** Without `filePath`, the database is in memory. */
  static async open(apiUrl, session, filePath) {
    const api = createTestApiClient(apiUrl, session);
    const database = await openTestDatabase(filePath);
    return Object.assign(new SyncDevice(), { api, database, filePath, user: session.user });
  }

  async signIn(server) {
    this.api = createTestApiClient(server.url, await server.signIn(this.user.email));
  }

  async reopenDatabase() {
    await this.database.close();
    this.database = await openTestDatabase(this.filePath);
  }

  read(query, ...parameters) {
    return this.database.read((connection) => query(connection, ...parameters));
  }

  write(operation, ...parameters) {
    return this.database.write('local', (connection) => operation(connection, ...parameters));
  }

  /** `interceptors` apply to the run's requests in order; later requests are delivered. */
  runSync(...interceptors) {
    const syncRecords = (request) => {
      this.requests.push(request);
      return (interceptors.shift() ?? deliverRequest)(() => this.api.syncRecords(request));
    };
    return runSync(this.database, { syncRecords }, { maxByteCount: this.maxByteCount });
  }

  /** Runs `operation` after the server has answered the first request, before it is applied. */
  runSyncDuring(operation) {
    return this.runSync((sendRequest) => sendRequest().finally(operation));
  }

  async addEntry(fields, now) {
    return (await this.write(addEntry, fields, now)).entry.id;
  }

  async addEntries(count, fields) {
    const entries = Array.from({ length: count }, () => buildTestEntry(fields));
    await this.write(storeLocalRecords, { entries }, NOW);
    return entries.map(({ id }) => id);
  }

  getEntry(id) {
    return this.read(getEntryDetail, id);
  }

  async editEntry(id, changes, now = NOW) {
    const { entry } = await this.getEntry(id);
    await this.write(updateEntry, entry, { ...entry, ...changes }, now);
  }

  deleteEntry(id, now = NOW) {
    return this.write(deleteEntry, id, now);
  }

  listConflicts() {
    return this.read(listConflicts);
  }

  resolveConflict({ id }, resolution, now = NOW) {
    return this.write(resolveConflict, id, resolution, now);
  }

  countUnsyncedRecords() {
    return this.read(countUnsyncedRecords);
  }

  /** Returns the rows of `table` that meet the SQL `condition`, by id. */
  async listRecords(table = 'entries', condition = 'deleted_at IS NULL') {
    const sql = `SELECT record FROM ${table} WHERE ${condition} ORDER BY id`;
    const rows = await this.read((connection) => connection.queryRows(sql));
    return rows.map(({ record }) => parseRecord(record));
  }

  /** Returns everything that must be equal on two fully synced devices. */
  async getSnapshot() {
    const conflicts = await this.listConflicts();
    return {
      entries: await this.listRecords('entries', 'TRUE'),
      milestones: await this.listRecords('milestones', 'TRUE'),
      conflicts: conflicts.sort((left, right) => left.id.localeCompare(right.id)),
      badges: new Set(await this.read(listBadges)),
      profile: await this.read(getProfile),
      progress: await this.read(getProgress, TODAY),
      unsyncedCount: await this.countUnsyncedRecords(),
    };
  }
}

/** Opens `count` devices of one new account until the current test ends. */
export async function openDevices(server, count, apiUrl = server.url) {
  const session = await server.signIn();
  const devices = await Promise.all(
    Array.from({ length: count }, () => SyncDevice.open(apiUrl, session)),
  );
  onTestFinished(() => Promise.all(devices.map(({ database }) => database.close())));
  return devices;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.runSync();
}

export function addMinutes(minuteCount) {
  return new Date(NOW.getTime() + minuteCount * MINUTE_MS);
}

export const MINUTES_PER_YEAR = 365 * 24 * 60;
