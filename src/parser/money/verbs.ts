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

/** "Enel ha prelevato", "was withdrawn for my premium": a debit, and no cash for the writer. */
export const isDrawnByAnother = ({is, prev}: Token, {has}: Sentence): boolean =>
  is.transfer === 'withdraw' &&
  !!(
    prev.is.thirdPerson ??
    (plays(prev, 'copula', 'auxiliary') &&
      !prev.is.self &&
      !prev.prev.is.self &&
      (has.bill ?? has.expense))
  );

/** "Haven't paid", "must be paid", "va versato", "non me l'hanno ancora dato". */
export const isUndone = (verb: Token): boolean =>
  isNegated(verb) ||
  !!nearby(verb, 'prev', 2, it => it.is.modal) ||
  (!!verb.prev.is.about &&
    !!verb.prev.prev.is.thirdPerson &&
    !!nearby(verb, 'prev', 6, it => it.is.negation));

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
