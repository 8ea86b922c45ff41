import {after, before, nearby, plays, type Token} from '../text/token';
import {isNoun, namesPurchase} from './things';
import {isByAnother, subjectOf} from './verbs';

const isToMe = (verb: Token): boolean =>
  verb.next.is.toMe === 'after' ||
  !!nearby(verb, 'prev', 3, it => it.is.toMe === 'before');

const isWriter = ({is}: Token): boolean => !!is.self && !is.possessive;

/** A word that could name whoever paid: not the loan of "loan paid back". */
const mayBePayer = (subject: Token): boolean =>
  subject.kind === 'word' &&
  !subject.claimed &&
  !subject.term.isGrammar &&
  !subject.tense &&
  !plays(subject, 'bill', 'money', 'loan', 'paperwork');

/** "L'hotel ha saldato", "l'assicurazione ha pagato 900", but not "Luca ha pagato la cena". */
const isSettledByOther = (verb: Token): boolean => {
  const subject = before(verb, 'about', 'thirdPerson');
  const buysNothing =
    mayBePayer(subject) &&
    !subject.is.person &&
    !nearby(verb, 'next', 6, namesPurchase);
  return (
    !nearby(verb, 'next', 4, it => it.is.bill ?? it.is.to) &&
    (!!verb.is.repay ||
      buysNothing ||
      !!nearby(verb, 'prev', 5, it => it.is.payer))
  );
};

/** "The insurer paid back", "the school paid my salary", "was paid 300". */
const isPaidToWriter = (verb: Token): boolean => {
  const {prev, next} = verb;
  const subject = before(verb, 'about');
  if (subject.is.thirdPerson) {
    return isSettledByOther(verb);
  }
  if (prev.is.copula) {
    return prev.index === 0 && next.inFigure;
  }
  const givesBack =
    verb.is.repay &&
    verb.term.verbForm !== 'participle' &&
    !nearby(verb, 'next', 4, it => it.is.to);
  const paysDues =
    (next.is.self && next.next.is.income) ??
    (!subject.is.expense && next.is.paperwork);
  return mayBePayer(subject) && !!(givesBack || paysDues);
};

const isByPayer = (verb: Token): boolean => {
  const isPassive = verb.next.is.from || verb.next.is.deadline === 'by';
  if (verb.is.repay && verb.next.is.deadline === 'by') {
    return isNoun(after(verb.next, 'article', 'possessive'));
  }
  return !!(
    isPassive ? after(verb.next, 'article', 'possessive') : subjectOf(verb)
  )?.is.payer;
};

/** Someone else paying an invoice or a salary is paying the writer. */
const paysEarnings = (verb: Token): boolean =>
  isByAnother(verb) &&
  !!nearby(verb, 'next', 6, it => it.is.paperwork ?? it.is.income);

/** "Sent me a quote for 500" and "sent me the bill" send no money. */
const sendsPaper = (verb: Token): boolean =>
  verb.is.spend !== 'paid' &&
  !!nearby(
    verb,
    'next',
    8,
    ({is}) =>
      is.paperwork ??
      (is.owed === 'out' ||
        (is.expense === 'fines' && verb.is.spend === 'handed')),
  );

/** "The light bill got paid" is the bill's doing, not the writer's. */
const isSettled = (verb: Token): boolean => {
  if (!verb.is.spend || verb.prev.is.bill) {
    return !!verb.is.spend;
  }
  return (
    !!nearby(verb, 'prev', 2, it => it.is.auxiliary) &&
    !nearby(verb, 'prev', 3, it => it.is.self) &&
    !nearby(verb, 'prev', 10, it => plays(it, 'income', 'paperwork')) &&
    !!nearby(verb, 'prev', 10, it => plays(it, 'bill', 'expense'))
  );
};

/** What comes in the post and is not money: "received a parking fine", "ricevuta la bolletta". */
const receivesDemand = (verb: Token): boolean => {
  const object = after(verb, 'article', 'possessive');
  const {is, next} =
    isNoun(object) && object.next.is.bill ? object.next : object;
  return (
    !!verb.is.arrival &&
    !is.income &&
    !plays(next, 'give', 'income', 'money') &&
    (is.expense === 'fines' ||
      !!is.paperwork ||
      (!!is.bill && is.expense !== 'rent'))
  );
};

/** "The council received its 200", "ha incassato da me", "ho rimborsato a Chiara": it arrived at the other end. */
export const reachesAnother = (verb: Token): boolean => {
  const {is, prev, next} = verb;
  if (!is.receive || is.give || isToMe(verb)) {
    return false;
  }
  const isRefundTo = (token: Token): unknown =>
    token.is.to &&
    (after(token, 'article', 'possessive').is.person ??
      (isNoun(token.next) && !token.next.listed));
  return !!(
    (next.is.possessive && !next.is.self && next.next.inFigure) ||
    nearby(verb, 'next', 4, it => it.is.from && isWriter(it.next)) ||
    (is.income === 'refund' &&
      verb.tense === 'past' &&
      (prev.index < 0 || prev.is.self) &&
      nearby(verb, 'next', 4, isRefundTo))
  );
};

const isReceived = (verb: Token): boolean =>
  verb.is.receive === 'surely' &&
  !reachesAnother(verb) &&
  !isSettled(verb) &&
  !receivesDemand(verb) &&
  !(verb.is.loan && isNoun(verb.prev));

/** "That left me 20 poorer". */
const leavesPoorer = (verb: Token): boolean =>
  !!nearby(verb, 'next', 6, it => it.is.outcome === 'worse');

export const bringsIn = (token: Token): boolean =>
  isReceived(token) ||
  (!!token.is.give &&
    ((isToMe(token) && !leavesPoorer(token)) ||
      isByPayer(token) ||
      isPaidToWriter(token) ||
      paysEarnings(token)) &&
    !sendsPaper(token));

export const takesOut = (token: Token): boolean =>
  reachesAnother(token) ||
  token.is.outcome === 'worse' ||
  ((token.is.spend === 'paid' || token.is.spend === 'bought') &&
    !bringsIn(token));

/** "Dad paid", "my wife bought": whose money it was is not said. */
export const isPaidByAnother = (verb: Token): boolean =>
  takesOut(verb) &&
  !verb.is.receive &&
  (verb.is.give || verb.is.spend === 'bought'
    ? isByAnother(verb)
    : !!(
        verb.prev.is.thirdPerson ??
        (!verb.next.is.toMe &&
          !verb.prev.is.auxiliary &&
          subjectOf(verb)?.is.person)
      ));
