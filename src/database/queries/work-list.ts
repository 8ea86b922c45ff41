import {boundsOf, type Day, type Month} from '../../domain/calendar';
import type {Slice} from '../../domain/paging';
import type {Entry, Job} from '../../domain/records';
import type {Sql, SqlValue} from '../driver';
import {limitTo} from '../table';
import {entryRows} from '../tables/entries';
import {jobRows} from '../tables/jobs';
import {searchText} from '../text-search';

export interface WorkScope {
  month: Month;
  /** Empty when not searching. A search looks in every month. */
  search: string;
}

export interface WorkTotals {
  /** Jobs and tasks, whatever the month. */
  open: number;
  overdue: number;
  nextDeadline: Day | null;
  /** The rest are of the month. */
  done: number;
  durationSec: number;
  /** Job payments, in the base currency. */
  received: bigint;
}

export interface WorkListQueries {
  openJobs(search: string, slice?: Slice): Promise<Job[]>;
  openTasks(search: string, slice: Slice): Promise<Entry[]>;
  doneJobs(scope: WorkScope, slice: Slice): Promise<Job[]>;
  doneTasks(scope: WorkScope, slice: Slice): Promise<Entry[]>;
  totals(month: Month, today: Day): Promise<WorkTotals>;
}

const WORK = "category = 'work' AND status = 'confirmed'";
const TASKS = `INDEXED BY tasks_by_state WHERE ${WORK} AND linkedId IS NULL`;
const OPEN_TASKS = `${TASKS} AND doneOn IS NULL`;
const OPEN_JOBS = "WHERE status = 'open'";
const DONE_JOBS = "WHERE status = 'done'";
const TASK_IN_MONTH = 'doneOn BETWEEN ? AND ?';
// A backup may not say when a job was done, and such a job must still show somewhere.
const JOB_IN_MONTH = `(${TASK_IN_MONTH} OR doneOn IS NULL)`;
const TASK_MATCHES = 'instr(searchText, ?)';
const JOB_MATCHES = `instr(searchText || coalesce((
  SELECT char(10) || searchText FROM entries WHERE category = 'work' AND linkedId = jobs.id
), ''), ?)`;

export const BY_DEADLINE = 'ORDER BY deadline NULLS LAST, seq DESC';
const LATEST_DONE = 'ORDER BY doneOn DESC, seq DESC';

const paramsOf = ({month, search}: WorkScope): SqlValue[] =>
  search ? [searchText(search)] : boundsOf(month);

export const workListQueries = (sql: Sql): WorkListQueries => {
  const jobs = jobRows(sql);
  const entries = entryRows(sql);
  return {
    openJobs: (search, slice) =>
      jobs.select(
        `${OPEN_JOBS} ${search && `AND ${JOB_MATCHES}`}
         ${BY_DEADLINE} ${slice ? limitTo(slice) : ''}`,
        search ? [searchText(search)] : [],
      ),

    openTasks: (search, slice) =>
      entries.select(
        `${OPEN_TASKS} ${search && `AND ${TASK_MATCHES}`}
         ${BY_DEADLINE} ${limitTo(slice)}`,
        search ? [searchText(search)] : [],
      ),

    doneJobs: (scope, slice) =>
      jobs.select(
        `${DONE_JOBS} AND ${scope.search ? JOB_MATCHES : JOB_IN_MONTH}
         ${LATEST_DONE} ${limitTo(slice)}`,
        paramsOf(scope),
      ),

    doneTasks: (scope, slice) =>
      entries.select(
        `${TASKS} AND doneOn IS NOT NULL AND ${
          scope.search ? TASK_MATCHES : TASK_IN_MONTH
        } ${LATEST_DONE} ${limitTo(slice)}`,
        paramsOf(scope),
      ),

    totals: async (month, today) => {
      const days = boundsOf(month);
      const [row] = await sql<Omit<WorkTotals, 'received'> & {cents: string}>(
        `SELECT count(*) open,
           count(*) FILTER (WHERE deadline < ?) overdue,
           min(deadline) FILTER (WHERE deadline >= ?) nextDeadline,
           (SELECT count(*) FROM jobs ${DONE_JOBS} AND ${JOB_IN_MONTH})
             + (SELECT count(*) FROM entries ${TASKS} AND ${TASK_IN_MONTH}) done,
           (SELECT total(durationSec) FROM entries
             WHERE ${WORK} AND day BETWEEN ? AND ?) durationSec,
           (SELECT CAST(coalesce(sum(baseCents), 0) AS TEXT) FROM transactions
             WHERE month = ? AND type = 'income' AND jobId IS NOT NULL) cents
         FROM (SELECT deadline FROM jobs ${OPEN_JOBS}
           UNION ALL SELECT deadline FROM entries ${OPEN_TASKS})`,
        [today, today, ...days, ...days, ...days, month],
      );
      const {cents, ...totals} = row as NonNullable<typeof row>;
      return {...totals, received: BigInt(cents)};
    },
  };
};
