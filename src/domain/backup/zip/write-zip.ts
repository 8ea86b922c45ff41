import {Buffer} from 'buffer';
import CRC32 from 'crc-32';

import {type ByteSink, type ByteSource, pour} from '../bytes';
import {type Pace, stage, stages, sumOf} from '../pace';
import {deflating, unchanged} from './codec';
import {
  DEFLATED,
  DIRECTORY_END,
  DIRECTORY_HEADER,
  LOCAL_HEADER,
  STORED,
  ZIP64_COUNT,
  type ZipEntry,
} from './layout';

export interface ZipItem {
  name: string;
  source: ByteSource;
  deflate: boolean;
}

const ZIP_VERSION = 20;
const UTF8_NAMES = 0x800;

type Field = [bytes: 2 | 4, value: number];

const bytesOf = (...fields: Field[]): Buffer =>
  Buffer.concat(
    fields.map(([size, value]) => {
      const bytes = Buffer.alloc(size);
      bytes.writeUIntLE(value < 0 ? value + 2 ** 32 : value, 0, size);
      return bytes;
    }),
  );

/** What the local header and the directory both say of an entry. */
const description = (entry: ZipEntry, at: Date): Field[] => [
  [2, ZIP_VERSION],
  [2, UTF8_NAMES],
  [2, entry.method],
  // MS-DOS time and date, which has the years from 1980 to 2107.
  [2, at.getHours() * 2048 + at.getMinutes() * 32],
  [
    2,
    (Math.max(0, at.getFullYear() - 1980) % 128) * 512 +
      (at.getMonth() + 1) * 32 +
      at.getDate(),
  ],
  [4, entry.crc],
  [4, entry.packedSize],
  [4, entry.size],
  [2, Buffer.byteLength(entry.name)],
  [2, 0],
];

const localHeader = (entry: ZipEntry, at: Date): Buffer =>
  Buffer.concat([
    bytesOf([4, LOCAL_HEADER.signature], ...description(entry, at)),
    Buffer.from(entry.name),
  ]);

const directoryHeader = (entry: ZipEntry, at: Date): Buffer =>
  Buffer.concat([
    bytesOf([4, DIRECTORY_HEADER.signature], [2, ZIP_VERSION]),
    bytesOf(...description(entry, at)),
    // No comment, disk number or attributes.
    Buffer.alloc(10),
    bytesOf([4, entry.offset]),
    Buffer.from(entry.name),
  ]);

/** Whether a zip of these stays within so many bytes, even with nothing deflated. */
export const fitsInZip = (items: ZipItem[], most: number): boolean => {
  const headers = LOCAL_HEADER.size + DIRECTORY_HEADER.size;
  const sizes = items.map(
    ({name, source}) => headers + 2 * Buffer.byteLength(name) + source.size,
  );
  return (
    items.length < ZIP64_COUNT && sumOf(sizes) + DIRECTORY_END.size <= most
  );
};

// A header comes before its data and holds its checksum, so one entry at a time is in memory.
const pack = async (
  {name, source, deflate}: ZipItem,
  offset: number,
  pace: Pace,
): Promise<{entry: ZipEntry; pieces: Uint8Array[]}> => {
  const pieces: Uint8Array[] = [];
  const codec = (deflate ? deflating : unchanged)(piece => pieces.push(piece));
  let crc = 0;
  const checking: ByteSink = piece => {
    crc = CRC32.buf(piece, crc);
    return codec.write(piece);
  };
  await pour(source, checking, pace);
  await codec.end();
  const method = deflate ? DEFLATED : STORED;
  const packedSize = sumOf(pieces.map(({length}) => length));
  return {
    entry: {name, method, crc, packedSize, size: source.size, offset},
    pieces,
  };
};

export const writeZip = async (
  items: ZipItem[],
  sink: ByteSink,
  pace: Pace,
): Promise<void> => {
  const now = new Date();
  const directory: Buffer[] = [];
  let offset = 0;
  const write = async (pieces: Uint8Array[], step: Pace): Promise<void> => {
    for (const [done, piece] of pieces.entries()) {
      await step(done / pieces.length);
      await sink(piece);
      offset += piece.length;
    }
  };

  const next = stages(pace, sumOf(items.map(({source}) => source.size)));
  for (const item of items) {
    const step = next(item.source.size);
    const {entry, pieces} = await pack(item, offset, stage(step, 0, 0.7));
    directory.push(directoryHeader(entry, now));
    await write([localHeader(entry, now), ...pieces], stage(step, 0.7, 1));
  }
  const listing = Buffer.concat(directory);
  const end = bytesOf(
    [4, DIRECTORY_END.signature],
    [4, 0],
    [2, items.length],
    [2, items.length],
    [4, listing.length],
    [4, offset],
    [2, 0],
  );
  await write([listing, end], next(0));
};
