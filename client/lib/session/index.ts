export { createSessionManager } from './sessionManager';
export type { ErasureReason } from './storedSession';
export type * from './types';
