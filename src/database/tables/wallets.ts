import type {Wallet} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';

export interface WalletTable extends Table<Wallet> {
  /** By id, each in its own currency. */
  balances(): Promise<Map<string, bigint>>;
  /** What has amounts in the wallet's currency. */
  uses(id: string): Promise<WalletUses>;
}

export interface WalletUses {
  transactions: boolean;
  subscriptions: boolean;
  activeSubscriptions: number;
}

const walletRows = defineTable<Wallet>({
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

const own = (type: string): string =>
  `(SELECT coalesce(sum(amountCents), 0) FROM transactions
    WHERE walletId = wallets.id AND type = '${type}')`;

const BALANCES = `SELECT id, CAST(
    openingCents + ${own('income')} - ${own('expense')} - ${own('transfer')} + (
      SELECT coalesce(sum(coalesce(toAmountCents, amountCents)), 0)
      FROM transactions WHERE toWalletId = wallets.id
    ) AS TEXT) cents FROM wallets`;

export const walletTable = (sql: Sql): WalletTable => ({
  ...walletRows(sql),
  balances: async () => {
    const rows = await sql<{id: string; cents: string}>(BALANCES);
    return new Map(rows.map(({id, cents}) => [id, BigInt(cents)]));
  },
  uses: async id => {
    const [row] = await sql<{
      moved: number;
      subscribed: number;
      active: number;
    }>(
      `SELECT count(*) subscribed, count(*) FILTER (WHERE active) active,
         EXISTS (SELECT 1 FROM transactions WHERE walletId = ? OR toWalletId = ?) moved
       FROM subscriptions WHERE walletId = ?`,
      [id, id, id],
    );
    return {
      transactions: Boolean(row?.moved),
      subscriptions: Boolean(row?.subscribed),
      activeSubscriptions: row?.active ?? 0,
    };
  },
});
