import {FILING_CONFIDENCE} from '../../src/domain/categories';
import type {LearnedWord} from '../../src/domain/records';
import {lexiconKey, teachableWords} from '../../src/parser';
import {read} from './read';

type Lesson = Pick<LearnedWord, 'category'> & Partial<LearnedWord>;

const COFFEE: Lesson = {
  category: 'money',
  categoryName: 'food',
  subcategory: 'coffee',
};

/** Each lesson is later than the one before it. */
const taught = (...lessons: [string, Lesson][]) => ({
  learned: new Map(
    lessons.map(([name, lesson], day): [string, LearnedWord] => {
      const word = lexiconKey(name);
      const lastUsed = new Date(2027, 0, day + 1).toISOString();
      return [
        word,
        {
          word,
          categoryName: null,
          subcategory: null,
          uses: 1,
          lastUsed,
          ...lesson,
        },
      ];
    }),
  ),
});

test.each([
  ['Spent 23 euros on Zorblax yesterday with the card', ['zorblax']],
  ['ho pagato il Caffè 2 € in contanti lunedì', ['caffe']],
  ['a new flat white with mum', ['flat white']],
  ['Lunch with Marco in Milan', ['lunch']],
  ['pizza con Marco e Anna a Milano 25', ['pizza']],
  ['regalo per Marco 30', ['regalo']],
  ['coffee at Zorblax with Marco', ['coffee', 'zorblax']],
  ['spent 9 in Zorblax with Marco', ['zorblax']],
  ['with Marco', ['marco']],
  ['blue', ['blue']],
  ['paid 12 today', []],
])('"%s" teaches %j', (text, words) => {
  expect(teachableWords(text)).toEqual(words);
});

test('an invented word files without a question', () => {
  const reading = read('zorblax 12', taught(['zorblax', COFFEE]));
  expect(reading).toMatchObject({
    type: 'expense',
    amountCents: 1200,
    group: 'food',
    subcategory: 'coffee',
  });
  expect(reading.confidence).toBeGreaterThanOrEqual(FILING_CONFIDENCE);
  expect(
    read('blue', taught(['blue', {category: 'note'}])).confidence,
  ).toBeGreaterThanOrEqual(FILING_CONFIDENCE);
});

test('only whole words count', () => {
  expect(
    read('zorblaxes 12 euros', taught(['zorblax', COFFEE])).subcategory,
  ).toBeNull();
});

test('a name of several words is found, whatever its case and accents', () => {
  const lesson: Lesson = {
    category: 'money',
    categoryName: 'Vizi',
    subcategory: "Caffè dell'ufficio",
  };
  expect(
    read('CAFFE DELL’UFFICIO 1,20', taught(["Caffè dell'ufficio", lesson])),
  ).toMatchObject({group: 'Vizi', subcategory: "Caffè dell'ufficio"});
});

test('a lesson beats the built-in lexicon', () => {
  expect(read('pizza 9', taught(['pizza', COFFEE])).subcategory).toBe('coffee');
  expect(read('yoga', taught(['yoga', {category: 'health'}])).category).toBe(
    'health',
  );
});

test('the latest lesson wins', () => {
  const taxi: Lesson = {
    ...COFFEE,
    categoryName: 'transport',
    subcategory: 'taxi',
  };
  expect(
    read('zorblax quux 12', taught(['zorblax', COFFEE], ['quux', taxi]))
      .subcategory,
  ).toBe('taxi');
  expect(
    read('zorblax quux 12', taught(['quux', taxi], ['zorblax', COFFEE]))
      .subcategory,
  ).toBe('coffee');
});

test('a source of income is learned with its direction', () => {
  expect(
    read(
      'acme 2000',
      taught(['acme', {category: 'money', categoryName: 'salary'}]),
    ),
  ).toMatchObject({type: 'income', group: 'salary'});
});

test.each(['spent 12 euros on zorblax', 'zorblax 12 euros', 'coffee 2'])(
  '"%s" is Money whatever was taught',
  text => {
    const note: Lesson = {category: 'note'};
    expect(
      read(text, taught(['zorblax', note], ['coffee', note])),
    ).toMatchObject({category: 'money', type: 'expense'});
  },
);

test('a word of Money makes no transaction without an amount', () => {
  const context = taught(['zorblax', COFFEE]);
  expect(read('zorblax', context).type).toBeNull();
  expect(read('had a lovely zorblax with my sister', context).category).toBe(
    'life',
  );
});

test('one learned word does not drag a long sentence away', () => {
  const text =
    'The doctor gave me antibiotics for the ear infection I caught at the zorblax';
  expect(read(text, taught(['zorblax', {category: 'work'}])).category).toBe(
    'health',
  );
});

test('learned words are looked up, never listed', () => {
  const {learned} = taught(['zorblax', COFFEE]);
  const lookUpOnly = {
    size: 50_000,
    get: (word: string) => learned.get(word),
  } as typeof learned;
  expect(read('zorblax 12', {learned: lookUpOnly}).subcategory).toBe('coffee');
});

test('a learned sport gives its figures their meaning', () => {
  expect(
    read('zorblax 5k', taught(['zorblax', {category: 'training'}])),
  ).toMatchObject({category: 'training', distanceM: 5000, amountCents: null});
});

test.each([
  ['train to Milan 45', 'transit'],
  ['Milan train 45', 'transit'],
  ['regalo per Marco 30', 'presents'],
  ['spent 9 at Zorblax', 'coffee'],
  ['zorblax with milk 4 euros', 'coffee'],
])('beside a learned name, "%s" is for %s', (text, subcategory) => {
  const context = taught(
    ['milan', COFFEE],
    ['marco', COFFEE],
    ['zorblax', COFFEE],
  );
  expect(read(text, context).subcategory).toBe(subcategory);
});

test.each([
  ['ran 5 km with Marco', 'training'],
  ['doctor in Milan tomorrow', 'health'],
  ['Lunch with Marco in Milan', 'work'],
])('after a working lunch, "%s" is %s', (text, category) => {
  const lessons = teachableWords('Lunch with Marco in Milan').map(
    (word): [string, Lesson] => [word, {category: 'work'}],
  );
  expect(read(text, taught(...lessons)).category).toBe(category);
});

test('a verb of payment says the way, whatever was taught', () => {
  const context = taught(['acme', {category: 'money', categoryName: 'salary'}]);
  expect(read('I paid 50 euros to acme', context).type).toBe('expense');
});
