import type {Exercise} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';

export interface ExerciseTable extends Table<Exercise> {
  /** The user's own, less those deleted. */
  custom(): Promise<Exercise[]>;
}

const exerciseRows = defineTable<Exercise>({
  name: 'exercises',
  columns: {
    id: 'plain',
    name: 'plain',
    muscle: 'plain',
    custom: 'boolean',
    archived: 'boolean',
  },
});

export const exerciseTable = (sql: Sql): ExerciseTable => {
  const rows = exerciseRows(sql);
  return {...rows, custom: () => rows.select('WHERE custom AND NOT archived')};
};
