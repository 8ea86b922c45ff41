import {
  after,
  before,
  endsClause,
  isMeasured,
  isWhole,
  plays,
  type Token,
} from '../text/token';
import {
  type CalendarDate,
  dottedDate,
  numericDate,
  yearAt,
} from './numeric-dates';

interface DayNumber {
  day: number;
  last: Token;
  ordinal: boolean;
}

const dayNumberAt = (token: Token): DayNumber | null => {
  const {next} = token;
  if (token.is.ordinal) {
    return {day: Number(token.is.ordinal), last: token, ordinal: true};
  }
  if (!isWhole(token, 1, 31)) {
    return null;
  }
  if (
    token.kind === 'spelled' &&
    token.value % 10 === 0 &&
    Number(next.is.ordinal) < 10
  ) {
    return {
      day: token.value + Number(next.is.ordinal),
      last: next,
      ordinal: true,
    };
  }
  const ordinal = next.glued && next.is.ordinalSuffix === true;
  return {day: token.value, last: ordinal ? next : token, ordinal};
};

const withYear = (day: number, month: Token, last: Token): CalendarDate => {
  const candidate = last.next.text === ',' ? last.next.next : last.next;
  const year = yearAt(candidate);
  return {
    day,
    month: Number(month.is.month),
    year,
    last: year ? candidate : last,
  };
};

/** "On the 12th", "entro il 15": a day with no month needs its lead-in. */
const isDayAlone = (first: Token, {last, ordinal}: DayNumber): boolean => {
  const {prev} = first;
  // A jotting drops the article: "Friday 19th", "due 28th".
  if (
    ordinal &&
    /^\d/.test(first.text) &&
    (prev.is.weekday || (prev.is.deadline && endsClause(last.next)))
  ) {
    return true;
  }
  const lead = before(first, 'article');
  const isIntroduced = ordinal
    ? plays(
        lead,
        'on',
        'deadline',
        'weekday',
        'copula',
        'for',
        'to',
        'rescheduled',
      )
    : !!lead.is.deadline || (!!first.prev.is.on && !lead.is.auxiliary);
  return (
    first.prev.is.article === 'definite' &&
    isIntroduced &&
    (endsClause(last.next) ||
      (ordinal && last.next.kind !== 'word') ||
      (ordinal && !!last.next.numeral) ||
      plays(last.next, 'clock', 'and', 'for', 'self') ||
      (!!last.next.is.of &&
        after(last.next, 'article', 'which').is.period === 'months'))
  );
};

const dayThenMonth = (first: Token): CalendarDate | null => {
  const number = dayNumberAt(first);
  if (!number || (first.prev.is.currency && !first.prev.prev.numeral)) {
    return null;
  }
  const month = after(number.last, 'of');
  // "Uno su e uno giù".
  const isWords = first.numeral && first.is.ambiguous && month.text.length <= 3;
  if (
    month.is.month &&
    !isWords &&
    !(month.is.modal && month.next.is.auxiliary)
  ) {
    return withYear(number.day, month, month);
  }
  return isDayAlone(first, number)
    ? {day: number.day, month: null, year: null, last: number.last}
    : null;
};

const monthThenDay = (month: Token): CalendarDate | null => {
  if (!month.is.month) {
    return null;
  }
  const {next} = month;
  const number = dayNumberAt(
    next.is.article || /^[./]$/.test(next.text) ? next.next : next,
  );
  return number && !isMeasured(number.last)
    ? withYear(number.day, month, number.last)
    : null;
};

const isWithin = (value: number, most: number): boolean =>
  Number.isInteger(value) && value >= 1 && value <= most;

export const calendarDateAt = (token: Token): CalendarDate | null => {
  const date =
    numericDate(token) ??
    dottedDate(token) ??
    dayThenMonth(token) ??
    monthThenDay(token);
  return date && isWithin(date.day, 31) && isWithin(date.month ?? 1, 12)
    ? date
    : null;
};
