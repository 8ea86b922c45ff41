import {
  useEntryListInfiniteQuery,
  useHealthTrendsQuery,
} from '../../store/lists';
import {
  useMoneyRowsInfiniteQuery,
  useMoneySummaryQuery,
} from '../../store/money';
import {useSessionsInfiniteQuery} from '../../store/training';
import {useWorkInfiniteQuery} from '../../store/work';
import {NO_FILTER} from './entry-list';
import {useMonthView} from './use-month-view';

/** Asks what each list first asks, so that a tile opens its list with the rows at hand. */
const FirstPages = () => {
  const view = useMonthView();
  const {month, today} = view;
  const scope = {month, search: ''};
  const entries = {...scope, ...NO_FILTER, today};
  useEntryListInfiniteQuery({...entries, category: 'life'});
  useMoneyRowsInfiniteQuery({...scope, filter: {}, today});
  useMoneySummaryQuery({month, filter: {}});
  useEntryListInfiniteQuery({...entries, category: 'note'});
  useSessionsInfiniteQuery(scope);
  useEntryListInfiniteQuery({...entries, category: 'goals'});
  useWorkInfiniteQuery(scope);
  useEntryListInfiniteQuery({...entries, category: 'health'});
  useHealthTrendsQuery(view);
  return null;
};

export default FirstPages;
