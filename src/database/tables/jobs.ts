import type {Job} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';

export type JobTable = Table<Job>;

export const jobTable: (sql: Sql) => JobTable = defineTable<Job>({
  name: 'jobs',
  columns: {
    id: 'plain',
    title: 'plain',
    client: 'plain',
    currency: 'plain',
    costCents: 'plain',
    earningsCents: 'plain',
    progress: 'plain',
    deadline: 'plain',
    status: 'plain',
    doneOn: 'plain',
  },
});
