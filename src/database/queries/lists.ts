import type {Day} from '../../domain/calendar';
import type {Reading} from '../../domain/health';
import type {EntryCategory, Span, Subset} from '../../domain/lists';
import type {Slice} from '../../domain/paging';
import type {Entry, Measure} from '../../domain/records';
import type {Sql} from '../driver';
import {limitTo} from '../table';
import {entryRows} from '../tables/entries';
import {holding} from '../text-search';
import {DUE, NEWEST, SELECTIONS} from './list-sections';

export interface Tally {
  count: number;
  /** Those not done by their due day. */
  late: number;
}

export interface DiaryDay {
  day: Day;
  count: number;
  /** The mean of the day's moods, to the nearest step. */
  mood: number | null;
}

export interface HealthTotals {
  visits: number;
  /** The mean over the days that have a sleep with a duration. */
  sleepSec: number | null;
}

/** The lists of Life, Note, Goals and Health. */
export interface ListQueries {
  rows(subset: Subset, span: Span, slice: Slice): Promise<Entry[]>;
  tally(subset: Subset, span: Span): Promise<Tally>;
  search(
    category: EntryCategory,
    typed: string,
    slice: Slice,
  ): Promise<Entry[]>;
  diaryDays(span: Span): Promise<DiaryDay[]>;
  healthTotals(span: Span): Promise<HealthTotals>;
  /** The latest so many up to a day, newest first. */
  readings(measure: Measure, until: Day, most: number): Promise<Reading[]>;
}

export const listQueries = (sql: Sql): ListQueries => {
  const entries = entryRows(sql);
  return {
    rows: (subset, span, slice) => {
      const {clauses, params, order} = SELECTIONS[subset](span);
      return entries.select(
        `${clauses} ORDER BY ${order} ${limitTo(slice)}`,
        params,
      );
    },
    tally: async (subset, span) => {
      const {clauses, params} = SELECTIONS[subset](span);
      const [tally] = await sql<Tally>(
        `SELECT count(*) count,
           count(*) FILTER (WHERE doneOn IS NULL AND ${DUE} < ?) late
         FROM entries ${clauses}`,
        [span.today, ...params],
      );
      return tally ?? {count: 0, late: 0};
    },
    search: (category, typed, slice) => {
      const {condition, param} = holding('entry_search', typed);
      return entries.select(
        `INDEXED BY entries_by_day
         WHERE category = ? AND status = 'confirmed' AND linkedId IS NULL
           AND ${condition}
         ORDER BY ${NEWEST} ${limitTo(slice)}`,
        [category, param],
      );
    },
    diaryDays: span => {
      const {clauses, params} = SELECTIONS.diary(span);
      return sql(
        `SELECT day, count(*) count, round(avg(mood)) mood
         FROM entries ${clauses} GROUP BY day`,
        params,
      );
    },
    healthTotals: async span => {
      const {clauses, params} = SELECTIONS.log(span);
      const slept = "FILTER (WHERE healthKind = 'sleep' AND durationSec > 0)";
      const [totals] = await sql<HealthTotals>(
        `SELECT count(*) FILTER (WHERE healthKind = 'visit') visits,
           60 * round(total(durationSec) ${slept} / count(DISTINCT day) ${slept} / 60) sleepSec
         FROM entries ${clauses}`,
        params,
      );
      return totals ?? {visits: 0, sleepSec: null};
    },
    readings: (measure, until, most) =>
      sql(
        `SELECT day, measureValue, diastolic, measureUnit
         FROM entries INDEXED BY entries_by_measure
         WHERE measure = ? AND day <= ? AND measureValue IS NOT NULL
           AND category = 'health' AND status = 'confirmed'
         ORDER BY ${NEWEST} ${limitTo({limit: most, offset: 0})}`,
        [measure, until],
      ),
  };
};
