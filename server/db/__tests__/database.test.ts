import request from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startDevServer } from '@dev/server/devServer';
import { dumpDatabase } from '@dev/testing/databaseDump';
import { createEmail } from '@dev/testing/testAccounts';
import { createTestDatabase } from '@dev/testing/testDatabase';
import { holdAccountLock } from '@server/__tests__/accountLock';
import { populateAccount } from '@server/__tests__/populatedAccount';
import {
  createDevice,
  createMilestone,
  expectError,
  requestCode,
  setUpServer,
  verifyCode,
} from '@server/__tests__/testClient';
import { createSession } from '@server/auth/sessions';
import { createLogger } from '@server/http/logger';
import { createRateLimiter } from '@server/http/rateLimit';
import { DAY_MS } from '@shared/date';
import { deleteExpiredRows } from '../expiredRows';
import { startDatabaseProxy } from './tcpProxy';

async function createDatabaseUrl() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function startReplica(databaseUrl: string) {
  const replica = await startDevServer({
    databaseUrl,
    overrides: { logger: createLogger('fatal') },
  });
  onTestFinished(replica.close);
  return replica;
}

it('lets replicas start at once on an empty database and share codes, data and limits', async () => {
  const databaseUrl = await createDatabaseUrl();
  const replicas = await Promise.all([1, 2, 3].map(() => startReplica(databaseUrl)));
  const email = createEmail();
  const { body } = await verifyCode(replicas[1].url, email, await requestCode(replicas[0], email));
  await createDevice(replicas[2].url, body.accessToken).sync({ milestones: [createMilestone()] });
  expect((await createDevice(replicas[0].url, body.accessToken).sync()).milestones).toHaveLength(1);

  const limit = { name: 'test', maxRequestCount: 2, windowSeconds: 3600 };
  const results = await Promise.allSettled(
    replicas.map(({ dependencies }) => createRateLimiter(dependencies.database, limit)('subject')),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'rate_limited' } },
  ]);
});

it('answers 503 during a database outage and recovers after it', async () => {
  const databaseUrl = await createDatabaseUrl();
  const proxy = await startDatabaseProxy(databaseUrl);
  onTestFinished(proxy.close);
  const { url, dependencies } = await startReplica(proxy.url);
  const { accessToken, refreshToken, user } = await createSession(dependencies, createEmail());
  const phone = createDevice(url, accessToken);
  const body = { milestones: [createMilestone()] };

  const lock = await holdAccountLock(databaseUrl, user.id);
  const interruptedTransaction = Promise.resolve(phone.http.post('/entitlement/trial'));
  await lock.waitForBlockedQuery();
  proxy.startOutage();
  await lock.release();

  const responses = await Promise.all([
    interruptedTransaction,
    phone.postSync(body),
    request(url).get('/health'),
    request(url).post('/auth/refresh').send({ refreshToken }),
  ]);
  for (const response of responses) expectError(response, 503, 'service_unavailable');

  await expect(startReplica(proxy.url)).rejects.toThrow(/^Cannot connect.*DATABASE_URL\.$/);

  proxy.endOutage();
  await request(url).get('/health').expect(204);
  await phone.http.post('/entitlement/trial').expect(200);
  expect((await phone.sync(body)).milestones).toHaveLength(1);
});

describe('deleteExpiredRows', () => {
  const server = setUpServer();

  it('deletes codes, request digests and sessions as each expires', async () => {
    const { database, getNow } = server.dependencies;
    await populateAccount(server);
    const rowCounts = [];
    for (const dayCount of [0, 0.5, 1, 90]) {
      await deleteExpiredRows(database, new Date(getNow().getTime() + dayCount * DAY_MS));
      const dump = await dumpDatabase(database);
      rowCounts.push([
        dump.sign_in_codes.length,
        dump.request_digests.length,
        dump.sessions.length,
      ]);
    }
    expect(rowCounts).toEqual([
      [1, 1, 1],
      [0, 1, 1],
      [0, 0, 1],
      [0, 0, 0],
    ]);
  });
});
