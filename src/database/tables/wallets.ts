import type {Wallet} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';

export type WalletTable = Table<Wallet>;

export const walletTable: (sql: Sql) => WalletTable = defineTable<Wallet>({
  name: 'wallets',
  columns: {
    id: 'plain',
    name: 'plain',
    kind: 'plain',
    currency: 'plain',
    openingCents: 'plain',
    rateToBase: 'plain',
    archived: 'boolean',
  },
});
