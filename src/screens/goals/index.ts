import {useFormat} from '../../context/language-provider';
import {SHARED_DETAILS} from '../../domain/draft';
import {useGoalSummaryQuery} from '../../store/lists';
import type {CategoryView, Tile} from '../categories/category-view';
import {dueLine} from '../categories/due-line';
import {useMonthView} from '../categories/use-month-view';
import GoalFields from './goal-fields';
import GoalList from './goal-list';

const useTile = (): Tile | undefined => {
  const format = useFormat();
  const {data} = useGoalSummaryQuery(useMonthView());
  return (
    data && {
      count: data.count,
      line: data.next
        ? dueLine(data.next, format)
        : format.t('lists.goals.empty'),
    }
  );
};

const goals: CategoryView = {
  List: GoalList,
  Fields: GoalFields,
  shows: [...SHARED_DETAILS],
  useTile,
};

export default goals;
