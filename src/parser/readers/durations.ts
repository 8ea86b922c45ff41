import {
  after,
  before,
  claim,
  endsClause,
  gather,
  isMeasured,
  isWhole,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {afterColon} from './clock';
import {readClockSpans} from './clock-spans';
import {
  fractionAfter,
  isElided,
  mayOpenQuantity,
  opensWithOne,
  type Quantity,
  quantityAt,
  repeatsBefore,
  sumOrNone,
  unitAfter,
} from './quantity';
import type {Setting} from './setting';
import {HOUR, stopwatchTimeAt, unitlessTimeAt} from './stopwatch';

/** "45m" and "45'" are minutes only where time is being spent. */
const meansMinutes = (first: Token, unit: Token, setting: Setting): boolean =>
  first.prev.is.seconds === HOUR ||
  ((setting.sport || setting.work || setting.body) &&
    isWhole(first, 5, 180) &&
    !after(unit, 'of').is.dimension &&
    (setting.sport || !unit.next.is.of));

const secondsIn = (unit: Token, first: Token, setting: Setting): number => {
  if (unit.is.metres || unit.text === "'") {
    return unit.is.seconds && meansMinutes(first, unit, setting) ? 60 : 0;
  }
  if (first.is.article && unit.is.seconds === '1') {
    return 0;
  }
  const isOrdinary =
    unit.is.ambiguous &&
    !(
      first.numeral &&
      (setting.sport ||
        (unit.text.length > 1 && !first.glued && first.kind === 'digits'))
    );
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
    !(rest.kind === 'spelled' && rest.value >= 10 && rest.value % 5 === 0) &&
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
    !(
      lead.is.in &&
      (setting.past || setting.sport || lead.prev.claimed || lead.prev.is.spend)
    );
  const isRate =
    first.is.article && (lead.is.currency || lead.numeral) && !lead.is.clock;
  const isClockTime =
    (lead.is.clock && !plays(lead, 'seconds', 'at', 'of', 'from')) ||
    (lead.is.weekday && first.value > 12 && first.next.text === 'h');
  return !(
    isAhead ||
    isRate ||
    isClockTime ||
    lead.is.every ||
    plays(last.next, 'ago', 'offset')
  );
};

/** An adjective may come between: "three long hours". */
const timeUnitAfter = (quantity: Quantity): Token => {
  const unit = unitAfter(quantity);
  const {next} = unit;
  const isAdjective =
    unit.kind === 'word' &&
    !unit.term.isGrammar &&
    !unit.is.expense &&
    quantity.value > 1;
  return isAdjective &&
    next.is.seconds &&
    next.text.length > 4 &&
    !next.is.ambiguous
    ? next
    : unit;
};

const countedTimeAt = (first: Token, setting: Setting): number | null => {
  const quantity = quantityAt(first);
  const unit = quantity && timeUnitAfter(quantity);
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

/** A time with no number: "mezzora", "hour and a half", "hour on the bike". */
const namedTimeAt = (token: Token, setting: Setting): number | null => {
  const rest = token.is.seconds === HOUR ? fractionAfter(token) : null;
  const seconds = rest
    ? (1 + rest.value) * Number(HOUR)
    : Number(token.is.lasts ?? (opensWithOne(token) ? token.is.seconds : NaN));
  return seconds && isTimeSpent(token, rest?.last ?? token, setting)
    ? seconds
    : null;
};

/** "40 minutes of step and 10 of stretching" says its unit once. */
const elidedTimeAt = (
  token: Token,
  {has}: Sentence,
  setting: Setting,
): number | null => {
  if (!setting.sport || has.seconds !== '60' || !isElided(token, 'seconds')) {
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
  const {has, numbers} = sentence;
  // With no unit, a time is two numbers: "24:30", "9 to 5", "5k in 25".
  if (numbers < 2 && !(has.seconds ?? has.lasts ?? has.hour)) {
    return null;
  }
  const spans = readClockSpans(sentence, setting);
  const timed = gather(
    sentence,
    token => mayOpenQuantity(token) || (token.is.lasts ?? token.is.seconds),
    token =>
      stopwatchTimeAt(token, sentence, setting, metres) ??
      countedTimeAt(token, setting) ??
      unitlessTimeAt(token, metres) ??
      namedTimeAt(token, setting) ??
      elidedTimeAt(token, sentence, setting),
  );
  // "8 hours, from 9 to 5" says the same thing twice; in "9 to 5 with an hour for lunch" the hour is a break.
  const [counted, spanned] = [sumOrNone(timed), sumOrNone(spans)];
  return counted && counted * 3 > (spanned ?? 0) ? counted : spanned;
};
