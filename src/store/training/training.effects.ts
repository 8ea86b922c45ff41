import {newId} from '../../device/new-id';
import {exercisesNamed, isNameTaken} from '../../domain/exercise-search';
import type {Exercise, Routine} from '../../domain/records';
import {Refusal} from '../../domain/refusal';
import type {Journal} from '../journal';

export interface ExerciseValues extends Pick<Exercise, 'name' | 'muscle'> {
  id: string | null;
}

/** Adding a deleted exercise again brings it back with its history. */
export const saveExercise = (
  journal: Journal,
  {id, name, muscle}: ExerciseValues,
): Promise<Exercise> =>
  journal.write(async tables => {
    const known = await tables.exercises.list();
    if (isNameTaken(known, {id, name})) {
      throw new Refusal('nameTaken');
    }
    const exercise: Exercise = {
      id: id ?? exercisesNamed(known, name)[0]?.id ?? newId(),
      name: name.trim(),
      muscle,
      custom: true,
      archived: false,
    };
    await tables.exercises.save(exercise);
    return exercise;
  });

/** It leaves the catalogue and the routines, and past sessions keep it. */
export const deleteExercise = (journal: Journal, id: string): Promise<void> =>
  journal.write(async tables => {
    const exercise = await tables.exercises.need(id);
    await tables.exercises.save({...exercise, archived: true});
    const routines = await tables.routines.list();
    await tables.routines.saveAll(
      routines.map(routine => ({
        ...routine,
        exerciseIds: routine.exerciseIds.filter(other => other !== id),
      })),
    );
  });

export interface RoutineValues extends Omit<Routine, 'id'> {
  id: string | null;
}

/** Gives its id. */
export const saveRoutine = (
  journal: Journal,
  {id, name, exerciseIds}: RoutineValues,
): Promise<string> =>
  journal.write(async tables => {
    const routine = {id: id ?? newId(), name: name.trim(), exerciseIds};
    await tables.routines.save(routine);
    return routine.id;
  });

export const deleteRoutine = (journal: Journal, id: string): Promise<void> =>
  journal.write(tables => tables.routines.remove(id));
