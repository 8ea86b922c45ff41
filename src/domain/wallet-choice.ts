import type {Profile, Rate, Wallet, WalletKind} from './records';

/** A wallet as a sentence names it: by its own name, or by kind ("cash", "carta"). */
export type WalletMention = {id: string} | {kind: WalletKind};

export interface Purse extends Profile {
  /** Every wallet, archived ones too, oldest first. */
  wallets: Wallet[];
}

export const walletById = (purse: Purse, id: string | null): Wallet | null =>
  purse.wallets.find(wallet => wallet.id === id) ?? null;

/** The default wallet comes first. */
export const walletsInUse = ({wallets, defaultWalletId}: Purse): Wallet[] => [
  ...wallets.filter(({id}) => id === defaultWalletId),
  ...wallets.filter(({id, archived}) => id !== defaultWalletId && !archived),
];

/** The rate that the journal already knows for a currency. */
export const knownRate = (purse: Purse, currency: string): Rate | null =>
  currency === purse.baseCurrency
    ? '1'
    : [...walletsInUse(purse), ...purse.wallets].find(
        wallet => wallet.currency === currency,
      )?.rateToBase ?? null;

const answersTo = (wallet: Wallet, mention: WalletMention | null): boolean =>
  mention !== null &&
  ('id' in mention ? mention.id === wallet.id : mention.kind === wallet.kind);

const holding = (wallets: Wallet[], currency: string | null): Wallet[] =>
  wallets.filter(wallet => currency === null || wallet.currency === currency);

/** Null when the amount would be booked in a currency other than the one named. */
export const chooseWallet = (
  purse: Purse,
  mention: WalletMention | null,
  currency: string | null,
): Wallet | null => {
  const inUse = walletsInUse(purse);
  const named = inUse.filter(wallet => answersTo(wallet, mention));
  if (mention && 'id' in mention) {
    return holding(named, currency)[0] ?? null;
  }
  // "Cash" with no currency is the everyday money, not a purse of holiday dollars.
  const meant = currency ?? inUse[0]?.currency ?? null;
  return holding(named, meant)[0] ?? holding(inUse, meant)[0] ?? null;
};

/** A transfer's ends are never guessed: each is null unless only one wallet fits. */
export const chooseTransferWallets = (
  purse: Purse,
  mentions: {from: WalletMention | null; to: WalletMention | null},
  currency: string | null,
): {from: Wallet | null; to: Wallet | null} => {
  const inUse = walletsInUse(purse);
  const only = (wallets: Wallet[]): Wallet | null =>
    wallets.length === 1 ? wallets[0] ?? null : null;
  const named = (mention: WalletMention | null): Wallet | null => {
    const fitting = inUse.filter(wallet => answersTo(wallet, mention));
    return only(fitting) ?? only(holding(fitting, currency));
  };
  const to = named(mentions.to);
  const others = holding(inUse, currency).filter(wallet => wallet !== to);
  // Money that is withdrawn or put aside leaves the default wallet.
  const unnamed =
    others.find(({id}) => id === purse.defaultWalletId) ?? only(others);
  const from = mentions.from ? named(mentions.from) : unnamed;
  return {
    from: from && others.includes(from) ? from : null,
    to,
  };
};
