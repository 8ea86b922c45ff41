import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import QuietText from '../../../components/quiet-text';
import StatRow from '../../../components/stat-row';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {SearchFigures} from '../../../store/money';
import {typography} from '../../../styles';

interface Props {
  figures: SearchFigures;
}

const SearchSummary = ({figures}: Props) => {
  const {t, money, number} = useFormat();
  const {baseCurrency} = usePurse();
  const {direction, total, count, monthlyAverage, otherIncome} = figures;
  return (
    <View style={styles.summary}>
      <StatRow
        stats={[
          {
            label: t(`money.search.total.${direction}`),
            figure: money(total, baseCurrency),
            testID: 'search-total',
          },
          {
            label: t('money.search.count', {count}),
            figure: number(count),
            testID: 'search-count',
          },
          {
            label: t('money.search.average'),
            figure: money(monthlyAverage, baseCurrency),
            testID: 'search-average',
          },
        ]}
      />
      {otherIncome && (
        <QuietText style={typography.centred}>
          {t('money.search.otherIncome', {
            amount: money(otherIncome.cents, baseCurrency),
            count: otherIncome.count,
          })}
        </QuietText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {paddingHorizontal: 16, paddingBottom: 4, gap: 4},
});

export default memo(SearchSummary);
