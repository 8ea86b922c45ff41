import {useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import ActionButton from '../../../components/action-button';
import FieldError from '../../../components/fields/field-error';
import FilledCard from '../../../components/filled-card';
import Heading from '../../../components/heading';
import IconAction from '../../../components/icon-action';
import ListRow from '../../../components/list-row';
import {useFormat} from '../../../context/language-provider';
import type {RoutineValues} from '../../../store/training';
import {layout} from '../../../styles';
import ExercisePicker from '../exercises/exercise-picker';
import {useExerciseName} from '../exercises/use-exercise-name';

const RoutineExercises = () => {
  const {t} = useFormat();
  const nameOf = useExerciseName();
  const [picking, setPicking] = useState(false);
  const {field, fieldState} = useController<RoutineValues, 'exerciseIds'>({
    name: 'exerciseIds',
    rules: {required: t('training.routines.needsExercise')},
  });
  const ids = field.value;
  const without = (index: number): string[] =>
    ids.filter((_, other) => other !== index);
  const moveUp = (id: string, index: number): void => {
    const moved = without(index);
    moved.splice(index - 1, 0, id);
    field.onChange(moved);
  };

  return (
    <>
      <Heading title={t('training.exercises')} />
      {ids.length > 0 && (
        <FilledCard flush>
          {ids.map((id, index) => (
            <View key={index} style={layout.wrap} testID="routine-exercise">
              <View style={layout.fill}>
                <ListRow title={nameOf(id)} />
              </View>
              {index > 0 && (
                <IconAction
                  icon="arrow-up"
                  label={t('training.routines.moveUp', {name: nameOf(id)})}
                  onPress={() => moveUp(id, index)}
                />
              )}
              <IconAction
                icon="close"
                label={t('training.removeExercise', {name: nameOf(id)})}
                onPress={() => field.onChange(without(index))}
              />
            </View>
          ))}
        </FilledCard>
      )}
      <FieldError message={fieldState.error?.message} />
      <ActionButton
        mode="tonal"
        icon="plus"
        label={t('training.addExercise')}
        onPress={() => setPicking(true)}
        testID="add-exercise"
      />
      {picking && (
        <ExercisePicker
          onChoose={id => field.onChange([...new Set([...ids, id])])}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default RoutineExercises;
