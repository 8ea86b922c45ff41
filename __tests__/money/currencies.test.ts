import {CURRENCIES} from '../../src/domain/currencies';
import {
  currenciesFor,
  currenciesMatching,
} from '../../src/domain/currency-search';

test.each([
  ['Swiss franc', ['CHF']],
  [' franco  SVIZZERO ', ['CHF']],
  ['chf', ['CHF']],
  ['£', ['GBP']],
  ['colon costa', ['CRC']],
  ['doubloon', []],
  ['', CURRENCIES],
])('a search for “%s”', (typed, codes) =>
  expect(currenciesMatching(CURRENCIES, typed)).toEqual(codes),
);

test('the journal’s own lead, even one not on offer, and the rest go by name', () => {
  const purse = {baseCurrency: 'CHF', wallets: [{currency: 'BWP'}]};
  const first = ['CHF', 'BWP', 'EUR', 'USD', 'GBP', 'JPY'];
  expect(currenciesFor(purse, 'en').slice(0, 7)).toEqual([...first, 'ALL']);
  expect(currenciesFor(purse, 'it').slice(0, 7)).toEqual([...first, 'THB']);
  expect(currenciesMatching(['BWP'], 'bwp')).toEqual(['BWP']);
});
