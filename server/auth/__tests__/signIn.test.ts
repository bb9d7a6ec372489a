import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createEmail } from '@dev/testing/testAccounts';
import { expectError, requestCode, setUpServer, verifyCode } from '@server/__tests__/testClient';
import { createEmailDigest } from '@server/account/accounts';
import { deleteExpiredRows } from '@server/db/expiredRows';
import { signInCodes } from '@server/db/schema';
import { signInReplySchema } from '@shared/api';
import { MINUTE_MS } from '@shared/date';
import { PROFILE_DEFAULTS } from '@shared/profile';

const server = setUpServer();

const startSignIn = (body: object) => request(server.url).post('/auth/email/start').send(body);
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

async function listStatuses(requestCount: number, sendRequest: () => Promise<request.Response>) {
  const responses = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  return responses.map(({ status }) => status).sort();
}

describe('codes', () => {
  it('creates the account once, whatever the case and spacing of the email', async () => {
    const code = await requestCode(server, 'eva@example.test');
    const response = await verifyCode(server.url, ' Eva@Example.TEST ', ` ${code}\n`).expect(200);
    const { user } = signInReplySchema.parse(response.body);
    expect(user).toMatchObject({
      ...PROFILE_DEFAULTS,
      email: 'eva@example.test',
      authSubject: user.id,
    });

    await startSignIn({ email: 'EVA@example.test' }).expect(204);
    const secondCode = server.smtpSink.findMessage(user.email)!.code;
    expect((await verifyCode(server.url, user.email, secondCode)).body.user).toEqual(user);
  });

  it('creates one account for parallel first sign-ins', async () => {
    const email = createEmail();
    const replies = await Promise.all(Array.from({ length: 5 }, () => server.signIn(email)));
    expect(new Set(replies.map(({ user }) => user.id)).size).toBe(1);
  });

  it('refuses the code of another email', async () => {
    const email = createEmail();
    const ownCode = await requestCode(server, email);
    expectError(await verifyCode(server.url, createEmail(), ownCode), 401, 'invalid_code');
  });

  it('accepts a code once under parallel requests', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    expect(await listStatuses(4, () => verifyCode(server.url, email, code))).toEqual([
      200, 401, 401, 401,
    ]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('answers a code of age %i ms with %i', async (ageMs, status) => {
    const email = createEmail();
    const code = await requestCode(server, email);
    server.advanceClock(ageMs);
    await verifyCode(server.url, email, code).expect(status);
  });

  it.each([
    { guessCount: 4, attemptCount: 4, status: 200 },
    { guessCount: 5, attemptCount: 5, status: 401 },
    { guessCount: 40, attemptCount: 5, status: 401 },
  ])(
    'compares $attemptCount of $guessCount parallel wrong codes, then answers $status',
    async ({ guessCount, attemptCount, status }) => {
      const { database, keyring } = server.dependencies;
      const email = createEmail();
      const code = await requestCode(server, email);
      await listStatuses(guessCount, () => verifyCode(server.url, email, getWrongCode(code)));

      expect(await database.select().from(signInCodes)).toContainEqual(
        expect.objectContaining({ emailDigest: createEmailDigest(keyring, email), attemptCount }),
      );
      await verifyCode(server.url, email, code).expect(status);
    },
  );

  it('names an invalid email', async () => {
    const response = await startSignIn({ email: 'eva@example.test\r\nBcc: other@example.test' });
    expect(response.body.error).toEqual({
      code: 'invalid_request',
      message: 'email: invalid_email',
    });
  });
});

describe('resend limits', () => {
  it('sends five codes in 15 minutes and 15 in a day', async () => {
    const email = createEmail();
    const sentCounts = [];
    for (let windowIndex = 0; windowIndex < 4; windowIndex++) {
      const statuses = await listStatuses(8, () => startSignIn({ email }));
      sentCounts.push(statuses.filter((status) => status === 204).length);
      await deleteExpiredRows(server.dependencies.database, new Date(Date.now() + 16 * MINUTE_MS));
    }
    expect(sentCounts).toEqual([5, 5, 5, 0]);
  });

  it('keeps the last code valid at the limit, and resets the limit on sign-in', async () => {
    const email = createEmail();
    await listStatuses(4, () => startSignIn({ email }));
    const code = await requestCode(server, email);

    const refusal = await startSignIn({ email }).expect('Retry-After', /^[1-9]\d*$/);
    expectError(refusal, 429, 'rate_limited');
    await startSignIn({ email: createEmail() }).expect(204);
    await verifyCode(server.url, email, code).expect(200);
    await startSignIn({ email }).expect(204);
  });
});

it.each([
  ['sk', 'Váš prihlasovací kód'],
  ['cs', 'Váš přihlašovací kód'],
  [undefined, 'sign-in code'],
])('writes the email for locale %s, without remote resources', async (locale, phrase) => {
  const email = createEmail();
  await startSignIn({ email, locale }).expect(204);
  const { subject, text, html, code } = server.smtpSink.findMessage(email)!;
  for (const part of [subject, text, html]) expect(part).toContain(phrase);
  expect(html).toContain(`>${code}<`);
  expect(html).not.toMatch(/https?:/);
});
