import {StyleSheet, View} from 'react-native';

import Heading from '../../components/heading';
import {useFormat} from '../../context/language-provider';
import type {Trend} from '../../domain/health';
import TrendCard from './trend-card';

interface Props {
  trends: Trend[];
  /** Given, it makes the cards small ones that lead to the full charts. */
  onOpen?(): void;
}

const Trends = ({trends, onOpen}: Props) => {
  const {t} = useFormat();
  return (
    <>
      <Heading title={t('lists.health.trends')} />
      <View style={[styles.cards, onOpen && styles.grid]}>
        {trends.map(trend => (
          <TrendCard key={trend.measure} trend={trend} onOpen={onOpen} />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  cards: {gap: 8},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
});

export default Trends;
