import type {Tables} from '../../database/repository';
import {type Draft, draftOfFiled, type Filed} from '../../domain/draft';
import {LANGUAGES} from '../../domain/language';
import {subcategoryName} from '../../domain/money-groups';
import type {LearnedWord} from '../../domain/records';
import {lexiconKey, teachableWords} from '../../parser';
import type {Journal} from '../journal';

export type Lesson = Pick<
  LearnedWord,
  'category' | 'categoryName' | 'subcategory'
>;

const sameLesson = (a: Lesson, b: Lesson): boolean =>
  a.category === b.category &&
  a.categoryName === b.categoryName &&
  a.subcategory === b.subcategory;

/** Only for what the user chose: the app's own guesses teach nothing. */
export const teach = async (
  tables: Tables,
  sentence: string,
  lesson: Lesson,
): Promise<void> => {
  const {subcategory} = lesson;
  const names = subcategory
    ? LANGUAGES.map(language =>
        lexiconKey(subcategoryName(subcategory, language)),
      )
    : [];
  const words = [...new Set([...names, ...teachableWords(sentence)])].filter(
    Boolean,
  );
  const known = new Map(
    (await tables.lexicon.getMany(words)).map(row => [row.word, row]),
  );
  const lastUsed = new Date().toISOString();
  await tables.lexicon.saveAll(
    words.map(word => {
      const before = known.get(word);
      // Naming only the category confirms what the word already meant there.
      const confirms =
        before &&
        (sameLesson(before, lesson) ||
          (before.category === lesson.category && !lesson.categoryName));
      return confirms
        ? {...before, uses: before.uses + 1, lastUsed}
        : {word, ...lesson, uses: 1, lastUsed};
    }),
  );
};

const sameIn = (a: Draft, b: Draft, keys: (keyof Draft)[]): boolean =>
  keys.every(key => JSON.stringify(a[key]) === JSON.stringify(b[key]));

/** Learns from what a saved form corrected, or confirmed by changing nothing. */
export const learnFromForm = async (
  tables: Tables,
  filed: Filed,
  draft: Draft,
): Promise<void> => {
  const {entry, transaction} = filed;
  const {category, categoryName, subcategory} = draft;
  const sentence = entry?.origin === 'chat' ? entry.text : '';
  const before = transaction || entry?.plan ? draftOfFiled(filed) : null;
  const regrouped =
    before && !sameIn(before, draft, ['categoryName', 'subcategory']);
  // Mending an amount says nothing of the subcategory that the app guessed.
  const passedOver =
    before &&
    !regrouped &&
    !sameIn(before, draft, [
      'amountCents',
      'walletId',
      'date',
      'deadline',
      'text',
      'attachments',
      'unpaid',
    ]);
  if (
    category === 'money' &&
    draft.type !== 'transfer' &&
    (subcategory || regrouped) &&
    !passedOver
  ) {
    await teach(tables, sentence, {category, categoryName, subcategory});
  } else if (entry?.category !== category || entry.question === 'category') {
    await teach(tables, sentence, {
      category,
      categoryName: null,
      subcategory: null,
    });
  }
};

export const resetLearning = (journal: Journal): Promise<void> =>
  journal.write(tables => tables.lexicon.clear());
