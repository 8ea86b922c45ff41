import type {Part} from '../../database/queries/money-totals';
import {
  type Day,
  firstDayOf,
  lastDayOf,
  type Month,
  monthOf,
  monthsBetween,
  shiftDay,
  shiftMonth,
} from '../../domain/calendar';
import {duesUntil} from '../../domain/dues';
import {divideHalfEven, toBase} from '../../domain/money';
import {
  balanceOf,
  type Direction,
  type Flow,
  NO_FLOW,
  sumOf,
} from '../../domain/money-figures';
import type {Usage} from '../../domain/money-usage';
import type {Entry, Subscription} from '../../domain/records';
import type {Journal} from '../journal';
import {withWallets} from '../subscriptions/subscriptions.reads';

export interface Overview {
  month: Month;
  flow: Flow;
  /** Since the month before. */
  change: Flow;
  /** A day of the month before: the last one counted, if this is the current month. */
  comparedWith: Day;
  groups: Part<string>[];
  /** Without even a transfer. */
  empty: boolean;
}

/** The current month is not over, so it and the one before are compared up to the same day. */
export const readOverview = (
  journal: Journal,
  {month, today}: {month: Month; today: Day},
): Promise<Overview> =>
  journal.read(async ({money}) => {
    const running = month === monthOf(today);
    const comparedWith = shiftDay(
      running ? today : firstDayOf(month),
      -1,
      'months',
    );
    const [last = NO_FLOW, flow = NO_FLOW] = await money.flows([
      monthOf(comparedWith),
      month,
    ]);
    const [before, after] = running
      ? [await money.flowUntil(comparedWith), await money.flowUntil(today)]
      : [last, flow];
    const groups = await money.groups(month, 'expense');
    return {
      month,
      flow: {income: flow.income, expense: flow.expense},
      change: {
        income: after.income - before.income,
        expense: after.expense - before.expense,
      },
      comparedWith,
      groups,
      empty: groups.length === 0 && (await money.countInMonth(month)) === 0,
    };
  });

export const readSubcategories = (
  journal: Journal,
  {month, group}: {month: Month; group: string},
): Promise<Part<string | null>[]> =>
  journal.read(({money}) => money.subcategories(month, group));

export type MonthFlow = Flow & {month: Month};

/** So many months, oldest first, ending with `last`. */
export const readTrend = (
  journal: Journal,
  {last, span}: {last: Month; span: number},
): Promise<MonthFlow[]> =>
  journal.read(({money}) =>
    money.flows(
      Array.from({length: span}, (_, at) => shiftMonth(last, at + 1 - span)),
    ),
  );

export interface Due {
  day: Day;
  subscription: Subscription;
  currency: string;
  baseCents: bigint;
}

export interface Forecast {
  /** What is expected to be left at the end of the month. */
  remainder: bigint;
  dues: Due[];
  /** The nearest few. They are not in the remainder. */
  bills: Entry[];
  billCount: number;
}

const BILLS_SHOWN = 5;

export const readForecast = (journal: Journal, today: Day): Promise<Forecast> =>
  journal.read(async tables => {
    const last = lastDayOf(monthOf(today));
    const [flow, subscriptions, bills, billCount] = await Promise.all([
      tables.money.flowUntil(last),
      withWallets(tables),
      tables.money.bills('', {limit: BILLS_SHOWN, offset: 0}),
      tables.money.countBills(),
    ]);
    const dues = subscriptions
      .flatMap(({subscription, wallet: {currency, rateToBase}}) =>
        duesUntil(subscription, last).dues.map(day => ({
          day,
          subscription,
          currency,
          baseCents: toBase(subscription.amountCents, rateToBase),
        })),
      )
      .filter(({day}) => day > today)
      .sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day));
    const remainder = balanceOf(flow) - sumOf(dues.map(due => due.baseCents));
    return {remainder, dues, bills, billCount};
  });

export interface SearchFigures {
  /** What the total, count and average are of. */
  direction: Direction;
  total: bigint;
  count: number;
  monthlyAverage: bigint;
  /** Income that matched beside spending. */
  otherIncome: {cents: bigint; count: number} | null;
}

export const readSearchFigures = (
  journal: Journal,
  {search, today}: {search: string; today: Day},
): Promise<SearchFigures> =>
  journal.read(async ({money}) => {
    const {income, expense} = await money.matches(search);
    const onlyIncome = expense.count === 0 && income.count > 0;
    const {cents, count, first} = onlyIncome ? income : expense;
    const months = monthsBetween(monthOf(first ?? today), monthOf(today)) + 1;
    return {
      direction: onlyIncome ? 'income' : 'expense',
      total: cents,
      count,
      monthlyAverage: divideHalfEven(cents, BigInt(Math.max(1, months))),
      otherIncome: income.count > 0 && !onlyIncome ? income : null,
    };
  });

export const readUsage = (journal: Journal): Promise<Usage[]> =>
  journal.read(({money}) => money.usage());
