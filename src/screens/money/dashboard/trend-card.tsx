import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useFormat} from '../../../context/language-provider';
import {
  type Month,
  monthOf,
  monthsBetween,
  shiftMonth,
} from '../../../domain/calendar';
import {useMoneyTrendQuery} from '../../../store/money';
import SectionCard from './section-card';
import SpanChoice from './span-choice';
import TrendChart from './trend-chart';

interface Props {
  month: Month;
  onChoose(month: Month): void;
}

/** The chart turns a whole page at a time, so that a tapped bar stays under the finger. */
const lastShown = (month: Month, current: Month, span: number): Month =>
  month > current
    ? month
    : shiftMonth(
        current,
        -span * Math.floor(monthsBetween(month, current) / span),
      );

const TrendCard = ({month, onChoose}: Props) => {
  const {t, today} = useFormat();
  const [span, setSpan] = useState(6);
  const {data} = useMoneyTrendQuery({
    last: lastShown(month, monthOf(today), span),
    span,
  });
  return (
    <SectionCard
      title={t('money.chart.title')}
      aside={<SpanChoice span={span} onChange={setSpan} />}>
      <View style={styles.chart}>
        {data && <TrendChart flows={data} month={month} onChoose={onChoose} />}
      </View>
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  chart: {paddingHorizontal: 12, paddingVertical: 8, gap: 8},
});

export default memo(TrendCard);
