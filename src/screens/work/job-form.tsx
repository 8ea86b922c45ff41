import LoadState from '../../components/load-state';
import Screen from '../../components/screen';
import {useFormat} from '../../context/language-provider';
import type {ScreenProps} from '../../routes';
import {useOpenJobQuery} from '../../store/work';
import JobEditor from './job/job-editor';

type Props = ScreenProps<'JobForm'>;

const JobForm = ({route: {params = {}, key}}: Props) => {
  const {t} = useFormat();
  const opened = useOpenJobQuery({...params, visit: key});
  return opened.data ? (
    <JobEditor source={params} start={opened.data} />
  ) : (
    <Screen title={t('work.job.edit')}>
      <LoadState query={opened} />
    </Screen>
  );
};

export default JobForm;
