import {type Numeral, toUnits} from '../../domain/numerals';
import {isMeasured, yearAt} from '../readers/calendar-dates';
import {fractionAfter} from '../readers/quantity';
import type {Setting} from '../readers/setting';
import {
  before,
  claim,
  endsClause,
  gather,
  isFreeNumber,
  isWhole,
  type Sentence,
  type Token,
} from '../text/token';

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

const centsOf = (numeral: Numeral, scale: number): number => {
  const units =
    numeral.whole.length > 15
      ? null
      : toUnits(numeral, 2 + Math.round(Math.log10(scale)));
  return Number(units ?? NaN);
};

/** "Lost three pounds", "two pounds of beans". */
const isWeight = (
  unit: Token,
  {tokens, has}: Sentence,
  setting: Setting,
): boolean => {
  if (!unit.is.kilos) {
    return false;
  }
  const hasOtherMoney = tokens.some(
    token => token !== unit && token.is.currency,
  );
  const isOfBody =
    (setting.body ||
      setting.sport ||
      has.dimension ||
      tokens.some(token => token.is.offset === true && token.is.kilos)) &&
    !setting.money &&
    !(has.expense && unit.next.numeral);
  return (
    (unit.next.is.of &&
      (hasOtherMoney || unit.next.next.is.expense === 'groceries')) ||
    unit.next.is.measure === 'weight' ||
    (!!isOfBody && !isPriceOfVisit(tokens)) ||
    isShed(unit)
  );
};

const isPriceOfVisit = (tokens: Token[]): boolean =>
  tokens.some(
    ({is}) =>
      is.expense ||
      is.shop ||
      is.healthKind === 'visit' ||
      is.healthKind === 'medicine',
  ) && !tokens.some(({is}) => is.measure || is.exercise || is.intention);

const isShed = (unit: Token): boolean =>
  before(unit.prev, 'about').is.measure === 'weight' ||
  before(unit.prev, 'about').is.dimension === true;

const currencyAfter = (
  number: Token,
  sentence: Sentence,
  setting: Setting,
): Token | null => {
  const unit =
    number.next.is.of && number.is.scale ? number.next.next : number.next;
  const belongsToNext =
    unit.kind === 'mark' &&
    !unit.glued &&
    unit.next.glued &&
    unit.next.kind === 'digits';
  const isOrdinary =
    unit.is.ambiguous &&
    !(unit.glued
      ? !unit.next.glued || endsClause(unit.next)
      : unit.text.length > 1 && unit.next.kind === 'edge' && setting.money);
  return unit.is.currency &&
    !belongsToNext &&
    !isOrdinary &&
    !isWeight(unit, sentence, setting)
    ? unit
    : null;
};

const currencyBefore = (number: Token): Token | null => {
  const unit = number.prev;
  const isOrdinary =
    unit.is.kilos ||
    (unit.is.ambiguous &&
      !(unit.prev.is.spend === 'paid' && unit.text.length > 1));
  return unit.is.currency && !unit.claimed && !isOrdinary ? unit : null;
};

/** The cents that follow the whole part: "twelve euros fifty", "quattro e cinquanta". */
const centsAfter = (
  number: Token,
  end: Token,
): {cents: number; last: Token} | null => {
  const half = fractionAfter(end);
  if (half) {
    return {cents: half.value * 100, last: half.last};
  }
  const linked = end.next.is.and === true && end.next.kind === 'word';
  const rest = linked ? end.next.next : end.next;
  const {next} = rest;
  if (!isWhole(rest, 1, 99) || number.numeral?.fraction) {
    return null;
  }
  if (next.is.cent) {
    return {cents: rest.value, last: next};
  }
  const isCount =
    linked &&
    next.kind === 'word' &&
    !next.is.stop &&
    !next.is.article &&
    !next.is.each &&
    !next.is.total &&
    (rest.value < 10 || rest.value % 5 !== 0) &&
    !next.is.and;
  const isOwnFigure =
    (isMeasured(rest) && !(next.is.currency && end === number && !linked)) ||
    next.is.times ||
    (linked && next.is.for && rest.value < 10);
  const isSpoken =
    end.is.currency || end.prev.is.currency
      ? rest.kind === 'spelled' || linked || end !== number
      : rest.value >= 10 &&
        (linked
          ? (end.next.text === 'e' && rest.value % 5 === 0) ||
            (rest.kind === 'spelled' && end.next.text === 'e')
          : number.kind === 'spelled' && rest.kind === 'spelled');
  return isSpoken && !isCount && !isOwnFigure
    ? {cents: rest.value, last: rest}
    : null;
};

const figureAt = (
  first: Token,
  sentence: Sentence,
  setting: Setting,
): Figure | null => {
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
  const isOne =
    first.is.article === 'indefinite' &&
    ((next.is.currency && next.kind === 'word' && !next.is.ambiguous) ||
      (next.text === 'grand' && (next.next.is.stop || endsClause(next.next))));
  const numeral = isOne ? {whole: '1', fraction: ''} : first.numeral;
  if (!numeral) {
    return null;
  }
  const leading = currencyBefore(first);
  if (
    next.is.cent &&
    !leading &&
    !(next.is.ambiguous && setting.body) &&
    first.value < 1000
  ) {
    const currency = next.is.cent === 'any' ? null : next.is.cent;
    return {
      cents: numeral.fraction ? NaN : first.value,
      currency,
      form: 'named',
      first,
      last: next,
    };
  }
  const scale = next.is.scale && !(next.is.seconds && !leading) ? next : null;
  const trailing =
    leading && next.next.numeral
      ? null
      : currencyAfter(scale ?? first, sentence, setting);
  const end = trailing ?? scale ?? first;
  const rest = centsAfter(first, end);
  const closing =
    rest && !trailing ? currencyAfter(rest.last, sentence, setting) : null;
  const currency =
    (trailing ?? leading ?? closing)?.is.currency ?? first.is.currency ?? null;
  return {
    cents: centsOf(numeral, Number(scale?.is.scale ?? 1)) + (rest?.cents ?? 0),
    currency,
    form: currency
      ? 'named'
      : scale || rest || numeral.fraction.length === 2
      ? 'priced'
      : 'bare',
    first: leading ?? first,
    last: closing ?? rest?.last ?? end,
  };
};

/** A size, a dose, a code or part of a name. */
const isOtherNumber = ({first, last, form}: Figure): boolean => {
  const {prev} = first;
  const {next} = last;
  const isCode =
    (first.glued &&
      (prev.kind === 'word' || /^[/:#]$/.test(prev.text)) &&
      !prev.is.times) ||
    (next.glued &&
      (next.kind === 'word' ||
        (next.text === '/' && next.next.numeral) ||
        next.text === ':'));
  const isRange =
    (next.text === '-' && next.glued && next.next.glued && next.next.numeral) ||
    (prev.text === '-' && first.glued && prev.glued && prev.prev.numeral);
  const isLabelled =
    form === 'bare' &&
    (before(first, 'copula', 'article').is.label ||
      (prev.kind === 'mark' && prev.prev.is.label && prev.text !== ',') ||
      /^0\d|^\d{7}/.test(first.text) ||
      (yearAt(first) &&
        (prev.is.in || prev.is.of || prev.is.month || prev.is.from)));
  return !!(
    isMeasured(last) ||
    isCode ||
    isRange ||
    isLabelled ||
    (prev.is.times &&
      prev.prev.kind !== 'edge' &&
      (first.glued || (form === 'bare' && first.value < 10)) &&
      form === 'bare') ||
    (next.is.times &&
      form === 'bare' &&
      (next.next.numeral || next.glued || next.next.is.currency)) ||
    (first.is.ambiguous && !prev.is.expense && !prev.is.spend)
  );
};

export const readFigures = (sentence: Sentence, setting: Setting): Figure[] =>
  gather(sentence, token => {
    const figure =
      isFreeNumber(token) || token.is.banknote || token.is.article
        ? figureAt(token, sentence, setting)
        : null;
    if (!figure || (figure.form !== 'named' && isOtherNumber(figure))) {
      return null;
    }
    claim(figure.first, figure.last);
    return figure;
  });
