import {
  after,
  before,
  claim,
  endsClause,
  gather,
  isMeasured,
  isWhole,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {fractionAfter, type Quantity, quantityAt} from './quantity';
import type {Setting} from './setting';

export interface ClockTime {
  minutes: number;
  first: Token;
  last: Token;
  /** Written as only a time is: "9:30", "7pm". */
  certain: boolean;
}

/** The number after a colon, in "9:30". */
export const afterColon = ({next}: Token): Token | null =>
  next.text === ':' &&
  next.glued &&
  next.next.glued &&
  next.next.kind === 'digits'
    ? next.next
    : null;

const minutesAfter = (hour: Token): Quantity => {
  const digits = afterColon(hour);
  if (digits) {
    return {value: digits.value, last: digits};
  }
  const fraction = fractionAfter(hour);
  if (fraction) {
    return {value: fraction.value * 60, last: fraction.last};
  }
  if (hour.next.is.short) {
    const short = quantityAt(after(hour.next, 'article'));
    return short
      ? {value: -short.value * (short.value < 1 ? 60 : 1), last: short.last}
      : {value: 0, last: hour};
  }
  const spoken = after(hour, 'and');
  return hour.kind === 'spelled' &&
    spoken.kind === 'spelled' &&
    isWhole(spoken, 5, 59) &&
    !isMeasured(spoken)
    ? {value: spoken.value, last: spoken}
    : {value: Number(hour.numeral?.fraction ?? 0), last: hour};
};

export const mayOpenTime = ({numeral, is}: Token): unknown =>
  numeral ?? is.hour ?? is.fraction ?? is.pastHour;

export const clockTimeAt = (first: Token): ClockTime | null => {
  const past = first.is.fraction === '0.5' ? '30' : first.is.pastHour;
  const hour = past ? after(first, 'offset') : first;
  const hours = hour.is.hour ? Number(hour.is.hour) : Math.floor(hour.value);
  if (
    !(hours <= 24) ||
    hour.claimed ||
    hour.numeral?.fraction.length === 1 ||
    first.prev.is.currency
  ) {
    return null;
  }
  const {value, last} = minutesAfter(hour);
  if (value > 59 || isMeasured(last)) {
    return null;
  }
  const {meridiem} = last.next.is;
  const onDial =
    meridiem && meridiem !== 'either'
      ? (hours % 12) + (meridiem === 'pm' ? 12 : 0)
      : hours;
  return {
    minutes: onDial * 60 + Number(past ?? value),
    first,
    last: meridiem ? last.next : last,
    certain: !!meridiem || !!afterColon(hour),
  };
};

/** "3 pints at 6.80". */
const isUnitPrice = ({first, last}: ClockTime): boolean =>
  !!first.prev.is.at &&
  (plays(last.next, 'each', 'per') ||
    (isWhole(first.prev.prev, 2, 99) && !first.prev.prev.prev.is.stop) ||
    (!!first.numeral?.fraction &&
      !!nearby(first, 'prev', 6, it => isWhole(it, 2, 99))));

/** "Thurs half 3". */
const isHalfPast = ({is, prev, next}: Token): boolean =>
  is.fraction === '0.5' &&
  isWhole(next, 1, 12) &&
  plays(prev, 'weekday', 'day', 'clock');

const isDayAhead = ({is}: Token): boolean => Number(is.day) > 0;

/** "Dentist Tuesday 4.15", "gym 6.30 tomorrow". */
const isAppointment = ({first, last}: ClockTime, setting: Setting): boolean => {
  const {prev} = first;
  const isPlanned = setting.body || setting.work || setting.sport;
  const followsDay =
    isPlanned &&
    prev.claimed &&
    (!!prev.is.weekday || isDayAhead(prev)) &&
    (endsClause(last.next) || !!last.next.is.with);
  const leadsDay =
    first.text.includes('.') &&
    (isDayAhead(last.next) || (isPlanned && !!last.next.is.weekday));
  return (
    (followsDay || leadsDay) &&
    !setting.money &&
    !setting.past &&
    /^\d\d?(\.\d[05])?$/.test(first.text)
  );
};

/** Claims clock times, so that none is taken for a price. Says whether there was one. */
export const claimClockTimes = (
  sentence: Sentence,
  setting: Setting,
): boolean =>
  (sentence.numbers > 0 || !!sentence.has.hour) &&
  gather(sentence, mayOpenTime, first => {
    const time = clockTimeAt(first);
    const isIntroduced =
      time &&
      first.numeral &&
      before(first, 'about').is.clock &&
      !first.prev.claimed &&
      !isUnitPrice(time);
    if (
      !time ||
      !(
        time.certain ||
        isIntroduced ||
        isHalfPast(first) ||
        isAppointment(time, setting)
      )
    ) {
      return null;
    }
    claim(first, time.last);
    return time;
  }).length > 0;
