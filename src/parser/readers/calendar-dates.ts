import {after, before, endsClause, isWhole, type Token} from '../text/token';

/** A day of the calendar as written, perhaps with no year or month. */
export interface CalendarDate {
  day: number;
  month: number | null;
  year: number | null;
  last: Token;
}

const isSeparator = (token: Token): boolean =>
  token.glued && token.next.glued && /^[-/.]$/.test(token.text);

export const isMeasured = ({next}: Token): boolean =>
  !!(
    next.is.currency ||
    next.is.metres ||
    next.is.kilos ||
    next.is.unit ||
    next.is.seconds ||
    next.is.period ||
    next.is.cent
  ) &&
  !(next.is.clock && next.next.numeral) &&
  !(next.is.currency && next.next.numeral);

export const yearAt = (token: Token): number | null =>
  /^(19[5-9]|20[0-5])\d$/.test(token.text) && !isMeasured(token)
    ? token.value
    : null;

const numericDate = (first: Token): CalendarDate | null => {
  const mark = first.next;
  const second = mark.next;
  if (
    first.kind !== 'digits' ||
    !isSeparator(mark) ||
    isSeparator(first.prev)
  ) {
    return null;
  }
  const third =
    second.next.text === mark.text &&
    isSeparator(second.next) &&
    second.next.next.kind === 'digits'
      ? second.next.next
      : null;
  const middle = Number(second.is.month ?? second.value);
  if (third && yearAt(first)) {
    return {year: first.value, month: middle, day: third.value, last: third};
  }
  const isFraction =
    first.value < middle &&
    middle <= 4 &&
    (isMeasured(second) || second.next.is.of);
  const isScore =
    middle === 10 &&
    first.value <= 10 &&
    !before(first).is.on &&
    !before(first).is.deadline &&
    first.text.charAt(0) !== '0' &&
    !!(
      first.prev.is.mood ||
      first.prev.is.healthKind === 'symptom' ||
      first.prev.is.label
    );
  if (!third && (mark.text !== '/' || isFraction || isScore)) {
    return null;
  }
  const year = third && Math.floor(third.value);
  if (
    year !== null &&
    third?.text.length !== 2 &&
    (year < 1900 || year > 2100)
  ) {
    return null;
  }
  const [day, month] =
    middle > 12 ? [middle, first.value] : [first.value, middle];
  return {
    day,
    month,
    year: year === null || year > 99 ? year : year + (year > 60 ? 1900 : 2000),
    last: third ?? second,
  };
};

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

const dayThenMonth = (first: Token): CalendarDate | null => {
  const number = dayNumberAt(first);
  if (!number || (first.prev.is.currency && !first.prev.prev.numeral)) {
    return null;
  }
  const month = number.ordinal ? after(number.last, 'of') : number.last.next;
  if (month.is.month && !(month.text === 'may' && month.next.is.auxiliary)) {
    return withYear(number.day, month, month);
  }
  const {next} = number.last;
  const lead = before(first, 'article');
  const standsAlone =
    endsClause(next) ||
    next.is.clock ||
    next.is.and ||
    next.is.for ||
    next.is.self;
  const isIntroduced =
    first.prev.is.article === 'definite' &&
    (number.ordinal
      ? lead.is.on ||
        lead.is.deadline ||
        lead.is.weekday ||
        lead.is.copula ||
        lead.is.for
      : first.prev.is.on || lead.is.deadline);
  return isIntroduced && standsAlone
    ? {day: number.day, month: null, year: null, last: number.last}
    : null;
};

const monthThenDay = (month: Token): CalendarDate | null => {
  if (!month.is.month) {
    return null;
  }
  const start = /^([./]|the)$/.test(month.next.text)
    ? month.next.next
    : month.next;
  const number = dayNumberAt(start);
  return number && !isMeasured(number.last)
    ? withYear(number.day, month, number.last)
    : null;
};

export const calendarDateAt = (token: Token): CalendarDate | null => {
  const date = numericDate(token) ?? dayThenMonth(token) ?? monthThenDay(token);
  const isWithin = (value: number, most: number): boolean =>
    Number.isInteger(value) && value >= 1 && value <= most;
  return date && isWithin(date.day, 31) && isWithin(date.month ?? 1, 12)
    ? date
    : null;
};
