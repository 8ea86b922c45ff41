import StatRow from '../../components/stat-row';
import {useFormat} from '../../context/language-provider';
import {useGoalSummaryQuery} from '../../store/lists';
import type {ListProps} from '../categories/category-view';
import EntryList from '../categories/entry-list';
import {useListScope} from '../categories/use-list-scope';
import {useMonthView} from '../categories/use-month-view';
import GoalCard from './goal-card';

const GoalList = ({month}: ListProps) => {
  const {t, number} = useFormat();
  const scope = useListScope(month);
  const {data} = useGoalSummaryQuery(useMonthView(scope.month));
  const stats = data && [
    {label: t('lists.sections.open'), figure: number(data.sections.open)},
    {label: t('lists.overdue'), figure: number(data.late)},
    {
      label: t('lists.counts.reached', {count: data.sections.reached}),
      figure: number(data.sections.reached),
    },
  ];
  return (
    <EntryList
      category="goals"
      scope={scope}
      summary={stats && data.count > 0 && <StatRow stats={stats} />}
      renderRow={({entry}) => <GoalCard entry={entry} />}
    />
  );
};

export default GoalList;
