export const ENTRY_SCHEMA = [
  `CREATE TABLE entries (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    origin TEXT NOT NULL CHECK (origin IN ('chat', 'form')),
    category TEXT NOT NULL,
    confidence REAL NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('confirmed', 'pending')),
    question TEXT,
    choices TEXT,
    createdAt TEXT NOT NULL,
    writtenOn TEXT NOT NULL,
    linkedId TEXT,
    plan TEXT,
    date TEXT,
    day TEXT NOT NULL,
    deadline TEXT,
    durationSec INTEGER,
    distanceM INTEGER,
    amountCents INTEGER,
    currency TEXT,
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    pinned INTEGER NOT NULL,
    starred INTEGER NOT NULL,
    doneOn TEXT,
    targetKind TEXT,
    progress INTEGER,
    client TEXT,
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    healthKind TEXT,
    measure TEXT,
    measureUnit TEXT,
    measureValue REAL,
    diastolic INTEGER,
    text TEXT NOT NULL,
    body TEXT,
    searchText TEXT NOT NULL
  ) STRICT`,
  "CREATE INDEX entries_in_chat ON entries (seq) WHERE origin = 'chat'",
  "CREATE INDEX entries_pending ON entries (seq) WHERE status = 'pending'",
  `CREATE VIRTUAL TABLE entry_search USING fts5 (
    searchText, content = entries, content_rowid = seq, columnsize = 0,
    tokenize = 'trigram case_sensitive 1'
  )`,
  `CREATE TRIGGER entry_added AFTER INSERT ON entries BEGIN
    INSERT INTO entry_search (rowid, searchText) VALUES (new.seq, new.searchText);
  END`,
  `CREATE TRIGGER entry_changed AFTER UPDATE OF searchText ON entries
  WHEN new.searchText <> old.searchText BEGIN
    INSERT INTO entry_search (entry_search, rowid, searchText) VALUES ('delete', old.seq, old.searchText);
    INSERT INTO entry_search (rowid, searchText) VALUES (new.seq, new.searchText);
  END`,
  `CREATE TRIGGER entry_removed AFTER DELETE ON entries BEGIN
    INSERT INTO entry_search (entry_search, rowid, searchText) VALUES ('delete', old.seq, old.searchText);
  END`,
  `CREATE TABLE lexicon (
    seq INTEGER PRIMARY KEY,
    word TEXT NOT NULL UNIQUE,
    category TEXT NOT NULL,
    categoryName TEXT,
    subcategory TEXT,
    uses INTEGER NOT NULL,
    lastUsed TEXT NOT NULL
  ) STRICT`,
];
