import type {LearnedWord} from '../../domain/records';
import {after, before, plays, type Sentence, type Token} from '../text/token';
import {fitsDirection, groupTaught} from './taught';
import {isNoun, namesPurchase} from './things';
import {bringsIn, subjectOf} from './verbs';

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
    plays(verb.prev, 'expense', 'give')
  ) {
    return false;
  }
  const object = after(verb, 'about', 'article');
  return object.inFigure && !(verb.is.take && isNoun(object.next))
    ? !(has.bill && (verb.is.take || verb.prev.is.bill)) &&
        !tokens.some(token => token.is.from && token.next.is.toMe)
    : !has.bill && !verb.is.take && !tokens.some(namesPurchase);
};

/** "Presi 40 euro", with nothing bought. */
const isTakenIn = (verb: Token, {tokens}: Sentence): boolean =>
  !!verb.is.take &&
  !verb.is.receive &&
  verb.next.inFigure &&
  !plays(verb.next.next, 'to', 'in') &&
  !tokens.some(
    token => token.is.expense ?? (token.is.of && token.prev.inFigure),
  );

const isFromSomeone = (token: Token): boolean =>
  !!token.is.from &&
  token.prev.inFigure &&
  plays(after(token, 'possessive', 'article'), 'payer', 'person');

/** "Mum sent 20", "bonifico da Acme". */
const isGivenBySomeone = (token: Token): boolean => {
  if (!token.is.give) {
    return false;
  }
  const giver = after(token.next, 'article', 'possessive');
  const isSentBy =
    !token.tense &&
    token.next.is.from &&
    giver.kind === 'word' &&
    !plays(giver, 'wallet', 'walletId', 'currency');
  return !!isSentBy || !!subjectOf(token);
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
  tokens.some(token => token.is.income && (!token.is.expense || has.receive)) &&
  !tokens.some(isHandedOver);

/** Of money that is not a transfer: whether it comes in. */
export const isIncome = (
  sentence: Sentence,
  verbs: Token[],
  lessons: LearnedWord[],
): boolean => {
  const {tokens, has} = sentence;
  const verb = verbs.find(
    token => bringsIn(token) || outweighsIncome(token, sentence),
  );
  if (verb) {
    return bringsIn(verb);
  }
  if (has.owed === 'in' || (has.owed === 'out' && !has.income)) {
    return has.owed === 'in';
  }
  const taught = lessons.map(groupTaught).find(group => group !== null);
  return (
    (!!taught && !fitsDirection(taught, 'expense')) ||
    namesIncome(sentence) ||
    tokens.some(
      token =>
        (arrives(token, sentence) && !tokens.some(isHandedOver)) ||
        isTakenIn(token, sentence) ||
        isFromSomeone(token) ||
        isGivenBySomeone(token) ||
        isSigned(token),
    )
  );
};
