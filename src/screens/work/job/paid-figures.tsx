import {StyleSheet, View} from 'react-native';

import QuietText from '../../../components/quiet-text';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import type {JobBalance} from '../../../domain/jobs';
import {typography} from '../../../styles';

interface Props {
  balance: JobBalance;
  currency: string;
}

const PaidFigures = ({balance, currency}: Props) => {
  const {t, money} = useFormat();
  return (
    <View style={styles.figures}>
      {(['paid', 'outstanding'] as const).map(name => (
        <View key={name} style={styles.figure}>
          <Text
            variant="titleSmall"
            testID={`job-${name}`}
            style={typography.figure}>
            {money(balance[name], currency)}
          </Text>
          <QuietText variant="bodySmall">{t(`work.job.${name}`)}</QuietText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    flexShrink: 1,
  },
  figure: {maxWidth: '100%'},
});

export default PaidFigures;
