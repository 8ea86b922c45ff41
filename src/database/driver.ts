export type SqlValue = string | number | null;

/** One statement a call, with positional parameters. */
export interface SqlDriver {
  execute<Row = unknown>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The driver as the tables see it, inside the repository's queue. */
export type Sql = SqlDriver['execute'];
