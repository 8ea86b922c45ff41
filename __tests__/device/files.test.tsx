import type {FileStore} from '../../src/device/file-store';
import {files} from '../../src/device/files';
import {
  JOURNAL_FOLDER,
  prepareJournalFolder,
} from '../../src/device/journal-folder';
import {createTempFiles} from '../support/device-files';
import {disk, moveDocuments, wipeDisk} from '../support/device-fs';

const temp = createTempFiles();

beforeEach(async () => {
  wipeDisk();
  await temp.remove(['scratch', 'attachments']);
});
afterAll(temp.dispose);

describe.each<[string, FileStore]>([
  ['the phone', files],
  ['the temporary folder that other tests use', temp],
])('files on %s', (_name, store) => {
  const textOf = async (path: string): Promise<string> =>
    Buffer.from(await store.read(path, 0, 1000)).toString();

  it('appends text and bytes, creating the folders', async () => {
    await store.append('scratch/export/a.json', 'caffè ');
    await store.append(
      'scratch/export/a.json',
      Buffer.from('.€.').subarray(1, 4),
    );
    expect(await textOf('scratch/export/a.json')).toBe('caffè €');
    expect(await store.size('scratch/export/a.json')).toBe(10);
  });

  it.each([
    [1, 2, [1, 255]],
    [2, 10, [255, 3]],
    [4, 10, []],
    [9, 1, []],
    [1, 0, []],
  ])('reads from %d at most %d bytes', async (position, length, bytes) => {
    await store.append('scratch/a', Uint8Array.of(0, 1, 255, 3));
    expect([...(await store.read('scratch/a', position, length))]).toEqual(
      bytes,
    );
  });

  it('moves over an existing file', async () => {
    await store.append('scratch/new', 'new');
    await store.append('attachments/a.pdf', 'old');
    await store.move('scratch/new', 'attachments/a.pdf');
    expect(await textOf('attachments/a.pdf')).toBe('new');
    expect(await store.exists('scratch/new')).toBe(false);
  });

  it('keeps the target of a move whose source is missing', async () => {
    await store.append('attachments/a.pdf', 'old');
    await expect(
      store.move('scratch/no', 'attachments/a.pdf'),
    ).rejects.toBeDefined();
    expect(await textOf('attachments/a.pdf')).toBe('old');
  });

  it('lists and removes, whether or not anything is there', async () => {
    expect(await store.list('attachments')).toEqual([]);
    await store.append('attachments/a', 'a');
    await store.append('attachments/b', 'b');
    await store.remove(['attachments/missing', 'attachments/a']);
    expect(await store.list('attachments')).toEqual(['attachments/b']);
    await expect(store.size('attachments/a')).rejects.toBeDefined();
  });
});

describe("the journal's folder", () => {
  it('is kept out of iCloud at every launch', async () => {
    await prepareJournalFolder();
    disk.excludedFromBackup.clear();
    await prepareJournalFolder();
    expect([...disk.excludedFromBackup]).toEqual([JOURNAL_FOLDER]);
  });

  it('loses old exports at launch, and keeps attachments', async () => {
    await files.append('scratch/export/journal.json', '{}');
    await files.append('attachments/a.jpg', 'photo');
    await prepareJournalFolder();
    expect([...disk.files.keys()]).toEqual([
      `${JOURNAL_FOLDER}/attachments/a.jpg`,
    ]);
  });

  it('still gives a receipt after iOS has moved it', async () => {
    await files.append('attachments/a.jpg', 'photo');
    moveDocuments('/after update/Documents');
    expect(await files.size('attachments/a.jpg')).toBe(5);
    expect(await files.uri('attachments/a.jpg')).toBe(
      'file:///after%20update/Documents/journal/attachments/a.jpg',
    );
  });
});
