import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import Pill from '../../components/pill';
import StatRow from '../../components/stat-row';
import {useFormat} from '../../context/language-provider';
import type {Month} from '../../domain/calendar';
import {formatTotalTime} from '../../domain/total-time';
import {useTrainingTotalsQuery} from '../../store/training';
import {layout} from '../../styles';
import {kilosText} from './figures';

interface Props {
  month: Month;
}

const TrainingSummary = ({month}: Props) => {
  const format = useFormat();
  const {t} = format;
  const navigation = useNavigation();
  const {data} = useTrainingTotalsQuery(month);
  const figures = data && [
    ['sessions', format.number(data.sessions)] as const,
    ['time', formatTotalTime(data.durationSec)] as const,
    ['distance', format.distance(data.distanceM)] as const,
    ['volume', kilosText(data.volumeKg, format)] as const,
  ];
  return (
    <View style={layout.tight}>
      {figures && (
        <StatRow
          stats={figures.map(([name, figure]) => ({
            figure,
            label: t(`training.totals.${name}`, {count: data.sessions}),
            testID: `training-${name}`,
          }))}
        />
      )}
      <View style={layout.wrap}>
        <Pill
          label={t('training.routines.title')}
          icon="clipboard-list-outline"
          onPress={() => navigation.navigate('Routines')}
          testID="open-routines"
        />
        <Pill
          label={t('training.catalogue.title')}
          icon="book-open-outline"
          onPress={() => navigation.navigate('Catalogue')}
          testID="open-catalogue"
        />
      </View>
    </View>
  );
};

export default TrainingSummary;
