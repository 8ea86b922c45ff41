import {MAX_AMOUNT_CENTS} from '../../domain/limits';
import {isGrammar} from '../lexicon/vocabulary';
import {
  after,
  before,
  endsClause,
  isWhole,
  nearby,
  type Sentence,
  type Token,
} from '../text/token';
import type {Figure} from './figures';
import {namesPurchase} from './purpose';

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

const isMoneyWord = ({is}: Token): boolean =>
  !!(
    is.spend === 'paid' ||
    is.receive === 'surely' ||
    is.owed ||
    is.total ||
    is.transfer ||
    is.wallet ||
    is.walletId ||
    is.money ||
    is.income ||
    is.paperwork
  );

/** A whole number in front of a noun counts it: "2 cinema tickets". */
const isCount = ({first, last, form}: Figure, figures: Figure[]): boolean => {
  const {next} = last;
  if (
    form !== 'bare' ||
    first.numeral?.fraction ||
    next.kind !== 'word' ||
    next.claimed
  ) {
    return false;
  }
  if (isGrammar(next.is) && !next.is.sets && !next.is.reps) {
    return next.is.of === true && first.value < 5;
  }
  const isListed =
    namesPurchase(first.prev) &&
    first.value > 4 &&
    (!!first.prev.is.expense || figures.length === 1);
  const isPaid =
    (isMoneyWord(first.prev) || first.prev.is.toMe === 'after') &&
    figures.length === 1;
  const leadsItem =
    figures.length === 1 &&
    first.prev.kind === 'edge' &&
    first.value > 6 &&
    namesPurchase(next) &&
    !/[si]$/.test(next.text);
  return !(isListed || isPaid || leadsItem);
};

const isUnitPrice = ({first, last}: Figure): boolean =>
  !!(
    last.next.is.each ||
    last.next.is.per ||
    (last.next.text === '/' && !last.next.next.is.period) ||
    first.prev.is.times ||
    first.prev.text === '@'
  );

/** How many were bought at this price: the nearest count that is not itself money. */
const countFor = (
  figure: Figure,
  {tokens}: Sentence,
  prices: Figure[],
  loosely: boolean,
): number | null => {
  const unit = figure.last.next.is.per || figure.last.next.text === '/';
  const isCounting = (token: Token): boolean =>
    (unit
      ? token.value > 0
      : token.numeral?.fraction === '' &&
        token.value >= 2 &&
        token.value <= 500) &&
    !prices.some(
      ({first, last}) =>
        token.index >= first.index && token.index <= last.index,
    ) &&
    (unit
      ? token.next.kind === 'word' && !token.next.is.month
      : (token.next.kind === 'word' ||
          token.next.is.times === true ||
          token.prev.is.times === true) &&
        !token.next.is.month &&
        !token.next.is.kilos &&
        !token.next.is.metres &&
        !token.next.is.seconds &&
        (loosely || (!token.next.is.unit && !token.next.is.period))) &&
    !token.prev.is.label &&
    !token.prev.is.clock;
  const start = prices[prices.indexOf(figure) - 1]?.last.index ?? -1;
  const earlier = tokens
    .slice(start + 1, figure.first.index)
    .reverse()
    .find(isCounting);
  return (
    (
      earlier ??
      (loosely ? nearby(figure.last, 'next', 6, isCounting) : undefined)
    )?.value ?? null
  );
};

const centsPaid = (
  figure: Figure,
  sentence: Sentence,
  prices: Figure[],
): number => {
  const {first, last} = figure;
  if (
    last.next.is.times &&
    isWhole(last.next.next, 2, 99) &&
    last.next.next.next.kind !== 'word'
  ) {
    return figure.cents * last.next.next.value;
  }
  const isEach = isUnitPrice(figure);
  const multiplies =
    isEach ||
    ((first.prev.is.at || first.prev.text === 'da') && !sentence.has.total);
  return Math.round(
    figure.cents *
      ((multiplies && countFor(figure, sentence, prices, isEach)) || 1),
  );
};

const isSetAside = ({first, last}: Figure): boolean =>
  !!(
    before(first, 'of', 'article', 'about', 'copula').is.asideNext ||
    first.prev.is.asideNext ||
    after(last, 'of', 'in').is.asidePrevious
  );

const isTotal = ({first, last}: Figure): boolean =>
  !!(
    before(first, 'copula', 'pause', 'of', 'about').is.total ||
    last.next.is.total
  );

/** Narrows the figures to those that pass, unless none does. */
const prefer = (
  figures: Figure[],
  test: (figure: Figure) => boolean,
): Figure[] => {
  const passing = figures.filter(test);
  return passing.length > 0 ? passing : figures;
};

const pricesAmong = (figures: Figure[]): Figure[] => {
  const hasSurer = figures.some(figure => figure.form !== 'bare');
  const candidates = figures.filter(figure => {
    const {first, last, form} = figure;
    const lead = before(first, 'copula', 'for', 'article');
    const runsIntoNext = figures.some(
      other =>
        other.first === last.next ||
        (other.first === last.next.next &&
          last.next.is.pause &&
          !namesPurchase(lead)),
    );
    const isItemised =
      (namesPurchase(lead) ||
        isMoneyWord(lead) ||
        last.next.text === '+' ||
        first.prev.text === '+' ||
        (first.prev.is.and && (last.next.is.of || last.next.is.for))) &&
      !last.next.is.at;
    return (
      form !== 'bare' ||
      (!isCount(figure, figures) &&
        !runsIntoNext &&
        (!hasSurer ||
          (isItemised &&
            (endsClause(last.next) ||
              !!last.next.is.and ||
              isGrammar(last.next.is) ||
              !!first.prev.is.expense))))
    );
  });
  const paid = prefer(candidates, figure => !isSetAside(figure));
  const totals = paid.filter(isTotal).slice(-1);
  const isRate = ({last}: Figure): boolean =>
    !!last.next.is.per || last.next.text === '/';
  return totals.length > 0 && totals[0] === paid[paid.length - 1]
    ? totals
    : prefer(paid, figure => !isRate(figure));
};

export const amountOf = (
  sentence: Sentence,
  figures: Figure[],
): Amount | null => {
  const prices = pricesAmong(figures.slice(0, 40));
  const paid = prices.map(price => centsPaid(price, sentence, prices));
  const largest = prices[paid.indexOf(Math.max(...paid))];
  const cents = paid.reduce((sum, one) => sum + one, 0);
  if (!largest || !(cents > 0 && cents <= MAX_AMOUNT_CENTS)) {
    return null;
  }
  const currencies = new Set(prices.flatMap(price => price.currency ?? []));
  const forms = prices.map(price => price.form);
  const {prev} = largest.first;
  return {
    cents: currencies.size > 1 ? paid[0] ?? cents : cents,
    currency: [...currencies][0] ?? null,
    form: forms.includes('named')
      ? 'named'
      : forms.includes('priced')
      ? 'priced'
      : 'bare',
    prices,
    largest,
    doubtful:
      currencies.size > 1 ||
      figures.length > 40 ||
      (prev.kind === 'digits' &&
        /^\d{3}\b/.test(largest.first.text) &&
        prev.value < 10 &&
        !prev.prev.is.label),
  };
};
