import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import ActionButton from '../../components/action-button';
import FilledCard from '../../components/filled-card';
import QuietText from '../../components/quiet-text';
import Text from '../../components/text';
import {useFormat} from '../../context/language-provider';
import type {Timer} from '../../domain/records';
import {useChangeTimerMutation} from '../../store/timers';
import {layout} from '../../styles';
import FinishButton from './finish-button';
import TimerClock from './timer-clock';
import TimerMenu from './timer-menu';

interface Props {
  timer: Timer;
}

const TimerCard = ({timer}: Props) => {
  const {t} = useFormat();
  const [changeTimer] = useChangeTimerMutation();
  const action = timer.state === 'running' ? 'pause' : 'start';
  return (
    <FilledCard testID="timer">
      <View style={[layout.row, styles.top]}>
        <View style={layout.fill}>
          <Text variant="titleMedium" numberOfLines={2}>
            {timer.name}
          </Text>
          <QuietText>{t(`timers.states.${timer.state}`)}</QuietText>
        </View>
        <TimerMenu timer={timer} />
      </View>
      <TimerClock timer={timer} />
      <View style={layout.wrap}>
        <ActionButton
          mode="contained"
          icon={action === 'pause' ? 'pause' : 'play'}
          label={t(`timers.${action}`)}
          onPress={() => changeTimer({id: timer.id, action})}
          testID={`timer-${action}`}
        />
        <FinishButton timer={timer} />
      </View>
    </FilledCard>
  );
};

const styles = StyleSheet.create({top: {marginRight: -12}});

export default memo(TimerCard);
