-- One row per station. station_id is null from its deletion until its history is purged.
-- AUTOINCREMENT keeps a deleted source's log records from being replayed into a new one.
CREATE TABLE sources (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  station_id TEXT UNIQUE,
  state TEXT NOT NULL
) STRICT;
--> statement-breakpoint
-- One row per group commit. Checkpoints refer to these ids, so they must never be reused.
CREATE TABLE frame_log (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  records BLOB NOT NULL
) STRICT;
--> statement-breakpoint
CREATE TABLE raw_chunks (
  source_id INTEGER NOT NULL,
  first_ts INTEGER NOT NULL,
  last_ts INTEGER NOT NULL,
  unit_count INTEGER NOT NULL,
  samples BLOB NOT NULL
) STRICT;
--> statement-breakpoint
CREATE INDEX raw_chunks_by_source_and_time ON raw_chunks (source_id, last_ts);
--> statement-breakpoint
-- period is the start in Unix milliseconds, or for a day the local date as days since 1970.
CREATE TABLE rollups (
  source_id INTEGER NOT NULL,
  resolution TEXT NOT NULL,
  period INTEGER NOT NULL,
  cells BLOB NOT NULL,
  PRIMARY KEY (source_id, resolution, period)
) STRICT, WITHOUT ROWID;
