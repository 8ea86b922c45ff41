import type {Reading, WalletMention} from '../reading';
import {before, plays, type Sentence, type Token} from '../text/token';

export interface WalletUse extends Pick<Reading, 'wallet' | 'toWallet'> {
  /** The money goes from one of the writer's wallets to another. */
  isTransfer: boolean;
}

const isWallet = (token: Token): boolean => plays(token, 'wallet', 'walletId');

/** Not "mum's account" or "sul conto di mio figlio". */
const opensOwnWallet = (token: Token): boolean =>
  isWallet(token) &&
  !isWallet(token.prev) &&
  !(token.prev.is.copula && token.prev.prev.is.person) &&
  !(token.next.is.of && plays(token.next.next, 'possessive', 'person'));

/** Of words in a row, a wallet's own name says most, then "savings" in "savings account". */
const mentionAt = (token: Token | undefined): WalletMention | null => {
  const row = token ? [token, token.next].filter(isWallet) : [];
  const id = row.find(it => it.is.walletId)?.is.walletId;
  const kind = (row.find(it => it.is.wallet !== 'account') ?? token)?.is.wallet;
  return id ? {id} : kind ? {kind} : null;
};

const leadOf = (token: Token): Token =>
  before(token, 'article', 'possessive', 'about', 'of', 'toMe', 'bill');
const isSource = (token: Token): boolean => leadOf(token).is.from === true;

/** "In cash" and "on the card" say how something was paid, unless money is being moved. */
const isTarget = (token: Token): boolean => {
  const lead = leadOf(token);
  return (
    plays(lead, 'to', 'in', 'on') ||
    (lead.is.transfer === 'deposit' && token.is.wallet !== 'cash')
  );
};

const isWithdrawal = (
  {has, tokens}: Sentence,
  source: Token | undefined,
  target: Token | undefined,
): boolean => {
  // "Ritirato" is also said of a parcel: it withdraws only a figure.
  if (
    tokens.some(
      ({is, next}) =>
        is.transfer === 'withdraw' &&
        (!is.take || (next.inFigure && !has.expense)),
    )
  ) {
    return true;
  }
  if (has.expense ?? has.person) {
    return false;
  }
  if (has.take && !has.receive) {
    return !!(source ?? target);
  }
  // "Got 50 from the bank".
  const isIntoCash = !target || target.is.wallet === 'cash';
  return (
    has.receive === 'perhaps' && !!source && isSource(source) && isIntoCash
  );
};

const isBetweenWallets = (
  {has, tokens}: Sentence,
  source: Token | undefined,
  target: Token | undefined,
): boolean => {
  if (source && target) {
    return (
      !!has.transfer ||
      !has.expense ||
      target.is.wallet === 'savings' ||
      (isSource(source) && !target.prev.is.on)
    );
  }
  const goesToOthers = tokens.some(
    token =>
      token.is.person &&
      !plays(before(token, 'article', 'possessive'), 'with', 'for'),
  );
  const isPut =
    has.spend === 'handed' &&
    !has.take &&
    target &&
    leadOf(target) !== target.prev;
  const isKept =
    source &&
    (!has.give ||
      tokens.some(token => token.is.to && token.next.is.possessive));
  const isMoved =
    !tokens.some(({is}) => is.expense && !is.transfer) &&
    (isPut ||
      (has.transfer && (target || source?.is.wallet === 'cash' || isKept)));
  return (
    [target, target?.next].some(token => token?.is.wallet === 'savings') ||
    (!!isMoved && !goesToOthers)
  );
};

export const readWallets = (sentence: Sentence): WalletUse => {
  const {tokens, has} = sentence;
  if (!(has.wallet ?? has.walletId ?? has.transfer)) {
    return {isTransfer: false, wallet: null, toWallet: null};
  }
  const mentions = tokens.filter(opensOwnWallet);
  const target = mentions.find(isTarget);
  const source =
    mentions.find(isSource) ?? mentions.find(token => token !== target);
  const isBanked = !!has.transfer && has.self && !has.toMe && !!target;
  const isEarned =
    !isBanked &&
    (!!has.income || has.toMe === 'before' || has.receive === 'surely');
  const isPurchase = tokens.some(
    ({is}) =>
      is.spend === 'bought' ||
      (is.spend === 'paid' &&
        !(is.give && target && (source || target.is.wallet === 'savings'))) ||
      is.expense === 'fees',
  );

  if (!isEarned && !isPurchase && isWithdrawal(sentence, source, target)) {
    const from =
      source &&
      (isSource(source) || source.is.walletId) &&
      source.is.wallet !== 'cash'
        ? source
        : undefined;
    return {
      isTransfer: true,
      wallet: mentionAt(from),
      toWallet: mentionAt(target?.is.walletId ? target : undefined) ?? {
        kind: 'cash',
      },
    };
  }
  return !isEarned && !isPurchase && isBetweenWallets(sentence, source, target)
    ? {isTransfer: true, wallet: mentionAt(source), toWallet: mentionAt(target)}
    : {isTransfer: false, wallet: mentionAt(source ?? target), toWallet: null};
};
