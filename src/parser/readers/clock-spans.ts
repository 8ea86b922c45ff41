import {claim, gather, plays, type Sentence} from '../text/token';
import {type ClockTime, clockTimeAt, mayOpenTime} from './clock';
import type {Setting} from './setting';

const HALF_DAY = 12 * 60;

const endOfSpan = ({
  first,
  last: {next: link},
  certain,
}: ClockTime): ClockTime | null => {
  const isLinked =
    link.is.to ||
    link.is.deadline === 'until' ||
    link.text === '-' ||
    (link.is.and && first.prev.is.between);
  if (isLinked) {
    return clockTimeAt(link.next);
  }
  // The hyphen of "7am-3pm" is gone by now.
  const end = certain && link.prev.is.meridiem ? clockTimeAt(link) : null;
  return end?.last.is.meridiem ? end : null;
};

/** "9 to 5" may be a score, a price cut or a dose raised. */
const isSpan = (
  start: ClockTime,
  end: ClockTime,
  {has}: Sentence,
  setting: Setting,
): boolean => {
  if (start.first.prev.is.label) {
    return false;
  }
  if (start.certain || end.certain || start.last.next.is.deadline === 'until') {
    return true;
  }
  return plays(start.first.prev, 'from', 'between')
    ? !has.measure &&
        has.healthKind !== 'medicine' &&
        (!setting.money || !!start.first.prev.is.clock)
    : (setting.work || has.healthKind === 'sleep') &&
        start.first.numeral !== null;
};

const minutesBetween = (start: ClockTime, end: ClockTime): number => {
  const gap = end.minutes - start.minutes;
  // "8 to 11:45 pm" says its "pm" once.
  if (gap > HALF_DAY && end.last.is.meridiem && !start.last.is.meridiem) {
    return gap - HALF_DAY;
  }
  const isFullDial = start.minutes >= HALF_DAY + 60 || !!end.last.is.meridiem;
  return gap > 0 ? gap : gap + HALF_DAY * (isFullDial ? 2 : 1);
};

/** The seconds in each span such as "from 9 to 11:30". */
export const readClockSpans = (
  sentence: Sentence,
  setting: Setting,
): number[] =>
  gather(sentence, mayOpenTime, first => {
    const start = sentence.has.rescheduled ? null : clockTimeAt(first);
    const end = start && endOfSpan(start);
    if (!start || !end || !isSpan(start, end, sentence, setting)) {
      return null;
    }
    claim(first, end.last);
    return minutesBetween(start, end) * 60;
  });
