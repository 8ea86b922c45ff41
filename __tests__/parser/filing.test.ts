import {FILING_CONFIDENCE} from '../../src/domain/categories';
import {read} from './read';

test.each([
  [
    'Spent 23 euros on fuel',
    {category: 'money', type: 'expense', amountCents: 2300, currency: 'EUR'},
  ],
  ['40-minute run in the park', {category: 'training', durationSec: 2400}],
  [
    'send the quote to the client by Friday',
    {category: 'work', deadline: '2027-03-12', date: null},
  ],
  ['ran into a friend at the station', {category: 'life'}],
  ['spent the afternoon with my sister', {category: 'life', amountCents: null}],
  [
    'I went fishing and caught a 5 pound bass',
    {category: 'life', amountCents: null},
  ],
  ['My friend sent me 5 funny videos', {category: 'life', amountCents: null}],
  ['work: gate 4', {category: 'work'}],
  ['Salute: cena con Anna', {category: 'health'}],
  ['note: ran 5 km', {category: 'note'}],
  ['buy milk', {category: 'note'}],
  ['comprare il latte', {category: 'note'}],
  ['resturant 34', {category: 'money', subcategory: 'restaurant'}],
  ['ho speso twenty euro di benzina', {category: 'money', amountCents: 2000}],
])('%s is filed', (text, expected) => {
  const reading = read(text);
  expect(reading).toMatchObject(expected);
  expect(reading.confidence).toBeGreaterThanOrEqual(FILING_CONFIDENCE);
});

test.each(['blue', '', '42', 'um yeah', 'boh', 'zorblax 12'])(
  '"%s" is asked about',
  text => {
    const {confidence, category, choices} = read(text);
    expect(confidence).toBeLessThan(FILING_CONFIDENCE);
    expect(new Set(choices).size).toBe(3);
    expect(choices[0]).toBe(category);
  },
);

test('a heading does not hide a payment', () => {
  expect(read('work: paid 12 euros for lunch').type).toBe('expense');
});

test.each(['balance 1240', 'I saved 20 dollars with a coupon'])(
  '%s is not filed as a bill',
  text => {
    const {unpaid, confidence} = read(text);
    expect(unpaid && confidence >= FILING_CONFIDENCE).toBe(false);
  },
);

test('a sentence with no cue offers Note', () => {
  expect(read('blue').choices).toContain('note');
});

describe('under a category that the user chose', () => {
  test('a bare number is an expense', () => {
    expect(read('zorblax 12', {category: 'money'})).toMatchObject({
      category: 'money',
      type: 'expense',
      amountCents: 1200,
      unpaid: false,
    });
  });

  test('what somebody paid is no income', () => {
    expect(
      read('my wife paid 40 euros for dinner', {category: 'money'}).type,
    ).toBe('expense');
  });

  test('a bill stays unpaid', () => {
    expect(read('gas bill 80 due Friday', {category: 'money'})).toMatchObject({
      type: null,
      unpaid: true,
      amountCents: 8000,
    });
  });

  test('nothing moves outside Money', () => {
    expect(read('lunch 12 euros', {category: 'life'})).toMatchObject({
      category: 'life',
      type: null,
      amountCents: 1200,
      group: null,
    });
  });

  test('"5k" follows the category', () => {
    expect(read('zorblax 5k', {category: 'training'})).toMatchObject({
      distanceM: 5000,
      amountCents: null,
    });
    expect(read('zorblax 5k', {category: 'money'})).toMatchObject({
      distanceM: null,
      amountCents: 500000,
    });
  });
});
