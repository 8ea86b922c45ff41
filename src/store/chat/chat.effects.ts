import type {Tables} from '../../database/repository';
import {newId} from '../../device/new-id';
import {today} from '../../domain/calendar';
import {type Category, FILING_CONFIDENCE} from '../../domain/categories';
import {
  type Draft,
  draftOfEntry,
  entryText,
  NOTHING_FILED,
} from '../../domain/draft';
import type {Language} from '../../domain/language';
import {MAX_SENTENCE_LENGTH} from '../../domain/limits';
import type {Entry, Question, Wallet} from '../../domain/records';
import {Refusal} from '../../domain/refusal';
import {
  draftOfSentence,
  moneyOf,
  moneyQuestion,
  type Sentence,
  understand,
  type Understood,
} from '../filing/filing.sentences';
import {entryWith, newEntry, writeDraft} from '../filing/filing.writes';
import type {Journal} from '../journal';
import {teach} from '../learning/learning.effects';

const CHOICES_WITHOUT_A_READING: Category[] = ['note', 'life', 'money'];

/** What would be filed, or asked. */
export interface Outcome {
  draft: Draft;
  question: Question | null;
}

export const outcomeOf = (
  sentence: Sentence,
  understood: Understood,
): Outcome => {
  const draft = draftOfSentence(sentence, understood);
  const sure =
    sentence.category ||
    (understood.reading?.confidence ?? 0) >= FILING_CONFIDENCE;
  return {
    draft,
    question: sure ? moneyQuestion(draft, understood.purse) : 'category',
  };
};

/** A pending entry makes no record until it is answered. */
const settle = async (
  tables: Tables,
  entry: Entry,
  {draft, question}: Outcome,
): Promise<Entry> => {
  if (question === null) {
    return writeDraft(tables, {...NOTHING_FILED, entry}, draft);
  }
  const pending: Entry = {
    ...entryWith(entry, draft),
    status: 'pending',
    question,
    choices: question === 'category' ? entry.choices : null,
  };
  await tables.entries.save(pending);
  return pending;
};

/** Gives null for blank input, which sends nothing. */
export const fileSentence = async (
  journal: Journal,
  {text, language}: {text: string; language: Language},
): Promise<Entry | null> => {
  const entry = newEntry('chat', text.trim());
  if (entry.text.length > MAX_SENTENCE_LENGTH) {
    throw new Refusal('sentenceTooLong', {most: MAX_SENTENCE_LENGTH});
  }
  if (!entry.text) {
    return null;
  }
  return journal.write(async tables => {
    const sentence = {text: entry.text, today: entry.writtenOn, language};
    const understood = await understand(tables, sentence);
    const {reading} = understood;
    return settle(
      tables,
      {
        ...entry,
        date: reading?.date ?? null,
        confidence: reading?.confidence ?? 0,
        choices: reading?.choices ?? CHOICES_WITHOUT_A_READING,
      },
      outcomeOf(sentence, understood),
    );
  });
};

interface Answer {
  entryId: string;
  language: Language;
}

export const sentenceOf = (
  entry: Entry,
  category: Category,
  language: Language,
): Sentence => ({
  text: entryText(entry),
  today: entry.writtenOn,
  language,
  category,
});

export const answerCategory = (
  journal: Journal,
  {entryId, category, language}: Answer & {category: Category},
): Promise<Entry> =>
  journal.write(async tables => {
    const entry = await tables.entries.need(entryId);
    if (entry.question !== 'category') {
      return entry;
    }
    const sentence = sentenceOf(entry, category, language);
    const understood = await understand(tables, sentence);
    await teach(tables, entry.text, {
      category,
      categoryName: null,
      subcategory: null,
    });
    const date = understood.reading?.date ?? null;
    return settle(tables, {...entry, date}, outcomeOf(sentence, understood));
  });

export interface MoneyAnswer extends Answer {
  given?: Partial<
    Pick<Draft, 'amountCents' | 'walletId' | 'toWalletId' | 'toAmountCents'>
  >;
  newWallet?: Pick<Wallet, 'name' | 'kind' | 'currency' | 'rateToBase'>;
}

/** Books a pending payment or an unpaid bill, or moves on to its next question. */
export const answerMoney = (
  journal: Journal,
  {entryId, language, given, newWallet}: MoneyAnswer,
): Promise<Entry> =>
  journal.write(async tables => {
    const entry = await tables.entries.need(entryId);
    if (entry.category !== 'money' || entry.linkedId) {
      return entry;
    }
    if (newWallet) {
      await tables.wallets.save({
        ...newWallet,
        id: newId(),
        openingCents: 0,
        archived: false,
      });
    }
    const understood = await understand(
      tables,
      sentenceOf(entry, 'money', language),
    );
    const stored = draftOfEntry(entry);
    // A bill from a backup may name no currency, and is then shown in the base.
    const shownIn =
      stored.unpaid && stored.amountCents
        ? understood.purse.baseCurrency
        : null;
    const currency = entry.currency ?? shownIn;
    const draft: Draft = {
      ...stored,
      ...moneyOf(understood, currency, entry.plan),
      currency,
      ...given,
      // A bill's money moves on the day it is marked as paid.
      date: stored.unpaid ? today() : stored.date,
      unpaid: false,
    };
    return settle(tables, entry, {
      draft,
      question: moneyQuestion(draft, understood.purse),
    });
  });
