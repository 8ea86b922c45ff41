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
    doneOn TEXT,
    searchText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX jobs_by_status ON jobs (status, doneOn, deadline)',
  'CREATE INDEX entries_by_job ON entries (jobId) WHERE jobId IS NOT NULL',
  `CREATE INDEX entries_made_jobs ON entries (linkedId)
    WHERE category = 'work' AND linkedId IS NOT NULL`,
  `CREATE INDEX tasks_by_state ON entries (doneOn, deadline)
    WHERE category = 'work' AND status = 'confirmed' AND linkedId IS NULL`,
  `CREATE INDEX work_hours ON entries (day, durationSec)
    WHERE category = 'work' AND status = 'confirmed'`,
];
