import { describe, expect, it, vi } from 'vitest';
import { createPublicApi } from '@/lib/api';
import { getProfile, isSetupRequired, updateProfile } from '@/lib/db';
import { FormStorage, loadEntryForm } from '@/lib/entry';
import { NOW } from '@/lib/db/__tests__/fixtures';
import { createBackup, setUpServer } from '@/lib/sync/__tests__/serverFixtures';
import { createEmail } from '@dev/testing/testAccounts';
import { createFixedHandler, dropConnection, replaceReply } from './faultProxy';
import { ACCESS_TOKEN_EXPIRY_MS, TestApp, waitUntil } from './TestApp';

const server = setUpServer();
const ZERO_COUNTS = {
  recordCount: 0,
  captureCount: 0,
  draftCount: 0,
  resolutionCount: 0,
  profileFieldCount: 0,
};

describe('signing in', () => {
  it('regression (Setup): a second device has every profile field before its first sync', async () => {
    const expectedProfile = {
      locale: 'cs',
      specialty: 'Dětská chirurgie',
      stage: 'trainee',
      displayName: 'MUDr. Eva Nováková',
      workplace: 'FN Brno',
      defaultRole: 'operator',
      termsAcceptedAt: NOW.toISOString(),
      termsVersion: 1,
    };
    const phone = await TestApp.createSignedIn(server);
    await phone.state.database.write('local', (connection) =>
      updateProfile(connection, expectedProfile),
    );
    await phone.runSync();

    const tablet = await TestApp.createSignedIn(server);
    await tablet.manager.signOut();
    tablet.proxy.handlers['/sync'] = dropConnection;
    await tablet.signIn(phone.email);

    expect(await tablet.state.database.read(getProfile)).toEqual(expectedProfile);
    expect(await tablet.state.database.read(isSetupRequired)).toBe(false);
    expect(tablet.state.syncEngine.getStatus().hasCompletedFirstSync).toBe(false);
  });

  it('stays signed out after a wrong code, and accepts a code submitted twice', async () => {
    const app = await TestApp.createSignedIn(server);
    await app.manager.signOut();
    const code = await app.requestCode(app.email);
    const verifyCode = (value) => app.manager.verifyCode(app.email, value, app.confirmErasure);

    const wrongCode = code === '000000' ? '000001' : '000000';
    await expect(verifyCode(wrongCode)).rejects.toMatchObject({ code: 'invalid_code' });
    app.expectErased('none');
    const outcomes = await Promise.all([verifyCode(code), verifyCode(code)]);
    expect(outcomes).toEqual(['signed_in', 'signed_in']);
  });
});

describe('staying signed in', () => {
  it.each([
    ['offline', { '*': dropConnection }, 'offline'],
    ['behind a captive portal', { '*': createFixedHandler(401) }, 'offline'],
    ['with a 5xx on refresh', { '/auth/refresh': createFixedHandler(503) }, 'error'],
    ['with a lost refresh reply', { '/auth/refresh': replaceReply(dropConnection) }, 'offline'],
  ])('regression (Session): a launch %s stays signed in', async (_name, handlers, failure) => {
    const app = await TestApp.createSignedIn(server);
    await app.addPendingEntries(1);
    app.proxy.handlers = handlers;
    server.advanceClock(ACCESS_TOKEN_EXPIRY_MS);
    await app.launchProcess();
    await app.runSync();

    expect(app.state.syncEngine.getStatus()).toMatchObject({
      failure,
      hasCompletedFirstSync: true,
    });
    expect(await app.countEntries()).toBe(1);
    app.setOnline(true);
    await app.runSync();
    expect(app.state.syncEngine.getStatus().failure).toBeNull();
    expect(await app.manager.countUnsyncedData()).toMatchObject({ recordCount: 0 });
  });

  it('stores rotated tokens for the next launch', async () => {
    const app = await TestApp.createSignedIn(server);
    for (let index = 0; index < 3; index++) {
      server.advanceClock(ACCESS_TOKEN_EXPIRY_MS);
      await app.runSync();
    }
    await app.launchProcess();

    expect(await app.manager.requestApi('GET', '/entitlement')).toMatchObject({ premium: false });
  });
});

describe('an expired session', () => {
  async function createExpiredApp(pendingCount) {
    const app = await TestApp.createSignedIn(server);
    await app.addSyncedEntries(1);
    await app.addPendingEntries(pendingCount);
    await app.expireSession();
    return app;
  }

  it('regression (Session): 3 pending entries sync after signing in again', async () => {
    const app = await createExpiredApp(3);
    await app.launchProcess();
    expect(app.state).toEqual({
      status: 'signed_out',
      reason: 'session_expired',
      email: app.email,
    });
    await app.signIn();
    await app.runSync();

    expect(app.confirmErasure).not.toHaveBeenCalled();
    expect(await (await TestApp.createSignedIn(server, app.email)).countEntries()).toBe(4);
  });

  it('regression (Session): another account needs a confirmation and sees nothing', async () => {
    const app = await createExpiredApp(2);
    const ownerEmail = app.email;
    const ownerKey = app.secrets.get('databaseKey');

    expect(await app.signIn(createEmail())).toBe('signed_in');
    const expectedCounts = { ...ZERO_COUNTS, recordCount: 2 };
    expect(app.confirmErasure.mock.calls).toEqual([[expectedCounts, ownerEmail]]);
    await app.runSync();
    expect(await app.countEntries()).toBe(0);
    expect(app.secrets.get('databaseKey')).not.toBe(ownerKey);
  });

  it('erases nothing when that confirmation is declined', async () => {
    const app = await createExpiredApp(2);
    const ownerEmail = app.email;
    app.confirmErasure.mockResolvedValue(false);

    expect(await app.signIn(createEmail())).toBe('cancelled');
    await app.signIn(ownerEmail);
    expect(await app.countEntries()).toBe(3);
  });

  it('needs no confirmation when everything was synced', async () => {
    const app = await createExpiredApp(0);
    await app.signIn(createEmail());

    expect(app.confirmErasure).not.toHaveBeenCalled();
    expect(await app.countEntries()).toBe(0);
  });

  it('uploads the logbook when a restored backup is older than the account', async () => {
    const restoreBackup = await createBackup(server);
    const app = await TestApp.createSignedIn(server);
    await app.addSyncedEntries(2);
    const lostAccountId = app.state.user.id;
    await restoreBackup();
    await app.runSync();
    await app.waitUntilSignedOut();
    await app.signIn();
    await app.runSync();

    expect(app.state.user.id).not.toBe(lostAccountId);
    expect(await (await TestApp.createSignedIn(server, app.email)).countEntries()).toBe(2);
  });
});

describe('signing out', () => {
  it('regression (Session): counts what is lost, and the next account sees nothing', async () => {
    const app = await TestApp.createSignedIn(server);
    await app.addSyncedEntries(1);
    await app.addPendingEntries(3);
    await app.state.database.write('captures', async (connection) => {
      await connection.runStatement(
        `INSERT INTO captures (id, kind, status, locale, reference_date, created_at, redacted_text, draft)
         VALUES ('1', 'scan', 'queued', 'sk', ?1, ?1, 'text', NULL),
           ('2', 'scan', 'ready', 'sk', ?1, ?1, NULL, '{}')`.replaceAll('?1', "'2999-01-01'"),
      );
    });
    const formSetup = await app.state.database.read(loadEntryForm);
    await new FormStorage(app.state.database, formSetup).updateAutosave(formSetup.initialValues);
    const expectedCounts = { ...ZERO_COUNTS, recordCount: 3, captureCount: 1, draftCount: 2 };
    expect(await app.manager.countUnsyncedData()).toEqual(expectedCounts);

    app.setOnline(false);
    await app.manager.signOut();
    app.expectErased('none');
    app.setOnline(true);
    await app.signIn(createEmail());
    await app.runSync();
    expect(await app.countEntries()).toBe(0);
    expect(await app.manager.countUnsyncedData()).toEqual(ZERO_COUNTS);
  });

  it('revokes the refresh token', async () => {
    const app = await TestApp.createSignedIn(server);
    const { refreshToken } = JSON.parse(app.secrets.get('session')).tokens;
    const handleLogoutReply = vi.fn(dropConnection);
    app.proxy.handlers['/auth/logout'] = replaceReply(handleLogoutReply);
    await app.manager.signOut();
    await waitUntil(() => handleLogoutReply.mock.calls.length > 0);

    const refresh = createPublicApi(server.url).refreshTokens(refreshToken);
    await expect(refresh).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('neither stores nor uses the tokens of a refresh that was in flight', async () => {
    const app = await TestApp.createSignedIn(server);
    server.advanceClock(ACCESS_TOKEN_EXPIRY_MS);
    // Without the revocation, the server would accept the rotated tokens.
    app.proxy.handlers['/auth/logout'] = dropConnection;
    app.proxy.handlers['/auth/refresh'] = async (response, forwardRequest) => {
      const reply = await forwardRequest();
      await app.manager.signOut();
      reply.pipe(response);
    };
    await expect(app.state.api.getEntitlement()).rejects.toMatchObject({ code: 'unauthorized' });

    app.expectErased('none');
  });
});
