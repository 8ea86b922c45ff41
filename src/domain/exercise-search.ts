import {exerciseName} from './catalogue';
import {type Language, LANGUAGES} from './language';
import {type Exercise, type Muscle, MUSCLES} from './records';
import {fold} from './text';

// "Pull up" must find "Pull-up".
const comparable = (text: string): string =>
  fold(text)
    .replace(/[\s-]+/g, ' ')
    .trim();

const namesOf = (exercise: Exercise): string[] =>
  LANGUAGES.map(language => comparable(exerciseName(exercise, language)));

/** Those whose name, in either language, holds every typed word. */
export const exercisesMatching = (
  exercises: readonly Exercise[],
  typed: string,
): Exercise[] => {
  const words = comparable(typed).split(' ');
  return exercises.filter(exercise =>
    namesOf(exercise).some(name => words.every(word => name.includes(word))),
  );
};

export const exercisesNamed = (
  exercises: readonly Exercise[],
  name: string,
): Exercise[] =>
  exercises.filter(exercise => namesOf(exercise).includes(comparable(name)));

/** The chat finds an exercise by its name, so no two may share one. */
export const isNameTaken = (
  exercises: readonly Exercise[],
  {id, name}: {id: string | null; name: string},
): boolean =>
  exercisesNamed(exercises, name).some(
    other => other.id !== id && !other.archived,
  );

export interface MuscleGroup {
  muscle: Muscle;
  exercises: Exercise[];
}

/** The user's own come first, then the rest by name. A muscle with none is left out. */
export const groupByMuscle = (
  exercises: readonly Exercise[],
  language: Language,
): MuscleGroup[] => {
  const sorted = exercises
    .map(exercise => ({exercise, name: fold(exerciseName(exercise, language))}))
    .sort(
      (a, b) =>
        Number(b.exercise.custom) - Number(a.exercise.custom) ||
        (a.name < b.name ? -1 : 1),
    )
    .map(({exercise}) => exercise);
  return MUSCLES.map(muscle => ({
    muscle,
    exercises: sorted.filter(exercise => exercise.muscle === muscle),
  })).filter(group => group.exercises.length > 0);
};
