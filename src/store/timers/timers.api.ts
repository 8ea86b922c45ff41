import {journalApi, paging, writing} from '../journal';
import {
  addTimer,
  changeTimer,
  deleteTimer,
  giveTimeBack,
} from './timers.effects';
import {readTimers} from './timers.reads';

const givingBack = writing<void, boolean>(giveTimeBack);

export const {
  useTimersInfiniteQuery,
  useAddTimerMutation,
  useChangeTimerMutation,
  useDeleteTimerMutation,
  useGiveTimeBackMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    timers: build.infiniteQuery(paging(readTimers)),
    addTimer: build.mutation(writing(addTimer)),
    changeTimer: build.mutation(writing(changeTimer)),
    deleteTimer: build.mutation(writing(deleteTimer)),
    giveTimeBack: build.mutation({
      ...givingBack,
      invalidatesTags: gave => (gave ? givingBack.invalidatesTags : []),
    }),
  }),
});
