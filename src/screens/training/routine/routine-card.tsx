import {View} from 'react-native';

import ActionButton from '../../../components/action-button';
import FilledCard from '../../../components/filled-card';
import IconAction from '../../../components/icon-action';
import QuietText from '../../../components/quiet-text';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import type {Routine} from '../../../domain/records';
import {layout} from '../../../styles';
import {useExerciseName} from '../exercises/use-exercise-name';

interface Props {
  routine: Routine;
  onEdit(): void;
  onStart(): void;
}

const RoutineCard = ({routine, onEdit, onStart}: Props) => {
  const {t} = useFormat();
  const nameOf = useExerciseName();
  return (
    <FilledCard testID="routine-row">
      <Text variant="titleMedium">{routine.name}</Text>
      <QuietText>
        {routine.exerciseIds.map(nameOf).join(' · ') ||
          t('training.routines.needsExercise')}
      </QuietText>
      <View style={layout.spread}>
        <ActionButton
          mode="contained"
          icon="play"
          label={t('training.routines.start')}
          onPress={onStart}
          testID="start-routine"
        />
        <IconAction
          icon="pencil-outline"
          label={t('training.routines.editNamed', {name: routine.name})}
          onPress={onEdit}
          testID="edit-routine"
        />
      </View>
    </FilledCard>
  );
};

export default RoutineCard;
