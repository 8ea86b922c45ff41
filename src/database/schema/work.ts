export const WORK_SCHEMA = [
  `CREATE TABLE jobs (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    client TEXT NOT NULL,
    currency TEXT NOT NULL,
    costCents INTEGER NOT NULL,
    earningsCents INTEGER NOT NULL,
    progress INTEGER NOT NULL CHECK (progress BETWEEN 0 AND 100),
    deadline TEXT,
    status TEXT NOT NULL CHECK (status IN ('open', 'done')),
    doneOn TEXT
  ) STRICT`,
  'CREATE INDEX entries_by_job ON entries (jobId) WHERE jobId IS NOT NULL',
];
