import {MAX_AMOUNT_CENTS} from '../../domain/limits';
import {isWhole, nearby, plays, type Sentence, type Token} from '../text/token';
import type {Figure} from './figures';
import {isLabelled} from './other-numbers';
import {isNoun, isRate, isSetAside, pricesAmong} from './prices';

export interface Amount {
  cents: number;
  currency: string | null;
  /** The surest form among the figures that make it up. */
  form: Figure['form'];
  /** The figures that were added up, and the largest of them. */
  prices: Figure[];
  largest: Figure;
  /** Another reading of the figures is as likely. */
  doubtful: boolean;
}

const MOST_FIGURES = 40;
const FORMS = ['named', 'priced', 'bare'] as const;

/** "3 coffees", "x3"; for a rate, any measure: "12.5 litres". */
const isCounting = (token: Token, price: Figure): boolean => {
  const {prev, next} = token;
  if (
    token.numeral === null ||
    next.is.month ||
    prev.is.paperwork ||
    isLabelled(token) ||
    (prev.is.clock && !plays(prev, 'of', 'from'))
  ) {
    return false;
  }
  if (isRate(price)) {
    return next.kind === 'word';
  }
  const isSize =
    plays(next, 'kilos', 'metres', 'seconds') || (next.glued && !next.is.times);
  const isNamed =
    isNoun(next) ||
    !!next.is.from ||
    plays(next, 'times', 'unit', 'period', 'of') ||
    !!prev.is.times ||
    (!!next.is.at && !isNoun(prev)) ||
    next.next.is.of === true;
  return (
    token.numeral.fraction === '' &&
    token.value >= 2 &&
    token.value <= (price.last.next.is.each ? 1000 : 60) &&
    isNamed &&
    !isSize
  );
};

/** How many were bought at this price. */
const countFor = (
  price: Figure,
  prices: Figure[],
  {tokens, has}: Sentence,
): number => {
  const {first, last} = price;
  if (
    last.next.is.times &&
    isWhole(last.next.next, 2, 99) &&
    last.next.next.next.kind !== 'word'
  ) {
    return last.next.next.value;
  }
  const isEach =
    isRate(price) ||
    !!last.next.is.each ||
    (!!first.prev.is.times && !first.prev.is.stop);
  if (!isEach && !(first.prev.is.at && !has.total)) {
    return 1;
  }
  const counts = (token: Token): boolean =>
    isCounting(token, price) &&
    !prices.some(
      other =>
        other.first.index <= token.index && token.index <= other.last.index,
    );
  const start = prices[prices.indexOf(price) - 1]?.last.index ?? -1;
  const earlier = tokens
    .slice(start + 1, first.index)
    .reverse()
    .find(counts);
  return (
    (earlier ?? (isEach ? nearby(last, 'next', 6, counts) : undefined))
      ?.value ?? 1
  );
};

/** "1 200 euro" may be twelve hundred. */
const maySpanSpace = ({first}: Figure): boolean =>
  first.prev.kind === 'digits' &&
  first.prev.value < 10 &&
  !isLabelled(first.prev) &&
  /^\d{3}\b/.test(first.text);

export const amountOf = (
  sentence: Sentence,
  figures: Figure[],
): Amount | null => {
  if (figures.length === 0) {
    return null;
  }
  const all = pricesAmong(figures.slice(0, MOST_FIGURES), sentence);
  const currency = all.find(price => price.currency)?.currency ?? null;
  const prices = all.filter(price => (price.currency ?? currency) === currency);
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
    doubtful:
      prices.length < all.length ||
      figures.length > MOST_FIGURES ||
      maySpanSpace(largest) ||
      isSetAside(largest) ||
      (prices.length > 1 && !!sentence.has.contrast),
  };
};
