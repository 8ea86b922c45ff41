import {monthOf} from '../../domain/calendar';
import {LANGUAGES} from '../../domain/language';
import {toBase} from '../../domain/money';
import {subcategoryName} from '../../domain/money-groups';
import type {Rate, Transaction} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';
import {searchText} from '../text-search';

export interface TransactionTable extends Table<Transaction> {
  /** Gives each transaction of a wallet a new rate, and the base amount that follows. */
  revalue(walletId: string, rateFor: (rate: Rate) => Rate): Promise<void>;
}

const REVALUED_AT_ONCE = 2000;

// Bound as text, since the drivers round integers past 2^53.
const baseCentsOf = (cents: number, rate: Rate): string =>
  String(toBase(cents, rate));

export const transactionRows = defineTable<Transaction>({
  name: 'transactions',
  columns: {
    id: 'plain',
    type: 'plain',
    amountCents: 'plain',
    walletId: 'plain',
    toWalletId: 'plain',
    toAmountCents: 'plain',
    categoryName: 'plain',
    subcategory: 'plain',
    date: 'plain',
    note: 'plain',
    entryId: 'plain',
    subscriptionId: 'plain',
    jobId: 'plain',
    rateToBase: 'plain',
  },
  derived: {
    month: ({date}) => monthOf(date),
    baseCents: ({amountCents, rateToBase}) =>
      baseCentsOf(amountCents, rateToBase),
    searchText: ({note, subcategory}) =>
      searchText(
        note,
        ...LANGUAGES.map(
          language => subcategory && subcategoryName(subcategory, language),
        ),
      ),
  },
});

export const transactionTable = (sql: Sql): TransactionTable => ({
  ...transactionRows(sql),
  revalue: async (walletId, rateFor) => {
    let after: number | undefined = 0;
    while (after !== undefined) {
      const batch: {seq: number; cents: number; rate: Rate}[] = await sql(
        `SELECT seq, amountCents cents, rateToBase rate FROM transactions NOT INDEXED
         WHERE seq > ? AND walletId = ? ORDER BY seq LIMIT ${REVALUED_AT_ONCE}`,
        [after, walletId],
      );
      const changes = batch.map(({seq, cents, rate}) => {
        const newRate = rateFor(rate);
        return [seq, newRate, baseCentsOf(cents, newRate)];
      });
      await sql(
        `UPDATE transactions SET rateToBase = value ->> 1, baseCents = value ->> 2
         FROM json_each(?) WHERE seq = value ->> 0`,
        [JSON.stringify(changes)],
      );
      after = batch[REVALUED_AT_ONCE - 1]?.seq;
    }
  },
});
