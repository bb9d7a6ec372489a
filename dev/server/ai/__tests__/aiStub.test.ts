import { beforeEach, expect, it } from 'vitest';
import { registerTestServer } from '@dev/testing/suiteServer';
import { createWav } from '@dev/testing/wav';
import { createAiClient, createReport } from '@server/ai/__tests__/aiClient';
import { createAiStub } from '../aiStub';
import { FIXED_DRAFTS } from '../samples';

const server = registerTestServer();
let client;

beforeEach(async () => {
  client = await createAiClient(server);
});

const updateSettings = (settings) => client.sendJson('PUT', '/dev/ai', settings);

it.each([
  ['sk', 'Laparoskopická apendektómia'],
  ['cs', 'Laparoskopická apendektomie'],
  ['en', 'Laparoscopic appendectomy'],
])('structures the %s sample transcript with the real extractor', async (locale, procedure) => {
  const { body } = await client.postVoice(createWav(1), { locale, referenceDate: '2026-03-11' });

  expect(body).toMatchObject({ procedure, date: '2026-03-11', durationMin: 45, role: 'operator' });
});

it('reports that transcripts are samples unless a speech server is set', async () => {
  const env = { TRANSCRIPTION_BASE_URL: server.url };

  expect((await client.sendJson('GET', '/dev/ai')).body).toEqual({ isTranscriptSample: true });
  expect(createAiStub(env, server.dependencies.logger).isTranscriptSample).toBe(false);
});

it('returns the fixed drafts to one account until it selects the normal mode', async () => {
  const otherClient = await createAiClient(server);
  await updateSettings({ mode: 'fixed' });

  expect((await client.postScan('Milk')).body).toEqual(FIXED_DRAFTS.scan);
  expect((await client.postVoice(createWav(1))).body).toEqual(FIXED_DRAFTS.voice);
  expect((await otherClient.postScan('Milk')).status).toBe(422);

  await updateSettings({ mode: 'normal' });
  expect((await client.postScan('Milk')).status).toBe(422);
});

it('answers 503 to the next call only', async () => {
  await updateSettings({ mode: 'unavailable' });

  expect((await client.postScan(createReport())).status).toBe(503);
  expect((await client.postScan(createReport())).status).toBe(200);
});

it('delays the next call only', async () => {
  const aiStub = createAiStub({}, server.dependencies.logger);
  const generateDraft = (kind) => aiStub.generateDraft({ accountId: 'a', capture: { kind } });
  aiStub.updateSettings('a', { mode: 'fixed' });
  aiStub.updateSettings('a', { mode: 'slow', delayMs: 1 });

  const drafts = [generateDraft('scan'), generateDraft('voice')];

  expect(await Promise.race(drafts)).toBe(FIXED_DRAFTS.voice);
  expect(await drafts[0]).toBe(FIXED_DRAFTS.scan);
});

it('uses a given transcript until it is cleared', async () => {
  await updateSettings({ transcript: '' });
  expect((await client.postVoice(createWav(1))).status).toBe(422);

  await updateSettings({ transcript: null });
  expect((await client.postVoice(createWav(1))).status).toBe(200);
});
