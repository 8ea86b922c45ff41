import type {Profile} from '../../domain/records';
import {Refusal} from '../../domain/refusal';
import type {Sql} from '../driver';

export interface ProfileTable {
  get(): Promise<Profile>;
  save(profile: Profile): Promise<void>;
}

export const profileTable = (sql: Sql): ProfileTable => ({
  get: async () => {
    const [profile] = await sql<Profile>(
      'SELECT baseCurrency, defaultWalletId FROM profile',
    );
    if (!profile) {
      throw new Refusal('cannotOpen');
    }
    return profile;
  },
  save: async ({baseCurrency, defaultWalletId}) => {
    await sql('REPLACE INTO profile VALUES (1, ?, ?)', [
      baseCurrency,
      defaultWalletId,
    ]);
  },
});
