import {SCRATCH_FOLDER} from '../../src/device/file-store';
import {pacer} from '../../src/domain/backup/pace';
import {sweepFiles} from '../../src/store/attachments/attachments.effects';
import {exportBackup} from '../../src/store/backup/backup.export';
import {freshJournal, say} from '../support/journal';
import {nodeDriver} from '../support/node-driver';
import {
  addReceipt,
  bytesAt,
  contentsOf,
  exportFrom,
  filesOf,
  importInto,
  inspect,
  livedInJournal,
  restore,
} from './support';

/** A journal whose statements and file operations fail from a chosen one on. */
const breakable = async stayBroken => {
  const fault = {left: Infinity};
  const failing =
    work =>
    (...args) => {
      fault.left--;
      // A kill stops even the cleaning up, but SQLite rolls back at the next launch.
      const fails = stayBroken ? fault.left < 0 : fault.left === -1;
      return fails && args[0] !== 'ROLLBACK'
        ? Promise.reject(new Error('Fault'))
        : work(...args);
    };
  const driver = nodeDriver();
  const journal = await livedInJournal({
    ...driver,
    execute: failing(driver.execute),
  });
  const files = {...journal.files};
  for (const name of ['list', 'move', 'remove']) {
    files[name] = failing(files[name]);
  }
  return {journal: {...journal, files}, fault};
};

test.each([
  ['a failure', false],
  ['a kill', true],
])(
  '%s at any step of an import leaves one whole journal',
  async (_, stayBroken) => {
    const source = await freshJournal();
    await addReceipt(source, Buffer.from('first'));
    await addReceipt(source, Buffer.from('second'), 'image');
    const {zip} = await exportFrom(source);
    const {journal, fault} = await breakable(stayBroken);
    const [before, filesBefore] = [await contentsOf(journal), filesOf(journal)];
    let steps = 0;
    for (; ; steps++) {
      const inspected = await inspect(journal, zip);
      fault.left = steps;
      const failed = await restore(journal, inspected).then(
        () => false,
        () => true,
      );
      fault.left = Infinity;
      if (!failed) {
        break;
      }
      expect(await contentsOf(journal)).toEqual(before);
      if (stayBroken) {
        // As the next launch does.
        await sweepFiles(journal, {});
        await journal.files.remove([SCRATCH_FOLDER]);
      }
      expect(filesOf(journal)).toEqual(filesBefore);
    }
    expect(steps).toBeGreaterThan(40);
    expect(await contentsOf(journal)).toEqual(await contentsOf(source));
  },
);

test('an export is of one moment, and reports its progress in order', async () => {
  const journal = await livedInJournal();
  const before = await contentsOf(journal);
  const shares = [];
  const writes = [];
  const {paths} = await exportBackup(journal, async share => {
    shares.push(share);
    writes.push(say(journal, 'Spent 2 euros on coffee'));
    await new Promise(resolve => setTimeout(resolve));
  });
  await Promise.all(writes);
  const wiped = await freshJournal();
  await importInto(wiped, bytesAt(journal, paths[1]));
  expect(await contentsOf(wiped)).toEqual(before);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});

test('paced work lets other tasks run', async () => {
  const events = [];
  setTimeout(() => events.push('drawn'));
  await pacer(share => events.push(share))(0.5);
  expect(events).toEqual([0.5, 'drawn']);
});
