import fc from 'fast-check';

import {isDay} from '../../src/domain/calendar';
import {CATEGORIES} from '../../src/domain/categories';
import {CURRENCIES} from '../../src/domain/currencies';
import {LANGUAGES} from '../../src/domain/language';
import {MAX_AMOUNT_CENTS, MAX_SENTENCE_LENGTH} from '../../src/domain/limits';
import {formatMoney} from '../../src/domain/money';
import {fold} from '../../src/domain/text';
import {type Reading, teachableWords} from '../../src/parser';
import {LABELLED_FILES, labelledIn} from './labelled';
import {read} from './read';

const RUNS = {seed: 20270310, numRuns: 2000};

const rows = LABELLED_FILES.flatMap(labelledIn);
const words = [...new Set(rows.flatMap(({text}) => text.split(' ')))];
const language = fc.constantFrom(...LANGUAGES);
const pick = <Item>(items: Item[]): fc.Arbitrary<Item> =>
  fc.nat(items.length - 1).map(at => items[at] as Item);

const anyText = fc.oneof(
  fc.string({unit: 'binary', maxLength: MAX_SENTENCE_LENGTH}),
  fc.string({unit: fc.constantFrom(..."0123456789.,:/-+x€$kmh' ")}),
  fc
    .array(
      fc.oneof(
        pick(words),
        fc.nat().map(String),
        fc.constantFrom('constructor', '__proto__', '9'.repeat(400)),
      ),
      {maxLength: 25},
    )
    .map(parts => parts.join(' ')),
);

const isCount = (
  value: number | null,
  most = Number.MAX_SAFE_INTEGER,
): boolean =>
  value === null || (Number.isInteger(value) && value > 0 && value <= most);

const isSound = (reading: Reading): boolean =>
  reading.confidence >= 0 &&
  reading.confidence <= 1 &&
  new Set(reading.choices).size === 3 &&
  isCount(reading.amountCents, MAX_AMOUNT_CENTS) &&
  isCount(reading.durationSec) &&
  isCount(reading.distanceM) &&
  [reading.date, reading.deadline].every(day => day === null || isDay(day)) &&
  reading.sets.every(({reps, weightKg}) => isCount(reps) && weightKg >= 0) &&
  (reading.type === null ||
    (reading.category === 'money' &&
      reading.amountCents !== null &&
      !reading.unpaid));

test('no input throws, and every reading can be stored', () => {
  fc.assert(
    fc.property(
      anyText,
      language,
      fc.constantFrom(undefined, ...CATEGORIES),
      (text, spoken, category) => {
        teachableWords(text);
        return isSound(read(text, {language: spoken, category}));
      },
    ),
    RUNS,
  );
});

test('any formatted amount parses back to itself', () => {
  const cents = fc.oneof(
    fc.integer({min: 1, max: 500_000}),
    fc.integer({min: 1, max: MAX_AMOUNT_CENTS}),
  );
  fc.assert(
    fc.property(
      cents,
      pick(CURRENCIES),
      language,
      (amountCents, currency, spoken) => {
        const text = `${spoken === 'en' ? 'spent' : 'speso'} ${formatMoney(
          amountCents,
          currency,
          spoken,
        )}`;
        expect(read(text, {language: spoken})).toMatchObject({
          type: 'expense',
          amountCents,
          currency,
        });
      },
    ),
    RUNS,
  );
});

describe('nothing changes with', () => {
  const CHANGES: Record<string, (text: string) => string> = {
    'upper case': text => text.toUpperCase(),
    'lower case': text => text.toLowerCase(),
    'no accents': text => text.normalize('NFD').replace(/[\u0300-\u036f]/g, ''),
    'more accents': text => text.replace(/a\b/g, 'à'),
    'curly apostrophes': text => text.replace(/'/g, '’'),
    'extra spaces': text => `  ${text.replace(/ /g, ' \u00a0 ')} `,
  };

  test.each(Object.entries(CHANGES))('%s', (_, change) => {
    fc.assert(
      fc.property(pick(rows), row => {
        const context = {today: row.today, language: row.language};
        // A client's name is given back as it was typed.
        const [plain, changed] = [row.text, change(row.text)]
          .map(text => read(text, context))
          .map(reading => ({...reading, client: fold(reading.client ?? '')}));
        expect(changed).toEqual(plain);
      }),
      {...RUNS, numRuns: 500},
    );
  });
});
