import type {LearnedWord, TransactionType} from '../../domain/records';
import {
  after,
  isNegated,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {isIncome} from './direction';
import {bringsIn, takesOut} from './flows';
import {isPromised, isUndone} from './verbs';
import type {WalletUse} from './wallets';

/** What the sentence says became of the money. */
export interface Movement {
  /** Stated: a verb says that it moved. Implied: nothing says that it has not. */
  state: 'stated' | 'implied' | 'owed' | 'unspent';
  direction: TransactionType;
  /** The verbs that can only be about money. */
  verbs: Token[];
}

type State = Movement['state'];

const stateByVerbs = (
  verbs: Token[],
  {tokens, has}: Sentence,
  isDue: boolean,
): State => {
  const done = verbs.filter(
    verb =>
      !isUndone(verb) &&
      (verb.tense === 'past' ||
        !(isDue || has.which === 'next') ||
        !verb.is.give),
  );
  if (done.length === 0) {
    // "Not paid" is a debt, and "didn't buy" is nothing.
    return verbs.some(
      verb => plays(verb, 'give', 'receive') || !isNegated(verb),
    )
      ? 'owed'
      : 'unspent';
  }
  // "Has yet to repay the 100 I lent him" is about the debt that opens it.
  const opening = tokens.find(
    token =>
      token.is.owed === 'in' || token.is.owed === 'out' || done.includes(token),
  );
  if (
    opening?.is.owed &&
    !done.includes(opening) &&
    !done.some(
      verb =>
        !verb.prev.is.owed &&
        verb.term.verbForm !== 'infinitive' &&
        nearby(verb, 'next', 5, it => it.inFigure),
    )
  ) {
    return 'owed';
  }
  const isOnlyCost = done.every(
    verb => !plays(verb, 'give', 'receive') && verb.is.spend !== 'bought',
  );
  return has.unspent === 'surely' && isOnlyCost ? 'unspent' : 'stated';
};

/** "Took the tablet", "put in an offer": an everyday verb with no figure or purchase to go with it. */
const isIdle = (verb: Token, {has}: Sentence): boolean =>
  verb.is.spend === 'handed' &&
  !verb.is.transfer &&
  !(
    has.expense ??
    has.bill ??
    has.wallet ??
    has.walletId ??
    has.toMe ??
    (verb.is.give && has.person)
  ) &&
  ![
    verb.prev,
    verb.next,
    after(verb, 'stop', 'about'),
    verb.is.give ? verb.next.next : verb,
  ].some(token => token.inFigure);

const isOwed = (
  {tokens, has, past}: Sentence,
  done: Token[],
  direction: TransactionType,
  isDue: boolean,
): boolean => {
  const isSaidOwed =
    has.owed === 'either'
      ? done.length === 0
      : has.owed &&
        !done.some(hint => plays(hint, 'give', 'transfer') && !has.toMe);
  const isBillIn =
    (has.bill ?? has.paperwork) &&
    has.receive &&
    !has.spend &&
    direction === 'expense';
  const isStillToGive =
    has.modal && tokens.some(token => token.inFigure && isPromised(token));
  const isAwaited =
    direction === 'income' &&
    !past &&
    done.length === 0 &&
    tokens.some(token => token.tense === 'future');
  return (
    isAwaited ||
    !!isSaidOwed ||
    !!isBillIn ||
    !!isStillToGive ||
    (isDue && done.length === 0)
  );
};

/** "Might get one for 40", "the refund hasn't come". */
const isInProspect = ({tokens, has, past}: Sentence): boolean =>
  (!!has.modal &&
    tokens.some(
      token =>
        token.is.modal &&
        !token.is.month &&
        (has.bill ??
          nearby(token, 'next', 12, it => it.inFigure) ??
          (!past && nearby(token, 'prev', 12, it => it.inFigure))),
    )) ||
  !!(has.income && has.negation);

/** With no verb of money, by everything else: "due", "saw", "took", "arrived". */
const stateByHints = (
  sentence: Sentence,
  direction: TransactionType,
  isDue: boolean,
): State => {
  const {tokens, has} = sentence;
  const hints = !(has.spend ?? has.receive ?? has.transfer)
    ? []
    : tokens.filter(
        token =>
          (token.is.spend ?? token.is.receive ?? token.is.transfer) &&
          !isIdle(token, sentence),
      );
  const done = hints.filter(
    hint => !isUndone(hint) && (hint.is.spend || direction !== 'expense'),
  );
  if (
    has.unspent === 'surely' &&
    !(has.owed === 'out' && isDue) &&
    !done.some(hint => plays(hint, 'give', 'transfer'))
  ) {
    return 'unspent';
  }
  if (isOwed(sentence, done, direction, isDue)) {
    return 'owed';
  }
  if (done.length > 0) {
    return has.paperwork === 'quote' ||
      (has.paperwork && direction === 'expense')
      ? 'implied'
      : 'stated';
  }
  if (hints.some(isUndone) || isInProspect(sentence)) {
    return direction === 'income' || has.bill || has.give ? 'owed' : 'unspent';
  }
  return has.unspent && direction === 'expense' ? 'unspent' : 'implied';
};

export const readMovement = (
  sentence: Sentence,
  wallets: WalletUse,
  lessons: LearnedWord[],
  isDue: boolean,
): Movement => {
  const {tokens, has} = sentence;
  const verbs =
    has.spend ?? has.receive ?? has.give
      ? tokens.filter(token => bringsIn(token) || takesOut(token))
      : [];
  const flow = isIncome(sentence, verbs, lessons) ? 'income' : 'expense';
  const direction = wallets.isTransfer ? 'transfer' : flow;
  const state =
    verbs.length > 0
      ? stateByVerbs(verbs, sentence, isDue)
      : stateByHints(sentence, direction, isDue);
  return {state, direction, verbs};
};
