import type {Day} from './calendar';
import {type Draft, entryText} from './draft';
import {MAX_NAME_LENGTH} from './limits';
import {convert} from './money';
import type {Entry, Job, Transaction} from './records';
import {knownRate, type Purse, walletById} from './wallet-choice';

export const PROGRESS_RANGE = {min: 0, max: 100};

/** A job as its form holds it. It is done when it has a `doneOn`. */
export interface JobValues
  extends Pick<Job, 'title' | 'client' | 'currency' | 'deadline' | 'doneOn'> {
  costCents: number | null;
  earningsCents: number | null;
  progress: number | null;
}

export const blankJob = (currency: string): JobValues => ({
  title: '',
  client: '',
  currency,
  costCents: null,
  earningsCents: null,
  progress: 0,
  deadline: null,
  doneOn: null,
});

export const valuesOfJob = (job: Job, today: Day): JobValues => ({
  title: job.title,
  client: job.client,
  currency: job.currency,
  costCents: job.costCents || null,
  earningsCents: job.earningsCents || null,
  progress: job.progress,
  deadline: job.deadline,
  // A backup may say that a job is done and not when.
  doneOn: job.status === 'done' ? job.doneOn ?? today : null,
});

export const valuesOfTask = (task: Entry, baseCurrency: string): JobValues => ({
  ...blankJob(task.currency ?? baseCurrency),
  title: entryText(task).replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH),
  client: task.client ?? '',
  earningsCents: task.amountCents,
  deadline: task.deadline,
  doneOn: task.doneOn,
});

export const jobOfValues = (id: string, values: JobValues): Job => ({
  ...values,
  id,
  title: values.title.trim(),
  client: values.client.trim(),
  costCents: values.costCents ?? 0,
  earningsCents: values.earningsCents ?? 0,
  progress: values.progress ?? 0,
  status: values.doneOn ? 'done' : 'open',
});

/** What the entry that became a job shows of it. Its own day and time spent stay. */
export const detailsOfJob = (job: Job): Partial<Draft> => ({
  text: job.title,
  client: job.client || null,
  amountCents: job.earningsCents || null,
  currency: job.currency,
  deadline: job.deadline,
  doneOn: job.doneOn,
  jobId: null,
});

export interface JobBalance {
  /** Earnings less cost. */
  profit: bigint;
  paid: bigint;
  /** Never negative: what is paid beyond the earnings is not owed back. */
  outstanding: bigint;
  /** Payments left out because no wallet gives a rate for the job's currency. */
  uncounted: number;
}

export const jobBalance = (
  job: Pick<JobValues, 'currency' | 'costCents' | 'earningsCents'>,
  payments: readonly Transaction[],
  purse: Purse,
): JobBalance => {
  const rate = knownRate(purse, job.currency);
  const counted = payments.flatMap(({walletId, amountCents, rateToBase}) => {
    if (walletById(purse, walletId)?.currency === job.currency) {
      return [BigInt(amountCents)];
    }
    return rate ? [convert(amountCents, rateToBase, rate)] : [];
  });
  const paid = counted.reduce((sum, cents) => sum + cents, 0n);
  const earnings = BigInt(job.earningsCents ?? 0);
  return {
    profit: earnings - BigInt(job.costCents ?? 0),
    paid,
    outstanding: earnings > paid ? earnings - paid : 0n,
    uncounted: payments.length - counted.length,
  };
};
