import {endsClause, isMeasured, plays, type Token} from '../text/token';
import {AHEAD, type Match} from './day-phrase';

/** Not "every Monday", "il lunedì", "sat down" or "the sun". */
const namesOneDay = (token: Token): boolean => {
  const {prev, next} = token;
  const isTimed = next.is.clock && (!token.is.ambiguous || next.next.numeral);
  if (plays(prev, 'which', 'deadline') || next.is.which || isTimed) {
    return true;
  }
  if (
    plays(prev, 'every', 'article', 'ordinal') ||
    next.is.every ||
    (prev.is.and && prev.prev.is.weekday && !prev.prev.claimed)
  ) {
    return false;
  }
  if (token.text.length <= 3 && next.is.and && next.next.is.weekday) {
    return false;
  }
  return (
    !token.is.ambiguous ||
    (!!token.is.tense && !token.tense) ||
    !!prev.is.on ||
    (next.kind === 'digits' && !isMeasured(next)) ||
    !!next.is.meridiem ||
    (endsClause(next) && !plays(prev, 'self', 'and', 'in', 'of', 'about'))
  );
};

export const weekdayAt = (token: Token): Match | null => {
  if (!token.is.weekday || !namesOneDay(token)) {
    return null;
  }
  const {prev, next} = token;
  const weekday = Number(token.is.weekday);
  const week = [next, prev.prev].find(it => it.next.is.period === 'weeks')?.is
    .which;
  const trailing =
    next.is.which === 'this' || next.next.is.period ? undefined : next.is.which;
  return {
    phrase: week
      ? {kind: 'weekday', weekday, weeks: AHEAD[week]}
      : {kind: 'weekday', weekday, which: prev.is.which ?? trailing},
    last: token,
  };
};
