import {useFormat} from '../context/language-provider';
import ActionButton from './action-button';
import EmptyState from './empty-state';

interface Props {
  onRetry(): void;
}

const CrashNotice = ({onRetry}: Props) => {
  const {t} = useFormat();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.crashed')}
      hint={t('common.crashedHint')}>
      <ActionButton
        mode="contained"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
};

export default CrashNotice;
