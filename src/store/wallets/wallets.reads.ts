import type {Tables} from '../../database/repository';
import type {WalletUses} from '../../database/tables/wallets';
import type {Books} from '../../domain/base-currency';
import {sumInBase} from '../../domain/money';
import type {Wallet} from '../../domain/records';
import type {Journal} from '../journal';
import {readPurse} from '../purse/purse.reads';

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

export const booksOf = async (tables: Tables): Promise<Books> => {
  const first = {limit: 1, offset: 0};
  const found = [
    await tables.transactions.list(first),
    await tables.subscriptions.list(first),
    await tables.jobs.list(first),
  ];
  return {...(await readPurse(tables)), booked: found.flat().length > 0};
};

export const readBooks = (journal: Journal): Promise<Books> =>
  journal.read(booksOf);
