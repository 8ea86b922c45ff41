import type {WorkScope, WorkTotals} from '../../database/queries/work-list';
import type {Tables} from '../../database/repository';
import {type Day, type Month, today} from '../../domain/calendar';
import {
  blankJob,
  jobBalance,
  type JobValues,
  valuesOfJob,
  valuesOfTask,
} from '../../domain/jobs';
import {type Cursor, type Page, readPage} from '../../domain/paging';
import type {Entry, Job, Transaction} from '../../domain/records';
import type {Journal} from '../journal';
import {readPurse} from '../purse/purse.reads';
import type {JobSource} from './work.effects';

export interface JobRow {
  job: Job;
  payments: Transaction[];
}

export interface TaskRow {
  task: Entry;
  /** Of the job that it is tied to. */
  jobTitle: string | null;
}

export type WorkRow = JobRow | TaskRow;

const jobRows = async (tables: Tables, jobs: Job[]): Promise<JobRow[]> => {
  const rows = new Map<string | null, JobRow>(
    jobs.map(job => [job.id, {job, payments: []}]),
  );
  for (const payment of await tables.work.paymentsOf(jobs.map(({id}) => id))) {
    rows.get(payment.jobId)?.payments.push(payment);
  }
  return [...rows.values()];
};

/** Done jobs with money outstanding. SQL cannot convert a foreign payment exactly, so it only narrows them down. */
const owedJobIds = async (tables: Tables): Promise<string[]> => {
  const rows = await jobRows(tables, await tables.work.underpaidJobs());
  const purse = await readPurse(tables);
  return rows
    .filter(
      ({job, payments}) => jobBalance(job, payments, purse).outstanding > 0n,
    )
    .map(({job}) => job.id);
};

const taskRows = async (tables: Tables, tasks: Entry[]): Promise<TaskRow[]> => {
  const jobs = await tables.jobs.getMany(
    tasks.flatMap(({jobId}) => jobId ?? []),
  );
  return tasks.map(task => ({
    task,
    jobTitle: jobs.find(({id}) => id === task.jobId)?.title ?? null,
  }));
};

/** What is open or still owed, whatever the month, and then what was done in it. */
export const readWork = (
  journal: Journal,
  scope: WorkScope,
  cursor: Cursor,
): Promise<Page<WorkRow>> =>
  journal.read(tables => {
    const {work} = tables;
    return readPage<WorkRow>(
      cursor,
      async slice => jobRows(tables, await work.openJobs(scope.search, slice)),
      async slice =>
        taskRows(tables, await work.openTasks(scope.search, slice)),
      async slice =>
        jobRows(
          tables,
          await work.doneJobs(scope, await owedJobIds(tables), slice),
        ),
      async slice => taskRows(tables, await work.doneTasks(scope, slice)),
    );
  });

export const readWorkTotals = (
  journal: Journal,
  period: {month: Month; today: Day},
): Promise<WorkTotals> =>
  journal.read(async tables =>
    tables.work.totals(period.month, period.today, await owedJobIds(tables)),
  );

export interface JobActivity extends JobRow {
  openTasks: Entry[];
  secondsSpent: number;
  /** The task that was turned into it. */
  origin: Entry | null;
}

/** Null once the job is deleted, since its form is still open for a moment. */
export const readJobActivity = (
  journal: Journal,
  jobId: string,
): Promise<JobActivity | null> =>
  journal.read(async ({jobs, work}) => {
    const job = await jobs.get(jobId);
    return (
      job && {
        job,
        payments: await work.paymentsOf([jobId]),
        openTasks: await work.openTasksOf(jobId),
        secondsSpent: await work.secondsSpentOn(jobId),
        origin: await work.originOf(jobId),
      }
    );
  });

/** What the Job Form starts from. */
export const openJob = (
  journal: Journal,
  {jobId, fromEntryId}: JobSource & {visit?: string},
): Promise<JobValues> =>
  journal.read(async tables => {
    if (jobId) {
      return valuesOfJob(await tables.jobs.need(jobId), today());
    }
    const {baseCurrency} = await tables.profile.get();
    return fromEntryId
      ? valuesOfTask(await tables.entries.need(fromEntryId), baseCurrency)
      : blankJob(baseCurrency);
  });

export interface TaskJobs {
  became: JobRow | null;
  /** The open jobs, and the one that it is tied to even if that is done. */
  choices: Job[];
}

export const readTaskJobs = (
  journal: Journal,
  {entryId, jobId}: {entryId: string | null; jobId: string | null},
): Promise<TaskJobs> =>
  journal.read(async tables => {
    const entry = await tables.entries.get(entryId);
    const linked = await tables.jobs.get(
      entry?.category === 'work' ? entry.linkedId : null,
    );
    const tied = await tables.jobs.get(jobId);
    const [became = null] = await jobRows(tables, linked ? [linked] : []);
    const open = await tables.work.openJobs('');
    return {became, choices: tied?.status === 'done' ? [...open, tied] : open};
  });
