import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getProfile, updateProfile } from '@/lib/db';
import { setUpServer } from '@/lib/sync/__tests__/serverFixtures';
import { createFixedHandler, dropConnection, replaceReply } from './faultProxy';
import { ACCESS_TOKEN_EXPIRY_MS, REFRESH_TOKEN_EXPIRY_MS, TestApp, waitUntil } from './TestApp';

const server = setUpServer();

describe('on the device that deletes', () => {
  it('erases the server and the device, so that the next sign-in starts afresh', async () => {
    const app = await TestApp.createSignedIn(server);
    await app.state.database.write('local', (connection) =>
      updateProfile(connection, { stage: 'trainee' }),
    );
    await app.addSyncedEntries(2);
    server.advanceClock(ACCESS_TOKEN_EXPIRY_MS);

    expect(await app.manager.deleteAccount()).toBe('deleted');
    app.expectErased('account_deleted');
    await app.signIn();
    await app.runSync();
    expect(await app.countEntries()).toBe(0);
    expect(await app.state.database.read(getProfile)).toMatchObject({ stage: null });
  });

  it.each([
    ['offline', { '*': dropConnection }, 'offline'],
    ['a captive portal answers 200', { '/account': createFixedHandler(200) }, 'offline'],
    ['the server refuses', { '/account': createFixedHandler(503) }, 'service_unavailable'],
  ])('erases nothing when %s', async (_name, handlers, code) => {
    const app = await TestApp.createSignedIn(server);
    await app.addSyncedEntries(1);
    app.proxy.handlers = handlers;

    await expect(app.manager.deleteAccount()).rejects.toMatchObject({ code });
    expect(await app.countEntries()).toBe(1);
  });

  it('reports a timeout as unknown, and erases at the next contact', async () => {
    const app = await TestApp.createSignedIn(server);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    app.proxy.handlers['/sync'] = dropConnection;
    app.proxy.handlers['/account'] = replaceReply(() => vi.advanceTimersByTime(15_000));

    expect(await app.manager.deleteAccount()).toBe('unknown');
    await app.runSync();
    expect(app.state.status).toBe('signed_in');
    app.setOnline(true);
    await app.waitUntilSignedOut();
    app.expectErased('account_deleted');
  });

  it('keeps everything when the unanswered request never arrived', async () => {
    const app = await TestApp.createSignedIn(server);
    await app.addSyncedEntries(1);
    app.proxy.handlers['/account'] = dropConnection;

    expect(await app.manager.deleteAccount()).toBe('unknown');
    await app.runSync();
    expect(app.state.syncEngine.getStatus().failure).toBeNull();
    expect(await app.countEntries()).toBe(1);
  });
});

describe('on a second device', () => {
  async function deleteAccountElsewhere(email) {
    await (await TestApp.createSignedIn(server, email)).manager.deleteAccount();
  }

  it.each([
    ['valid tokens', 0],
    ['an expired access token', ACCESS_TOKEN_EXPIRY_MS],
    ['an expired refresh token', REFRESH_TOKEN_EXPIRY_MS],
  ])('erases itself with %s', async (_name, elapsedMs) => {
    const app = await TestApp.createSignedIn(server);
    await app.addPendingEntries(1);
    await deleteAccountElsewhere(app.email);
    server.advanceClock(elapsedMs);
    app.setOnline(true);
    await app.runSync();
    await app.waitUntilSignedOut();

    app.expectErased('account_deleted');
  });

  it('erases itself at launch when its session had ended before the deletion', async () => {
    const app = await TestApp.createSignedIn(server);
    await app.expireSession();
    await deleteAccountElsewhere(app.email);
    await app.launchProcess();
    await waitUntil(() => app.state.reason === 'account_deleted');

    app.expectErased('account_deleted');
  });

  it('does not carry the deleted data into a new account with the same email', async () => {
    const app = await TestApp.createSignedIn(server);
    await app.addPendingEntries(2);
    await app.expireSession();
    await deleteAccountElsewhere(app.email);
    await app.signIn();

    expect(await app.countEntries()).toBe(0);
    expect(app.onEraseDevice.mock.calls).toEqual([['account_deleted']]);
  });
});
