/** @jest-environment ./__tests__/money/zone-environment.js */
import {elapsedSec} from '../../src/domain/timers';
import {
  postDues,
  saveSubscription,
} from '../../src/store/subscriptions/subscriptions.effects';
import {contentsOf} from '../backup/support';
import {freshJournal, rowsOf, say, setNow} from '../support/journal';

let journal;
const days = async () =>
  (await rowsOf(journal, 'transactions')).map(({date}) => date);
const weeklyFrom = startDate =>
  saveSubscription(journal, {
    id: null,
    values: {
      name: 'Veg box',
      amountCents: 1500,
      walletId: journal.mainWalletId,
      subcategory: null,
      frequency: 'weekly',
      startDate,
      active: true,
    },
  });

beforeEach(async () => {
  global.setTimeZone('Europe/Rome');
  journal = await freshJournal();
});

test.each([
  [
    'spring',
    '2027-03-21',
    '2027-03-29T00:30',
    ['2027-03-21', '2027-03-28', '2027-03-28'],
  ],
  [
    'autumn',
    '2027-10-24',
    '2027-10-31T23:30',
    ['2027-10-24', '2027-10-31', '2027-10-30'],
  ],
])(
  'the %s change of daylight saving moves no due and no yesterday',
  async (_, start, now, expected) => {
    setNow(now);
    await weeklyFrom(start);
    await say(journal, 'coffee 2 euros yesterday');
    expect(await days()).toEqual(expected);
  },
);

test('a timer counts real time through the hour that repeats', () => {
  const timer = {
    state: 'running',
    startedAt: '2027-10-31T00:30:00.000Z',
    accumulatedSec: 0,
  };
  expect(elapsedSec(timer, Date.parse('2027-10-31T02:30:00+01:00'))).toBe(3600);
});

test('neither a flight west nor a clock set back posts a due again or moves a record', async () => {
  setNow('2027-03-01T00:30');
  await weeklyFrom('2027-03-01');
  await say(journal, 'coffee 2 euros');
  const before = await contentsOf(journal);
  global.setTimeZone('America/Los_Angeles');
  for (const now of [
    '2027-02-28T16:00',
    '2026-01-01T09:00',
    '2027-03-01T09:00',
  ]) {
    setNow(now);
    await postDues(journal);
  }
  expect(await contentsOf(journal)).toEqual(before);
  expect(await days()).toEqual(['2027-03-01', '2027-03-01']);
});
