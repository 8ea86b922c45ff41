export const TRAINING_SCHEMA = [
  `CREATE TABLE exercises (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    muscle TEXT NOT NULL,
    custom INTEGER NOT NULL,
    archived INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE routines (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    exerciseIds TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE sessions (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    date TEXT NOT NULL,
    durationSec INTEGER,
    distanceM INTEGER,
    routineId TEXT REFERENCES routines (id) ON DELETE SET NULL,
    entryId TEXT REFERENCES entries (id) ON DELETE SET NULL,
    note TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX sessions_by_day ON sessions (date)',
  'CREATE INDEX sessions_by_entry ON sessions (entryId)',
  'CREATE INDEX sessions_by_routine ON sessions (routineId) WHERE routineId IS NOT NULL',
  `CREATE INDEX entries_with_session_note ON entries (id)
    WHERE category = 'training' AND body IS NOT NULL`,
  `CREATE TABLE sets (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    exerciseId TEXT REFERENCES exercises (id),
    "order" INTEGER NOT NULL,
    reps INTEGER NOT NULL CHECK (reps >= 0),
    weightKg REAL NOT NULL CHECK (weightKg >= 0)
  ) STRICT`,
  'CREATE INDEX sets_by_session ON sets (sessionId, "order")',
  'CREATE INDEX sets_by_exercise ON sets (exerciseId, sessionId)',
];
