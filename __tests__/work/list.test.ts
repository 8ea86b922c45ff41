import {recordPayment} from '../../src/store/work/work.effects';
import {addByForm, addWallet, freshJournal, setNow} from '../support/journal';
import {addJob, titlesIn, TODAY, totalsOf} from './work';

let journal;

beforeEach(async () => {
  setNow(`${TODAY}T09:00`);
  journal = await freshJournal();
  const task = (text, values) => addByForm(journal, 'work', {text, ...values});
  await task('Someday', {date: '2026-03-01', durationSec: 900});
  await task('Friday', {deadline: '2027-01-15', durationSec: 1800});
  await task('Late', {date: '2026-11-02', deadline: '2026-11-30'});
  await task('Ticked', {doneOn: TODAY, durationSec: 3600});
  await task('Ticked in December', {date: '2026-12-01', doneOn: '2026-12-31'});
  await addJob(journal, {title: 'Undated job'});
  await addJob(journal, {title: 'Roof', deadline: '2027-03-01'});
  await addJob(journal, {title: 'Finished', doneOn: '2027-01-01'});
  await addJob(journal, {title: 'Old', client: 'Nicolò', doneOn: '2026-12-05'});
});

const OPEN = ['Roof', 'Undated job', 'Late', 'Friday', 'Someday'];

test.each([
  ['2027-01', ['Finished', 'Ticked'], 5400],
  ['2026-12', ['Old', 'Ticked in December'], 0],
  ['2026-03', [], 900],
])(
  '%s shows all that is open, by deadline, then what was done in it',
  async (month, done, durationSec) => {
    expect(await titlesIn(journal, {month})).toEqual([...OPEN, ...done]);
    expect(await totalsOf(journal, month)).toEqual({
      open: OPEN.length,
      done: done.length,
      overdue: 1,
      nextDeadline: '2027-01-15',
      durationSec,
      received: 0n,
    });
  },
);

test.each([
  ['TICKED', ['Ticked', 'Ticked in December']],
  ['nicolo', ['Old']],
  ['da', ['Undated job', 'Friday', 'Someday']],
  ["%'", []],
])('a search for %s looks in every month', async (search, titles) =>
  expect(await titlesIn(journal, {search})).toEqual(titles),
);

test('a pending sentence is in no list and no total', async () => {
  await journal.sql("UPDATE entries SET status = 'pending'");
  expect(await titlesIn(journal)).toEqual(['Roof', 'Undated job', 'Finished']);
  expect(await totalsOf(journal)).toMatchObject({
    open: 2,
    done: 1,
    durationSec: 0,
  });
});

test('a job that a backup calls done, with no day, is still listed', async () => {
  await journal.sql("UPDATE jobs SET doneOn = NULL WHERE title = 'Old'");
  expect(await titlesIn(journal)).toContain('Old');
  expect(await totalsOf(journal)).toMatchObject({done: 3});
});

test('a finished job stays in every month until its last cent is paid, in any currency', async () => {
  const jobId = await addJob(journal, {
    title: 'Owed',
    earningsCents: 30000,
    doneOn: '2026-10-05',
  });
  const pay = (walletId, amountCents) =>
    recordPayment(journal, {jobId, walletId, amountCents, date: TODAY});
  await addWallet(journal, {id: 'usd', currency: 'USD', rateToBase: '0.5'});
  await pay(journal.mainWalletId, 9999);
  await pay('usd', 40000);
  expect(await titlesIn(journal)).toEqual([
    ...OPEN,
    'Owed',
    'Finished',
    'Ticked',
  ]);
  expect(await totalsOf(journal)).toMatchObject({open: 5, done: 3});
  expect(await titlesIn(journal, {month: '2026-10'})).toEqual([
    ...OPEN,
    'Owed',
  ]);
  expect(await totalsOf(journal, '2026-10')).toMatchObject({done: 1});
  expect(await titlesIn(journal, {search: 'nicolo'})).toEqual(['Old']);

  await pay('usd', 2);
  expect(await titlesIn(journal)).toEqual([...OPEN, 'Finished', 'Ticked']);
  expect(await totalsOf(journal)).toMatchObject({done: 2});
  expect(await titlesIn(journal, {month: '2026-10'})).toContain('Owed');
});
