/** @jest-environment ./__tests__/money/zone-environment.js */
import {formatMoney} from '../../src/domain/money';
import {readTrend} from '../../src/store/money/money.reads';
import {changeBaseCurrency} from '../../src/store/wallets/base-currency.effects';
import {addWallet, freshJournal, rowsOf, say, setNow} from '../support/journal';
import {
  addDollars,
  balancesOf,
  describeInZones,
  editWallet,
  netWorthOf,
  overviewOf,
  paidDays,
  searchFor,
  spend,
  spendingOf,
  ZONES,
} from './ledger';

describeInZones(() => {
  let journal;
  beforeEach(async () => {
    setNow('2027-01-11T09:00');
    journal = await freshJournal();
  });

  test('0.10, 0.20 and 0.30 are exactly 0.60', async () => {
    for (const cents of [10, 20, 30]) {
      await spend(journal, cents);
    }
    expect(await spendingOf(journal)).toBe(60n);
  });

  test('grouped amounts in a sentence keep their cents', async () => {
    await say(journal, 'affitto 1.240,50 €');
    await say(journal, "laptop 1'180.40 euros");
    expect(await spendingOf(journal)).toBe(124050n + 118040n);
  });

  test('950 yen stay yen in the wallet and are €5.70 of spending', async () => {
    await addWallet(journal, {id: 'yen', currency: 'JPY', rateToBase: '0.006'});
    await say(journal, 'ramen 950 yen');
    const [, yen] = await balancesOf(journal);
    expect(formatMoney(yen, 'JPY', 'en')).toBe('-¥950');
    expect(await spendingOf(journal)).toBe(570n);
  });

  test('dollars with only a euro wallet are a question and no expense', async () => {
    expect((await say(journal, 'lunch $20')).question).toBe('wallet');
    expect(await spendingOf(journal)).toBe(0n);
  });

  test('1 March stays 1 March wherever the phone goes', async () => {
    setNow('2027-03-01T00:10');
    await say(journal, 'Spent 23 euros on fuel');
    for (const [zone] of ZONES) {
      global.setTimeZone(zone);
      expect(await paidDays(journal)).toEqual(['2027-03-01']);
      expect(await spendingOf(journal, '2027-03')).toBe(2300n);
    }
  });

  test('€7 on 30 April at 23:50 is in April', async () => {
    setNow('2027-04-30T23:50');
    await say(journal, 'Spent 7 euros on pizza');
    expect(await spendingOf(journal, '2027-04')).toBe(700n);
    expect(await spendingOf(journal, '2027-05')).toBe(0n);
  });

  test('a transfer is neither income nor spending', async () => {
    const toWalletId = await addWallet(journal, {id: 'cash'});
    await spend(journal, 20000, {type: 'transfer', toWalletId});
    expect(await overviewOf(journal)).toMatchObject({
      flow: {income: 0n, expense: 0n},
      empty: false,
    });
    expect(await balancesOf(journal)).toEqual([-20000n, 20000n]);
  });

  test('€10 and $20 at 0.90 are €28 everywhere', async () => {
    const walletId = await addDollars(journal, '0.9');
    await spend(journal, 1000, {text: 'lunch'});
    await spend(journal, 2000, {text: 'lunch', walletId});
    const {flow, groups} = await overviewOf(journal);
    const [bar] = await readTrend(journal, {last: '2027-01', span: 1});
    const {total} = await searchFor(journal, 'lunch');
    expect([flow.expense, groups[0].cents, bar.expense, total]).toEqual(
      Array(4).fill(2800n),
    );
  });

  describe('$100 spent at 0.90', () => {
    beforeEach(async () => {
      await spend(journal, 10000, {walletId: await addDollars(journal, '0.9')});
    });

    test('stay €90 at a rate of 0.80, while net worth moves', async () => {
      await editWallet(journal, 'usd', {rateToBase: '0.8'});
      expect(await spendingOf(journal)).toBe(9000n);
      expect(await netWorthOf(journal)).toBe(-8000n);
    });

    test('become €80 when past transactions take the rate too', async () => {
      await editWallet(journal, 'usd', {rateToBase: '0.8'}, {revalue: true});
      expect(await spendingOf(journal)).toBe(8000n);
    });

    test('are $100 once the rate has moved and the base is USD', async () => {
      await editWallet(journal, 'usd', {rateToBase: '0.8'});
      await changeBaseCurrency(journal, {currency: 'USD'});
      expect(await spendingOf(journal)).toBe(10000n);
    });
  });

  test('€100 and $50 at 0.80 are $175 once the base is USD', async () => {
    await editWallet(journal, journal.mainWalletId, {openingCents: 10000});
    await addDollars(journal, '0.8', {openingCents: 5000});
    await changeBaseCurrency(journal, {currency: 'USD'});
    expect(await netWorthOf(journal)).toBe(17500n);
    expect(await rowsOf(journal, 'wallets')).toMatchObject([
      {rateToBase: '1.25'},
      {rateToBase: '1'},
    ]);
  });

  test('a bank that paid a card is still down after the card is archived', async () => {
    await editWallet(journal, journal.mainWalletId, {openingCents: 30000});
    const toWalletId = await addWallet(journal, {id: 'card'});
    await spend(journal, 4000, {type: 'transfer', toWalletId});
    await editWallet(journal, 'card', {archived: true});
    expect(await balancesOf(journal)).toEqual([26000n, 4000n]);
    expect(await netWorthOf(journal)).toBe(30000n);
  });

  test('€30 in November and €30 in January average €20', async () => {
    await spend(journal, 3000, {text: 'gym', date: '2026-11-30'});
    await spend(journal, 3000, {text: 'gym'});
    expect(await searchFor(journal, 'gym')).toMatchObject({
      total: 6000n,
      count: 2,
      monthlyAverage: 2000n,
    });
  });
});
