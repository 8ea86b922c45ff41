import type {Role} from '../lexicon/roles';
import {
  before,
  isTerse,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import type {Figure} from './figures';
import {namesPurchase} from './things';

/** Nobody notes a price below this without its currency or its thing. */
const LEAST_NOTED = 200;
const AFTER_PRICE: Role[] = [
  'of',
  'for',
  'day',
  'weekday',
  'wallet',
  'mood',
  'filler',
  'total',
  'per',
  'each',
];

export const isNear = (
  {first, last}: Figure,
  reach: number,
  test: (token: Token) => unknown,
): boolean =>
  !!(nearby(first, 'prev', reach, test) ?? nearby(last, 'next', reach, test));

export const isHandedOver = (figure: Figure): boolean =>
  isNear(figure, 4, token => plays(token, 'spend', 'receive', 'give'));

/** "Yoga 45" may be minutes; "gym 45" is a fee. */
const namesThing = (token: Token): boolean =>
  namesPurchase(token) && (!token.is.sport || plays(token, 'expense', 'shop'));

/** A place or a person named in passing makes no price of a number far from it. */
const namesAnything = (sentence: Sentence): boolean =>
  sentence.tokens.some(
    token =>
      namesThing(token) &&
      (!!token.is.expense || token.index === 0 || isTerse(sentence)),
  );

const isAtEnd = ({last: {next}}: Figure): boolean =>
  next.kind !== 'word' || plays(next, ...AFTER_PRICE);

/** "Coffee 2", "the rent is 900 now", "found a lamp for 15 at the market". */
const followsThing = (figure: Figure, {past}: Sentence): boolean => {
  const {
    first,
    first: {prev},
    last: {next},
  } = figure;
  const isPaidFor = past && !!prev.is.for && first.value > 4 && !!next.is.place;
  return (
    namesThing(before(first, 'pause', 'copula', 'about', 'for', 'of')) &&
    (isAtEnd(figure) || !prev.is.stop || isPaidFor)
  );
};

/** At either end of a line, with no preposition to give it another job. */
const standsApart = (figure: Figure, sentence: Sentence): boolean => {
  const {
    first: {prev, value},
    last: {next},
  } = figure;
  const isLedElsewhere =
    prev.is.stop &&
    !prev.claimed &&
    !prev.tense &&
    !plays(prev, 'for', 'copula', 'toMe');
  const closesLine =
    isTerse(sentence) ||
    (next.kind === 'edge' && !prev.is.stop && value < 1000);
  return (
    !isLedElsewhere && (isAtEnd(figure) ? closesLine : prev.kind !== 'word')
  );
};

/** "Hotel 2 notti a 80". */
const isPriceOfSeveral = (figure: Figure): boolean =>
  !!figure.first.prev.is.at &&
  isAtEnd(figure) &&
  !!nearby(figure.first.prev, 'prev', 3, it => it.value >= 2 && it.value <= 12);

/** Where a price stands: by its thing, by its verb, or apart. */
export const standsAsPrice = (
  figure: Figure,
  sentence: Sentence,
  isTaught: boolean,
): boolean => {
  const {
    first: {prev, value},
    last: {next},
  } = figure;
  if (followsThing(figure, sentence)) {
    return true;
  }
  if (sentence.has.unspent && plays(prev, 'at', 'copula', 'for', 'unspent')) {
    return value >= LEAST_NOTED || sentence.tokens.some(namesThing);
  }
  // "Preso 4 in fisica" is a mark.
  const isTaken =
    isHandedOver(figure) && !(prev.is.take && plays(next, 'in', 'to'));
  return (
    (isTaught || namesAnything(sentence)) &&
    (standsApart(figure, sentence) ||
      isTaken ||
      isPriceOfSeveral(figure) ||
      plays(next, 'each', 'per', 'total'))
  );
};
