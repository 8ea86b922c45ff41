import {remembering} from '../../domain/memo';

/** A table holds whole numbers, in these parts of one. */
export const PARTS = 30;

/**
 * How far each sign leans toward each outcome, as log-odds. A row is a line: a sign's key and its
 * leanings, with zeros left blank. The rows are one sorted string, so that a table takes no time to load.
 */
export interface Table {
  outcomes: string[];
  rows: string;
}

/** In plain ASCII, which Hermes stores in half the room, and safe in a template literal. */
export const keyOf = (name: string): string =>
  `\n${name.replace(/[^ -~]|[$%\\`|]/g, char => `%${char.charCodeAt(0)}`)}|`;

/** Signs that always show together, such as a word, its stem and its roles. */
export interface Signs {
  names: string[];
  /** Where each table keeps their sum, and how many signs had that place before. */
  place: number;
  turn: number;
}

/** How many sums a table keeps: more than the signs of a day's typing. */
const KEPT = 2 ** 16;

let made = 0;

export const signsNamed = (names: string[]): Signs => {
  made += 1;
  return {names, place: made % KEPT, turn: Math.ceil(made / KEPT)};
};

export const rowOf = ({rows}: Table, name: string): string | undefined => {
  const key = keyOf(name);
  let [low, high] = [0, rows.length - 1];
  while (low < high) {
    const start = rows.lastIndexOf('\n', (low + high) / 2);
    const met = rows.slice(start, start + key.length);
    if (met > key) {
      high = start;
    } else {
      low = rows.indexOf('\n', start + 1);
      if (met === key) {
        return rows.slice(start + key.length, low);
      }
    }
  }
  return undefined;
};

export const knowsWord = (table: Table, word: string): boolean =>
  rowOf(table, `word:${word}`) !== undefined;

/** Makes the function that gives each outcome's log-odds, for the signs shown. */
export const weigherOf = (table: Table): ((shown: Signs[]) => number[]) => {
  const width = table.outcomes.length;
  const total = new Int32Array(width);
  // Each place holds a sum of leanings, then the turn of the signs that it is of.
  const kept = new Int16Array(KEPT * (width + 1));

  const cellsOf = remembering(
    (name: string) => rowOf(table, name)?.split(',').map(Number) ?? null,
  );

  const addUp = ({names, turn}: Signs, start: number): void => {
    kept.fill(0, start, start + width)[start + width] = turn;
    for (const name of names) {
      const cells = cellsOf(name);
      for (let at = 0; cells && at < cells.length; at += 1) {
        (kept[start + at] as number) += cells[at] as number;
      }
    }
  };

  return shown => {
    total.fill(0);
    for (const signs of shown) {
      const start = signs.place * (width + 1);
      if (kept[start + width] !== signs.turn) {
        addUp(signs, start);
      }
      for (let at = 0; at < width; at += 1) {
        (total[at] as number) += kept[start + at] as number;
      }
    }
    const odds: number[] = [];
    for (let at = 0; at < width; at += 1) {
      odds.push((total[at] as number) / PARTS);
    }
    return odds;
  };
};

export const placeOfHighest = (values: number[]): number => {
  let best = 0;
  for (let at = 1; at < values.length; at += 1) {
    best = (values[at] as number) > (values[best] as number) ? at : best;
  }
  return best;
};

export const probabilities = (odds: number[]): number[] => {
  const highest = odds[placeOfHighest(odds)] ?? 0;
  const shares: number[] = [];
  let total = 0;
  for (let at = 0; at < odds.length; at += 1) {
    shares.push(Math.exp((odds[at] as number) - highest));
    total += shares[at] as number;
  }
  for (let at = 0; at < shares.length; at += 1) {
    (shares[at] as number) /= total;
  }
  return shares;
};
