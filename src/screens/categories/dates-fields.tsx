import {View} from 'react-native';

import DayField from '../../components/fields/day-field';
import {layout} from '../../styles';

const DatesFields = () => (
  <View style={layout.columns}>
    <DayField name="date" style={layout.column} />
    <DayField name="deadline" style={layout.column} />
  </View>
);

export default DatesFields;
