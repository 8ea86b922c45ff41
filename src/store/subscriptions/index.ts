export {
  useDeleteSubscriptionMutation,
  useSaveSubscriptionMutation,
  useSubscriptionQuery,
  useSubscriptionsQuery,
} from './subscriptions.api';
export type {SubscriptionValues} from './subscriptions.effects';
