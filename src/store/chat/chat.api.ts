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

type Sending = Parameters<typeof file>[0] & {
  /** Called as the bubble is added, so that one frame shows both changes. */
  onStored(entry: Entry): void;
};

const chatApi = journalApi.injectEndpoints({
  endpoints: build => ({
    pendingCount: build.query(reading<void, number>(countPending)),
    preview: build.query(reading(previewSentence)),
    moneyHints: build.query(reading(readMoneyHints)),
    fileSentence: build.mutation<Entry | null, Sending>({
      // The stored bubble is drawn first, as refreshing every tab would hold it up.
      queryFn: async ({onStored, ...sentence}, api) => {
        const filed = await file(sentence, api);
        if ('data' in filed && filed.data) {
          // The sentence is stored even if this read fails, and the refresh then tells of that.
          const read = await describe(filed.data, api);
          onStored(filed.data);
          if ('data' in read && read.data) {
            api.dispatch(showNewest(read.data));
          }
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
