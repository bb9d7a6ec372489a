import { beforeEach, expect, it } from 'vitest';
import { registerTestServer } from '@dev/testing/suiteServer';
import { createWav } from '@dev/testing/wav';
import { requestDigests } from '@server/db/schema';
import { HOUR_MS } from '@shared/date';
import { createAiClient, createReport } from './aiClient';

const START_TIME = Date.parse('2026-03-29T00:00:00Z');

const server = registerTestServer({ overrides: { getNow: () => new Date(START_TIME) } });
let client;

beforeEach(async () => {
  server.advanceClock(START_TIME - server.dependencies.getNow().getTime());
  client = await createAiClient(server);
});

/** Sends `requestCount` requests in parallel and returns the number of replies by status. */
async function countStatuses(requestCount, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const counts = {};
  for (const { status } of await Promise.all(requests)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

const scanReport = (index) => client.postScan(createReport(index));
const sendRecording = (index) => client.postVoice(createWav(1, index));

it('gives a free account exactly 10 drafts for 20 parallel, distinct scans', async () => {
  expect(await countStatuses(20, scanReport)).toEqual({ 200: 10, 402: 10 });
  expect(await client.listUsage()).toEqual([{ scans: 10, voice: 0 }]);
  expect((await scanReport(20)).body.error.code).toBe('quota_exceeded');
});

it('limits recordings separately from scans', async () => {
  await countStatuses(10, scanReport);

  expect(await countStatuses(20, sendRecording)).toEqual({ 200: 10, 402: 10 });
  expect(await client.listUsage()).toEqual([{ scans: 10, voice: 10 }]);
});

it('counts parallel copies of the last free scan once and answers them all', async () => {
  await countStatuses(9, scanReport);

  expect(await countStatuses(20, () => scanReport(9))).toEqual({ 200: 20 });
  expect(await client.listUsage()).toEqual([{ scans: 10, voice: 0 }]);
});

it('answers a retry of counted content at the limit', async () => {
  await countStatuses(10, sendRecording);

  expect((await sendRecording(9)).status).toBe(200);
  expect(await client.listUsage()).toEqual([{ scans: 0, voice: 10 }]);
});

it('counts the same content again 24 hours after it was counted', async () => {
  await scanReport(0);
  await client.advanceClock(24 * HOUR_MS - 1);
  await scanReport(0);
  expect(await client.listUsage()).toEqual([{ scans: 1, voice: 0 }]);

  await client.advanceClock(1);
  await scanReport(0);
  await scanReport(0);
  expect(await client.listUsage()).toEqual([{ scans: 2, voice: 0 }]);
});

it('resets at the start of the UTC month', async () => {
  await countStatuses(10, scanReport);
  await client.advanceClock(72 * HOUR_MS - 1);
  expect((await scanReport(10)).status).toBe(402);

  await client.advanceClock(1);
  expect((await scanReport(10)).status).toBe(200);
  expect((await client.listUsage()).map(({ scans }) => scans)).toEqual([10, 1]);
});

it.each(['trial', 'active'])('has no limit in the state %s, until it expires', async (state) => {
  await client.sendJson('PUT', '/dev/entitlement', { state });
  expect(await countStatuses(12, scanReport)).toEqual({ 200: 12 });

  await client.sendJson('PUT', '/dev/entitlement', { state: 'expired' });
  expect((await scanReport(12)).status).toBe(402);
});

it('counts one report for each of two accounts, under unrelated digests', async () => {
  const { database } = server.dependencies;
  const otherClient = await createAiClient(server);
  await database.delete(requestDigests);

  await scanReport(0);
  await otherClient.postScan(createReport(0));

  const [first, second] = await database.select().from(requestDigests);
  expect(first.digest).not.toEqual(second.digest);
  expect(await otherClient.listUsage()).toEqual([{ scans: 1, voice: 0 }]);
});
