import {journalApi, reading, writing} from '../journal';
import {changeBaseCurrency, deleteWallet, saveWallet} from './wallets.effects';
import {type Holdings, readHoldings, readWalletUses} from './wallets.reads';

export const {
  useHoldingsQuery,
  useWalletUsesQuery,
  useSaveWalletMutation,
  useDeleteWalletMutation,
  useChangeBaseCurrencyMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    holdings: build.query(reading<void, Holdings>(readHoldings)),
    walletUses: build.query(reading(readWalletUses)),
    saveWallet: build.mutation(writing(saveWallet)),
    deleteWallet: build.mutation(writing(deleteWallet)),
    changeBaseCurrency: build.mutation(writing(changeBaseCurrency)),
  }),
});
