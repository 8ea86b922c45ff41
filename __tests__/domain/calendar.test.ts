import fc from 'fast-check';

import {
  daysBetween,
  formatDate,
  isDay,
  lastDayOf,
  monthOf,
  readTypedDay,
  shiftDay,
  shiftMonth,
  weekdayOf,
} from '../../src/domain/calendar';
import {readDistance, readDuration, readNumber} from '../../src/domain/inputs';
import {formatDuration, formatSets} from '../../src/domain/measures';

const SEEDED = {seed: 11, numRuns: 300};
const days = fc
  .integer({min: 0, max: 40000})
  .map(count => shiftDay('1990-01-01', count));

test('shifting by days is undone by counting them, and the week keeps step', () => {
  fc.assert(
    fc.property(days, fc.integer({min: 0, max: 5000}), (day, count) => {
      const later = shiftDay(day, count);
      expect(daysBetween(day, later)).toBe(count);
      expect(weekdayOf(later) % 7).toBe((weekdayOf(day) + count) % 7);
    }),
    SEEDED,
  );
});

test('a month ends the day before the next begins', () => {
  fc.assert(
    fc.property(
      days.map(monthOf),
      month => shiftDay(lastDayOf(month), 1) === `${shiftMonth(month, 1)}-01`,
    ),
    SEEDED,
  );
});

test('a day as its field shows it is read back', () => {
  fc.assert(
    fc.property(
      days,
      day => readTypedDay(formatDate(day, 'numeric', 'it'), day) === day,
    ),
    SEEDED,
  );
});

test.each([
  ['5/3/2027', '2027-03-05'],
  ['05.03.27', '2027-03-05'],
  ['2027-03-05', '2027-03-05'],
  ['29/02/2028', '2028-02-29'],
  ['20/12', '2027-12-20'],
  ['15/1', '2028-01-15'],
  ['29/02', '2028-02-29'],
  ['31/02', null],
  ['29/02/2027', null],
  ['5/3/202', null],
  ['soon', null],
])('the typed day %p is %p', (typed, day) => {
  expect(readTypedDay(typed, '2027-12-20')).toBe(day);
});

test('only real days are days', () => {
  expect(
    ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1'].map(isDay),
  ).toEqual([true, false, false, false]);
});

test('dates are written in the language asked for', () => {
  expect(formatDate('2027-01-11', 'long', 'it')).toBe('lunedì 11 gennaio 2027');
  expect(formatDate('2027-01-11', 'long', 'en')).toBe('Monday 11 January 2027');
});

test('a duration as its field shows it is read back', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), value => {
      expect(readDuration(formatDuration(value))).toEqual({value});
    }),
    SEEDED,
  );
});

test.each([
  ['40', 2400],
  ['1h20', 4800],
  ['1:20', 4800],
  ['1,5 h', 5400],
  ['0:24:30', 1470],
  ['45s', 45],
])('the duration %p is %i seconds', (typed, value) => {
  expect(readDuration(typed)).toEqual({value});
});

test('fields name what is wrong', () => {
  const percent = {min: 0, max: 100};
  const inputs = [
    readNumber('101', percent),
    readNumber('-1', percent),
    readNumber('2.5', percent),
    readNumber('x', percent),
    readDuration('1 20'),
  ];
  expect(inputs.map(input => input.problem.reason)).toEqual([
    'outOfRange',
    'outOfRange',
    'notWhole',
    'notANumber',
    'notADuration',
  ]);
  expect(readDistance('21,098')).toEqual({value: 21098});
});

test('equal sets are written once', () => {
  const sets = [60, 60, 60, 62.5, 0].map(weightKg => ({reps: 8, weightKg}));
  expect(formatSets(sets, 'it')).toBe('3×8 · 60 kg, 1×8 · 62,5 kg, 1×8');
});
