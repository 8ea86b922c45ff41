/** @jest-environment ./__tests__/money/zone-environment.js */
import {deleteFiled} from '../../src/store/filing/filing.effects';
import {readForecast} from '../../src/store/money/money.reads';
import {
  deleteSubscription,
  postDues,
} from '../../src/store/subscriptions/subscriptions.effects';
import {readSubscriptions} from '../../src/store/subscriptions/subscriptions.reads';
import {addByForm, freshJournal, rowsOf, setNow} from '../support/journal';
import {
  addDollars,
  describeInZones,
  editSubscription,
  editWallet,
  paidDays,
  spend,
  subscribe,
} from './ledger';

describeInZones(() => {
  let journal;
  const wakeOn = day => {
    setNow(`${day}T00:01`);
    return postDues(journal);
  };
  const nextDue = async () =>
    (await rowsOf(journal, 'subscriptions'))[0].nextDue;

  beforeEach(async () => {
    setNow('2027-01-11T09:00');
    journal = await freshJournal();
  });

  test('9.99 from two months ago makes three payments and 119.88 a year', async () => {
    await subscribe(journal, {startDate: '2026-11-11'});
    expect(await paidDays(journal)).toEqual([
      '2026-11-11',
      '2026-12-11',
      '2027-01-11',
    ]);
    expect((await readSubscriptions(journal)).yearlyTotal).toBe(11988n);
  });

  test('the 31st comes back after February', async () => {
    await subscribe(journal, {startDate: '2027-01-31'});
    await wakeOn('2027-02-28');
    await wakeOn('2027-04-30');
    expect(await paidDays(journal)).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  test('launch and foreground at once post one payment', async () => {
    await subscribe(journal, {amountCents: 800, startDate: '2027-01-12'});
    const posted = await Promise.all([wakeOn('2027-01-12'), postDues(journal)]);
    expect(posted).toEqual([1, 0]);
    expect(await paidDays(journal)).toEqual(['2027-01-12']);
  });

  test('a resumed subscription skips its pause', async () => {
    setNow('2027-01-10T12:00');
    const id = await subscribe(journal, {startDate: '2027-01-05'});
    await editSubscription(journal, id, {active: false});
    await wakeOn('2027-04-20');
    await editSubscription(journal, id, {active: true});
    expect(await paidDays(journal)).toEqual(['2027-01-05']);
    expect(await nextDue()).toBe('2027-05-05');
  });

  test('a deleted payment stays deleted, through a pause and edits too', async () => {
    const id = await subscribe(journal, {});
    const [{id: transactionId}] = await rowsOf(journal, 'transactions');
    await deleteFiled(journal, {ref: {transactionId}, kept: null});
    for (const change of [
      {active: false},
      {active: true},
      {frequency: 'weekly'},
      {startDate: '2026-01-11', frequency: 'monthly'},
    ]) {
      await editSubscription(journal, id, change);
    }
    expect(await paidDays(journal)).toEqual([]);
    expect(await nextDue()).toBe('2027-02-11');
  });

  test('an edit changes only future dues, and deleting keeps the payments', async () => {
    const id = await subscribe(journal, {startDate: '2027-01-12'});
    setNow('2027-01-12T09:00');
    await editSubscription(journal, id, {amountCents: 1299});
    await wakeOn('2027-02-12');
    await deleteSubscription(journal, id);
    expect(await rowsOf(journal, 'transactions')).toMatchObject([
      {amountCents: 999, subscriptionId: null},
      {amountCents: 1299, subscriptionId: null},
    ]);
  });

  test('a payment takes its category from its subcategory', async () => {
    await spend(journal, 100, {
      categoryName: 'leisure',
      subcategory: 'Board games',
    });
    for (const subcategory of ['rent', 'Board games', 'Unheard of', null]) {
      await subscribe(journal, {subcategory});
    }
    const payments = (await rowsOf(journal, 'transactions')).slice(1);
    expect(payments.map(it => it.categoryName)).toEqual([
      'home',
      'leisure',
      'bills',
      'bills',
    ]);
  });

  test('archiving a wallet pauses its subscriptions for as long as it is archived', async () => {
    const walletId = await addDollars(journal, '0.9');
    const id = await subscribe(journal, {walletId, startDate: '2027-01-20'});
    await editWallet(journal, walletId, {archived: true});
    expect(await wakeOn('2027-03-01')).toBe(0);
    expect((await readSubscriptions(journal)).yearlyTotal).toBe(0n);
    await expect(editSubscription(journal, id, {active: true})).rejects.toThrow(
      'walletArchived',
    );
  });

  test('the forecast counts every weekly due and no unpaid bill', async () => {
    const walletId = await addDollars(journal, '0.925');
    await spend(journal, 100000, {type: 'income'});
    await subscribe(journal, {
      walletId,
      amountCents: 1999,
      frequency: 'weekly',
    });
    await subscribe(journal, {startDate: '2027-01-31'});
    await subscribe(journal, {startDate: '2027-02-01'});
    await subscribe(journal, {startDate: '2027-01-20', active: false});
    await addByForm(journal, 'money', {
      unpaid: true,
      amountCents: 8000,
      deadline: '2027-01-15',
    });
    const {remainder, dues, bills} = await readForecast(journal, '2027-01-11');
    expect(dues.map(({day}) => day)).toEqual([
      '2027-01-18',
      '2027-01-25',
      '2027-01-31',
    ]);
    expect(remainder).toBe(100000n - 3n * 1849n - 999n);
    expect(bills).toMatchObject([{amountCents: 8000}]);
  });
});

test('a weekly subscription from 1900 catches up', async () => {
  setNow('2027-01-11T09:00');
  const journal = await freshJournal();
  await subscribe(journal, {startDate: '1900-01-01', frequency: 'weekly'});
  expect(await journal.read(tables => tables.transactions.count())).toBe(6629);
});
