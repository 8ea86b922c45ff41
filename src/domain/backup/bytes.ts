import {Buffer} from 'buffer';

import {Refusal} from '../refusal';
import type {Pace} from './pace';

export interface ByteSource {
  size: number;
  read(position: number, length: number): Promise<Uint8Array>;
}

export type ByteSink = (piece: Uint8Array) => unknown;

const PIECE_BYTES = 256 * 1024;

/** Hands over every byte, a piece at a time. */
export const pour = async (
  source: ByteSource,
  sink: ByteSink,
  pace: Pace,
): Promise<void> => {
  for (let at = 0; at < source.size; at += PIECE_BYTES) {
    await pace(at / source.size);
    await sink(await source.read(at, Math.min(PIECE_BYTES, source.size - at)));
  }
};

/** On Hermes, `subarray` gives a bare Uint8Array, without a Buffer's methods. */
export const restOf = (bytes: Buffer, start: number): Buffer =>
  bytes.slice(start);

const isContinuation = (byte = 0): boolean => byte >= 0x80 && byte < 0xc0;

/** Reads as UTF-8 all that `fill` pours. */
export const textOf = async (
  fill: (sink: ByteSink) => Promise<void>,
): Promise<string> => {
  const parts: string[] = [];
  let held: Buffer = Buffer.alloc(0);
  await fill(piece => {
    const bytes = Buffer.concat([held, piece]);
    // The last character may go on in the next piece.
    let end = bytes.length - 1;
    while (end > 0 && isContinuation(bytes[end])) {
      end--;
    }
    const text = bytes.toString('utf8', 0, end);
    // Bytes that are not UTF-8 would turn into replacement marks in the user's words.
    if (text.includes('\ufffd') && Buffer.byteLength(text) !== end) {
      throw new Refusal('backupNotText');
    }
    parts.push(text);
    held = restOf(bytes, end);
  });
  return [...parts, held.toString()].join('');
};
