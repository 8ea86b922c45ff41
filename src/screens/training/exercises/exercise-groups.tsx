import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Heading from '../../../components/heading';
import LoadState from '../../../components/load-state';
import NoMatches from '../../../components/no-matches';
import Pill from '../../../components/pill';
import {useFormat} from '../../../context/language-provider';
import {
  exercisesMatching,
  groupByMuscle,
} from '../../../domain/exercise-search';
import {type Exercise, type Muscle, MUSCLES} from '../../../domain/records';
import {useExercisesQuery} from '../../../store/training';
import {layout} from '../../../styles';

interface Props {
  search: string;
  renderRow(exercise: Exercise): ReactNode;
}

/** The catalogue by muscle, narrowed by a search or else by one muscle. */
const ExerciseGroups = ({search, renderRow}: Props) => {
  const {t, language} = useFormat();
  const query = useExercisesQuery();
  const [only, setOnly] = useState<Muscle | null>(null);
  if (!query.data) {
    return <LoadState query={query} />;
  }
  const searching = search.trim() !== '';
  const groups = groupByMuscle(
    exercisesMatching(query.data, search).filter(
      ({archived, muscle}) =>
        !archived && (searching || only === null || muscle === only),
    ),
    language,
  );
  return (
    <View>
      {!searching && (
        <View style={[layout.wrap, styles.muscles]}>
          {MUSCLES.map(muscle => (
            <Pill
              key={muscle}
              label={t(`training.muscles.${muscle}`)}
              selected={muscle === only}
              onPress={() => setOnly(muscle === only ? null : muscle)}
              testID={`only-${muscle}`}
            />
          ))}
        </View>
      )}
      {groups.map(({muscle, exercises}) => (
        <View key={muscle}>
          <View style={styles.heading}>
            <Heading title={t(`training.muscles.${muscle}`)} />
          </View>
          {exercises.map(exercise => (
            <View key={exercise.id} testID="exercise-row">
              {renderRow(exercise)}
            </View>
          ))}
        </View>
      ))}
      {groups.length === 0 && <NoMatches />}
    </View>
  );
};

const styles = StyleSheet.create({
  muscles: {paddingHorizontal: 16},
  heading: {paddingHorizontal: 12},
});

export default ExerciseGroups;
