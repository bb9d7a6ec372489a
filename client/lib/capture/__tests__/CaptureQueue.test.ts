import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ApiError } from '@/lib/api';
import { getValue, setValues } from '@/lib/db';
import { deliverRequest, dropReply, dropRequest } from '@/lib/sync/__tests__/SyncDevice';
import { registerTestServer } from '@dev/testing/suiteServer';
import { createWav } from '@dev/testing/wav';
import { DAY_MS, MINUTE_MS } from '@shared/date';
import {
  countQueuedCaptures,
  deleteCapture,
  getCapture,
  getCaptureDraft,
  getRemainingMinutes,
} from '..';
import { QueueDevice } from './QueueDevice';

const SCAN = { kind: 'scan', redactedText: 'Patient: [NAME]\nProcedure: Open appendectomy' };
const VOICE = { kind: 'voice', audio: createWav(2), mimeType: 'audio/wav' };

const server = registerTestServer();

// Freezes Date for client and server: a retry becomes due only through advanceClock.
beforeEach(() => void vi.setSystemTime(new Date(2026, 10, 10, 23, 30)));

function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
}

function waitForStatus(device, id, status) {
  return expect
    .poll(() => device.read(getCapture, id), { timeout: 30_000 })
    .toMatchObject({ status });
}

async function queueOffline(content) {
  const device = await QueueDevice.open(server);
  device.interceptor = dropRequest;
  const capture = await device.submitContent(content);
  return { device, capture, id: capture.id };
}

describe('a successful upload', () => {
  it.each([
    [SCAN, 'Open appendectomy', { scans: 1, voice: 0 }],
    [VOICE, 'Laparoscopic appendectomy', { scans: 0, voice: 1 }],
  ])('replaces $kind content with its draft and counts it', async (content, procedure, usage) => {
    const device = await QueueDevice.open(server);
    const { id } = await device.submitContent(content);
    expect(await device.read(getCaptureDraft, id)).toMatchObject({
      kind: content.kind,
      draft: { procedure },
    });
    expect(await device.countStoredContents()).toBe(0);
    expect(await device.read(countQueuedCaptures)).toEqual({ scan: 0, voice: 0 });
    expect(await device.read(getValue, 'usage')).toMatchObject(usage);
    expect(await device.getServerUsage()).toMatchObject(usage);
    expect(device.uploadCount).toBe(1);
  });

  it('keeps the sent text until the capture is deleted or the session ends', async () => {
    const device = await QueueDevice.open(server);
    const savedCapture = await device.submitContent(SCAN);
    const waitingCapture = await device.submitContent(SCAN);
    await device.database.write('local', (connection) =>
      deleteCapture(connection, savedCapture.id),
    );
    await device.triggerRun();
    expect(device.queue.getSentText(savedCapture.id)).toBeNull();
    expect(device.queue.getSentText(waitingCapture.id)).toBe(SCAN.redactedText);
    await device.queue.stop();
    expect(device.queue.getSentText(waitingCapture.id)).toBeNull();
  });
});

describe('a failed upload', () => {
  it.each([
    ['invalid_request', { ...SCAN, redactedText: '' }],
    ['payload_too_large', { ...VOICE, audio: createWav(200) }],
    ['unsupported_audio', { ...VOICE, audio: new Uint8Array(64) }],
    ['no_procedure_found', { ...SCAN, redactedText: 'Canteen menu for Tuesday' }],
  ])('leaves only a notice after %s', async (failureCode, content) => {
    const device = await QueueDevice.open(server);
    expect(await device.submitContent(content)).toMatchObject({ status: 'failed', failureCode });
    await device.queue.resumeUploads();
    expect(device.uploadCount).toBe(1);
    expect(await device.countStoredContents()).toBe(0);
    expect(await device.getServerUsage()).toMatchObject({ scans: 0, voice: 0 });
  });

  it.each(['offline', 'timeout', 'unauthorized', 'internal_error'])(
    'stays queued after %s and is retried on resume',
    async (failureCode) => {
      const device = await QueueDevice.open(server);
      device.interceptor = () => Promise.reject(new ApiError(failureCode, 'Injected failure.'));
      const capture = await device.submitContent(SCAN);
      expect(capture).toMatchObject({ status: 'queued', failureCode });
      expect(await device.read(countQueuedCaptures)).toEqual({ scan: 1, voice: 0 });
      device.interceptor = deliverRequest;
      await device.queue.resumeUploads();
      expect(await device.read(getCapture, capture.id)).toMatchObject({ status: 'ready' });
    },
  );

  it('backs off exponentially', async () => {
    const { device, id } = await queueOffline(SCAN);
    for (const minDelayMs of [1000, 2000, 4000, 8000]) {
      const { attemptCount } = await device.read(getCapture, id);
      advanceClock(minDelayMs - 1);
      await device.triggerRun();
      expect(device.uploadCount).toBe(attemptCount);
      advanceClock(minDelayMs + 1);
      await device.triggerRun();
      expect(device.uploadCount).toBe(attemptCount + 1);
    }
  });

  it('is retried by the timer alone', async () => {
    const { device, id } = await queueOffline(SCAN);
    await device.triggerRun();
    device.interceptor = deliverRequest;
    advanceClock(2000);
    await waitForStatus(device, id, 'ready');
  });

  it('waits for Retry-After, on resume too', async () => {
    const device = await QueueDevice.open(server);
    const error = new ApiError('rate_limited', 'Injected failure.', { retryAfterSeconds: 600 });
    device.interceptor = () => Promise.reject(error);
    const { id } = await device.submitContent(SCAN);
    device.interceptor = deliverRequest;
    advanceClock(9 * MINUTE_MS);
    await device.queue.resumeUploads();
    expect(device.uploadCount).toBe(1);
    advanceClock(MINUTE_MS);
    await device.triggerRun();
    await waitForStatus(device, id, 'ready');
  });

  it('counts nothing for a 503, and once for the retry on demand', async () => {
    const device = await QueueDevice.open(server);
    await device.setAi({ mode: 'unavailable' });
    const capture = await device.submitContent(VOICE);
    expect(capture).toMatchObject({ status: 'queued', failureCode: 'service_unavailable' });
    expect(await device.getServerUsage()).toMatchObject({ voice: 0 });
    await device.queue.processCapture(capture.id);
    expect(await device.getServerUsage()).toMatchObject({ voice: 1 });
  });

  it('counts once when the first reply is lost', async () => {
    const device = await QueueDevice.open(server);
    device.interceptor = dropReply;
    const { id } = await device.submitContent(VOICE);
    device.interceptor = deliverRequest;
    await Promise.all([device.queue.processCapture(id), device.queue.resumeUploads()]);
    expect(device.uploadCount).toBe(2);
    expect(await device.read(getValue, 'usage')).toMatchObject({ voice: 1 });
    expect(await device.getServerUsage()).toMatchObject({ voice: 1 });
  });

  it('waits after a 402 until the account has Premium', async () => {
    const device = await QueueDevice.open(server);
    for (let scanIndex = 0; scanIndex < 10; scanIndex++) {
      await device.api.structureScan({ text: `${SCAN.redactedText}\nRoom: ${scanIndex}` });
    }
    const { id, status } = await device.submitContent(SCAN);
    expect(status).toBe('over_quota');
    advanceClock(60 * MINUTE_MS);
    await device.triggerRun();
    expect(device.uploadCount).toBe(1);
    const entitlement = await device.api.startTrial();
    await device.database.write('remote', (connection) => setValues(connection, { entitlement }));
    await waitForStatus(device, id, 'ready');
  });
});

describe('an upload in progress', () => {
  async function startSlowUpload(content) {
    const device = await QueueDevice.open(server);
    await device.setAi({ mode: 'slow', delayMs: 600_000 });
    const generateDraft = vi.spyOn(server.dependencies.draftGenerator, 'generateDraft');
    const id = await device.queue.enqueueCapture(content, 'en');
    await expect.poll(() => generateDraft, { timeout: 30_000 }).toHaveBeenCalled();
    generateDraft.mockRestore();
    return { device, id };
  }

  it('survives a restart, and resolves "today" to the capture day', async () => {
    const { device, id } = await startSlowUpload(VOICE);
    await device.closeApp();
    advanceClock(60 * MINUTE_MS);
    await device.launchApp();
    await waitForStatus(device, id, 'ready');
    expect((await device.read(getCaptureDraft, id)).draft.date).toBe('2026-11-10');
  });

  it('does not delay a new capture', async () => {
    const { device, id } = await startSlowUpload(VOICE);
    expect(await device.submitContent(SCAN)).toMatchObject({ status: 'ready' });
    expect(await device.read(getCapture, id)).toMatchObject({ status: 'queued', attemptCount: 0 });
  });

  it('is cancelled by a discard', async () => {
    const { device, id } = await startSlowUpload(VOICE);
    await device.queue.discardCapture(id);
    await device.queue.resumeUploads();
    expect(await device.read(getCapture, id)).toBeNull();
    expect(await device.getServerUsage()).toMatchObject({ voice: 0 });
  });
});

describe('a stored capture', () => {
  it('is unreadable in the database files', async () => {
    const { device } = await queueOffline(SCAN);
    expect(await device.countStoredContents()).toBe(1);
    const directory = path.dirname(device.databasePath);
    for (const fileName of readdirSync(directory)) {
      expect(readFileSync(path.join(directory, fileName)).includes('appendectomy')).toBe(false);
    }
  });

  it('expires after 24 hours without an upload, and leaves a notice that names it', async () => {
    const { device, id, capture } = await queueOffline(VOICE);
    advanceClock(DAY_MS - 1);
    await device.triggerRun();
    expect(await device.countStoredContents()).toBe(1);
    await device.closeApp();
    advanceClock(1);
    device.interceptor = deliverRequest;
    await device.launchApp();
    expect(await device.read(getCapture, id)).toMatchObject({
      status: 'failed',
      failureCode: 'expired',
      kind: 'voice',
      createdAt: capture.createdAt,
    });
    expect(await device.countStoredContents()).toBe(0);
  });

  it('does not expire once it has a draft', async () => {
    const device = await QueueDevice.open(server);
    const capture = await device.submitContent(SCAN);
    await device.closeApp();
    advanceClock(30 * DAY_MS);
    await device.launchApp();
    expect(await device.read(getCaptureDraft, capture.id)).toEqual(capture);
    expect(device.queue.getSentText(capture.id)).toBeNull();
  });

  it.each([
    [0, 24 * 60],
    [5, 23 * 60],
    [23 * 60 + 1, 59],
    [24 * 60, 1],
  ])('after %i minutes shows %i minutes left', (ageMinutes, expectedMinutes) => {
    const capture = { createdAt: new Date().toISOString() };
    expect(getRemainingMinutes(capture, Date.now() + ageMinutes * MINUTE_MS)).toBe(expectedMinutes);
  });
});
