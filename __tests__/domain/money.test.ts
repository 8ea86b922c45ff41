import fc from 'fast-check';

import {readAmount, readRate} from '../../src/domain/inputs';
import {LANGUAGES} from '../../src/domain/language';
import {MAX_AMOUNT_CENTS} from '../../src/domain/limits';
import {
  convert,
  divideHalfEven,
  divideRate,
  formatMoney,
  formatPlainAmount,
  sumInBase,
  toBase,
} from '../../src/domain/money';

const SEEDED = {seed: 7, numRuns: 500};
const amounts = fc.integer({min: 1, max: MAX_AMOUNT_CENTS});

test.each([
  [2300, 'EUR', 'en', '€23.00'],
  [123450, 'EUR', 'it', '1.234,50\u00a0€'],
  [-5, 'USD', 'en', '-$0.05'],
  [95000, 'JPY', 'en', '¥950'],
  [95050, 'JPY', 'en', '¥950.50'],
  [465000, 'CHF', 'en', 'CHF\u00a04,650.00'],
  [9007199254740993n, 'EUR', 'en', '€90,071,992,547,409.93'],
])('%s %s in %s reads %s', (cents, currency, language, shown) => {
  expect(formatMoney(cents, currency, language)).toBe(shown);
});

test('a tie goes to the even cent, on both sides of zero', () => {
  expect([1, 3, 5, -1, -3].map(cents => toBase(cents, '0.5'))).toEqual([
    0n,
    2n,
    2n,
    0n,
    -2n,
  ]);
});

test('a quotient is the nearest whole number, and even at a tie', () => {
  fc.assert(
    fc.property(
      fc.bigInt(-(10n ** 20n), 10n ** 20n),
      fc.bigInt(1n, 40n),
      (dividend, divisor) => {
        const quotient = divideHalfEven(dividend, divisor);
        const twiceOff = Math.abs(Number(2n * (dividend - quotient * divisor)));
        return (
          twiceOff < divisor ||
          (twiceOff === Number(divisor) && quotient % 2n === 0n)
        );
      },
    ),
    SEEDED,
  );
});

test('net worth rounds once, not wallet by wallet', () => {
  const halves = [1, 1, 1].map(cents => ({cents, rate: '0.5'}));
  expect(sumInBase(halves)).toBe(2n);
});

test('rates divide and convert without floats', () => {
  expect(divideRate('1', '0.8')).toBe('1.25');
  expect(divideRate('1', '3')).toBe('0.3333333333');
  expect(convert(10000, '1', '0.8')).toBe(12500n);
});

test('any amount shown in either language is read back whole', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom(...LANGUAGES), (cents, language) => {
      const grouped = formatMoney(cents, 'EUR', language).replace('€', '');
      expect(readAmount(grouped)).toEqual({value: cents});
      expect(readAmount(formatPlainAmount(cents, language))).toEqual({
        value: cents,
      });
    }),
    SEEDED,
  );
});

test.each([
  ['4,35', 435],
  ['4.35', 435],
  [' 19.99 ', 1999],
  ['1.240,50', 124050],
  ["1'180.40", 118040],
  ['1,200', 120000],
  ['.5', 50],
  ['12.', 1200],
])('the amount %p is %i cents', (typed, value) => {
  expect(readAmount(typed)).toEqual({value});
});

test.each([
  ['0', 'amountNotPositive'],
  ['-3', 'amountNotPositive'],
  ['1.2.3', 'notAnAmount'],
  ['1e3', 'notAnAmount'],
  ['.', 'notAnAmount'],
  ['0.001', 'tooManyDecimals'],
  ['1000000000', 'amountTooLarge'],
])('the amount %p is refused: %s', (typed, reason) => {
  expect(readAmount(typed)).toMatchObject({problem: {reason}});
});

test('a rate keeps its decimals, which never group thousands', () => {
  expect(['1,125', '0.00615', '2.50'].map(readRate)).toEqual([
    {value: '1.125'},
    {value: '0.00615'},
    {value: '2.5'},
  ]);
  for (const typed of ['0', '-1', '', '0.00000000001', '100001']) {
    expect(readRate(typed)).toEqual({problem: {reason: 'notARate'}});
  }
});
