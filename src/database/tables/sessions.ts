import type {WorkoutSession} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';

export type SessionTable = Table<WorkoutSession>;

export const sessionTable: (sql: Sql) => SessionTable =
  defineTable<WorkoutSession>({
    name: 'sessions',
    columns: {
      id: 'plain',
      date: 'plain',
      durationSec: 'plain',
      distanceM: 'plain',
      note: 'plain',
      routineId: 'plain',
      entryId: 'plain',
    },
  });
