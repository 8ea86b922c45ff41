export {
  useAddTimerMutation,
  useChangeTimerMutation,
  useDeleteTimerMutation,
  useGiveTimeBackMutation,
  useTimersInfiniteQuery,
} from './timers.api';
