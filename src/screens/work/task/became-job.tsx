import FilledCard from '../../../components/filled-card';
import QuietText from '../../../components/quiet-text';
import {useFormat} from '../../../context/language-provider';
import type {JobRow} from '../../../store/work';
import JobOverview from '../job/job-overview';
import TimeSpentFields from './time-spent-fields';
import {useLeaveForJob} from './use-leave-for-job';

interface Props {
  row: JobRow;
}

/** The job holds the details now, and the entry only its own time. */
const BecameJob = ({row: {job}}: Props) => {
  const {t} = useFormat();
  const openJob = useLeaveForJob(job.id);
  return (
    <>
      <QuietText>{t('work.task.became')}</QuietText>
      <FilledCard onPress={openJob ?? undefined} testID="open-job">
        <JobOverview job={job} />
      </FilledCard>
      <TimeSpentFields />
    </>
  );
};

export default BecameJob;
