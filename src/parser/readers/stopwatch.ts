import {
  before,
  claim,
  endsClause,
  isFreeNumber,
  nearby,
  type Sentence,
  type Token,
} from '../text/token';
import {afterColon} from './clock';
import type {Setting} from './setting';

export const HOUR = '3600';
/** In metres a second. Any faster, and "1:45" was hours and minutes. */
const FASTEST_PACE = 12;
const LONGEST_IN_MINUTES = 99;

const isPace = (first: Token, last: Token): boolean =>
  last.next.text === '/' ||
  !!last.next.is.per ||
  (!!last.next.is.pace && !last.next.next.numeral) ||
  (!!last.next.next.is.pace && !last.next.next.next.numeral) ||
  !!nearby(first, 'prev', 2, it => it.is.pace);

/** A time off a stopwatch: "24:30", "1:38:45". */
export const stopwatchTimeAt = (
  first: Token,
  sentence: Sentence,
  setting: Setting,
  metres: number | null,
): number | null => {
  const second =
    isFreeNumber(first) && afterColon(first.prev.prev) !== first
      ? afterColon(first)
      : null;
  if (!second || first.prev.is.clock || second.next.is.meridiem) {
    return null;
  }
  const third = afterColon(second);
  const last = third ?? second;
  const inHours =
    before(first, 'about').is.healthKind === 'sleep' ||
    last.next.is.seconds === HOUR;
  const isTimed =
    metres ||
    inHours ||
    (setting.sport && (third || first.value > 24 || sentence.has.exercise)) ||
    (first.prev.is.in && (setting.sport || !setting.work));
  if (!isTimed || isPace(first, last)) {
    return null;
  }
  claim(first, last.next.is.seconds ? last.next : last);
  const short = first.value * 60 + second.value;
  return third || inHours || (metres ?? 0) / short > FASTEST_PACE
    ? short * 60 + (third?.value ?? 0)
    : short;
};

/** "5k in 25", "5k in 24.30". */
export const unitlessTimeAt = (
  token: Token,
  metres: number | null,
): number | null => {
  const {numeral, prev, next} = token;
  const seconds = Number(numeral?.fraction);
  if (
    !metres ||
    !numeral ||
    !prev.is.in ||
    !prev.prev.is.metres ||
    !endsClause(next) ||
    numeral.fraction.length === 1 ||
    seconds > 59 ||
    token.value > LONGEST_IN_MINUTES ||
    metres / (token.value * 60) > FASTEST_PACE
  ) {
    return null;
  }
  claim(token);
  return Number(numeral.whole) * 60 + seconds;
};
