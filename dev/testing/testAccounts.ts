import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '@/lib/api';
import type { TokenPair } from '@shared/api';

export function createEmail(): string {
  return `doctor-${randomUUID().slice(0, 8)}@example.test`;
}

/** Returns the app's API client without a session manager: rotated tokens stay in memory. */
export function createTestApiClient(apiUrl: string, tokens: TokenPair): ApiClient {
  return createApiClient({ apiUrl, tokens, saveTokens: async () => {}, onSessionEnd: () => {} });
}
