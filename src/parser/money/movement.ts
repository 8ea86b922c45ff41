import type {LearnedWord, TransactionType} from '../../domain/records';
import {
  after,
  before,
  isNegated,
  nearby,
  type Sentence,
  type Token,
} from '../text/token';
import {fitsDirection, groupTaught} from './purpose';
import type {WalletUse} from './wallets';

/** What the sentence says became of the money. */
export interface Movement {
  /** Stated: a verb says that it moved. Implied: nothing says that it has not. */
  state: 'stated' | 'implied' | 'owed' | 'unspent';
  direction: TransactionType;
  /** The cues disagree about whether, or which way. */
  doubtful: boolean;
}

const isToMe = (verb: Token): boolean =>
  !!verb.is.give &&
  (verb.next.is.toMe === 'after' ||
    nearby(verb, 'prev', 3, it => it.is.toMe === 'before') !== undefined);

/** Whoever is named just before the verb: "the client paid", "mum sent". */
const subjectOf = (verb: Token): Token | undefined => {
  const subject = before(verb, 'about', 'auxiliary');
  return (subject.is.payer || subject.is.person) &&
    !before(subject, 'article', 'possessive').is.stop
    ? subject
    : undefined;
};

const bringsIn = (token: Token): boolean =>
  token.is.receive === 'surely' ||
  isToMe(token) ||
  (!!token.is.give && !!subjectOf(token)?.is.payer) ||
  (!!token.is.give && !!after(token, 'article').is.payer && false);

const takesOut = (token: Token): boolean =>
  (token.is.spend === 'paid' || token.is.spend === 'bought') &&
  !bringsIn(token);

/** Not yet done: "will have paid", "va pagata", "must be paid". */
const isPending = (verb: Token): boolean =>
  isNegated(verb, 4) ||
  (before(verb, 'about').is.tense === 'future' &&
    !before(verb, 'about').is.rescheduled &&
    !before(verb, 'about').is.expense &&
    before(verb, 'about').is.stop === true);

const directionOf = (
  {tokens, has}: Sentence,
  verbs: Token[],
  lessons: LearnedWord[],
): TransactionType => {
  const isIn = verbs.some(bringsIn);
  const paysOut = verbs.some(
    verb =>
      takesOut(verb) &&
      !(
        verb.is.give &&
        has.income &&
        !verb.prev.is.self &&
        verb.index > (tokens.find(it => it.is.income)?.index ?? 0)
      ),
  );
  if (has.owed === 'in' || (isIn && !paysOut)) {
    return 'income';
  }
  if (paysOut || has.owed === 'out') {
    return isIn && verbs.findIndex(bringsIn) < verbs.findIndex(takesOut)
      ? 'income'
      : 'expense';
  }
  const taught = lessons.map(groupTaught).find(group => group !== null);
  if (taught && !fitsDirection(taught, 'expense')) {
    return 'income';
  }
  const isHanded = tokens.some(
    token => token.is.spend === 'handed' && token.is.give && !subjectOf(token),
  );
  const isEarned =
    tokens.some(token => token.is.income && !token.is.expense) ||
    (has.income &&
      !tokens.some(token => token.is.expense && !token.is.income) &&
      has.receive);
  const arrives = tokens.some(
    token =>
      token.is.receive === 'perhaps' &&
      (after(token, 'about', 'article').numeral ||
        after(token, 'about', 'article').is.currency ||
        after(token, 'article').is.banknote ||
        (!has.expense && !has.shop)) &&
      !has.bill &&
      has.expense !== 'fines',
  );
  const isFromSomeone = tokens.some(
    token =>
      token.is.from &&
      token.prev.claimed &&
      (after(token, 'possessive', 'article').is.payer ||
        after(token, 'possessive', 'article').is.person),
  );
  const isSigned = tokens.some(
    token =>
      token.text === '+' &&
      token.next.claimed &&
      !token.prev.claimed &&
      ((token.next.glued && !has.expense) || token.index === 0),
  );
  return (isEarned && (!isHanded || has.receive || has.income !== 'gifts')) ||
    arrives ||
    isFromSomeone ||
    isSigned
    ? 'income'
    : 'expense';
};

const stateOf = (
  sentence: Sentence,
  verbs: Token[],
  direction: TransactionType,
  isDue: boolean,
): Movement['state'] => {
  const {has, tokens} = sentence;
  const done = verbs.filter(verb => !isPending(verb));
  const hasArrived =
    direction === 'income' &&
    tokens.some(token => token.is.receive && !isNegated(token));
  if (
    has.unspent === 'surely' &&
    !done.some(
      verb => verb.is.spend === 'bought' || verb.is.give || verb.is.receive,
    )
  ) {
    return 'unspent';
  }
  if (
    done.length > 0 &&
    (done.length === verbs.length || has.spend === 'bought')
  ) {
    return 'stated';
  }
  if (verbs.length > 0) {
    return verbs.some(verb => verb.is.give || verb.is.receive)
      ? 'owed'
      : 'unspent';
  }
  const isAwaited = tokens.some(token => token.is.receive && isNegated(token));
  if (
    (has.owed && !(hasArrived && has.owed === 'either')) ||
    isAwaited ||
    (isDue && !has.intention && !has.spend)
  ) {
    return 'owed';
  }
  const handed = tokens.find(
    token => token.is.spend || token.is.receive || token.is.transfer,
  );
  if (handed && isNegated(handed)) {
    return 'unspent';
  }
  if (
    has.bill &&
    has.receive === 'perhaps' &&
    direction === 'expense' &&
    !has.spend
  ) {
    return 'owed';
  }
  if (hasArrived || direction === 'transfer' || (has.spend && !has.paperwork)) {
    return 'stated';
  }
  return has.unspent ? 'unspent' : 'implied';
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
    : directionOf(sentence, verbs, lessons);
  const state = stateOf(sentence, verbs, direction, isDue);
  const othersPaid = verbs.some(
    verb =>
      takesOut(verb) &&
      !!subjectOf(verb) &&
      !verb.next.is.toMe &&
      (verb.is.give || verb.is.spend === 'bought'),
  );
  return {
    state,
    direction,
    doubtful:
      othersPaid ||
      !!has.shared ||
      (verbs.some(bringsIn) &&
        verbs.some(takesOut) &&
        has.income !== 'refund') ||
      (state === 'stated' && has.owed === 'out' && false),
  };
};
