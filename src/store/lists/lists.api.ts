import {journalApi, writing} from '../journal';
import {markEntry} from './marks.effects';

export const {useMarkEntryMutation} = journalApi.injectEndpoints({
  endpoints: build => ({
    markEntry: build.mutation(writing(markEntry)),
  }),
});
