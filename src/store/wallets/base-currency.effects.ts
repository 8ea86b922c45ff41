import type {Tables} from '../../database/repository';
import {walletsFollowBase} from '../../domain/base-currency';
import {readRate} from '../../domain/inputs';
import {divideRate} from '../../domain/money';
import type {Rate} from '../../domain/records';
import {Refusal} from '../../domain/refusal';
import {knownRate, type Purse} from '../../domain/wallet-choice';
import type {Journal} from '../journal';
import {booksOf} from './wallets.reads';

export interface BaseChange {
  currency: string;
  /** The value of one unit of it in the present base, where no wallet knows it. */
  rate?: Rate | null;
}

/** Amounts that named no currency keep the one that they were shown in. */
export const writeBase = async (
  tables: Tables,
  baseCurrency: string,
): Promise<void> => {
  const profile = await tables.profile.get();
  await tables.money.nameCurrency(profile.baseCurrency);
  await tables.profile.save({...profile, baseCurrency});
};

const divideRates = async (
  tables: Tables,
  purse: Purse,
  {currency, rate}: BaseChange,
): Promise<void> => {
  const divisor = knownRate(purse, currency) ?? rate;
  if (!divisor) {
    throw new Refusal('notARate');
  }
  const divided = (old: Rate): Rate => {
    const quotient = readRate(divideRate(old, divisor));
    if ('problem' in quotient) {
      throw new Refusal('ratesOutOfRange');
    }
    return quotient.value;
  };
  for (const wallet of purse.wallets) {
    const rateFor = wallet.currency === currency ? () => '1' : divided;
    await tables.wallets.save({
      ...wallet,
      rateToBase: rateFor(wallet.rateToBase),
    });
    await tables.transactions.revalue(wallet.id, rateFor);
  }
};

export const changeBaseCurrency = (
  journal: Journal,
  change: BaseChange,
): Promise<void> =>
  journal.write(async tables => {
    const {currency, rate} = change;
    const books = await booksOf(tables);
    if (!rate && walletsFollowBase(books)) {
      await tables.wallets.saveAll(
        books.wallets.map(wallet => ({...wallet, currency})),
      );
    } else {
      await divideRates(tables, books, change);
    }
    await writeBase(tables, currency);
  });
