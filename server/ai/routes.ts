import { Router, json, raw, type Request, type RequestHandler, type Response } from 'express';
import { getAccount } from '@server/account/accounts';
import { decryptAccountState } from '@server/account/accountState';
import { getAccountId, limitAccountRate, requireSession } from '@server/auth/authentication';
import { createAccountCipher } from '@server/crypto/accountCipher';
import type { Keyring } from '@server/crypto/keyring';
import type { AccountRow } from '@server/db/schema';
import type { AppDependencies } from '@server/dependencies';
import { ApiError, parseRequest } from '@server/http/errors';
import type { RateLimit } from '@server/http/rateLimit';
import {
  AUDIO_MIME_TYPES,
  MAX_AUDIO_BYTES,
  captureContextSchema,
  scanRequestSchema,
  type CaptureContext,
} from '@shared/api';
import { toLocalDate } from '@shared/date';
import { isSuccessfulDraft } from '@shared/draft';
import type { Locale } from '@shared/profile';
import { validateAudio, type Audio } from './audio';
import type { Capture } from './draftGenerator';
import { checkQuota, consumeQuota } from './quota';

const RATE_LIMIT: RateLimit = { name: 'ai', maxRequestCount: 240, windowSeconds: 60 };
/** Holds the longest scan text even when every character is a six-byte JSON escape. */
const MAX_SCAN_BODY_BYTES = 640 * 1024;

// Below the app's timeouts of 15 s and 60 s, so that it still receives the fallback or the 503.
const SCAN_DEADLINE_MS = 12_000;
const VOICE_DEADLINE_MS = 56_000;

/** Sets `response.locals.signal`. It precedes the body parser, since the upload takes time too. */
function startDeadline(deadlineMs: number): RequestHandler {
  return (_request, response, next) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), deadlineMs);
    response.once('close', () => {
      clearTimeout(timer);
      controller.abort();
    });
    response.locals.signal = controller.signal;
    next();
  };
}

/** An empty parameter counts as omitted. */
function parseVoiceQuery({ query }: Request): CaptureContext {
  const parameters = Object.entries(query).filter(([, value]) => value !== '');
  return parseRequest(captureContextSchema, Object.fromEntries(parameters));
}

async function parseAudio(request: Request): Promise<Audio> {
  const mimeType = AUDIO_MIME_TYPES.find((type) => request.is(type));
  if (!mimeType) {
    throw new ApiError('unsupported_audio', `body: expected ${AUDIO_MIME_TYPES.join(' or ')}`);
  }
  const audio = { bytes: request.body, mimeType };
  await validateAudio(audio);
  return audio;
}

function getProfileLocale(keyring: Keyring, account: AccountRow): Locale {
  const cipher = createAccountCipher(keyring.masterKeys, account);
  return decryptAccountState(cipher, account).profile.locale;
}

/** The account is part of the scope, so two doctors who scan one report cannot be linked. */
function createCaptureDigest(keyring: Keyring, accountId: string, capture: Capture): Buffer {
  const content = capture.kind === 'scan' ? capture.text : capture.audio.bytes;
  return keyring.createDigest(`${capture.kind}/${accountId}`, content);
}

async function sendDraft(
  { database, keyring, draftGenerator, getNow }: AppDependencies,
  response: Response,
  capture: Capture,
  context: CaptureContext,
): Promise<void> {
  const now = getNow();
  const account = await getAccount(database, getAccountId(response));
  const digest = createCaptureDigest(keyring, account.id, capture);
  const quotaRequest = { kind: capture.kind, digest, now };
  await checkQuota(database, account, quotaRequest);

  const draft = await draftGenerator.generateDraft({
    accountId: account.id,
    capture,
    locale: context.locale ?? getProfileLocale(keyring, account),
    referenceDate: context.referenceDate ?? toLocalDate(now),
    signal: response.locals.signal,
  });
  // A draft that cannot be delivered is not counted.
  if (response.closed) return;
  if (!isSuccessfulDraft(draft)) {
    throw new ApiError('no_procedure_found', 'The content states no procedure or diagnosis.');
  }
  await consumeQuota(database, account.id, quotaRequest);
  response.json(draft);
}

export function createAiRouter(dependencies: AppDependencies): Router {
  const guards = [requireSession(dependencies), limitAccountRate(dependencies, RATE_LIMIT)];
  return Router()
    .post(
      '/ai/scan',
      startDeadline(SCAN_DEADLINE_MS),
      ...guards,
      json({ limit: MAX_SCAN_BODY_BYTES }),
      async (request, response) => {
        const { text, ...context } = parseRequest(scanRequestSchema, request.body);
        await sendDraft(dependencies, response, { kind: 'scan', text }, context);
      },
    )
    .post(
      '/ai/voice',
      startDeadline(VOICE_DEADLINE_MS),
      ...guards,
      raw({ type: [...AUDIO_MIME_TYPES], limit: MAX_AUDIO_BYTES }),
      async (request, response) => {
        const context = parseVoiceQuery(request);
        const audio = await parseAudio(request);
        await sendDraft(dependencies, response, { kind: 'voice', audio }, context);
      },
    );
}
