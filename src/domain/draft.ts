import type {Day} from './calendar';
import type {Category} from './categories';
import type {
  Attachment,
  Entry,
  EntryDetails,
  ExerciseSet,
  PaymentPlan,
  SetLog,
  StoredFile,
  Transaction,
  TransactionType,
  WorkoutSession,
} from './records';

/**
 * All that any category's form can hold. The chat and the forms both save a
 * draft, and a change of category keeps the same one.
 */
export interface Draft extends EntryDetails {
  category: Category;
  text: string;
  date: Day;
  /** A bill or a debt: Money with no transaction yet. */
  unpaid: boolean;
  type: TransactionType;
  walletId: string | null;
  toWalletId: string | null;
  toAmountCents: number | null;
  categoryName: string;
  subcategory: string | null;
  attachments: StoredFile[];
  routineId: string | null;
  sets: ExerciseSet[];
}

/** An entry with the record it became. A subscription's payment has no entry. */
export interface Filed {
  entry: Entry | null;
  transaction: Transaction | null;
  attachments: Attachment[];
  session: WorkoutSession | null;
  sets: SetLog[];
}

export type FiledRef =
  | {entryId: string}
  | {transactionId: string}
  | {sessionId: string};

export const NOTHING_FILED: Filed = {
  entry: null,
  transaction: null,
  attachments: [],
  session: null,
  sets: [],
};

export const NO_DETAILS: EntryDetails = {
  date: null,
  deadline: null,
  durationSec: null,
  distanceM: null,
  amountCents: null,
  currency: null,
  mood: null,
  pinned: false,
  starred: false,
  doneOn: null,
  targetKind: null,
  progress: null,
  client: null,
  jobId: null,
  healthKind: null,
  measure: null,
  measureUnit: null,
  measureValue: null,
  diastolic: null,
};

/** A sentence can state these whatever its category, so every entry keeps them. */
export const SHARED_DETAILS = [
  'amountCents',
  'durationSec',
  'distanceM',
  'deadline',
] as const;
export type SharedDetail = (typeof SHARED_DETAILS)[number];

const OWN_DETAILS: Record<Category, (keyof EntryDetails)[]> = {
  life: ['mood'],
  money: [],
  note: ['pinned', 'starred', 'doneOn'],
  training: [],
  goals: ['targetKind', 'progress', 'doneOn'],
  work: ['client', 'jobId', 'doneOn'],
  health: ['healthKind', 'measure', 'measureUnit', 'measureValue', 'diastolic'],
};

const pick = <Source, Key extends keyof Source>(
  source: Source,
  keys: readonly Key[],
): Pick<Source, Key> =>
  Object.fromEntries(keys.map(key => [key, source[key]])) as Pick<Source, Key>;

/** The details that an entry of this category keeps; the rest are cleared. */
export const detailsFor = (
  category: Category,
  source: EntryDetails,
): EntryDetails => ({
  ...NO_DETAILS,
  ...pick(source, ['date', 'currency', ...SHARED_DETAILS]),
  ...pick(source, OWN_DETAILS[category]),
});

export const blankDraft = (category: Category, date: Day): Draft => ({
  ...NO_DETAILS,
  category,
  text: '',
  date,
  unpaid: false,
  type: 'expense',
  walletId: null,
  toWalletId: null,
  toAmountCents: null,
  categoryName: 'other',
  subcategory: null,
  attachments: [],
  routineId: null,
  sets: [],
});

export const planOf = (draft: Draft): PaymentPlan | null =>
  draft.category === 'money' && draft.unpaid
    ? pick(draft, ['type', 'categoryName', 'subcategory', 'walletId'])
    : null;

export const entryDay = (entry: Entry): Day => entry.date ?? entry.writtenOn;
export const entryText = (entry: Entry): string => entry.body ?? entry.text;

export const draftOfEntry = (entry: Entry): Draft => ({
  ...blankDraft(entry.category, entryDay(entry)),
  ...detailsFor(entry.category, entry),
  ...(entry.plan && pick(entry.plan, ['type', 'categoryName', 'subcategory'])),
  date: entryDay(entry),
  text: entryText(entry),
  unpaid:
    entry.category === 'money' &&
    entry.status === 'confirmed' &&
    entry.linkedId === null,
});

/** The record is the truth: its values win over the entry's. */
export const draftOfFiled = (filed: Filed): Draft | null => {
  const {entry, transaction, session} = filed;
  const written = entry && draftOfEntry(entry);
  if (transaction) {
    return {
      ...(written ?? blankDraft('money', transaction.date)),
      ...pick(transaction, [
        'type',
        'amountCents',
        'walletId',
        'toWalletId',
        'toAmountCents',
        'categoryName',
        'subcategory',
        'date',
        'jobId',
      ]),
      text: transaction.note,
      attachments: filed.attachments.map(attachment =>
        pick(attachment, ['kind', 'localUri', 'fileName', 'sizeBytes']),
      ),
    };
  }
  if (session) {
    return {
      ...(written ?? blankDraft('training', session.date)),
      ...pick(session, ['date', 'durationSec', 'distanceM', 'routineId']),
      text: session.note,
      sets: filed.sets.map(set =>
        pick(set, ['exerciseId', 'reps', 'weightKg']),
      ),
    };
  }
  return written;
};
