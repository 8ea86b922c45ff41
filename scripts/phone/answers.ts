import type {Day} from '../../src/domain/calendar';
import {LANGUAGES, type Language} from '../../src/domain/language';
import {MAX_AMOUNT_CENTS} from '../../src/domain/limits';
import {
  convert,
  divideRate,
  formatMoney,
  formatPlainAmount,
  sumInBase,
  toBase,
} from '../../src/domain/money';
import {readSentence} from '../../src/parser';
import {backupAnswers} from './backup-answers';

interface Sentence {
  text: string;
  language: Language;
  today: Day;
}

export interface Inputs {
  sentences: Sentence[];
  backupJson: string;
}

// Ties, signs, each step of digit grouping, and sums that a double cannot hold.
const AMOUNTS = [0, 1, 5, 15, 25, -25, 435, 95000, 123450, -1234567]
  .concat(MAX_AMOUNT_CENTS)
  .map(cents => BigInt(cents))
  .concat(BigInt('9007199254740993'), BigInt('-123456789012345678901'));
const RATES = ['1', '0.5', '0.9', '0.006', '1.1234567891', '16250.25'];
const CURRENCIES = ['EUR', 'USD', 'JPY', 'CHF'];

const arithmetic = (): unknown[][] =>
  RATES.flatMap(rate => [
    ...AMOUNTS.map(cents => [cents, rate, toBase(cents, rate)]),
    ...RATES.map(other => [
      rate,
      other,
      divideRate(rate, other),
      AMOUNTS.map(cents => convert(cents, rate, other)),
    ]),
    [rate, sumInBase(AMOUNTS.map(cents => ({cents, rate})))],
  ]);

const formatting = (): unknown[][] =>
  LANGUAGES.flatMap(language =>
    AMOUNTS.map(cents => [
      formatPlainAmount(cents, language),
      CURRENCIES.map(currency => formatMoney(cents, currency, language)),
    ]),
  );

/** One line of JSON for each case, to be compared between engines. */
export const answers = async ({
  sentences,
  backupJson,
}: Inputs): Promise<string[]> =>
  [
    ...arithmetic(),
    ...formatting(),
    ...(await backupAnswers(backupJson)),
    ...sentences.map(({text, language, today}) => [
      text,
      readSentence(text, {language, today}),
    ]),
  ].map(answer =>
    JSON.stringify(answer, (_key, value: unknown) =>
      typeof value === 'bigint' ? value.toString() : value,
    ),
  );
