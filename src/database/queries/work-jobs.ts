import type {Entry, Transaction} from '../../domain/records';
import type {Sql} from '../driver';
import {ANY_OF} from '../table';
import {entryRows} from '../tables/entries';
import {transactionRows} from '../tables/transactions';
import {BY_DEADLINE} from './work-list';

/** What belongs to a job. */
export interface JobQueries {
  /** Latest first. */
  paymentsOf(jobIds: string[]): Promise<Transaction[]>;
  /** The task that was turned into the job. */
  originOf(jobId: string): Promise<Entry | null>;
  openTasksOf(jobId: string): Promise<Entry[]>;
  /** On the tasks tied to it, and on the one that it came from. */
  secondsSpentOn(jobId: string): Promise<number>;
}

const ORIGIN = "category = 'work' AND linkedId = ?";

export const jobQueries = (sql: Sql): JobQueries => {
  const entries = entryRows(sql);
  return {
    paymentsOf: async jobIds =>
      jobIds.length === 0
        ? []
        : transactionRows(sql).select(
            `INDEXED BY transactions_by_jobId WHERE jobId IS NOT NULL AND jobId IN ${ANY_OF}
             AND type = 'income' ORDER BY date DESC, seq DESC`,
            [JSON.stringify(jobIds)],
          ),

    originOf: async jobId =>
      (await entries.select(`WHERE ${ORIGIN}`, [jobId]))[0] ?? null,

    openTasksOf: jobId =>
      entries.select(`WHERE jobId = ? AND doneOn IS NULL ${BY_DEADLINE}`, [
        jobId,
      ]),

    secondsSpentOn: async jobId => {
      const [row] = await sql<{seconds: number}>(
        `SELECT total(durationSec) seconds FROM (
           SELECT durationSec FROM entries WHERE jobId = ?
           UNION ALL SELECT durationSec FROM entries WHERE ${ORIGIN}
         )`,
        [jobId, jobId],
      );
      return row?.seconds ?? 0;
    },
  };
};
