import {type FileStore, newScratchPath} from '../../device/file-store';
import {type Archive, archiveOf} from '../../domain/backup/archive';
import {type ByteSource, pour, textOf} from '../../domain/backup/bytes';
import {type Pace, stage, stages, sumOf} from '../../domain/backup/pace';
import {readBackup} from '../../domain/backup/read-backup';
import type {Backup} from '../../domain/backup/shapes';
import {isZip, listZip, unpack} from '../../domain/backup/zip/read-zip';
import {MAX_BACKUP_BYTES} from '../../domain/limits';
import {Refusal} from '../../domain/refusal';
import type {Journal} from '../journal';
import {discardScratch, sourceOf} from './backup.files';
import {type Counts, countRecords} from './backup.reads';

/** A backup that has passed every check, and waits for the user's word. */
export interface Inspected {
  backup: Backup;
  /** What the journal holds now. */
  current: Counts;
  /** Where the zip was unpacked, in the scratch area. */
  folder: string;
  /** The paths there, by attachment id. */
  unpacked: Map<string, string>;
}

type Zip = Archive & {source: ByteSource};

/** By content, since a file may have been renamed on its way. */
const sortPicked = async (
  files: FileStore,
  paths: string[],
): Promise<{json?: ByteSource; zip?: Zip}> => {
  const picked: {json?: ByteSource; zip?: ByteSource} = {};
  for (const path of paths) {
    const source = await sourceOf(files, path);
    const kind = (await isZip(source)) ? 'zip' : 'json';
    if (picked[kind]) {
      throw new Refusal('backupTooManyFiles');
    }
    picked[kind] = source;
  }
  const {json, zip} = picked;
  if (json && json.size > MAX_BACKUP_BYTES) {
    throw new Refusal('backupTooLarge');
  }
  return {json, zip: zip && {...archiveOf(await listZip(zip)), source: zip}};
};

const readText = (
  json: ByteSource | undefined,
  zip: Zip | undefined,
  pace: Pace,
): Promise<string> =>
  textOf(sink => {
    if (json) {
      return pour(json, sink, pace);
    }
    if (!zip?.json) {
      throw new Refusal('zipWithoutBackup');
    }
    return unpack(zip.source, zip.json, sink, pace);
  });

const unpackFiles = async (
  files: FileStore,
  zip: Zip,
  {backup: {attachments}, folder, unpacked}: Inspected,
  pace: Pace,
): Promise<void> => {
  const next = stages(pace, sumOf(attachments.map(it => it.sizeBytes)));
  for (const {id, localUri, sizeBytes} of attachments) {
    const entry = zip.fileOf(localUri);
    const step = next(sizeBytes);
    if (entry) {
      // No name from the zip or the JSON is ever a path here.
      const path = `${folder}/${unpacked.size}`;
      await files.append(path, '');
      await unpack(zip.source, entry, piece => files.append(path, piece), step);
      unpacked.set(id, path);
    }
  }
};

/** Reads and checks the picked copies, which it then deletes. The journal is not touched. */
export const inspectBackup = async (
  journal: Journal,
  {paths, pace}: {paths: string[]; pace: Pace},
): Promise<Inspected> => {
  const {files} = journal;
  const folder = newScratchPath();
  try {
    const {json, zip} = await sortPicked(files, paths);
    const split = zip ? 0.4 : 1;
    const inspected: Inspected = {
      backup: await readBackup(
        await readText(json, zip, stage(pace, 0, split * 0.4)),
        stage(pace, split * 0.4, split),
      ),
      current: await journal.read(countRecords),
      folder,
      unpacked: new Map(),
    };
    if (zip) {
      await unpackFiles(files, zip, inspected, stage(pace, split, 1));
    }
    return inspected;
  } catch (error) {
    await discardScratch(files, [folder]);
    throw error;
  } finally {
    await discardScratch(files, paths);
  }
};
