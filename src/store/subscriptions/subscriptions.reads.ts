import type {Tables} from '../../database/repository';
import {yearlyCost} from '../../domain/dues';
import {sumInBase} from '../../domain/money';
import type {Subscription, Wallet} from '../../domain/records';
import type {Journal} from '../journal';

interface Subscribed {
  subscription: Subscription;
  wallet: Wallet;
}

export const withWallets = async (tables: Tables): Promise<Subscribed[]> => {
  const [subscriptions, wallets] = await Promise.all([
    tables.subscriptions.list(),
    tables.wallets.list(),
  ]);
  return subscriptions.flatMap(subscription =>
    wallets
      .filter(({id}) => id === subscription.walletId)
      .map(wallet => ({subscription, wallet})),
  );
};

export interface SubscriptionList {
  /** Nearest due first, and the paused ones last. */
  rows: (Subscribed & {yearly: bigint})[];
  /** Of the active ones, in the base currency. */
  yearlyTotal: bigint;
}

export const readSubscriptions = async (
  journal: Journal,
): Promise<SubscriptionList> => {
  const rows = (await journal.read(withWallets))
    .map(row => ({...row, yearly: yearlyCost(row.subscription)}))
    .sort(
      ({subscription: a}, {subscription: b}) =>
        Number(b.active) - Number(a.active) ||
        Number(a.nextDue > b.nextDue) - Number(a.nextDue < b.nextDue),
    );
  const yearlyTotal = sumInBase(
    rows
      .filter(({subscription}) => subscription.active)
      .map(({yearly, wallet}) => ({cents: yearly, rate: wallet.rateToBase})),
  );
  return {rows, yearlyTotal};
};

export const readSubscription = (
  journal: Journal,
  id: string | null,
): Promise<Subscription | null> =>
  journal.read(({subscriptions}) => subscriptions.get(id));
