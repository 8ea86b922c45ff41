import type {Slice} from '../paging';
import type {Instant, Profile} from '../records';
import {BACKUP_VERSION, FILE_KEYS, TABLE_NAMES, type TableName} from './format';
import {inPieces, type Pace, stages, sumOf} from './pace';
import {SPARSE_ENTRY_FIELDS} from './shapes';

export interface Snapshot {
  exportedAt: Instant;
  profile: Profile;
  counts: Record<TableName, number>;
  list(table: TableName, slice: Slice): Promise<object[]>;
}

// Most entries have few details, and naming the rest would double the file.
const withoutBlanks = (entry: object): object =>
  Object.fromEntries(
    Object.entries(entry).filter(
      ([field, value]) =>
        (value !== null && value !== false) || !(field in SPARSE_ENTRY_FIELDS),
    ),
  );

const lineOf = (table: TableName, record: object): string =>
  `\n${JSON.stringify(table === 'entries' ? withoutBlanks(record) : record)}`;

/** Writes the JSON in pieces, one record a line. */
export const writeBackup = async (
  {exportedAt, profile, counts, list}: Snapshot,
  write: (text: string) => Promise<void>,
  pace: Pace,
): Promise<void> => {
  const header = JSON.stringify({version: BACKUP_VERSION, exportedAt, profile});
  await write(header.slice(0, -1));
  const next = stages(pace, sumOf(Object.values(counts)));
  for (const table of TABLE_NAMES) {
    await write(`,\n"${FILE_KEYS[table]}":[`);
    await inPieces(counts[table], next(counts[table]), async (offset, end) => {
      const records = await list(table, {offset, limit: end - offset});
      const lines = records.map(record => lineOf(table, record));
      await write((offset > 0 ? ',' : '') + lines.join(','));
    });
    await write(']');
  }
  await write('}\n');
};
