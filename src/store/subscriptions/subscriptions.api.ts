import {EVERYTHING, journalApi, reading, running, writing} from '../journal';
import {
  deleteSubscription,
  postDues,
  saveSubscription,
} from './subscriptions.effects';
import {
  readSubscription,
  readSubscriptions,
  type SubscriptionList,
} from './subscriptions.reads';

export const {
  useSubscriptionsQuery,
  useSubscriptionQuery,
  usePostDuesMutation,
  useSaveSubscriptionMutation,
  useDeleteSubscriptionMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    subscriptions: build.query(
      reading<void, SubscriptionList>(readSubscriptions),
    ),
    subscription: build.query(reading(readSubscription)),
    // This runs at every return to the app, and mostly changes nothing.
    postDues: build.mutation<number, void>({
      queryFn: running(postDues, 'writeFailed'),
      invalidatesTags: posted => (posted ? EVERYTHING : []),
    }),
    saveSubscription: build.mutation(writing(saveSubscription)),
    deleteSubscription: build.mutation(writing(deleteSubscription)),
  }),
});
