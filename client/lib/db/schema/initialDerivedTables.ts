/** Returns trigger statements that add the `entry_index` row `row`, times `sign`, to the totals. */
function defineTotalsUpdate(row: 'NEW' | 'OLD', sign: 1 | -1): string {
  return `
    INSERT INTO entry_totals
    VALUES (${row}.role, ${row}.source, ${sign}, ${sign} * ${row}.duration_min)
    ON CONFLICT DO UPDATE SET
      entry_count = entry_count + excluded.entry_count,
      duration_min = duration_min + excluded.duration_min;

    INSERT INTO month_totals VALUES (
      substr(${row}.date, 1, 7),
      ${sign} * (${row}.role = 'operator'),
      ${sign} * (${row}.role = 'first_assist'),
      ${sign} * (${row}.role = 'assist'),
      ${sign} * (${row}.role = 'observer'),
      ${sign} * ${row}.duration_min
    )
    ON CONFLICT DO UPDATE SET
      operator = operator + excluded.operator,
      first_assist = first_assist + excluded.first_assist,
      assist = assist + excluded.assist,
      observer = observer + excluded.observer,
      duration_min = duration_min + excluded.duration_min;
  `;
}

/** The tables of schema version 1 that can be rebuilt from `entries` and `milestones`. */
export const INITIAL_DERIVED_TABLES = `
  -- Live entries, clustered in list order, so that a page or a search is one sequential scan.
  CREATE TABLE entry_index (
    date TEXT NOT NULL,
    created_time INTEGER NOT NULL,
    entry_id TEXT NOT NULL,
    search_text TEXT NOT NULL,
    role TEXT NOT NULL,
    source TEXT NOT NULL,
    duration_min INTEGER NOT NULL,
    procedure_key TEXT NOT NULL,
    procedure_words TEXT NOT NULL,
    -- Both hold comma-separated ids.
    tagged_milestone_ids TEXT NOT NULL,
    excluded_milestone_ids TEXT NOT NULL,
    PRIMARY KEY (date, created_time, entry_id)
  ) WITHOUT ROWID;
  CREATE INDEX entry_index_excluded
  ON entry_index (date, created_time, entry_id, excluded_milestone_ids)
  WHERE excluded_milestone_ids != '';

  CREATE TABLE entry_totals (
    role TEXT NOT NULL,
    source TEXT NOT NULL,
    entry_count INTEGER NOT NULL,
    duration_min INTEGER NOT NULL,
    PRIMARY KEY (role, source)
  ) WITHOUT ROWID;

  -- One entry count per role.
  CREATE TABLE month_totals (
    month TEXT NOT NULL PRIMARY KEY,
    operator INTEGER NOT NULL,
    first_assist INTEGER NOT NULL,
    assist INTEGER NOT NULL,
    observer INTEGER NOT NULL,
    duration_min INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE milestone_matches (
    milestone_id TEXT NOT NULL,
    date TEXT NOT NULL,
    created_time INTEGER NOT NULL,
    entry_id TEXT NOT NULL,
    PRIMARY KEY (milestone_id, date, created_time, entry_id)
  ) WITHOUT ROWID;

  -- Live milestones.
  CREATE TABLE milestone_index (
    milestone_id TEXT NOT NULL PRIMARY KEY,
    match_count INTEGER NOT NULL DEFAULT 0,
    -- JSON of the NormalizedRules.
    rules TEXT NOT NULL
  );

  -- The distinct values of each text field that has autocomplete.
  CREATE TABLE terms (
    field TEXT NOT NULL,
    term_key TEXT NOT NULL,
    -- The most recently stored spelling.
    text TEXT NOT NULL,
    entry_count INTEGER NOT NULL,
    PRIMARY KEY (field, term_key)
  ) WITHOUT ROWID;
  CREATE INDEX terms_by_count ON terms (field, entry_count DESC, term_key);

  CREATE TABLE streak_days (
    date TEXT NOT NULL PRIMARY KEY,
    entry_count INTEGER NOT NULL,
    streak_length INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
  CREATE INDEX streak_days_by_length ON streak_days (streak_length);

  CREATE TRIGGER entry_index_insert AFTER INSERT ON entry_index BEGIN
    ${defineTotalsUpdate('NEW', 1)}
  END;

  CREATE TRIGGER entry_index_delete AFTER DELETE ON entry_index BEGIN
    ${defineTotalsUpdate('OLD', -1)}

    DELETE FROM month_totals
    WHERE month = substr(OLD.date, 1, 7) AND operator + first_assist + assist + observer = 0;

    DELETE FROM milestone_matches
    WHERE milestone_id IN (SELECT milestone_id FROM milestone_index)
      AND date = OLD.date AND created_time = OLD.created_time AND entry_id = OLD.entry_id;
  END;

  CREATE TRIGGER milestone_matches_insert AFTER INSERT ON milestone_matches BEGIN
    UPDATE milestone_index SET match_count = match_count + 1 WHERE milestone_id = NEW.milestone_id;
  END;

  CREATE TRIGGER milestone_matches_delete AFTER DELETE ON milestone_matches BEGIN
    UPDATE milestone_index SET match_count = match_count - 1 WHERE milestone_id = OLD.milestone_id;
  END;

  CREATE TRIGGER milestone_index_delete AFTER DELETE ON milestone_index BEGIN
    DELETE FROM milestone_matches WHERE milestone_id = OLD.milestone_id;
  END;

  CREATE TRIGGER terms_unused AFTER UPDATE ON terms WHEN NEW.entry_count = 0 BEGIN
    DELETE FROM terms WHERE field = NEW.field AND term_key = NEW.term_key;
  END;

  CREATE TRIGGER streak_days_unused AFTER UPDATE ON streak_days WHEN NEW.entry_count = 0 BEGIN
    DELETE FROM streak_days WHERE date = NEW.date;
  END;
`;
