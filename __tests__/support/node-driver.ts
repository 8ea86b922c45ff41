import Database from 'better-sqlite3';

import type {SqlDriver, SqlValue} from '../../src/database/driver';

// As on the phone, a number that fits 32 bits is an INTEGER and any other a REAL.
const bound = (value: SqlValue): SqlValue | bigint =>
  Number.isInteger(value) && Math.abs(value as number) < 2 ** 31
    ? BigInt(value as number)
    : value;

/** Real SQLite on Node. Like the phone's driver, it prepares each statement anew. */
export const nodeDriver = (path = ':memory:'): SqlDriver => {
  const database = new Database(path);
  // SQLite's own default, which the app must change for itself.
  database.pragma('foreign_keys = OFF');
  return {
    execute: async <Row>(sql: string, params: SqlValue[] = []) => {
      try {
        const statement = database.prepare(sql);
        if (statement.reader) {
          return statement.all(params.map(bound)) as Row[];
        }
        statement.run(params.map(bound));
        return [];
      } catch (error) {
        // The addon's errors belong to whichever test file loaded it first.
        throw new Error((error as Error).message);
      }
    },
    close: async () => {
      database.close();
    },
  };
};
