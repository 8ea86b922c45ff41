import {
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
      (isFraction &&
        (isMeasured(second) || !!second.next.is.of || !!first.prev.is.from)) ||
      (first.value < second.value &&
        first.prev.kind === 'digits' &&
        second.value > 12)
    );
  }
  const lead = before(first, 'copula', 'about', 'article', 'pause');
  return (
    plays(lead, 'mood', 'label') ||
    lead.is.healthKind === 'symptom' ||
    (!!lead.is.health && !lead.is.healthKind) ||
    !!second.next.is.day
  );
};

export const numericDate = (first: Token): CalendarDate | null => {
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
export const dottedDate = (token: Token): CalendarDate | null => {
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
  const isDue = token.prev.is.deadline === 'due' && endsClause(token.next);
  return ((isLedIn &&
    (month.length === 2 || !!token.prev.is.article || isDue)) ||
    (isClosed && token.next.next.is.clock)) &&
    !isMeasured(token)
    ? {day: Number(day), month: Number(month), year: null, last: token}
    : null;
};
