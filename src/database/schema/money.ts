// A transaction is also found by its entry's sentence.
const INDEX_ROW = `INSERT INTO transaction_search (rowid, searchText)
  SELECT new.seq, new.searchText || coalesce((
    SELECT char(10) || searchText FROM entries
    WHERE id = new.entryId AND NOT instr(new.searchText, searchText)
  ), '')`;
const INDEX_NEW_ROW = `${INDEX_ROW};`;
export const INDEX_ALL_TRANSACTIONS = `${INDEX_ROW} FROM transactions new`;
const FORGET_OLD_ROW = 'DELETE FROM transaction_search WHERE rowid = old.seq;';

export const MONEY_SCHEMA = [
  `CREATE TABLE wallets (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    currency TEXT NOT NULL,
    openingCents INTEGER NOT NULL,
    rateToBase TEXT NOT NULL,
    archived INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE profile (
    seq INTEGER PRIMARY KEY CHECK (seq = 1),
    baseCurrency TEXT NOT NULL,
    defaultWalletId TEXT NOT NULL REFERENCES wallets (id)
  ) STRICT`,
  `CREATE TABLE subscriptions (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    amountCents INTEGER NOT NULL CHECK (amountCents > 0),
    walletId TEXT NOT NULL REFERENCES wallets (id),
    subcategory TEXT,
    frequency TEXT NOT NULL,
    startDate TEXT NOT NULL,
    nextDue TEXT NOT NULL,
    active INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE transactions (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL CHECK (type IN ('expense', 'income', 'transfer')),
    amountCents INTEGER NOT NULL CHECK (amountCents > 0),
    walletId TEXT NOT NULL REFERENCES wallets (id),
    toWalletId TEXT REFERENCES wallets (id) CHECK (toWalletId <> walletId),
    toAmountCents INTEGER CHECK (toAmountCents > 0),
    rateToBase TEXT NOT NULL,
    baseCents INTEGER NOT NULL,
    categoryName TEXT NOT NULL,
    subcategory TEXT,
    date TEXT NOT NULL,
    month TEXT NOT NULL,
    entryId TEXT REFERENCES entries (id) ON DELETE SET NULL,
    subscriptionId TEXT REFERENCES subscriptions (id) ON DELETE SET NULL,
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    note TEXT NOT NULL,
    searchText TEXT NOT NULL,
    CHECK ((type = 'transfer') = (toWalletId IS NOT NULL))
  ) STRICT`,
  'CREATE INDEX transactions_by_day ON transactions (date)',
  `CREATE INDEX transactions_by_month
    ON transactions (month, type, categoryName, subcategory, date, baseCents)`,
  // A search adds up its matches here, on a fraction of the pages that the table has.
  'CREATE INDEX transactions_found ON transactions (seq, type, date, baseCents)',
  'CREATE INDEX transactions_by_purpose ON transactions (type, categoryName, subcategory)',
  `CREATE INDEX entries_unpaid ON entries (deadline)
    WHERE category = 'money' AND status = 'confirmed' AND linkedId IS NULL`,
  'CREATE INDEX transactions_out ON transactions (walletId, type, amountCents)',
  `CREATE INDEX transactions_in ON transactions (toWalletId, toAmountCents, amountCents)
    WHERE toWalletId IS NOT NULL`,
  ...['entryId', 'subscriptionId', 'jobId'].map(
    link =>
      `CREATE INDEX transactions_by_${link} ON transactions (${link}) WHERE ${link} IS NOT NULL`,
  ),
  `CREATE VIRTUAL TABLE transaction_search USING fts5 (
    searchText, columnsize = 0, tokenize = 'trigram case_sensitive 1'
  )`,
  `CREATE TRIGGER transaction_added AFTER INSERT ON transactions
    BEGIN ${INDEX_NEW_ROW} END`,
  `CREATE TRIGGER transaction_changed AFTER UPDATE OF searchText, entryId ON transactions
    WHEN new.searchText <> old.searchText OR new.entryId IS NOT old.entryId
    BEGIN ${FORGET_OLD_ROW} ${INDEX_NEW_ROW} END`,
  `CREATE TRIGGER transaction_removed AFTER DELETE ON transactions
    BEGIN ${FORGET_OLD_ROW} END`,
  `CREATE TABLE attachments (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    transactionId TEXT NOT NULL REFERENCES transactions (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    localUri TEXT NOT NULL UNIQUE,
    fileName TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    addedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX attachments_by_transaction ON attachments (transactionId)',
];
