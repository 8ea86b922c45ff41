import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import ActionButton from '../../components/action-button';
import EmptyState from '../../components/empty-state';
import IconAction from '../../components/icon-action';
import PagedList from '../../components/paged-list';
import Screen from '../../components/screen';
import {useFormat} from '../../context/language-provider';
import {
  useGiveTimeBackMutation,
  useTimersInfiniteQuery,
} from '../../store/timers';
import NewTimerSheet from './new-timer-sheet';
import TimerCard from './timer-card';

const Timers = () => {
  const {t} = useFormat();
  const pages = useTimersInfiniteQuery();
  const [giveTimeBack] = useGiveTimeBackMutation();
  const [adding, setAdding] = useState(false);
  const add = {label: t('timers.add'), onPress: () => setAdding(true)};

  // Coming back from a finished timer's form, which may not have been saved.
  useFocusEffect(
    useCallback(() => {
      giveTimeBack();
    }, [giveTimeBack]),
  );

  return (
    <Screen
      tab
      title={t('common.tabs.Timers')}
      actions={<IconAction {...add} icon="plus" testID="timer-add" />}>
      <PagedList
        pages={pages}
        keyOf={({id}) => id}
        renderRow={timer => <TimerCard timer={timer} />}
        empty={
          <EmptyState
            icon="timer-outline"
            title={t('timers.empty')}
            hint={t('timers.emptyHint')}>
            <ActionButton {...add} mode="contained" />
          </EmptyState>
        }
      />
      {adding && <NewTimerSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
};

export default Timers;
