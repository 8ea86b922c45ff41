import type {Tables} from '../../database/repository';
import type {Day} from '../../domain/calendar';
import type {Category} from '../../domain/categories';
import {blankDraft, type Draft} from '../../domain/draft';
import type {Language} from '../../domain/language';
import {MAX_SENTENCE_LENGTH} from '../../domain/limits';
import type {PaymentPlan, Question} from '../../domain/records';
import {
  chooseTransferWallets,
  chooseWallet,
  type Purse,
  walletById,
  walletsInUse,
} from '../../domain/wallet-choice';
import {lexiconKey, readSentence} from '../../parser';
import type {Reading} from '../../parser/reading';
import {readPurse} from '../purse/purse.reads';

export interface Sentence {
  text: string;
  /** The day it was written, from which "yesterday" counts. */
  today: Day;
  language: Language;
  category?: Category;
}

export interface Understood {
  /** Null if the parser failed. The words are kept all the same. */
  reading: Reading | null;
  purse: Purse;
}

export const understand = async (
  tables: Tables,
  {text, ...context}: Sentence,
): Promise<Understood> => {
  const sentence = text.slice(0, MAX_SENTENCE_LENGTH);
  const [purse, customExercises, words] = await Promise.all([
    readPurse(tables),
    tables.exercises.custom(),
    tables.lexicon.within(lexiconKey(sentence)),
  ]);
  try {
    const reading = readSentence(sentence, {
      ...context,
      customExercises,
      wallets: walletsInUse(purse),
      learned: new Map(words.map(row => [row.word, row])),
    });
    return {reading, purse};
  } catch {
    return {reading: null, purse};
  }
};

type Money = Pick<
  Draft,
  'type' | 'categoryName' | 'subcategory' | 'walletId' | 'toWalletId'
>;

/** Where the money goes, for an amount in the given currency. A bill's plan comes before its words. */
export const moneyOf = (
  {reading, purse}: Understood,
  currency: string | null,
  plan: PaymentPlan | null = null,
): Money => {
  const type = plan?.type ?? reading?.type ?? reading?.direction ?? 'expense';
  const mention = reading?.wallet ?? null;
  const planned = plan?.walletId
    ? chooseWallet(purse, {id: plan.walletId}, currency)
    : null;
  const {from, to} =
    type === 'transfer'
      ? chooseTransferWallets(
          purse,
          {from: mention, to: reading?.toWallet ?? null},
          currency,
        )
      : {from: planned ?? chooseWallet(purse, mention, currency), to: null};
  return {
    type,
    categoryName: plan?.categoryName ?? reading?.group ?? 'other',
    subcategory: (plan ?? reading)?.subcategory ?? null,
    walletId: from?.id ?? null,
    toWalletId: to?.id ?? null,
  };
};

export const draftOfSentence = (
  sentence: Sentence,
  understood: Understood,
): Draft => {
  const {reading} = understood;
  const blank = blankDraft(
    sentence.category ?? reading?.category ?? 'note',
    sentence.today,
  );
  const stated = Object.entries(reading ?? {}).filter(
    ([key, value]) => key in blank && value !== null,
  );
  return {
    ...blank,
    ...Object.fromEntries(stated),
    ...moneyOf(understood, reading?.currency ?? null),
    category: blank.category,
    text: sentence.text,
    doneOn: reading?.done ? reading.date ?? sentence.today : null,
  };
};

/** What must still be asked before this draft can become a transaction. */
export const moneyQuestion = (draft: Draft, purse: Purse): Question | null => {
  if (draft.category !== 'money' || draft.unpaid) {
    return null;
  }
  if (draft.amountCents === null) {
    return 'amount';
  }
  const from = walletById(purse, draft.walletId);
  if (draft.type !== 'transfer') {
    return from ? null : 'wallet';
  }
  const to = walletById(purse, draft.toWalletId);
  const clear =
    from && to && (from.currency === to.currency || draft.toAmountCents);
  return clear ? null : 'transfer';
};
