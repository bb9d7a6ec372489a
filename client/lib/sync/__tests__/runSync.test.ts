import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  finishImport,
  getMilestoneDetail,
  getProfile,
  getValue,
  importRecords,
  listBadges,
  setValues,
  storeLocalRecords,
  updateProfile,
} from '@/lib/db';
import { NOW, TODAY, addMilestone, buildTestEntry } from '@/lib/db/__tests__/fixtures';
import { DAY_MS, addDays, toLocalDate } from '@shared/date';
import { setUpServer } from './serverFixtures';
import {
  MINUTES_PER_YEAR,
  addMinutes,
  deliverRequest,
  dropReply,
  dropRequest,
  openDevices,
  syncInOrder,
} from './SyncDevice';

const server = setUpServer();

describe('uploading and pulling', () => {
  it('keeps an entry pending while offline and marks it synced afterwards', async () => {
    const [phone] = await openDevices(server, 1);
    const id = await phone.addEntry();

    await expect(phone.runSync(dropRequest)).rejects.toMatchObject({ code: 'offline' });
    expect(await phone.getEntry(id)).toMatchObject({ syncState: 'pending' });
    await phone.runSync();
    expect(await phone.getEntry(id)).toMatchObject({ syncState: 'synced' });
  });

  it('regression (Sync): 400 entries tagged after a lost reply give no conflict', async () => {
    const [phone, tablet] = await openDevices(server, 2);
    await phone.addEntries(400, { procedure: 'Sutúra rany' });
    await expect(phone.runSync(dropReply)).rejects.toThrow();
    const { milestone } = await phone.write(addMilestone, { targetCount: 1000 });
    const tags = { milestoneIds: [milestone.id] };
    const entries = (await phone.listRecords()).map((entry) => ({ ...entry, ...tags }));
    await phone.write(storeLocalRecords, { entries }, NOW);
    await expect(phone.runSync(dropReply)).rejects.toThrow();
    await syncInOrder(phone, tablet);

    expect(await tablet.listRecords()).toHaveLength(400);
    expect(await tablet.read(getMilestoneDetail, milestone.id, TODAY)).toMatchObject({
      count: 400,
    });
    expect(await tablet.listConflicts()).toEqual([]);
    expect(await phone.getSnapshot()).toEqual(await tablet.getSnapshot());
  });

  it('regression (Sync): devices with 200 and 4 unsynced entries both get 204', async () => {
    const [phone, tablet] = await openDevices(server, 2);
    await phone.addEntries(200);
    await tablet.addEntries(4);
    await Promise.all([phone.runSync(), tablet.runSync()]);
    await syncInOrder(phone, tablet);

    expect(await phone.listRecords()).toHaveLength(204);
    expect(await tablet.listRecords()).toEqual(await phone.listRecords());
  });

  it('keeps an edit made during a request pending until the next request', async () => {
    const [phone, tablet] = await openDevices(server, 2);
    const id = await phone.addEntry();
    const editDuringRequest = (sendRequest) =>
      sendRequest().finally(() => phone.editEntry(id, { notes: 'edited' }));

    await expect(phone.runSync(editDuringRequest, dropRequest)).rejects.toThrow();
    const expectedDetail = { syncState: 'pending', entry: { notes: 'edited' } };
    expect(await phone.getEntry(id)).toMatchObject(expectedDetail);
    await syncInOrder(phone, tablet);
    expect(await tablet.getEntry(id)).toMatchObject({ ...expectedDetail, syncState: 'synced' });
  });

  it('bounds each batch in count and bytes', async () => {
    const [phone] = await openDevices(server, 1);
    await phone.write(addMilestone);
    await phone.addEntries(600);
    await phone.runSync();
    await phone.addEntries(100, { notes: 'ž'.repeat(5000) });
    await phone.runSync();

    expect(await phone.countUnsyncedRecords()).toBe(0);
    for (const request of phone.requests) {
      expect(request.entries.length + request.milestones.length).toBeLessThanOrEqual(500);
      expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThan(300_000);
    }
  });

  it('resumes an interrupted pull and awards no badge from partial data', async () => {
    const [phone, tablet] = await openDevices(server, 2);
    await phone.addEntries(700);
    await phone.runSync();

    await expect(tablet.runSync(deliverRequest, dropRequest)).rejects.toThrow();
    const { cursor, badges, progress } = tablet.requests[1];
    expect({ cursor, badges, progress }).toEqual({ cursor: 500, badges: [], progress: {} });
    await tablet.runSync();
    expect(tablet.requests[2].cursor).toBe(500);
    expect(await tablet.getSnapshot()).toEqual(await phone.getSnapshot());
  });

  it('holds an import back until it can no longer be undone', async () => {
    const [phone] = await openDevices(server, 1);
    await phone.write(importRecords, { entries: [buildTestEntry()] });
    await phone.runSync();
    expect(await phone.countUnsyncedRecords()).toBe(1);

    await phone.write(finishImport);
    await phone.runSync();
    expect(await phone.countUnsyncedRecords()).toBe(0);
  });

  it('refreshes screens only when a reply changes something', async () => {
    const [phone] = await openDevices(server, 1);
    const nextYear = addMinutes(MINUTES_PER_YEAR);
    await phone.addEntry();
    await phone.addEntry({ date: toLocalDate(nextYear) }, nextYear);
    await phone.write(updateProfile, { workplace: 'UNB', termsVersion: 1 });
    const handleChange = vi.fn();
    phone.database.subscribe(handleChange);

    await syncInOrder(phone, phone, phone);
    expect(handleChange.mock.calls).toEqual([['remote'], ['internal'], ['internal']]);
  });

  it.each([
    ['omits an outcome', () => ({ results: [] })],
    ['keeps changing the epoch', () => ({ syncEpoch: crypto.randomUUID() })],
  ])('fails without looping when the server %s', async (_name, createOverrides) => {
    const [phone] = await openDevices(server, 1);
    await phone.runSync();
    await phone.addEntry();
    const alterReply = async (sendRequest) => ({ ...(await sendRequest()), ...createOverrides() });

    await expect(phone.runSync(alterReply, alterReply)).rejects.toThrow();
    expect(await phone.countUnsyncedRecords()).toBe(1);
  });
});

describe('rejected records and wrong clocks', () => {
  it('regression (Sync): one invalid record among 20 is rejected alone', async () => {
    const [phone, tablet] = await openDevices(server, 2);
    const invalidEntry = { ...buildTestEntry(), durationMin: 5000 };
    await phone.addEntries(19);
    await phone.write(storeLocalRecords, { entries: [invalidEntry] });
    await syncInOrder(phone, phone, tablet);

    expect(await tablet.listRecords()).toHaveLength(19);
    expect(await phone.getEntry(invalidEntry.id)).toMatchObject({
      syncState: 'rejected',
      rejection: { field: 'durationMin', reason: 'invalid_duration' },
    });
    expect(await phone.countUnsyncedRecords()).toBe(1);
    expect(phone.requests.at(-1).entries).toEqual([]);
  });

  it.each([
    ['a year ahead, then corrected', [MINUTES_PER_YEAR, MINUTES_PER_YEAR + 1, 0]],
    ['stalled', [0, 0, 0]],
    ['going back', [-1, -60, -MINUTES_PER_YEAR]],
  ])('regression (Sync): no edit is lost with a clock %s', async (_name, minuteOffsets) => {
    const [phone, tablet] = await openDevices(server, 2);
    const id = await phone.addEntry();
    for (const [index, minuteOffset] of minuteOffsets.entries()) {
      await phone.editEntry(id, { notes: `edit ${index}` }, addMinutes(minuteOffset));
      await syncInOrder(phone, tablet);
      expect((await tablet.getEntry(id)).entry.notes).toBe(`edit ${index}`);
    }
    await tablet.editEntry(id, { notes: 'correct clock' });
    await syncInOrder(tablet, phone);

    const expectedDetail = { syncState: 'synced', entry: { notes: 'correct clock' } };
    expect(await phone.getEntry(id)).toMatchObject(expectedDetail);
  });

  it('regression (Sync): a future-dated entry is rejected and syncs once corrected', async () => {
    const [phone, tablet] = await openDevices(server, 2);
    const nextYear = addMinutes(MINUTES_PER_YEAR);
    const id = await phone.addEntry({ date: toLocalDate(nextYear) }, nextYear);
    await phone.runSync();
    const expectedRejection = { field: 'date', reason: 'date_in_future' };
    expect((await phone.getEntry(id)).rejection).toMatchObject(expectedRejection);

    await phone.editEntry(id, { date: TODAY });
    await syncInOrder(phone, tablet);
    expect((await tablet.getEntry(id)).entry.date).toBe(TODAY);
  });

  it('sends future-dated entries once per run, until their date has come', async () => {
    const [phone] = await openDevices(server, 1);
    await phone.addEntries(600, { date: addDays(TODAY, 3) });
    await phone.runSync();
    expect(phone.requests.flatMap(({ entries }) => entries)).toHaveLength(600);
    expect(await phone.countUnsyncedRecords()).toBe(600);

    const durationMs = 3 * DAY_MS;
    server.advanceClock(durationMs);
    onTestFinished(() => server.advanceClock(-durationMs));
    await phone.runSync();
    expect(await phone.countUnsyncedRecords()).toBe(0);
  });
});

describe('account data', () => {
  it('merges badges as a union with the earliest date', async () => {
    const [phone, tablet] = await openDevices(server, 2);
    await phone.addEntry({ source: 'scan' }, addMinutes(5));
    await tablet.addEntry({}, addMinutes(1));
    const [firstEntryBadge] = await tablet.read(listBadges);
    const phoneBadges = await phone.read(listBadges);
    await syncInOrder(phone, tablet, phone);

    const laterBadges = phoneBadges.filter(({ code }) => code !== firstEntryBadge.code);
    expect(laterBadges).toHaveLength(1);
    expect(await phone.read(listBadges)).toEqual([firstEntryBadge, ...laterBadges]);
    expect(await tablet.read(listBadges)).toEqual([firstEntryBadge, ...laterBadges]);
  });

  it('merges the profile per field, and the later change wins', async () => {
    const [phone, tablet] = await openDevices(server, 2);
    await phone.write(updateProfile, { displayName: 'Eva', workplace: 'Later' }, addMinutes(-1));
    await tablet.write(updateProfile, { stage: 'trainee', workplace: 'Earlier' }, addMinutes(-2));
    await syncInOrder(phone, tablet, phone);

    const expectedProfile = { displayName: 'Eva', stage: 'trainee', workplace: 'Later' };
    expect(await phone.read(getProfile)).toMatchObject(expectedProfile);
    expect(await tablet.read(getProfile)).toMatchObject(expectedProfile);
    expect(phone.requests.at(-1).profile).toEqual({});
  });

  it('keeps a profile change made during a request', async () => {
    const [phone, tablet] = await openDevices(server, 2);
    await phone.write(updateProfile, { workplace: 'First' }, NOW);
    await phone.runSyncDuring(() => phone.write(updateProfile, { workplace: 'Second' }, NOW));
    await tablet.runSync();

    expect(await tablet.read(getProfile)).toMatchObject({ workplace: 'Second' });
  });

  it('takes usage and entitlement from the server, unless they are newer locally', async () => {
    const [phone, tablet] = await openDevices(server, 2);
    await phone.runSyncDuring(async () =>
      phone.write(setValues, { entitlement: await phone.api.startTrial() }),
    );
    await tablet.write(setValues, { usage: { month: '2026-03', scans: 7, voice: 0 } });
    await tablet.runSync();

    expect(await phone.read(getValue, 'entitlement')).toMatchObject({ premium: true });
    expect(await tablet.read(getValue, 'entitlement')).toMatchObject({ premium: true });
    expect(await tablet.read(getValue, 'usage')).toEqual({ month: '2026-03', scans: 0, voice: 0 });
  });
});
