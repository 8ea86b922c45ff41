import {SHARED_DETAILS} from '../../domain/draft';
import {useGoalSummaryQuery} from '../../store/lists';
import type {CategoryView} from '../categories/category-view';
import {dueTile} from '../categories/due-tile';
import GoalFields from './goal-fields';
import GoalList from './goal-list';

const goals: CategoryView = {
  List: GoalList,
  Fields: GoalFields,
  shows: [...SHARED_DETAILS],
  useTile: dueTile(useGoalSummaryQuery, 'lists.goals.empty'),
};

export default goals;
