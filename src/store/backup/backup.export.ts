import type {Tables} from '../../database/repository';
import {
  ATTACHMENTS_FOLDER,
  type FileStore,
  newScratchPath,
  nameOf,
} from '../../device/file-store';
import {MAX_READABLE_BYTES} from '../../device/picked-file';
import {type Pace, stage} from '../../domain/backup/pace';
import {writeBackup} from '../../domain/backup/write-backup';
import {
  fitsInZip,
  writeZip,
  type ZipItem,
} from '../../domain/backup/zip/write-zip';
import {today} from '../../domain/calendar';
import {MAX_BACKUP_BYTES} from '../../domain/limits';
import type {Attachment, Instant} from '../../domain/records';
import {Refusal} from '../../domain/refusal';
import type {Journal} from '../journal';
import {discardScratch, sourceOf} from './backup.files';
import {countRecords} from './backup.reads';

export interface Exported {
  /** The JSON, and the zip if there is one. */
  paths: string[];
  exportedAt: Instant;
  /** Attachments whose files are not on the phone. */
  missingFiles: number;
  /** There is no zip, as import could not read one so large. */
  zipTooLarge: boolean;
}

const exportRecords = async (
  tables: Tables,
  append: (bytes: Uint8Array) => Promise<void>,
  exportedAt: Instant,
  pace: Pace,
): Promise<void> => {
  let written = 0;
  await writeBackup(
    {
      exportedAt,
      profile: await tables.profile.get(),
      counts: await countRecords(tables),
      list: (name, slice) => tables[name].list(slice),
    },
    async text => {
      const bytes = new TextEncoder().encode(text);
      written += bytes.length;
      if (written > MAX_BACKUP_BYTES) {
        throw new Refusal('exportTooLarge');
      }
      await append(bytes);
    },
    pace,
  );
};

// Photos and PDFs are compressed already.
const storedItems = async (
  files: FileStore,
  attachments: Attachment[],
  pace: Pace,
): Promise<ZipItem[]> => {
  const present = new Set(await files.list(ATTACHMENTS_FOLDER));
  const items: ZipItem[] = [];
  for (const {localUri: name} of attachments) {
    await pace(0);
    if (present.has(name)) {
      items.push({name, source: await sourceOf(files, name), deflate: false});
    }
  }
  return items;
};

const exportTo = async (
  journal: Journal,
  stem: string,
  pace: Pace,
): Promise<Exported> => {
  const {files} = journal;
  const [json, zip] = [`${stem}.json`, `${stem}.zip`];
  const exportedAt = new Date().toISOString();
  // One read, so that no write comes between two tables.
  const {attachments, rest} = await journal.read(async tables => {
    const listed = await tables.attachments.list();
    const split = listed.length > 0 ? 0.3 : 1;
    const append = (bytes: Uint8Array) => files.append(json, bytes);
    await exportRecords(tables, append, exportedAt, stage(pace, 0, split));
    return {attachments: listed, rest: stage(pace, split, 1)};
  });

  const stored = await storedItems(files, attachments, rest);
  const items = [
    {name: nameOf(json), source: await sourceOf(files, json), deflate: true},
    ...stored,
  ];
  const zipTooLarge = !fitsInZip(items, MAX_READABLE_BYTES);
  const zipped = stored.length > 0 && !zipTooLarge;
  if (zipped) {
    await writeZip(items, piece => files.append(zip, piece), rest);
  }
  return {
    paths: zipped ? [json, zip] : [json],
    exportedAt,
    missingFiles: attachments.length - stored.length,
    zipTooLarge,
  };
};

/** Writes the backup in the scratch area, under the names that it is shared by. */
export const exportBackup = async (
  journal: Journal,
  pace: Pace,
): Promise<Exported> => {
  const folder = newScratchPath();
  try {
    return await exportTo(journal, `${folder}/life-journal-${today()}`, pace);
  } catch (error) {
    await discardScratch(journal.files, [folder]);
    throw error;
  }
};
