import {isMoneyWord} from '../readers/setting';
import {before, isMeasured, plays, type Token} from '../text/token';
import {isNoun, thingAfter} from './things';

const DOZEN = 12;
/** "Iphone 15" is a model; "room 550" may be its rent. */
const LEAST_LABELLED_PRICE = 20;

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
  /^[-/:.']$/.test(mark.text) &&
  !!mark.prev.numeral &&
  !!mark.next.numeral;

/** "2x11,90". */
const isPriceOfSeveral = ({prev, numeral}: Token): boolean =>
  !!prev.is.times && prev.prev.value < 10 && numeral?.fraction.length === 2;

/** "39a", "r15", "24-17", "factor 50+". */
const isPartOfCode = (first: Token, last: Token): boolean =>
  (first.glued && first.prev.kind === 'word' && !isPriceOfSeveral(first)) ||
  (last.next.glued && last.next.kind === 'word' && !last.next.is.times) ||
  (last.next.glued && last.next.text === '+' && !last.next.next.glued) ||
  isJoint(first.prev) ||
  isJoint(last.next);

/** "x2", "3 x". */
const isMultiplier = (token: Token): boolean =>
  (!!token.prev.is.times && !token.prev.is.stop && token.value < 10) ||
  (!!token.next.is.times &&
    (token.next.glued ||
      !!token.next.next.numeral ||
      !!token.next.next.is.currency));

/** "18 cassette 30": a counted thing that can be bought, too. */
const isLooseUnit = ({is, glued}: Token): boolean =>
  !glued && !!is.unit && !!is.expense;

/** "Bought 3 books", but not "beer 5 crisps 2" or "paid 5 fees". */
const isCount = (token: Token): boolean =>
  token.value <= DOZEN &&
  thingAfter(token) === 'plural' &&
  (!isNoun(token.prev) || !!token.prev.tense) &&
  (token.prev.is.spend === 'bought' || !isMoneyWord(token.prev));

/** "Ate one", "sei stanco". */
const isPronoun = ({is, kind, value}: Token): boolean =>
  !!is.ambiguous || (kind === 'spelled' && value === 1);

/** Whether a number with no currency can only be a measure, a count or part of a code. */
export const isOtherNumber = (
  first: Token,
  last: Token,
  isWholeNumber: boolean,
): boolean =>
  (isMeasured(last) && !last.next.is.each && !isLooseUnit(last.next)) ||
  isPartOfCode(first, last) ||
  (isWholeNumber &&
    (isMultiplier(first) ||
      isCount(first) ||
      (first.value < LEAST_LABELLED_PRICE && isLabelled(first)) ||
      /^0\d|^\d{6}/.test(first.text) ||
      (isPronoun(first) && !plays(first.prev, 'expense', 'spend'))));
