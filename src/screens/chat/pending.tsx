import EmptyState from '../../components/empty-state';
import Screen from '../../components/screen';
import {useFormat} from '../../context/language-provider';
import BubbleList from './bubble-list';

const Pending = () => {
  const {t} = useFormat();
  return (
    <Screen title={t('chat.pendingTitle')}>
      <BubbleList
        view={{show: 'pending'}}
        empty={
          <EmptyState
            icon="check-all"
            title={t('chat.nonePending')}
            hint={t('chat.nonePendingHint')}
          />
        }
      />
    </Screen>
  );
};

export default Pending;
