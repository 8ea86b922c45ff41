import {endsClause, isWhole, nearby, plays, type Token} from '../text/token';
import type {Figure} from './figures';

const MOST_BOUGHT = 1000;
/** In tokens. */
const REACH = 10;

const isRate = ({last: {next}}: Figure): boolean =>
  !!next.is.per || (next.text === '/' && !next.next.is.period);

/** A rate takes any measure, as in "12.5 litres"; another price takes a whole count. */
const counts = (token: Token, price: Figure): boolean => {
  const {numeral, value, prev, next} = token;
  if (
    !numeral ||
    next.is.month ||
    next.text === '%' ||
    next.is.currency ||
    prev.is.currency ||
    prev.is.paperwork ||
    (token.glued && !prev.is.times && prev.kind !== 'mark')
  ) {
    return false;
  }
  return isRate(price)
    ? next.kind === 'word'
    : !numeral.fraction && value >= 2 && value <= MOST_BOUGHT;
};

const countBefore = (price: Figure): Token | undefined => {
  let token = price.first.prev;
  const isEach = plays(price.last.next, 'each', 'per');
  const isBarred = (): boolean =>
    isEach ? token.kind === 'edge' : endsClause(token);
  for (let left = REACH; left > 0 && !isBarred(); left -= 1) {
    if (counts(token, price)) {
      return token;
    }
    token = token.prev;
  }
  return undefined;
};

/** The number that would say how many were bought, if this figure were the price of one. */
export const countFor = (price: Figure): Token | undefined => {
  const {next} = price.last;
  if (next.is.times && isWhole(next.next, 2, MOST_BOUGHT)) {
    return next.next;
  }
  return (
    countBefore(price) ??
    (next.is.each
      ? nearby(price.last, 'next', REACH, token => counts(token, price))
      : undefined)
  );
};
