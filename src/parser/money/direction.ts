import type {LearnedWord} from '../../domain/records';
import {after, before, plays, type Sentence, type Token} from '../text/token';
import {fitsDirection, groupTaught} from './taught';
import {isNoun, namesPurchase} from './things';
import {bringsIn, reachesAnother} from './flows';
import {isHandedByName, isTakenByAnother, subjectOf} from './verbs';

/** "Salary paid today" and "storno addebito" are about the income that opens them. */
const outweighsIncome = (verb: Token, {tokens}: Sentence): boolean => {
  const income = tokens.find(token => token.is.income && !token.is.expense);
  const isOwnDoing =
    verb.prev.is.self ?? before(verb, 'about', 'auxiliary').is.self;
  return (
    !income ||
    verb.index < income.index ||
    !!isOwnDoing ||
    (!verb.is.give && income.is.income !== 'refund')
  );
};

/** "Got 50", "the money came in", but not "got a coffee", "the bill came" or "the sitter got 50". */
const arrives = (verb: Token, {tokens, has}: Sentence): boolean => {
  if (
    verb.is.receive !== 'perhaps' ||
    has.expense === 'fines' ||
    subjectOf(verb) ||
    (plays(verb.prev, 'expense', 'give') && !verb.next.is.toMe)
  ) {
    return false;
  }
  const object = after(verb, 'about', 'article', 'toMe');
  if (object.is.give && !verb.is.take) {
    return true;
  }
  return object.inFigure && !(verb.is.take && isNoun(object.next))
    ? !(has.bill && (verb.is.take || verb.prev.is.bill)) &&
        !tokens.some(token => token.is.from && token.next.is.toMe)
    : !has.bill && !verb.is.take && !tokens.some(namesPurchase);
};

/** "Presi 40 euro", with nothing bought after it, but not "the gas company took 40". */
const isTakenIn = (verb: Token, sentence: Sentence): boolean => {
  const {is, prev, next} = verb;
  return (
    !!is.take &&
    !is.receive &&
    !isTakenByAnother(verb, sentence) &&
    next.inFigure &&
    !next.next.is.to &&
    !(next.next.is.in && !next.next.next.is.wallet) &&
    !isNoun(next.next) &&
    !sentence.tokens.some(
      token =>
        (token.is.expense &&
          (token.index > verb.index || !!prev.is.auxiliary)) ||
        (token.is.of && token.prev.inFigure),
    )
  );
};

/** "50 from gran", "gift from gran 50", but not "cena da nonna 20". */
const isFromSomeone = (token: Token): boolean => {
  const {is, prev} = token;
  return (
    !!is.from &&
    (prev.inFigure ||
      (prev.index === 0 &&
        (prev.is.expense === 'presents' || plays(prev, 'money', 'wallet')))) &&
    plays(after(token, 'possessive', 'article'), 'payer', 'person')
  );
};

/** "Venmo from Jess", "20 quid from Dave". In Italian "20 euro da Mario" is a restaurant. */
const isFromName = ({is, prev, next}: Token, {tokens}: Sentence): boolean =>
  !!is.from &&
  isNoun(next) &&
  !next.listed &&
  ((prev.index === 0 && !!prev.is.wallet) ||
    (!is.at && prev.inFigure && !!tokens[0]?.inFigure && prev.index <= 2));

/** "Customer tip 5", "client deposit 200". */
const isPayersMoney = ({is, index, next}: Token): boolean =>
  index === 0 &&
  !!is.payer &&
  !!next.is.money &&
  !next.is.expense &&
  next.next.inFigure;

/** "Overtime was paid", "consegne pagate": it is work that was paid for, and nobody bought anything. */
export const isWorkPaid = (verb: Token, sentence: Sentence): boolean => {
  const {tokens, has} = sentence;
  return (
    verb.is.spend === 'paid' &&
    !!verb.is.give &&
    !(has.bill ?? has.paperwork ?? has.money) &&
    !verb.prev.is.self &&
    !tokens.some(token => token.is.expense) &&
    tokens.slice(0, verb.index).some(token => Number(token.is.work) >= 2)
  );
};

/** "Mum sent 20", "bonifico da Acme". */
const isGivenBySomeone = (token: Token, sentence: Sentence): boolean => {
  if (!token.is.give) {
    return false;
  }
  const giver = after(token.next, 'article', 'possessive');
  const isSentBy =
    !token.tense &&
    token.next.is.from &&
    giver.kind === 'word' &&
    !plays(giver, 'wallet', 'walletId', 'currency');
  return !!isSentBy || !!subjectOf(token) || isHandedByName(token, sentence);
};

/** "+200", and not the plus of a sum. */
const isSigned = (token: Token): boolean =>
  token.text === '+' &&
  token.next.inFigure &&
  (token.index === 0 ||
    (token.next.glued && !token.glued && !token.prev.inFigure));

/** "I gave the cleaner her wages" names an income, but somebody else's. */
const isHandedOver = (verb: Token): boolean =>
  verb.is.spend === 'handed' &&
  !!verb.is.give &&
  (!!verb.prev.is.self ||
    (verb.index === 0 && verb.tense === 'past' && !verb.next.is.income));

const namesIncome = ({tokens, has}: Sentence): boolean =>
  !!has.income &&
  tokens.some(
    token =>
      token.is.income &&
      (!token.is.expense || has.receive) &&
      !token.is.asidePrevious &&
      !before(token, 'article').is.clock,
  ) &&
  !tokens.some(isHandedOver);

const pointsInward = (token: Token, sentence: Sentence): unknown => {
  const {is} = token;
  return (
    (is.receive &&
      arrives(token, sentence) &&
      !sentence.tokens.some(isHandedOver)) ||
    (is.take && isTakenIn(token, sentence)) ||
    (is.from && (isFromSomeone(token) || isFromName(token, sentence))) ||
    (is.payer && isPayersMoney(token)) ||
    (is.give && isGivenBySomeone(token, sentence)) ||
    (is.and && isSigned(token))
  );
};

/** Of money that is not a transfer: whether it comes in. */
export const isIncome = (
  sentence: Sentence,
  verbs: Token[],
  lessons: LearnedWord[],
): boolean => {
  const {tokens, has} = sentence;
  const verb = verbs.find(
    token =>
      bringsIn(token) ||
      reachesAnother(token) ||
      outweighsIncome(token, sentence),
  );
  if (verb) {
    return bringsIn(verb) || isWorkPaid(verb, sentence);
  }
  if (has.owed === 'in' || (has.owed === 'out' && !has.income)) {
    return has.owed === 'in';
  }
  const taught = lessons.map(groupTaught).find(group => group !== null);
  return (
    (!!taught && !fitsDirection(taught, 'expense')) ||
    namesIncome(sentence) ||
    tokens.some(token => pointsInward(token, sentence))
  );
};
