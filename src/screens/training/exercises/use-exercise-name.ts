import {useFormat} from '../../../context/language-provider';
import {exerciseName} from '../../../domain/catalogue';
import {useExercisesQuery} from '../../../store/training';

/** Names an exercise by its id, in the interface language. */
export const useExerciseName = (): ((id: string | null) => string) => {
  const {t, language} = useFormat();
  const {data} = useExercisesQuery();
  return id =>
    id === null
      ? t('training.sets.unnamed')
      : exerciseName(
          data?.find(exercise => exercise.id === id) ?? {id, name: ''},
          language,
        );
};
