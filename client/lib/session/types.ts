import type { ApiClient, SessionEndReason } from '@/lib/api';
import type { CaptureQueue } from '@/lib/capture';
import type { Account, LocalDatabase } from '@/lib/db';
import type { SyncEngine } from '@/lib/sync';
import type { ApiRequester, DatabaseOpener, SecretStore } from '@/services/types';
import type { Locale } from '@shared/profile';
import type { ErasureReason } from './storedSession';

export interface SignedInState {
  status: 'signed_in';
  /** The account's identity. Its editable profile is in `database`. */
  user: Account;
  database: LocalDatabase;
  api: ApiClient;
  syncEngine: SyncEngine;
  captureQueue: CaptureQueue;
}

interface SignedOutState {
  status: 'signed_out';
  reason: 'none' | SessionEndReason;
  /** The email of the account whose data is still on the device, if any. */
  email: string | null;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'storage_error'; error: unknown }
  | SignedOutState
  | SignedInState;

/** The data that exists only on this device. */
export interface UnsyncedCounts {
  recordCount: number;
  captureCount: number;
  draftCount: number;
  resolutionCount: number;
  profileFieldCount: number;
}

/** Asks the user whether the unsynced data of the account `ownerEmail` may be erased. */
export type ErasureConfirmer = (counts: UnsyncedCounts, ownerEmail: string) => Promise<boolean>;

export type SignInOutcome = 'signed_in' | 'cancelled';

/** `unknown`: no answer arrived. If the server did delete, the next request erases the device. */
export type DeletionOutcome = 'deleted' | 'unknown';

export interface SessionOptions {
  apiUrl: string;
  secretStore: SecretStore;
  databaseOpener: DatabaseOpener;
  /** Erases data outside the database and `secretStore`. It runs again after an interruption. */
  onEraseDevice(reason: ErasureReason): Promise<void>;
}

export interface SessionManager {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  /** Loads the stored session without the network. Call it at launch and to retry a storage error. */
  restoreSession(): Promise<void>;
  requestCode(email: string, locale: Locale): Promise<void>;
  /** Signs in. Calls `confirmErasure` only when that would erase another account's unsynced data. */
  verifyCode(email: string, code: string, confirmErasure: ErasureConfirmer): Promise<SignInOutcome>;
  /** Counts what `signOut` would lose. Rejects unless signed in. */
  countUnsyncedData(): Promise<UnsyncedCounts>;
  /** Erases the database, its key and the tokens, also offline and after a storage error. */
  signOut(): Promise<void>;
  /** Erases the server, then the device. A rejection (offline or refused) has erased nothing. */
  deleteAccount(): Promise<DeletionOutcome>;
  /** Sends a request as the account that is signed in at the time of the call. */
  requestApi: ApiRequester;
  /** Stops syncing and closes the database. It erases nothing. */
  close(): Promise<void>;
}
