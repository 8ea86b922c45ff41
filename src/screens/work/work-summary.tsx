import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import ActionButton from '../../components/action-button';
import StatRow, {type Stat} from '../../components/stat-row';
import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import type {Month} from '../../domain/calendar';
import {formatTotalTime} from '../../domain/total-time';
import {useWorkTotalsQuery} from '../../store/work';
import {layout} from '../../styles';

interface Props {
  month: Month;
}

const WorkSummary = ({month}: Props) => {
  const {t, today, number, money} = useFormat();
  const {baseCurrency} = usePurse();
  const navigation = useNavigation();
  const {data} = useWorkTotalsQuery({month, today});
  const stat = (
    name: 'hours' | 'received' | 'open' | 'overdue',
    figure: string,
  ): Stat => ({
    figure,
    label: t(`work.totals.${name}`),
    testID: `work-${name}`,
  });
  return (
    <View style={layout.stack}>
      {data && (
        <StatRow
          stats={[
            stat('hours', formatTotalTime(data.durationSec)),
            stat('received', money(data.received, baseCurrency)),
            stat('open', number(data.open)),
            stat('overdue', number(data.overdue)),
          ]}
        />
      )}
      <ActionButton
        mode="tonal"
        icon="briefcase-plus-outline"
        label={t('work.job.new')}
        onPress={() => navigation.navigate('JobForm')}
        testID="new-job"
      />
    </View>
  );
};

export default WorkSummary;
