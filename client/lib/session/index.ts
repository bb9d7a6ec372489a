export { createSessionManager } from './sessionManager';
export type * from './types';
