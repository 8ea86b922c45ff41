export {
  useAnswerCategoryMutation,
  useAnswerMoneyMutation,
  useBubblesInfiniteQuery,
  useFileSentenceMutation,
  usePendingCountQuery,
  usePrefetch,
  usePreviewQuery,
  useMoneyHintsQuery,
} from './chat.api';
export type {Bubble, ChatView, Described} from './chat.reads';
export type {MoneyAnswer} from './chat.effects';
