import {type Day, type Month, monthOf} from '../../domain/calendar';
import type {Direction, Flow} from '../../domain/money-figures';
import type {Usage} from '../../domain/money-usage';
import type {Sql} from '../driver';

export interface Part<Name> {
  name: Name;
  cents: bigint;
}

/** Every sum here is read from an index alone. Parts come largest first. */
export interface MoneyTotalQueries {
  /** A month's flow, from its first day to this one. */
  flowUntil(day: Day): Promise<Flow>;
  /** In the order given. */
  flows(months: Month[]): Promise<(Flow & {month: Month})[]>;
  groups(month: Month, direction: Direction): Promise<Part<string>[]>;
  subcategories(month: Month, group: string): Promise<Part<string | null>[]>;
  usage(): Promise<Usage[]>;
}

const TOTAL = 'CAST(coalesce(sum(baseCents), 0) AS TEXT)';

// A sum for each type is a range of the index, which is quicker than grouping.
const flowWhere = (condition: string): string =>
  ['income', 'expense']
    .map(
      type => `(SELECT ${TOTAL} FROM transactions INDEXED BY transactions_by_month
        WHERE ${condition} AND type = '${type}') ${type}`,
    )
    .join();

export type FlowRow = Record<Direction, string>;

export const flowOf = (row: FlowRow | undefined): Flow => ({
  income: BigInt(row?.income ?? 0),
  expense: BigInt(row?.expense ?? 0),
});

export const moneyTotalQueries = (sql: Sql): MoneyTotalQueries => {
  const parts = async <Name>(
    column: string,
    condition: string,
    params: string[],
  ): Promise<Part<Name>[]> => {
    const rows = await sql<{name: Name; cents: string}>(
      `SELECT ${column} name, ${TOTAL} cents FROM transactions INDEXED BY transactions_by_month
       WHERE month = ? AND ${condition} GROUP BY 1 ORDER BY sum(baseCents) DESC, 1`,
      params,
    );
    return rows.map(({name, cents}) => ({name, cents: BigInt(cents)}));
  };

  return {
    flowUntil: async day => {
      const [row] = await sql<FlowRow>(
        `SELECT ${flowWhere('month = ? AND date <= ?')}`,
        [monthOf(day), day, monthOf(day), day],
      );
      return flowOf(row);
    },
    flows: async months => {
      const rows = await sql<FlowRow & {month: Month}>(
        `SELECT value month, ${flowWhere(
          'month = value',
        )} FROM json_each(?) ORDER BY key`,
        [JSON.stringify(months)],
      );
      return rows.map(row => ({month: row.month, ...flowOf(row)}));
    },
    groups: (month, direction) =>
      parts('categoryName', 'type = ?', [month, direction]),
    subcategories: (month, group) =>
      parts('subcategory', "type = 'expense' AND categoryName = ?", [
        month,
        group,
      ]),
    usage: () =>
      sql(
        'SELECT type, categoryName, subcategory, count(*) uses FROM transactions GROUP BY 1, 2, 3',
      ),
  };
};
