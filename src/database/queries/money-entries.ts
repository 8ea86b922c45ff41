import type {Slice} from '../../domain/paging';
import type {Entry} from '../../domain/records';
import type {Sql} from '../driver';
import {limitTo} from '../table';
import {entryRows} from '../tables/entries';
import {holding} from '../text-search';

/** Amounts that are kept on entries, with no transaction behind them. */
export interface MoneyEntryQueries {
  /** Nearest deadline first. An empty search finds them all. */
  bills(search: string, slice: Slice): Promise<Entry[]>;
  countBills(): Promise<number>;
  /** Names the currency of amounts that have none, and so are shown in the base. */
  nameCurrency(currency: string): Promise<void>;
}

// With neither amount nor deadline there is nothing to pay.
const BILLS = `INDEXED BY entries_unpaid
  WHERE category = 'money' AND status = 'confirmed' AND linkedId IS NULL
  AND (deadline IS NOT NULL OR amountCents IS NOT NULL)`;

export const moneyEntryQueries = (sql: Sql): MoneyEntryQueries => ({
  bills: (search, slice) => {
    const {condition, param} = holding('entry_search', search);
    return entryRows(sql).select(
      `${BILLS} ${search && `AND ${condition}`}
       ORDER BY deadline NULLS LAST, seq ${limitTo(slice)}`,
      search ? [param] : [],
    );
  },
  countBills: async () => {
    const [row] = await sql<{n: number}>(
      `SELECT count(*) n FROM entries ${BILLS}`,
    );
    return row?.n ?? 0;
  },
  nameCurrency: async currency => {
    await sql(
      `UPDATE entries SET currency = ?
       WHERE currency IS NULL AND amountCents IS NOT NULL
       AND (category <> 'money' OR linkedId IS NULL)`,
      [currency],
    );
  },
});
