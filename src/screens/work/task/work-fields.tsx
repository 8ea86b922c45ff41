import {useState} from 'react';
import {useFormContext} from 'react-hook-form';

import {useEditedRef} from '../../../components/use-edited-ref';
import type {Draft} from '../../../domain/draft';
import {useTaskJobsQuery} from '../../../store/work';
import BecameJob from './became-job';
import TaskFields from './task-fields';

/** A task's form or, once it has become a job, the way to that job. */
const WorkFields = () => {
  const ref = useEditedRef();
  const {getValues} = useFormContext<Draft>();
  const [jobId] = useState(() => getValues('jobId'));
  const entryId = ref && 'entryId' in ref ? ref.entryId : null;
  const {data, isLoading} = useTaskJobsQuery({entryId, jobId});
  if (entryId && isLoading) {
    return null;
  }
  return data?.became ? (
    <BecameJob row={data.became} />
  ) : (
    <TaskFields jobs={data?.choices ?? []} />
  );
};

export default WorkFields;
