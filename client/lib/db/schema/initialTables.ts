function defineRecordTable(table: string): string {
  return `
    CREATE TABLE ${table} (
      id TEXT NOT NULL PRIMARY KEY,
      -- The server revision on which this version is based; 0 before the first upload.
      revision INTEGER NOT NULL,
      is_pending INTEGER NOT NULL,
      -- JSON of the SyncRejection of this version.
      rejection TEXT,
      updated_at TEXT NOT NULL,
      -- The highest updatedAt of any version stored on this device, in epoch milliseconds.
      max_updated_time INTEGER NOT NULL,
      deleted_at TEXT,
      -- JSON of the live record or its tombstone, without the revision.
      record TEXT NOT NULL
    );
    CREATE INDEX ${table}_pending ON ${table} (id) WHERE is_pending = 1;
  `;
}

/** The tables of schema version 1 that hold primary data. */
export const INITIAL_TABLES = `
  ${defineRecordTable('entries')}
  ${defineRecordTable('milestones')}

  CREATE TABLE badges (
    code TEXT NOT NULL,
    -- Empty for a fixed badge.
    milestone_id TEXT NOT NULL,
    milestone_name TEXT,
    earned_at TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    PRIMARY KEY (code, milestone_id)
  ) WITHOUT ROWID;

  CREATE TABLE conflicts (
    id TEXT NOT NULL PRIMARY KEY,
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    -- JSON of the losing version; NULL once resolved.
    record TEXT,
    resolved_at TEXT,
    -- 1 while the server has not confirmed the resolution.
    is_pending INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX conflicts_unresolved ON conflicts (record_id) WHERE resolved_at IS NULL;

  CREATE TABLE captures (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL,
    status TEXT NOT NULL,
    locale TEXT NOT NULL,
    reference_date TEXT NOT NULL,
    created_at TEXT NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at TEXT,
    failure_code TEXT,
    -- JSON of the StructuredDraft.
    draft TEXT,
    redacted_text TEXT,
    audio_mime_type TEXT,
    audio BLOB
  );

  CREATE TABLE key_values (
    key TEXT NOT NULL PRIMARY KEY,
    -- JSON.
    value TEXT NOT NULL
  );

  -- A version 4 UUID, which lives exactly as long as this database.
  INSERT INTO key_values (key, value) VALUES ('deviceId', json_quote(lower(printf(
    '%s-%s-4%.3s-8%.3s-%s',
    hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))
  ))));
`;
