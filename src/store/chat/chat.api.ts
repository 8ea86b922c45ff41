import {original} from '@reduxjs/toolkit';

import {afterPaint} from '../../device/after-paint';
import {FIRST_PAGE} from '../../domain/paging';
import {
  EVERYTHING,
  journalApi,
  paging,
  reading,
  running,
  type StoreServices,
  writing,
} from '../journal';
import {answerCategory, answerMoney, fileSentence} from './chat.effects';
import {
  type Bubble,
  bubblesOf,
  countPending,
  previewSentence,
  readBubbles,
  readMoneyHints,
} from './chat.reads';

const bubblesApi = journalApi.injectEndpoints({
  endpoints: build => ({bubbles: build.infiniteQuery(paging(readBubbles))}),
});

/** Sending scrolls to the new bubble, so the pages scrolled past are let go. */
const showNewest = (bubble: Bubble) =>
  bubblesApi.util.updateQueryData('bubbles', {show: 'all'}, chat => {
    const page = original(chat)?.pages[0];
    if (!page || page.rows[0]?.entry.id === bubble.entry.id) {
      return chat;
    }
    const next = page.next && {...page.next, offset: page.next.offset + 1};
    return {
      pages: [{rows: [bubble, ...page.rows], next}],
      pageParams: [FIRST_PAGE],
    };
  });

export const {
  useBubblesInfiniteQuery,
  usePendingCountQuery,
  usePrefetch,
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
      // The stored bubble is drawn first, as refreshing every tab would hold it up.
      onQueryStarted: async (_, {dispatch, extra, queryFulfilled}) => {
        try {
          const {data: entry} = await queryFulfilled;
          const journal = await (extra as StoreServices).journal();
          const [bubble] = entry
            ? await journal.read(tables => bubblesOf(tables, [entry]))
            : [];
          if (bubble) {
            dispatch(showNewest(bubble));
          }
        } catch {
          // A failed write has been told already, and the refresh tells of a failed read.
        }
        afterPaint(() => dispatch(journalApi.util.invalidateTags(EVERYTHING)));
      },
    }),
    answerCategory: build.mutation(writing(answerCategory)),
    answerMoney: build.mutation(writing(answerMoney)),
  }),
});
