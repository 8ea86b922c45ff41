import {journalApi, paging, reading, running, writing} from '../journal';
import {deleteJob, recordPayment, saveJob} from './work.effects';
import {
  openJob,
  readJobActivity,
  readTaskJobs,
  readWork,
  readWorkTotals,
} from './work.reads';

export const {
  useWorkInfiniteQuery,
  useWorkTotalsQuery,
  useOpenJobQuery,
  useJobActivityQuery,
  useTaskJobsQuery,
  useSaveJobMutation,
  useDeleteJobMutation,
  useRecordPaymentMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    work: build.infiniteQuery(paging(readWork)),
    workTotals: build.query(reading(readWorkTotals)),
    openJob: build.query({queryFn: running(openJob, 'readFailed')}),
    jobActivity: build.query(reading(readJobActivity)),
    taskJobs: build.query(reading(readTaskJobs)),
    saveJob: build.mutation(writing(saveJob)),
    deleteJob: build.mutation(writing(deleteJob)),
    recordPayment: build.mutation(writing(recordPayment)),
  }),
});
