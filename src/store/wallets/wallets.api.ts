import type {Books} from '../../domain/base-currency';
import {journalApi, reading, writing} from '../journal';
import {changeBaseCurrency} from './base-currency.effects';
import {deleteWallet, saveWallet} from './wallets.effects';
import {
  type Holdings,
  readBooks,
  readHoldings,
  readWalletUses,
} from './wallets.reads';

export const {
  useBooksQuery,
  useHoldingsQuery,
  useWalletUsesQuery,
  useSaveWalletMutation,
  useDeleteWalletMutation,
  useChangeBaseCurrencyMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    books: build.query(reading<void, Books>(readBooks)),
    holdings: build.query(reading<void, Holdings>(readHoldings)),
    walletUses: build.query(reading(readWalletUses)),
    saveWallet: build.mutation(writing(saveWallet)),
    deleteWallet: build.mutation(writing(deleteWallet)),
    changeBaseCurrency: build.mutation(writing(changeBaseCurrency)),
  }),
});
