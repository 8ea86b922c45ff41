import zlib, {type ZlibStream} from 'react-zlib-js';

import {Refusal} from '../../refusal';
import type {ByteSink} from '../bytes';

/** Takes bytes piece by piece, and hands on what they become. */
export interface Codec {
  write(piece: Uint8Array): Promise<void>;
  end(): Promise<void>;
}

// The library finishes each piece in one go, and one can inflate a thousandfold.
const FEED_BYTES = 64 * 1024;

const codecOf = (stream: ZlibStream, sink: ByteSink, most: number): Codec => {
  const made: Uint8Array[] = [];
  let madeBytes = 0;
  let state: 'open' | 'ended' | 'failed' = 'open';
  let wake = (): void => {};
  stream.on('data', chunk => {
    madeBytes += chunk.length;
    if (madeBytes <= most) {
      made.push(chunk);
    }
  });
  for (const [event, outcome] of [
    ['end', 'ended'],
    ['error', 'failed'],
  ] as const) {
    stream.on(event, () => {
      state = outcome;
      wake();
    });
  }

  const step = async (start: (done: () => void) => void): Promise<void> => {
    if (state === 'open') {
      await new Promise<void>(resolve => start((wake = resolve)));
    }
    if (state === 'failed' || madeBytes > most) {
      throw new Refusal('zipDamaged');
    }
    for (const chunk of made.splice(0)) {
      await sink(chunk);
    }
  };

  return {
    write: async piece => {
      for (let at = 0; at < piece.length; at += FEED_BYTES) {
        const feed = new Uint8Array(piece.subarray(at, at + FEED_BYTES));
        await step(done => stream.write(feed, done));
      }
    },
    end: () => step(() => stream.end()),
  };
};

export const deflating = (sink: ByteSink): Codec =>
  codecOf(zlib.createDeflateRaw({level: 1}), sink, Infinity);

/** Refuses to make more than `size` bytes, whatever the data says. */
export const inflating = (sink: ByteSink, size: number): Codec =>
  codecOf(zlib.createInflateRaw({chunkSize: 4 * FEED_BYTES}), sink, size);

export const unchanged = (sink: ByteSink): Codec => ({
  write: async piece => {
    await sink(piece);
  },
  end: async () => {},
});
