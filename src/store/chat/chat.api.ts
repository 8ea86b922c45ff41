import {afterPaint} from '../../device/after-paint';
import {journalApi, paging, reading, running, writing} from '../journal';
import {answerCategory, answerMoney, fileSentence} from './chat.effects';
import {
  countPending,
  previewSentence,
  readBubbles,
  readMoneyHints,
} from './chat.reads';

const bubblesApi = journalApi.injectEndpoints({
  endpoints: build => ({
    bubbles: build.infiniteQuery({
      ...paging(readBubbles),
      providesTags: ['bubbles'],
    }),
  }),
});

const {getRunningQueriesThunk, invalidateTags, updateQueryData} =
  bubblesApi.util;

// Sending scrolls to the newest bubble, so the pages scrolled past need not be read again.
const dropOlderPages = updateQueryData('bubbles', {show: 'all'}, chat => {
  chat.pages.length = 1;
  chat.pageParams.length = 1;
});

export const {
  useBubblesInfiniteQuery,
  usePendingCountQuery,
  usePreviewQuery,
  useMoneyHintsQuery,
  useFileSentenceMutation,
  useAnswerCategoryMutation,
  useAnswerMoneyMutation,
} = bubblesApi.injectEndpoints({
  endpoints: build => ({
    pendingCount: build.query(reading<void, number>(countPending)),
    preview: build.query(reading(previewSentence)),
    moneyHints: build.query(reading(readMoneyHints)),
    fileSentence: build.mutation({
      queryFn: running(fileSentence, 'writeFailed'),
      // The new bubble is drawn first, as the other tabs' reads would hold it up.
      onQueryStarted: async (_, {dispatch, queryFulfilled}) => {
        if (await queryFulfilled.catch(() => null)) {
          dispatch(dropOlderPages);
          dispatch(invalidateTags(['bubbles']));
          await Promise.all(dispatch(getRunningQueriesThunk()));
          afterPaint(() => dispatch(invalidateTags(['others'])));
        }
      },
    }),
    answerCategory: build.mutation(writing(answerCategory)),
    answerMoney: build.mutation(writing(answerMoney)),
  }),
});
