import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import ActionButton from '../../components/action-button';
import CategorySheet from '../../components/category-sheet';
import {useOnce} from '../../components/use-once';
import {useFormat} from '../../context/language-provider';
import type {Category} from '../../domain/categories';
import type {Timer} from '../../domain/records';
import {useChangeTimerMutation} from '../../store/timers';

interface Props {
  timer: Timer;
}

const FinishButton = ({timer: {id, name, state}}: Props) => {
  const {t, duration, today} = useFormat();
  const navigation = useNavigation();
  const [changeTimer] = useChangeTimerMutation();
  const [paused, setPaused] = useState<Timer | null>(null);

  const finish = async (): Promise<void> => {
    const {data} = await changeTimer({id, action: 'pause'});
    setPaused(data ?? null);
  };

  const openForm = useOnce(async (category: Category) => {
    const {data} = await changeTimer({id, action: 'handOver'});
    if (data) {
      navigation.navigate('Editor', {
        blank: {
          category,
          text: name,
          durationSec: data.handedOverSec,
          timerId: id,
          ...(category === 'work' && {doneOn: today}),
        },
      });
    }
  });

  return (
    <>
      <ActionButton
        icon="flag-checkered"
        label={t('timers.finish')}
        disabled={state === 'idle'}
        onPress={finish}
        testID="timer-finish"
      />
      {paused && (
        <CategorySheet
          title={t('timers.fileUnder', {
            duration: duration(paused.accumulatedSec),
          })}
          onChoose={openForm}
          onClose={() => setPaused(null)}
        />
      )}
    </>
  );
};

export default FinishButton;
