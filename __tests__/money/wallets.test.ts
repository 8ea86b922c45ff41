import {changeBaseCurrency} from '../../src/store/wallets/base-currency.effects';
import {deleteWallet} from '../../src/store/wallets/wallets.effects';
import {addByForm, addWallet, freshJournal, rowsOf} from '../support/journal';
import {addJob} from '../work/work';
import {addDollars, editWallet, netWorthOf, spend, subscribe} from './ledger';

let journal;
beforeEach(async () => {
  journal = await freshJournal();
});

const profile = () => journal.read(tables => tables.profile.get());

test('net worth is rounded once, half-even', async () => {
  for (const id of ['a', 'b', 'c']) {
    await addDollars(journal, '0.5', {id, openingCents: 3});
  }
  expect(await netWorthOf(journal)).toBe(4n);
});

test.each([
  ['spending', walletId => spend(journal, 100, {walletId})],
  [
    'a transfer into it',
    toWalletId => spend(journal, 100, {type: 'transfer', toWalletId}),
  ],
  ['a subscription', walletId => subscribe(journal, {walletId, active: false})],
])('a wallet with %s keeps its currency and is not deleted', async (_, put) => {
  await put(await addWallet(journal, {id: 'cash'}));
  await expect(editWallet(journal, 'cash', {currency: 'USD'})).rejects.toThrow(
    'walletInUse',
  );
  await expect(deleteWallet(journal, 'cash')).rejects.toThrow('walletInUse');
});

test('the default passes on when its wallet goes, and the last wallet stays', async () => {
  await addWallet(journal, {id: 'cash'});
  await addWallet(journal, {id: 'card'});
  await editWallet(journal, 'card', {}, {makeDefault: true});
  await deleteWallet(journal, journal.mainWalletId);
  expect((await profile()).defaultWalletId).toBe('card');
  await editWallet(journal, 'card', {archived: true});
  expect((await profile()).defaultWalletId).toBe('cash');
  await expect(editWallet(journal, 'cash', {archived: true})).rejects.toThrow(
    'lastWallet',
  );
  await expect(deleteWallet(journal, 'cash')).rejects.toThrow('lastWallet');
});

test('a new base takes empty wallets with it, with no rate', async () => {
  await addWallet(journal, {id: 'cash'});
  await changeBaseCurrency(journal, {currency: 'CHF'});
  const francs = {currency: 'CHF', rateToBase: '1'};
  expect(await rowsOf(journal, 'wallets')).toMatchObject([francs, francs]);
  expect((await profile()).baseCurrency).toBe('CHF');
});

test('the only wallet takes the base with it, and a goal stays as it was', async () => {
  await addByForm(journal, 'goals', {targetKind: 'amount', amountCents: 500});
  await editWallet(
    journal,
    journal.mainWalletId,
    {currency: 'CHF', openingCents: 900},
    {makeDefault: true},
  );
  expect((await profile()).baseCurrency).toBe('CHF');
  expect(await netWorthOf(journal)).toBe(900n);
  expect(await rowsOf(journal, 'entries')).toMatchObject([{currency: 'EUR'}]);
});

test.each([
  ['another wallet', () => addWallet(journal, {id: 'cash'})],
  ['a job', () => addJob(journal)],
])('with %s, a wallet changes currency alone', async (_, put) => {
  await put();
  await editWallet(journal, journal.mainWalletId, {
    currency: 'USD',
    rateToBase: '0.9',
  });
  expect((await profile()).baseCurrency).toBe('EUR');
  expect((await rowsOf(journal, 'wallets'))[0].rateToBase).toBe('0.9');
});

test.each([
  ['a transaction', () => spend(journal, 100)],
  ['a subscription', () => subscribe(journal, {active: false})],
  ['a job', () => addJob(journal)],
  ['an opening balance', () => addWallet(journal, {id: 'a', openingCents: 1})],
  ['a foreign wallet', () => addDollars(journal, '0.9')],
])('with %s, a base that no wallet has needs its rate', async (_, put) => {
  await put();
  await expect(changeBaseCurrency(journal, {currency: 'GBP'})).rejects.toThrow(
    'notARate',
  );
  await changeBaseCurrency(journal, {currency: 'GBP', rate: '1.25'});
  expect((await rowsOf(journal, 'wallets'))[0]).toMatchObject({
    currency: 'EUR',
    rateToBase: '0.8',
  });
});

test('a base that would round a rate to nothing changes nothing', async () => {
  await addDollars(journal, '0.0000000001');
  await expect(
    changeBaseCurrency(journal, {currency: 'GBP', rate: '5'}),
  ).rejects.toThrow('ratesOutOfRange');
  expect((await profile()).baseCurrency).toBe('EUR');
  expect((await rowsOf(journal, 'wallets'))[0].rateToBase).toBe('1');
});

test('goals and bills stay in the currency they were shown in', async () => {
  await addDollars(journal, '0.8');
  await addByForm(journal, 'goals', {targetKind: 'amount', amountCents: 500});
  await addByForm(journal, 'money', {unpaid: true, amountCents: 500});
  await addByForm(journal, 'note', {amountCents: 500, currency: 'GBP'});
  await changeBaseCurrency(journal, {currency: 'USD'});
  const entries = await rowsOf(journal, 'entries');
  expect(entries.map(it => it.currency)).toEqual(['EUR', 'EUR', 'GBP']);
});

test('a new rate reaches every transaction, however many there are', async () => {
  await spend(journal, 100, {walletId: await addDollars(journal, '0.9')});
  const [first] = await rowsOf(journal, 'transactions');
  await journal.write(tables =>
    tables.transactions.saveAll(
      Array.from({length: 4000}, (_, n) => ({...first, id: `t${n}`})),
    ),
  );
  await editWallet(journal, 'usd', {rateToBase: '0.8'}, {revalue: true});
  expect(
    await journal.sql(
      'SELECT DISTINCT rateToBase, baseCents FROM transactions',
    ),
  ).toEqual([{rateToBase: '0.8', baseCents: 80}]);
});
