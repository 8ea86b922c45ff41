import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {newScratchPath} from '../../src/device/file-store';
import {baseCurrencyOf} from '../../src/domain/backup/defaults';
import {TABLE_NAMES} from '../../src/domain/backup/format';
import {exportBackup} from '../../src/store/backup/backup.export';
import {inspectBackup} from '../../src/store/backup/backup.inspect';
import {restoreBackup} from '../../src/store/backup/backup.restore';
import {keepPickedFile} from '../../src/store/attachments/attachments.effects';
import {addByForm, freshJournal, rowsOf, say} from '../support/journal';

export const unpaced = async () => {};

export const bytesAt = (journal, path) =>
  readFileSync(join(journal.files.root, path));

/** The bytes of the JSON, and of the zip if there is one. */
export const exportFrom = async journal => {
  const {paths, ...outcome} = await exportBackup(journal, unpaced);
  const [json, zip] = paths.map(path => bytesAt(journal, path));
  await journal.files.remove(['scratch']);
  return {json, zip, ...outcome};
};

/** Each picked file is given as bytes, as text, or as what its JSON should say. */
export const inspect = async (journal, ...picked) => {
  const paths = picked.map(newScratchPath);
  for (const [index, file] of picked.entries()) {
    const raw = typeof file === 'string' || ArrayBuffer.isView(file);
    await journal.files.append(paths[index], raw ? file : JSON.stringify(file));
  }
  return inspectBackup(journal, {paths, pace: unpaced});
};

export const restore = (
  journal,
  inspected,
  baseCurrency = baseCurrencyOf(inspected.backup),
) =>
  restoreBackup(journal, {
    inspected,
    baseCurrency,
    language: 'en',
    pace: unpaced,
  });

export const importInto = async (journal, ...picked) =>
  restore(journal, await inspect(journal, ...picked));

/** Every record, and the bytes of each attachment in place of its path. */
export const contentsOf = async journal => {
  const contents = {profile: await journal.read(it => it.profile.get())};
  for (const table of TABLE_NAMES) {
    contents[table] = await rowsOf(journal, table);
  }
  contents.attachments = contents.attachments.map(({localUri, ...rest}) => ({
    ...rest,
    bytes: bytesAt(journal, localUri).toString('base64'),
  }));
  return contents;
};

export const filesOf = journal =>
  readdirSync(journal.files.root, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(({name}) => name)
    .sort();

export const addReceipt = async (journal, bytes, kind = 'pdf') => {
  const path = newScratchPath();
  await journal.files.append(path, bytes);
  const file = await keepPickedFile(journal, {
    kind,
    path,
    name: 'ricevuta è.pdf',
    sizeBytes: bytes.length,
  });
  await addByForm(journal, 'money', {amountCents: 990, attachments: [file]});
  return file;
};

export const RECEIPT = Buffer.from('%PDF-1.4 a receipt '.repeat(20));

/** A few entries and a receipt, written as a user would. */
export const livedInJournal = async (...driver) => {
  const journal = await freshJournal(...driver);
  await say(journal, 'Spent 23 euros on fuel');
  await say(journal, 'bench press 3x8 at 60 kg');
  await say(journal, 'blue');
  await addReceipt(journal, RECEIPT);
  return journal;
};

/** Expects a refusal that leaves every record and file as it was, and gives its problem. */
export const refusalOf = async (journal, ...picked) => {
  const before = [await contentsOf(journal), filesOf(journal)];
  const error = await importInto(journal, ...picked).then(
    () => new Error('It was imported.'),
    thrown => thrown,
  );
  expect([await contentsOf(journal), filesOf(journal)]).toEqual(before);
  return error.problem ?? error;
};
