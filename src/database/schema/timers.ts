export const TIMER_SCHEMA = [
  `CREATE TABLE timers (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('idle', 'running', 'paused')),
    startedAt TEXT,
    accumulatedSec INTEGER NOT NULL,
    handedOverSec INTEGER NOT NULL
  ) STRICT`,
];
