import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import QuietText from '../../../components/quiet-text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {layout} from '../../../styles';
import {useBarColors} from './use-bar-colors';

const ChartLegend = () => {
  const {t} = useFormat();
  const {baseCurrency} = usePurse();
  const {income, expense} = useBarColors();
  const keys = [
    {...income, label: t('money.income')},
    {...expense, label: t('money.spending')},
  ];
  return (
    <View aria-hidden style={[layout.spread, styles.legend]}>
      <QuietText variant="bodySmall" style={styles.currency}>
        {baseCurrency}
      </QuietText>
      {keys.map(({label, fill, stroke}) => (
        <View key={label} style={layout.wrap}>
          <View
            style={[styles.key, {backgroundColor: fill, borderColor: stroke}]}
          />
          <QuietText variant="bodySmall">{label}</QuietText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {paddingHorizontal: 4},
  currency: {flexGrow: 1},
  key: {width: 12, height: 12, borderRadius: 3, borderWidth: 1.5},
});

export default memo(ChartLegend);
