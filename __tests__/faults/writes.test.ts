import {answerMoney} from '../../src/store/chat/chat.effects';
import {deleteFiled} from '../../src/store/filing/filing.effects';
import {writing} from '../../src/store/journal';
import {openJournal} from '../../src/store/journal/journal.effects';
import {
  postDues,
  saveSubscription,
} from '../../src/store/subscriptions/subscriptions.effects';
import {changeBaseCurrency} from '../../src/store/wallets/base-currency.effects';
import {contentsOf} from '../backup/support';
import {edit} from '../support/editing';
import {addWallet, freshJournal, say, setNow} from '../support/journal';
import {nodeDriver} from '../support/node-driver';
import {expectSound} from '../support/soundness';

/** A driver that fails one chosen write, counted from when it is armed. */
const failingDriver = () => {
  const driver = nodeDriver();
  let left = Infinity;
  return {
    ...driver,
    failWrite: index => (left = index),
    close: async () => {},
    execute: (sql, params) =>
      !/^(SELECT|ROLLBACK)/.test(sql) && left-- === 0
        ? Promise.reject(new Error('disk I/O error'))
        : driver.execute(sql, params),
  };
};

/** Runs a use case as a screen does, and gives the problem that the user is shown. */
const attempt = async (journal, useCase) =>
  (
    await writing(useCase).queryFn(undefined, {
      extra: {journal: async () => journal},
    })
  ).error;

const receipt = async (journal, name) => {
  const localUri = `attachments/${name}`;
  await journal.files.append(localUri, name);
  return {kind: 'pdf', localUri, fileName: name, sizeBytes: name.length};
};

const livedIn = async driver => {
  setNow('2027-01-11T09:00');
  const journal = await freshJournal(driver);
  await addWallet(journal, {id: 'usd', currency: 'USD', rateToBase: '0.8'});
  await say(journal, 'lunch $20');
  const fuel = (await say(journal, 'Spent 23 euros on fuel')).id;
  await edit(journal, fuel, {attachments: [await receipt(journal, 'old')]});
  const values = {
    name: 'Gym',
    amountCents: 999,
    walletId: 'usd',
    subcategory: null,
    frequency: 'weekly',
    startDate: '2027-01-12',
    active: true,
  };
  await saveSubscription(journal, {id: null, values});
  const sets = (await say(journal, 'bench press 3x8 60kg')).id;
  const taxi = (await say(journal, 'taxi £10')).id;
  setNow('2027-02-11T09:00');
  return {journal, fuel, sets, taxi, file: await receipt(journal, 'new')};
};

const ACTIONS = {
  'filing a payment': ({journal}) => say(journal, 'coffee 2 euros'),
  'filing a session': ({journal}) => say(journal, 'squat 5x5 80kg'),
  'answering with a new wallet': ({journal, taxi}) =>
    answerMoney(journal, {
      entryId: taxi,
      language: 'en',
      newWallet: {
        name: 'GBP',
        kind: 'cash',
        currency: 'GBP',
        rateToBase: '1.2',
      },
    }),
  'changing Money to Training': ({journal, fuel}) =>
    edit(journal, fuel, {category: 'training'}),
  'changing Training to Money': ({journal, sets}) =>
    edit(journal, sets, {category: 'money', amountCents: 500}),
  'replacing an attachment': ({journal, fuel, file}) =>
    edit(journal, fuel, {attachments: [file]}),
  'deleting a payment': ({journal, fuel}) =>
    deleteFiled(journal, {ref: {entryId: fuel}, kept: null}),
  'posting dues': ({journal}) => postDues(journal),
  'changing the base currency': ({journal}) =>
    changeBaseCurrency(journal, {currency: 'USD'}),
};

test.each(Object.keys(ACTIONS))(
  'whichever write fails in %s, the journal is as before and the user is told',
  async name => {
    const driver = failingDriver();
    const state = await livedIn(driver);
    const before = await contentsOf(state.journal);
    let failures = 0;
    for (; ; failures++) {
      driver.failWrite(failures);
      const problem = await attempt(state.journal, () => ACTIONS[name](state));
      driver.failWrite(Infinity);
      await expectSound(driver.execute);
      if (!problem) {
        break;
      }
      expect(problem).toEqual({
        reason: 'writeFailed',
        values: {detail: 'disk I/O error'},
      });
      expect(await contentsOf(state.journal)).toEqual(before);
    }
    expect(failures).toBeGreaterThan(3);
    expect(await contentsOf(state.journal)).not.toEqual(before);
  },
);

test('whichever write fails in a migration, the database is as before and opens next time', async () => {
  const driver = failingDriver();
  let failures = 0;
  for (; ; failures++) {
    driver.failWrite(failures);
    const journal = await openJournal(driver, null, 'en').catch(() => null);
    driver.failWrite(Infinity);
    if (journal) {
      break;
    }
    expect(await driver.execute('SELECT name FROM sqlite_schema')).toEqual([]);
    expect(await driver.execute('PRAGMA user_version')).toEqual([
      {user_version: 0},
    ]);
  }
  expect(failures).toBeGreaterThan(40);
  await expectSound(driver.execute);
});

test('a full disk is named, loses nothing, and is over once there is room', async () => {
  const {journal} = await livedIn(nodeDriver());
  const [{page_count}] = await journal.sql('PRAGMA page_count');
  await journal.sql(`PRAGMA max_page_count = ${page_count}`);
  const file = () =>
    say(journal, `Spent 5 euros on ${'a long story '.repeat(100)}`);
  let [before, problem] = [];
  for (let tries = 0; tries < 100 && !problem; tries++) {
    before = await contentsOf(journal);
    problem = await attempt(journal, file);
  }
  expect(problem.reason).toBe('diskFull');
  expect(await contentsOf(journal)).toEqual(before);
  await journal.sql('PRAGMA max_page_count = 1000000');
  expect(await attempt(journal, file)).toBeUndefined();
  await expectSound(journal.sql);
});
