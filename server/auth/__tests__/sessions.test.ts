import request from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  createDevice,
  expectError,
  refreshTokens,
  setUpServer,
  signInDevice,
  signInTwoDevices,
} from '@server/__tests__/testClient';
import { generateKey } from '@server/crypto/cipher';
import { DAY_MS, MINUTE_MS } from '@shared/date';
import { createTokenSigner } from '../tokens';

const PROTECTED_ROUTES = [
  ['post', '/sync'],
  ['post', '/ai/scan'],
  ['post', '/ai/voice'],
  ['get', '/export'],
  ['get', '/entitlement'],
  ['post', '/entitlement/trial'],
  ['delete', '/account'],
];
const EMPTY_SYNC_REQUEST = { deviceId: crypto.randomUUID(), cursor: 0 };

const server = setUpServer();

function logOut(refreshToken: string) {
  return request(server.url).post('/auth/logout').send({ refreshToken }).expect(204);
}

async function rotateToken(refreshToken: string) {
  return (await refreshTokens(server.url, refreshToken).expect(200)).body.refreshToken;
}

async function expectRefusal(refreshToken: string) {
  expectError(await refreshTokens(server.url, refreshToken), 401, 'unauthorized');
}

describe('access tokens', () => {
  it('last 15 minutes, and a refresh gives a new one', async () => {
    const phone = await signInDevice(server);
    server.advanceClock(15 * MINUTE_MS - 1000);
    await phone.sync();
    server.advanceClock(1000);
    expectError(await phone.postSync(), 401, 'unauthorized');

    const { body } = await refreshTokens(server.url, phone.refreshToken);
    await createDevice(server.url, body.accessToken).sync();
  });

  it.each(PROTECTED_ROUTES)('are refused by %s %s after a logout', async (method, path) => {
    const { phone, tablet } = await signInTwoDevices(server);
    await logOut(phone.refreshToken);
    expectError(await phone.http[method](path).send(EMPTY_SYNC_REQUEST), 401, 'unauthorized');
    await tablet.sync();
  });

  it.each(PROTECTED_ROUTES)('are required by %s %s', async (method, path) => {
    const { user, accessToken, refreshToken } = await server.signIn();
    const { signToken } = createTokenSigner(generateKey());
    const otherKeyToken = signToken('access', { sub: user.id }, server.dependencies.getNow());
    const unsignedToken = accessToken.replace(/[^.]+$/, '');

    expectError(await request(server.url)[method](path), 401, 'unauthorized');
    for (const token of ['malformed', 'a.b.c', refreshToken, otherKeyToken, unsignedToken]) {
      expectError(await createDevice(server.url, token).http[method](path), 401, 'unauthorized');
    }
  });
});

describe('refresh tokens', () => {
  it.each([0, 1, 2])('can be repeated, and successor %i stays valid', async (index) => {
    const { refreshToken } = await server.signIn();
    const successors = await Promise.all([1, 2, 3].map(() => rotateToken(refreshToken)));
    expect(new Set([refreshToken, ...successors]).size).toBe(4);
    await rotateToken(await rotateToken(successors[index]));
  });

  it('revoke only their own session when reused after the successor was used', async () => {
    const { phone, tablet } = await signInTwoDevices(server);
    const newestToken = await rotateToken(await rotateToken(phone.refreshToken));
    await expectRefusal(phone.refreshToken);
    await expectRefusal(newestToken);
    expectError(await phone.postSync(), 401, 'unauthorized');
    await rotateToken(tablet.refreshToken);
  });

  it('become invalid when a sibling is used', async () => {
    const { refreshToken } = await server.signIn();
    const unusedToken = await rotateToken(refreshToken);
    await rotateToken(await rotateToken(refreshToken));
    await expectRefusal(unusedToken);
  });

  it('last 90 days from the last refresh', async () => {
    let { refreshToken } = await server.signIn();
    for (const dayCount of [89, 89]) {
      server.advanceClock(dayCount * DAY_MS);
      refreshToken = await rotateToken(refreshToken);
    }
    server.advanceClock(90 * DAY_MS);
    await expectRefusal(refreshToken);
  });

  it('cannot be replaced by an access token', async () => {
    await expectRefusal((await server.signIn()).accessToken);
  });

  it('end with a logout, which can be repeated', async () => {
    const { refreshToken } = await server.signIn();
    const successor = await rotateToken(refreshToken);
    for (const token of [refreshToken, refreshToken, 'malformed']) await logOut(token);
    await expectRefusal(successor);
  });
});
