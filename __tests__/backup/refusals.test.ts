import {truncateSync} from 'node:fs';
import {join} from 'node:path';

import {MAX_BACKUP_BYTES, MAX_BODY_LENGTH} from '../../src/domain/limits';
import {createTranslator} from '../../src/locales';
import {createFormat} from '../../src/locales/format';
import {exportBackup} from '../../src/store/backup/backup.export';
import {inspectBackup} from '../../src/store/backup/backup.inspect';
import {bareBackup, bareWith, receiptAt} from './bare-backup';
import {
  exportFrom,
  filesOf,
  livedInJournal,
  refusalOf,
  unpaced,
} from './support';

const JSON_TEXT = JSON.stringify(bareBackup());

const withValue = (table, field, value) =>
  bareWith(it => (it[table][0][field] = value));
const withPayment = fields =>
  bareWith(it => Object.assign(it.transactions[0], fields));

const messageOf = (problem, language) =>
  createFormat(createTranslator(language).t, language, '2027-01-11').problem(
    problem,
  );

test.each([
  ['is empty', ''],
  ['is empty', '\ufeff \r\n'],
  ['cut short', JSON_TEXT.slice(0, -1)],
  ['cut short', Buffer.from(JSON_TEXT.split('è')[0] + 'è').subarray(0, -1)],
  ['not JSON', 'date;amount\n2027-01-05;2'],
  ['UTF-8', Buffer.from(JSON_TEXT, 'latin1')],
  ['UTF-8', Buffer.from(`\ufeff${JSON_TEXT}`, 'utf16le')],
  ['names no version', 'null'],
  ['names no version', []],
  ['is version 2,', {...bareBackup(), version: 2}],
  ['is version "1",', {...bareBackup(), version: '1'}],
  ['jobs is missing', {...bareBackup(), jobs: undefined}],
  ['sets cannot be {}', {...bareBackup(), sets: {}}],
  ['sets[0] cannot be null', {...bareBackup(), sets: [null]}],
  ['entries[0].text is missing', withValue('entries', 'text', undefined)],
  [
    'entries[0].category cannot be "pets"',
    withValue('entries', 'category', 'pets'),
  ],
  [
    'wallets[0].rateToBase cannot be "0.0"',
    withValue('wallets', 'rateToBase', '0.0'),
  ],
  ['rateToBase cannot be "100001"', withPayment({rateToBase: '100001'})],
  ['amountCents cannot be "200"', withPayment({amountCents: '200'})],
  ['amountCents cannot be 2.5', withPayment({amountCents: 2.5})],
  ['amountCents cannot be 0', withPayment({amountCents: 0})],
  ['date cannot be "2027-02-30"', withPayment({date: '2027-02-30'})],
  ['toWalletId cannot be null', withPayment({type: 'transfer'})],
  [
    'toWalletId cannot be "dollars"',
    withPayment({type: 'transfer', toWalletId: 'dollars'}),
  ],
  [
    'toAmountCents is missing',
    withPayment({type: 'transfer', toWalletId: 'bank'}),
  ],
  ['limit of 99,999,999,999', withPayment({amountCents: 1e11})],
  ['limit of 100,000', withPayment({note: 'x'.repeat(MAX_BODY_LENGTH + 1)})],
  [
    'transactions[0].walletId points to "gone"',
    withPayment({walletId: 'gone'}),
  ],
  ['entries[0].jobId points to "gone"', withValue('entries', 'jobId', 'gone')],
  [
    'exerciseIds points to "gone"',
    withValue('routines', 'exerciseIds', ['gone']),
  ],
  [
    'entries[3].linkedId points to "gone"',
    bareWith(it => (it.entries[3].linkedId = 'gone')),
  ],
  [
    'attachmentsMeta[0].transactionId points to "gone"',
    {
      ...bareBackup(),
      attachmentsMeta: [{...receiptAt('a.pdf'), transactionId: 'gone'}],
    },
  ],
  [
    'profile.defaultWalletId points to "gone"',
    {...bareBackup(), profile: {baseCurrency: 'EUR', defaultWalletId: 'gone'}},
  ],
  ['"e2", which cannot be linked', withPayment({entryId: 'e2'})],
  [
    '"t1", which cannot be linked',
    bareWith(it => it.entries.push({...it.entries[0], id: 'e5'})),
  ],
  [
    'duplicate id: "e2" is used again at entries[1].id',
    withValue('entries', 'id', 'e2'),
  ],
])('a file is refused with “%s” and changes nothing', async (cause, file) => {
  const problem = await refusalOf(await livedInJournal(), file);
  expect(messageOf(problem, 'en')).toContain(cause);
  expect(messageOf(problem, 'it')).not.toMatch(/{{|errors\./);
});

test('two backups at once are refused', async () => {
  expect(await refusalOf(await livedInJournal(), JSON_TEXT, JSON_TEXT)).toEqual(
    {reason: 'backupTooManyFiles'},
  );
});

test('a JSON file past the limit is refused before it is read', async () => {
  const journal = await livedInJournal();
  await journal.files.append('picked', JSON_TEXT);
  truncateSync(join(journal.files.root, 'picked'), MAX_BACKUP_BYTES + 1);
  const pace = jest.fn(unpaced);
  await expect(
    inspectBackup(journal, {paths: ['picked'], pace}),
  ).rejects.toThrow('backupTooLarge');
  expect(pace).not.toHaveBeenCalled();
});

test('a journal that import would refuse as too large is not exported', async () => {
  const journal = await livedInJournal();
  const before = filesOf(journal);
  await journal.sql(
    `WITH RECURSIVE rows (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM rows WHERE n < 1100)
     INSERT INTO routines (id, name, exerciseIds) SELECT n, hex(zeroblob(50000)), '[]' FROM rows`,
  );
  await expect(exportBackup(journal, unpaced)).rejects.toThrow(
    'exportTooLarge',
  );
  expect(filesOf(journal)).toEqual(before);
});

test('files too large for one zip are left out, and the export says so', async () => {
  const journal = await livedInJournal();
  const files = {...journal.files, size: async () => 2 ** 30};
  const {json, ...outcome} = await exportFrom({...journal, files});
  expect(outcome).toMatchObject({zip: undefined, zipTooLarge: true});
  expect(JSON.parse(json).entries).toHaveLength(4);
});
