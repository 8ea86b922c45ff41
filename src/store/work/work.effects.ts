import {newId} from '../../device/new-id';
import type {Day} from '../../domain/calendar';
import {blankDraft, draftOfEntry, NOTHING_FILED} from '../../domain/draft';
import {detailsOfJob, jobOfValues, type JobValues} from '../../domain/jobs';
import {entryWith, removeFiled, writeDraft} from '../filing/filing.writes';
import type {Journal} from '../journal';

/** With neither, the job is new and blank. */
export interface JobSource {
  jobId?: string;
  /** The task that is being turned into a job. */
  fromEntryId?: string;
}

/** Gives the job's id. The entry that became the job follows it, so that its bubble stays true. */
export const saveJob = (
  journal: Journal,
  {jobId, fromEntryId, values}: JobSource & {values: JobValues},
): Promise<string> =>
  journal.write(async tables => {
    const task = fromEntryId ? await tables.entries.need(fromEntryId) : null;
    const job = jobOfValues(jobId ?? task?.linkedId ?? newId(), values);
    await tables.jobs.save(job);
    const origin = task ?? (await tables.work.originOf(job.id));
    if (origin) {
      await tables.entries.save({
        ...entryWith(origin, {...draftOfEntry(origin), ...detailsOfJob(job)}),
        linkedId: job.id,
      });
    }
    return job.id;
  });

/** Its payments and its tasks stay, untied by their foreign keys. */
export const deleteJob = (
  journal: Journal,
  {jobId, keepEntry}: {jobId: string; keepEntry: boolean},
): Promise<void> =>
  journal.write(async tables => {
    const entry = await tables.work.originOf(jobId);
    await (entry
      ? removeFiled(
          tables,
          {...NOTHING_FILED, entry},
          keepEntry ? 'entry' : null,
        )
      : tables.jobs.remove(jobId));
  });

export interface Payment {
  jobId: string;
  amountCents: number | null;
  walletId: string;
  date: Day;
}

export const recordPayment = (
  journal: Journal,
  payment: Payment,
): Promise<void> =>
  journal.write(async tables => {
    const {title} = await tables.jobs.need(payment.jobId);
    await writeDraft(tables, NOTHING_FILED, {
      ...blankDraft('money', payment.date),
      ...payment,
      type: 'income',
      categoryName: 'work',
      text: title,
    });
  });
