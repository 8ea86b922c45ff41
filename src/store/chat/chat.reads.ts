import type {Tables} from '../../database/repository';
import {today} from '../../domain/calendar';
import {type Draft, draftOfEntry, draftOfFiled} from '../../domain/draft';
import type {Language} from '../../domain/language';
import {
  type Cursor,
  type Page,
  readPage,
  type Slice,
} from '../../domain/paging';
import type {
  Entry,
  Exercise,
  ExerciseSet,
  WalletKind,
} from '../../domain/records';
import {withRecords} from '../filing/filing.reads';
import {moneyOf, understand} from '../filing/filing.sentences';
import type {Journal} from '../journal';
import {type Outcome, outcomeOf, sentenceOf} from './chat.effects';

/** A draft with what it takes to show it as chips. */
export interface Described {
  draft: Draft;
  /** Whether the date was stated or changed, and so is worth showing. */
  dated: boolean;
  exercises: Exercise[];
}

export interface Bubble extends Described {
  entry: Entry;
}

const exercisesIn = (
  tables: Tables,
  sets: ExerciseSet[],
): Promise<Exercise[]> =>
  tables.exercises.getMany(sets.flatMap(({exerciseId}) => exerciseId ?? []));

export type ChatView =
  | {show: 'all' | 'pending'}
  | {show: 'matches'; search: string};

const entriesIn = (
  tables: Tables,
  view: ChatView,
  slice: Slice,
): Promise<Entry[]> => {
  if (view.show === 'matches') {
    return tables.entries.search(view.search, slice);
  }
  return view.show === 'pending'
    ? tables.entries.pending(slice)
    : tables.entries.inChat(slice);
};

const bubblesOf = async (
  tables: Tables,
  entries: Entry[],
): Promise<Bubble[]> => {
  const filed = await withRecords(tables, entries);
  const exercises = await exercisesIn(
    tables,
    filed.flatMap(({sets}) => sets),
  );
  return filed.map(({entry, ...records}) => {
    const draft = draftOfFiled({entry, ...records}) ?? draftOfEntry(entry);
    return {
      entry,
      draft,
      dated: entry.date !== null || draft.date !== entry.writtenOn,
      exercises: exercises.filter(({id}) =>
        draft.sets.some(set => set.exerciseId === id),
      ),
    };
  });
};

export const readBubbles = (
  journal: Journal,
  view: ChatView,
  cursor: Cursor,
): Promise<Page<Bubble>> =>
  journal.read(tables =>
    readPage(cursor, async slice =>
      bubblesOf(tables, await entriesIn(tables, view, slice)),
    ),
  );

export const readBubble = async (
  journal: Journal,
  entry: Entry,
): Promise<Bubble | undefined> =>
  (await journal.read(tables => bubblesOf(tables, [entry])))[0];

/** Those that still exist, in any order. */
export const recallBubbles = (
  journal: Journal,
  ids: string[],
): Promise<Bubble[]> =>
  journal.read(async tables =>
    bubblesOf(tables, await tables.entries.getMany(ids)),
  );

export const countPending = (journal: Journal): Promise<number> =>
  journal.read(tables => tables.entries.countPending());

export const previewSentence = (
  journal: Journal,
  typed: {text: string; language: Language},
): Promise<Outcome & Described> =>
  journal.read(async tables => {
    const sentence = {...typed, today: today()};
    const understood = await understand(tables, sentence);
    const outcome = outcomeOf(sentence, understood);
    return {
      ...outcome,
      dated: Boolean(understood.reading?.date),
      exercises: await exercisesIn(tables, outcome.draft.sets),
    };
  });

export interface MoneyHints extends Pick<Draft, 'walletId' | 'toWalletId'> {
  /** The kinds of wallet that the sentence named. */
  kinds: WalletKind[];
}

/** What a pending payment's sentence did make clear, for its question to start from. */
export const readMoneyHints = (
  journal: Journal,
  {entry, language}: {entry: Entry; language: Language},
): Promise<MoneyHints> =>
  journal.read(async tables => {
    const understood = await understand(
      tables,
      sentenceOf(entry, 'money', language),
    );
    const {walletId, toWalletId} = moneyOf(
      understood,
      entry.currency,
      entry.plan,
    );
    const named = [understood.reading?.toWallet, understood.reading?.wallet];
    return {
      walletId,
      toWalletId,
      kinds: named.flatMap(it => (it && 'kind' in it ? it.kind : [])),
    };
  });
