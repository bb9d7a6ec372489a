import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { DEMO_EMAIL } from '@dev/demoEmail';
import { createEmail } from '@dev/testing/testAccounts';
import {
  createEntry,
  expectError,
  requestCode,
  setUpServer,
  signInDevice,
} from '@server/__tests__/testClient';
import { DAY_MS, toLocalDate } from '@shared/date';
import { seedDemoAccount } from '../demoAccount';

describe('dev routes', () => {
  const server = setUpServer();

  it('serves the newest code from the mailbox, under a loopback host name only', async () => {
    const email = createEmail();
    const readMailbox = () =>
      request(server.url).get('/dev/mailbox').query({ email: email.toUpperCase() });
    expectError(await readMailbox(), 404, 'not_found');
    await requestCode(server, email);
    const code = await requestCode(server, email);
    await readMailbox().expect(200, { code });
    expectError(await readMailbox().set('Host', 'example.test'), 404, 'not_found');
  });

  it.each([
    ['free', false],
    ['trial', true],
    ['active', true],
    ['expired', false],
  ])('sets the entitlement to %s', async (state, premium) => {
    const phone = await signInDevice(server);
    await phone.http.post('/entitlement/trial');
    const { body } = await phone.http.put('/dev/entitlement').send({ state }).expect(200);
    expect((await phone.sync()).entitlement).toEqual({ ...body, premium });
  });

  it.each([
    ['http://localhost:8081', true],
    ['http://127.0.0.1:19006', true],
    ['http://localhost.example.test', false],
  ])('allows the origin %s: %s', async (origin, isAllowed) => {
    const { headers } = await request(server.url).get('/health').set('Origin', origin);
    expect(headers['access-control-allow-origin']).toBe(isAllowed ? origin : undefined);
  });
});

describe('demo account', () => {
  const server = setUpServer({ hasDemoAccount: true });

  it('keeps an edit across a restart on the same day', async () => {
    const phone = await signInDevice(server, DEMO_EMAIL);
    const [entry] = (await phone.sync()).entries;
    const { cursor } = await phone.sync({
      entries: [{ ...entry, baseRevision: entry.revision, notes: 'Edited' }],
    });
    await seedDemoAccount(server.dependencies);
    expect(await phone.sync({ cursor })).toMatchObject({ cursor, entries: [] });
  });

  it('ends today after a restart on a later day, and keeps added entries', async () => {
    const phone = await signInDevice(server, DEMO_EMAIL);
    const before = await phone.sync({ entries: [createEntry()] });
    server.advanceClock(40 * DAY_MS);
    await seedDemoAccount(server.dependencies);

    const { body } = await (await signInDevice(server, DEMO_EMAIL)).http.get('/export');
    expect(body.entries).toHaveLength(before.entries.length);
    expect(
      body.entries
        .map(({ date }) => date)
        .sort()
        .at(-1),
    ).toBe(toLocalDate(server.dependencies.getNow()));
    expect(body.conflicts).toEqual([]);
  });
});
