import type {Sql} from '../driver';
import {type JobQueries, jobQueries} from './work-jobs';
import {type WorkListQueries, workListQueries} from './work-list';

export type WorkQueries = WorkListQueries & JobQueries;

export const workQueries = (sql: Sql): WorkQueries => ({
  ...workListQueries(sql),
  ...jobQueries(sql),
});
