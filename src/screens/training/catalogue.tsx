import {useState} from 'react';
import {ScrollView} from 'react-native';

import IconAction from '../../components/icon-action';
import ListRow from '../../components/list-row';
import Screen from '../../components/screen';
import SearchField from '../../components/search-field';
import {useFormat} from '../../context/language-provider';
import {exerciseName} from '../../domain/catalogue';
import ExerciseGroups from './exercises/exercise-groups';
import ExerciseSheet, {type ExerciseStart} from './exercises/exercise-sheet';
import OwnExerciseRow from './exercises/own-exercise-row';

const Catalogue = () => {
  const {t, language} = useFormat();
  const [search, setSearch] = useState('');
  const [edited, setEdited] = useState<ExerciseStart | null>(null);
  return (
    <Screen
      title={t('training.catalogue.title')}
      actions={
        <IconAction
          icon="plus"
          label={t('training.catalogue.new')}
          onPress={() => setEdited({id: null, name: search})}
          testID="new-exercise"
        />
      }>
      <SearchField
        value={search}
        onChange={setSearch}
        autoFocus={false}
        testID="exercise-search"
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <ExerciseGroups
          search={search}
          renderRow={exercise =>
            exercise.custom ? (
              <OwnExerciseRow
                exercise={exercise}
                onEdit={() => setEdited(exercise)}
              />
            ) : (
              <ListRow title={exerciseName(exercise, language)} />
            )
          }
        />
      </ScrollView>
      {edited && (
        <ExerciseSheet
          start={edited}
          // A new exercise may belong far down the list, so the search brings it into view.
          onSaved={({name}) => setSearch(name)}
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
};

export default Catalogue;
