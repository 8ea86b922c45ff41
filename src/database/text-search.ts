import {fold} from '../domain/text';

const TRIGRAM = 3;

const comparable = (text: string): string =>
  fold(text)
    .replace(/[\s\0]+/g, ' ')
    .trim();

/** What is indexed for a record. No search spans two parts, as none holds a line break. */
export const searchText = (...parts: (string | null)[]): string =>
  [...new Set(parts.filter(Boolean))]
    .map(part => comparable(part ?? ''))
    .join('\n');

/** Where each index's texts are scanned. FTS5's own content table is read faster than the virtual one. */
const TEXTS = {
  entry_search: 'entry_search',
  transaction_search:
    '(SELECT id rowid, c0 searchText FROM transaction_search_content)',
};

type Index = keyof typeof TEXTS;

// The index knows runs of three characters; shorter ones need a scan.
const isShort = (typed: string): boolean =>
  [...comparable(typed)].length < TRIGRAM;

/** A query for the `seq` of every row that holds the typed text, and its one parameter. */
export const matching = (
  index: Index,
  typed: string,
): {query: string; param: string} => {
  const needle = comparable(typed);
  return isShort(typed)
    ? {
        query: `SELECT rowid FROM ${TEXTS[index]} WHERE instr(searchText, ?)`,
        param: needle,
      }
    : {
        query: `SELECT rowid FROM ${index} WHERE ${index} MATCH ?`,
        param: `"${needle.replace(/"/g, '""')}"`,
      };
};

/** The same as a condition, for a query that walks an index in order and stops at a full page. */
export const holding = (
  index: Index,
  typed: string,
): {condition: string; param: string} => {
  const {query, param} = matching(index, typed);
  // A scan reads only the rows walked past. The plus keeps SQLite from starting with the matches.
  return {
    condition: isShort(typed)
      ? `EXISTS (${query} AND rowid = seq)`
      : `+seq IN (${query})`,
    param,
  };
};
