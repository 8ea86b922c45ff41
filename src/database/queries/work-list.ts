import {boundsOf, type Day, type Month} from '../../domain/calendar';
import type {Slice} from '../../domain/paging';
import type {Entry, Job} from '../../domain/records';
import type {Sql, SqlValue} from '../driver';
import {ANY_OF, limitTo} from '../table';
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
  /** In the month, or at any time for a job that is still owed. */
  done: number;
  /** The rest are of the month. */
  durationSec: number;
  /** Job payments, in the base currency. */
  received: bigint;
}

export interface WorkListQueries {
  openJobs(search: string, slice?: Slice): Promise<Job[]>;
  openTasks(search: string, slice: Slice): Promise<Entry[]>;
  /** Done jobs whose payments in their own currency fall short of their earnings. */
  underpaidJobs(): Promise<Job[]>;
  /** The owed ones come first, whatever the month. */
  doneJobs(scope: WorkScope, owedIds: string[], slice: Slice): Promise<Job[]>;
  doneTasks(scope: WorkScope, slice: Slice): Promise<Entry[]>;
  totals(month: Month, today: Day, owedIds: string[]): Promise<WorkTotals>;
}

const WORK = "category = 'work' AND status = 'confirmed'";
const TASKS = `INDEXED BY tasks_by_state WHERE ${WORK} AND linkedId IS NULL`;
const OPEN_TASKS = `${TASKS} AND doneOn IS NULL`;
const OPEN_JOBS = "WHERE status = 'open'";
const DONE_JOBS = "WHERE status = 'done'";
const TASK_IN_MONTH = 'doneOn BETWEEN ? AND ?';
// A backup may not say when a job was done, and such a job must still show somewhere.
const JOB_SHOWN = `(${TASK_IN_MONTH} OR doneOn IS NULL OR id IN ${ANY_OF})`;
const TASK_MATCHES = 'instr(searchText, ?)';
const JOB_MATCHES = `instr(searchText || coalesce((
  SELECT char(10) || searchText FROM entries WHERE category = 'work' AND linkedId = jobs.id
), ''), ?)`;

export const BY_DEADLINE = 'ORDER BY deadline NULLS LAST, seq DESC';
const LATEST_DONE = 'doneOn DESC, seq DESC';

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

    underpaidJobs: () =>
      jobs.select(
        `${DONE_JOBS} AND earningsCents > (
           SELECT coalesce(sum(amountCents), 0) FROM transactions INDEXED BY transactions_by_jobId
           WHERE jobId = jobs.id AND type = 'income'
             AND (SELECT currency FROM wallets WHERE id = walletId) = jobs.currency
         )`,
      ),

    doneJobs: (scope, owedIds, slice) => {
      const owed = JSON.stringify(owedIds);
      return jobs.select(
        `${DONE_JOBS} AND ${scope.search ? JOB_MATCHES : JOB_SHOWN}
         ORDER BY id IN ${ANY_OF} DESC, ${LATEST_DONE} ${limitTo(slice)}`,
        [...paramsOf(scope), ...(scope.search ? [] : [owed]), owed],
      );
    },

    doneTasks: (scope, slice) =>
      entries.select(
        `${TASKS} AND doneOn IS NOT NULL AND ${
          scope.search ? TASK_MATCHES : TASK_IN_MONTH
        } ORDER BY ${LATEST_DONE} ${limitTo(slice)}`,
        paramsOf(scope),
      ),

    totals: async (month, today, owedIds) => {
      const owed = JSON.stringify(owedIds);
      const days = boundsOf(month);
      const [row] = await sql<Omit<WorkTotals, 'received'> & {cents: string}>(
        `SELECT count(*) open,
           count(*) FILTER (WHERE deadline < ?) overdue,
           min(deadline) FILTER (WHERE deadline >= ?) nextDeadline,
           (SELECT count(*) FROM jobs ${DONE_JOBS} AND ${JOB_SHOWN})
             + (SELECT count(*) FROM entries ${TASKS} AND ${TASK_IN_MONTH}) done,
           (SELECT total(durationSec) FROM entries
             WHERE ${WORK} AND day BETWEEN ? AND ?) durationSec,
           (SELECT CAST(coalesce(sum(baseCents), 0) AS TEXT) FROM transactions
             WHERE month = ? AND type = 'income' AND jobId IS NOT NULL) cents
         FROM (SELECT deadline FROM jobs ${OPEN_JOBS}
           UNION ALL SELECT deadline FROM entries ${OPEN_TASKS})`,
        [today, today, ...days, owed, ...days, ...days, month],
      );
      const {cents, ...totals} = row as NonNullable<typeof row>;
      return {...totals, received: BigInt(cents)};
    },
  };
};
