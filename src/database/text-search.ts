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

/**
 * A query for the `seq` of every row that holds the typed text, and its one
 * parameter. The index knows runs of three characters; shorter ones need a scan.
 */
export const matching = (
  index: 'entry_search' | 'transaction_search',
  typed: string,
): {query: string; param: string} => {
  const needle = comparable(typed);
  const rows = `SELECT rowid FROM ${index} WHERE`;
  return [...needle].length < TRIGRAM
    ? {query: `${rows} instr(searchText, ?)`, param: needle}
    : {
        query: `${rows} ${index} MATCH ?`,
        param: `"${needle.replace(/"/g, '""')}"`,
      };
};
