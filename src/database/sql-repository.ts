import {Refusal} from '../domain/refusal';
import type {SqlDriver} from './driver';
import {MIGRATIONS} from './migrations';
import type {Repository, Work} from './repository';
import {sqlTables} from './sql-tables';

const PRAGMAS = [
  'journal_mode = WAL',
  // What the user was told is saved must outlive a flat battery.
  'synchronous = FULL',
  'foreign_keys = ON',
  // Android gives SQLite no folder for temporary files.
  'temp_store = MEMORY',
  'cache_size = -16000',
  'journal_size_limit = 4000000',
];

const queuedRepository = (driver: SqlDriver): Repository => {
  const tables = sqlTables((sql, params) => driver.execute(sql, params));
  let last: Promise<unknown> = Promise.resolve();

  // The driver has one connection, so a read beside a write would see uncommitted rows.
  const enqueue = <Result>(work: Work<Result>): Promise<Result> => {
    const result = last.then(() => work(tables));
    last = result.catch(() => {});
    return result;
  };

  return {
    read: enqueue,
    write: work =>
      enqueue(async () => {
        await driver.execute('BEGIN IMMEDIATE');
        try {
          const result = await work(tables);
          await driver.execute('COMMIT');
          return result;
        } catch (error) {
          // After some errors, a full disk among them, SQLite has rolled back already.
          await driver.execute('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
    close: () => enqueue(() => driver.close()),
  };
};

/**
 * A phone kills an app without closing it. If each launch then wrote only once, the log would never start over.
 * On a full disk this fails, and can wait.
 */
const emptyLog = (driver: SqlDriver): Promise<unknown> =>
  driver.execute('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => {});

/** Migrates, and runs `prepare` in the same transaction. On failure the file is as it was. */
export const openRepository = async (
  driver: SqlDriver,
  prepare: Work<void>,
): Promise<Repository> => {
  try {
    // This is the only connection, and in the browser WAL works only in this mode.
    await driver.execute('PRAGMA locking_mode = EXCLUSIVE');
    const [header] = await driver.execute<{user_version: number}>(
      'PRAGMA user_version',
    );
    const version = header?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
      throw new Refusal('newerDatabase');
    }
    for (const pragma of PRAGMAS) {
      await driver.execute(`PRAGMA ${pragma}`);
    }
    const repository = queuedRepository(driver);
    await repository.write(async tables => {
      for (const statement of MIGRATIONS.slice(version).flat()) {
        await driver.execute(statement);
      }
      if (version < MIGRATIONS.length) {
        await driver.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
      }
      await prepare(tables);
    });
    await emptyLog(driver);
    return repository;
  } catch (error) {
    await driver.close();
    throw error;
  }
};
