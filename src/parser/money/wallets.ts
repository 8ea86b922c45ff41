import type {Reading} from '../reading';
import {before, plays, type Sentence, type Token} from '../text/token';
import {namesPurchase} from './things';
import {isDrawnByAnother, isTakenByAnother} from './verbs';
import {
  type Ends,
  endsAmong,
  isSource,
  leadOf,
  mentionAt,
} from './wallet-mentions';

export interface WalletUse extends Pick<Reading, 'wallet' | 'toWallet'> {
  /** The money goes from one of the writer's wallets to another. */
  isTransfer: boolean;
}

const isSavings = (wallet?: Token): boolean =>
  wallet?.is.wallet === 'savings' || wallet?.next.is.wallet === 'savings';

/** Money from outside, unless the writer is only banking it: "ho versato l'incasso sul conto". */
const isEarned = ({has}: Sentence, {target}: Ends): boolean =>
  (!!has.income ||
    has.toMe === 'before' ||
    (has.receive === 'surely' && has.transfer !== 'withdraw')) &&
  !(has.transfer && has.self && !has.toMe && target);

/** "Paid" buys something, except in "paid into my savings" and between two wallets. */
const isPurchase = (sentence: Sentence, {source, target}: Ends): boolean => {
  const {tokens} = sentence;
  const staysOwn = !!target && (!!source || isSavings(target));
  return tokens.some(
    token =>
      isDrawnByAnother(token, sentence) ||
      token.is.spend === 'bought' ||
      token.is.expense === 'fees' ||
      (token.is.spend === 'paid' &&
        !((token.is.give ?? sentence.has.transfer) && staysOwn)),
  );
};

/** A thing named, and not just what the cash is for. */
const isBought = (token: Token): boolean =>
  !!token.is.expense && !before(token, 'article').is.for;

/** "Ritirato" is also said of a parcel, and "atm" of a price at the moment. */
const withdraws = ({is, next}: Token, {tokens, has}: Sentence): boolean =>
  is.transfer === 'withdraw' &&
  (is.take
    ? next.inFigure && !tokens.some(isBought)
    : !(has.unspent && has.copula && has.expense));

/** "Bancomat 70". */
const namesOnlyMachine = ({tokens: [first, ...rest]}: Sentence): unknown =>
  first?.is.dispenser && rest.every(token => token.claimed || token.is.stop);

/** "Took 300 out". */
const isTakenOut = ({tokens, has}: Sentence): unknown =>
  has.take &&
  !has.expense &&
  (tokens[0]?.is.take ?? tokens[0]?.is.self) &&
  tokens.some(({is, prev}) => is.outward && prev.inFigure);

const isWithdrawal = (sentence: Sentence, {source, target}: Ends): boolean => {
  const {has, tokens} = sentence;
  if (
    namesOnlyMachine(sentence) ||
    isTakenOut(sentence) ||
    tokens.some(token => withdraws(token, sentence))
  ) {
    return true;
  }
  if (has.expense ?? has.person) {
    return false;
  }
  if (has.take && !has.receive) {
    return (
      !!(source ?? target) &&
      !tokens.some(token => isTakenByAnother(token, sentence))
    );
  }
  // "Got 50 from the bank".
  const isIntoCash = !target || target.is.wallet === 'cash';
  return (
    has.receive === 'perhaps' && !!source && isSource(source) && isIntoCash
  );
};

const isRecipient = (token: Token): boolean =>
  !!token.is.person &&
  !plays(before(token, 'article', 'possessive'), 'with', 'for');

/** With one wallet named, the verb must say that the other end is the writer's too. */
const movesToOwn = (
  {has, tokens}: Sentence,
  {source, target}: Ends,
): boolean => {
  if (
    tokens.some(
      token =>
        isRecipient(token) ||
        token.is.shop === 'transit' ||
        (token.is.expense && !token.is.transfer),
    )
  ) {
    return false;
  }
  if (target) {
    // "Put 50 in my pot", but not "gave 50 in cash".
    return (
      !!has.transfer ||
      (has.spend === 'handed' && !has.take && leadOf(target) !== target.prev)
    );
  }
  // "From my account to my other one", "dal conto della ditta al mio", "biz account to personal".
  const goesToOwn = tokens.some(({is, next}) =>
    next.is.own
      ? is.to
      : (is.to ?? is.in) && next.is.possessive && next.is.self,
  );
  if (
    source &&
    goesToOwn &&
    (isSource(source) || source.index === 0) &&
    !tokens.some(namesPurchase)
  ) {
    return true;
  }
  const isKept =
    !has.give || tokens.some(token => token.is.to && token.next.is.possessive);
  return !!has.transfer && !!source && (source.is.wallet === 'cash' || isKept);
};

const isBetweenWallets = (sentence: Sentence, ends: Ends): boolean => {
  const {source, target} = ends;
  const {transfer, expense} = sentence.has;
  if (isSavings(target) || (transfer === 'internal' && sentence.hasNumber)) {
    return true;
  }
  return source && target
    ? !!transfer || !expense || (isSource(source) && !target.prev.is.on)
    : movesToOwn(sentence, ends);
};

const withdrawal = ({source, target}: Ends): WalletUse => {
  const isDrawnOn =
    source &&
    source.is.wallet !== 'cash' &&
    (source.is.walletId || isSource(source));
  return {
    isTransfer: true,
    wallet: isDrawnOn ? mentionAt(source) : null,
    toWallet: target?.is.walletId ? mentionAt(target) : {kind: 'cash'},
  };
};

export const readWallets = (sentence: Sentence): WalletUse => {
  const {tokens, has} = sentence;
  if (!(has.wallet ?? has.walletId ?? has.transfer ?? has.outward)) {
    return {isTransfer: false, wallet: null, toWallet: null};
  }
  const ends = endsAmong(tokens);
  const {source, target} = ends;
  const mayTransfer = !isEarned(sentence, ends) && !isPurchase(sentence, ends);
  if (mayTransfer && isWithdrawal(sentence, ends)) {
    return withdrawal(ends);
  }
  return mayTransfer && isBetweenWallets(sentence, ends)
    ? {isTransfer: true, wallet: mentionAt(source), toWallet: mentionAt(target)}
    : {isTransfer: false, wallet: mentionAt(source ?? target), toWallet: null};
};
