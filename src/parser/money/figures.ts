import {type Numeral, toUnits} from '../../domain/numerals';
import {mayOpenQuantity, withHundreds} from '../readers/quantity';
import type {Setting} from '../readers/setting';
import {gather, isWhole, type Sentence, type Token} from '../text/token';
import {centsAfter} from './cents';
import {currencyAfter, currencyBefore, currencyOf} from './currency';
import {isLabelled, isOtherNumber} from './other-numbers';
import {wholePartAt} from './whole-part';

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

const MOST_DIGITS = 15;

const centsOf = (numeral: Numeral, scale = '1'): number =>
  numeral.whole.length > MOST_DIGITS
    ? NaN
    : Number(toUnits(numeral, scale.length + 1) ?? NaN);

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
    (first.glued && first.prev.kind === 'word') ||
    (next.is.ambiguous && (setting.body || isLabelled(first)))
  ) {
    return null;
  }
  const currency = next.is.cent === 'any' ? null : next.is.cent;
  return {cents: first.value, currency, form: 'named', first, last: next};
};

/** "Size 43 euro 79", "numero trentuno trentanove euro", "vol 14 e 15". */
const isLabelBeforePrice = (number: Token): boolean => {
  const {next} = number;
  return (
    isLabelled(number) &&
    !!(
      next.numeral ??
      next.is.and ??
      (next.is.currency && next.next.kind === 'digits')
    )
  );
};

/** The Swiss "106.-". */
const isRounded = ({next}: Token): boolean =>
  next.text === '.' && next.next.text === '-' && next.next.glued;

/** Dictation leaves out the hundred: "two forty nine ninety nine". */
const spokenPriceAt = (first: Token): Figure | null => {
  const {value, last: tens} = withHundreds(first);
  const last = tens.next;
  return tens !== first && last.kind === 'spelled' && isWhole(last, 10, 99)
    ? {
        cents: value * 100 + last.value,
        currency: null,
        form: 'priced',
        first,
        last,
      }
    : null;
};

const figureAt = (
  number: Token,
  sentence: Sentence,
  setting: Setting,
): Figure | null => {
  const leading = currencyBefore(number, sentence, setting);
  const whole =
    !leading && isLabelBeforePrice(number)
      ? null
      : wholePartAt(number, leading);
  if (!whole) {
    return null;
  }
  const trailing =
    leading && whole.last.next.next.numeral
      ? null
      : currencyAfter(whole.last, sentence, setting);
  const rest = centsAfter(number, trailing ?? whole.last, sentence.language);
  const closing =
    rest && !trailing ? currencyAfter(rest.last, sentence, setting) : null;
  const currency = currencyOf(trailing ?? leading ?? closing ?? number);
  const {scale} = whole.last.is;
  const isPriced =
    scale ||
    (rest && !rest.last.is.fraction) ||
    isRounded(number) ||
    whole.numeral.fraction.length === 2;
  // "One sixty" is a hundred and sixty when it is a bill, or has its currency last.
  const isHundreds =
    rest?.last === number.next &&
    number.value < (closing && sentence.has.income ? 100 : 10) &&
    !leading &&
    (closing ?? sentence.has.bill);
  return {
    cents:
      (centsOf(whole.numeral, scale) + (rest?.value ?? 0)) *
      (isHundreds ? 100 : 1),
    currency,
    form: currency ? 'named' : isPriced ? 'priced' : 'bare',
    first: leading ?? number,
    last: closing ?? rest?.last ?? trailing ?? whole.last,
  };
};

/** Claims a figure's tokens as money, or lets them go again. */
export const mark = ({first, last}: Figure, isMoney: boolean): void => {
  for (let part = first; part !== last.next; part = part.next) {
    part.claimed = part.inFigure = isMoney;
  }
};

const mayOpenFigure = (token: Token): unknown =>
  mayOpenQuantity(token) || token.is.banknote;

const mayHoldFigure = ({has, numbers}: Sentence): unknown =>
  numbers > 0 || (has.currency ?? has.scale ?? has.banknote);

export const readFigures = (sentence: Sentence, setting: Setting): Figure[] =>
  !mayHoldFigure(sentence)
    ? []
    : gather(sentence, mayOpenFigure, token => {
        const figure =
          smallChangeAt(token, setting) ??
          spokenPriceAt(token) ??
          figureAt(token, sentence, setting);
        if (
          !figure ||
          (figure.form !== 'named' &&
            isOtherNumber(figure.first, figure.last, figure.form === 'bare'))
        ) {
          return null;
        }
        mark(figure, true);
        return figure;
      });
