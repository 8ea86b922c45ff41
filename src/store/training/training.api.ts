import type {Exercise, Routine} from '../../domain/records';
import {journalApi, paging, reading, running, writing} from '../journal';
import {
  deleteExercise,
  deleteRoutine,
  saveExercise,
  saveRoutine,
} from './training.effects';
import {
  openRoutine,
  readExercises,
  readLastSets,
  readRoutines,
  readSessions,
  readTrainingTotals,
} from './training.reads';

export const {
  useSessionsInfiniteQuery,
  useTrainingTotalsQuery,
  useLastSetsQuery,
  useLazyLastSetsQuery,
  useExercisesQuery,
  useRoutinesQuery,
  useOpenRoutineQuery,
  useSaveExerciseMutation,
  useDeleteExerciseMutation,
  useSaveRoutineMutation,
  useDeleteRoutineMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    sessions: build.infiniteQuery(paging(readSessions)),
    trainingTotals: build.query(reading(readTrainingTotals)),
    lastSets: build.query(reading(readLastSets)),
    exercises: build.query(reading<void, Exercise[]>(readExercises)),
    routines: build.query(reading<void, Routine[]>(readRoutines)),
    openRoutine: build.query({queryFn: running(openRoutine, 'readFailed')}),
    saveExercise: build.mutation(writing(saveExercise)),
    deleteExercise: build.mutation(writing(deleteExercise)),
    saveRoutine: build.mutation(writing(saveRoutine)),
    deleteRoutine: build.mutation(writing(deleteRoutine)),
  }),
});
