/**
 * Entry n takes the database from version n to n + 1. A released entry never changes, which is why
 * the limits are written out here and not imported.
 */
export const MIGRATIONS: string[] = [
  `
CREATE TABLE items (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('emotion', 'urge', 'target', 'skill', 'medication')),
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40),
  scale_max INTEGER NOT NULL,
  is_custom INTEGER NOT NULL CHECK (is_custom IN (0, 1)),
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  sort_order INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  skill_module TEXT CHECK (
    skill_module IN ('mindfulness', 'distressTolerance', 'emotionRegulation', 'interpersonal')
  ),
  UNIQUE (id, kind)
) STRICT;

CREATE TABLE day_cards (
  date TEXT PRIMARY KEY CHECK (date IS date(date)),
  status TEXT NOT NULL CHECK (status IN ('draft', 'complete')),
  note TEXT NOT NULL CHECK (length(note) <= 4000),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE entries (
  id TEXT NOT NULL UNIQUE,
  date TEXT NOT NULL REFERENCES day_cards (date) ON DELETE CASCADE,
  item_id TEXT NOT NULL,
  label_snapshot TEXT NOT NULL CHECK (length(label_snapshot) BETWEEN 1 AND 40),
  kind_snapshot TEXT NOT NULL,
  value INTEGER CHECK (value BETWEEN 0 AND 7),
  acted INTEGER CHECK (acted IN (0, 1)),
  count INTEGER CHECK (count BETWEEN 0 AND 99),
  med_status TEXT CHECK (med_status IN ('taken', 'missed', 'partial')),
  PRIMARY KEY (date, item_id),
  FOREIGN KEY (item_id, kind_snapshot) REFERENCES items (id, kind),
  CHECK (CASE kind_snapshot
    WHEN 'target' THEN coalesce(value, med_status) IS NULL AND (count IS NULL OR acted IS (count > 0))
    WHEN 'skill' THEN coalesce(count, med_status) IS NULL AND (acted IS 1 OR coalesce(acted, value) IS NULL)
    WHEN 'medication' THEN coalesce(value, acted, count) IS NULL
    ELSE coalesce(acted, count, med_status) IS NULL AND value <= 5
  END)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER entries_keep_their_labels BEFORE UPDATE OF label_snapshot ON entries
WHEN new.label_snapshot IS NOT old.label_snapshot
BEGIN SELECT raise(ABORT, 'A stored label never changes'); END;

CREATE TABLE chains (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  date TEXT CHECK (date IS date(date)),
  target_item_id TEXT REFERENCES items (id),
  target_label_snapshot TEXT CHECK ((target_label_snapshot IS NULL) = (target_item_id IS NULL)),
  vulnerabilities TEXT NOT NULL,
  prompting_event TEXT NOT NULL,
  consequences TEXT NOT NULL,
  change_point_link_id TEXT REFERENCES chain_links (id) DEFERRABLE INITIALLY DEFERRED,
  solution_skills TEXT NOT NULL,
  different_response TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('draft', 'complete')),
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX chains_by_date ON chains (date);
CREATE INDEX chains_by_change_point ON chains (change_point_link_id);

CREATE TABLE chain_links (
  id TEXT PRIMARY KEY,
  chain_id TEXT NOT NULL REFERENCES chains (id) ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position >= 0),
  text TEXT NOT NULL CHECK (length(text) <= 500),
  UNIQUE (chain_id, position)
) STRICT;

CREATE TABLE unsaved_work (
  subject TEXT NOT NULL CHECK (subject IN ('card', 'chain')),
  key TEXT NOT NULL,
  form TEXT NOT NULL,
  PRIMARY KEY (subject, key)
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1) DEFAULT 1,
  lock_mode TEXT NOT NULL CHECK (lock_mode IN ('none', 'pin', 'pinBiometric')),
  pro_unlocked INTEGER NOT NULL CHECK (pro_unlocked IN (0, 1)),
  analytics_opt_out INTEGER NOT NULL CHECK (analytics_opt_out IN (0, 1)),
  disclaimer_accepted_at TEXT
) STRICT;
`,
  // SQLite cannot change a CHECK, so items and entries are made anew.
  `
PRAGMA defer_foreign_keys = ON;
CREATE TABLE old_items AS SELECT * FROM items;
CREATE TABLE old_entries AS SELECT * FROM entries;
DROP TABLE entries;
DROP TABLE items;

CREATE TABLE items (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('emotion', 'urge', 'target', 'skill', 'amount', 'medication')),
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40),
  scale_max INTEGER NOT NULL,
  is_custom INTEGER NOT NULL CHECK (is_custom IN (0, 1)),
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  sort_order INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  skill_module TEXT CHECK (
    skill_module IN ('mindfulness', 'distressTolerance', 'emotionRegulation', 'interpersonal')
  ),
  archived_on TEXT CHECK (archived_on IS date(archived_on)),
  replaces_item_id TEXT,
  UNIQUE (id, kind),
  FOREIGN KEY (replaces_item_id, kind) REFERENCES items (id, kind) DEFERRABLE INITIALLY DEFERRED
) STRICT;
CREATE INDEX items_by_replaced ON items (replaces_item_id, kind);

CREATE TABLE entries (
  id TEXT NOT NULL UNIQUE,
  date TEXT NOT NULL REFERENCES day_cards (date) ON DELETE CASCADE,
  item_id TEXT NOT NULL,
  label_snapshot TEXT NOT NULL CHECK (length(label_snapshot) BETWEEN 1 AND 40),
  kind_snapshot TEXT NOT NULL,
  value INTEGER CHECK (value BETWEEN 0 AND 7),
  acted INTEGER CHECK (acted IN (0, 1)),
  count INTEGER CHECK (count BETWEEN 0 AND 99),
  med_status TEXT CHECK (med_status IN ('taken', 'missed', 'partial')),
  amount REAL CHECK (amount BETWEEN 0 AND 9999 AND amount = round(amount, 2)),
  PRIMARY KEY (date, item_id),
  FOREIGN KEY (item_id, kind_snapshot) REFERENCES items (id, kind),
  CHECK (amount IS NULL OR kind_snapshot = 'amount'),
  CHECK (CASE kind_snapshot
    WHEN 'amount' THEN coalesce(value, acted, count, med_status) IS NULL
    WHEN 'target' THEN coalesce(value, med_status) IS NULL AND (count IS NULL OR acted IS (count > 0))
    WHEN 'skill' THEN coalesce(count, med_status) IS NULL AND (acted IS 1 OR coalesce(acted, value) IS NULL)
    WHEN 'medication' THEN coalesce(value, acted, count) IS NULL
    ELSE coalesce(acted, count, med_status) IS NULL AND value <= 5
  END)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER entries_keep_their_labels BEFORE UPDATE OF label_snapshot ON entries
WHEN new.label_snapshot IS NOT old.label_snapshot
BEGIN SELECT raise(ABORT, 'A stored label never changes'); END;

INSERT INTO items SELECT *, NULL, NULL FROM old_items;
INSERT INTO entries SELECT *, NULL FROM old_entries;
DROP TABLE old_entries;
DROP TABLE old_items;

UPDATE unsaved_work SET form = json_set(form, '$.answers', json((
  SELECT json_group_object(answer.key, json_set(answer.value, '$.amount', NULL))
  FROM json_each(unsaved_work.form, '$.answers') AS answer
))) WHERE subject = 'card';

ALTER TABLE settings ADD COLUMN report_name TEXT NOT NULL DEFAULT '' CHECK (length(report_name) <= 60);
ALTER TABLE settings ADD COLUMN to_talk_about TEXT NOT NULL DEFAULT '' CHECK (length(to_talk_about) <= 4000);
ALTER TABLE settings ADD COLUMN session_weekday INTEGER CHECK (session_weekday BETWEEN 1 AND 7);
ALTER TABLE settings ADD COLUMN include_notes INTEGER NOT NULL DEFAULT 1 CHECK (include_notes IN (0, 1));
ALTER TABLE settings ADD COLUMN report_preset TEXT NOT NULL DEFAULT 'week'
  CHECK (report_preset IN ('session', 'week', '7', '14', '30', 'custom'));
`,
];
