import {skipToken} from '@reduxjs/toolkit/query';
import {useForm} from 'react-hook-form';

import DayField from '../../../components/fields/day-field';
import DoneField from '../../../components/fields/done-field';
import TextField from '../../../components/fields/text-field';
import FormScreen from '../../../components/form-screen';
import {useFormat} from '../../../context/language-provider';
import type {JobValues} from '../../../domain/jobs';
import {
  type JobSource,
  useJobActivityQuery,
  useSaveJobMutation,
} from '../../../store/work';
import JobMoneyFields from './job-money-fields';
import JobPayments from './job-payments';
import JobTasks from './job-tasks';
import ProgressField from './progress-field';
import {useDeleteJob} from './use-delete-job';

interface Props {
  source: JobSource;
  start: JobValues;
}

const JobEditor = ({source, start}: Props) => {
  const {t} = useFormat();
  const form = useForm<JobValues>({defaultValues: start});
  const {data: activity} = useJobActivityQuery(source.jobId ?? skipToken);
  const [saveJob] = useSaveJobMutation();
  const deleteJob = useDeleteJob();
  return (
    <FormScreen
      title={t(source.jobId ? 'work.job.edit' : 'work.job.new')}
      form={form}
      onSave={async values => !(await saveJob({...source, values})).error}
      onDelete={activity ? () => deleteJob(activity) : undefined}>
      <TextField required name="title" label={t('work.job.title')} />
      <TextField name="client" label={t('work.client')} />
      <DayField name="deadline" />
      <ProgressField />
      <DoneField label={t('work.job.finished')} />
      <JobMoneyFields payments={activity?.payments} />
      {activity && (
        <>
          <JobPayments {...activity} />
          <JobTasks {...activity} />
        </>
      )}
    </FormScreen>
  );
};

export default JobEditor;
