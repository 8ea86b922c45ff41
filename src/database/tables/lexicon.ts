import type {LearnedWord} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';

export interface LexiconTable extends Table<LearnedWord> {
  /** Every learned word or phrase that may bear on this folded sentence. */
  within(sentence: string): Promise<LearnedWord[]>;
}

const wordRows = defineTable<LearnedWord>({
  name: 'lexicon',
  key: 'word',
  columns: {
    word: 'plain',
    category: 'plain',
    categoryName: 'plain',
    subcategory: 'plain',
    uses: 'plain',
    lastUsed: 'plain',
  },
});

export const lexiconTable = (sql: Sql): LexiconTable => {
  const rows = wordRows(sql);
  return {
    ...rows,
    within: sentence => rows.select('WHERE instr(?, word)', [sentence]),
  };
};
