import {journalApi, paging, reading, writing} from '../journal';
import {answerCategory, answerMoney, fileSentence} from './chat.effects';
import {
  countPending,
  previewSentence,
  readBubbles,
  readMoneyHints,
} from './chat.reads';

export const {
  useBubblesInfiniteQuery,
  usePendingCountQuery,
  usePreviewQuery,
  useMoneyHintsQuery,
  useFileSentenceMutation,
  useAnswerCategoryMutation,
  useAnswerMoneyMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    bubbles: build.infiniteQuery(paging(readBubbles)),
    pendingCount: build.query(reading<void, number>(countPending)),
    preview: build.query(reading(previewSentence)),
    moneyHints: build.query(reading(readMoneyHints)),
    fileSentence: build.mutation(writing(fileSentence)),
    answerCategory: build.mutation(writing(answerCategory)),
    answerMoney: build.mutation(writing(answerMoney)),
  }),
});
