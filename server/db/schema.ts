import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

const wrappedKeyColumns = {
  masterKeyVersion: integer('master_key_version').notNull(),
  wrappedKey: bytea('wrapped_key').notNull(),
};

/** One row: the key of all keyed digests. Its master key version also wraps new account keys. */
export const digestKey = pgTable(
  'digest_key',
  { isSingleton: boolean('is_singleton').primaryKey().default(true), ...wrappedKeyColumns },
  (table) => [check('digest_key_singleton', sql`${table.isSingleton}`)],
);

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey(),
  emailDigest: bytea('email_digest').notNull().unique(),
  ...wrappedKeyColumns,
  /** An encrypted AccountState: email, profile and progress. */
  ciphertext: bytea('ciphertext').notNull(),
  /** The highest revision among the account's records. */
  revision: bigint('revision', { mode: 'number' }).notNull().default(0),
  /** Incremented by every change to the sync state, for compare-and-swap. */
  lockVersion: bigint('lock_version', { mode: 'number' }).notNull().default(0),
  /** Revisions are comparable only within one epoch. */
  syncEpoch: uuid('sync_epoch').notNull().defaultRandom(),
  /** Null when the account never had Premium. */
  premiumSource: text('premium_source'),
  premiumExpiresAt: timestamp('premium_expires_at', { withTimezone: true }),
  trialEndsAt: timestamp('trial_ends_at', { withTimezone: true }),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
});
export type AccountRow = typeof accounts.$inferSelect;

export const deletedAccounts = pgTable('deleted_accounts', { id: uuid('id').primaryKey() });

const accountIdColumn = {
  accountId: uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
};

/** Everything that has a revision, so that one index scan answers a pull. */
export const records = pgTable(
  'records',
  {
    ...accountIdColumn,
    id: uuid('id').notNull(),
    type: text('type', { enum: ['entry', 'milestone', 'badge', 'conflict'] }).notNull(),
    revision: bigint('revision', { mode: 'number' }).notNull(),
    ciphertext: bytea('ciphertext').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id, table.type] }),
    index('records_revision_index').on(table.accountId, table.revision),
  ],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailDigest: bytea('email_digest').primaryKey(),
  codeDigest: bytea('code_digest').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    ...accountIdColumn,
    id: uuid('id').notNull(),
    /** Of the refresh token used last, or of the first one until a refresh happens. */
    tokenDigest: bytea('token_digest').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

export const monthlyUsage = pgTable(
  'monthly_usage',
  {
    ...accountIdColumn,
    /** `YYYY-MM` in UTC. */
    month: text('month').notNull(),
    scans: integer('scans').notNull().default(0),
    voice: integer('voice').notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.month] })],
);

/** Keyed digests of counted scans and recordings, so that a retry counts once. */
export const requestDigests = pgTable(
  'request_digests',
  {
    ...accountIdColumn,
    digest: bytea('digest').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.digest] })],
);

/**
 * rate-limiter-flexible dictates the names and the order of these columns. A key is
 * `<limit name>:<subject id>`. The migration makes the table UNLOGGED, which Drizzle cannot declare.
 */
export const rateLimits = pgTable(
  'rate_limits',
  {
    key: varchar('key', { length: 255 }).primaryKey(),
    points: integer('points').notNull().default(0),
    expire: bigint('expire', { mode: 'number' }),
  },
  (table) => [index('rate_limits_subject_index').on(sql`split_part(${table.key}, ':', 2)`)],
);
