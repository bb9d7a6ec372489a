import { expect, it, onTestFinished } from 'vitest';
import { startSmtpSink } from '@dev/server/smtpSink';
import { createSmtpMailer, parseSmtpUrl } from '../mailer';
import { renderSignInEmail } from '../signInEmail';

it.each([
  ['smtp://mail.example.test:587', true],
  ['smtp://mail.example.test?requireTLS=false&ignoreTLS=true', true],
  ['smtp://127.0.0.1.example.test', true],
  ['smtp://127.0.0.1:2525', false],
  ['smtp://localhost', false],
  ['smtp://[::1]:25', false],
])('parses %s with requireTLS %s', (smtpUrl, requireTLS) => {
  expect(parseSmtpUrl(smtpUrl)).toMatchObject({ requireTLS, ignoreTLS: !requireTLS });
});

it('decodes the credentials of an smtps URL', () => {
  expect(parseSmtpUrl('smtps://app%40example.test:p%2Fss@mail.example.test')).toMatchObject({
    secure: true,
    auth: { user: 'app@example.test', pass: 'p/ss' },
  });
});

it('sends nothing when TLS is required and the server offers none', async () => {
  const sink = await startSmtpSink();
  onTestFinished(sink.close);
  const options = { ...parseSmtpUrl(sink.url), requireTLS: true, ignoreTLS: false };
  const mailer = createSmtpMailer(options, 'app@example.test');

  await expect(
    mailer.sendEmail('eva@example.test', renderSignInEmail('123456', 'en')),
  ).rejects.toMatchObject({ code: 'service_unavailable' });
  expect(sink.findMessage('eva@example.test')).toBeUndefined();
});
