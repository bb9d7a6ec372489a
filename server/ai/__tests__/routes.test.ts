import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { registerTestServer } from '@dev/testing/suiteServer';
import { createWav } from '@dev/testing/wav';
import { MAX_AUDIO_BYTES, MAX_SCAN_TEXT_LENGTH } from '@shared/api';
import { structuredDraftSchema } from '@shared/draft';
import { createAiClient, createReport, readFixture } from './aiClient';

const server = registerTestServer();
let client;

beforeEach(async () => {
  client = await createAiClient(server);
});

it.each(['/ai/scan', '/ai/voice'])('POST %s requires a bearer token', async (path) => {
  expect((await fetch(server.url + path, { method: 'POST' })).status).toBe(401);
});

describe('POST /ai/scan', () => {
  it('returns the draft of a report and counts one scan', async () => {
    const { status, body } = await client.postScan(createReport());

    expect(status).toBe(200);
    expect(structuredDraftSchema.parse(body)).toMatchObject({
      date: '2024-05-02',
      procedure: 'Laparoscopic appendectomy',
      diagnosis: 'Acute appendicitis',
    });
    expect(await client.listUsage()).toEqual([{ scans: 1, voice: 0 }]);
  });

  it.each(['Milk, bread and two apples', ' \n '])('answers 422 to %j', async (text) => {
    const { status, body } = await client.postScan(text);

    expect([status, body.error.code]).toEqual([422, 'no_procedure_found']);
    expect(await client.listUsage()).toEqual([]);
  });

  it.each(['ž ', '\u0001'])('accepts the longest text, padded with %j', async (padding) => {
    const text = `${createReport()}\n\n`.padEnd(MAX_SCAN_TEXT_LENGTH, padding);

    expect((await client.postScan(text)).status).toBe(200);
  });

  it.each([
    ['text', { text: '' }],
    ['text', { text: 42 }],
    ['text', { text: 'a'.repeat(MAX_SCAN_TEXT_LENGTH + 1) }],
    ['locale', { text: 'a', locale: 'de' }],
    ['referenceDate', { text: 'a', referenceDate: '2026-02-30' }],
  ])('answers 400 and names an invalid %s', async (field, request) => {
    const { status, body } = await client.sendJson('POST', '/ai/scan', request);

    expect([status, body.error.code]).toEqual([400, 'invalid_request']);
    expect(body.error.message).toContain(field);
  });
});

describe('POST /ai/voice', () => {
  it.each([
    ['AAC', 'audio/mp4', readFixture('aac-1s.m4a')],
    ['fragmented MP4', 'audio/mp4;codecs=opus', readFixture('chromium-fragmented.mp4')],
    ['WebM', 'audio/webm', readFixture('chromium.webm')],
    ['WebM without a duration', 'audio/webm;codecs=opus', readFixture('chromium-streamed.webm')],
    ['interrupted WebM', 'audio/webm', readFixture('chromium-streamed.webm').subarray(0, 1000)],
    ['WAV of 185 s', 'Audio/WAV', createWav(185)],
  ])('accepts %s as %s', async (_name, contentType, bytes) => {
    expect((await client.postVoice(bytes, { contentType })).status).toBe(200);
    expect(await client.listUsage()).toEqual([{ scans: 0, voice: 1 }]);
  });

  it.each([
    ['another audio type', 'audio/mpeg', createWav(1)],
    ['JSON', 'application/json', Buffer.from('{}')],
    ['an empty body', 'audio/wav', Buffer.alloc(0)],
    ['text', 'audio/webm', Buffer.from('not audio '.repeat(100))],
    ['a mislabelled container', 'audio/mp4', createWav(1)],
    ['a header without samples', 'audio/wav', createWav(0)],
    ['truncated MP4', 'audio/mp4', readFixture('aac-1s.m4a').subarray(0, 600)],
  ])('answers 415 to %s', async (_name, contentType, bytes) => {
    const { status, body } = await client.postVoice(bytes, { contentType });

    expect([status, body.error.code]).toEqual([415, 'unsupported_audio']);
  });

  it.each([
    ['WAV of 186 s', 'audio/wav', createWav(186)],
    ['AAC of 186 s', 'audio/mp4', readFixture('aac-186s.m4a')],
    ['WebM of 186 s without a duration', 'audio/webm', readFixture('streamed-186s.webm')],
    ['more than 8 MB', 'audio/wav', Buffer.alloc(MAX_AUDIO_BYTES + 1)],
  ])('answers 413 to %s', async (_name, contentType, bytes) => {
    const { status, body } = await client.postVoice(bytes, { contentType });

    expect([status, body.error.code]).toEqual([413, 'payload_too_large']);
  });

  it('resolves a relative date against referenceDate and omits a patient named aloud', async () => {
    const transcript = 'Patient John Hargreaves. Yesterday I performed an appendectomy.';
    await client.sendJson('PUT', '/dev/ai', { transcript });

    const { body } = await client.postVoice(createWav(1), { referenceDate: '2026-01-01' });

    expect(body).toMatchObject({ date: '2025-12-31', procedure: 'Appendectomy' });
    expect(JSON.stringify(body)).not.toContain('Hargreaves');
  });

  it.each([{}, { locale: '', referenceDate: '' }])(
    "uses the profile's language with %j",
    async (query) => {
      const profile = { locale: 'sk', changedAt: { locale: '2026-01-01T00:00:00.000Z' } };
      await client.sendJson('POST', '/sync', { deviceId: randomUUID(), cursor: 0, profile });

      expect((await client.postVoice(createWav(1), query)).body.procedure).toContain('apendektómi');
    },
  );
});
