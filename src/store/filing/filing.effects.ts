import type {Tables} from '../../database/repository';
import {today} from '../../domain/calendar';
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
import type {Journal} from '../journal';
import {teach} from '../learning/learning.effects';
import {routineStart} from '../training/training.reads';
import {readFiled} from './filing.reads';
import {draftOfSentence, moneyOf, understand} from './filing.sentences';
import {type Kept, removeFiled, writeDraft} from './filing.writes';

export interface Recategorising {
  draft: Draft;
  category: Category;
  /** The day the text was written. */
  today: string;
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
  const money = moneyOf(understood, merged.currency);
  const unpaid = draft.category === 'money' ? draft.unpaid : read.unpaid;
  // A figure in a currency that no wallet has must not slip into one that the user then picks.
  const foreign = !unpaid && !money.walletId && merged.currency !== null;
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
    // With no transaction, the wallet and the subcategory are known only from the words.
    const draft = await recategorised(tables, {
      draft: stored,
      category: 'money',
      today: filed.entry?.writtenOn ?? today(),
      language,
    });
    return {filed, draft};
  });

const learnFrom = async (
  tables: Tables,
  before: Filed,
  draft: Draft,
): Promise<void> => {
  const {entry, transaction} = before;
  const {category, categoryName, subcategory} = draft;
  const sentence = entry?.origin === 'chat' ? entry.text : null;
  const regrouped =
    transaction !== null &&
    (transaction.categoryName !== categoryName ||
      transaction.subcategory !== subcategory);
  if (
    category === 'money' &&
    !draft.unpaid &&
    draft.type !== 'transfer' &&
    (subcategory || regrouped)
  ) {
    await teach(tables, sentence ?? '', {category, categoryName, subcategory});
  } else if (
    sentence &&
    (entry?.category !== category || entry.question === 'category')
  ) {
    await teach(tables, sentence, {
      category,
      categoryName: null,
      subcategory: null,
    });
  }
};

/** Files go only after the commit. One that will not go is swept up at a later launch. */
const discardFiles = (
  journal: Journal,
  before: Filed,
  kept: Draft['attachments'],
): Promise<void> =>
  journal.files
    .remove(
      before.attachments
        .map(({localUri}) => localUri)
        .filter(path => !kept.some(({localUri}) => localUri === path)),
    )
    .catch(() => {});

export interface Saving {
  ref: FiledRef | null;
  draft: Draft;
  /** The finished timer whose time this draft holds. */
  timerId?: string;
}

/** Saves a form. Gives the entry's id. */
export const saveDraft = async (
  journal: Journal,
  {ref, draft, timerId}: Saving,
): Promise<string> => {
  const {before, entry} = await journal.write(async tables => {
    const filed = ref ? await readFiled(tables, ref) : NOTHING_FILED;
    const written = await writeDraft(tables, filed, draft);
    await learnFrom(tables, filed, draft);
    const timer = await tables.timers.get(timerId ?? null);
    if (timer) {
      await tables.timers.save({...timer, handedOverSec: 0});
    }
    return {before: filed, entry: written};
  });
  const keepsFiles = draft.category === 'money' && !draft.unpaid;
  await discardFiles(journal, before, keepsFiles ? draft.attachments : []);
  return entry.id;
};

export const deleteFiled = async (
  journal: Journal,
  {ref, kept}: {ref: FiledRef; kept: Kept},
): Promise<void> => {
  const before = await journal.write(async tables => {
    const filed = await readFiled(tables, ref);
    await removeFiled(tables, filed, kept);
    return filed;
  });
  await discardFiles(
    journal,
    before,
    kept === 'record' ? before.attachments : [],
  );
};
