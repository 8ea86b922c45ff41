import Text from '../../components/text';
import type {Timer} from '../../domain/records';
import {formatClock} from '../../domain/timers';
import {paint, typography} from '../../styles';
import {useJournalTheme} from '../../themes/theme';
import {useElapsed} from './use-elapsed';

interface Props {
  timer: Timer;
}

const TimerClock = ({timer}: Props) => {
  const {colors} = useJournalTheme();
  const color = timer.state === 'running' ? colors.primary : colors.onSurface;
  return (
    <Text
      role="timer"
      variant="displaySmall"
      maxFontSizeMultiplier={1.4}
      style={[typography.figure, paint.ink(color)]}
      testID="timer-elapsed">
      {formatClock(useElapsed(timer))}
    </Text>
  );
};

export default TimerClock;
