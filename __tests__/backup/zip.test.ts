import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {MAX_ATTACHMENT_BYTES, MAX_BACKUP_BYTES} from '../../src/domain/limits';
import {freshJournal, rowsOf} from '../support/journal';
import {bareBackup, receiptAt} from './bare-backup';
import {
  contentsOf,
  exportFrom,
  importInto,
  livedInJournal,
  RECEIPT,
  refusalOf,
} from './support';

const MAKE_ZIP = `
import io, json, sys, zipfile
files, method, streamed = json.load(sys.stdin)
out = sys.stdout.buffer if streamed else io.BytesIO()
with zipfile.ZipFile(out, "w", method) as archive:
    archive.comment = b"made by hand"
    for name, content in files.items():
        archive.writestr(name, bytes(content) if isinstance(content, int) else content)
if not streamed:
    sys.stdout.buffer.write(out.getvalue())`;

const READ_ZIP = `
import sys, zipfile
with zipfile.ZipFile(sys.argv[1]) as archive:
    for name in archive.namelist():
        sys.stdout.buffer.write(archive.read(name))`;

const [STORED, DEFLATED, BZIP2] = [0, 8, 12];

/** A zip by Python. A number stands for so many zero bytes. */
const zipOf = (files, method = DEFLATED, streamed = false) =>
  execFileSync('python3', ['-c', MAKE_ZIP], {
    input: JSON.stringify([files, method, streamed]),
  });

const jsonWith = localUri =>
  JSON.stringify({...bareBackup(), attachmentsMeta: [receiptAt(localUri)]});

const FILES = {
  'backup.json': jsonWith('attachments/a.pdf'),
  'attachments/a.pdf': String(RECEIPT),
};

/** Overwrites a field of the last entry in the directory. */
const withField = (zip, offset, value) => {
  zip.writeUInt32LE(value, zip.lastIndexOf('PK\x01\x02') + offset);
  return zip;
};

test('the app’s zip opens in unzip and in Python', async () => {
  const journal = await livedInJournal();
  const {json, zip} = await exportFrom(journal);
  const path = join(journal.files.root, 'backup.zip');
  writeFileSync(path, zip);
  const both = Buffer.concat([json, RECEIPT]);
  expect(execFileSync('unzip', ['-p', path])).toEqual(both);
  expect(execFileSync('python3', ['-c', READ_ZIP, path])).toEqual(both);
});

test.each([
  ['stored', () => [zipOf(FILES, STORED)]],
  ['deflated', () => [zipOf(FILES)]],
  [
    'streamed, with its sizes after the data',
    () => [zipOf(FILES, DEFLATED, true)],
  ],
  [
    'of a folder, as macOS makes it',
    () => [
      zipOf({
        'copy/': '',
        'copy/backup.json': FILES['backup.json'],
        '__MACOSX/copy/._backup.json': 4,
        'copy/other/a.pdf': 4,
        'copy/attachments/a.pdf': String(RECEIPT),
      }),
    ],
  ],
  [
    'of files alone, beside a JSON with absolute paths',
    () => [
      zipOf({'a.pdf': String(RECEIPT)}),
      jsonWith('file:///data/files/a.pdf'),
    ],
  ],
])('Python’s zip opens in the app: %s', async (_, picked) => {
  const journal = await freshJournal();
  expect(await importInto(journal, ...picked())).toEqual({missingFiles: 0});
  expect((await contentsOf(journal)).attachments).toMatchObject([
    {bytes: RECEIPT.toString('base64')},
  ]);
});

test.each([
  '../journal.sqlite',
  'journal.sqlite',
  `attachments/../${'a'.repeat(33)}.pdf`,
])('the localUri %s never becomes a path', async localUri => {
  const journal = await freshJournal();
  await importInto(journal, jsonWith(localUri));
  const [stored] = await rowsOf(journal, 'attachments');
  expect(stored.localUri).toMatch(/^attachments\/[\da-f-]{36}\.pdf$/);
});

test.each(['../evil', 'a/../../evil', '/etc/evil', 'C:evil', '..\\evil'])(
  'a zip with the path %s is refused',
  async name => {
    expect(
      await refusalOf(await livedInJournal(), zipOf({...FILES, [name]: 1})),
    ).toMatchObject({
      reason: 'zipUnsafePath',
      values: {name: expect.stringContaining('evil')},
    });
  },
);

test.each([
  [
    'a changed byte',
    {reason: 'zipChecksum', values: {name: '"attachments/a.pdf"'}},
    () => {
      const zip = zipOf(FILES, STORED);
      zip[zip.indexOf('%PDF')]++;
      return zip;
    },
  ],
  [
    'a wrong checksum',
    {reason: 'zipChecksum'},
    () => withField(zipOf(FILES), 16, 7),
  ],
  [
    'its end cut off',
    {reason: 'zipDamaged'},
    () => zipOf(FILES).subarray(0, -40),
  ],
  [
    'a file past the limit',
    {reason: 'zipEntryTooLarge', values: {name: '"big.pdf"', most: 20}},
    () => zipOf({...FILES, 'big.pdf': MAX_ATTACHMENT_BYTES + 1}),
  ],
  [
    'a JSON past the limit',
    {reason: 'zipEntryTooLarge', values: {most: 100}},
    () => withField(zipOf({'backup.json': 1}), 24, MAX_BACKUP_BYTES + 1),
  ],
  [
    'a file larger than it claims',
    {reason: 'zipDamaged'},
    () =>
      withField(
        zipOf({...FILES, 'attachments/a.pdf': MAX_ATTACHMENT_BYTES + 1}),
        24,
        10,
      ),
  ],
  [
    'another compression',
    {reason: 'zipUnsupported'},
    () => withField(zipOf(FILES), 10, BZIP2),
  ],
  [
    'a password',
    {reason: 'zipUnsupported'},
    () => withField(zipOf(FILES), 8, 1),
  ],
  ['no JSON', {reason: 'zipWithoutBackup'}, () => zipOf({})],
  [
    'two JSON files',
    {reason: 'backupTooManyFiles'},
    () => zipOf({...FILES, 'b.json': 1}),
  ],
])('a zip with %s is refused and changes nothing', async (_, problem, zip) => {
  expect(await refusalOf(await livedInJournal(), zip())).toMatchObject(problem);
});
