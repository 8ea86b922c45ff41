import {useWatch} from 'react-hook-form';
import {View} from 'react-native';

import Pill from '../../../components/pill';
import {useFormat} from '../../../context/language-provider';
import type {Draft} from '../../../domain/draft';
import {tempoOf} from '../../../domain/workouts';
import {layout} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';
import {tempoLabel, tempoText} from '../figures';

/** The pace or speed that the form's duration and distance make. */
const TempoLine = () => {
  const format = useFormat();
  const {accents} = useJournalTheme();
  const [note, durationSec, distanceM] = useWatch<
    Draft,
    ['text', 'durationSec', 'distanceM']
  >({name: ['text', 'durationSec', 'distanceM']});
  const tempo = tempoOf({note, durationSec, distanceM});
  return (
    tempo && (
      <View style={layout.wrap}>
        <Pill
          label={`${tempoLabel(tempo, format)} ${tempoText(tempo, format)}`}
          icon="speedometer"
          accent={accents.training}
          testID="session-tempo"
        />
      </View>
    )
  );
};

export default TempoLine;
