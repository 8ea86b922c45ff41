import {after, before, nearby, plays, type Token} from '../text/token';
import {isNoun, namesPurchase} from './things';
import {isByAnother, subjectOf} from './verbs';

const isToMe = (verb: Token): boolean =>
  verb.next.is.toMe === 'after' ||
  !!nearby(verb, 'prev', 3, it => it.is.toMe === 'before');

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
const isSettled = (verb: Token): boolean =>
  !!verb.is.spend && !!verb.prev.is.bill;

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

const isReceived = (verb: Token): boolean =>
  verb.is.receive === 'surely' &&
  !isSettled(verb) &&
  !receivesDemand(verb) &&
  !(verb.is.loan && isNoun(verb.prev)) &&
  !(verb.next.is.from && verb.next.next.is.toMe);

export const bringsIn = (token: Token): boolean =>
  isReceived(token) ||
  (!!token.is.give &&
    (isToMe(token) ||
      isByPayer(token) ||
      isPaidToWriter(token) ||
      paysEarnings(token)) &&
    !sendsPaper(token));

export const takesOut = (token: Token): boolean =>
  (token.is.spend === 'paid' || token.is.spend === 'bought') &&
  !bringsIn(token);

/** "Dad paid", "my wife bought": whose money it was is not said. */
export const isPaidByAnother = (verb: Token): boolean =>
  takesOut(verb) &&
  (verb.is.give || verb.is.spend === 'bought'
    ? isByAnother(verb)
    : !!verb.prev.is.thirdPerson);
