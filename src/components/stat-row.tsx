import {StyleSheet, View} from 'react-native';

import {typography} from '../styles';
import FilledCard from './filled-card';
import QuietText from './quiet-text';
import Text from './text';

export interface Stat {
  label: string;
  figure: string;
  testID?: string;
}

interface Props {
  stats: Stat[];
}

/** A summary: a few figures side by side on one card. */
const StatRow = ({stats}: Props) => (
  <FilledCard style={styles.stats}>
    {stats.map(({label, figure, testID}) => (
      <View key={label} style={styles.stat}>
        <Text variant="titleMedium" testID={testID} style={typography.figure}>
          {figure}
        </Text>
        <QuietText variant="bodySmall">{label}</QuietText>
      </View>
    ))}
  </FilledCard>
);

const styles = StyleSheet.create({
  stats: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 16},
  stat: {flexGrow: 1, maxWidth: '100%'},
});

export default StatRow;
