import {jobBalance} from '../../src/domain/jobs';
import {FIRST_PAGE} from '../../src/domain/paging';
import {readBubbles} from '../../src/store/chat/chat.reads';
import {readPurse} from '../../src/store/purse/purse.reads';
import {
  deleteJob,
  recordPayment,
  saveJob,
} from '../../src/store/work/work.effects';
import {openJob, readJobActivity} from '../../src/store/work/work.reads';
import {
  addByForm,
  addWallet,
  freshJournal,
  rowsOf,
  say,
  setNow,
} from '../support/journal';
import {addJob, titlesIn, TODAY, totalsOf} from './work';

let journal;

const pay = (jobId, amountCents, walletId = journal.mainWalletId) =>
  recordPayment(journal, {jobId, amountCents, walletId, date: TODAY});

const balanceOf = async jobId => {
  const {job, payments} = await readJobActivity(journal, jobId);
  return jobBalance(job, payments, await journal.read(readPurse));
};

beforeEach(async () => {
  setNow(`${TODAY}T09:00`);
  journal = await freshJournal();
});

describe('payments', () => {
  test('300 is an income in the chosen wallet, linked to the job', async () => {
    const walletId = await addWallet(journal, {id: 'cash'});
    const jobId = await addJob(journal, {
      earningsCents: 100000,
      costCents: 25050,
    });
    expect(await rowsOf(journal, 'transactions')).toEqual([]);

    await pay(jobId, 30000, walletId);
    expect(await rowsOf(journal, 'transactions')).toMatchObject([
      {
        type: 'income',
        amountCents: 30000,
        walletId,
        jobId,
        date: TODAY,
        categoryName: 'work',
        note: 'Kitchen',
      },
    ]);
    expect(await balanceOf(jobId)).toEqual({
      profit: 74950n,
      paid: 30000n,
      outstanding: 70000n,
      uncounted: 0,
    });
    expect(await totalsOf(journal)).toMatchObject({received: 30000n});
  });

  test("another currency counts at the wallets' rates, and nothing is owed back", async () => {
    await addWallet(journal, {id: 'usd', currency: 'USD', rateToBase: '0.9'});
    const euros = await addJob(journal, {earningsCents: 5000});
    const dollars = await addJob(journal, {currency: 'USD'});
    const pounds = await addJob(journal, {currency: 'GBP'});
    await pay(euros, 10000, 'usd');
    await pay(dollars, 9000);
    await pay(dollars, 1, 'usd');
    await pay(pounds, 9000);

    expect(await balanceOf(euros)).toMatchObject({
      paid: 9000n,
      outstanding: 0n,
    });
    expect(await balanceOf(dollars)).toMatchObject({paid: 10001n});
    expect(await balanceOf(pounds)).toMatchObject({paid: 0n, uncounted: 1});
  });

  test('a refused payment leaves nothing behind', async () => {
    await expect(pay(await addJob(journal), 0)).rejects.toThrow(
      'amountNotPositive',
    );
    await expect(pay('deleted', 100)).rejects.toThrow('gone');
    expect(await rowsOf(journal, 'entries')).toEqual([]);
  });

  test('deleting the job keeps its transaction and its task, and clears jobId', async () => {
    const jobId = await addJob(journal);
    await pay(jobId, 30000);
    await addByForm(journal, 'work', {text: 'Measure', jobId});
    await deleteJob(journal, {jobId, keepEntry: false});

    expect(await rowsOf(journal, 'transactions')).toMatchObject([
      {amountCents: 30000, jobId: null},
    ]);
    expect(await rowsOf(journal, 'entries')).toMatchObject([
      {category: 'money', jobId: null},
      {category: 'work', jobId: null},
    ]);
    expect(await titlesIn(journal)).toEqual(['Measure']);
  });
});

describe('a task turned into a job', () => {
  const SENTENCE = 'Send the quote to the client by Friday';
  const turn = async (fromEntryId, changes = {}) => {
    const values = await openJob(journal, {fromEntryId});
    return saveJob(journal, {fromEntryId, values: {...values, ...changes}});
  };

  test('takes its details, shows once, and keeps its hours', async () => {
    const details = {client: 'Rossi', deadline: '2027-02-01', currency: 'USD'};
    const entryId = await addByForm(journal, 'work', {
      ...details,
      text: 'Logo\nand cards',
      amountCents: 80000,
      durationSec: 7200,
    });
    const jobId = await turn(entryId);
    await turn(entryId);
    await addByForm(journal, 'work', {jobId, durationSec: 600, doneOn: TODAY});

    expect(await rowsOf(journal, 'jobs')).toMatchObject([
      {...details, title: 'Logo and cards', earningsCents: 80000},
    ]);
    expect(await totalsOf(journal)).toMatchObject({open: 1, durationSec: 7800});
    expect(await readJobActivity(journal, jobId)).toMatchObject({
      secondsSpent: 7800,
    });
    expect(await rowsOf(journal, 'transactions')).toEqual([]);
  });

  test("has a bubble that follows the job's edits, and is found by its sentence", async () => {
    const jobId = await turn((await say(journal, SENTENCE)).id);
    const changes = {client: 'Bianchi', deadline: null, doneOn: TODAY};
    const values = {...(await openJob(journal, {jobId})), ...changes};
    await saveJob(journal, {
      jobId,
      values: {...values, title: 'Fence', earningsCents: 50000},
    });

    const {rows} = await readBubbles(journal, {show: 'all'}, FIRST_PAGE);
    expect(rows).toMatchObject([
      {
        entry: {text: SENTENCE, linkedId: jobId},
        draft: {...changes, text: 'Fence', amountCents: 50000},
      },
    ]);
    expect(await titlesIn(journal, {search: 'quote'})).toEqual(['Fence']);
  });

  test('stays a task if the job cannot be stored', async () => {
    const entry = await say(journal, SENTENCE);
    await expect(turn(entry.id, {progress: 101})).rejects.toThrow();
    expect(await rowsOf(journal, 'entries')).toEqual([entry]);
    expect(await rowsOf(journal, 'jobs')).toEqual([]);
  });

  test.each([
    [true, [{text: SENTENCE, linkedId: null}]],
    [false, []],
  ])(
    'leaves no link once deleted (sentence kept: %s)',
    async (keepEntry, entries) => {
      const jobId = await turn((await say(journal, SENTENCE)).id);
      await deleteJob(journal, {jobId, keepEntry});
      expect(await rowsOf(journal, 'jobs')).toEqual([]);
      expect(await rowsOf(journal, 'entries')).toMatchObject(entries);
    },
  );
});
