import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { SIGN_IN_CODE_LENGTH } from '@shared/api';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export type SignInCodeListener = (email: string, code: string) => void;

export interface SmtpSink {
  url: string;
  /** Returns the newest message to `email`, with the sign-in code that it holds. */
  findMessage: (email: string) => (ParsedMail & { code: string }) | undefined;
  close: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps messages in memory and relays none. */
export async function startSmtpSink(onSignInCode?: SignInCodeListener): Promise<SmtpSink> {
  const messageByEmail = new Map<string, ParsedMail & { code: string }>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      simpleParser(stream).then((message) => {
        const code = CODE_PATTERN.exec(message.text ?? '')?.[0] ?? '';
        for (const { address } of session.envelope.rcptTo) {
          messageByEmail.set(address, { ...message, code });
          onSignInCode?.(address, code);
        }
        callback();
      }, callback);
    },
  });
  // A client that resets its connection must not end the process.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    findMessage: (email) => messageByEmail.get(email),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
