import type {DiaryDay, HealthTotals, Tally} from '../../database/queries/lists';
import type {Tables} from '../../database/repository';
import {MEASURES, type Trend, trendOf} from '../../domain/health';
import {
  type EntryCategory,
  LIST_SECTIONS,
  type Section,
  type Span,
  type Subset,
} from '../../domain/lists';
import type {Entry} from '../../domain/records';
import type {Journal} from '../journal';
import {type MonthView, spanOf} from './lists.reads';

const TREND_READINGS = 30;

type SectionOf<Of extends EntryCategory> = (typeof LIST_SECTIONS)[Of][number];

export interface Tallies<Of extends EntryCategory> extends Tally {
  sections: Record<SectionOf<Of>, number>;
}

/** Counts with the very conditions that the list reads its rows by. */
const talliesOf = async <Of extends EntryCategory>(
  {lists}: Tables,
  category: Of,
  span: Span,
): Promise<Tallies<Of>> => {
  const sum = {count: 0, late: 0, sections: {} as Record<Section, number>};
  for (const section of LIST_SECTIONS[category]) {
    const {count, late} = await lists.tally(section, span);
    sum.sections[section] = count;
    sum.count += count;
    sum.late += late;
  }
  return sum;
};

const firstOf = async (
  {lists}: Tables,
  subset: Subset,
  span: Span,
): Promise<Entry | null> =>
  (await lists.rows(subset, span, {limit: 1, offset: 0}))[0] ?? null;

export interface LifeSummary {
  count: number;
  days: DiaryDay[];
  /** The mean of the days' moods, to the nearest step. */
  mood: number | null;
}

export const readLifeSummary = async (
  journal: Journal,
  view: MonthView,
): Promise<LifeSummary> => {
  const days = await journal.read(({lists}) => lists.diaryDays(spanOf(view)));
  const moods = days.flatMap(({mood}) => mood ?? []);
  return {
    days,
    count: days.reduce((sum, {count}) => sum + count, 0),
    mood:
      moods.length > 0
        ? Math.round(moods.reduce((sum, mood) => sum + mood) / moods.length)
        : null,
  };
};

interface WithNext {
  /** The first of those that are ordered by their due day. */
  next: Entry | null;
}

const summaryOf = async <Of extends EntryCategory>(
  tables: Tables,
  category: Of,
  due: Subset,
  view: MonthView,
): Promise<Tallies<Of> & WithNext> => ({
  ...(await talliesOf(tables, category, spanOf(view))),
  next: await firstOf(tables, due, spanOf(view)),
});

export interface NoteSummary extends WithNext {
  count: number;
  /** These three add up to the count, a pinned note being among the first or the second. */
  notes: number;
  reminders: number;
  ticked: number;
}

export const readNoteSummary = (
  journal: Journal,
  view: MonthView,
): Promise<NoteSummary> =>
  journal.read(async tables => {
    const {count, next, sections} = await summaryOf(
      tables,
      'note',
      'toDo',
      view,
    );
    const {count: reminders} = await tables.lists.tally('toDo', spanOf(view));
    const {ticked} = sections;
    return {count, next, reminders, ticked, notes: count - reminders - ticked};
  });

export const readGoalSummary = (
  journal: Journal,
  view: MonthView,
): Promise<Tallies<'goals'> & WithNext> =>
  journal.read(tables => summaryOf(tables, 'goals', 'open', view));

export interface HealthSummary
  extends Tallies<'health'>,
    WithNext,
    HealthTotals {
  latest: Entry | null;
}

export const readHealthSummary = (
  journal: Journal,
  view: MonthView,
): Promise<HealthSummary> =>
  journal.read(async tables => ({
    ...(await summaryOf(tables, 'health', 'coming', view)),
    ...(await tables.lists.healthTotals(spanOf(view))),
    latest: await firstOf(tables, 'log', spanOf(view)),
  }));

/** Each measure's latest readings up to the month's end, however far back they go. */
export const readTrends = (
  journal: Journal,
  view: MonthView,
): Promise<Trend[]> =>
  journal.read(async ({lists}) => {
    const {to} = spanOf(view);
    const trends = await Promise.all(
      MEASURES.map(async measure =>
        trendOf(measure, await lists.readings(measure, to, TREND_READINGS)),
      ),
    );
    return trends.flatMap(trend => trend ?? []);
  });
