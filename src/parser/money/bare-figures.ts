import type {Senses} from '../lexicon/roles';
import {isMoneyVerb} from '../readers/setting';
import {before, endsClause, plays} from '../text/token';
import type {Figure} from './figures';
import {isNoun, namesPurchase} from './things';

/** Few things are bought in greater numbers, and few cost less. */
const MOST_OF_A_THING = 4;
const TWO_DOZEN = 24;
const COUNTABLE: Senses['expense'][] = [
  'groceries',
  'drinks',
  'snacks',
  'coffee',
];

/** The only number of a line, with a noun after it: "paid 20 plumber", "15 taxi", "tesco 43 groceries". */
const isLonePrice = ({first: {prev, value}, last: {next}}: Figure): boolean => {
  const isSingular = !next.text.endsWith('s');
  const opensLine =
    prev.kind !== 'word' &&
    namesPurchase(next) &&
    !next.is.generic &&
    !COUNTABLE.includes(next.is.expense);
  return (
    (namesPurchase(prev) && !(prev.is.expense && next.is.expense)) ||
    prev.is.spend === 'paid' ||
    (value > TWO_DOZEN &&
      (isSingular || !next.listed) &&
      (!!prev.is.give || prev.is.receive === 'surely')) ||
    (isSingular &&
      (opensLine ||
        (value > TWO_DOZEN && !!next.tense) ||
        plays(prev, 'income', 'bill', 'money', 'paperwork')))
  );
};

/** One of several numbers, with a noun after it: "wings 16 beers 21". */
const isListedPrice = ({first: {prev, value}, last: {next}}: Figure): boolean =>
  (!!prev.is.expense &&
    !((next.is.generic ?? next.next.is.generic) && !next.is.expense)) ||
  (value > TWO_DOZEN && isNoun(prev) && !next.text.endsWith('s'));

/** A whole number in front of a noun counts it: "2 cinema tickets". */
const isCount = (figure: Figure, isAlone: boolean): boolean => {
  const {
    first: {value, numeral, prev},
    last: {next},
  } = figure;
  // "Burger 12 fries 4 shake 5": things and their prices take turns.
  const isInTurn = prev.is.expense && prev.prev.inFigure && next.next.inFigure;
  if (numeral?.fraction || isInTurn) {
    return false;
  }
  if (value <= MOST_OF_A_THING) {
    return isNoun(next) || !!next.is.of;
  }
  return (
    isNoun(next) && !(isAlone ? isLonePrice(figure) : isListedPrice(figure))
  );
};

/** "Invoice 52 for 1,464", "2 da 2,20", "fifa 24 59.99". */
const leadsToPrice = ({last: {next}}: Figure, figures: Figure[]): boolean => {
  const start = plays(next, 'at', 'from', 'for') ? next.next : next;
  return figures.some(figure => figure.first === start);
};

const closesItem = ({first, last: {next}}: Figure): boolean => {
  const {prev} = first;
  const followsItem =
    namesPurchase(before(first, 'copula')) ||
    prev.is.spend === 'paid' ||
    (prev.kind === 'word' && !prev.listed) ||
    (isNoun(prev) &&
      (prev.prev.inFigure || (prev.index === 0 && !!next.is.and))) ||
    (!!prev.is.at &&
      !!prev.prev.is.expense &&
      !!before(prev.prev, 'article').is.and) ||
    (!!prev.is.for &&
      namesPurchase(prev.prev) &&
      first.value > MOST_OF_A_THING);
  const endsItem =
    endsClause(next) ||
    namesPurchase(next) ||
    plays(next, 'and', 'of', 'for', 'on', 'asideNext') ||
    (isNoun(next) && !!next.next.numeral);
  return followsItem && endsItem;
};

/** "1.50+2", "15 e 20 euro", "and 15 on lunch". */
const isAdded = ({first: {prev}, last: {next}}: Figure): boolean =>
  prev.text === '+' ||
  (!!next.is.and && (next.text === '+' || next.next.inFigure)) ||
  (!!prev.is.and && plays(next, 'of', 'for', 'on', 'money', 'day', 'weekday'));

/** With no surer figure about, the last number will do, or one by a verb, or the only one that is no count. */
const isLikeliest = (figure: Figure, figures: Figure[]): boolean =>
  figures.every(
    other =>
      other.form === 'bare' ||
      (other.last.is.metres && isNoun(other.last.next)),
  ) &&
  (figure === figures[figures.length - 1] ||
    isMoneyVerb(before(figure.first, 'toMe', 'article')) ||
    figures.every(other => other === figure || isCount(other, false)));

/** "Our French one", "cena 120 in 4". */
const isHeadcount = ({first: {kind, value, prev}}: Figure): boolean =>
  (kind === 'spelled' && value === 1 && !prev.is.expense) ||
  (!!prev.is.in && value < 10);

/** Whether a number with no currency and no cents stands where a price would. */
export const couldBePrice = (figure: Figure, figures: Figure[]): boolean =>
  !isHeadcount(figure) &&
  !isCount(figure, figures.length === 1) &&
  !leadsToPrice(figure, figures) &&
  (closesItem(figure) || isAdded(figure) || isLikeliest(figure, figures));
