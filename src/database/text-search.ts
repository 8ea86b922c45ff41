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

type Index = 'entry_search' | 'transaction_search';

// The index knows runs of three characters; shorter ones need a scan.
const isShort = (typed: string): boolean =>
  [...comparable(typed)].length < TRIGRAM;

/** A query for the `seq` of every row that holds the typed text, and its one parameter. */
export const matching = (
  index: Index,
  typed: string,
): {query: string; param: string} => {
  const needle = comparable(typed);
  const rows = `SELECT rowid FROM ${index} WHERE`;
  return isShort(typed)
    ? {query: `${rows} instr(searchText, ?)`, param: needle}
    : {
        query: `${rows} ${index} MATCH ?`,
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
