export {
  useDeleteJobMutation,
  useJobActivityQuery,
  useOpenJobQuery,
  useRecordPaymentMutation,
  useSaveJobMutation,
  useTaskJobsQuery,
  useWorkInfiniteQuery,
  useWorkTotalsQuery,
} from './work.api';
export type {JobSource, Payment} from './work.effects';
export type {JobActivity, JobRow, TaskRow, WorkRow} from './work.reads';
