import type {Slice} from '../../domain/paging';
import type {Timer} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, limitTo, type Table} from '../table';

export interface TimerTable extends Table<Timer> {
  newestFirst(slice: Slice): Promise<Timer[]>;
  /** Those whose time went to a form that was not saved. */
  handedOver(): Promise<Timer[]>;
}

const timerRows = defineTable<Timer>({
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

export const timerTable = (sql: Sql): TimerTable => {
  const rows = timerRows(sql);
  return {
    ...rows,
    newestFirst: slice => rows.select(`ORDER BY seq DESC ${limitTo(slice)}`),
    handedOver: () => rows.select('WHERE handedOverSec > 0'),
  };
};
