import type {WorkoutSession} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';
import {searchText} from '../text-search';

export type SessionTable = Table<WorkoutSession>;

export const sessionRows = defineTable<WorkoutSession>({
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
  derived: {searchText: ({note}) => searchText(note)},
});

export const sessionTable = (sql: Sql): SessionTable => sessionRows(sql);
