import {calculate, withOperator} from '../../src/domain/calculator';
import {axisLabel, axisTop} from '../../src/domain/chart-scale';
import {countDuesBefore, duesUntil} from '../../src/domain/dues';
import {readAmount} from '../../src/domain/inputs';
import {
  groupFits,
  homesOf,
  rankGroups,
  rankPurposes,
  readSubcategory,
} from '../../src/domain/money-usage';

test.each(['4,35', '4.35'])('%s in an amount field is 435 cents', typed => {
  expect(readAmount(typed)).toEqual({value: 435});
});

describe('the calculator', () => {
  test.each([
    ['12.50 + 3 + 4.20', 1970],
    ['19.99', 1999],
    ['0,10+0,20+0,30', 60],
    ['10 − 2 × 1,5', 700],
    ['3 x 0.335 * 1', 100],
    ['1.240,50 - 40,5', 120000],
    ['12.50\n\n3 +\n4.20\n- 1', 1870],
    ['5 + ', 500],
    ['5 - 7', -200],
    ['', 0],
  ])('reads %j as %d cents', (text, value) => {
    expect(calculate(text, 'en')).toEqual({value});
  });

  test.each([
    ['5 + + 3', 'notASum'],
    ['5 / 2', 'notASum'],
    ['5 3', 'notASum'],
    ['× 3', 'notASum'],
    ['1e3', 'notASum'],
    ['0.125 + 1', 'tooManyDecimals'],
    ['999999999 × 2', 'amountTooLarge'],
    ['1+'.repeat(1001), 'tooLong'],
  ])('refuses %.12s', (text, reason) => {
    expect(calculate(text, 'en')).toMatchObject({problem: {reason}});
  });

  test.each([
    ['1.859 × 30', 'en', 5577],
    ['1,859 × 30', 'it', 5577],
    ['1.200 × 2', 'it', 240000],
    ['1,200.50 × 2', 'en', 240100],
  ])('reads the factors of %s as %s does', (text, language, value) => {
    expect(calculate(text, language)).toEqual({value});
  });

  test('takes one operator at a time, and none before a number', () => {
    expect(withOperator(withOperator('5', '+'), '×')).toBe('5 × ');
    expect(withOperator('', '+')).toBe('');
  });
});

describe('dues', () => {
  const duesOf = (frequency, startDate, nextDue, last) =>
    duesUntil({frequency, startDate, nextDue, active: true}, last).dues;

  test('29 February comes back in a leap year', () => {
    expect(duesOf('yearly', '2024-02-29', '2027-02-28', '2028-12-31')).toEqual([
      '2027-02-28',
      '2028-02-29',
    ]);
  });

  test('a next due that drifted off the schedule is not paid twice in its month', () => {
    expect(duesOf('monthly', '2027-01-31', '2027-03-28', '2027-04-30')).toEqual(
      ['2027-03-28', '2027-04-30'],
    );
  });

  test.each(['weekly', 'monthly', 'yearly'])(
    '%s ones are counted as they are listed',
    frequency => {
      const startDate = '2024-02-29';
      const dues = duesOf(frequency, startDate, startDate, '2029-01-01');
      expect(
        dues.map(day => countDuesBefore({frequency, startDate}, day)),
      ).toEqual([...dues.keys()]);
      expect(countDuesBefore({frequency, startDate}, '2020-01-01')).toBe(0);
    },
  );
});

describe('categories and subcategories', () => {
  const usage = [
    {type: 'expense', categoryName: 'food', subcategory: 'snacks', uses: 2},
    {
      type: 'expense',
      categoryName: 'Boat',
      subcategory: 'Caffè a bordo',
      uses: 5,
    },
    {type: 'income', categoryName: 'salary', subcategory: 'bonus', uses: 9},
  ];

  test('come most used first, the own ones among them', () => {
    const purposes = rankPurposes(usage, 'expense');
    expect(rankGroups(usage, 'expense').slice(0, 3)).toEqual([
      'Boat',
      'food',
      'transport',
    ]);
    expect(purposes.slice(0, 3).map(it => it.subcategory)).toEqual([
      'Caffè a bordo',
      'snacks',
      'groceries',
    ]);
    expect(homesOf(purposes, 'Caffè a bordo')).toEqual(['Boat']);
  });

  test('fit their own type, and an own one fits both', () => {
    expect(
      ['food', 'gifts', 'Boat'].map(it => groupFits(it, 'income')),
    ).toEqual([false, true, true]);
  });

  test.each([
    [' CAFFE  a bordo', 'Caffè a bordo'],
    ['caffè', 'coffee'],
    ['Sailing ', 'Sailing'],
    ['  ', null],
  ])('typed as %j is %j', (typed, subcategory) => {
    expect(readSubcategory(typed, usage)).toBe(subcategory);
  });
});

test.each([
  [0, '10', '5'],
  [110_000, '1,2k', '600'],
  [224_000, '3k', '1,5k'],
  [99_999_999, '1M', '500k'],
])('an axis for %d cents is labelled %s and %s', (cents, top, middle) => {
  const units = axisTop(cents);
  expect([units, units / 2].map(it => axisLabel(it, 'it'))).toEqual([
    top,
    middle,
  ]);
});
