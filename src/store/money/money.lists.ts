import type {MonthScope} from '../../database/queries/money-rows';
import type {Tables} from '../../database/repository';
import {type Day, lastDayOf, monthOf} from '../../domain/calendar';
import {balanceOf, type Flow, narrows, sumOf} from '../../domain/money-figures';
import {
  type Cursor,
  type Page,
  readPage,
  type Slice,
} from '../../domain/paging';
import type {Entry, Transaction} from '../../domain/records';
import type {Journal} from '../journal';

interface Movement {
  transaction: Transaction;
  attached: boolean;
  /** Of the whole day, whichever pages it spans. Null in a search, or with only transfers. */
  dayBalance: bigint | null;
}

export type MoneyRow = Movement | {bill: Entry};

const movementsOf = async (
  tables: Tables,
  transactions: Transaction[],
  dayFlows?: Map<Day, Flow>,
): Promise<Movement[]> => {
  const attachments = await tables.attachments.ofTransactions(
    transactions.map(({id}) => id),
  );
  return transactions.map(transaction => {
    const flow = dayFlows?.get(transaction.date);
    return {
      transaction,
      attached: attachments.some(it => it.transactionId === transaction.id),
      dayBalance: flow ? balanceOf(flow) : null,
    };
  });
};

const found = async (
  tables: Tables,
  search: string,
  slice: Slice,
): Promise<Movement[]> =>
  movementsOf(tables, await tables.money.search(search, slice));

export const readSearchRows = (
  journal: Journal,
  search: string,
  cursor: Cursor,
): Promise<Page<MoneyRow>> =>
  journal.read(tables =>
    readPage(cursor, slice => found(tables, search, slice)),
  );

export interface MoneyScope extends MonthScope {
  /** When not empty, it stands in for the month and the filter. */
  search: string;
  today: Day;
}

/** Unpaid bills belong to no month, so they head the current one. */
export const readMoneyRows = (
  journal: Journal,
  {search, today, ...scope}: MoneyScope,
  cursor: Cursor,
): Promise<Page<MoneyRow>> =>
  journal.read(tables => {
    const {money} = tables;
    const bills = async (slice: Slice): Promise<MoneyRow[]> =>
      (await money.bills(search, slice)).map(bill => ({bill}));
    const month = async (slice: Slice): Promise<MoneyRow[]> =>
      movementsOf(
        tables,
        await money.inMonth(scope, slice),
        await money.dayFlows(scope),
      );
    if (search) {
      return readPage(cursor, bills, slice => found(tables, search, slice));
    }
    return !narrows(scope.filter) && scope.month === monthOf(today)
      ? readPage(cursor, bills, month)
      : readPage(cursor, month);
  });

export interface MoneySummary {
  /** Of the transactions that pass the filter. */
  flow: Flow;
  /** The categories that the month has, to filter by. */
  groups: string[];
}

export const readMoneySummary = (
  journal: Journal,
  scope: MonthScope,
): Promise<MoneySummary> =>
  journal.read(async ({money}) => {
    const days = [...(await money.dayFlows(scope)).values()];
    const groups = [
      ...(await money.groups(scope.month, 'expense')),
      ...(await money.groups(scope.month, 'income')),
    ];
    return {
      flow: {
        income: sumOf(days.map(({income}) => income)),
        expense: sumOf(days.map(({expense}) => expense)),
      },
      groups: [...new Set(groups.map(({name}) => name))],
    };
  });

export const readMoneyTile = (
  journal: Journal,
  today: Day,
): Promise<{count: number; spent: bigint}> =>
  journal.read(async ({money}) => {
    const month = monthOf(today);
    return {
      count: (await money.countInMonth(month)) + (await money.countBills()),
      spent: (await money.flowUntil(lastDayOf(month))).expense,
    };
  });
