import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { expect } from 'vitest';
import { registerTestServer } from '@dev/testing/suiteServer';
import type { TestServer, TestServerOptions } from '@dev/testing/testServer';
import { syncReplySchema } from '@shared/api';
import { MINUTE_MS } from '@shared/date';

export const SERVER_TIME = '2026-11-10T09:00:00.000Z';

/** Returns a server for the enclosing suite. Its clock stands at SERVER_TIME until advanced. */
export function setUpServer(options: TestServerOptions = {}) {
  const overrides = { getNow: () => new Date(SERVER_TIME), ...options.overrides };
  return registerTestServer({ ...options, overrides });
}

/** Returns a timestamp `minute` minutes after a fixed instant before SERVER_TIME. */
export const getTimestamp = (minute: number) =>
  new Date(Date.parse('2026-11-03T10:00:00Z') + minute * MINUTE_MS).toISOString();

const createEnvelope = () => ({
  id: randomUUID(),
  baseRevision: 0,
  createdAt: getTimestamp(0),
  updatedAt: getTimestamp(0),
});

export const createEntry = (fields = {}) => ({
  ...createEnvelope(),
  date: '2026-11-03',
  procedure: 'Apendektomie',
  role: 'operator',
  source: 'manual',
  createdLocalDate: '2026-11-03',
  ...fields,
});

export const createMilestone = (fields = {}) => ({
  ...createEnvelope(),
  name: 'Hernie',
  type: 'curriculum',
  targetCount: 20,
  roles: ['operator'],
  ...fields,
});

export const createTombstone = (id: string, baseRevision: number, minute: number) => ({
  id,
  baseRevision,
  updatedAt: getTimestamp(minute),
  deletedAt: getTimestamp(minute),
});

export function createDevice(url: string, accessToken: string, deviceId = randomUUID()) {
  const http = request.agent(url).auth(accessToken, { type: 'bearer' });
  const postSync = (body = {}) => http.post('/sync').send({ deviceId, cursor: 0, ...body });
  const sync = async (body = {}) => syncReplySchema.parse((await postSync(body).expect(200)).body);
  return { deviceId, http, postSync, sync };
}

export async function signInDevice(server: TestServer, email?: string) {
  const session = await server.signIn(email);
  return { ...session, ...createDevice(server.url, session.accessToken) };
}

export async function signInTwoDevices(server: TestServer) {
  const phone = await signInDevice(server);
  return { phone, tablet: await signInDevice(server, phone.user.email) };
}

export async function requestCode(
  { url, smtpSink }: Pick<TestServer, 'url' | 'smtpSink'>,
  email: string,
) {
  await request(url).post('/auth/email/start').send({ email }).expect(204);
  return smtpSink.findMessage(email)!.code;
}

export const verifyCode = (url: string, email: string, code: string) =>
  request(url).post('/auth/email/verify').send({ email, code });

export const refreshTokens = (url: string, refreshToken: string) =>
  request(url).post('/auth/refresh').send({ refreshToken });

export function expectError(response: request.Response, status: number, code: string) {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { error: { code, message: expect.any(String) } },
  });
}
