import {
  after,
  before,
  isNegated,
  nearby,
  plays,
  type Token,
} from '../text/token';

/** The person or payer named just before the verb: "the client paid", "mum sent". */
export const subjectOf = (verb: Token): Token | undefined => {
  const subject = before(verb, 'about', 'auxiliary', 'negation');
  const isObject = plays(
    before(subject, 'article', 'possessive'),
    'for',
    'with',
    'to',
    'of',
  );
  return plays(subject, 'payer', 'person') && !isObject ? subject : undefined;
};

const isToMe = (verb: Token): boolean =>
  verb.next.is.toMe === 'after' ||
  !!nearby(verb, 'prev', 3, it => it.is.toMe === 'before');

/** Done by somebody other than the writer: "Hendo paid the invoice", "la società ha saldato". */
export const isByAnother = (verb: Token): boolean => {
  const {prev, next} = verb;
  // A name or a noun that is no purchase, with the verb's object after it.
  const isSubject =
    prev.kind === 'word' &&
    (!prev.listed || prev.is.heading === 'work') &&
    !prev.tense &&
    !prev.claimed;
  const isNamed =
    !!prev.is.wallet || (isSubject && plays(next, 'article', 'possessive'));
  return (
    !!subjectOf(verb) ||
    (!!verb.is.give && (isNamed || !!before(verb, 'about').is.thirdPerson))
  );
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
  !!nearby(verb, 'next', 8, ({is}) => is.paperwork ?? is.owed === 'out');

/** "The light bill got paid" is the bill's doing, not the writer's. */
const isSettled = (verb: Token): boolean =>
  !!verb.is.spend && !!verb.prev.is.bill;

const isReceived = (verb: Token): boolean =>
  verb.is.receive === 'surely' &&
  !isSettled(verb) &&
  !(verb.next.is.from && verb.next.next.is.toMe);

export const bringsIn = (token: Token): boolean =>
  isReceived(token) ||
  (!!token.is.give &&
    (isToMe(token) || isByPayer(token) || paysEarnings(token)) &&
    !sendsPaper(token));

export const takesOut = (token: Token): boolean =>
  (token.is.spend === 'paid' || token.is.spend === 'bought') &&
  !bringsIn(token);

/** "Dad paid", "my wife bought": whose money it was is not said. */
export const isPaidByAnother = (verb: Token): boolean =>
  takesOut(verb) &&
  (!!verb.is.give || verb.is.spend === 'bought') &&
  isByAnother(verb);

/** "Haven't paid", "must be paid", "va versato". */
export const isUndone = (verb: Token): boolean =>
  isNegated(verb) || !!nearby(verb, 'prev', 2, it => it.is.modal);
