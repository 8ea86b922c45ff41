export {
  useAddGoalProgressMutation,
  useEntryListInfiniteQuery,
  useGoalSummaryQuery,
  useHealthSummaryQuery,
  useHealthTrendsQuery,
  useLifeSummaryQuery,
  useMarkEntryMutation,
  useNoteSummaryQuery,
} from './lists.api';
export type {EntryListView, MonthView} from './lists.reads';
export type {HealthSummary, LifeSummary} from './summaries.reads';
