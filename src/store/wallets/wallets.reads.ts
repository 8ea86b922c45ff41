import type {WalletUses} from '../../database/tables/wallets';
import {sumInBase} from '../../domain/money';
import type {Wallet} from '../../domain/records';
import type {Journal} from '../journal';

export interface Holdings {
  /** Archived wallets too. Each balance is in its wallet's currency. */
  rows: {wallet: Wallet; balance: bigint}[];
  /** In the base currency, at today's rates. */
  netWorth: bigint;
}

export const readHoldings = (journal: Journal): Promise<Holdings> =>
  journal.read(async ({wallets}) => {
    const balances = await wallets.balances();
    const rows = (await wallets.list()).map(wallet => ({
      wallet,
      balance: balances.get(wallet.id) ?? 0n,
    }));
    return {
      rows,
      netWorth: sumInBase(
        rows.map(row => ({cents: row.balance, rate: row.wallet.rateToBase})),
      ),
    };
  });

export const readWalletUses = (
  journal: Journal,
  id: string,
): Promise<WalletUses> => journal.read(({wallets}) => wallets.uses(id));
