import LoadState from '../../components/load-state';
import Screen from '../../components/screen';
import {useFormat} from '../../context/language-provider';
import type {ScreenProps} from '../../routes';
import {useOpenRoutineQuery} from '../../store/training';
import RoutineEditor from './routine/routine-editor';

type Props = ScreenProps<'RoutineForm'>;

const RoutineForm = ({route: {params, key}}: Props) => {
  const {t} = useFormat();
  const opened = useOpenRoutineQuery({...params, visit: key});
  return opened.data ? (
    <RoutineEditor start={opened.data} />
  ) : (
    <Screen title={t('training.routines.title')}>
      <LoadState query={opened} />
    </Screen>
  );
};

export default RoutineForm;
