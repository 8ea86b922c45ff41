export const PAGE_SIZE = 40;

/** A list can have several parts, such as pinned notes and then the month's. */
export interface Cursor {
  part: number;
  offset: number;
}

export interface Slice {
  limit: number;
  offset: number;
}

export interface Page<Row> {
  rows: Row[];
  next: Cursor | null;
}

/** Far from the screen, a long list may keep only a row's key. */
export type RowOrKey<Row> = Row | string;

export const isKey = (row: unknown): row is string => typeof row === 'string';

export const FIRST_PAGE: Cursor = {part: 0, offset: 0};

/** Fills one page from the parts, in order. */
export const readPage = async <Row>(
  cursor: Cursor,
  ...parts: ((slice: Slice) => Promise<Row[]>)[]
): Promise<Page<Row>> => {
  const rows: Row[] = [];
  for (const [part, read] of [...parts.entries()].slice(cursor.part)) {
    const offset = part === cursor.part ? cursor.offset : 0;
    const limit = PAGE_SIZE - rows.length;
    rows.push(...(await read({limit, offset})));
    if (rows.length === PAGE_SIZE) {
      return {rows, next: {part, offset: offset + limit}};
    }
  }
  return {rows, next: null};
};
