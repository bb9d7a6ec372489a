import { expect, it } from 'vitest';
import { expectError, setUpServer, signInDevice } from '@server/__tests__/testClient';
import { FREE_ENTITLEMENT } from '@shared/billing';
import { DAY_MS } from '@shared/date';

const server = setUpServer();

it('gives each account one trial of 14 days', async () => {
  const phone = await signInDevice(server);
  await phone.http.get('/entitlement').expect(200, FREE_ENTITLEMENT);

  const trialEndsAt = new Date(server.dependencies.getNow().getTime() + 14 * DAY_MS).toISOString();
  const trial = { premium: true, source: 'trial', trialEndsAt, expiresAt: trialEndsAt };
  await phone.http.post('/entitlement/trial').expect(200, trial);
  expect((await phone.sync()).entitlement).toEqual(trial);

  server.advanceClock(14 * DAY_MS);
  const { http } = await signInDevice(server, phone.user.email);
  await http.get('/entitlement').expect(200, { ...trial, premium: false });
  expectError(await http.post('/entitlement/trial'), 409, 'trial_already_used');
});

it('starts one trial under parallel requests', async () => {
  const { http } = await signInDevice(server);
  const responses = await Promise.all([1, 2, 3].map(() => http.post('/entitlement/trial')));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

it('does not shorten a longer Premium by starting the trial', async () => {
  const { http } = await signInDevice(server);
  const { expiresAt, source } = (await http.put('/dev/entitlement').send({ state: 'active' })).body;
  expect((await http.post('/entitlement/trial')).body).toMatchObject({
    premium: true,
    expiresAt,
    source,
  });
});
