import {checkAmount, type Input, readAmount} from './inputs';
import type {Language} from './language';
import {MAX_SENTENCE_LENGTH} from './limits';
import {divideHalfEven} from './money';
import {MARKS, type Numeral, readDecimal, readNumeral} from './numerals';

const NOT_A_SUM = {problem: {reason: 'notASum'}} as const;

/** A unit price can have three decimals, so here the language's own mark never groups thousands. */
const readFactor = (text: string, language: Language): Numeral | null =>
  (text.includes(MARKS[language].decimal) ? readDecimal(text) : null) ??
  readNumeral(text);

/** Exact, and then rounded to the cent as a till rounds each line. */
const productOf = (factors: string[], language: Language): Input<bigint> => {
  let dividend = 100n;
  let divisor = 1n;
  for (const factor of factors) {
    const numeral = readFactor(factor, language);
    if (!numeral) {
      return NOT_A_SUM;
    }
    dividend *= BigInt(numeral.whole + numeral.fraction);
    divisor *= BigInt('1' + '0'.repeat(numeral.fraction.length));
  }
  return {value: divideHalfEven(dividend, divisor)};
};

const centsOf = (term: string, language: Language): Input<bigint> => {
  if (term.includes('*')) {
    return productOf(term.split('*'), language);
  }
  const amount = readAmount(term, 'zeroOrMore');
  if ('value' in amount) {
    return {value: BigInt(amount.value)};
  }
  return amount.problem.reason === 'notAnAmount' ? NOT_A_SUM : amount;
};

/**
 * The running total in cents, which may be zero or less. Lines add up, and an
 * operator at the end is still waiting for its number.
 */
export const calculate = (text: string, language: Language): Input<number> => {
  if (text.length > MAX_SENTENCE_LENGTH) {
    return {problem: {reason: 'tooLong', values: {most: MAX_SENTENCE_LENGTH}}};
  }
  const sum = text
    .replace(/[×x]/gi, '*')
    .replace(/[−–]/g, '-')
    .replace(/\s*([-+*])\s*/g, '$1')
    .trim()
    .replace(/[-+*]$/, '')
    .replace(/\s*\n\s*/g, '+');
  let total = 0n;
  for (const signed of sum ? sum.split(/(?=[-+])/) : []) {
    const term = centsOf(signed.replace(/^[-+]/, ''), language);
    if ('problem' in term) {
      return term;
    }
    total += signed.startsWith('-') ? -term.value : term.value;
  }
  return checkAmount(total, 'any');
};

/** A second operator in a row takes the place of the first. */
export const withOperator = (text: string, operator: string): string => {
  const sum = text
    .trimEnd()
    .replace(/[-−–+×x*]$/i, '')
    .trimEnd();
  return sum && `${sum} ${operator} `;
};
