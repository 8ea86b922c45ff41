import type {Routine} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';

export type RoutineTable = Table<Routine>;

export const routineTable: (sql: Sql) => RoutineTable = defineTable<Routine>({
  name: 'routines',
  columns: {
    id: 'plain',
    name: 'plain',
    exerciseIds: 'json',
  },
});
