import type {TrainingTotals} from '../../database/queries/training';
import type {Tables} from '../../database/repository';
import {type Month, today} from '../../domain/calendar';
import type {Draft} from '../../domain/draft';
import {exercisesMatching} from '../../domain/exercise-search';
import {type Cursor, type Page, readPage} from '../../domain/paging';
import type {
  Exercise,
  ExerciseSet,
  Routine,
  WorkoutSession,
} from '../../domain/records';
import {blocksOf, type SessionPlace, suggestedSet} from '../../domain/workouts';
import type {Journal} from '../journal';
import type {RoutineValues} from './training.effects';

export interface SessionRow {
  session: WorkoutSession;
  blocks: {exercise: Exercise | null; sets: ExerciseSet[]}[];
}

const withSets = async (
  tables: Tables,
  sessions: WorkoutSession[],
): Promise<SessionRow[]> => {
  const logged = await tables.sets.ofSessions(sessions.map(({id}) => id));
  const exercises = await tables.exercises.getMany(
    logged.flatMap(({exerciseId}) => exerciseId ?? []),
  );
  return sessions.map(session => ({
    session,
    blocks: blocksOf(logged.filter(set => set.sessionId === session.id)).map(
      sets => ({
        exercise: exercises.find(({id}) => id === sets[0].exerciseId) ?? null,
        sets,
      }),
    ),
  }));
};

export const readSessions = (
  journal: Journal,
  {month, search}: {month: Month; search: string},
  cursor: Cursor,
): Promise<Page<SessionRow>> =>
  journal.read(tables =>
    readPage(cursor, async slice => {
      if (!search) {
        return withSets(tables, await tables.training.inMonth(month, slice));
      }
      const named = exercisesMatching(await tables.exercises.list(), search);
      const ids = named.map(({id}) => id);
      return withSets(tables, await tables.training.search(search, ids, slice));
    }),
  );

export const readTrainingTotals = (
  journal: Journal,
  month: Month,
): Promise<TrainingTotals> =>
  journal.read(tables => tables.training.totals(month));

/** Archived ones too, since past sessions name them. */
export const readExercises = (journal: Journal): Promise<Exercise[]> =>
  journal.read(tables => tables.exercises.list());

export const readRoutines = (journal: Journal): Promise<Routine[]> =>
  journal.read(tables => tables.routines.list());

/** What the routine's form starts from. */
export const openRoutine = (
  journal: Journal,
  {routineId}: {routineId?: string; visit?: string},
): Promise<RoutineValues> =>
  journal.read(async tables =>
    routineId
      ? tables.routines.need(routineId)
      : {id: null, name: '', exerciseIds: []},
  );

export const readLastSets = (
  journal: Journal,
  {exerciseId, ...place}: SessionPlace & {exerciseId: string},
): Promise<ExerciseSet[]> =>
  journal.read(tables => tables.training.lastSets(exerciseId, place));

/** What a session begun from a routine starts with: each exercise as it was done last time. */
export const routineStart = async (
  tables: Tables,
  routineId: string,
): Promise<Pick<Draft, 'text' | 'sets'>> => {
  const {name, exerciseIds} = await tables.routines.need(routineId);
  const sets = await Promise.all(
    exerciseIds.map(async id => {
      const last = await tables.training.lastSets(id, {
        date: today(),
        editedId: null,
      });
      return last.length > 0 ? last : [suggestedSet(id, undefined)];
    }),
  );
  return {text: name, sets: sets.flat()};
};
