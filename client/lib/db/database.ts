import { Mutex } from 'async-mutex';
import type { SqlConnection } from '@/services/types';
import { awardBadges } from './progress/badges';
import { migrateDatabase } from './schema/migrations';
import { runTransaction } from './sql';

/**
 * - `local`: the user changed synced data. Screens refresh and a sync is scheduled.
 * - `remote`: a sync changed data. Screens refresh.
 * - `captures`: the capture queue changed.
 * - `internal`: nothing refreshes.
 */
export type ChangeTopic = 'local' | 'remote' | 'captures' | 'internal';

type ChangeListener = (topic: ChangeTopic) => void;
type DatabaseOperation<T> = (connection: SqlConnection) => Promise<T>;

/**
 * Runs operations on one connection, one at a time and in call order. An operation that calls
 * `read` or `write` itself deadlocks: it passes its `connection` on instead.
 */
export interface LocalDatabase {
  read<T>(operation: DatabaseOperation<T>): Promise<T>;
  /**
   * Runs `operation` in one transaction, and notifies the listeners after the commit. `topic` can
   * be a function of the result.
   */
  write<T>(
    topic: ChangeTopic | ((result: T) => ChangeTopic),
    operation: DatabaseOperation<T>,
  ): Promise<T>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: ChangeListener): () => void;
  /** Waits for the queued operations. Later operations reject. */
  close(): Promise<void>;
}

// `undoable_records` holds the ids of an import while it can be undone. It is a temporary table,
// so that this state ends with the process.
const CONNECTION_SETUP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -16000;
  PRAGMA temp_store = MEMORY;
  CREATE TEMP TABLE IF NOT EXISTS undoable_records (
    id TEXT NOT NULL,
    record_table TEXT NOT NULL,
    replaced_tombstone TEXT,
    pulled_record TEXT,
    PRIMARY KEY (id, record_table)
  );
`;

function notifyListeners(listeners: ReadonlySet<ChangeListener>, topic: ChangeTopic): void {
  for (const listener of [...listeners]) {
    try {
      listener(topic);
    } catch (error) {
      console.error(`A database listener failed on topic "${topic}".`, error);
    }
  }
}

/** Migrates the database behind `connection`. When this rejects, the caller closes `connection`. */
export async function openLocalDatabase(connection: SqlConnection): Promise<LocalDatabase> {
  await connection.executeScript(CONNECTION_SETUP);
  await migrateDatabase(connection);
  // Awards the badges of an import that was still undoable when the previous process ended.
  await runTransaction(connection, awardBadges);

  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  let isClosed = false;

  function runExclusive<T>(operation: DatabaseOperation<T>): Promise<T> {
    return mutex.runExclusive(() => {
      if (isClosed) throw new Error('The local database is closed.');
      return operation(connection);
    });
  }

  return {
    read: runExclusive,
    async write(topic, operation) {
      const result = await runExclusive(() => runTransaction(connection, operation));
      notifyListeners(listeners, typeof topic === 'function' ? topic(result) : topic);
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () =>
      mutex.runExclusive(async () => {
        if (isClosed) return;
        isClosed = true;
        await connection.close();
      }),
  };
}
