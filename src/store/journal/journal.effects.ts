import type {SqlDriver} from '../../database/driver';
import type {Tables} from '../../database/repository';
import {openRepository} from '../../database/sql-repository';
import type {FileStore} from '../../device/file-store';
import {newId} from '../../device/new-id';
import {BUILT_IN_EXERCISES} from '../../domain/catalogue';
import {FIRST_CURRENCY} from '../../domain/currencies';
import type {Language, Names} from '../../domain/language';
import type {Journal} from './journal.models';

const FIRST_WALLET: Names = {en: 'Main', it: 'Principale'};

/** Adds what every journal has: the catalogue, and a wallet. */
export const furnish = async (
  tables: Tables,
  language: Language,
): Promise<void> => {
  const known = new Set((await tables.exercises.list()).map(({id}) => id));
  await tables.exercises.saveAll(
    BUILT_IN_EXERCISES.filter(({id}) => !known.has(id)),
  );
  if ((await tables.wallets.count()) === 0) {
    const id = newId();
    await tables.wallets.save({
      id,
      name: FIRST_WALLET[language],
      kind: 'account',
      currency: FIRST_CURRENCY,
      openingCents: 0,
      rateToBase: '1',
      archived: false,
    });
    await tables.profile.save({
      baseCurrency: FIRST_CURRENCY,
      defaultWalletId: id,
    });
  }
};

export const openJournal = async (
  driver: SqlDriver,
  files: FileStore,
  language: Language,
): Promise<Journal> => ({
  ...(await openRepository(driver, tables => furnish(tables, language))),
  files,
});
