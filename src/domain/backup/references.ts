import {BUILT_IN_EXERCISES} from '../catalogue';
import {Refusal} from '../refusal';
import {placeOf, TABLE_NAMES, type TableName} from './format';
import type {Pace} from './pace';
import {quote} from './quote';
import type {Backup, Listed} from './shapes';

/** Which table each field points into. An entry's `linkedId` is in `links.ts`. */
const REFERENCES: {
  [Name in TableName]?: Partial<Record<keyof Listed<Name>, TableName>>;
} = {
  routines: {exerciseIds: 'exercises'},
  subscriptions: {walletId: 'wallets'},
  entries: {jobId: 'jobs'},
  transactions: {
    walletId: 'wallets',
    toWalletId: 'wallets',
    entryId: 'entries',
    subscriptionId: 'subscriptions',
    jobId: 'jobs',
  },
  attachments: {transactionId: 'transactions'},
  sessions: {routineId: 'routines', entryId: 'entries'},
  sets: {sessionId: 'sessions', exerciseId: 'exercises'},
};

type Row = Record<string, unknown>;

const distinctKeys = (table: TableName, rows: Row[]): Set<unknown> => {
  const field = table === 'lexicon' ? 'word' : 'id';
  const keys = new Set<unknown>();
  rows.forEach((row, index) => {
    if (keys.has(row[field])) {
      throw new Refusal('backupDuplicate', {
        place: placeOf(table, index, field),
        value: quote(row[field]),
      });
    }
    keys.add(row[field]);
  });
  return keys;
};

export const dangling = (place: string, key: unknown): Refusal =>
  new Refusal('backupDangling', {place, value: quote(key)});

const checkField = (
  table: TableName,
  rows: Row[],
  field: string,
  targets?: Set<unknown>,
): void =>
  rows.forEach(({[field]: value}, index) => {
    for (const key of Array.isArray(value) ? value : [value]) {
      if (key !== null && !targets?.has(key)) {
        throw dangling(placeOf(table, index, field), key);
      }
    }
  });

const checkTransfers = ({wallets, transactions}: Backup): void => {
  const currencies = new Map(wallets.map(it => [it.id, it.currency]));
  transactions.forEach(({type, walletId, toWalletId, toAmountCents}, index) => {
    if (
      (type === 'transfer') !== Boolean(toWalletId) ||
      toWalletId === walletId
    ) {
      throw new Refusal('backupWrongValue', {
        place: placeOf('transactions', index, 'toWalletId'),
        value: quote(toWalletId),
      });
    }
    const exchanged =
      toWalletId && currencies.get(toWalletId) !== currencies.get(walletId);
    if (exchanged && toAmountCents === null) {
      throw new Refusal('backupMissing', {
        place: placeOf('transactions', index, 'toAmountCents'),
      });
    }
  });
};

/** Every id is used once, and everything that is pointed at is there. */
export const checkReferences = async (
  backup: Backup,
  pace: Pace,
): Promise<void> => {
  const keys = new Map<TableName, Set<unknown>>();
  for (const [done, table] of TABLE_NAMES.entries()) {
    const rows: Row[] = backup[table];
    const own = distinctKeys(table, rows);
    if (table === 'exercises') {
      BUILT_IN_EXERCISES.forEach(({id}) => own.add(id));
    }
    keys.set(table, own);
    for (const [field, target] of Object.entries(REFERENCES[table] ?? {})) {
      await pace(done / TABLE_NAMES.length);
      checkField(table, rows, field, keys.get(target));
    }
  }
  const {profile} = backup;
  if (profile && !keys.get('wallets')?.has(profile.defaultWalletId)) {
    throw dangling('profile.defaultWalletId', profile.defaultWalletId);
  }
  checkTransfers(backup);
};
