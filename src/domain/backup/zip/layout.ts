// The parts of PKWARE's zip format that a backup needs. Numbers are little-endian.

export const LOCAL_HEADER = {signature: 0x04034b50, size: 30};
export const DIRECTORY_HEADER = {signature: 0x02014b50, size: 46};
export const DIRECTORY_END = {signature: 0x06054b50, size: 22};

export const STORED = 0;
export const DEFLATED = 8;

/** In a count or a size, these mean "see the ZIP64 record", which is not read. */
export const ZIP64_COUNT = 0xffff;
export const ZIP64_SIZE = 0xffffffff;

export interface ZipEntry {
  name: string;
  method: number;
  /** Signed, as crc-32 gives it. */
  crc: number;
  packedSize: number;
  size: number;
  /** Of its local header. */
  offset: number;
}
