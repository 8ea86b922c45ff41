import {Buffer} from 'buffer';
import CRC32 from 'crc-32';

import {Refusal} from '../../refusal';
import {type ByteSink, type ByteSource, pour, restOf} from '../bytes';
import type {Pace} from '../pace';
import {quote} from '../quote';
import {inflating, unchanged} from './codec';
import {
  DEFLATED,
  DIRECTORY_END,
  DIRECTORY_HEADER,
  LOCAL_HEADER,
  STORED,
  ZIP64_COUNT,
  ZIP64_SIZE,
  type ZipEntry,
} from './layout';

const LONGEST_COMMENT = 0xffff;
const LARGEST_DIRECTORY = 16 * 1024 * 1024;

const expectIntact = (intact: boolean): void => {
  if (!intact) {
    throw new Refusal('zipDamaged');
  }
};

const partOf = (zip: ByteSource, start: number, size: number): ByteSource => {
  expectIntact(start + size <= zip.size);
  return {size, read: (position, length) => zip.read(start + position, length)};
};

const bytesAt = async (
  zip: ByteSource,
  start: number,
  size: number,
): Promise<Buffer> => Buffer.from(await partOf(zip, start, size).read(0, size));

export const isZip = async (file: ByteSource): Promise<boolean> =>
  file.size >= 4 &&
  [LOCAL_HEADER.signature, DIRECTORY_END.signature].includes(
    (await bytesAt(file, 0, 4)).readUInt32LE(0),
  );

/** The record that says where the directory is. Only a comment may follow it. */
const readDirectoryEnd = async (zip: ByteSource): Promise<Buffer> => {
  const size = Math.min(zip.size, DIRECTORY_END.size + LONGEST_COMMENT);
  const tail = await bytesAt(zip, zip.size - size, size);
  let at = size - DIRECTORY_END.size;
  while (at >= 0 && tail.readUInt32LE(at) !== DIRECTORY_END.signature) {
    at--;
  }
  expectIntact(at >= 0);
  return restOf(tail, at);
};

const entryAt = (header: Buffer): {entry: ZipEntry; length: number} => {
  expectIntact(
    header.length >= DIRECTORY_HEADER.size &&
      header.readUInt32LE(0) === DIRECTORY_HEADER.signature,
  );
  const nameEnd = DIRECTORY_HEADER.size + header.readUInt16LE(28);
  const entry: ZipEntry = {
    // Some Windows tools part folders with a backslash.
    name: header
      .toString('utf8', DIRECTORY_HEADER.size, nameEnd)
      .replace(/\\/g, '/'),
    method: header.readUInt16LE(10),
    crc: header.readInt32LE(16),
    packedSize: header.readUInt32LE(20),
    size: header.readUInt32LE(24),
    offset: header.readUInt32LE(42),
  };
  const encrypted = header.readUInt16LE(8) % 2 === 1;
  if (
    encrypted ||
    ![STORED, DEFLATED].includes(entry.method) ||
    [entry.size, entry.packedSize, entry.offset].includes(ZIP64_SIZE)
  ) {
    throw new Refusal('zipUnsupported');
  }
  const length = nameEnd + header.readUInt16LE(30) + header.readUInt16LE(32);
  return {entry, length};
};

export const listZip = async (zip: ByteSource): Promise<ZipEntry[]> => {
  const end = await readDirectoryEnd(zip);
  const count = end.readUInt16LE(10);
  const size = end.readUInt32LE(12);
  const start = end.readUInt32LE(16);
  if (count === ZIP64_COUNT || start === ZIP64_SIZE) {
    throw new Refusal('zipUnsupported');
  }
  expectIntact(size <= LARGEST_DIRECTORY);
  const directory = await bytesAt(zip, start, size);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < size; ) {
    const {entry, length} = entryAt(restOf(directory, at));
    entries.push(entry);
    at += length;
  }
  expectIntact(entries.length === count);
  return entries;
};

/** Pours an entry's content. It is known to be right only once this resolves. */
export const unpack = async (
  zip: ByteSource,
  {name, method, crc, packedSize, size, offset}: ZipEntry,
  sink: ByteSink,
  pace: Pace,
): Promise<void> => {
  const header = await bytesAt(zip, offset, LOCAL_HEADER.size);
  const nameSize = header.readUInt16LE(26);
  const nameStart = offset + LOCAL_HEADER.size;
  expectIntact(
    header.readUInt32LE(0) === LOCAL_HEADER.signature &&
      (method === DEFLATED || packedSize === size),
  );
  let seen = {crc: 0, size: 0};
  const counting: ByteSink = piece => {
    seen = {crc: CRC32.buf(piece, seen.crc), size: seen.size + piece.length};
    return sink(piece);
  };
  const codec =
    method === DEFLATED ? inflating(counting, size) : unchanged(counting);
  const start = nameStart + nameSize + header.readUInt16LE(28);
  await pour(partOf(zip, start, packedSize), codec.write, pace);
  await codec.end();
  if (seen.crc !== crc || seen.size !== size) {
    throw new Refusal('zipChecksum', {name: quote(name)});
  }
};
