import {
  type Day,
  isDay,
  lastDayOf,
  monthOf,
  shiftDay,
  shiftMonth,
  weekdayOf,
} from '../../domain/calendar';

import {remembering} from '../../domain/memo';
import type {Reading} from '../reading';
import {before, nearby, type Sentence, type Token} from '../text/token';
import type {DateMention} from './date-mentions';
import type {DayPhrase, Period} from './day-phrase';

/** From one 29 February to the next can take this many years. */
const LONGEST_WAIT = 8;

/** In days: nobody jots down what happened longer ago without saying that it is past. */
const LONGEST_DELAY = 240;
/** In tokens: how far from a date its verb may be. */
const REACH = 12;

const DAYS_IN = {days: 1, weeks: 7, fortnights: 14};

const twoDigits = (value: number): string => String(value).padStart(2, '0');

// The calendar is slow beside the rest of a reading, and today seldom changes.
const aroundDay = remembering((today: Day) => ({
  weekday: weekdayOf(today),
  plus: remembering((days: number) => shiftDay(today, days)),
}));
const monthEnd = remembering(lastDayOf);
const exists = remembering(isDay);

const shift = (today: Day, count: number, period: Period): Day =>
  period === 'months' || period === 'years'
    ? shiftDay(today, count, period)
    : aroundDay(today).plus(count * DAYS_IN[period]);

const weekdayFrom = (
  today: Day,
  {weekday, which, weeks}: Extract<DayPhrase, {kind: 'weekday'}>,
  past: boolean,
): Day => {
  const {plus, weekday: current} = aroundDay(today);
  const gap = weekday - current;
  if (weeks !== undefined) {
    return plus(gap + 7 * weeks);
  }
  if (which === 'last') {
    return plus(gap < 0 ? gap : gap - 7);
  }
  return past && which !== 'next'
    ? plus(gap <= 0 ? gap : gap - 7)
    : plus(gap > 0 ? gap : gap + 7);
};

const calendarDayFrom = (
  today: Day,
  {day, month, year}: Extract<DayPhrase, {kind: 'calendar'}>,
  past: boolean,
): Day | null => {
  for (let step = 0; step <= LONGEST_WAIT; step += 1) {
    const away = past ? -step : step;
    const inMonth =
      month === null
        ? shiftMonth(monthOf(today), away)
        : `${year ?? Number(today.slice(0, 4)) + away}-${twoDigits(month)}`;
    const candidate = `${inMonth}-${twoDigits(day)}`;
    if (
      (year !== null || (past ? candidate <= today : candidate >= today)) &&
      exists(candidate)
    ) {
      return candidate;
    }
  }
  return null;
};

const periodEndFrom = (today: Day, period: Period, ahead: number): Day => {
  const within = ahead === 0 ? today : shift(today, ahead, period);
  switch (period) {
    case 'years':
      return `${within.slice(0, 4)}-12-31`;
    case 'months':
      return monthEnd(monthOf(within));
    case 'days':
      return within;
    default:
      return aroundDay(within).plus(7 - aroundDay(within).weekday);
  }
};

const resolve = (phrase: DayPhrase, today: Day, past: boolean): Day | null => {
  switch (phrase.kind) {
    case 'shift':
      return shift(today, phrase.count, phrase.period);
    case 'weekday':
      return weekdayFrom(today, phrase, past);
    case 'calendar':
      return calendarDayFrom(today, phrase, past);
    case 'periodEnd':
      return periodEndFrom(today, phrase.period, phrase.ahead);
    case 'monthEnd': {
      const isGone = phrase.month < Number(today.slice(5, 7));
      const year = phrase.year ?? Number(today.slice(0, 4)) + (isGone ? 1 : 0);
      return monthEnd(`${year}-${twoDigits(phrase.month)}`);
    }
  }
};

const hasTense = ({tense}: Token): boolean => tense !== undefined;

/** By the nearest verb of the date's own clause, else of the sentence. */
const statedTense = (
  {first, last}: DateMention,
  {tokens}: Sentence,
): Token['tense'] => {
  const lead = before(first, 'article', 'which');
  if (lead.is.for || (lead.is.to && !lead.is.on)) {
    return 'future';
  }
  const verb =
    nearby(first, 'prev', REACH, hasTense) ??
    nearby(last, 'next', REACH, hasTense) ??
    tokens.find(hasTense);
  // "Getting it done on Friday".
  const isGoverned =
    verb &&
    !verb.prev.is.self &&
    nearby(verb, 'prev', 3, hasTense)?.tense === 'future';
  return isGoverned ? 'future' : verb?.tense;
};

const dayMentioned = (
  mention: DateMention,
  sentence: Sentence,
  today: Day,
  pastByDefault: boolean,
): Day | null => {
  const tense = statedTense(mention, sentence);
  const day = resolve(
    mention.phrase,
    today,
    tense ? tense === 'past' : pastByDefault,
  );
  const isStale =
    !tense &&
    day &&
    mention.phrase.kind === 'calendar' &&
    day < aroundDay(today).plus(-LONGEST_DELAY);
  return isStale ? resolve(mention.phrase, today, false) : day;
};

export const resolveDates = (
  mentions: DateMention[],
  sentence: Sentence,
  today: Day,
  pastByDefault: boolean,
): Pick<Reading, 'date' | 'deadline'> => {
  const due = mentions.find(mention => mention.isDeadline);
  const dated = mentions.filter(mention => !mention.isDeadline);
  // "Moved from Monday to Friday" is about Friday.
  const on = sentence.has.rescheduled ? dated[dated.length - 1] : dated[0];
  return {
    date: on ? dayMentioned(on, sentence, today, pastByDefault) : null,
    deadline: due ? resolve(due.phrase, today, false) : null,
  };
};
