import {cpSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {FIRST_PAGE} from '../../src/domain/paging';
import {readBubbles} from '../../src/store/chat/chat.reads';
import {contentsOf, importInto} from '../backup/support';
import {createTempFiles} from '../support/device-files';
import {freshJournal, setNow} from '../support/journal';
import {nodeDriver} from '../support/node-driver';
import {expectSound} from '../support/soundness';

// What each release stored. These files never change; a later release adds a folder.
const FIXTURES = join(__dirname, '../fixtures');

describe.each(readdirSync(FIXTURES))('what release %s stored', release => {
  const file = name => readFileSync(join(FIXTURES, release, name));
  const records = JSON.parse(file('records.json'));
  const copy = createTempFiles();

  const expectWhole = async journal => {
    const {exercises, ...rest} = await contentsOf(journal);
    expect({
      ...rest,
      exercises: exercises.filter(({custom}) => custom),
    }).toMatchObject(records);
    await expectSound(journal.sql);
    const {rows} = await readBubbles(
      journal,
      {show: 'matches', search: 'caffe'},
      FIRST_PAGE,
    );
    expect(rows).toMatchObject([{draft: {amountCents: 120}}]);
    // 23.00 + 18.00 + 1.20 + 9.90
    expect(
      await journal.sql(
        "SELECT sum(baseCents) cents FROM transactions WHERE month = '2027-01' AND type = 'expense'",
      ),
    ).toEqual([{cents: 5210}]);
  };

  beforeEach(() => setNow('2027-01-11T12:00'));
  afterAll(() => copy.dispose());

  test('uses every table', () => {
    expect(
      Object.keys(records).filter(name => records[name].length === 0),
    ).toEqual([]);
  });

  test('opens whole as a database', async () => {
    cpSync(join(FIXTURES, release, 'journal'), copy.root, {recursive: true});
    const journal = await freshJournal(
      nodeDriver(join(copy.root, 'journal.sqlite')),
    );
    await expectWhole({...journal, files: copy});
  });

  test.each([[['backup.zip']], [['backup.json', 'backup.zip']]])(
    'imports whole from %p',
    async names => {
      const journal = await freshJournal();
      await importInto(journal, ...names.map(file));
      await expectWhole(journal);
    },
  );
});
