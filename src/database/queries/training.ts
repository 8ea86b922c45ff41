import {boundsOf, type Month} from '../../domain/calendar';
import type {Slice} from '../../domain/paging';
import type {ExerciseSet, WorkoutSession} from '../../domain/records';
import type {SessionPlace} from '../../domain/workouts';
import type {Sql} from '../driver';
import {ANY_OF, limitTo} from '../table';
import {sessionRows} from '../tables/sessions';
import {searchText} from '../text-search';

export interface TrainingTotals {
  sessions: number;
  durationSec: number;
  distanceM: number;
  volumeKg: number;
}

export interface TrainingQueries {
  inMonth(month: Month, slice: Slice): Promise<WorkoutSession[]>;
  /** By note, by sentence, or by holding one of the exercises. */
  search(
    typed: string,
    exerciseIds: string[],
    slice: Slice,
  ): Promise<WorkoutSession[]>;
  totals(month: Month): Promise<TrainingTotals>;
  /** The exercise's sets in the latest session before that place. */
  lastSets(exerciseId: string, before: SessionPlace): Promise<ExerciseSet[]>;
}

const IN_MONTH = 'date BETWEEN ? AND ?';
const NEWEST_FIRST = 'ORDER BY date DESC, sessions.seq DESC';

export const trainingQueries = (sql: Sql): TrainingQueries => {
  const sessions = sessionRows(sql);
  return {
    inMonth: (month, slice) =>
      sessions.select(
        `WHERE ${IN_MONTH} ${NEWEST_FIRST} ${limitTo(slice)}`,
        boundsOf(month),
      ),

    // A note that was never edited is its sentence, so only the edited ones need a second look.
    search: (typed, exerciseIds, slice) =>
      sessions.select(
        `WHERE instr(searchText, ?)
           OR id IN (SELECT sessionId FROM sets WHERE exerciseId IN ${ANY_OF})
           OR entryId IN (SELECT id FROM entries
             WHERE category = 'training' AND body IS NOT NULL AND instr(searchText, ?))
         ${NEWEST_FIRST} ${limitTo(slice)}`,
        [searchText(typed), JSON.stringify(exerciseIds), searchText(typed)],
      ),

    totals: async month => {
      const [totals] = await sql<TrainingTotals>(
        `SELECT count(*) sessions, total(durationSec) durationSec, total(distanceM) distanceM,
           total((SELECT total(reps * weightKg) FROM sets WHERE sessionId = sessions.id)) volumeKg
         FROM sessions WHERE ${IN_MONTH}`,
        boundsOf(month),
      );
      return totals as TrainingTotals;
    },

    lastSets: (exerciseId, {date, editedId}) =>
      sql<ExerciseSet>(
        `WITH edited AS (SELECT min(seq) seq FROM sessions WHERE id = ? OR entryId = ?)
         SELECT exerciseId, reps, weightKg FROM sets
         WHERE exerciseId = ? AND sessionId = (
           SELECT sessions.id FROM sessions, edited
           WHERE sessions.id IN (SELECT sessionId FROM sets WHERE exerciseId = ?)
             AND sessions.seq IS NOT edited.seq
             AND (date, sessions.seq) <= (?, coalesce(edited.seq, sessions.seq))
           ${NEWEST_FIRST} LIMIT 1
         ) ORDER BY "order"`,
        [editedId, editedId, exerciseId, exerciseId, date],
      ),
  };
};
