import type {Pace} from '../../domain/backup/pace';
import type {Sql} from '../driver';
import {INDEX_ALL_TRANSACTIONS} from '../schema/money';

export interface BulkQueries {
  /**
   * Empties every table and runs `fill`, during which nothing can be searched.
   * `pace` is for the indexing that follows. Use it inside a write.
   */
  refill(fill: () => Promise<void>, pace: Pace): Promise<void>;
}

interface SchemaObject {
  type: string;
  name: string;
  definition: string;
}

// Less what SQLite and its search index keep for themselves.
const SCHEMA = `SELECT type, name, sql definition FROM sqlite_schema
  WHERE name NOT GLOB 'sqlite_*'
    AND name NOT IN (SELECT name FROM pragma_table_list WHERE type = 'shadow')
  ORDER BY rowid`;

const INDEX_ALL_TEXT = [
  "INSERT INTO entry_search (entry_search) VALUES ('rebuild')",
  INDEX_ALL_TRANSACTIONS,
];

/** In KiB. With the everyday cache, each index reads its table back from the disk. */
const ROOMY_CACHE = 96_000;

// Keeping the indexes current row by row takes twice as long as making them once, at the end.
const remake = async (
  sql: Sql,
  fill: () => Promise<void>,
  pace: Pace,
): Promise<void> => {
  const schema = await sql<SchemaObject>(SCHEMA);
  const tables = schema.filter(({type}) => type === 'table');
  const rest = schema.filter(({type}) => type !== 'table');
  for (const {name} of [...tables].reverse()) {
    await sql(`DROP TABLE ${name}`);
  }
  for (const {definition} of tables) {
    await sql(definition);
  }
  await fill();
  const indexing = [...rest.map(it => it.definition), ...INDEX_ALL_TEXT];
  for (const [done, statement] of indexing.entries()) {
    await pace(done / indexing.length);
    await sql(statement);
  }
};

export const bulkQueries = (sql: Sql): BulkQueries => ({
  refill: async (fill, pace) => {
    const [usual] = await sql<{cache_size: number}>('PRAGMA cache_size');
    await sql(`PRAGMA cache_size = -${ROOMY_CACHE}`);
    try {
      await remake(sql, fill, pace);
    } finally {
      await sql(`PRAGMA cache_size = ${usual?.cache_size}`);
    }
  },
});
