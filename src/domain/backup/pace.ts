/** Long work awaits this between its pieces, with the share that is done, from 0 to 1. */
export type Pace = (share: number) => Promise<void>;

const BUSY_MS = 60;
const RECORDS_PER_PIECE = 500;

/** Reports progress and lets the screen draw, whenever the work has held it for a while. */
export const pacer = (onProgress: (share: number) => void): Pace => {
  let rested = -Infinity;
  return async share => {
    if (Math.abs(Date.now() - rested) >= BUSY_MS) {
      onProgress(share);
      await new Promise<void>(resolve => setTimeout(resolve));
      rested = Date.now();
    }
  };
};

/** The pace of one part of the work, which spans `from` to `to` of the whole. */
export const stage =
  (pace: Pace, from: number, to: number): Pace =>
  share =>
    pace(from + share * (to - from));

/** Gives each part in turn its stage, by its weight among `total`. */
export const stages = (
  pace: Pace,
  total: number,
): ((weight: number) => Pace) => {
  const whole = Math.max(total, 1);
  let done = 0;
  return weight => {
    done += weight;
    return stage(pace, (done - weight) / whole, done / whole);
  };
};

/** Goes through so many records, a range of them at a time. */
export const inPieces = async (
  count: number,
  pace: Pace,
  work: (start: number, end: number) => unknown,
): Promise<void> => {
  for (let start = 0; start < count; start += RECORDS_PER_PIECE) {
    await pace(start / count);
    await work(start, Math.min(count, start + RECORDS_PER_PIECE));
  }
};

export const sumOf = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0);
