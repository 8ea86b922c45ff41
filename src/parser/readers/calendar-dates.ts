import {
  after,
  before,
  endsClause,
  isMeasured,
  isWhole,
  plays,
  type Token,
} from '../text/token';

/** A day of the calendar as written, perhaps with no year or month. */
export interface CalendarDate {
  day: number;
  month: number | null;
  year: number | null;
  last: Token;
}

interface DayNumber {
  day: number;
  last: Token;
  ordinal: boolean;
}

export const yearAt = (token: Token): number | null =>
  isWhole(token, 1950, 2059) && !/[.,']/.test(token.text) && !isMeasured(token)
    ? token.value
    : null;

const isSeparator = (token: Token): boolean =>
  token.glued && token.next.glued && /^[-/.]$/.test(token.text);

const fullYear = (written: Token): number => {
  const year = Math.floor(written.value);
  return written.text.length === 2 ? year + (year > 60 ? 1900 : 2000) : year;
};

/** "1/2 mile", "pain 7/10", "6/10 today". */
const isRatio = (first: Token, second: Token): boolean => {
  if (second.value !== 10) {
    const isFraction = first.value < second.value && second.value <= 4;
    return (
      (isFraction && (isMeasured(second) || !!second.next.is.of)) ||
      (first.value < second.value &&
        first.prev.kind === 'digits' &&
        second.value > 12)
    );
  }
  const lead = before(first, 'copula', 'about', 'article', 'pause');
  return (
    plays(lead, 'mood', 'label') ||
    lead.is.healthKind === 'symptom' ||
    !!second.next.is.day
  );
};

const numericDate = (first: Token): CalendarDate | null => {
  const mark = first.next;
  const second = mark.next;
  if (
    first.kind !== 'digits' ||
    (first.prev.is.label && mark.text === '-') ||
    !isSeparator(mark) ||
    isSeparator(first.prev)
  ) {
    return null;
  }
  const middle = Number(second.is.month ?? second.value);
  const [day, month] =
    middle > 12 ? [middle, first.value] : [first.value, middle];
  const third = second.next.next;
  if (
    second.next.text !== mark.text ||
    !isSeparator(second.next) ||
    !third.numeral
  ) {
    return mark.text === '/' && !isRatio(first, second)
      ? {day, month, year: null, last: second}
      : null;
  }
  if (yearAt(first)) {
    return {year: first.value, month: middle, day: third.value, last: third};
  }
  const year = fullYear(third);
  return year >= 1900 && year <= 2100 ? {day, month, year, last: third} : null;
};

/** "By 31.03", "12.05. at 8": only a lead-in or a closing point tells it from a price. */
const dottedDate = (token: Token): CalendarDate | null => {
  const {whole: day, fraction: month} = token.numeral ?? {};
  if (!month || month.length > 2 || !token.text.includes('.')) {
    return null;
  }
  const isClosed =
    token.next.text === '.' &&
    token.next.glued &&
    token.next.next.kind === 'word';
  const isLedIn =
    before(token, 'article').is.deadline ||
    (token.prev.is.on && token.prev.is.article);
  return ((isLedIn && (month.length === 2 || !!token.prev.is.article)) ||
    (isClosed && token.next.next.is.clock)) &&
    !isMeasured(token)
    ? {day: Number(day), month: Number(month), year: null, last: token}
    : null;
};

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
  const isWords = first.is.ambiguous && month.text.length <= 3;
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
