import {currencySymbol, hasNoMinorUnit} from './currencies';
import type {Language} from './language';
import {groupDigits, MARKS} from './numerals';
import type {Rate} from './records';

/** One amount fits a number. Sums may not, so they are BigInt. */
export type Cents = number | bigint;

export const RATE_DECIMALS = 10;
const RATE_SCALE = BigInt('1' + '0'.repeat(RATE_DECIMALS));

const magnitude = (value: bigint): bigint => (value < 0n ? -value : value);

/** Ties go to the even neighbour. The divisor is positive. */
export const divideHalfEven = (dividend: bigint, divisor: bigint): bigint => {
  const quotient = magnitude(dividend) / divisor;
  const twiceRest = (magnitude(dividend) % divisor) * 2n;
  const up =
    twiceRest > divisor || (twiceRest === divisor && quotient % 2n === 1n);
  const rounded = up ? quotient + 1n : quotient;
  return dividend < 0n ? -rounded : rounded;
};

const scaled = (rate: Rate): bigint => {
  const [whole = '0', fraction = ''] = rate.split('.');
  return BigInt(whole + fraction.padEnd(RATE_DECIMALS, '0'));
};

export const rateFromScaled = (value: bigint): Rate => {
  const digits = value.toString().padStart(RATE_DECIMALS + 1, '0');
  const whole = digits.slice(0, -RATE_DECIMALS);
  const fraction = digits.slice(-RATE_DECIMALS).replace(/0+$/, '');
  return fraction ? `${whole}.${fraction}` : whole;
};

export const toBase = (cents: Cents, rate: Rate): bigint =>
  divideHalfEven(BigInt(cents) * scaled(rate), RATE_SCALE);

/** From one currency to another, given each one's rate to the base. */
export const convert = (cents: Cents, from: Rate, to: Rate): bigint =>
  divideHalfEven(BigInt(cents) * scaled(from), scaled(to));

/** Converts every amount and rounds once, at the end. */
export const sumInBase = (amounts: {cents: Cents; rate: Rate}[]): bigint =>
  divideHalfEven(
    amounts.reduce((sum, it) => sum + BigInt(it.cents) * scaled(it.rate), 0n),
    RATE_SCALE,
  );

export const divideRate = (rate: Rate, by: Rate): Rate =>
  rateFromScaled(divideHalfEven(scaled(rate) * RATE_SCALE, scaled(by)));

const splitCents = (cents: Cents): {whole: string; fraction: string} => {
  const digits = magnitude(BigInt(cents)).toString().padStart(3, '0');
  return {whole: digits.slice(0, -2), fraction: digits.slice(-2)};
};

/** As typed into a field: no symbol and no grouping. */
export const formatPlainAmount = (cents: Cents, language: Language): string => {
  const {whole, fraction} = splitCents(cents);
  return `${cents < 0 ? '-' : ''}${whole}${MARKS[language].decimal}${fraction}`;
};

// Hermes's Intl rounds through doubles and differs between phones, so it is not used.
export const formatMoney = (
  cents: Cents,
  currency: string,
  language: Language,
): string => {
  const {whole, fraction} = splitCents(cents);
  const figure =
    groupDigits(whole, language) +
    (fraction === '00' && hasNoMinorUnit(currency)
      ? ''
      : MARKS[language].decimal + fraction);
  const sign = cents < 0 ? '-' : '';
  const symbol = currencySymbol(currency);
  return language === 'it'
    ? `${sign}${figure}\u00a0${symbol}`
    : `${sign}${symbol}${symbol === currency ? '\u00a0' : ''}${figure}`;
};
