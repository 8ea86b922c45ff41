import type {Cents} from './money';
import type {TransactionType} from './records';

/** How Money's list is narrowed. A null subcategory means those that have none. */
export interface MoneyFilter {
  type?: TransactionType;
  walletId?: string;
  categoryName?: string;
  subcategory?: string | null;
}

/** The types that count in totals, which a transfer does not. */
export type Direction = Exclude<TransactionType, 'transfer'>;

/** In the base currency. */
export type Flow = Record<Direction, bigint>;

export const NO_FLOW: Flow = {income: 0n, expense: 0n};

export const balanceOf = ({income, expense}: Flow): bigint => income - expense;

export const sumOf = (amounts: Cents[]): bigint =>
  amounts.reduce<bigint>((sum, cents) => sum + BigInt(cents), 0n);

/** From 0 to 1. Only for drawing: no figure is worked out from it. */
export const shareOf = (part: bigint, whole: bigint): number =>
  whole === 0n ? 0 : Number(part) / Number(whole);

export const narrows = (filter: MoneyFilter): boolean =>
  Object.values(filter).some(value => value !== undefined);
