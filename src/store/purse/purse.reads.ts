import type {Tables} from '../../database/repository';
import type {Purse} from '../../domain/wallet-choice';

export const readPurse = async (tables: Tables): Promise<Purse> => ({
  ...(await tables.profile.get()),
  wallets: await tables.wallets.list(),
});
