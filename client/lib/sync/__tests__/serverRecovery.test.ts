import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { storeLocalRecords, updateProfile } from '@/lib/db';
import { NOW, addMilestone } from '@/lib/db/__tests__/fixtures';
import { generateEntries } from '@dev/sampleData';
import { startServerProcess } from '@dev/testing/serverProcess';
import { registerTestServer } from '@dev/testing/suiteServer';
import { runTransaction } from '@server/db/database';
import { createBackup, setUpServer } from './serverFixtures';
import { addMinutes, deliverRequest, dropRequest, openDevices, syncInOrder } from './SyncDevice';

describe('a killed server', () => {
  // Its tokens must be valid on the system clock, which the child process uses.
  const server = registerTestServer();

  async function hasBlockedStatement() {
    const { rowCount } = await server.dependencies.database.execute(sql`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    return rowCount > 0;
  }

  /** Kills `child` while its write of the request's records waits for a table lock. */
  function killDuringWrite(child, sendRequest) {
    return runTransaction(server.dependencies.database, async (transaction) => {
      await transaction.execute(sql`LOCK TABLE records IN SHARE MODE`);
      const blockedWrite = vi.waitUntil(hasBlockedStatement, { timeout: 60_000 });
      const exit = blockedWrite.then(() => child.stop('SIGKILL'));
      return sendRequest().finally(() => exit);
    });
  }

  async function killAfterCommit(child, sendRequest) {
    await sendRequest();
    await child.stop('SIGKILL');
    return dropRequest();
  }

  it('loses and duplicates nothing of a 20,000-entry upload', { timeout: 400_000 }, async () => {
    let child = await startServerProcess(server.databaseUrl);
    onTestFinished(() => child.stop('SIGKILL'));
    const [phone, newPhone] = await openDevices(server, 2, child.url);
    const period = { endDate: '2020-12-31', monthCount: 240 };
    const entries = generateEntries({ count: 20_000, seed: 1, locale: 'sk', ...period });
    await phone.write(storeLocalRecords, { entries }, NOW);
    const expectedEntries = await phone.listRecords();

    for (const killServer of [killDuringWrite, killAfterCommit]) {
      const run = phone.runSync(...Array(12).fill(deliverRequest), (sendRequest) =>
        killServer(child, sendRequest),
      );
      await expect(run).rejects.toMatchObject({ code: 'offline' });
      expect(await phone.countUnsyncedRecords()).toBeGreaterThan(0);
      child = await startServerProcess(server.databaseUrl, child.port);
    }
    await syncInOrder(phone, newPhone);

    expect(expectedEntries).toHaveLength(20_000);
    expect(await newPhone.listRecords()).toEqual(expectedEntries);
    expect(await newPhone.listConflicts()).toEqual([]);
    expect(await phone.countUnsyncedRecords()).toBe(0);
  });
});

describe('a server restored from an older backup', () => {
  const server = setUpServer();

  it.each([
    ['with a new epoch', true],
    ['without a new epoch', false],
  ])('gets everything back from a device, %s', async (_name, changesEpoch) => {
    const [phone, newPhone] = await openDevices(server, 2);
    const [editedId, deletedId] = await phone.addEntries(300);
    await phone.runSync();
    const restoreBackup = await createBackup(server, [phone, newPhone]);
    await phone.addEntries(700);
    await phone.editEntry(editedId, { notes: 'after the backup' });
    await phone.deleteEntry(deletedId);
    await phone.write(addMilestone);
    const terms = { termsVersion: 1, termsAcceptedAt: NOW.toISOString() };
    await phone.write(updateProfile, { specialty: 'urology', ...terms }, NOW);
    await phone.runSync();
    const expectedSnapshot = await phone.getSnapshot();

    await restoreBackup({ changesEpoch });
    await syncInOrder(phone, newPhone);

    expect(await phone.getSnapshot()).toEqual(expectedSnapshot);
    expect(await newPhone.getSnapshot()).toEqual(expectedSnapshot);
  });

  it.each([
    ['before', true],
    ['after', false],
  ])(
    'keeps a losing edit sent %s the winner, wherever the pull stops',
    async (_order, isLoserFirst) => {
      for (const deliveredCount of [1, 2]) {
        const [phone, tablet] = await openDevices(server, 2);
        const id = await phone.addEntry();
        await syncInOrder(phone, tablet);
        const restoreBackup = await createBackup(server, [phone, tablet]);
        await phone.editEntry(id, { notes: 'later' }, addMinutes(2));
        await tablet.editEntry(id, { notes: 'earlier' }, addMinutes(1));
        if (isLoserFirst) await tablet.runSync();
        await phone.runSync();
        tablet.maxByteCount = 1;
        await tablet
          .runSync(...Array(deliveredCount).fill(deliverRequest), dropRequest)
          .catch(() => undefined);

        await restoreBackup();
        await syncInOrder(tablet, phone, tablet);

        expect(await tablet.listConflicts()).toContainEqual(
          expect.objectContaining({ other: expect.objectContaining({ notes: 'earlier' }) }),
        );
      }
    },
  );

  it('does not reopen a conflict that was resolved after the backup', async () => {
    const [phone, tablet, newPhone] = await openDevices(server, 3);
    const id = await phone.addEntry();
    await syncInOrder(phone, tablet);
    await phone.editEntry(id, { notes: 'later' }, addMinutes(2));
    await tablet.editEntry(id, { notes: 'earlier' }, addMinutes(1));
    await syncInOrder(tablet, phone);
    const restoreBackup = await createBackup(server, [phone, tablet, newPhone]);
    await phone.resolveConflict((await phone.listConflicts())[0], 'keep_both');
    await syncInOrder(phone, tablet);

    await restoreBackup();
    await syncInOrder(tablet, phone, newPhone);

    expect(await newPhone.listRecords()).toHaveLength(2);
    expect(await newPhone.listConflicts()).toEqual([]);
  });
});
