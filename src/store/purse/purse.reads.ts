import type {Tables} from '../../database/repository';
import type {Purse} from '../../domain/wallet-choice';

export const readPurse = async (tables: Tables): Promise<Purse> => {
  const [profile, wallets] = await Promise.all([
    tables.profile.get(),
    tables.wallets.list(),
  ]);
  return {...profile, wallets};
};
