import type {Tables} from '../../database/repository';
import {newId} from '../../device/new-id';
import {baseFollowsWallet} from '../../domain/base-currency';
import type {Wallet} from '../../domain/records';
import {Refusal} from '../../domain/refusal';
import {type Purse, walletsInUse} from '../../domain/wallet-choice';
import type {Journal} from '../journal';
import {readPurse} from '../purse/purse.reads';
import {writeDues} from '../subscriptions/subscriptions.effects';
import {writeBase} from './base-currency.effects';
import {booksOf} from './wallets.reads';

const refuseIfUsed = async (tables: Tables, id: string): Promise<void> => {
  const {transactions, subscriptions} = await tables.wallets.uses(id);
  if (transactions || subscriptions) {
    throw new Refusal('walletInUse');
  }
};

/** Takes a wallet out of use: another becomes the default, and its subscriptions pause. */
const retire = async (
  tables: Tables,
  purse: Purse,
  id: string,
): Promise<void> => {
  const heir = walletsInUse(purse).find(wallet => wallet.id !== id);
  if (!heir) {
    throw new Refusal('lastWallet');
  }
  await tables.profile.save({...purse, defaultWalletId: heir.id});
  await tables.subscriptions.saveAll(
    (await tables.subscriptions.list())
      .filter(({walletId}) => walletId === id)
      .map(subscription => ({...subscription, active: false})),
  );
};

export interface WalletSaving {
  /** Null for a new wallet. */
  id: string | null;
  values: Omit<Wallet, 'id'>;
  makeDefault?: boolean;
  /** Whether its past transactions take the rate too. */
  revalue?: boolean;
}

/** Gives the wallet's id. */
export const saveWallet = (
  journal: Journal,
  {id, values, makeDefault, revalue}: WalletSaving,
): Promise<string> =>
  journal.write(async tables => {
    // What fell due before this edit is owed at the old rate, and before any pause.
    await writeDues(tables);
    const before = id === null ? null : await tables.wallets.need(id);
    if (before && before.currency !== values.currency) {
      await refuseIfUsed(tables, before.id);
      if (baseFollowsWallet(await booksOf(tables), id)) {
        await writeBase(tables, values.currency);
      }
    }
    const purse = await readPurse(tables);
    const wallet: Wallet = {
      ...values,
      id: id ?? newId(),
      name: values.name.trim(),
      rateToBase:
        values.currency === purse.baseCurrency ? '1' : values.rateToBase,
    };
    await tables.wallets.save(wallet);
    if (wallet.archived) {
      await retire(tables, purse, wallet.id);
    } else if (makeDefault) {
      await tables.profile.save({...purse, defaultWalletId: wallet.id});
    }
    if (revalue) {
      await tables.transactions.revalue(wallet.id, () => wallet.rateToBase);
    }
    return wallet.id;
  });

export const deleteWallet = (journal: Journal, id: string): Promise<void> =>
  journal.write(async tables => {
    await refuseIfUsed(tables, id);
    await retire(tables, await readPurse(tables), id);
    await tables.wallets.remove(id);
  });
