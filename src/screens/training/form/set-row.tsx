import {useFormState} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import FieldError from '../../../components/fields/field-error';
import IconAction from '../../../components/icon-action';
import QuietText from '../../../components/quiet-text';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import type {Draft} from '../../../domain/draft';
import type {ExerciseSet} from '../../../domain/records';
import {KILOS_RANGE, REPS_RANGE} from '../../../domain/workouts';
import {typography} from '../../../styles';
import SetCell from './set-cell';
import {GRID_TEXT_SCALE, setGrid} from './set-grid';

interface Props {
  /** Among all of the session's sets. */
  index: number;
  /** Within its exercise, from 1. */
  number: number;
  exercise: string;
  lastTime?: ExerciseSet;
  onRemove(): void;
}

const SetRow = ({index, number, exercise, lastTime, onRemove}: Props) => {
  const format = useFormat();
  const {t} = format;
  const errors = useFormState<Draft>().errors.sets?.[index];
  const spoken = {name: exercise, number};
  const load = lastTime?.weightKg
    ? ` × ${format.number(lastTime.weightKg, 1)} kg`
    : '';
  return (
    <View testID="set-row">
      <View style={setGrid.row}>
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={GRID_TEXT_SCALE}
          style={[setGrid.number, typography.figure]}>
          {number}
        </Text>
        <QuietText
          maxFontSizeMultiplier={GRID_TEXT_SCALE}
          testID="last-time"
          style={[setGrid.lastTime, typography.figure]}>
          {lastTime && `${lastTime.reps}${load}`}
        </QuietText>
        <SetCell
          name={`sets.${index}.reps`}
          label={t('training.sets.repsOf', spoken)}
          range={REPS_RANGE}
        />
        <SetCell
          name={`sets.${index}.weightKg`}
          label={t('training.sets.kilosOf', spoken)}
          range={KILOS_RANGE}
        />
        <IconAction
          icon="close"
          label={t('training.sets.remove', spoken)}
          onPress={onRemove}
          testID="remove-set"
        />
      </View>
      <View style={styles.errors}>
        <FieldError message={errors?.reps?.message} />
        <FieldError message={errors?.weightKg?.message} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  errors: {alignItems: 'flex-end', paddingHorizontal: 12},
});

export default SetRow;
