import type {Slice} from '../domain/paging';
import {Refusal} from '../domain/refusal';
import type {Sql, SqlValue} from './driver';

export interface Table<Item> {
  get(key: string | null): Promise<Item | null>;
  /** Refuses if the record has been deleted meanwhile. */
  need(key: string): Promise<Item>;
  getMany(keys: string[]): Promise<Item[]>;
  /** In the order of writing. Without a slice, only for tables that stay small. */
  list(slice?: Slice): Promise<Item[]>;
  count(): Promise<number>;
  /** Inserts or updates. */
  save(...items: Item[]): Promise<void>;
  saveAll(items: readonly Item[]): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** `select` takes the SQL after FROM, and stays within this layer. */
export type SqlTable<Item> = Table<Item> & {
  select(clauses: string, params?: SqlValue[]): Promise<Item[]>;
};

interface Definition<Item> {
  name: string;
  key?: keyof Item & string;
  /** Naming every field here makes a forgotten column a type error. */
  columns: Record<keyof Item & string, 'plain' | 'boolean' | 'json'>;
  /** Columns that only serve indexes, worked out on every save. */
  derived?: Record<string, (item: Item) => SqlValue>;
}

const ROWS_PER_STATEMENT = 250;

/** Matches any of a list, bound as one JSON parameter. */
export const ANY_OF = '(SELECT value FROM json_each(?))';

export const limitTo = ({limit, offset}: Slice): string =>
  `LIMIT ${Number(limit)} OFFSET ${Number(offset)}`;

export const defineTable = <Item extends object>({
  name,
  key = 'id' as keyof Item & string,
  columns,
  derived = {},
}: Definition<Item>): ((sql: Sql) => SqlTable<Item>) => {
  const fields = Object.keys(columns) as (keyof Item & string)[];
  const coded = fields.filter(field => columns[field] !== 'plain');
  const derivations = Object.values(derived);
  const stored = [...fields, ...Object.keys(derived)].map(it => `"${it}"`);
  const selection = fields.map(field => `${name}."${field}"`).join(', ');
  const placeholders = `(${stored.map(() => '?').join(',')})`;
  const updates = stored
    .filter(column => column !== `"${key}"`)
    .map(column => `${column} = excluded.${column}`);

  const encode = (item: Item, field: keyof Item & string): SqlValue => {
    const value = item[field];
    if (columns[field] === 'plain' || value === null) {
      return value as SqlValue;
    }
    return columns[field] === 'json' ? JSON.stringify(value) : Number(value);
  };

  const decode = (row: Record<string, unknown>): Item => {
    for (const field of coded) {
      row[field] =
        columns[field] === 'json'
          ? JSON.parse(String(row[field]))
          : row[field] === 1;
    }
    return row as Item;
  };

  return sql => {
    const select: SqlTable<Item>['select'] = async (clauses, params) =>
      (
        await sql<Record<string, unknown>>(
          `SELECT ${selection} FROM ${name} ${clauses}`,
          params,
        )
      ).map(decode);

    const get: Table<Item>['get'] = async value =>
      value === null
        ? null
        : (await select(`WHERE ${key} = ?`, [value]))[0] ?? null;

    const saveAll: Table<Item>['saveAll'] = async items => {
      for (let at = 0; at < items.length; at += ROWS_PER_STATEMENT) {
        const batch = items.slice(at, at + ROWS_PER_STATEMENT);
        const params: SqlValue[] = [];
        for (const item of batch) {
          fields.forEach(field => params.push(encode(item, field)));
          derivations.forEach(derive => params.push(derive(item)));
        }
        await sql(
          `INSERT INTO ${name} (${stored})
           VALUES ${batch.map(() => placeholders)}
           ON CONFLICT (${key}) DO UPDATE SET ${updates}`,
          params,
        );
      }
    };

    return {
      select,
      get,
      saveAll,
      need: async value => {
        const item = await get(value);
        if (!item) {
          throw new Refusal('gone');
        }
        return item;
      },
      getMany: async keys =>
        keys.length === 0
          ? []
          : select(`WHERE ${key} IN ${ANY_OF}`, [JSON.stringify(keys)]),
      list: slice => select(`ORDER BY seq ${slice ? limitTo(slice) : ''}`),
      count: async () =>
        (await sql<{n: number}>(`SELECT count(*) n FROM ${name}`))[0]?.n ?? 0,
      save: (...items) => saveAll(items),
      remove: async value => {
        await sql(`DELETE FROM ${name} WHERE ${key} = ?`, [value]);
      },
      clear: async () => {
        await sql(`DELETE FROM ${name}`);
      },
    };
  };
};
