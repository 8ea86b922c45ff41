import {
  after,
  before,
  claim,
  endsClause,
  gather,
  isWhole,
  type Sentence,
  type Token,
} from '../text/token';
import {isMeasured} from './calendar-dates';
import {fractionAfter} from './quantity';
import type {Setting} from './setting';

interface ClockTime {
  minutes: number;
  last: Token;
  /** Written as only a time is: "9:30", "7pm". */
  certain: boolean;
}

const HALF_DAY = 12 * 60;

/** The number after a colon, in "9:30". */
export const afterColon = ({next}: Token): Token | null =>
  next.text === ':' &&
  next.glued &&
  next.next.glued &&
  next.next.kind === 'digits'
    ? next.next
    : null;

const minutesAfter = (hour: Token): {value: number; last: Token} => {
  const digits = afterColon(hour);
  const fraction = fractionAfter(hour);
  const spoken = after(hour, 'and');
  if (digits) {
    return {value: digits.value, last: digits};
  }
  if (fraction) {
    return {value: fraction.value * 60, last: fraction.last};
  }
  return hour.kind === 'spelled' &&
    spoken.kind === 'spelled' &&
    isWhole(spoken, 5, 59) &&
    !isMeasured(spoken)
    ? {value: spoken.value, last: spoken}
    : {value: Number(hour.numeral?.fraction), last: hour};
};

const clockTimeAt = (token: Token): ClockTime | null => {
  const half = token.text === 'half' ? after(token, 'offset') : null;
  const hour = half ?? token;
  const hours = hour.text === 'una' ? 1 : Math.floor(hour.value);
  if (!(hours <= 24) || hour.claimed || hour.numeral?.fraction.length === 1) {
    return null;
  }
  const {value, last} = minutesAfter(hour);
  const {meridiem} = last.next.is;
  if (value > 59 || (isMeasured(last) && last.next.text !== 'h')) {
    return null;
  }
  const onDial =
    meridiem === 'pm'
      ? (hours % 12) + 12
      : meridiem === 'am'
      ? hours % 12
      : hours;
  return {
    minutes: onDial * 60 + (half ? 30 : value || 0),
    last: meridiem ? last.next : last,
    certain: !!meridiem || !!afterColon(hour),
  };
};

/** The seconds in each span such as "from 9 to 11:30". */
export const readClockSpans = (
  sentence: Sentence,
  setting: Setting,
): number[] =>
  gather(sentence, first => {
    const start = first.prev.is.currency ? null : clockTimeAt(first);
    const link = start?.last.next;
    const isLinked =
      link?.is.to ||
      link?.is.deadline === 'until' ||
      link?.text === '-' ||
      (link?.is.and && first.prev.text === 'between');
    const end = link && isLinked && clockTimeAt(link.next);
    if (!start || !end || sentence.has.rescheduled) {
      return null;
    }
    const takesTime = setting.work || sentence.has.healthKind === 'sleep';
    const isSpan =
      start.certain ||
      end.certain ||
      (first.prev.is.from
        ? !setting.money && !sentence.has.measure
        : takesTime && !first.prev.is.label);
    if (!isSpan) {
      return null;
    }
    claim(first, end.last);
    const gap = end.minutes - start.minutes;
    const wraps =
      (start.minutes > HALF_DAY + 59 && gap + HALF_DAY <= 0) ||
      (start.last.is.meridiem && end.last.is.meridiem) ||
      start.minutes > HALF_DAY + 59
        ? 2
        : 1;
    return (gap > 0 ? gap : gap + wraps * HALF_DAY) * 60;
  });

/** Claims clock times, so that none is taken for a price. Says whether there was one. */
export const claimClockTimes = (
  sentence: Sentence,
  setting: Setting,
): boolean =>
  gather(sentence, first => {
    const time = clockTimeAt(first);
    if (!time || first.prev.is.currency) {
      return null;
    }
    const lead = before(first, 'about');
    const isUnitPrice =
      lead.is.at &&
      (time.last.next.is.each ||
        time.last.next.is.per ||
        (first.numeral?.fraction &&
          [lead.prev.prev, lead.prev.prev.prev].some(it =>
            isWhole(it, 2, 99),
          )));
    const followsDay =
      lead.claimed &&
      !lead.is.currency &&
      Number(lead.is.day ?? 1) > 0 &&
      !setting.money &&
      !setting.past &&
      (setting.body || setting.work || setting.sport) &&
      endsClause(time.last.next) &&
      /^\d\d?(\.\d[05])?$/.test(first.text);
    if (!time.certain && !(lead.is.clock && !isUnitPrice) && !followsDay) {
      return null;
    }
    claim(first, time.last);
    return time;
  }).length > 0;
