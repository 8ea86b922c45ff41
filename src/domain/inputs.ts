import {type Day, readTypedDay} from './calendar';
import {MAX_AMOUNT_CENTS} from './limits';
import {RATE_DECIMALS, rateFromScaled} from './money';
import {readDecimal, readNumeral, toUnits} from './numerals';
import type {Rate} from './records';
import type {Problem} from './refusal';

/** What was typed into a field: its value, or why it has none. */
export type Input<Value> = {value: Value} | {problem: Problem};

export type AmountRange = 'positive' | 'zeroOrMore' | 'any';

export const checkAmount = (
  cents: bigint,
  range: AmountRange = 'positive',
): Input<number> => {
  if (cents > MAX_AMOUNT_CENTS || cents < -MAX_AMOUNT_CENTS) {
    return {problem: {reason: 'amountTooLarge'}};
  }
  const lowest = {positive: 1, zeroOrMore: 0, any: -MAX_AMOUNT_CENTS}[range];
  return cents < lowest
    ? {problem: {reason: 'amountNotPositive'}}
    : {value: Number(cents)};
};

export const readAmount = (
  text: string,
  range: AmountRange = 'positive',
): Input<number> => {
  const unsigned = text.trim().replace(/^[-−]\s*/, '');
  const numeral = readNumeral(unsigned.replace(/’/g, "'"));
  if (!numeral) {
    return {problem: {reason: 'notAnAmount'}};
  }
  const cents = toUnits(numeral, 2);
  return cents === null
    ? {problem: {reason: 'tooManyDecimals', values: {most: 2}}}
    : checkAmount(unsigned === text.trim() ? cents : -cents, range);
};

const MAX_RATE = 100_000n * BigInt('1' + '0'.repeat(RATE_DECIMALS));

export const readRate = (text: string): Input<Rate> => {
  const numeral = readDecimal(text.trim());
  const scaled = numeral && toUnits(numeral, RATE_DECIMALS);
  return scaled && scaled <= MAX_RATE
    ? {value: rateFromScaled(scaled)}
    : {problem: {reason: 'notARate'}};
};

export interface NumberRange {
  min: number;
  max: number;
  decimals?: number;
}

export const readNumber = (
  text: string,
  {min, max, decimals = 0}: NumberRange,
): Input<number> => {
  const negative = /^\s*[-−]/.test(text);
  const numeral = readDecimal(text.replace(/^\s*[-−]?/, '').trim());
  if (!numeral) {
    return {problem: {reason: 'notANumber'}};
  }
  const value = Number(
    `${negative ? '-' : ''}${numeral.whole}.${numeral.fraction}`,
  );
  if (value < min || value > max) {
    return {problem: {reason: 'outOfRange', values: {min, max}}};
  }
  if (toUnits(numeral, decimals) === null) {
    return {
      problem: decimals
        ? {reason: 'tooManyDecimals', values: {most: decimals}}
        : {reason: 'notWhole'},
    };
  }
  return {value};
};

export const readDay = (text: string, earliest: Day): Input<Day> => {
  const day = readTypedDay(text, earliest);
  return day ? {value: day} : {problem: {reason: 'notADay'}};
};

/** Typed in kilometres, kept in metres. */
export const readDistance = (text: string): Input<number> => {
  const km = readNumber(text, {min: 0, max: 100_000, decimals: 3});
  return 'value' in km ? {value: Math.round(km.value * 1000)} : km;
};

const CLOCK = /^(\d{1,5}):([0-5]\d)(?::([0-5]\d))?$/;
const SPELLED =
  /^(?:(\d{1,5}(?:[.,]\d{1,2})?)(?:h|ora|ore))?(?:(\d{1,6})(?:min|m|$))?(?:(\d{1,6})s)?$/;

/** Minutes ("40"), hours and minutes ("1h20", "1:20"), or with seconds ("24m 30s"). */
export const readDuration = (text: string): Input<number> => {
  const compact = text
    .toLowerCase()
    .replace(/\s*([^\d\s])\s*/g, '$1')
    .trim();
  const parts = CLOCK.exec(compact) ?? SPELLED.exec(compact);
  if (!parts) {
    return {problem: {reason: 'notADuration'}};
  }
  const [, hours = '0', minutes = '0', seconds = '0'] = parts;
  return {
    value:
      Math.round(Number(hours.replace(',', '.')) * 3600) +
      Number(minutes) * 60 +
      Number(seconds),
  };
};
