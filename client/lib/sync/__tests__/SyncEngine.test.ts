import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { ApiError } from '@/lib/api';
import { storeLocalRecords } from '@/lib/db';
import { NOW, addEntry, buildTestEntry } from '@/lib/db/__tests__/fixtures';
import { openTestDatabase } from '@dev/testing/sqlcipher';
import { FREE_ENTITLEMENT } from '@shared/billing';
import { PROFILE_DEFAULTS } from '@shared/profile';
import { createSyncEngine } from '..';

// Scheduling needs fake timers, so these tests use a stub; runSync.test.ts uses the real server.

const OFFLINE_ERROR = new ApiError('offline', 'No connection.');
const EMPTY_REPLY = {
  cursor: 0,
  hasMore: false,
  latestRevision: 0,
  syncEpoch: randomUUID(),
  results: [],
  entries: [],
  milestones: [],
  badges: [],
  conflicts: [],
  rejected: [],
  profile: { ...PROFILE_DEFAULTS, changedAt: {} },
  usage: { month: '2026-03', scans: 0, voice: 0 },
  entitlement: FREE_ENTITLEMENT,
};

async function acceptEntries({ entries }) {
  const results = entries.map(({ baseRevision, ...entry }) => ({
    id: entry.id,
    recordType: 'entry',
    outcome: 'applied',
    record: { ...entry, revision: baseRevision + 1 },
  }));
  return { ...EMPTY_REPLY, results };
}

async function startEngine() {
  const database = await openTestDatabase();
  const syncRecords = vi.fn(acceptEntries);
  const engine = await createSyncEngine(database, { syncRecords });
  onTestFinished(() => engine.stop().then(database.close));
  return { database, syncRecords, engine };
}

beforeEach(() => void vi.useFakeTimers({ now: NOW }));
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('syncs once after a burst of local changes, and not after other changes', async () => {
  const { database, syncRecords } = await startEngine();
  await database.write('captures', async () => {});
  expect(vi.getTimerCount()).toBe(0);

  await database.write('local', addEntry);
  await database.write('local', addEntry);
  await vi.runAllTimersAsync();
  expect(syncRecords.mock.calls.map(([{ entries }]) => entries.length)).toEqual([2]);
});

it('runs one sync at a time, and one more for all requests made meanwhile', async () => {
  const { engine, syncRecords } = await startEngine();
  let resolveReply;
  syncRecords.mockReturnValueOnce(new Promise((resolve) => (resolveReply = resolve)));
  const runs = [engine.requestSync()];
  await vi.runAllTimersAsync();
  runs.push(engine.requestSync(), engine.requestSync());
  await vi.runAllTimersAsync();
  expect(syncRecords).toHaveBeenCalledTimes(1);
  expect(engine.getStatus().isRunning).toBe(true);

  resolveReply(EMPTY_REPLY);
  await Promise.all(runs);
  expect(syncRecords).toHaveBeenCalledTimes(2);
  expect(engine.getStatus()).toMatchObject({ isRunning: false, lastSyncedAt: NOW.toISOString() });
});

it('backs off exponentially up to five minutes, until a run succeeds', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);
  const { engine, syncRecords } = await startEngine();
  syncRecords.mockRejectedValue(OFFLINE_ERROR);
  await engine.requestSync();
  const delaysSeconds = [];
  while (delaysSeconds.length < 10) {
    const startTime = Date.now();
    await vi.advanceTimersToNextTimerAsync();
    delaysSeconds.push((Date.now() - startTime) / 1000);
  }
  expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  expect(engine.getStatus()).toMatchObject({ failure: 'offline', lastSyncedAt: null });

  syncRecords.mockImplementation(acceptEntries);
  await engine.requestSync();
  expect(engine.getStatus().failure).toBeNull();
  expect(vi.getTimerCount()).toBe(0);
});

it('restarts the backoff when a failed run has stored a reply', async () => {
  const { engine, syncRecords } = await startEngine();
  syncRecords.mockRejectedValue(OFFLINE_ERROR);
  for (let index = 0; index < 5; index++) await engine.requestSync();
  syncRecords.mockResolvedValueOnce({ ...EMPTY_REPLY, latestRevision: 1, hasMore: true });
  await engine.requestSync();

  syncRecords.mockImplementation(acceptEntries);
  await vi.advanceTimersByTimeAsync(2000);
  expect(engine.getStatus().hasCompletedFirstSync).toBe(true);
});

it('waits for Retry-After, also after a local change', async () => {
  const { database, engine, syncRecords } = await startEngine();
  syncRecords.mockRejectedValueOnce(new ApiError('rate_limited', '', { retryAfterSeconds: 40 }));
  await engine.requestSync();
  await database.write('local', addEntry);

  await vi.advanceTimersByTimeAsync(39_999);
  expect(engine.getStatus().failure).toBe('error');
  await vi.advanceTimersByTimeAsync(1);
  expect(engine.getStatus().failure).toBeNull();
});

it('transfers smaller batches after a timeout', async () => {
  const { database, engine, syncRecords } = await startEngine();
  const entries = Array.from({ length: 300 }, () => buildTestEntry());
  syncRecords.mockImplementation(async (request) => {
    const isSmall = request.entries.length <= 100 && request.maxPageBytes <= 50_000;
    if (!isSmall) throw new ApiError('timeout', 'The connection is too slow.');
    return acceptEntries(request);
  });
  await database.write('local', (connection) => storeLocalRecords(connection, { entries }));
  await vi.runAllTimersAsync();

  expect(engine.getStatus()).toMatchObject({ failure: null, hasCompletedFirstSync: true });
});

it('reports the progress of the first sync and stores its completion', async () => {
  const { database, engine, syncRecords } = await startEngine();
  syncRecords
    .mockResolvedValueOnce({ ...EMPTY_REPLY, cursor: 500, latestRevision: 2000, hasMore: true })
    .mockRejectedValueOnce(OFFLINE_ERROR);
  await engine.requestSync();
  const expectedStatus = { hasCompletedFirstSync: false, firstSyncProgress: 0.25 };
  expect(engine.getStatus()).toMatchObject(expectedStatus);

  await engine.requestSync();
  const restartedEngine = await createSyncEngine(database, { syncRecords });
  expect(engine.getStatus()).toMatchObject({ hasCompletedFirstSync: true, firstSyncProgress: 1 });
  expect(restartedEngine.getStatus()).toEqual(engine.getStatus());
});

it('cancels the active request on stop, and never runs again', async () => {
  const { database, engine, syncRecords } = await startEngine();
  syncRecords.mockImplementation(
    (_request, signal) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  void engine.requestSync();
  await vi.runAllTimersAsync();
  await engine.stop();
  await database.write('local', addEntry);
  await engine.requestSync();

  expect(syncRecords).toHaveBeenCalledTimes(1);
  expect(vi.getTimerCount()).toBe(0);
});
