import {journalApi, writing} from '../journal';
import {resetLearning} from './learning.effects';

export const {useResetLearningMutation} = journalApi.injectEndpoints({
  endpoints: build => ({
    resetLearning: build.mutation(writing<void, void>(resetLearning)),
  }),
});
