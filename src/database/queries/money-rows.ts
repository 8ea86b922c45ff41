import {type Day, firstDayOf, type Month} from '../../domain/calendar';
import type {Direction, Flow, MoneyFilter} from '../../domain/money-figures';
import type {Slice} from '../../domain/paging';
import type {Transaction} from '../../domain/records';
import type {Sql, SqlValue} from '../driver';
import {limitTo} from '../table';
import {transactionRows} from '../tables/transactions';
import {holding, matching} from '../text-search';
import {flowOf, type FlowRow} from './money-totals';

export interface MonthScope {
  month: Month;
  filter: MoneyFilter;
}

export interface Matches {
  cents: bigint;
  count: number;
  first: Day | null;
}

/** Transactions come latest day first, and within a day latest written first. */
export interface MoneyRowQueries {
  inMonth(scope: MonthScope, slice: Slice): Promise<Transaction[]>;
  countInMonth(month: Month): Promise<number>;
  /** Days with nothing but transfers are left out. */
  dayFlows(scope: MonthScope): Promise<Map<Day, Flow>>;
  search(typed: string, slice: Slice): Promise<Transaction[]>;
  matches(typed: string): Promise<Record<Direction, Matches>>;
}

const LATEST_FIRST = 'ORDER BY date DESC, seq DESC';

const only = (type: Direction): string => `FILTER (WHERE type = '${type}')`;

const FLOW = (['income', 'expense'] as const)
  .map(
    type => `CAST(coalesce(sum(baseCents) ${only(type)}, 0) AS TEXT) ${type}`,
  )
  .join();

// Left to itself, SQLite would walk a wallet's or a type's whole history.
const within = ({month, filter}: MonthScope): [string, SqlValue[]] => {
  const conditions = ['date BETWEEN ? AND ?'];
  const params: SqlValue[] = [firstDayOf(month), `${month}-31`];
  for (const column of ['type', 'categoryName', 'subcategory'] as const) {
    const value = filter[column];
    if (value !== undefined) {
      conditions.push(`${column} IS ?`);
      params.push(value);
    }
  }
  if (filter.walletId !== undefined) {
    conditions.push('? IN (walletId, toWalletId)');
    params.push(filter.walletId);
  }
  return [
    `INDEXED BY transactions_by_day WHERE ${conditions.join(' AND ')}`,
    params,
  ];
};

// Walking back through the days stops at a full page, where sorting would read every match.
const found = (typed: string): [string, SqlValue[]] => {
  const {condition, param} = holding('transaction_search', typed);
  return [`INDEXED BY transactions_by_day WHERE ${condition}`, [param]];
};

type MatchRow = FlowRow &
  Record<`${Direction}Count`, number> &
  Record<`${Direction}First`, Day | null>;

export const moneyRowQueries = (sql: Sql): MoneyRowQueries => {
  const page = (
    [clauses, params]: [string, SqlValue[]],
    slice: Slice,
  ): Promise<Transaction[]> =>
    transactionRows(sql).select(
      `${clauses} ${LATEST_FIRST} ${limitTo(slice)}`,
      params,
    );

  return {
    inMonth: (scope, slice) => page(within(scope), slice),
    search: (typed, slice) => page(found(typed), slice),
    countInMonth: async month => {
      const [row] = await sql<{n: number}>(
        'SELECT count(*) n FROM transactions WHERE month = ?',
        [month],
      );
      return row?.n ?? 0;
    },
    dayFlows: async scope => {
      const [clauses, params] = within(scope);
      const rows = await sql<FlowRow & {date: Day}>(
        `SELECT date, ${FLOW} FROM transactions ${clauses} AND type <> 'transfer' GROUP BY date`,
        params,
      );
      return new Map(rows.map(row => [row.date, flowOf(row)]));
    },
    matches: async typed => {
      const {query, param} = matching('transaction_search', typed);
      const [row] = await sql<MatchRow>(
        `SELECT ${FLOW},
           count(*) ${only('income')} incomeCount, min(date) ${only(
          'income',
        )} incomeFirst,
           count(*) ${only('expense')} expenseCount, min(date) ${only(
          'expense',
        )} expenseFirst
         FROM (${query}) hit
         CROSS JOIN transactions INDEXED BY transactions_found ON seq = hit.rowid`,
        [param],
      );
      const of = (direction: Direction): Matches => ({
        cents: flowOf(row)[direction],
        count: row?.[`${direction}Count`] ?? 0,
        first: row?.[`${direction}First`] ?? null,
      });
      return {income: of('income'), expense: of('expense')};
    },
  };
};
