import {yearAt} from '../readers/calendar-dates';

import {before, isMeasured, plays, type Token} from '../text/token';
import {namesPurchase} from './things';

/** "Room 12", "size is 9", "code: 4471". */
export const isLabelled = (token: Token): boolean => {
  const lead = token.prev.prev.is.period
    ? token.prev
    : before(token, 'copula', 'article');
  const isParted =
    lead.text === ':' ||
    lead.text === '=' ||
    lead.text === '.' ||
    (!lead.listed && lead.text.length <= 2);
  return (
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

/** "39a", "r15", "24-17". */
const isPartOfCode = (first: Token, last: Token): boolean =>
  (first.glued && first.prev.kind === 'word') ||
  (last.next.glued && last.next.kind === 'word' && !last.next.is.times) ||
  isJoint(first.prev) ||
  isJoint(last.next);

/** "x2", "3 x". */
const isMultiplier = (token: Token): boolean =>
  (!!token.prev.is.times && !token.prev.is.stop && token.value < 10) ||
  (!!token.next.is.times &&
    (token.next.glued ||
      !!token.next.next.numeral ||
      !!token.next.next.is.currency));

/** A phone number, a year, or digits read out one by one. */
const isSerial = (token: Token): boolean =>
  /^0\d|^\d{6}/.test(token.text) ||
  (!!yearAt(token) && plays(token.prev, 'in', 'of', 'month', 'from', 'on')) ||
  (token.prev.kind === token.kind &&
    !isMultiplier(token.prev) &&
    !yearAt(token.prev) &&
    !isLabelled(token.prev) &&
    !token.prev.claimed) ||
  (token.next.kind === token.kind &&
    token.next.numeral?.fraction === '' &&
    !token.next.next.is.currency &&
    !token.next.claimed);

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
  isVersion(first) ||
  (!!before(first, 'copula').is.dimension &&
    !before(first, 'copula').is.expense) ||
  (isWholeNumber &&
    (isLabelled(first) ||
      isMultiplier(first) ||
      isSerial(first) ||
      (!!first.is.ambiguous && !plays(first.prev, 'expense', 'spend'))));
