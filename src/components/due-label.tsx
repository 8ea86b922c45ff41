import {StyleSheet, View} from 'react-native';

import {useFormat} from '../context/language-provider';
import {type Day, daysBetween} from '../domain/calendar';
import {layout, paint} from '../styles';
import {useJournalTheme} from '../themes/theme';
import Icon from './icon';
import Text from './text';

interface Props {
  deadline: Day;
  /** What is done is never late, so only its date shows. */
  done: boolean;
}

// Beyond this, a date says more than a count of days.
const LONG_LATE_DAYS = 60;

const DueLabel = ({deadline, done}: Props) => {
  const {t, day, today} = useFormat();
  const {colors} = useJournalTheme();
  const left = daysBetween(today, deadline);
  const state = done ? 'past' : left < 0 ? 'late' : left < 2 ? 'near' : 'ahead';
  const [icon, color] = {
    past: ['calendar-blank-outline', colors.onSurfaceVariant],
    late: ['alert-circle-outline', colors.error],
    near: ['clock-outline', colors.primary],
    ahead: ['calendar-clock-outline', colors.onSurfaceVariant],
  }[state] as [string, string];
  const words = (
    {
      past: 'past',
      late: left < -LONG_LATE_DAYS ? 'lateSince' : 'late',
      near: left === 0 ? 'today' : 'tomorrow',
      ahead: 'ahead',
    } as const
  )[state];
  return (
    <View style={styles.label}>
      <Icon source={icon} size={16} color={color} />
      <Text variant="labelMedium" style={[layout.shrink, paint.ink(color)]}>
        {t(`lists.due.${words}`, {day: day(deadline), count: Math.abs(left)})}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  label: {flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1},
});

export default DueLabel;
