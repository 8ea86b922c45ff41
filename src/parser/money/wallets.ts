import type {Reading, WalletMention} from '../reading';
import {before, type Sentence, type Token} from '../text/token';

export interface WalletUse extends Pick<Reading, 'wallet' | 'toWallet'> {
  /** The money goes from one of the writer's wallets to another. */
  isTransfer: boolean;
}

const CASH: WalletMention = {kind: 'cash'};

const isWallet = ({is}: Token): boolean => !!(is.wallet ?? is.walletId);

/** Of words in a row, a wallet's own name says most, then "savings" in "savings account". */
const mentionAt = (token: Token): WalletMention | null => {
  const row = [token, token.next].filter(isWallet);
  const id = row.find(it => it.is.walletId)?.is.walletId;
  const kind =
    row.find(it => it.is.wallet !== 'account')?.is.wallet ?? token.is.wallet;
  return id ? {id} : kind ? {kind} : null;
};

const leadOf = (token: Token): Token =>
  before(token, 'article', 'possessive', 'about');
const isTarget = (token: Token): boolean => {
  const {is} = leadOf(token);
  return !!(
    is.to ||
    is.in ||
    is.on ||
    (is.transfer === 'deposit' && !token.is.wallet?.startsWith('cash'))
  );
};
const isSource = (token: Token): boolean => leadOf(token).is.from === true;

export const readWallets = ({tokens, has}: Sentence): WalletUse => {
  const mentions = tokens.filter(
    token =>
      isWallet(token) &&
      !isWallet(token.prev) &&
      !(token.prev.text === 's' && token.prev.prev.is.person) &&
      !(token.next.is.of && token.next.next.is.possessive),
  );
  const target = mentions.find(isTarget);
  const source =
    mentions.find(isSource) ?? mentions.find(token => token !== target);
  const [from, to] = [source, target].map(token =>
    token ? mentionAt(token) : null,
  );

  const goesToOthers =
    tokens.some(
      token =>
        token.is.person &&
        !token.prev.is.with &&
        !token.prev.is.for &&
        !token.next.is.stop,
    ) && !(source && target);
  const isPurchase =
    has.spend === 'paid' ||
    has.spend === 'bought' ||
    !!has.income ||
    !!has.toMe;
  const isWithdrawal =
    (has.transfer === 'withdraw' && !isPurchase) ||
    ((has.spend === 'handed' || has.receive === 'perhaps') &&
      !has.income &&
      source &&
      isSource(source) &&
      !has.expense &&
      source.is.wallet !== 'card' &&
      !target &&
      !has.person);
  if (isWithdrawal) {
    const isCash = !to || target?.is.wallet === 'account';
    return {
      isTransfer: true,
      wallet:
        source?.is.wallet === 'cash' ||
        !source ||
        (!isSource(source) && !source.is.walletId)
          ? null
          : from ?? null,
      toWallet: isCash ? CASH : to,
    };
  }
  const isMoved = has.transfer || has.spend === 'handed' || has.give;
  const isSaved = target?.is.wallet === 'savings' && !has.income && !has.toMe;
  const isTransfer =
    !goesToOthers &&
    !has.income &&
    !has.toMe &&
    !!(
      isSaved ||
      (source && target && (isMoved || !has.expense)) ||
      (target && has.transfer && !has.expense) ||
      (has.transfer === 'deposit' &&
        source?.is.wallet === 'cash' &&
        !has.expense) ||
      (has.transfer === 'move' && !has.give && !has.expense && source)
    );
  return isTransfer
    ? {isTransfer, wallet: from ?? null, toWallet: to ?? null}
    : {isTransfer, wallet: from ?? to ?? null, toWallet: null};
};
