export { createApiClient, type ApiClient } from './apiClient';
export { ApiError, hasApiErrorCode, type ApiErrorCode } from './ApiError';
export type { SessionEndReason } from './authenticatedSender';
export { createPublicApi, type PublicApi } from './publicApi';
export { calculateRetryDelayMs, getRetryAfterMs } from './retryDelay';
