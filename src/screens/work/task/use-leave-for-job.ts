import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useFormContext, useFormState} from 'react-hook-form';

import {useEditedRef} from '../../../components/use-edited-ref';
import {useOnce} from '../../../components/use-once';
import type {Draft} from '../../../domain/draft';
import type {ScreenProps} from '../../../routes';
import {useSaveDraftMutation} from '../../../store/filing';
import type {JobSource} from '../../../store/work';

/**
 * Saves the task's form and puts the Job Form in its place: left open beneath,
 * it could later save old values over the job's. Without a `jobId`, the task
 * is to become a job. Null where only Save will do: for a blank form, or when
 * Save has to ask about sets or attachments that came from another category.
 */
export const useLeaveForJob = (jobId?: string): (() => void) | null => {
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const ref = useEditedRef();
  const {handleSubmit, reset, getValues} = useFormContext<Draft>();
  const {isDirty} = useFormState();
  const [saveDraft] = useSaveDraftMutation();
  const [source, setSource] = useState<JobSource | null>(null);

  // Only once the form is clean again, or leaving would ask about its edits.
  useEffect(() => {
    if (source && !isDirty) {
      navigation.replace('JobForm', source);
    }
  }, [source, isDirty, navigation]);

  const leave = useOnce(
    handleSubmit(async draft => {
      const {data: fromEntryId} = await saveDraft({ref, draft});
      if (fromEntryId) {
        reset(draft);
        setSource(jobId ? {jobId} : {fromEntryId});
      }
    }),
  );

  const {sets, attachments} = getValues();
  return ref && sets.length + attachments.length === 0 ? () => leave() : null;
};
