import {journalApi, running, untracked, writing} from '../journal';
import {openDraft, recategorise} from './filing.drafts';
import {deleteFiled, saveDraft} from './filing.effects';

const filingApi = journalApi.injectEndpoints({
  endpoints: build => ({
    // Not refreshed: an open form keeps the values it started from.
    openDraft: build.query({queryFn: running(openDraft, 'readFailed')}),
    recategorise: build.mutation({
      queryFn: running(recategorise, 'readFailed'),
    }),
    saveDraft: build.mutation(writing(saveDraft)),
    deleteFiled: build.mutation(writing(deleteFiled)),
  }),
});

export const {
  useOpenDraftQuery,
  useRecategoriseMutation,
  useSaveDraftMutation,
} = filingApi;
export const useDeleteFiledMutation = untracked(
  filingApi.endpoints.deleteFiled,
);
