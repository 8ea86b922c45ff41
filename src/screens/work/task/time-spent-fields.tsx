import {View} from 'react-native';

import DayField from '../../../components/fields/day-field';
import DurationField from '../../../components/fields/duration-field';
import {useFormat} from '../../../context/language-provider';
import {layout} from '../../../styles';

/** The date decides in which month's hours the time counts. */
const TimeSpentFields = () => {
  const {t} = useFormat();
  return (
    <View style={layout.columns}>
      <DurationField label={t('work.timeSpent')} style={layout.column} />
      <DayField name="date" style={layout.column} />
    </View>
  );
};

export default TimeSpentFields;
