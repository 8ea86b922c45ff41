import {StyleSheet, Text, View} from 'react-native';

import {useFormat} from '../context/language-provider';
import {
  type Day,
  firstDayOf,
  lastDayOf,
  type Month,
  shiftDay,
  weekdayOf,
} from '../domain/calendar';
import {paint} from '../styles';
import {useJournalTheme} from '../themes/theme';
import CalendarDay, {DAY_PERCENT, type DayMark} from './calendar-day';

interface Props {
  month: Month;
  /** The colour behind it, which keeps marked days apart. */
  ground: string;
  markOf(day: Day): DayMark | undefined;
  onPress(day: Day): void;
}

const A_MONDAY = '2024-01-01';
const WEEK = Array.from({length: 7}, (_, index) => shiftDay(A_MONDAY, index));

/** Weeks start on Monday. It needs 308 points for days of 44. */
const MonthCalendar = ({month, ground, markOf, onPress}: Props) => {
  const {t, date, today} = useFormat();
  const {colors, fonts} = useJournalTheme();
  const blanks = weekdayOf(firstDayOf(month)) - 1;
  const days = Array.from(
    {length: Number(lastDayOf(month).slice(8))},
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
  const monthName = date(month, 'monthAndYear');
  return (
    <View style={styles.grid}>
      {WEEK.map(day => (
        <Text
          key={day}
          aria-hidden
          maxFontSizeMultiplier={1.3}
          style={[
            fonts.labelMedium,
            styles.weekday,
            paint.ink(colors.onSurfaceVariant),
          ]}>
          {date(day, 'weekday')}
        </Text>
      ))}
      <View style={{width: `${blanks * DAY_PERCENT}%`}} />
      {days.map((day, index) => {
        const mark = markOf(day);
        const spoken = [
          `${index + 1} ${monthName}`,
          day === today && t('common.today'),
          mark?.spoken,
        ];
        return (
          <CalendarDay
            key={day}
            day={day}
            label={spoken.filter(Boolean).join(', ')}
            mark={mark}
            edge={day === today ? colors.primary : ground}
            onPress={onPress}
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  weekday: {width: `${DAY_PERCENT}%`, textAlign: 'center', paddingVertical: 4},
});

export default MonthCalendar;
