import { onTestFinished } from 'vitest';
import { createDatabasePath } from '@/lib/db/__tests__/fixtures';
import { deliverRequest } from '@/lib/sync/__tests__/SyncDevice';
import { openTestDatabase } from '@dev/testing/sqlcipher';
import { createTestApiClient } from '@dev/testing/testAccounts';
import { CaptureQueue, getCapture } from '..';

/** A capture queue on an encrypted database file, signed in to a new account on `server`. */
export class QueueDevice {
  /** Takes the place of every upload. */
  interceptor = deliverRequest;
  uploadCount = 0;
  databasePath = createDatabasePath();

  static async open(server) {
    const device = new QueueDevice();
    const tokens = await server.signIn();
    device.api = createTestApiClient(server.url, tokens);
    await device.launchApp();
    onTestFinished(() => device.closeApp());
    return device;
  }

  async launchApp() {
    const interceptMethod = (name) => (request, signal) => {
      this.uploadCount++;
      return this.interceptor(() => this.api[name](request, signal));
    };
    const api = {
      structureScan: interceptMethod('structureScan'),
      structureVoice: interceptMethod('structureVoice'),
    };
    this.database = await openTestDatabase(this.databasePath);
    this.queue = new CaptureQueue({ database: this.database, api });
    await waitForDatabaseWork();
  }

  async closeApp() {
    await this.queue.stop();
    await this.database.close();
  }

  read(query, ...parameters) {
    return this.database.read((connection) => query(connection, ...parameters));
  }

  /** Returns the capture as its first upload leaves it. */
  async submitContent(content) {
    const id = await this.queue.enqueueCapture(content, 'en');
    await this.queue.processCapture(id);
    return this.read(getCapture, id);
  }

  /** Makes the queue look for due captures, as its timer does. */
  async triggerRun() {
    await this.database.write('captures', async () => {});
    await waitForDatabaseWork();
  }

  async countStoredContents() {
    const sql = 'SELECT id FROM captures WHERE redacted_text IS NOT NULL OR audio IS NOT NULL';
    return (await this.read((connection) => connection.queryRows(sql))).length;
  }

  setAi(settings) {
    return this.api.requestApi('PUT', '/dev/ai', settings);
  }

  async getServerUsage() {
    const { usage } = await this.api.syncRecords({ deviceId: crypto.randomUUID(), cursor: 0 });
    return usage;
  }
}

/** The test database is synchronous, so pending operations finish within one macrotask. */
function waitForDatabaseWork() {
  return new Promise(setImmediate);
}
