/**
 * The statement at index N migrates `PRAGMA user_version` N to N + 1.
 * A released entry never changes: append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE events (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    kind TEXT NOT NULL,
    day INTEGER NOT NULL CHECK (day BETWEEN 1 AND 31),
    month INTEGER NOT NULL CHECK (month BETWEEN 1 AND 12),
    year INTEGER,
    note TEXT NOT NULL,
    phone TEXT,
    contact_id TEXT,
    reminder_offsets TEXT NOT NULL,
    reminder_time TEXT NOT NULL,
    custom_notification_text TEXT,
    notification_ids TEXT NOT NULL DEFAULT '[]',
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE TABLE tags (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL UNIQUE,
    color TEXT NOT NULL
  );
  CREATE TABLE event_tags (
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (event_id, tag_id)
  );
  CREATE INDEX event_tags_tag_id ON event_tags (tag_id);
  CREATE TABLE wishes (
    id TEXT PRIMARY KEY NOT NULL,
    occasion TEXT NOT NULL,
    text TEXT NOT NULL
  );
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    notifications_enabled INTEGER NOT NULL,
    default_offsets TEXT NOT NULL,
    default_time TEXT NOT NULL,
    sound_name TEXT NOT NULL,
    font_scale TEXT NOT NULL,
    last_backup_at TEXT
  );
  `,
];
