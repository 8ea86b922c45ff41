export {
  useAnswerCategoryMutation,
  useAnswerMoneyMutation,
  useFileSentenceMutation,
  usePendingCountQuery,
  usePrefetch,
  usePreviewQuery,
  useMoneyHintsQuery,
} from './chat.api';
export {useBubbles} from './chat.pages';
export type {Bubble, ChatView, Described} from './chat.reads';
export type {MoneyAnswer} from './chat.effects';
