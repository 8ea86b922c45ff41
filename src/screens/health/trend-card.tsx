import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import FilledCard from '../../components/filled-card';
import QuietText from '../../components/quiet-text';
import Text from '../../components/text';
import {useFormat} from '../../context/language-provider';
import {formatReading, type Trend} from '../../domain/health';
import {layout, textRoom, typography} from '../../styles';
import TrendLine from './trend-line';

interface Props {
  trend: Trend;
  /** Given, it makes the card a small one that leads to the full charts. */
  onOpen?(): void;
}

const TrendCard = ({trend, onOpen}: Props) => {
  const {t, day, number, language} = useFormat();
  const {measure, readings, first, latest, change, lowest, highest} = trend;
  const figure = (
    <View style={layout.shrink}>
      <QuietText variant="labelMedium">
        {t(`lists.health.measures.${measure}`)}
      </QuietText>
      <Text
        variant={onOpen ? 'titleSmall' : 'titleLarge'}
        style={typography.figure}>
        {formatReading(latest, language)}
      </Text>
    </View>
  );
  if (onOpen) {
    return (
      <FilledCard onPress={onOpen} style={styles.small}>
        {figure}
        <TrendLine trend={trend} height={32} detailed={false} />
      </FilledCard>
    );
  }
  const scale = highest > lowest ? [highest, lowest] : [];
  const days = readings.length > 1 ? [first.day, latest.day] : [latest.day];
  return (
    <FilledCard>
      <View style={layout.spread}>
        {figure}
        {change !== 0 && (
          <QuietText variant="bodySmall" style={typography.figure}>
            {t('lists.health.change', {
              change: (change > 0 ? '+' : '−') + number(Math.abs(change), 1),
              unit: latest.measureUnit,
            })}
          </QuietText>
        )}
      </View>
      <View style={styles.plot}>
        <View style={layout.fill}>
          <TrendLine detailed trend={trend} height={104} />
        </View>
        <View aria-hidden style={styles.scale}>
          {scale.map(value => (
            <QuietText
              key={value}
              variant="labelSmall"
              style={[typography.figure, typography.right]}>
              {number(value, 1)}
            </QuietText>
          ))}
        </View>
      </View>
      <View aria-hidden style={layout.spread}>
        {days.map((it, index) => (
          <QuietText key={index} variant="labelSmall">
            {day(it)}
          </QuietText>
        ))}
      </View>
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  small: {flexGrow: 1, flexShrink: 1, flexBasis: textRoom(136)},
  plot: {flexDirection: 'row', gap: 8},
  scale: {justifyContent: 'space-between', marginVertical: -4},
});

export default memo(TrendCard);
