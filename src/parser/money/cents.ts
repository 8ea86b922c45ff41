import type {Language} from '../../domain/language';
import {fractionAfter, type Quantity} from '../readers/quantity';
import {isMeasured, isWhole, plays, type Token} from '../text/token';

/** Whether a number in this place is spoken as cents: "twelve euros fifty", "four twenty", "4 e 50". */
const soundsLikeCents = (number: Token, end: Token, rest: Token): boolean => {
  const link = rest.prev === end ? null : rest.prev;
  if (end !== number) {
    return true;
  }
  if (number.prev.is.currency) {
    return link !== null || rest.kind === 'spelled';
  }
  return (
    rest.value >= 10 &&
    (link
      ? !!link.is.beforeCents &&
        (rest.kind === 'spelled' || rest.value % 5 === 0)
      : number.kind === 'spelled' && rest.kind === 'spelled')
  );
};

/** "And 2 beers" is no part of the price before it. */
const countsSomething = (rest: Token): boolean =>
  rest.next.kind === 'word' &&
  !plays(
    rest.next,
    'stop',
    'each',
    'per',
    'total',
    'currency',
    'day',
    'weekday',
  ) &&
  rest.value < 10;

/** The cents that follow a whole part, which ends at its number, scale or currency. */
export const centsAfter = (
  number: Token,
  end: Token,
  language: Language,
): Quantity | null => {
  const half = fractionAfter(end);
  if (half) {
    return isMeasured(half.last) ? null : {...half, value: half.value * 100};
  }
  const rest =
    end.next.is.and && end.next.kind === 'word' ? end.next.next : end.next;
  if (!isWhole(rest, 1, 99) || number.numeral?.fraction || end.is.scale) {
    return null;
  }
  if (rest.next.is.cent) {
    return {value: rest.value, last: rest.next};
  }
  // "Twelve fifty euros", but not "per due trenta euro".
  const closesPrice =
    language === 'en' && rest.next.is.currency && rest.prev === number;
  const isOwnFigure =
    (isMeasured(rest) && !closesPrice) ||
    (rest.value < 10 && (rest.prev === end || !!rest.next.is.of)) ||
    (rest.next.is.times && !rest.next.is.stop) ||
    countsSomething(rest);
  return !isOwnFigure && soundsLikeCents(number, end, rest)
    ? {value: rest.value, last: rest}
    : null;
};
