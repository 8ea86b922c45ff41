import {copyFileSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {FIRST_PAGE, PAGE_SIZE, readPage} from '../../src/domain/paging';
import {readBubbles} from '../../src/store/chat/chat.reads';
import {openJournal} from '../../src/store/journal/journal.effects';
import {createTempFiles} from '../support/device-files';
import {addByForm, freshJournal, rowsOf, say} from '../support/journal';
import {nodeDriver} from '../support/node-driver';

describe('opening a file', () => {
  let files;
  let path;
  const open = () => openJournal(nodeDriver(path), files, 'it');
  beforeEach(() => {
    files = createTempFiles();
    path = join(files.root, 'journal.sqlite');
  });
  afterEach(() => files.dispose());

  test('a fresh install has one euro wallet, and keeps it', async () => {
    await (await open()).close();
    const journal = await open();
    expect(await rowsOf(journal, 'wallets')).toMatchObject([
      {name: 'Principale', currency: 'EUR', rateToBase: '1'},
    ]);
    expect((await rowsOf(journal, 'exercises')).length).toBeGreaterThan(60);
    await journal.close();
  });

  test('the log stays short when every launch writes once and is killed', async () => {
    const logSizes = [];
    for (let launch = 1; launch <= 12; launch++) {
      const journal = await open();
      await say(journal, `coffee ${launch} euros`);
      expect(await rowsOf(journal, 'transactions')).toHaveLength(launch);
      logSizes.push(statSync(`${path}-wal`).size);
      // What a kill leaves behind is the two files as they are now.
      const killed = join(files.root, `killed-${launch}.sqlite`);
      copyFileSync(path, killed);
      copyFileSync(`${path}-wal`, `${killed}-wal`);
      await journal.close();
      path = killed;
    }
    expect(logSizes[11]).toBeLessThan(2 * logSizes[1]);
  });

  test("a newer version's database is refused and left untouched", async () => {
    await (await open()).close();
    const newer = nodeDriver(path);
    await newer.execute('PRAGMA user_version = 999');
    await newer.close();
    const before = readFileSync(path);
    await expect(open()).rejects.toMatchObject({
      problem: {reason: 'newerDatabase'},
    });
    expect(readFileSync(path).equals(before)).toBe(true);
  });

  test('a damaged database is refused and left untouched', async () => {
    const garbage = 'not a database '.repeat(500);
    writeFileSync(path, garbage);
    await expect(open()).rejects.toThrow('not a database');
    expect(readFileSync(path, 'utf8')).toBe(garbage);
  });
});

test('foreign keys are enforced', async () => {
  const journal = await freshJournal();
  await say(journal, 'Spent 23 euros on fuel');
  await expect(
    journal.write(tables => tables.wallets.remove(journal.mainWalletId)),
  ).rejects.toThrow('FOREIGN KEY');
});

test('a read never sees a write that is then rolled back', async () => {
  const journal = await freshJournal();
  const [wallet] = await rowsOf(journal, 'wallets');
  const failing = journal.write(async tables => {
    await tables.wallets.save({...wallet, name: 'Half-way'});
    await new Promise(resolve => setTimeout(resolve, 10));
    throw new Error('no');
  });
  const seen = rowsOf(journal, 'wallets');
  await expect(failing).rejects.toThrow('no');
  expect(await seen).toEqual([wallet]);
});

test('pages run through every part with no row lost or repeated', async () => {
  const parts = [PAGE_SIZE, 0, 3, PAGE_SIZE * 2].map((length, part) =>
    Array.from({length}, (_, index) => `${part}.${index}`),
  );
  const readers = parts.map(
    rows =>
      async ({limit, offset}) =>
        rows.slice(offset, offset + limit),
  );
  const seen = [];
  for (let cursor = FIRST_PAGE; cursor; ) {
    const page = await readPage(cursor, ...readers);
    seen.push(...page.rows);
    cursor = page.next;
  }
  expect(seen).toEqual(parts.flat());
});

test.each([
  ['CAFFE', ['Caffè con Zoë']],
  ['zoe', ['Caffè con Zoë']],
  ['è c', ['Caffè con Zoë']],
  ['%', ['100% "cotton"; DROP TABLE entries']],
  ['"cotton"', ['100% "cotton"; DROP TABLE entries']],
  ['_', []],
  ['cotton OR caffe', []],
  ['😊', ['good\n  day 😊']],
  ['good day', ['good\n  day 😊']],
])('searching for %p takes it as plain text', async (search, found) => {
  const journal = await freshJournal();
  for (const text of [
    'Caffè con Zoë',
    '100% "cotton"; DROP TABLE entries',
    'good\n  day 😊',
  ]) {
    await addByForm(journal, 'note', {text});
  }
  const {rows} = await readBubbles(
    journal,
    {show: 'matches', search},
    FIRST_PAGE,
  );
  expect(rows.map(({entry}) => entry.text)).toEqual(found);
});
