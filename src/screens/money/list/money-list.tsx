import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import StatRow from '../../../components/stat-row';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {firstDayOf, monthOf} from '../../../domain/calendar';
import {balanceOf, narrows, NO_FLOW} from '../../../domain/money-figures';
import {
  useMoneyRowsInfiniteQuery,
  useMoneySummaryQuery,
} from '../../../store/money';
import CategoryList from '../../categories/category-list';
import type {ListProps} from '../../categories/category-view';
import {useListScope} from '../../categories/use-list-scope';
import Filters from './filters';
import {moneyRows} from './money-rows';

type Props = ListProps;

const ROWS = moneyRows('category-row');

const MoneyList = (start: Props) => {
  const {t, money, today} = useFormat();
  const {baseCurrency} = usePurse();
  const navigation = useNavigation();
  const scope = useListScope(start.month);
  const [filter, setFilter] = useState(start.filter ?? {});
  const {month, search} = scope;
  const pages = useMoneyRowsInfiniteQuery({month, filter, search, today});
  const {data} = useMoneySummaryQuery({month, filter});
  const flow = data?.flow ?? NO_FLOW;
  const stats = [
    ['income', flow.income],
    ['spending', flow.expense],
    ['balance', balanceOf(flow)],
  ] as const;
  return (
    <CategoryList
      {...ROWS}
      category="money"
      scope={scope}
      pages={pages}
      emptyTitle={t(
        narrows(filter) ? 'money.list.nothingPasses' : 'money.none',
      )}
      addOn={month === monthOf(today) ? null : firstDayOf(month)}
      example={t('money.example')}
      menu={[
        {
          label: t('money.list.dashboard'),
          icon: 'chart-bar',
          onPress: () =>
            navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Money'})),
          testID: 'open-dashboard',
        },
      ]}
      summary={
        <>
          <StatRow
            stats={stats.map(([name, cents]) => ({
              label: t(`money.${name}`),
              figure: money(cents, baseCurrency),
              testID: `list-${name}`,
            }))}
          />
          <Filters
            filter={filter}
            groups={data?.groups ?? []}
            onChange={setFilter}
          />
        </>
      }
    />
  );
};

export default MoneyList;
