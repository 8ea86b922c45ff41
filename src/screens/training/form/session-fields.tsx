import {View} from 'react-native';

import DayField from '../../../components/fields/day-field';
import DistanceField from '../../../components/fields/distance-field';
import DurationField from '../../../components/fields/duration-field';
import TextField from '../../../components/fields/text-field';
import {useFormat} from '../../../context/language-provider';
import {layout} from '../../../styles';
import SetsEditor from './sets-editor';
import TempoLine from './tempo-line';

const SessionFields = () => {
  const {t} = useFormat();
  return (
    <>
      <TextField
        multiline
        name="text"
        label={t('training.note')}
        placeholder={t('training.noteHint')}
      />
      <DayField name="date" />
      <View style={layout.columns}>
        <DurationField style={layout.column} />
        <DistanceField style={layout.column} />
      </View>
      <TempoLine />
      <SetsEditor />
    </>
  );
};

export default SessionFields;
