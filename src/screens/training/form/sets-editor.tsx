import {useState} from 'react';
import {useFieldArray, useFormContext} from 'react-hook-form';

import ActionButton from '../../../components/action-button';
import Heading from '../../../components/heading';
import {useFormat} from '../../../context/language-provider';
import type {Draft} from '../../../domain/draft';
import {blocksOf, suggestedSet} from '../../../domain/workouts';
import {useLazyLastSetsQuery} from '../../../store/training';
import ExercisePicker from '../exercises/exercise-picker';
import ExerciseBlock from './exercise-block';
import {useSessionPlace} from './use-session-place';

const SetsEditor = () => {
  const {t} = useFormat();
  const {control} = useFormContext<Draft>();
  const sets = useFieldArray({control, name: 'sets'});
  const place = useSessionPlace();
  const [readLastSets] = useLazyLastSetsQuery();
  const [picking, setPicking] = useState(false);
  const blocks = blocksOf(sets.fields.map((set, index) => ({...set, index})));

  const addExercise = async (exerciseId: string): Promise<void> => {
    const {data} = await readLastSets({...place, exerciseId});
    sets.append(suggestedSet(exerciseId, data?.[0]), {shouldFocus: false});
  };

  return (
    <>
      <Heading title={t('training.exercises')} />
      {blocks.map((block, position) => (
        <ExerciseBlock
          key={`${position} ${block[0].exerciseId}`}
          block={block}
          sets={sets}
        />
      ))}
      <ActionButton
        mode="tonal"
        icon="plus"
        label={t('training.addExercise')}
        onPress={() => setPicking(true)}
        testID="add-exercise"
      />
      {picking && (
        <ExercisePicker
          onChoose={addExercise}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default SetsEditor;
