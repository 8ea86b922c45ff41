import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {type UseFieldArrayReturn, useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import ActionButton from '../../../components/action-button';
import FilledCard from '../../../components/filled-card';
import {useFormat} from '../../../context/language-provider';
import type {Draft} from '../../../domain/draft';
import type {ExerciseSet} from '../../../domain/records';
import {suggestedSet} from '../../../domain/workouts';
import {useLastSetsQuery} from '../../../store/training';
import ExercisePicker from '../exercises/exercise-picker';
import {useExerciseName} from '../exercises/use-exercise-name';
import BlockTitle from './block-title';
import SetColumns from './set-columns';
import SetRow from './set-row';
import {useSessionPlace} from './use-session-place';

interface PlacedSet extends Pick<ExerciseSet, 'exerciseId'> {
  id: string;
  /** Among all of the session's sets. */
  index: number;
}

interface Props {
  block: [PlacedSet, ...PlacedSet[]];
  sets: UseFieldArrayReturn<Draft, 'sets'>;
}

const ExerciseBlock = ({block, sets}: Props) => {
  const {t} = useFormat();
  const {getValues} = useFormContext<Draft>();
  const [picking, setPicking] = useState(false);
  const place = useSessionPlace();
  const {exerciseId, index: start} = block[0];
  const end = start + block.length;
  const name = useExerciseName()(exerciseId);
  const {data: lastTime = []} = useLastSetsQuery(
    exerciseId ? {...place, exerciseId} : skipToken,
  );
  // The keyboard would cover the buttons that add the next set.
  const add = (set: ExerciseSet): void =>
    sets.insert(end, set, {shouldFocus: false});

  const changeExercise = (chosen: string): void =>
    block.forEach(({index}) =>
      sets.update(index, {...getValues(`sets.${index}`), exerciseId: chosen}),
    );

  return (
    <FilledCard flush testID="exercise-block" style={styles.card}>
      <BlockTitle
        name={exerciseId ? name : null}
        onChange={() => setPicking(true)}
        onRemove={() => sets.remove(block.map(({index}) => index))}
      />
      <SetColumns lastTime={lastTime.length > 0} />
      {block.map(({id, index}, position) => (
        <SetRow
          key={id}
          index={index}
          number={position + 1}
          exercise={name}
          lastTime={lastTime[position]}
          onRemove={() => sets.remove(index)}
        />
      ))}
      <View style={styles.actions}>
        <ActionButton
          icon="plus"
          label={t('training.sets.add')}
          onPress={() => add(suggestedSet(exerciseId, lastTime[block.length]))}
          testID="add-set"
        />
        <ActionButton
          icon="repeat"
          label={t('training.sets.repeat')}
          onPress={() => add(getValues(`sets.${end - 1}`))}
          testID="repeat-set"
        />
      </View>
      {picking && (
        <ExercisePicker
          onChoose={changeExercise}
          onClose={() => setPicking(false)}
        />
      )}
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: 4, gap: 4},
  actions: {flexDirection: 'row', flexWrap: 'wrap'},
});

export default ExerciseBlock;
