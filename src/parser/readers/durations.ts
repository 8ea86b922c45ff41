import {
  after,
  before,
  claim,
  gather,
  isFreeNumber,
  isWhole,
  nearby,
  type Sentence,
  type Token,
} from '../text/token';
import {isMeasured} from './calendar-dates';
import {afterColon, readClockSpans} from './clock';
import {
  fractionAfter,
  type Quantity,
  quantityAt,
  repeatsBefore,
  sumOrNone,
  unitAfter,
} from './quantity';
import type {Setting} from './setting';

/** In metres a second. Any faster, and "1:45" was hours and minutes. */
const FASTEST_PACE = 12;

const secondsIn = (unit: Token, first: Token, setting: Setting): number => {
  if (unit.text === "'") {
    return unit.glued && (setting.sport || setting.work) ? 60 : 0;
  }
  if (unit.is.metres) {
    const followsHours = first.prev.is.seconds === '3600';
    const isTimed = setting.sport || setting.work || setting.body;
    return unit.is.seconds &&
      (followsHours ||
        (isTimed &&
          isWhole(first, 5, 180) &&
          !unit.next.is.of &&
          !unit.next.is.dimension))
      ? 60
      : 0;
  }
  const isOrdinary =
    unit.is.ambiguous &&
    !(first.numeral && (setting.sport || unit.text.length > 1));
  return isOrdinary ? 0 : Number(unit.is.seconds ?? 0);
};

/** What trails a unit: "1h20", "an hour and a half", "un'ora e venti". */
const remainderAfter = (unit: Token, seconds: number): Quantity | null => {
  const fraction = fractionAfter(unit);
  if (fraction) {
    return fraction.last.next.is.seconds
      ? null
      : {...fraction, value: fraction.value * seconds};
  }
  const rest = after(unit, 'and');
  const isJoined =
    rest.glued ||
    rest !== unit.next ||
    rest.kind === 'spelled' ||
    unit.text === 'h';
  return seconds > 1 &&
    isJoined &&
    isWhole(rest, 1, 59) &&
    !isMeasured(rest) &&
    (rest.glued ||
      (rest.next.listed && !rest.next.is.exercise && !rest.next.is.expense))
    ? {value: (rest.value * seconds) / 60, last: rest}
    : null;
};

const isTimeSpent = (first: Token, last: Token, setting: Setting): boolean => {
  const lead = before(first, 'about');
  const isAhead =
    lead.is.hence && !(lead.is.in && (setting.past || setting.sport));
  const isRate =
    first.is.article &&
    (lead.is.currency || lead.numeral || lead.is.metres) &&
    !lead.is.of;
  return !(
    isAhead ||
    isRate ||
    lead.is.every ||
    (lead.is.deadline === 'by' && !setting.past) ||
    (lead.is.clock && !lead.is.seconds && !lead.is.at) ||
    last.next.is.ago ||
    last.next.is.offset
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

/** A time off a stopwatch: "24:30", "1:38:45". */
const stopwatchTimeAt = (
  first: Token,
  sentence: Sentence,
  setting: Setting,
  metres: number | null,
): number | null => {
  const second =
    (isFreeNumber(first) && first.prev.text !== ':') ||
    (!first.glued && isFreeNumber(first))
      ? afterColon(first)
      : null;
  if (!second || first.prev.is.clock || second.next.is.meridiem) {
    return null;
  }
  const third = afterColon(second);
  const last = third ?? second;
  const isSleep = first.prev.is.healthKind === 'sleep';
  const isPace =
    last.next.text === '/' ||
    last.next.is.per ||
    nearby(last, 'next', 2, it => it.text === 'pace') ||
    first.prev.is.label;
  const inHours = last.next.is.seconds === '3600';
  if (
    isPace ||
    !(
      metres ||
      isSleep ||
      inHours ||
      (setting.sport && (third || first.prev.is.in || sentence.has.exercise))
    )
  ) {
    return null;
  }
  claim(first, last.next.is.seconds ? last.next : last);
  const short = first.value * 60 + second.value;
  if (third) {
    return short * 60 + third.value;
  }
  return isSleep || inHours || (metres ?? 0) / short > FASTEST_PACE
    ? short * 60
    : short;
};

export const readDuration = (
  sentence: Sentence,
  setting: Setting,
  metres: number | null,
): number | null => {
  const spans = readClockSpans(sentence, setting);
  const timed = gather(
    sentence,
    token =>
      stopwatchTimeAt(token, sentence, setting, metres) ??
      countedTimeAt(token, setting),
  );
  // "8 hours, from 9 to 5" says the same thing twice.
  return sumOrNone(timed.length > 0 ? timed : spans);
};
