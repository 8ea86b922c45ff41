import {baseCurrencyOf, possibleBases} from '../../src/domain/backup/defaults';
import {dayOf} from '../../src/domain/calendar';
import {BUILT_IN_EXERCISES} from '../../src/domain/catalogue';
import {readTrainingTotals} from '../../src/store/training/training.reads';
import {freshJournal, rowsOf, setNow} from '../support/journal';
import {bareBackup, bareWith} from './bare-backup';
import {contentsOf, importInto, inspect, restore} from './support';

const imported = async picked => {
  const journal = await freshJournal();
  await importInto(journal, picked);
  return contentsOf(journal);
};

test('a file with only the specification’s keys gets the rest by default', async () => {
  const contents = await imported(bareBackup());
  const writtenOn = dayOf(new Date('2027-01-05T12:00:00.000Z'));
  expect(contents).toMatchObject({
    profile: {baseCurrency: 'EUR', defaultWalletId: 'bank'},
    entries: [
      {origin: 'chat', writtenOn, question: null, pinned: false},
      {linkedId: 'w1'},
      {status: 'pending', question: 'category'},
      {targetKind: null, progress: null},
    ],
    transactions: [{rateToBase: '0.925'}],
    sessions: [{note: 'leg day'}],
    sets: [{exerciseId: 'bench-press', weightKg: 62.5}],
    jobs: [{currency: 'EUR', doneOn: dayOf(new Date(bareBackup().exportedAt))}],
    lexicon: [{word: 'caffe', categoryName: 'food'}],
    exercises: BUILT_IN_EXERCISES,
    timers: [],
  });
});

test.each([
  ['a byte-order mark', json => `\ufeff${json}`],
  [
    'CRLF and indentation',
    json => JSON.stringify(JSON.parse(json), null, '\t').replace(/\n/g, '\r\n'),
  ],
  ['unknown keys', json => json.replace(/{/g, '{"colour":[1],')],
  ['escaped letters', json => json.replace(/è/g, '\\u00e8')],
  [
    'nulls left out',
    json => JSON.stringify(JSON.parse(json), (_, it) => it ?? undefined),
  ],
  [
    'padded rates',
    json => json.replace('"1"', '"1.00"').replace('0.925', '0.92500000000001'),
  ],
  [
    'links on the entries only',
    json => json.replace(/"entryId":"e\d"/g, '"entryId":null'),
  ],
  [
    'links on the records only',
    json => json.replace(/"linkedId":"\w+"/g, '"linkedId":null'),
  ],
])('with %s it imports the same', async (_, resave) => {
  expect(await imported(resave(JSON.stringify(bareBackup())))).toEqual(
    await imported(bareBackup()),
  );
});

test.each([
  ['2027-01-31T00:00:00.000Z', '2027-01-31'],
  ['2027-01-31T23:50:00-08:00', '2027-01-31'],
  ['2027-02-01T00:10:00', '2027-02-01'],
  [new Date('2027-01-31T23:50').toISOString(), '2027-01-31'],
  [new Date('2027-02-01T00:10').toISOString(), '2027-02-01'],
])('the date %s is the day %s', async (date, day) => {
  const {transactions} = await imported(
    bareWith(it => (it.transactions[0].date = date)),
  );
  expect(transactions[0].date).toBe(day);
});

test('entries are put in the order of writing, unless the file is the app’s own', async () => {
  const backup = bareWith(
    it => (it.entries[0].createdAt = '2027-01-05T11:30:00-01:00'),
  );
  const order = async file => (await imported(file)).entries.map(({id}) => id);
  const profile = {baseCurrency: 'EUR', defaultWalletId: 'bank'};
  expect(await order(backup)).toEqual(['e2', 'e3', 'e4', 'e1']);
  expect(await order({...backup, profile})).toEqual(['e1', 'e2', 'e3', 'e4']);
});

test('with no wallet at rate 1, the base currency is the user’s to tell', async () => {
  const journal = await freshJournal();
  const inspected = await inspect(
    journal,
    bareWith(it => it.wallets.pop()),
  );
  expect(baseCurrencyOf(inspected.backup)).toBeNull();
  expect(possibleBases(inspected.backup).slice(0, 2)).toEqual(['EUR', 'GBP']);
  await restore(journal, inspected, 'GBP');
  expect(await contentsOf(journal)).toMatchObject({
    profile: {baseCurrency: 'GBP', defaultWalletId: 'dollars'},
    jobs: [{currency: 'GBP'}],
  });
});

test('a backup with no wallets gets the wallet of a fresh install', async () => {
  const {wallets, profile} = await imported({
    ...bareBackup(),
    wallets: [],
    transactions: [],
    entries: [],
    sessions: [],
    sets: [],
  });
  expect(wallets).toMatchObject([
    {id: profile.defaultWalletId, currency: 'EUR'},
  ]);
});

test('subscriptions catch up once they are imported', async () => {
  setNow('2027-03-11T09:00');
  const journal = await freshJournal();
  const subscription = {
    id: 'music',
    name: 'Music',
    amountCents: 999,
    walletId: 'bank',
    subcategory: 'streaming',
    frequency: 'monthly',
    startDate: '2027-01-11',
    nextDue: '2027-02-11',
    active: true,
  };
  await importInto(journal, {...bareBackup(), subscriptions: [subscription]});
  expect((await rowsOf(journal, 'transactions')).map(({date}) => date)).toEqual(
    ['2027-01-05', '2027-02-11', '2027-03-11'],
  );
});

test('a Training entry with no session is given one, unless it is pending', async () => {
  const journal = await freshJournal();
  const run = {category: 'training', date: '2026-12-30', distanceM: 5000};
  await importInto(
    journal,
    bareWith(({entries}) => {
      Object.assign(entries[2], run);
      Object.assign(entries[3], run, {text: 'ran 5k'});
    }),
  );
  const {entries, sessions} = await contentsOf(journal);
  expect(sessions).toMatchObject([
    {id: entries[3].linkedId, entryId: 'e4', note: 'ran 5k'},
    {id: 'w1'},
  ]);
  expect(await readTrainingTotals(journal, '2026-12')).toMatchObject({
    sessions: 1,
    distanceM: 5000,
  });
});
