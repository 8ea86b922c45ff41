import {journalApi, paging, reading, writing} from '../journal';
import {addProgress, markEntry} from './lists.effects';
import {readEntryList} from './lists.reads';
import {
  readGoalSummary,
  readHealthSummary,
  readLifeSummary,
  readNoteSummary,
  readTrends,
} from './summaries.reads';

export const {
  useEntryListInfiniteQuery,
  useLifeSummaryQuery,
  useNoteSummaryQuery,
  useGoalSummaryQuery,
  useHealthSummaryQuery,
  useHealthTrendsQuery,
  useMarkEntryMutation,
  useAddGoalProgressMutation,
} = journalApi.injectEndpoints({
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
