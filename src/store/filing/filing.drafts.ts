import type {Tables} from '../../database/repository';
import {type Day, today} from '../../domain/calendar';
import type {Category} from '../../domain/categories';
import {
  blankDraft,
  type Draft,
  draftOfFiled,
  type Filed,
  type FiledRef,
  NOTHING_FILED,
} from '../../domain/draft';
import type {Language} from '../../domain/language';
import type {PaymentPlan} from '../../domain/records';
import {chooseWallet} from '../../domain/wallet-choice';
import type {Journal} from '../journal';
import {routineStart} from '../training/training.reads';
import {readFiled} from './filing.reads';
import {draftOfSentence, moneyOf, understand} from './filing.sentences';

export interface Recategorising {
  draft: Draft;
  category: Category;
  /** The day the text was written. */
  today: Day;
  language: Language;
}

/** A payment's figure is in its wallet's currency, and stays so under another category. */
const withWalletCurrency = async (
  tables: Tables,
  draft: Draft,
): Promise<Draft> => {
  const paid = draft.category === 'money' && !draft.unpaid;
  const wallet = paid ? await tables.wallets.get(draft.walletId) : null;
  return wallet ? {...draft, currency: wallet.currency} : draft;
};

/** Keeps what the form holds, and fills the new category's empty fields from the text. */
const recategorised = async (
  tables: Tables,
  {draft, ...rest}: Recategorising,
  plan: PaymentPlan | null = null,
): Promise<Draft> => {
  const sentence = {text: draft.text, ...rest};
  const understood = await understand(tables, sentence);
  const read = draftOfSentence(sentence, understood);
  const held = Object.entries(await withWalletCurrency(tables, draft)).filter(
    ([, value]) => value !== null,
  );
  const merged: Draft = {
    ...read,
    ...Object.fromEntries(held),
    category: rest.category,
    sets: draft.sets.length > 0 ? draft.sets : read.sets,
  };
  if (rest.category !== 'money' || draft.walletId !== null) {
    return merged;
  }
  const money = moneyOf(understood, merged.currency, plan);
  const unpaid = draft.category === 'money' ? draft.unpaid : read.unpaid;
  // A figure in a currency that no wallet has must not slip into one that the user then picks.
  const foreign =
    !unpaid && !chooseWallet(understood.purse, null, merged.currency);
  return {
    ...merged,
    ...money,
    unpaid,
    amountCents: foreign ? null : merged.amountCents,
  };
};

export const recategorise = (
  journal: Journal,
  change: Recategorising,
): Promise<Draft> => journal.read(tables => recategorised(tables, change));

export interface Opening {
  ref: FiledRef | null;
  /** For a blank form. */
  start: Pick<Draft, 'category'> & Partial<Draft>;
  language: Language;
  /** Keeps one opening from being served the cached draft of another. */
  visit?: string;
}

/** What a form starts from. */
export const openDraft = (
  journal: Journal,
  {ref, start, language}: Opening,
): Promise<{filed: Filed; draft: Draft}> =>
  journal.read(async tables => {
    const filed = ref ? await readFiled(tables, ref) : NOTHING_FILED;
    const stored = draftOfFiled(filed) ?? {
      ...blankDraft(start.category, today()),
      ...start,
      ...(start.routineId && (await routineStart(tables, start.routineId))),
    };
    if (stored.category !== 'money' || filed.transaction) {
      return {filed, draft: await withWalletCurrency(tables, stored)};
    }
    // With no transaction, the wallet and the subcategory are known from the plan or the words.
    const draft = await recategorised(
      tables,
      {
        draft: stored,
        category: 'money',
        today: filed.entry?.writtenOn ?? today(),
        language,
      },
      filed.entry?.plan,
    );
    return {filed, draft};
  });
