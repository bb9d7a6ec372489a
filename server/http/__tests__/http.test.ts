import { once } from 'node:events';
import { connect } from 'node:net';
import { sql } from 'drizzle-orm';
import request from 'supertest';
import { expect, it, onTestFinished, vi } from 'vitest';
import { expectError, setUpServer, signInDevice } from '@server/__tests__/testClient';
import { createApp } from '@server/app';
import { rateLimits } from '@server/db/schema';
import { HOUR_MS } from '@shared/date';
import { startHttpServer } from '../httpServer';

const server = setUpServer();

it('answers an unknown route and an unreadable body in the error format', async () => {
  const { http } = await signInDevice(server);
  expectError(await http.get('/unknown'), 404, 'not_found');
  expectError(await http.get('/auth/%E0%A4%A'), 404, 'not_found');
  expectError(await http.post('/sync'), 400, 'invalid_request');
  expectError(await http.post('/sync').type('json').send('{"cursor":'), 400, 'invalid_request');
  expectError(
    await http.post('/sync').set('Content-Encoding', 'gzip').send({}),
    400,
    'invalid_request',
  );
});

it('applies a body limit per route', async () => {
  const { http, postSync } = await signInDevice(server);
  const padding = 'x'.repeat(5000);
  await postSync({ padding }).expect(200);
  expectError(await http.post('/auth/refresh').send({ padding }), 413, 'payload_too_large');
  expectError(await postSync({ padding: 'x'.repeat(20 * 1024 * 1024) }), 413, 'payload_too_large');
});

it('forbids caching of replies', async () => {
  const { http } = await signInDevice(server);
  await http.get('/export').expect(200).expect('Cache-Control', 'no-store');
});

it('allows an account 1,200 syncs per window, whatever other accounts do', async () => {
  const phone = await signInDevice(server);
  await server.dependencies.database
    .insert(rateLimits)
    .values({ key: `sync:${phone.user.id}`, points: 1199, expire: Date.now() + HOUR_MS });
  await phone.sync();
  expectError(await phone.postSync().expect('Retry-After', /^\d+$/), 429, 'rate_limited');
  await (await signInDevice(server)).sync();
});

it.each([
  { trustedProxies: [], clientCount: 1 },
  { trustedProxies: ['192.0.2.1'], clientCount: 1 },
  { trustedProxies: ['127.0.0.0/8'], clientCount: 2 },
])(
  'counts $clientCount client addresses with trusted proxies $trustedProxies',
  async ({ trustedProxies, clientCount }) => {
    const { database } = server.dependencies;
    const app = createApp({ ...server.dependencies, trustedProxies });
    await database.delete(rateLimits);
    for (const address of ['198.51.100.1', '198.51.100.2']) {
      await request(app)
        .post('/auth/logout')
        .set('X-Forwarded-For', address)
        .send({ refreshToken: 'x' })
        .expect(204);
    }
    expect(await database.$count(rateLimits)).toBe(clientCount);
  },
);

it('logs a failed query without its parameters', async () => {
  const { database, logger } = server.dependencies;
  const error = await database
    .execute(sql`SELECT ${'\n    at Horváthová'}::int`)
    .catch((reason) => reason);
  logger.error({ err: error }, 'Query failed');
  expect(error.message).toContain('Horváthová');
  expect(server.logLines.at(-1)).toContain('"code":"22P02"');
  expect(server.logLines.at(-1)).not.toContain('Horváthová');
});

it('closes without waiting for a socket that never sent a request', async () => {
  const { port, close } = await startHttpServer(
    (_request, response) => response.end(),
    '127.0.0.1',
    0,
  );
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  await request(`http://127.0.0.1:${port}`).get('/');

  // The shutdown deadline never arrives.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  await Promise.all([once(socket, 'close'), close()]);
  expect(socket.destroyed).toBe(true);
});
