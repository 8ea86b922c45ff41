import {yearAt} from '../readers/numeric-dates';
import {isMoneyWord} from '../readers/setting';
import {before, isMeasured, plays, type Token} from '../text/token';
import {namesPurchase} from './things';

/** "Room 12", "size is 9", "code: 4471". */
export const isLabelled = (token: Token): boolean => {
  const lead = token.prev.prev.is.period
    ? token.prev
    : before(token, 'copula', 'article');
  // A mark or a short code may part them: "flight UA 1482".
  const isParted =
    /^[:=.]$/.test(lead.text) || (!lead.listed && lead.text.length <= 2);
  // "Caparra stanza 550" is what the room costs.
  const isPaidFor =
    lead.is.expense && (isMoneyWord(lead.prev) || token.next.is.owed);
  return (
    !isPaidFor &&
    /^[^.,']*$/.test(token.text) &&
    !token.numeral?.fraction &&
    !!(isParted ? lead.prev : lead).is.label
  );
};

const isJoint = (mark: Token): boolean =>
  mark.glued &&
  mark.next.glued &&
  /^[-/:.]$/.test(mark.text) &&
  !!mark.prev.numeral &&
  !!mark.next.numeral;

/** "2x11,90". */
const isPriceOfSeveral = ({prev, numeral}: Token): boolean =>
  !!prev.is.times && prev.prev.value < 10 && numeral?.fraction.length === 2;

/** "39a", "r15", "24-17". */
const isPartOfCode = (first: Token, last: Token): boolean =>
  (first.glued && first.prev.kind === 'word' && !isPriceOfSeveral(first)) ||
  (last.next.glued && last.next.kind === 'word' && !last.next.is.times) ||
  isJoint(first.prev) ||
  isJoint(last.next);

/** "F-250", "unit C-118". */
const followsLetter = ({prev, value}: Token): boolean =>
  value >= 100 &&
  /^[b-dfghj-rtv]$/.test(prev.text) &&
  !prev.glued &&
  !prev.is.stop;

/** "x2", "3 x". */
const isMultiplier = (token: Token): boolean =>
  (!!token.prev.is.times && !token.prev.is.stop && token.value < 10) ||
  (!!token.next.is.times &&
    (token.next.glued ||
      !!token.next.next.numeral ||
      !!token.next.next.is.currency));

const followsDigits = ({kind, prev}: Token): boolean =>
  prev.kind === kind &&
  !prev.claimed &&
  !isMultiplier(prev) &&
  !yearAt(prev) &&
  !isLabelled(prev);

const leadsDigits = ({kind, next}: Token): boolean =>
  next.kind === kind &&
  !next.claimed &&
  next.numeral?.fraction === '' &&
  !next.next.is.currency;

/** A phone number, a year, or digits read out one by one. */
const isSerial = (token: Token): boolean =>
  /^0\d|^\d{6}/.test(token.text) ||
  (!!yearAt(token) && plays(token.prev, 'in', 'of', 'month', 'from', 'on')) ||
  followsDigits(token) ||
  leadsDigits(token);

/** "Alto 1,81", but not the price of a cable. */
const isDimension = (token: Token): boolean => {
  const {is} = before(token, 'copula');
  return !!is.dimension && !is.expense;
};

/** "26 and 18 inch". */
const sharesUnit = ({prev, next}: Token): boolean =>
  !!next.is.and &&
  !prev.is.expense &&
  !!next.next.numeral &&
  !!next.next.next.is.unit;

/** "Room 4.12", "version 2.10". */
const isVersion = ({text, prev}: Token): boolean =>
  /^\d\d?\.\d\d$/.test(text) &&
  !!prev.is.label &&
  !namesPurchase(prev) &&
  !namesPurchase(prev.prev);

/** Whether a number with no currency is a size, a dose, a code or part of a name. */
export const isOtherNumber = (
  first: Token,
  last: Token,
  isWholeNumber: boolean,
): boolean =>
  (isMeasured(last) && !last.next.is.each) ||
  isPartOfCode(first, last) ||
  sharesUnit(last) ||
  isVersion(first) ||
  isDimension(first) ||
  (isWholeNumber &&
    (isLabelled(first) ||
      isMultiplier(first) ||
      isSerial(first) ||
      followsLetter(first) ||
      (!!first.is.ambiguous && !plays(first.prev, 'expense', 'spend'))));
