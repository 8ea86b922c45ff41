import {useState} from 'react';
import {ScrollView} from 'react-native';

import LoadState from '../../../components/load-state';
import MonthPicker from '../../../components/month-picker';
import ReadAhead from '../../../components/read-ahead';
import {useAfterPaint} from '../../../components/use-after-paint';
import {useFormat} from '../../../context/language-provider';
import {type Month, monthOf} from '../../../domain/calendar';
import {
  useMoneyForecastQuery,
  useMoneyOverviewQuery,
} from '../../../store/money';
import {layout} from '../../../styles';
import Breakdown from './breakdown';
import ForecastCard from './forecast-card';
import MonthCards from './month-cards';
import NoTransactions from './no-transactions';
import TrendCard from './trend-card';

const MonthView = () => {
  const {today} = useFormat();
  // Until a month is chosen, the dashboard moves on with the calendar.
  const [chosen, setChosen] = useState<Month | null>(null);
  const month = chosen ?? monthOf(today);
  const query = useMoneyOverviewQuery({month, today});
  const {data: forecast} = useMoneyForecastQuery(today);
  const overview = query.isError ? undefined : query.data;
  // What lies below the first screenful changes a frame later.
  const earlier = useAfterPaint(overview, undefined) ?? overview;
  return (
    <>
      <MonthPicker month={month} onChange={setChosen} testPrefix="month" />
      {overview && earlier ? (
        <ScrollView contentContainerStyle={layout.page}>
          <MonthCards overview={overview} />
          {overview.empty && <NoTransactions month={overview.month} />}
          <TrendCard month={overview.month} onChoose={setChosen} />
          <Breakdown overview={overview} earlier={earlier} />
          {forecast && earlier.month === monthOf(today) && (
            <ForecastCard forecast={forecast} />
          )}
        </ScrollView>
      ) : (
        <LoadState query={query} />
      )}
      <ReadAhead month={month} around={1} useReads={useMoneyOverviewQuery} />
    </>
  );
};

export default MonthView;
