import {FIRST_PAGE} from '../../src/domain/paging';
import * as reader from '../../src/parser/read-sentence';
import {answerCategory, answerMoney} from '../../src/store/chat/chat.effects';
import {countPending, readBubbles} from '../../src/store/chat/chat.reads';
import {changeBaseCurrency} from '../../src/store/wallets/base-currency.effects';
import {draftOf} from '../support/editing';
import {
  addByForm,
  addWallet,
  freshJournal,
  rowsOf,
  say,
  setNow,
} from '../support/journal';

let journal;
const transactions = () => rowsOf(journal, 'transactions');
const answer = (entry, rest) =>
  answerMoney(journal, {entryId: entry.id, language: 'en', ...rest});
const choose = (entry, category) =>
  answerCategory(journal, {entryId: entry.id, language: 'en', category});
const DOLLARS = {
  name: 'USD',
  kind: 'account',
  currency: 'USD',
  rateToBase: '0.9',
};

beforeEach(async () => {
  setNow('2027-01-11T09:00');
  journal = await freshJournal();
});
afterEach(() => jest.restoreAllMocks());

test('money that has moved makes a transaction, linked both ways', async () => {
  const entry = await say(journal, '  Spent 23 euros on fuel yesterday ');
  expect(entry.text).toBe('Spent 23 euros on fuel yesterday');
  expect(await transactions()).toMatchObject([
    {
      id: entry.linkedId,
      entryId: entry.id,
      type: 'expense',
      amountCents: 2300,
      categoryName: 'transport',
      subcategory: 'fuel',
      date: '2027-01-10',
    },
  ]);
});

test('a training sentence makes its session and sets', async () => {
  const entry = await say(journal, 'bench press 3x8 60kg');
  const set = {
    sessionId: entry.linkedId,
    exerciseId: 'bench-press',
    reps: 8,
    weightKg: 60,
  };
  expect(await rowsOf(journal, 'sets')).toMatchObject(
    [0, 1, 2].map(order => ({...set, order})),
  );
});

test('hours worked are done, and a task is not', async () => {
  expect(
    (await say(journal, 'worked 3 hours on the website yesterday')).doneOn,
  ).toBe('2027-01-10');
  expect(
    (await say(journal, 'send the quote to the client by Friday')).doneOn,
  ).toBeNull();
});

test('blank input stores nothing, and the limit is 2,000 characters', async () => {
  expect(await say(journal, ' \n ')).toBeNull();
  await expect(say(journal, 'a'.repeat(2001))).rejects.toMatchObject({
    problem: {reason: 'sentenceTooLong'},
  });
  await say(journal, 'a'.repeat(2000));
  expect(await rowsOf(journal, 'entries')).toHaveLength(1);
});

test('if the parser fails, the sentence is kept and can still be filed', async () => {
  jest.spyOn(reader, 'readSentence').mockImplementation(() => {
    throw new Error('broken');
  });
  const entry = await say(journal, 'Spent 23 euros on fuel');
  expect(entry).toMatchObject({
    text: 'Spent 23 euros on fuel',
    status: 'pending',
    question: 'category',
  });
  await answer(await choose(entry, 'money'), {given: {amountCents: 2300}});
  expect(await transactions()).toMatchObject([{amountCents: 2300}]);
});

test('an answer given days later counts from the day of writing, and only once', async () => {
  const entry = await say(journal, 'zorblax');
  expect(await countPending(journal)).toBe(1);
  setNow('2027-02-20T09:00');
  await Promise.all([choose(entry, 'training'), choose(entry, 'training')]);
  expect(await rowsOf(journal, 'sessions')).toMatchObject([
    {date: '2027-01-11'},
  ]);
  expect(await countPending(journal)).toBe(0);
});

test('a clock set back does not reorder the chat', async () => {
  await say(journal, 'first');
  setNow('2020-01-01T09:00');
  await say(journal, 'second');
  const {rows} = await readBubbles(journal, {show: 'all'}, FIRST_PAGE);
  expect(rows.map(({entry}) => entry.text)).toEqual(['second', 'first']);
});

describe('the wallet', () => {
  test.each([
    ['coffee 2', null],
    ['coffee 2 euros cash', 'purse'],
    ['coffee 2 cash', 'purse'],
    ['lunch 12 with Revolut', 'Revolut'],
    ['lunch $20', 'greenbacks'],
    ['ramen 950 yen', 'Tokyo'],
  ])('for %p is %p', async (sentence, walletId) => {
    await addWallet(journal, {id: 'old', kind: 'cash', archived: true});
    await addWallet(journal, {
      id: 'greenbacks',
      kind: 'cash',
      currency: 'USD',
      rateToBase: '0.9',
    });
    await addWallet(journal, {id: 'purse', kind: 'cash'});
    await addWallet(journal, {id: 'Revolut', kind: 'card'});
    await addWallet(journal, {
      id: 'Tokyo',
      currency: 'JPY',
      rateToBase: '0.006',
    });
    await say(journal, sentence);
    expect(await transactions()).toMatchObject([
      {walletId: walletId ?? journal.mainWalletId},
    ]);
  });

  test('is asked about when the one named holds another currency', async () => {
    await addWallet(journal, {id: 'Revolut'});
    await addWallet(journal, {...DOLLARS, id: 'dollars'});
    expect(await say(journal, 'lunch $20 with Revolut')).toMatchObject({
      question: 'wallet',
    });
  });
});

describe('questions about money', () => {
  test('a currency that no wallet has is not booked until a wallet is made', async () => {
    const entry = await say(journal, 'lunch $20');
    expect(entry).toMatchObject({
      status: 'pending',
      question: 'wallet',
      currency: 'USD',
    });
    expect(await transactions()).toEqual([]);
    await Promise.all([
      answer(entry, {newWallet: DOLLARS}),
      answer(entry, {newWallet: DOLLARS}),
    ]);
    expect(
      await journal.sql('SELECT amountCents, baseCents FROM transactions'),
    ).toEqual([{amountCents: 2000, baseCents: 1800}]);
    expect(await rowsOf(journal, 'wallets')).toHaveLength(2);
  });

  test('or the amount is given in an existing wallet', async () => {
    const entry = await say(journal, 'lunch $20');
    await answer(entry, {
      given: {walletId: journal.mainWalletId, amountCents: 1850},
    });
    expect(await transactions()).toMatchObject([
      {amountCents: 1850, rateToBase: '1'},
    ]);
  });

  test('a payment with no amount asks for it', async () => {
    const entry = await say(journal, 'paid the rent');
    expect(entry.question).toBe('amount');
    await answer(entry, {given: {amountCents: 70000}});
    expect(await transactions()).toMatchObject([
      {amountCents: 70000, subcategory: 'rent'},
    ]);
  });

  test('a withdrawal waits for a cash wallet', async () => {
    const entry = await say(journal, 'withdrew 50 from the ATM');
    expect(entry.question).toBe('transfer');
    await addWallet(journal, {id: 'purse', kind: 'cash'});
    await answer(entry);
    expect(await transactions()).toMatchObject([
      {type: 'transfer', walletId: journal.mainWalletId, toWalletId: 'purse'},
    ]);
  });

  test('a transfer between currencies asks what arrived', async () => {
    await addWallet(journal, {...DOLLARS, id: 'nest', kind: 'savings'});
    const entry = await say(journal, 'moved 50 euros to savings');
    expect(entry.question).toBe('transfer');
    await answer(entry, {given: {toAmountCents: 5400}});
    expect(await transactions()).toMatchObject([
      {amountCents: 5000, toAmountCents: 5400},
    ]);
  });

  test('a bill makes its transaction on the day it is paid', async () => {
    const bill = await say(journal, 'electricity bill 80 euros due Friday');
    expect(bill).toMatchObject({
      status: 'confirmed',
      deadline: '2027-01-15',
      linkedId: null,
    });
    setNow('2027-01-14T09:00');
    await Promise.all([answer(bill), answer(bill)]);
    expect(await transactions()).toMatchObject([
      {amountCents: 8000, date: '2027-01-14', categoryName: 'bills'},
    ]);
  });

  test('a bill is paid in the currency that it was shown in', async () => {
    await changeBaseCurrency(journal, {currency: 'USD', rate: '0.8'});
    const bill = await say(journal, 'gas bill 100 due Friday');
    expect(bill.currency).toBe('EUR');
    await answer(bill);
    expect(await transactions()).toMatchObject([
      {amountCents: 10000, walletId: journal.mainWalletId},
    ]);
  });

  test('what is still to pay or receive is booked as its form said', async () => {
    await addWallet(journal, {id: 'purse', kind: 'cash'});
    const plan = {
      type: 'income',
      walletId: 'purse',
      categoryName: 'sales',
      subcategory: 'Bikes',
    };
    const id = await addByForm(journal, 'money', {
      ...plan,
      unpaid: true,
      amountCents: 12000,
      text: 'Fido',
    });
    expect(await draftOf(journal, {entryId: id})).toMatchObject(plan);
    await answer({id});
    expect(await transactions()).toMatchObject([plan]);
  });

  test('a bill keeps the currency that it named', async () => {
    const bill = await say(journal, 'phone bill $40 due Friday');
    expect(await answer(bill)).toMatchObject({question: 'wallet'});
    expect(await transactions()).toEqual([]);
  });
});
