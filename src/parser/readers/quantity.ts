import {
  after,
  before,
  endsClause,
  isFreeNumber,
  isMeasured,
  isWhole,
  plays,
  type Token,
} from '../text/token';

export interface Quantity {
  value: number;
  last: Token;
}

/** "Half", "three quarters of an", "1/2". */
const fractionAt = (token: Token): Quantity | null => {
  if (token.is.fraction) {
    return {value: Number(token.is.fraction), last: token};
  }
  const {next} = token;
  if (!isWhole(token, 1, 3)) {
    return null;
  }
  if (next.is.fraction === '0.25') {
    return {value: token.value / 4, last: next};
  }
  return next.text === '/' && isWhole(next.next, token.value + 1, 4)
    ? {value: token.value / next.next.value, last: next.next}
    : null;
};

/** The "and a half" that may follow a number or its unit. */
export const fractionAfter = (token: Token): Quantity | null =>
  token.next.is.and ? fractionAt(after(token.next, 'article')) : null;

/** A quick test, which spares most tokens the readers. */
export const mayOpenQuantity = ({numeral, is, next}: Token): unknown =>
  numeral ??
  is.fraction ??
  (is.article === 'indefinite' && next.term.isGrammar);

/** How many of a unit: "3", "an", "half an", "two and a half", "10 1/2". */
export const quantityAt = (token: Token): Quantity | null => {
  const fraction = fractionAt(token);
  if (fraction) {
    return fraction;
  }
  if (token.is.article === 'indefinite') {
    return {value: 1, last: token};
  }
  if (!isFreeNumber(token)) {
    return null;
  }
  const rest =
    fractionAfter(token) ??
    (token.next.kind === 'digits' ? fractionAt(token.next) : null);
  return {value: token.value + (rest?.value ?? 0), last: rest?.last ?? token};
};

/** Dictation leaves out the hundred: "one twenty eight". */
export const withHundreds = (token: Token): Quantity =>
  token.kind === 'spelled' &&
  isWhole(token, 1, 9) &&
  token.next.kind === 'spelled' &&
  token.next.value >= 10 &&
  token.next.value < 100
    ? {value: token.value * 100 + token.next.value, last: token.next}
    : {value: token.value, last: token};

/** Where the unit of a quantity would be. */
export const unitAfter = ({last, value}: Quantity): Token =>
  Number.isInteger(value) ? after(last, 'about') : after(last, 'of', 'article');

/** The count in "8x400m" or "6 sets of 30 seconds", given the token after it. */
export const repeatsBefore = (token: Token): Token | null => {
  const link = token.prev.is.of ? token.prev.prev : token.prev;
  const repeats =
    link === token.prev
      ? link.is.times
      : link.is.sets || link.is.reps || link.is.inLanes;
  return repeats &&
    isWhole(link.prev, 1, 200) &&
    !(link.prev.glued && link.prev.prev.kind === 'word')
    ? link.prev
    : null;
};

/** "Hour on the bike", "mile in 6:02": a jotting leaves out the article. */
export const opensWithOne = ({index, text, next}: Token): boolean =>
  index === 0 && /^(hour|mile)$/.test(text) && !!next.is.stop;

/** In tokens. */
const ELISION_REACH = 12;

/** A later leg that leaves out the unit of the first: "40 minutes of step and 10 of stretching". */
export const isElided = (token: Token, unit: 'seconds' | 'metres'): boolean => {
  const lead = before(token, 'about', 'for');
  if (
    !isWhole(token, 2, 90) ||
    isMeasured(token) ||
    !(lead.is.and ?? lead.is.sport) ||
    !(endsClause(token.next) || plays(token.next, 'of', 'on', 'to', 'in'))
  ) {
    return false;
  }
  let earlier = lead;
  let isJoined = false;
  for (let left = ELISION_REACH; left > 0 && !earlier.claimed; left -= 1) {
    isJoined ||= !!earlier.is.and;
    earlier = earlier.prev;
  }
  return isJoined && !!earlier.is[unit] && !earlier.is.scale;
};

export const sumOrNone = (values: number[]): number | null => {
  const sum = Math.round(values.reduce((total, value) => total + value, 0));
  return sum > 0 && sum < 2 ** 31 ? sum : null;
};
