import {
  type Day,
  daysBetween,
  firstDayOf,
  monthOf,
  monthsBetween,
  shiftDay,
  weekdayOf,
} from './calendar';
import type {Frequency, Subscription} from './records';

export type Schedule = Pick<Subscription, 'startDate' | 'frequency'>;

const UNITS = {weekly: 'weeks', monthly: 'months', yearly: 'years'} as const;
const DUES_A_YEAR: Record<Frequency, bigint> = {
  weekly: 52n,
  monthly: 12n,
  yearly: 1n,
};

// Counted from the start and not from the last due, so the 31st comes back after February.
const dueOn = ({startDate, frequency}: Schedule, turn: number): Day =>
  shiftDay(startDate, turn, UNITS[frequency]);

/** The week, month or year of the schedule that a day is in, the first being 0. */
const turnOf = ({startDate, frequency}: Schedule, day: Day): number => {
  if (frequency === 'weekly') {
    return Math.floor(daysBetween(startDate, day) / 7);
  }
  const months = monthsBetween(monthOf(startDate), monthOf(day));
  return frequency === 'monthly' ? months : Math.floor(months / 12);
};

/** Dues are counted without being listed, so a start long ago costs nothing. */
export const countDuesBefore = (schedule: Schedule, day: Day): number => {
  const turn = Math.max(0, turnOf(schedule, day));
  return dueOn(schedule, turn) < day ? turn + 1 : turn;
};

export const firstDueFrom = (schedule: Schedule, day: Day): Day =>
  dueOn(schedule, countDuesBefore(schedule, day));

/** The dues not yet posted, up to and including a day, and the one after them. */
export const duesUntil = (
  subscription: Subscription,
  last: Day,
): {dues: Day[]; nextDue: Day} => {
  const dues: Day[] = [];
  let {nextDue} = subscription;
  // A backup's next due may be off the schedule. It then stands for its whole turn.
  let turn = Math.max(-1, turnOf(subscription, nextDue));
  while (subscription.active && nextDue <= last) {
    dues.push(nextDue);
    nextDue = dueOn(subscription, ++turn);
  }
  return {dues, nextDue};
};

/** The first day of the calendar week, month or year that the next payment is for. */
const unpaidFrom = ({frequency, nextDue}: Subscription): Day =>
  ({
    weekly: shiftDay(nextDue, 1 - weekdayOf(nextDue)),
    monthly: firstDayOf(monthOf(nextDue)),
    yearly: `${nextDue.slice(0, 4)}-01-01`,
  }[frequency]);

/** An edit or a resumption never brings back a due that has passed, nor charges a paid period again. */
export const nextDueAfterEdit = (
  before: Subscription,
  after: Schedule & Pick<Subscription, 'active'>,
  today: Day,
): Day => {
  if (
    before.startDate !== after.startDate ||
    before.frequency !== after.frequency
  ) {
    const neverPosted = before.nextDue === before.startDate;
    const from = neverPosted ? today : unpaidFrom(before);
    return firstDueFrom(after, from > today ? from : today);
  }
  return after.active && before.nextDue < today
    ? firstDueFrom(after, today)
    : before.nextDue;
};

export const yearlyCost = ({amountCents, frequency}: Subscription): bigint =>
  BigInt(amountCents) * DUES_A_YEAR[frequency];
