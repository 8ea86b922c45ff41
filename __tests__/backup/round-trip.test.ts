import {randomBytes} from 'node:crypto';

import fc from 'fast-check';

import {TABLE_NAMES} from '../../src/domain/backup/format';
import {HEADER_SHAPE, SHAPES} from '../../src/domain/backup/shapes';
import {MAX_BODY_LENGTH} from '../../src/domain/limits';
import {addByForm, freshJournal, rowsOf, say} from '../support/journal';
import {anyJournal, fillJournal} from './any-journal';
import {
  addReceipt,
  bytesAt,
  contentsOf,
  exportFrom,
  filesOf,
  importInto,
  livedInJournal,
  RECEIPT,
} from './support';

/** Worked out again on every save, so a backup need not hold them. */
const DERIVED = ['seq', 'searchText', 'day', 'month', 'baseCents'];

const storedTables = async ({sql}) =>
  (
    await sql(
      "SELECT name FROM pragma_table_list WHERE schema = 'main' AND type = 'table'",
    )
  )
    .map(({name}) => name)
    .filter(name => !name.startsWith('sqlite_'));

/** Straight from SQLite, so that a table or column unknown to the backup shows. */
const dumpOf = async journal => {
  const dump = {};
  for (const table of await storedTables(journal)) {
    dump[table] = await journal.sql(`SELECT * FROM ${table}`);
  }
  dump.files = dump.attachments.map(it => bytesAt(journal, it.localUri));
  return dump;
};

test('the backup has every table and column of the database', async () => {
  const journal = await freshJournal();
  const stored = {};
  for (const table of await storedTables(journal)) {
    stored[table] = (await journal.sql(`PRAGMA table_info(${table})`))
      .map(({name}) => name)
      .filter(name => !DERIVED.includes(name))
      .sort();
  }
  const shapes = {
    ...SHAPES,
    profile: HEADER_SHAPE.shape.profile.unwrap().unwrap(),
  };
  expect(stored).toEqual(
    Object.fromEntries(
      [...TABLE_NAMES, 'profile'].map(table => [
        table,
        Object.keys(shapes[table].shape).sort(),
      ]),
    ),
  );
});

test('export, wipe and import give back every table and every file', () =>
  fc.assert(
    fc.asyncProperty(anyJournal, fc.boolean(), async (drawn, zipAlone) => {
      const journal = await freshJournal();
      await fillJournal(journal, drawn);
      const {json, zip} = await exportFrom(journal);
      const wiped = await freshJournal();
      await importInto(wiped, ...(zipAlone ? [zip] : [zip, json]));
      expect(await dumpOf(wiped)).toEqual(await dumpOf(journal));
    }),
    {seed: 6, numRuns: 40},
  ));

test('an import replaces all, and leaves the schema and the search whole', async () => {
  const source = await freshJournal();
  await say(source, 'Spent 4 euros on caffè');
  const journal = await livedInJournal();
  const schema = 'SELECT type, name, sql FROM sqlite_schema ORDER BY name';
  await importInto(journal, (await exportFrom(source)).json);
  expect(await dumpOf(journal)).toEqual(await dumpOf(source));
  expect(await journal.sql(schema)).toEqual(await source.sql(schema));
  expect(filesOf(journal)).toEqual([]);

  await say(journal, 'Spent 5 euros on caffè');
  for (const index of ['entry_search', 'transaction_search']) {
    const find = word => journal.sql(`SELECT rowid FROM ${index}(?)`, [word]);
    expect(await find('caffe')).toEqual([{rowid: 1}, {rowid: 2}]);
    expect(await find('fuel')).toEqual([]);
  }
});

test('files and text that span many pieces come back whole', async () => {
  const journal = await freshJournal();
  await addReceipt(journal, randomBytes(700_000), 'image');
  await addReceipt(journal, Buffer.alloc(0));
  for (const unit of ['€', 'a😀', 'é😀']) {
    const text = unit.repeat(MAX_BODY_LENGTH / unit.length);
    await addByForm(journal, 'note', {text});
  }
  const {json, zip} = await exportFrom(journal);
  for (const picked of [[zip], [json, zip]]) {
    const wiped = await freshJournal();
    await importInto(wiped, ...picked);
    expect(await contentsOf(wiped)).toEqual(await contentsOf(journal));
  }
});

test('the JSON alone restores the records and counts the missing files', async () => {
  const journal = await livedInJournal();
  const {json} = await exportFrom(journal);
  const wiped = await freshJournal();
  expect(await importInto(wiped, json)).toEqual({missingFiles: 1});
  expect(await rowsOf(wiped, 'attachments')).toEqual(
    await rowsOf(journal, 'attachments'),
  );
  expect(await exportFrom(wiped)).toMatchObject({
    zip: undefined,
    missingFiles: 1,
  });
});

test.each(['json', 'zip'])(
  'its own %s, imported over a journal, leaves it one copy of each file',
  async part => {
    const journal = await livedInJournal();
    const exported = await exportFrom(journal);
    await addReceipt(journal, Buffer.from('a later one'));
    expect(await importInto(journal, exported[part])).toEqual({
      missingFiles: 0,
    });
    const [{localUri}] = await rowsOf(journal, 'attachments');
    expect(bytesAt(journal, localUri)).toEqual(RECEIPT);
    expect(filesOf(journal)).toHaveLength(1);
  },
);
