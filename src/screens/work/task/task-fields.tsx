import {useState} from 'react';
import {useFormContext} from 'react-hook-form';

import ActionButton from '../../../components/action-button';
import AmountField from '../../../components/fields/amount-field';
import DayField from '../../../components/fields/day-field';
import DoneField from '../../../components/fields/done-field';
import SelectField from '../../../components/fields/select-field';
import TextField from '../../../components/fields/text-field';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Draft} from '../../../domain/draft';
import type {Job} from '../../../domain/records';
import TimeSpentFields from './time-spent-fields';
import {useLeaveForJob} from './use-leave-for-job';

interface Props {
  /** Those that the task can be tied to. */
  jobs: Job[];
}

const TaskFields = ({jobs}: Props) => {
  const {t} = useFormat();
  const {baseCurrency} = usePurse();
  const {getValues} = useFormContext<Draft>();
  const [quoted] = useState(() => getValues('amountCents') !== null);
  const makeJob = useLeaveForJob();
  return (
    <>
      <TextField required multiline name="text" label={t('work.task.text')} />
      <DayField name="deadline" />
      <TimeSpentFields />
      <TextField name="client" label={t('work.client')} />
      {quoted && (
        <AmountField
          name="amountCents"
          label={t('common.fields.amount')}
          currency={getValues('currency') ?? baseCurrency}
        />
      )}
      {jobs.length > 0 && (
        <SelectField<string | null>
          name="jobId"
          label={t('work.task.job')}
          options={[
            {value: null, label: t('common.none')},
            ...jobs.map(({id, title, client}) => ({
              value: id,
              label: title,
              description: client,
            })),
          ]}
        />
      )}
      <DoneField />
      {makeJob && (
        <ActionButton
          mode="tonal"
          icon="briefcase-arrow-left-right-outline"
          label={t('work.task.makeJob')}
          onPress={makeJob}
          testID="make-job"
        />
      )}
    </>
  );
};

export default TaskFields;
