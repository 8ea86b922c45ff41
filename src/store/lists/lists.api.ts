import {journalApi, paging, reading, untracked, writing} from '../journal';
import {addProgress, markEntry} from './lists.effects';
import {readEntryList} from './lists.reads';
import {
  readGoalSummary,
  readHealthSummary,
  readLifeSummary,
  readNoteSummary,
  readTrends,
} from './summaries.reads';

const listsApi = journalApi.injectEndpoints({
  endpoints: build => ({
    entryList: build.infiniteQuery(paging(readEntryList)),
    lifeSummary: build.query(reading(readLifeSummary)),
    noteSummary: build.query(reading(readNoteSummary)),
    goalSummary: build.query(reading(readGoalSummary)),
    healthSummary: build.query(reading(readHealthSummary)),
    healthTrends: build.query(reading(readTrends)),
    markEntry: build.mutation(writing(markEntry)),
    addGoalProgress: build.mutation(writing(addProgress)),
  }),
});

export const {
  useEntryListInfiniteQuery,
  useLifeSummaryQuery,
  useNoteSummaryQuery,
  useGoalSummaryQuery,
  useHealthSummaryQuery,
  useHealthTrendsQuery,
} = listsApi;
export const useMarkEntryMutation = untracked(listsApi.endpoints.markEntry);
export const useAddGoalProgressMutation = untracked(
  listsApi.endpoints.addGoalProgress,
);
