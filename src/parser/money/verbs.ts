import {
  after,
  before,
  isNegated,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {isNoun, namesPurchase} from './things';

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
    (!prev.listed ||
      prev.is.heading === 'work' ||
      (isNoun(prev) && !!next.is.possessive)) &&
    !prev.tense &&
    !prev.claimed;
  const isNamed =
    !!prev.is.wallet || (isSubject && plays(next, 'article', 'possessive'));
  return (
    !!subjectOf(verb) ||
    (!!verb.is.give && (isNamed || !!before(verb, 'about').is.thirdPerson))
  );
};

/** "Ah Gong gave 50", "the solicitor sent a legacy", with nobody else to receive it. */
export const isHandedByName = (verb: Token, {language}: Sentence): boolean =>
  language === 'en' &&
  verb.is.spend === 'handed' &&
  verb.tense === 'past' &&
  !verb.is.transfer &&
  isNoun(verb.prev) &&
  !namesPurchase(verb.prev) &&
  (verb.next.inFigure || verb.next.is.article === 'indefinite') &&
  !nearby(verb, 'next', 6, it => it.is.to);

/** "The gym took 35": somebody else did the taking. */
export const isTakenByAnother = (
  {is, prev}: Token,
  {language}: Sentence,
): boolean =>
  language === 'en' &&
  !!is.take &&
  !is.receive &&
  prev.kind === 'word' &&
  !prev.is.stop &&
  !prev.claimed &&
  !prev.is.work;

const isByPayer = (verb: Token): boolean => {
  const isPassive = verb.next.is.from || verb.next.is.deadline === 'by';
  return !!(
    isPassive ? after(verb.next, 'article', 'possessive') : subjectOf(verb)
  )?.is.payer;
};

/** "The insurer paid back", "l'hotel ha saldato", "the school paid my salary", but not "loan paid back". */
const isPaidToWriter = (verb: Token): boolean => {
  const {next} = verb;
  const isThirdPerson = !!before(verb, 'about').is.thirdPerson;
  const subject = before(verb, 'about', 'thirdPerson');
  const isOther =
    subject.kind === 'word' &&
    !subject.claimed &&
    !subject.term.isGrammar &&
    !subject.tense &&
    !plays(subject, 'bill', 'money', 'loan', 'paperwork');
  if (isThirdPerson) {
    return (
      !nearby(verb, 'next', 4, it => it.is.bill ?? it.is.to) &&
      (!!verb.is.repay ||
        !!nearby(verb, 'prev', 5, it => it.is.payer) ||
        (isOther &&
          !subject.is.person &&
          !nearby(verb, 'next', 6, namesPurchase)))
    );
  }
  return (
    (!!verb.prev.is.copula && verb.prev.index === 0 && next.inFigure) ||
    (isOther &&
      ((!!verb.is.repay &&
        verb.term.verbForm !== 'participle' &&
        !nearby(verb, 'next', 4, it => it.is.to)) ||
        (!!next.is.self && !!next.next.is.income) ||
        (!subject.is.expense && !!next.is.paperwork)))
  );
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

const isReceived = (verb: Token): boolean =>
  verb.is.receive === 'surely' &&
  !isSettled(verb) &&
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

/** "Haven't paid", "must be paid", "va versato". */
export const isUndone = (verb: Token): boolean =>
  isNegated(verb) || !!nearby(verb, 'prev', 2, it => it.is.modal);

/** Of a figure's first token: "devo ancora 250", "devo al liutaio 350", "must give back 80 to Imran". */
export const isPromised = (first: Token): boolean => {
  const modal = nearby(first, 'prev', 5, it => it.is.modal);
  const next = modal && after(modal, 'about');
  return (
    !!next &&
    (next === first ||
      (!!next.is.to && !!modal?.is.note) ||
      (first.index - next.index <= 2 &&
        !!after(first, 'currency').is.to &&
        !next.is.transfer))
  );
};
