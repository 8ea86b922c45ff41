import {afterPaint} from '../../device/after-paint';
import type {Entry} from '../../domain/records';
import {
  EVERYTHING,
  journalApi,
  reading,
  running,
  untracked,
  writing,
} from '../journal';
import {answerCategory, answerMoney, fileSentence} from './chat.effects';
import {showNewest} from './chat.pages';
import {
  countPending,
  previewSentence,
  readBubble,
  readMoneyHints,
} from './chat.reads';

const file = running(fileSentence, 'writeFailed');
const describe = running(readBubble, 'readFailed');

const chatApi = journalApi.injectEndpoints({
  endpoints: build => ({
    pendingCount: build.query(reading<void, number>(countPending)),
    preview: build.query(reading(previewSentence)),
    moneyHints: build.query(reading(readMoneyHints)),
    fileSentence: build.mutation<Entry | null, Parameters<typeof file>[0]>({
      // The stored bubble is drawn first, as refreshing every tab would hold it up.
      queryFn: async (sentence, api) => {
        const filed = await file(sentence, api);
        // The sentence is stored even if this read fails, and the refresh then tells of that.
        const read =
          'data' in filed && filed.data && (await describe(filed.data, api));
        if (read && 'data' in read && read.data) {
          api.dispatch(showNewest(read.data));
        }
        afterPaint(() =>
          api.dispatch(journalApi.util.invalidateTags(EVERYTHING)),
        );
        return filed;
      },
    }),
    answerCategory: build.mutation(writing(answerCategory)),
    answerMoney: build.mutation(writing(answerMoney)),
  }),
});

export const {
  usePendingCountQuery,
  usePrefetch,
  usePreviewQuery,
  useMoneyHintsQuery,
} = chatApi;
export const useFileSentenceMutation = untracked(
  chatApi.endpoints.fileSentence,
);
export const useAnswerCategoryMutation = untracked(
  chatApi.endpoints.answerCategory,
);
export const useAnswerMoneyMutation = untracked(chatApi.endpoints.answerMoney);
