import type {Senses} from '../lexicon/vocabulary';
import {isMoneyVerb} from '../readers/setting';
import {
  after,
  before,
  endsClause,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import type {Figure} from './figures';
import {namesPurchase} from './purpose';

/** Few things are bought in greater numbers, and few cost less. */
const MOST_OF_A_THING = 4;

const COUNTABLE: Senses['expense'][] = [
  'groceries',
  'drinks',
  'snacks',
  'coffee',
];

export const isNoun = (token: Token): boolean =>
  token.kind === 'word' &&
  !token.claimed &&
  !plays(token, 'paperwork', 'income', 'bill', 'money') &&
  (!token.term.isGrammar || plays(token, 'sets', 'reps'));

/** A whole number in front of a noun counts it: "2 cinema tickets", but not "wings 16 beers 21". */
const isCount = ({first, last}: Figure, isAlone: boolean): boolean => {
  const {prev} = first;
  const {next} = last;
  if (first.numeral?.fraction) {
    return false;
  }
  if (!isNoun(next)) {
    return !!next.is.of && first.value <= MOST_OF_A_THING;
  }
  const closesItem =
    namesPurchase(prev) &&
    (isAlone ? !(prev.is.expense && next.is.expense) : !!prev.is.expense);
  const isSingular = !next.text.endsWith('s');
  const followsPayment =
    isAlone &&
    (prev.is.spend === 'paid' ||
      (isSingular && plays(prev, 'income', 'bill', 'money', 'paperwork')));
  const opensItem =
    isAlone &&
    isSingular &&
    prev.kind !== 'word' &&
    namesPurchase(next) &&
    !COUNTABLE.includes(next.is.expense);
  const isTooMany = !isAlone && first.value > 24 && isNoun(prev) && isSingular;
  return !(
    first.value > MOST_OF_A_THING &&
    (closesItem || followsPayment || opensItem || isTooMany)
  );
};

/** "Invoice 52 for 1,464", "2 da 2,20", "fifa 24 59.99". */
const leadsToPrice = ({last}: Figure, figures: Figure[]): boolean => {
  const start = plays(last.next, 'at', 'from', 'for')
    ? last.next.next
    : last.next;
  return figures.some(figure => figure.first === start);
};

/** Beside a surer figure, a bare number is a price only where a list has one. */
const isItemised = ({first, last}: Figure): boolean => {
  const {prev} = first;
  const {next} = last;
  const endsItem =
    endsClause(next) ||
    namesPurchase(next) ||
    plays(next, 'and', 'of', 'for', 'on', 'asideNext') ||
    (isNoun(next) && !!next.next.numeral);
  const followsItem =
    namesPurchase(before(first, 'copula')) ||
    prev.is.spend === 'paid' ||
    (prev.kind === 'word' && !prev.listed) ||
    (!!prev.is.for &&
      namesPurchase(prev.prev) &&
      first.value > MOST_OF_A_THING);
  return (
    (followsItem && endsItem) ||
    prev.text === '+' ||
    next.text === '+' ||
    (!!prev.is.and && plays(next, 'of', 'for', 'on', 'money'))
  );
};

export const isSetAside = ({first, last}: Figure): boolean =>
  !!(
    first.prev.is.asideNext ??
    before(first, 'of', 'article', 'about', 'copula').is.asideNext ??
    after(last, 'of', 'in').is.asidePrevious
  );

const isTotal = ({first, last}: Figure): boolean =>
  !!(
    before(first, 'copula', 'pause', 'of', 'about', 'auxiliary').is.total ??
    last.next.is.total
  );

export const isRate = ({last: {next}}: Figure): boolean =>
  !!next.is.per || (next.text === '/' && !next.next.is.period);

/** Narrows the figures to those that pass, unless none does. */
const prefer = (
  figures: Figure[],
  test: (figure: Figure) => boolean,
): Figure[] => {
  const passing = figures.filter(test);
  return passing.length > 0 ? passing : figures;
};

/** The figures that add up to what was paid. */
export const pricesAmong = (
  figures: Figure[],
  {tokens}: Sentence,
): Figure[] => {
  const hasSurer = figures.some(figure => figure.form !== 'bare');
  const candidates = figures.filter(
    figure =>
      figure.form !== 'bare' ||
      (!isCount(figure, figures.length === 1) &&
        !leadsToPrice(figure, figures) &&
        ((!hasSurer && figure === figures[figures.length - 1]) ||
          isItemised(figure) ||
          (!hasSurer && isMoneyVerb(before(figure.first, 'toMe', 'article'))) ||
          (!hasSurer &&
            figures.every(
              other => other === figure || isCount(other, false),
            )))),
  );
  const isStated = candidates.some(({first}) => first.prev.is.give);
  // "It was 100, paid 70".
  const paid = prefer(
    candidates,
    figure => !isSetAside(figure) && !(isStated && figure.first.prev.is.copula),
  );
  const last = paid[paid.length - 1];
  const total = paid.find(
    figure => isTotal(figure) && (figure === last || figure.last.next.is.total),
  );
  // "Marked 90 but I got it for 54".
  const isBargain =
    last &&
    plays(last.first.prev, 'for', 'spend', 'about') &&
    tokens
      .slice(paid[0]?.last.index, last.first.index)
      .some(token => token.is.contrast);
  const settled = total ?? (isBargain && last);
  // Beside what was paid, a price per litre or per head only explains it.
  return settled
    ? [settled]
    : prefer(
        paid,
        figure =>
          !isRate(figure) &&
          !(
            figure === last &&
            figure.last.next.is.each &&
            !figure.first.prev.is.at
          ),
      );
};
