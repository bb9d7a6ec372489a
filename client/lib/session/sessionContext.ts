import type { Mutex } from 'async-mutex';
import type { PublicApi } from '@/lib/api';
import type { LocalDatabase } from '@/lib/db';
import type { Observable } from '@/lib/observable';
import type { SessionOptions, SessionState } from './types';

/** The dependencies and mutable state of one session manager. */
export interface SessionContext extends SessionOptions {
  publicApi: PublicApi;
  state: Observable<SessionState>;
  /**
   * Held during every state transition and secret write. A token refresh acquires it too, so no
   * holder may await an authenticated request.
   */
  mutex: Mutex;
  /** Also open while signed out, when an expired session left its data on the device. */
  database: LocalDatabase | null;
}
