import {FIRST_PAGE} from '../../src/domain/paging';
import {deleteFiled} from '../../src/store/filing/filing.effects';
import {
  readMoneyRows,
  readMoneySummary,
  readMoneyTile,
} from '../../src/store/money/money.lists';
import {addWallet, freshJournal, say, setNow} from '../support/journal';
import {overviewOf, searchFor, spend, subscribe} from './ledger';

const TODAY = '2027-03-30';
let journal;
beforeEach(async () => {
  setNow(`${TODAY}T09:00`);
  journal = await freshJournal();
});

const pagesOf = async scope => {
  const pages = [];
  const whole = {month: '2027-03', filter: {}, search: '', today: TODAY};
  for (let cursor = FIRST_PAGE; cursor; cursor = pages.at(-1).next) {
    pages.push(await readMoneyRows(journal, {...whole, ...scope}, cursor));
  }
  return pages.map(({rows}) => rows);
};
const listed = async scope =>
  (await pagesOf(scope))
    .flat()
    .map(row => row.bill?.text ?? row.transaction.note);

describe('the change from the month before', () => {
  beforeEach(async () => {
    const days = [
      '01-10',
      '01-31',
      '02-10',
      '02-11',
      '02-28',
      '03-10',
      '03-31',
    ];
    for (const [at, day] of days.entries()) {
      await spend(journal, 2 ** at, {date: `2027-${day}`});
    }
  });

  test.each([
    ['a past month is of whole months', '03-30', '2027-02', 28n - 3n],
    ['the current month stops at the same day', '02-10', '2027-02', 4n - 1n],
    ['the 30th takes in all of February', '03-30', '2027-03', 32n - 28n],
  ])('for %s', async (_, day, month, expense) => {
    setNow(`2027-${day}T09:00`);
    expect((await overviewOf(journal, month)).change).toEqual({
      income: 0n,
      expense,
    });
  });
});

describe('the list', () => {
  test('gives a day that spans pages its whole total', async () => {
    for (let n = 0; n < 45; n++) {
      await spend(journal, 100);
    }
    await spend(journal, 500, {type: 'income'});
    const pages = await pagesOf({});
    expect(pages.map(rows => rows.length)).toEqual([40, 6]);
    expect(new Set(pages.flat().map(row => row.dayBalance))).toEqual(
      new Set([-4000n]),
    );
  });

  test('is narrowed by type, wallet, category and subcategory', async () => {
    const cash = await addWallet(journal, {id: 'cash'});
    const food = {categoryName: 'food', date: '2027-03-01'};
    await spend(journal, 1, {text: 'pay', type: 'income'});
    await spend(journal, 2, {text: 'atm', type: 'transfer', toWalletId: cash});
    await spend(journal, 4, {...food, text: 'bar', subcategory: 'coffee'});
    await spend(journal, 8, {...food, text: 'stall', walletId: cash});
    expect(await listed({})).toEqual(['atm', 'pay', 'stall', 'bar']);
    expect(await listed({filter: {type: 'income'}})).toEqual(['pay']);
    expect(await listed({filter: {walletId: cash}})).toEqual(['atm', 'stall']);
    const filter = {categoryName: 'food', subcategory: null};
    expect(await listed({filter})).toEqual(['stall']);
    expect(await readMoneySummary(journal, {month: '2027-03', filter})).toEqual(
      {
        flow: {income: 0n, expense: 8n},
        groups: ['food', 'other'],
      },
    );
  });

  test('has as many rows as the tile counts, from the chat, forms and subscriptions', async () => {
    await say(journal, 'Spent 23 euros on fuel');
    await say(journal, 'lunch $20');
    const {id: entryId} = await say(journal, 'Spent 2 euros on coffee');
    await deleteFiled(journal, {ref: {entryId}, kept: 'entry'});
    await spend(journal, 8000, {
      text: 'gas',
      unpaid: true,
      deadline: '2027-04-09',
    });
    await subscribe(journal, {startDate: '2027-02-01'});
    expect(await listed({})).toEqual([
      'gas',
      'Spent 23 euros on fuel',
      'Music',
    ]);
    expect(await readMoneyTile(journal, TODAY)).toEqual({
      count: 3,
      spent: 3299n,
    });
    expect(await listed({month: '2027-02'})).toEqual(['Music']);
    expect(await listed({search: 'gas'})).toEqual(['gas']);
    // Too short for the index: a bill, and a word of a subcategory's Italian name.
    expect(await listed({search: 'GA'})).toEqual(['gas']);
    expect(await listed({search: 'rb'})).toEqual(['Spent 23 euros on fuel']);
  });
});

describe('search', () => {
  test.each([
    ['CAFFE', 1n],
    ['Coffee', 1n],
    ['%', 2n],
    ['0% c', 2n],
    ['_', 4n],
    ['"de luxe"', 4n],
    ["it's", 4n],
    ['board', 4n],
    ['a%n', 0n],
  ])('for %s', async (typed, total) => {
    await spend(journal, 1, {subcategory: 'coffee'});
    await spend(journal, 2, {text: '100% cotton'});
    await spend(journal, 4, {
      text: 'it’s a_b "de luxe"',
      subcategory: 'Board games',
    });
    expect((await searchFor(journal, typed)).total).toBe(total);
  });

  test('keeps income apart from spending, and transfers out of both', async () => {
    const toWalletId = await addWallet(journal, {id: 'cash'});
    await spend(journal, 700, {text: 'bike', type: 'transfer', toWalletId});
    await spend(journal, 5, {text: 'bike', type: 'income', date: '2027-02-01'});
    expect(await searchFor(journal, 'bike')).toEqual({
      direction: 'income',
      total: 5n,
      count: 1,
      monthlyAverage: 2n,
      otherIncome: null,
    });
    await spend(journal, 300, {text: 'bike', date: '2027-06-01'});
    expect(await searchFor(journal, 'bike')).toMatchObject({
      direction: 'expense',
      total: 300n,
      count: 1,
      monthlyAverage: 300n,
      otherIncome: {cents: 5n, count: 1},
    });
  });
});
