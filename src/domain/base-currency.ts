import type {Purse} from './wallet-choice';

/** Until something is booked, the base and the wallets can change currency together, with no rate. */
export interface Books extends Purse {
  /** Whether there is a transaction, a subscription or a job. */
  booked: boolean;
}

/** Whether a new base takes the wallets with it. */
export const walletsFollowBase = ({
  booked,
  wallets,
  baseCurrency,
}: Books): boolean =>
  !booked &&
  wallets.every(
    ({currency, openingCents}) =>
      currency === baseCurrency && openingCents === 0,
  );

/** Whether a new currency for this wallet becomes the base. */
export const baseFollowsWallet = (
  {booked, wallets, baseCurrency}: Books,
  walletId: string | null,
): boolean =>
  !booked &&
  wallets.every(
    ({id, currency}) => id === walletId && currency === baseCurrency,
  );
