import sql from "sql-template-tag";

// A released migration never changes: add another to the end of the list.
const MIGRATIONS = [
  `
  CREATE TABLE facts (name TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE sites (id TEXT PRIMARY KEY, record TEXT NOT NULL);
  CREATE TABLE people (id TEXT PRIMARY KEY, record TEXT NOT NULL);
  CREATE TABLE templates (id TEXT PRIMARY KEY, status TEXT NOT NULL, record TEXT NOT NULL);
  CREATE TABLE template_versions (
    template_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (template_id, version)
  );

  CREATE TABLE forms (
    id TEXT PRIMARY KEY,
    template_id TEXT NOT NULL,
    template_version INTEGER NOT NULL,
    template_name TEXT NOT NULL,
    kind TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'draft',
    base_revision INTEGER NOT NULL DEFAULT 0,
    score REAL,
    passed INTEGER,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    submitted_at TEXT,
    step INTEGER NOT NULL DEFAULT 0, -- where the editor resumes
    is_open INTEGER NOT NULL DEFAULT 0, -- in the editor, or was when the app was killed
    is_edited INTEGER NOT NULL DEFAULT 0, -- changed since it last went into the outbox
    is_hidden INTEGER NOT NULL DEFAULT 0, -- deleted, until the server agrees
    change_number INTEGER, -- of its row in server_copies
    details TEXT NOT NULL,
    photos TEXT NOT NULL DEFAULT '[]'
  );
  CREATE INDEX forms_by_status ON forms (status, updated_at);
  CREATE INDEX forms_by_time ON forms (updated_at);
  CREATE INDEX forms_edited ON forms (id) WHERE is_edited;

  -- The newest copy that the server has sent. It replaces the form once nothing is unsent.
  CREATE TABLE server_copies (
    form_id TEXT PRIMARY KEY REFERENCES forms ON DELETE CASCADE,
    record TEXT NOT NULL
  );

  CREATE TABLE answers (
    form_id TEXT NOT NULL REFERENCES forms ON DELETE CASCADE,
    question_id TEXT NOT NULL,
    id TEXT NOT NULL,
    value TEXT NOT NULL,
    note TEXT NOT NULL,
    PRIMARY KEY (form_id, question_id)
  );

  CREATE TABLE actions (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    change_number INTEGER,
    record TEXT NOT NULL
  );
  CREATE INDEX actions_by_status ON actions (status);

  CREATE TABLE documents (id TEXT PRIMARY KEY, file_name TEXT, record TEXT NOT NULL);

  CREATE TABLE notices (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    is_read INTEGER NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX notices_by_time ON notices (created_at);
  CREATE INDEX notices_unread ON notices (id) WHERE NOT is_read;

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    op TEXT NOT NULL,
    label TEXT NOT NULL,
    is_quiet INTEGER NOT NULL, -- housekeeping, which is not counted as waiting
    state TEXT NOT NULL DEFAULT 'waiting', -- or 'failed' or 'conflict'
    attempts INTEGER NOT NULL DEFAULT 0,
    next_try_at TEXT,
    last_error TEXT,
    error_code TEXT,
    payload TEXT NOT NULL
  );
  CREATE INDEX outbox_by_record ON outbox (entity_id, position);

  -- The photos that were taken on this phone.
  CREATE TABLE uploads (
    id TEXT PRIMARY KEY,
    record_id TEXT NOT NULL,
    label TEXT NOT NULL DEFAULT '',
    file_name TEXT NOT NULL,
    -- 'held' until the server has its record, then 'pending', then 'uploaded' or 'failed'
    state TEXT NOT NULL DEFAULT 'held',
    attempts INTEGER NOT NULL DEFAULT 0,
    next_try_at TEXT,
    last_error TEXT,
    error_code TEXT,
    uploaded_at TEXT
  );
  CREATE INDEX uploads_by_record ON uploads (record_id);
  CREATE INDEX uploads_by_state ON uploads (state);

  -- A file cannot be removed inside a transaction, so it is listed here and removed afterwards.
  CREATE TABLE discarded_files (name TEXT NOT NULL);
  CREATE TRIGGER discard_photo AFTER DELETE ON uploads BEGIN
    INSERT INTO discarded_files VALUES (old.file_name);
  END;
  CREATE TRIGGER discard_document AFTER DELETE ON documents WHEN old.file_name IS NOT NULL BEGIN
    INSERT INTO discarded_files VALUES (old.file_name);
  END;
  `,
];

export async function migrate(db) {
  const { user_version: applied } = await db.first(sql`PRAGMA user_version`);
  if (applied >= MIGRATIONS.length) return;
  for (const script of MIGRATIONS.slice(applied)) await db.runScript(script);
  await db.runScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
