import bundled from './exercises.json';
import type {Language, Names} from './language';
import {type Exercise, type Muscle, MUSCLES} from './records';

interface Listed extends Names {
  id: string;
}

const byMuscle: Record<Muscle, Listed[]> = bundled;

export const CATALOGUE: (Listed & {muscle: Muscle})[] = MUSCLES.flatMap(
  muscle => byMuscle[muscle].map(listed => ({...listed, muscle})),
);

export const BUILT_IN_EXERCISES: Exercise[] = CATALOGUE.map(
  ({id, en, muscle}) => ({
    id,
    name: en,
    muscle,
    custom: false,
    archived: false,
  }),
);

const listedById = new Map(CATALOGUE.map(listed => [listed.id, listed]));

export const exerciseName = (
  {id, name}: Pick<Exercise, 'id' | 'name'>,
  language: Language,
): string => listedById.get(id)?.[language] ?? name;
