import {MAX_AMOUNT_CENTS} from '../../domain/limits';
import type {ReadingContext} from '../reading';
import {isWhole, nearby, plays, type Sentence, type Token} from '../text/token';
import {settleCurrency} from './currency';
import {type Figure, isWithinAny} from './figures';
import {isLabelled} from './other-numbers';
import {isRate, pricesAmong} from './prices';
import {isNoun} from './things';

export interface Amount {
  cents: number;
  currency: string | null;
  /** The surest form among the figures that make it up. */
  form: Figure['form'];
  /** The figures that were added up, and the largest of them. */
  prices: Figure[];
  largest: Figure;
  /** Some prices were left out: they are in another currency, or too many. */
  isIncomplete: boolean;
}

const MOST_FIGURES = 40;
const MOST_BOUGHT = 60;
/** A larger measure is a size: "tv 55 pollici a 379". */
const MOST_MEASURED = 24;
const MOST_BOUGHT_EACH = 1000;
const FORMS = ['named', 'priced', 'bare'] as const;

/** An invoice's number, a day of the month or a clock time. */
const isSerial = (token: Token): boolean =>
  !!(token.next.is.month ?? token.prev.is.paperwork) ||
  isLabelled(token) ||
  token.prev.is.article === 'indefinite' ||
  (token.glued && !token.prev.is.times && token.prev.kind !== 'mark') ||
  (!!token.prev.is.clock && !plays(token.prev, 'of', 'from'));

/** "3 coffees", "x3", "2 da", "3 @", but not "5 kg" or "analisi 2 a". */
const countsThings = ({prev, next}: Token): boolean => {
  const isMeasure =
    plays(next, 'kilos', 'metres', 'seconds') || (next.glued && !next.is.times);
  const isPriceNext = !!next.is.at && !(next.is.to && isNoun(prev));
  return (
    !isMeasure &&
    (isNoun(next) ||
      (!!next.next.is.at && next.kind === 'word' && !next.is.stop) ||
      isPriceNext ||
      plays(next, 'times', 'unit', 'period', 'of') ||
      !!(prev.is.times ?? next.next.is.of))
  );
};

/** "Da 128 GB", "60x120". */
const isSize = ({prev, next}: Token, price: Figure): boolean =>
  (!!prev.is.at && !!next.is.unit) ||
  (!!next.is.times && !!next.next.numeral && next.next !== price.first) ||
  (!!prev.is.times && !!prev.prev.numeral);

/** A rate takes any measure, as in "12.5 litres"; another price takes a whole count. */
const isCountFor = (token: Token, price: Figure): boolean => {
  const most = price.last.next.is.each
    ? MOST_BOUGHT_EACH
    : token.next.is.unit
    ? MOST_MEASURED
    : MOST_BOUGHT;
  if (!token.numeral || isSerial(token) || isSize(token, price)) {
    return false;
  }
  return isRate(price)
    ? token.next.kind === 'word'
    : !token.numeral.fraction &&
        token.value >= 2 &&
        token.value <= most &&
        countsThings(token);
};

/** How many were bought at this price. */
const countFor = (
  price: Figure,
  prices: Figure[],
  {tokens, has}: Sentence,
): number => {
  const {
    first: {prev, index},
    last,
    last: {next},
  } = price;
  if (
    next.is.times &&
    isWhole(next.next, 2, MOST_BOUGHT) &&
    next.next.next.kind !== 'word'
  ) {
    return next.next.value;
  }
  const isEach =
    isRate(price) ||
    !!next.is.each ||
    (!!prev.is.times &&
      (!prev.is.stop || (prev.text === 'x' && !!prev.prev.numeral)));
  if (!isEach && !(prev.is.at && !has.total)) {
    return 1;
  }
  const counts = (token: Token): boolean =>
    isCountFor(token, price) && !isWithinAny(token, prices);
  const start = prices[prices.indexOf(price) - 1]?.last.index ?? 0;
  const earlier = tokens.slice(start, index).reverse().find(counts);
  return (
    (earlier ?? (isEach ? nearby(last, 'next', 6, counts) : undefined))
      ?.value ?? 1
  );
};

export const amountOf = (
  sentence: Sentence,
  figures: Figure[],
  wallets: ReadingContext['wallets'] = [],
): Amount | null => {
  if (figures.length === 0) {
    return null;
  }
  const all = pricesAmong(figures.slice(0, MOST_FIGURES), sentence);
  const named = all.find(price => price.currency)?.currency ?? null;
  const currency = named && settleCurrency(named, wallets);
  if (named && !currency) {
    return null;
  }
  const prices = all.filter(price => (price.currency ?? named) === named);
  const paid = prices.map(price =>
    Math.round(price.cents * countFor(price, prices, sentence)),
  );
  const largest = prices[paid.indexOf(Math.max(...paid))];
  const cents = paid.reduce((sum, one) => sum + one, 0);
  if (!largest || !(cents > 0 && cents <= MAX_AMOUNT_CENTS)) {
    return null;
  }
  return {
    cents,
    currency,
    form:
      FORMS.find(form => prices.some(price => price.form === form)) ?? 'bare',
    prices,
    largest,
    isIncomplete: prices.length < all.length || figures.length > MOST_FIGURES,
  };
};
