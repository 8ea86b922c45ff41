import moment from 'moment';
import 'moment/locale/it';

import type {Language} from './language';

/** A local calendar day, YYYY-MM-DD. */
export type Day = string;
/** A calendar month, YYYY-MM. */
export type Month = string;

const DAY = 'YYYY-MM-DD';
const MONTH = 'YYYY-MM';
const DAY_MS = 86_400_000;

// Importing a locale makes it the default, and stored strings must not depend on that.
moment.locale('en');

// Arithmetic is done in UTC, where every day has 24 hours.
const at = (dayOrMonth: string): moment.Moment =>
  moment.utc(Date.parse(dayOrMonth));

export const dayOf = (instant: Date): Day => moment(instant).format(DAY);
export const today = (): Day => dayOf(new Date());
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day =>
  `${month}-${at(month).daysInMonth()}`;

export const boundsOf = (month: Month): [Day, Day] => [
  firstDayOf(month),
  lastDayOf(month),
];

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && at(text).date() === Number(text.slice(8));

/** Months and years clamp: a month after 31 January is the end of February. */
export const shiftDay = (
  day: Day,
  count: number,
  unit: 'days' | 'weeks' | 'months' | 'years' = 'days',
): Day => at(day).add(count, unit).format(DAY);

export const shiftMonth = (month: Month, count: number): Month =>
  at(month).add(count, 'months').format(MONTH);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const monthsBetween = (from: Month, to: Month): number =>
  at(to).diff(at(from), 'months');

/** From 1, Monday, to 7. */
export const weekdayOf = (day: Day): number => at(day).isoWeekday();

const PATTERNS = {
  long: 'dddd D MMMM YYYY',
  medium: 'D MMM YYYY',
  short: 'ddd D MMM',
  dayAndMonth: 'D MMM',
  numeric: 'DD/MM/YYYY',
  weekday: 'dd',
  monthAndYear: 'MMMM YYYY',
  month: 'MMMM',
  shortMonth: 'MMM',
} as const;
export type DateStyle = keyof typeof PATTERNS;

export const formatDate = (
  dayOrMonth: Day | Month,
  style: DateStyle,
  language: Language,
): string => at(dayOrMonth).locale(language).format(PATTERNS[style]);

export const formatTime = (instant: string): string =>
  moment(new Date(instant)).format('HH:mm');

/** "3 days ago", "in a month". */
export const formatDistanceInTime = (
  day: Day,
  from: Day,
  language: Language,
): string => at(day).locale(language).from(at(from));

const DAY_AND_MONTH = ['D/M', 'DD/MM', 'D/MM', 'DD/M'];
const WHOLE_DAY = [
  ...DAY_AND_MONTH.flatMap(it => [`${it}/YYYY`, `${it}/YY`]),
  'YYYY/MM/DD',
];

/** Reads day/month/year or an ISO day. With no year, it is the first such day from `earliest`. */
export const readTypedDay = (text: string, earliest: Day): Day | null => {
  const typed = text.trim().replace(/[.\s-]+/g, '/');
  const year = Number(earliest.slice(0, 4));
  const [written = null, ...withYears] = [
    typed,
    `${typed}/${year}`,
    `${typed}/${year + 1}`,
  ].map(candidate => {
    const day = moment.utc(candidate, WHOLE_DAY, true);
    return day.isValid() && day.year() >= 1900 ? day.format(DAY) : null;
  });
  return written ?? withYears.find(day => day && day >= earliest) ?? null;
};
