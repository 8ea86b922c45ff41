import type {
  Attachment,
  Entry,
  Exercise,
  Job,
  LearnedWord,
  Routine,
  SetLog,
  Subscription,
  Timer,
  Transaction,
  Wallet,
  WorkoutSession,
} from '../records';

export const BACKUP_VERSION = 1;

export interface RecordOf {
  wallets: Wallet;
  exercises: Exercise;
  routines: Routine;
  jobs: Job;
  subscriptions: Subscription;
  entries: Entry;
  transactions: Transaction;
  attachments: Attachment;
  sessions: WorkoutSession;
  sets: SetLog;
  lexicon: LearnedWord;
  timers: Timer;
}

export type TableName = keyof RecordOf;

/** Each table's key in the file. A table comes after those that it refers to. */
export const FILE_KEYS: Record<TableName, string> = {
  wallets: 'wallets',
  exercises: 'exercises',
  routines: 'routines',
  jobs: 'jobs',
  subscriptions: 'subscriptions',
  entries: 'entries',
  transactions: 'transactions',
  attachments: 'attachmentsMeta',
  sessions: 'sessions',
  sets: 'sets',
  lexicon: 'lexicon',
  timers: 'timers',
};

export const TABLE_NAMES = Object.keys(FILE_KEYS) as TableName[];

/** Where a value stands in the file, such as `transactions[3].walletId`. */
export const placeOf = (
  table: TableName,
  index: number,
  ...path: PropertyKey[]
): string => [`${FILE_KEYS[table]}[${index}]`, ...path.map(String)].join('.');
