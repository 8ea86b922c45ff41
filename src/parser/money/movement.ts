import type {LearnedWord, TransactionType} from '../../domain/records';
import {
  after,
  isNegated,
  isTerse,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {
  bringsIn,
  isFigure,
  isIncome,
  isPaidByAnother,
  takesOut,
} from './direction';
import {namesPurchase} from './purpose';
import type {WalletUse} from './wallets';

/** What the sentence says became of the money. */
export interface Movement {
  /** Stated: a verb says that it moved. Implied: nothing says that it has not. */
  state: 'stated' | 'implied' | 'owed' | 'unspent';
  direction: TransactionType;
  /** The cues disagree about whose money it was, or which way it went. */
  doubtful: boolean;
}

/** "Haven't paid", "must be paid", "va versato". */
const isUndone = (verb: Token): boolean =>
  isNegated(verb) || !!nearby(verb, 'prev', 2, it => it.is.modal);

/** By the verbs that can only be about money. */
const stateByVerbs = (verbs: Token[], {has}: Sentence): Movement['state'] => {
  const done = verbs.filter(verb => !isUndone(verb));
  const isOnlyCost = done.every(
    verb => !plays(verb, 'give', 'receive') && verb.is.spend !== 'bought',
  );
  if (done.length > 0) {
    return has.unspent === 'surely' && isOnlyCost ? 'unspent' : 'stated';
  }
  return verbs.some(verb => plays(verb, 'give', 'receive') || !isNegated(verb))
    ? 'owed'
    : 'unspent';
};

/** "Took the tablet", "put in an offer": an everyday verb with no figure or thing bought after it. */
const isIdle = (verb: Token, tokens: Token[]): boolean =>
  verb.is.spend === 'handed' &&
  !verb.is.transfer &&
  !tokens.some(
    token =>
      plays(token, 'expense', 'bill', 'wallet', 'walletId', 'toMe') ||
      (token.is.person && verb.is.give),
  ) &&
  ![after(verb, 'about', 'article', 'self', 'stop'), verb.next, verb.prev].some(
    token => token.claimed,
  );

/** By everything else: "due", "saw", "took", "arrived". */
const stateByHints = (
  {tokens, has}: Sentence,
  direction: TransactionType,
  isDue: boolean,
): Movement['state'] => {
  const hints = tokens.filter(
    token =>
      plays(token, 'spend', 'receive', 'transfer') && !isIdle(token, tokens),
  );
  const done = hints.filter(
    hint => !isUndone(hint) && (hint.is.spend || direction !== 'expense'),
  );
  if (
    has.unspent === 'surely' &&
    !done.some(hint => hint.is.give || hint.is.transfer)
  ) {
    return 'unspent';
  }
  const isOwed =
    has.owed === 'either'
      ? done.length === 0
      : !!has.owed && !done.some(hint => plays(hint, 'give', 'transfer'));
  const isBillIn =
    has.bill && has.receive && !has.spend && direction === 'expense';
  const isPromised = tokens.some(
    token => token.is.modal && token.next.claimed && token.next.numeral,
  );
  if (isOwed || isBillIn || isPromised || (isDue && done.length === 0)) {
    return 'owed';
  }
  if (hints.some(isUndone) && done.length === 0) {
    return has.give || direction === 'income' ? 'owed' : 'unspent';
  }
  if (done.length > 0) {
    return has.paperwork && direction === 'expense' ? 'implied' : 'stated';
  }
  if (
    tokens.some(
      token =>
        token.is.modal &&
        (nearby(token, 'next', 12, isFigure) ??
          nearby(token, 'prev', 12, isFigure) ??
          has.bill),
    ) ||
    tokens.some(token => token.is.income && isNegated(token))
  ) {
    return direction === 'income' || has.bill ? 'owed' : 'unspent';
  }
  return has.unspent && direction === 'expense' ? 'unspent' : 'implied';
};

/** With no verb, a figure needs a thing that it plainly is the price of, or a short line. */
const isUnexplained = (sentence: Sentence): boolean => {
  const {tokens, has} = sentence;
  if (has.income) {
    return tokens.some(token => token.is.income && token.is.expense);
  }
  const isJotting =
    isTerse(sentence) &&
    (tokens.some(namesPurchase) ||
      !(has.self ?? has.copula ?? has.tense === 'past'));
  const isByFigure = (token: Token): unknown =>
    nearby(token, 'next', 6, isFigure) ??
    nearby(token, 'prev', 4, isFigure) ??
    token.next.is.pause;
  return (
    !isJotting &&
    !tokens.some(token => namesPurchase(token) && isByFigure(token))
  );
};

export const readMovement = (
  sentence: Sentence,
  wallets: WalletUse,
  lessons: LearnedWord[],
  isDue: boolean,
): Movement => {
  const {tokens, has} = sentence;
  const verbs = tokens.filter(token => bringsIn(token) || takesOut(token));
  const direction = wallets.isTransfer
    ? 'transfer'
    : isIncome(sentence, lessons)
    ? 'income'
    : 'expense';
  const goesBothWays =
    verbs.some(bringsIn) && verbs.some(takesOut) && has.income !== 'refund';
  const state =
    verbs.length > 0
      ? stateByVerbs(verbs, sentence)
      : stateByHints(sentence, direction, isDue);
  return {
    state,
    direction,
    doubtful:
      goesBothWays ||
      verbs.some(isPaidByAnother) ||
      (!!has.shared && !has.total) ||
      (state === 'implied' &&
        direction !== 'transfer' &&
        isUnexplained(sentence)),
  };
};
