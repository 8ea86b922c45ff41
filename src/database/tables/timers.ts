import type {Timer} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';

export type TimerTable = Table<Timer>;

export const timerTable: (sql: Sql) => TimerTable = defineTable<Timer>({
  name: 'timers',
  columns: {
    id: 'plain',
    name: 'plain',
    state: 'plain',
    startedAt: 'plain',
    accumulatedSec: 'plain',
    handedOverSec: 'plain',
  },
});
