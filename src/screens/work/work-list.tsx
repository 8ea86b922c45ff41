import Heading from '../../components/heading';
import {useFormat} from '../../context/language-provider';
import type {Format} from '../../locales/format';
import {useWorkInfiniteQuery, type WorkRow} from '../../store/work';
import CategoryList from '../categories/category-list';
import type {ListProps} from '../categories/category-view';
import {useListScope} from '../categories/use-list-scope';
import JobCard from './job/job-card';
import TaskCard from './task/task-card';
import WorkSummary from './work-summary';

type Props = ListProps;

const sectionOf = (row: WorkRow, {t, day, today}: Format): string => {
  if ('job' in row) {
    return t(
      `work.sections.${row.job.status === 'open' ? 'jobs' : 'doneJobs'}`,
    );
  }
  const {doneOn, deadline} = row.task;
  return doneOn
    ? t('work.sections.doneOn', {day: day(doneOn)})
    : t(`work.sections.${deadline && deadline < today ? 'overdue' : 'tasks'}`);
};

const WorkList = (props: Props) => {
  const format = useFormat();
  const scope = useListScope(props.month);
  const {month, search} = scope;
  const pages = useWorkInfiniteQuery({month, search});
  return (
    <CategoryList
      category="work"
      scope={scope}
      pages={pages}
      summary={<WorkSummary month={month} />}
      emptyTitle={format.t('work.empty')}
      example={format.t('work.example')}
      keyOf={row => ('job' in row ? `job ${row.job.id}` : row.task.id)}
      renderAbove={(row, above) => {
        const title = sectionOf(row, format);
        return (
          title !== (above && sectionOf(above, format)) && (
            <Heading title={title} />
          )
        );
      }}
      renderRow={row =>
        'job' in row ? (
          <JobCard row={row} />
        ) : (
          <TaskCard {...row} testID="category-row" />
        )
      }
    />
  );
};

export default WorkList;
