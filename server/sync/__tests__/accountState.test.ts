import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  SERVER_TIME,
  getTimestamp,
  setUpServer,
  signInDevice,
  signInTwoDevices,
} from '@server/__tests__/testClient';
import { monthlyUsage } from '@server/db/schema';
import { FREE_ENTITLEMENT } from '@shared/billing';

const server = setUpServer();

const createPatch = (fields: object, time: string) => ({
  profile: {
    ...fields,
    changedAt: Object.fromEntries(Object.keys(fields).map((field) => [field, time])),
  },
});

describe('profile', () => {
  it('regression (Setup): a second device gets every field at sign-in', async () => {
    const phone = await signInDevice(server);
    const profile = {
      locale: 'sk',
      specialty: 'Chirurgia',
      stage: 'trainee',
      displayName: 'Eva Malá',
      workplace: 'UNB',
      defaultRole: 'first_assist',
      termsAcceptedAt: getTimestamp(0),
      termsVersion: 1,
    };
    await phone.sync({ profile });
    const tablet = await signInDevice(server, phone.user.email);
    expect(tablet.user).toMatchObject(profile);
    expect((await tablet.sync()).profile).toMatchObject(profile);
  });

  it('merges per field, and the later change wins', async () => {
    const { phone, tablet } = await signInTwoDevices(server);
    await phone.sync(createPatch({ displayName: 'Later' }, getTimestamp(2)));
    const reply = await tablet.sync(
      createPatch({ displayName: 'Earlier', workplace: 'UNB' }, getTimestamp(1)),
    );
    expect(reply.profile).toMatchObject({ displayName: 'Later', workplace: 'UNB' });
  });

  it('does not let a clock that is a year ahead block later changes', async () => {
    const { phone, tablet } = await signInTwoDevices(server);
    const reply = await phone.sync(createPatch({ workplace: 'UNB' }, '2027-11-10T09:00:00Z'));
    expect(reply.profile.changedAt).toEqual({ workplace: SERVER_TIME });
    expect((await tablet.sync({ profile: { workplace: null } })).profile.workplace).toBeNull();
  });

  it('only moves the acceptance of the terms forward', async () => {
    const phone = await signInDevice(server);
    const acceptance = { termsVersion: 2, termsAcceptedAt: getTimestamp(5) };
    await phone.sync({ profile: { termsVersion: 1, termsAcceptedAt: getTimestamp(7) } });
    await phone.sync({ profile: acceptance });
    await phone.sync({ profile: { termsVersion: 1, termsAcceptedAt: getTimestamp(9) } });
    await phone.sync({ profile: { termsVersion: 2, termsAcceptedAt: getTimestamp(1) } });
    const reply = await phone.sync({ profile: { termsVersion: null, termsAcceptedAt: null } });
    expect(reply.profile).toMatchObject(acceptance);
  });
});

it('merges badges as a union with the earliest earnedAt', async () => {
  const { phone, tablet } = await signInTwoDevices(server);
  const [firstId, secondId] = [randomUUID(), randomUUID()];
  const createBadge = (milestoneId: string | null, minute: number) => ({
    code: milestoneId ? 'milestone' : 'first_entry',
    milestoneId,
    earnedAt: getTimestamp(minute),
  });
  await phone.sync({
    badges: [createBadge(null, 1), { ...createBadge(firstId, 5), milestoneName: 'Hernie' }],
  });
  await tablet.sync({
    badges: [createBadge(null, 2), createBadge(firstId, 3), createBadge(secondId, 4)],
  });
  expect((await phone.sync()).badges).toMatchObject([
    createBadge(null, 1),
    { ...createBadge(firstId, 3), milestoneName: 'Hernie' },
    createBadge(secondId, 4),
  ]);
});

it('stores progress, and takes usage and entitlement from the server alone', async () => {
  const { phone, tablet } = await signInTwoDevices(server);
  await server.dependencies.database.insert(monthlyUsage).values([
    { accountId: phone.user.id, month: '2026-10', scans: 10 },
    { accountId: phone.user.id, month: '2026-11', scans: 4, voice: 1 },
  ]);
  await phone.sync({
    progress: { xp: 150, level: 2 },
    usage: { month: '2026-11', scans: 0, voice: 0 },
    entitlement: { premium: true },
  });
  expect(await tablet.sync()).toMatchObject({
    progress: { xp: 150, level: 2 },
    usage: { month: '2026-11', scans: 4, voice: 1 },
    entitlement: FREE_ENTITLEMENT,
  });
});
