import {type Numeral, toUnits} from '../../domain/numerals';
import {
  fractionAfter,
  mayOpenQuantity,
  type Quantity,
} from '../readers/quantity';
import type {Setting} from '../readers/setting';
import {
  claim,
  endsClause,
  gather,
  isMeasured,
  isNegated,
  isWhole,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {currencyAfter, currencyBefore, currencyOf} from './currency';
import {isLabelled, isOtherNumber} from './other-numbers';

/** A number that may be money. */
export interface Figure {
  /** NaN where the number has more decimals than money does. */
  cents: number;
  currency: string | null;
  /** Named: with a currency. Priced: with cents, or a "k". Bare: any other number. */
  form: 'named' | 'priced' | 'bare';
  first: Token;
  last: Token;
}

const ONE: Numeral = {whole: '1', fraction: ''};
const MOST_DIGITS = 15;

const centsOf = (numeral: Numeral, scale = '1'): number =>
  numeral.whole.length > MOST_DIGITS
    ? NaN
    : Number(toUnits(numeral, scale.length + 1) ?? NaN);

/** "Un euro", "a grand", but not "a grand day". */
const meansOne = ({is, next}: Token): boolean =>
  is.article === 'indefinite' &&
  next.kind === 'word' &&
  (next.is.scale
    ? next.text.length > 1 && (!!next.next.is.stop || endsClause(next.next))
    : !!next.is.currency);

/** Whether a number in this place is spoken as cents: "twelve euros fifty", "four twenty", "4 e 50". */
const soundsLikeCents = (number: Token, end: Token, rest: Token): boolean => {
  const link = rest.prev === end ? null : rest.prev;
  if (end !== number) {
    return true;
  }
  if (number.prev.is.currency) {
    return link !== null || rest.kind === 'spelled';
  }
  return (
    rest.value >= 10 &&
    (link
      ? !!link.is.beforeCents &&
        (rest.kind === 'spelled' || rest.value % 5 === 0)
      : number.kind === 'spelled' && rest.kind === 'spelled')
  );
};

/** "And 2 beers" is no part of the price before it. */
const countsSomething = (rest: Token): boolean =>
  rest.next.kind === 'word' &&
  !plays(
    rest.next,
    'stop',
    'each',
    'per',
    'total',
    'currency',
    'day',
    'weekday',
  ) &&
  rest.value < 10;

const centsAfter = (number: Token, end: Token): Quantity | null => {
  const half = fractionAfter(end);
  if (half) {
    return isMeasured(half.last) ? null : {...half, value: half.value * 100};
  }
  const rest =
    end.next.is.and && end.next.kind === 'word' ? end.next.next : end.next;
  if (!isWhole(rest, 1, 99) || number.numeral?.fraction || end.is.scale) {
    return null;
  }
  if (rest.next.is.cent) {
    return {value: rest.value, last: rest.next};
  }
  const closesPrice = rest.next.is.currency && rest.prev === number;
  const isOwnFigure =
    (isMeasured(rest) && !closesPrice) ||
    (rest.next.is.times && !rest.next.is.stop) ||
    countsSomething(rest);
  return !isOwnFigure && soundsLikeCents(number, end, rest)
    ? {value: rest.value, last: rest}
    : null;
};

/** "A tenner", "80p", "50 cents". */
const smallChangeAt = (first: Token, setting: Setting): Figure | null => {
  const {next} = first;
  if (first.is.banknote) {
    return {
      cents: Number(first.is.banknote) * 100,
      currency: null,
      form: 'named',
      first,
      last: first,
    };
  }
  if (
    !next.is.cent ||
    !isWhole(first, 1, 999) ||
    first.prev.is.currency ||
    (next.is.ambiguous && (setting.body || isLabelled(first)))
  ) {
    return null;
  }
  const currency = next.is.cent === 'any' ? null : next.is.cent;
  return {cents: first.value, currency, form: 'named', first, last: next};
};

const figureAt = (
  number: Token,
  sentence: Sentence,
  setting: Setting,
): Figure | null => {
  const {next} = number;
  const numeral = meansOne(number) && !isNegated(number) ? ONE : number.numeral;
  // "Size 43 euro 79", "numero trentuno trentanove euro".
  if (
    !numeral ||
    (isLabelled(number) &&
      (next.numeral ||
        next.is.and ||
        (next.is.currency && next.next.kind === 'digits')))
  ) {
    return null;
  }
  const leading = currencyBefore(number);
  // "Two and a half grand".
  const half = fractionAfter(number);
  const scale = (half?.last ?? number).next;
  const scaled = scale.is.scale ? scale : number;
  const whole =
    half && scaled !== number
      ? {...numeral, fraction: `${half.value}`.slice(2)}
      : numeral;
  const trailing =
    leading && next.next.numeral
      ? null
      : currencyAfter(scaled, sentence, setting);
  const rest = centsAfter(number, trailing ?? scaled);
  const closing =
    rest && !trailing ? currencyAfter(rest.last, sentence, setting) : null;
  const currency = currencyOf(trailing ?? leading ?? closing ?? number);
  const isPriced = scaled !== number || rest || numeral.fraction.length === 2;
  // No bill comes to 1.60: "one sixty" is then a hundred and sixty.
  const isHundreds =
    !currency && rest?.last === next && number.value < 10 && sentence.has.bill;
  return {
    cents:
      (centsOf(whole, scaled.is.scale) + (rest?.value ?? 0)) *
      (isHundreds ? 100 : 1),
    currency,
    form: currency ? 'named' : isPriced ? 'priced' : 'bare',
    first: leading ?? number,
    last: closing ?? rest?.last ?? trailing ?? scaled,
  };
};

export const readFigures = (sentence: Sentence, setting: Setting): Figure[] =>
  gather(
    sentence,
    token => mayOpenQuantity(token) || token.is.banknote,
    token => {
      const figure =
        smallChangeAt(token, setting) ?? figureAt(token, sentence, setting);
      if (
        !figure ||
        (figure.form !== 'named' &&
          isOtherNumber(figure.first, figure.last, figure.form === 'bare'))
      ) {
        return null;
      }
      claim(figure.first, figure.last);
      sentence.tokens
        .slice(figure.first.index, figure.last.index + 1)
        .forEach(part => (part.inFigure = true));
      return figure;
    },
  );
