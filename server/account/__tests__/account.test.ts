import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '@dev/testing/databaseDump';
import { populateAccount } from '@server/__tests__/populatedAccount';
import {
  createEntry,
  createTombstone,
  expectError,
  refreshTokens,
  setUpServer,
  signInDevice,
  signInTwoDevices,
} from '@server/__tests__/testClient';
import { dataExportSchema } from '@shared/api';
import { DAY_MS } from '@shared/date';
import { formatShortNotice } from '@shared/notice';
import { PROFILE_DEFAULTS } from '@shared/profile';

describe('GET /export', () => {
  const server = setUpServer();

  it('returns all personal data of the account and nothing else', async () => {
    await populateAccount(server);
    const { http, user, entry, milestone } = await populateAccount(server);
    const { body } = await http.get('/export').expect(200);

    expect(dataExportSchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      notice: formatShortNotice('sk'),
      user: { id: user.id, email: user.email, displayName: entry.operatorName },
      entries: [{ id: entry.id, procedure: entry.procedure }],
      milestones: [{ id: milestone.id }],
      badges: [{ milestoneId: milestone.id }],
      conflicts: [{ recordId: entry.id }],
      progress: { xp: 115 },
      usage: [{ month: '2026-11', scans: 1, voice: 0 }],
      entitlement: { source: 'trial' },
    });
  });

  it('returns every live entry of an account with several pages', async () => {
    const phone = await signInDevice(server);
    const entries = Array.from({ length: 600 }, () => createEntry());
    await phone.sync({ entries: entries.slice(0, 500) });
    await phone.sync({ entries: [...entries.slice(500), createTombstone(entries[0].id, 1, 1)] });
    const { body } = await phone.http.get('/export');
    expect(body.entries.map(({ id }) => id)).toEqual(entries.slice(1).map(({ id }) => id));
  });
});

describe('DELETE /account of the only account', () => {
  const server = setUpServer();

  it('leaves nothing of the account in any table but its id', async () => {
    const { database } = server.dependencies;
    const { http, postSync, user } = await populateAccount(server);
    const emptyTables = Object.entries(await dumpDatabase(database)).filter(
      ([, rows]) => rows.length === 0,
    );
    expect(emptyTables).toEqual([['deleted_accounts', []]]);

    await http.delete('/account').expect(204);
    await postSync().expect(401);

    const { deleted_accounts, digest_key, rate_limits, ...otherTables } =
      await dumpDatabase(database);
    expect(deleted_accounts).toEqual([{ id: user.id }]);
    expect(digest_key).toHaveLength(1);
    expect(rate_limits.filter(({ key }) => !String(key).startsWith('ip-'))).toEqual([]);
    expect(Object.values(otherTables).flat()).toEqual([]);
  });
});

describe('DELETE /account', () => {
  const server = setUpServer();

  it.each([0, 1, 91])(
    'answers account_deleted to another device after %i days',
    async (dayCount) => {
      const { phone, tablet } = await signInTwoDevices(server);
      await phone.http.delete('/account').expect(204);
      server.advanceClock(dayCount * DAY_MS);

      const responses = await Promise.all([
        tablet.postSync({ entries: [createEntry()] }),
        tablet.http.get('/export'),
        tablet.http.get('/entitlement'),
        phone.http.delete('/account'),
        refreshTokens(server.url, tablet.refreshToken),
      ]);
      for (const response of responses) expectError(response, 401, 'account_deleted');
    },
  );

  it('gives the same email a fresh account, and leaves other accounts alone', async () => {
    const [account, otherAccount] = [await populateAccount(server), await populateAccount(server)];
    await account.http.delete('/account').expect(204);

    const phone = await signInDevice(server, account.user.email);
    expect(phone.user.id).not.toBe(account.user.id);
    expect(await phone.sync()).toMatchObject({ entries: [], profile: PROFILE_DEFAULTS });
    expect((await otherAccount.sync()).entries).toHaveLength(1);
  });

  it('stores nothing from syncs that run during the deletion', async () => {
    const phone = await signInDevice(server);
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        index === 5 ? phone.http.delete('/account') : phone.postSync({ entries: [createEntry()] }),
      ),
    );
    for (const { status } of responses) expect([200, 204, 401]).toContain(status);
    const { records } = await dumpDatabase(server.dependencies.database);
    expect(JSON.stringify(records)).not.toContain(phone.user.id);
  });
});
