import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {afterDialog} from '../../../components/after-dialog';
import ActionButton from '../../../components/action-button';
import ListRow from '../../../components/list-row';
import SearchField from '../../../components/search-field';
import Sheet from '../../../components/sheet';
import {useFormat} from '../../../context/language-provider';
import {exerciseName} from '../../../domain/catalogue';
import type {Exercise} from '../../../domain/records';
import ExerciseGroups from './exercise-groups';
import ExerciseSheet from './exercise-sheet';

interface Props {
  onChoose(exerciseId: string): void;
  /** Also called after a choice. */
  onClose(): void;
}

const ExercisePicker = ({onChoose, onClose}: Props) => {
  const {t, language} = useFormat();
  const {height} = useWindowDimensions();
  const [search, setSearch] = useState('');
  const [creating, setCreating] = useState(false);
  const choose = ({id}: Exercise): void => {
    onClose();
    onChoose(id);
  };
  return (
    <Sheet
      flush
      title={t('training.chooseExercise')}
      onDismiss={onClose}
      testID="exercise-picker"
      actions={
        <>
          <ActionButton label={t('common.cancel')} onPress={onClose} />
          <ActionButton
            label={t('training.catalogue.new')}
            onPress={() => setCreating(true)}
            testID="new-exercise"
          />
        </>
      }>
      {/* At full height always, or the search field would move as the list shrinks. */}
      <View style={{minHeight: height}}>
        <SearchField
          value={search}
          onChange={setSearch}
          autoFocus={false}
          testID="exercise-search"
        />
        <ExerciseGroups
          search={search}
          renderRow={exercise => (
            <ListRow
              title={exerciseName(exercise, language)}
              onPress={() => choose(exercise)}
              testID={`exercise-${exercise.id}`}
            />
          )}
        />
      </View>
      {creating && (
        <ExerciseSheet
          start={{id: null, name: search}}
          onSaved={exercise => afterDialog(() => choose(exercise))}
          onClose={() => setCreating(false)}
        />
      )}
    </Sheet>
  );
};

export default ExercisePicker;
