import {blankJob} from '../../src/domain/jobs';
import {FIRST_PAGE} from '../../src/domain/paging';
import {saveJob} from '../../src/store/work/work.effects';
import {readWork, readWorkTotals} from '../../src/store/work/work.reads';

export const TODAY = '2027-01-11';

export const addJob = (journal, values) =>
  saveJob(journal, {values: {...blankJob('EUR'), title: 'Kitchen', ...values}});

export const totalsOf = (journal, month = '2027-01') =>
  readWorkTotals(journal, {month, today: TODAY});

/** The list's first page, by its titles. */
export const titlesIn = async (
  journal,
  {month = '2027-01', search = ''} = {},
) => {
  const {rows} = await readWork(journal, {month, search}, FIRST_PAGE);
  return rows.map(row => ('job' in row ? row.job.title : row.task.text));
};
