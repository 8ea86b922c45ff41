import {
  after,
  before,
  claim,
  endsClause,
  gather,
  isFreeNumber,
  isMeasured,
  isWhole,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {afterColon, readClockSpans} from './clock';
import {
  fractionAfter,
  mayOpenQuantity,
  type Quantity,
  quantityAt,
  repeatsBefore,
  sumOrNone,
  unitAfter,
} from './quantity';
import type {Setting} from './setting';

const HOUR = '3600';
/** In metres a second. Any faster, and "1:45" was hours and minutes. */
const FASTEST_PACE = 12;

/** "45m" and "45'" are minutes only where time is being spent. */
const meansMinutes = (first: Token, unit: Token, setting: Setting): boolean =>
  first.prev.is.seconds === HOUR ||
  ((setting.sport || setting.work || setting.body) &&
    isWhole(first, 5, 180) &&
    !after(unit, 'of').is.dimension);

const secondsIn = (unit: Token, first: Token, setting: Setting): number => {
  if (unit.is.metres || unit.text === "'") {
    return unit.is.seconds && meansMinutes(first, unit, setting) ? 60 : 0;
  }
  const isOrdinary =
    unit.is.ambiguous &&
    !(first.numeral && (setting.sport || unit.text.length > 1));
  return isOrdinary ? 0 : Number(unit.is.seconds ?? 0);
};

/** What trails a unit, in seconds: "1h20", "an hour and a half", "un'ora e venti". */
const remainderAfter = (unit: Token, seconds: number): Quantity | null => {
  const fraction = fractionAfter(unit);
  if (fraction) {
    return fraction.last.next.is.seconds
      ? null
      : {...fraction, value: fraction.value * seconds};
  }
  const rest = after(unit, 'and');
  const countsSomething =
    rest.next.kind === 'word' &&
    !plays(rest.next, 'stop', 'day', 'weekday', 'sport');
  const isJoined =
    rest.glued ||
    (!countsSomething &&
      (rest !== unit.next ||
        rest.kind === 'spelled' ||
        unit.glued ||
        endsClause(rest.next)));
  return seconds > 1 && isJoined && isWhole(rest, 1, 59) && !isMeasured(rest)
    ? {value: (rest.value * seconds) / 60, last: rest}
    : null;
};

/** Not "in 10 minutes", "2 hours ago", "every 8 hours" or "€20 an hour". */
const isTimeSpent = (first: Token, last: Token, setting: Setting): boolean => {
  const lead = before(first, 'about');
  const isAhead =
    lead.is.hence &&
    !(lead.is.in && (setting.past || setting.sport || lead.prev.claimed));
  const isRate =
    first.is.article && (lead.is.currency || lead.numeral) && !lead.is.clock;
  const isClockTime =
    lead.is.clock && !plays(lead, 'seconds', 'at', 'of', 'from');
  return !(
    isAhead ||
    isRate ||
    isClockTime ||
    lead.is.every ||
    plays(last.next, 'ago', 'offset')
  );
};

const countedTimeAt = (first: Token, setting: Setting): number | null => {
  const quantity = quantityAt(first);
  const unit = quantity && unitAfter(quantity);
  const seconds = unit && !unit.claimed ? secondsIn(unit, first, setting) : 0;
  if (
    !quantity ||
    !unit ||
    !seconds ||
    (unit.is.clock && !unit.glued && afterColon(unit.next))
  ) {
    return null;
  }
  const rest = remainderAfter(unit, seconds);
  const last = rest?.last ?? unit;
  const repeats = repeatsBefore(first);
  claim(repeats ?? first, last);
  return isTimeSpent(first, last, setting)
    ? (quantity.value * seconds + (rest?.value ?? 0)) * (repeats?.value ?? 1)
    : null;
};

/** A time that is one word: "mezzora". */
const namedTimeAt = (token: Token, setting: Setting): number | null =>
  token.is.lasts && isTimeSpent(token, token, setting)
    ? Number(token.is.lasts)
    : null;

const isPace = (first: Token, last: Token): boolean =>
  last.next.text === '/' ||
  plays(last.next, 'per', 'pace') ||
  !!last.next.next.is.pace ||
  !!nearby(first, 'prev', 2, it => it.is.pace);

/** A time off a stopwatch: "24:30", "1:38:45". */
const stopwatchTimeAt = (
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
    (setting.sport && (third || first.prev.is.in || sentence.has.exercise));
  if (!isTimed || isPace(first, last)) {
    return null;
  }
  claim(first, last.next.is.seconds ? last.next : last);
  const short = first.value * 60 + second.value;
  return third || inHours || (metres ?? 0) / short > FASTEST_PACE
    ? short * 60 + (third?.value ?? 0)
    : short;
};

/** "40 minutes of step and 10 of stretching" says its unit once. */
const elidedTimeAt = (
  token: Token,
  {has}: Sentence,
  setting: Setting,
): number | null => {
  if (
    !setting.sport ||
    has.seconds !== '60' ||
    !token.prev.is.and ||
    !token.next.is.of ||
    !isWhole(token, 2, 90)
  ) {
    return null;
  }
  claim(token);
  return token.value * 60;
};

export const readDuration = (
  sentence: Sentence,
  setting: Setting,
  metres: number | null,
): number | null => {
  const spans = readClockSpans(sentence, setting);
  const timed = gather(
    sentence,
    token => mayOpenQuantity(token) || token.is.lasts,
    token =>
      stopwatchTimeAt(token, sentence, setting, metres) ??
      countedTimeAt(token, setting) ??
      namedTimeAt(token, setting) ??
      elidedTimeAt(token, sentence, setting),
  );
  // "8 hours, from 9 to 5" says the same thing twice.
  return sumOrNone(timed.length > 0 ? timed : spans);
};
