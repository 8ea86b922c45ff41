import {monthOf} from '../../domain/calendar';
import {LANGUAGES} from '../../domain/language';
import {toBase} from '../../domain/money';
import {subcategoryName} from '../../domain/money-groups';
import type {Transaction} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';
import {searchText} from '../text-search';

export type TransactionTable = Table<Transaction>;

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
    // Bound as text, since the drivers round integers past 2^53.
    baseCents: ({amountCents, rateToBase}) =>
      String(toBase(amountCents, rateToBase)),
    searchText: ({note, subcategory}) =>
      searchText(
        note,
        ...LANGUAGES.map(
          language => subcategory && subcategoryName(subcategory, language),
        ),
      ),
  },
});

export const transactionTable = (sql: Sql): TransactionTable =>
  transactionRows(sql);
