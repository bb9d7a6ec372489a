import { z } from 'zod';
import type { ApiRequester } from '@/services/types';
import {
  dataExportSchema,
  syncReplySchema,
  type AudioMimeType,
  type CaptureContext,
  type DataExport,
  type ScanRequest,
  type SyncReply,
  type SyncRequest,
} from '@shared/api';
import { entitlementSchema, type Entitlement } from '@shared/billing';
import { structuredDraftSchema, type StructuredDraft } from '@shared/draft';
import { createAuthenticatedSender, type AuthenticationOptions } from './authenticatedSender';
import { createJsonBody } from './sendRequest';

/** Three minutes of audio cannot be uploaded and transcribed within the default timeout. */
const VOICE_TIMEOUT_MS = 60_000;

interface VoiceRequest extends CaptureContext {
  audio: Uint8Array;
  mimeType: AudioMimeType;
}

/** The routes of a signed-in account. A failed call rejects with an ApiError. */
export interface ApiClient {
  structureScan(request: ScanRequest, signal?: AbortSignal): Promise<StructuredDraft>;
  structureVoice(request: VoiceRequest, signal?: AbortSignal): Promise<StructuredDraft>;
  syncRecords(request: SyncRequest, signal?: AbortSignal): Promise<SyncReply>;
  getEntitlement(signal?: AbortSignal): Promise<Entitlement>;
  startTrial(signal?: AbortSignal): Promise<Entitlement>;
  exportData(signal?: AbortSignal): Promise<DataExport>;
  /** Erases the server's data only. Screens call `SessionManager.deleteAccount`. */
  deleteAccount(): Promise<void>;
  requestApi: ApiRequester;
}

function createVoicePath({ locale, referenceDate }: CaptureContext): string {
  const query = { ...(locale && { locale }), ...(referenceDate && { referenceDate }) };
  return `/ai/voice?${new URLSearchParams(query).toString()}`;
}

export function createApiClient(options: AuthenticationOptions): ApiClient {
  const sendAuthenticated = createAuthenticatedSender(options);
  return {
    structureScan: (request, signal) =>
      sendAuthenticated({
        method: 'POST',
        path: '/ai/scan',
        body: createJsonBody(request),
        replySchema: structuredDraftSchema,
        signal,
      }),
    structureVoice: (request, signal) =>
      sendAuthenticated({
        method: 'POST',
        path: createVoicePath(request),
        body: { contentType: request.mimeType, content: request.audio },
        replySchema: structuredDraftSchema,
        timeoutMs: VOICE_TIMEOUT_MS,
        signal,
      }),
    syncRecords: (request, signal) =>
      sendAuthenticated({
        method: 'POST',
        path: '/sync',
        body: createJsonBody(request),
        replySchema: syncReplySchema,
        signal,
      }),
    getEntitlement: (signal) =>
      sendAuthenticated({
        method: 'GET',
        path: '/entitlement',
        replySchema: entitlementSchema,
        signal,
      }),
    startTrial: (signal) =>
      sendAuthenticated({
        method: 'POST',
        path: '/entitlement/trial',
        replySchema: entitlementSchema,
        signal,
      }),
    exportData: (signal) =>
      sendAuthenticated({ method: 'GET', path: '/export', replySchema: dataExportSchema, signal }),
    deleteAccount: () =>
      sendAuthenticated({ method: 'DELETE', path: '/account', replySchema: z.void() }),
    requestApi: (method, path, body) =>
      sendAuthenticated({
        method,
        path,
        body: body === undefined ? undefined : createJsonBody(body),
        replySchema: z.unknown(),
      }),
  };
}
