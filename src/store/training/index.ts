export {
  useDeleteExerciseMutation,
  useDeleteRoutineMutation,
  useExercisesQuery,
  useLastSetsQuery,
  useLazyLastSetsQuery,
  useOpenRoutineQuery,
  useRoutinesQuery,
  useSaveExerciseMutation,
  useSaveRoutineMutation,
  useSessionsInfiniteQuery,
  useTrainingTotalsQuery,
} from './training.api';
export type {ExerciseValues, RoutineValues} from './training.effects';
export type {SessionRow} from './training.reads';
