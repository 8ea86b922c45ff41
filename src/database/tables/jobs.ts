import type {Job} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';
import {searchText} from '../text-search';

export type JobTable = Table<Job>;

export const jobRows = defineTable<Job>({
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
  derived: {searchText: ({title, client}) => searchText(title, client)},
});

export const jobTable = (sql: Sql): JobTable => jobRows(sql);
