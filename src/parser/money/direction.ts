import type {LearnedWord} from '../../domain/records';
import {
  after,
  before,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {fitsDirection, groupTaught, namesPurchase} from './purpose';

/** Whoever is named just before the verb: "the client paid", "mum sent". */
const subjectOf = (verb: Token): Token | undefined => {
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
  nearby(verb, 'prev', 3, it => it.is.toMe === 'before') !== undefined;

/** Done by somebody other than the writer: "Hendo paid", "la società ha saldato". */
const isByAnother = (verb: Token): boolean => {
  const {prev} = verb;
  const isNamed =
    prev.kind === 'word' &&
    (!!prev.is.wallet ||
      (!prev.listed &&
        prev.index === 0 &&
        plays(verb.next, 'article', 'possessive')));
  return (
    !!subjectOf(verb) ||
    isNamed ||
    (!!before(verb, 'about').is.thirdPerson && !!verb.is.give)
  );
};

const settlesInvoice = (verb: Token): boolean =>
  !!subjectOf(verb)?.is.payer ||
  ((!!verb.next.is.from || verb.next.is.deadline === 'by') &&
    !!after(verb.next, 'article', 'possessive').is.payer) ||
  (isByAnother(verb) &&
    !!nearby(verb, 'next', 6, it => it.is.paperwork ?? it.is.income));

export const bringsIn = (token: Token): boolean =>
  token.is.receive === 'surely' ||
  (!!token.is.give && (isToMe(token) || settlesInvoice(token)));

export const takesOut = (token: Token): boolean =>
  (token.is.spend === 'paid' || token.is.spend === 'bought') &&
  !bringsIn(token);

/** "Dad paid", "my wife bought": whose money it was is not said. */
export const isPaidByAnother = (verb: Token): boolean =>
  takesOut(verb) &&
  (!!verb.is.give || verb.is.spend === 'bought') &&
  isByAnother(verb);

/** "Salary paid today" and "storno addebito" are about the income that opens them. */
const outweighsIncome = (verb: Token, {tokens}: Sentence): boolean => {
  const income = tokens.find(token => token.is.income && !token.is.expense);
  return (
    !income ||
    verb.index < income.index ||
    !!before(verb, 'about', 'auxiliary').is.self ||
    !!verb.prev.is.self ||
    (!verb.is.give && income.is.income !== 'refund')
  );
};

export const isFigure = (token: Token): boolean =>
  token.claimed && !plays(token, 'day', 'weekday');

/** "Got 50", "the money came in", but not "got a coffee" or "the bill arrived". */
const arrives = (token: Token, {tokens, has}: Sentence): boolean =>
  token.is.receive === 'perhaps' &&
  !(has.bill && (token.is.take || !isFigure(after(token, 'article')))) &&
  !subjectOf(token) &&
  !token.prev.is.expense &&
  !tokens.some(it => it.is.from && it.next.is.toMe) &&
  has.expense !== 'fines' &&
  (isFigure(after(token, 'about', 'article')) ||
    (!token.is.take && !tokens.some(namesPurchase)));

/** "Presi 40 euro", with nothing bought. */
const isTakenIn = (token: Token, {tokens}: Sentence): boolean =>
  !!token.is.take &&
  !token.is.receive &&
  isFigure(token.next) &&
  !tokens.some(it => it.is.expense ?? (it.is.of && it.prev.claimed));

const isFromSomeone = (token: Token): boolean =>
  !!token.is.from &&
  isFigure(token.prev) &&
  plays(after(token, 'possessive', 'article'), 'payer', 'person');

const isSigned = (token: Token): boolean =>
  token.text === '+' &&
  isFigure(token.next) &&
  (token.index === 0 ||
    (token.next.glued && !token.glued && !token.prev.claimed));

const namesIncome = ({tokens, has}: Sentence): boolean => {
  const isHandedOver = tokens.some(
    token =>
      token.is.spend === 'handed' &&
      token.is.give &&
      (token.prev.is.self ||
        (token.index === 0 &&
          token.is.tense === 'past' &&
          !token.next.is.income &&
          !has.receive)),
  );
  return (
    !isHandedOver &&
    tokens.some(token => token.is.income && (!token.is.expense || has.receive))
  );
};

/** Of money that is not a transfer: whether it comes in. */
export const isIncome = (
  sentence: Sentence,
  lessons: LearnedWord[],
): boolean => {
  const {tokens, has} = sentence;
  const verb = tokens.find(
    token =>
      bringsIn(token) || (takesOut(token) && outweighsIncome(token, sentence)),
  );
  if (verb || has.owed === 'in') {
    return !verb || bringsIn(verb);
  }
  if (has.owed === 'out' && !has.income) {
    return false;
  }
  const taught = lessons.map(groupTaught).find(group => group !== null);
  if (taught && !fitsDirection(taught, 'expense')) {
    return true;
  }
  return (
    namesIncome(sentence) ||
    tokens.some(
      token =>
        arrives(token, sentence) ||
        isTakenIn(token, sentence) ||
        isFromSomeone(token) ||
        isSigned(token) ||
        (token.is.give && subjectOf(token)),
    )
  );
};
