import type {TFunction} from 'i18next';

import {
  type DateStyle,
  type Day,
  daysBetween,
  formatDate,
  formatDistanceInTime,
  type Month,
} from '../domain/calendar';
import type {Language} from '../domain/language';
import {formatDistance, formatDuration} from '../domain/measures';
import {type Cents, formatMoney} from '../domain/money';
import {formatNumber} from '../domain/numerals';
import type {TransactionType} from '../domain/records';
import type {Problem} from '../domain/refusal';

/** Every value as the user reads it, in the interface language. */
export interface Format {
  t: TFunction;
  language: Language;
  today: Day;
  money(cents: Cents, currency: string): string;
  /** With the plus or minus that tells income from spending. */
  signed(cents: Cents, currency: string, type: TransactionType): string;
  number(value: number, decimals?: number): string;
  duration(seconds: number): string;
  distance(metres: number): string;
  /** Starts with a capital, as a title does. */
  date(dayOrMonth: Day | Month, style: DateStyle): string;
  /** "Today", "Fri 8 Jan", or with the year when it is another. */
  day(day: Day): string;
  /** "Today", "3 days ago". */
  relative(day: Day): string;
  /** As `day`, for the middle of a sentence: "by tomorrow". */
  dayInSentence(day: Day): string;
  problem(problem: Problem): string;
}

const NEAR_DAYS = [
  'common.yesterday',
  'common.today',
  'common.tomorrow',
] as const;
const MOST_REMEMBERED = 1000;
const SIGNS = {expense: '−', income: '+', transfer: ''};

/** Every row asks for the same few words and days, and i18next and moment are slow to give them. */
const remembering = <Work extends (...args: never[]) => unknown>(
  work: Work,
): Work => {
  const known = new Map<unknown, unknown>();
  const remembered = (...args: never[]): unknown => {
    const key = args.length === 1 ? args[0] : JSON.stringify(args);
    if (!known.has(key)) {
      if (known.size >= MOST_REMEMBERED) {
        known.clear();
      }
      known.set(key, work(...args));
    }
    return known.get(key);
  };
  return remembered as Work;
};

export const createFormat = (
  translate: TFunction,
  language: Language,
  today: Day,
): Format => {
  const t = remembering(translate);
  const date = remembering<Format['date']>((value, style) =>
    formatDate(value, style, language).replace(/^./, it => it.toUpperCase()),
  );
  const nearDay = (day: Day): string | undefined => {
    const key = NEAR_DAYS[daysBetween(today, day) + 1];
    return key && t(key);
  };
  const styleFor = (day: Day): DateStyle =>
    day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium';
  const number: Format['number'] = (value, decimals) =>
    formatNumber(value, language, decimals);
  return {
    t,
    language,
    today,
    date,
    number,
    money: (cents, currency) => formatMoney(cents, currency, language),
    signed: (cents, currency, type) =>
      SIGNS[type] + formatMoney(cents, currency, language),
    duration: formatDuration,
    distance: metres => formatDistance(metres, language),
    day: remembering((day: Day) => nearDay(day) ?? date(day, styleFor(day))),
    dayInSentence: day =>
      nearDay(day)?.toLowerCase() ?? formatDate(day, styleFor(day), language),
    relative: remembering(
      (day: Day) => nearDay(day) ?? formatDistanceInTime(day, today, language),
    ),
    problem: ({reason, values = {}}) =>
      t(`errors.${reason}`, {
        replace: Object.fromEntries(
          Object.entries(values).map(([name, value]) => [
            name,
            typeof value === 'number' ? number(value, 3) : value,
          ]),
        ),
      }),
  };
};
