import fc from 'fast-check';

import {blankDraft} from '../../src/domain/draft';
import {deleteFiled, saveDraft} from '../../src/store/filing/filing.effects';
import {readSubcategories, readTrend} from '../../src/store/money/money.reads';
import {changeBaseCurrency} from '../../src/store/wallets/base-currency.effects';
import {addWallet, freshJournal, setNow} from '../support/journal';
import {
  balancesOf,
  editWallet,
  netWorthOf,
  overviewOf,
  searchFor,
} from './ledger';
import * as plain from './plain-ledger';

const TODAY = '2027-01-11';
const MONTHS = ['2026-11', '2026-12', '2027-01', '2027-02'];
const WALLETS = [
  ['cash', 'EUR', '1'],
  ['usd', 'USD', '0.925'],
  ['yen', 'JPY', '0.00615'],
];

const one = (...values) => fc.constantFrom(...values);
const cents = fc.oneof(
  fc.integer({min: 1, max: 999}),
  fc.integer({min: 1, max: 99_999_999_999}),
);
const values = fc.record({
  type: one('expense', 'expense', 'income', 'transfer'),
  amountCents: cents,
  toAmountCents: cents,
  from: fc.nat(3),
  hops: fc.integer({min: 1, max: 3}),
  categoryName: one('food', 'home', 'Boat'),
  subcategory: one(null, 'Sails', 'Moorings'),
  date: fc.tuple(one(...MONTHS), one('01', '11', '28')).map(it => it.join('-')),
  text: one('', 'Caffè', 'CAFFE 100%', 'new sails'),
});
const step = fc.oneof(
  {weight: 5, arbitrary: fc.record({does: one('add'), values})},
  {weight: 2, arbitrary: fc.record({does: one('edit'), at: fc.nat(), values})},
  fc.record({does: one('remove'), at: fc.nat()}),
  fc.record({
    does: one('rate'),
    at: fc.nat(3),
    rate: one('0.5', '0.8', '1.0000000001', '0.3333333333', '1.25'),
    revalue: fc.boolean(),
  }),
  fc.record({does: one('base'), currency: one('EUR', 'USD', 'JPY')}),
);

const save = async (journal, ledger, {from, hops, ...given}, old) => {
  const wallet = ledger.wallets[from];
  const target = ledger.wallets[(from + hops) % 4];
  const row = {...given, walletId: wallet.id, toWalletId: target.id};
  const entryId = await saveDraft(journal, {
    ref: old ? {entryId: old.entryId} : null,
    draft: {...blankDraft('money', TODAY), ...row},
  });
  ledger.rows = ledger.rows
    .filter(it => it !== old)
    .concat({
      ...row,
      entryId,
      rate: old?.walletId === wallet.id ? old.rate : wallet.rate,
      toWalletId: row.type === 'transfer' ? target.id : null,
      toAmountCents:
        target.currency === wallet.currency ? null : row.toAmountCents,
    });
};

const take = async (journal, ledger, {does, at = 0, ...given}) => {
  const row = ledger.rows[at % ledger.rows.length];
  const wallet = ledger.wallets[at];
  if (does === 'add' || does === 'edit') {
    await save(journal, ledger, given.values, does === 'edit' ? row : null);
  } else if (does === 'remove' && row) {
    await deleteFiled(journal, {ref: {entryId: row.entryId}, kept: null});
    ledger.rows = ledger.rows.filter(it => it !== row);
  } else if (does === 'rate' && wallet.currency !== ledger.base) {
    const {rate, revalue} = given;
    await editWallet(journal, wallet.id, {rateToBase: rate}, {revalue});
    const past = ledger.rows.filter(it => revalue && it.walletId === wallet.id);
    [wallet, ...past].forEach(it => (it.rate = plain.scaledRate(rate)));
  } else if (does === 'base') {
    await changeBaseCurrency(journal, given);
    plain.changeBase(ledger, given.currency);
  }
};

const expectAgreement = async (journal, ledger) => {
  for (const month of MONTHS) {
    const spent = plain.inMonth(ledger, month, 'expense');
    const {flow, groups} = await overviewOf(journal, month);
    expect(flow).toEqual(plain.flowIn(ledger, month));
    expect(groups).toEqual(plain.partsOf(spent, 'categoryName'));
    for (const {name: group} of groups) {
      expect(await readSubcategories(journal, {month, group})).toEqual(
        plain.partsOf(
          spent.filter(row => row.categoryName === group),
          'subcategory',
        ),
      );
    }
  }
  expect(await readTrend(journal, {last: '2027-02', span: 4})).toEqual(
    MONTHS.map(month => ({month, ...plain.flowIn(ledger, month)})),
  );
  for (const word of ['caffè', '%', 'SAILS']) {
    expect(await searchFor(journal, word)).toMatchObject(
      plain.matchesOf(ledger, word, TODAY),
    );
  }
  expect({
    balances: await balancesOf(journal),
    netWorth: await netWorthOf(journal),
  }).toEqual(plain.holdingsOf(ledger));
};

test('after any adds, edits, deletes, rates and bases, every figure is a plain recomputation', async () => {
  setNow(`${TODAY}T09:00`);
  const steps = fc.array(step, {minLength: 10, maxLength: 40, size: 'max'});
  await fc.assert(
    fc.asyncProperty(steps, async sequence => {
      const journal = await freshJournal();
      for (const [id, currency, rateToBase] of WALLETS) {
        await addWallet(journal, {id, currency, rateToBase});
      }
      const wallets = [[journal.mainWalletId, 'EUR', '1'], ...WALLETS].map(
        ([id, currency, rate]) => ({
          id,
          currency,
          rate: plain.scaledRate(rate),
        }),
      );
      const ledger = {base: 'EUR', wallets, rows: []};
      for (const it of sequence) {
        await take(journal, ledger, it);
        await expectAgreement(journal, ledger);
      }
    }),
    {seed: 20270111, numRuns: 40},
  );
});
