import { createTransport } from 'nodemailer';
import { ApiError } from '@server/http/errors';
import { isLoopbackHost } from '@server/http/loopback';

const SMTP_TIMEOUT_MS = 10_000;

export interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Throws `service_unavailable` when the SMTP server does not accept the message. */
  sendEmail: (recipient: string, content: EmailContent) => Promise<void>;
}

interface SmtpOptions {
  host: string;
  port: number | undefined;
  secure: boolean;
  requireTLS: boolean;
  ignoreTLS: boolean;
  auth: { user: string; pass: string } | undefined;
}

/**
 * Requires TLS to every host but loopback. The query of `smtpUrl` is ignored, because nodemailer
 * would let it turn TLS off.
 */
export function parseSmtpUrl(smtpUrl: string): SmtpOptions {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, '');
  return {
    host,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopbackHost(host),
    ignoreTLS: isLoopbackHost(host),
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
  };
}

export function createSmtpMailer(options: SmtpOptions, sender: string): Mailer {
  const transport = createTransport({
    ...options,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendEmail: async (recipient, content) => {
      try {
        await transport.sendMail({ from: sender, to: recipient, ...content });
      } catch (cause) {
        throw new ApiError('service_unavailable', 'The email could not be sent.', { cause });
      }
    },
  };
}
