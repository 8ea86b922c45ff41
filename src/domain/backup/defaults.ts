import {dayOf} from '../calendar';
import {CURRENCIES, FIRST_CURRENCY} from '../currencies';
import {groupOf} from '../money-groups';
import type {LearnedWord, Profile, Rate} from '../records';
import {fold} from '../text';
import type {RecordOf, TableName} from './format';
import type {Backup, Listed} from './shapes';

/** Null when no wallet tells which currency the rates are in. */
export const baseCurrencyOf = ({profile, wallets}: Backup): string | null =>
  profile?.baseCurrency ??
  wallets.find(({rateToBase}) => rateToBase === '1')?.currency ??
  (wallets.length === 0 ? FIRST_CURRENCY : null);

/** A currency whose rate is not 1 cannot be the base. */
export const possibleBases = ({wallets}: Backup): string[] =>
  CURRENCIES.filter(it => !wallets.some(({currency}) => currency === it));

/** Null for a backup with no wallets. */
export const profileOf = (
  {profile, wallets}: Backup,
  baseCurrency: string,
): Profile | null => {
  const inUse = wallets.filter(({archived}) => !archived);
  const wallet =
    inUse.find(({currency}) => currency === baseCurrency) ??
    inUse[0] ??
    wallets[0];
  return (
    profile ?? (wallet ? {baseCurrency, defaultWalletId: wallet.id} : null)
  );
};

const byText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** The app lists records in the order of writing, which only its own files are known to keep. */
export const putInOrder = (backup: Backup): void => {
  if (!backup.profile) {
    backup.entries.sort((a, b) => byText(a.createdAt, b.createdAt));
    backup.transactions.sort((a, b) => byText(a.date, b.date));
    backup.sessions.sort((a, b) => byText(a.date, b.date));
  }
};

const learnedWord = ({categoryName, ...row}: Listed<'lexicon'>): LearnedWord =>
  categoryName === undefined
    ? {
        ...row,
        word: fold(row.word),
        categoryName: groupOf(row.subcategory) ?? (row.subcategory && 'other'),
      }
    : {...row, categoryName};

export type Completers = {
  [Name in TableName]: (listed: Listed<Name>) => RecordOf[Name];
};

const asListed = <Item>(item: Item): Item => item;

/** For each table, what turns a record of the file into one of the app, in place: copies are slow. */
export const completersOf = (
  backup: Backup,
  baseCurrency: string,
): Completers => {
  const rates = new Map(backup.wallets.map(it => [it.id, it.rateToBase]));
  const workouts = new Map(
    backup.entries
      .filter(({category}) => category === 'training')
      .map(({linkedId, text}) => [linkedId, text]),
  );
  const exportedOn = dayOf(new Date(backup.exportedAt));
  return {
    wallets: asListed,
    exercises: asListed,
    routines: asListed,
    subscriptions: asListed,
    attachments: asListed,
    sets: asListed,
    timers: asListed,
    lexicon: learnedWord,
    jobs: job =>
      Object.assign(job, {
        currency: job.currency ?? baseCurrency,
        doneOn: job.doneOn ?? (job.status === 'done' ? exportedOn : null),
      }),
    entries: entry =>
      Object.assign(entry, {
        writtenOn: entry.writtenOn ?? dayOf(new Date(entry.createdAt)),
        question:
          entry.status === 'pending' ? entry.question ?? 'category' : null,
      }),
    transactions: transaction =>
      Object.assign(transaction, {
        rateToBase:
          transaction.rateToBase ?? (rates.get(transaction.walletId) as Rate),
      }),
    sessions: session =>
      Object.assign(session, {
        note: session.note ?? workouts.get(session.id) ?? '',
      }),
  };
};
