import {type ReactNode, useState} from 'react';
import {StyleSheet, Text} from 'react-native';

import type {Day} from '../domain/calendar';
import {paint, TOUCH_SIZE, typography} from '../styles';
import {type Accent, useJournalTheme} from '../themes/theme';

export interface DayMark {
  accent: Accent;
  /** An icon, drawn beneath the number. */
  sign?: ReactNode;
  /** Added to the date for a screen reader. */
  spoken?: string;
}

interface Props {
  day: Day;
  label: string;
  mark: DayMark | undefined;
  /** The colour of its outline. */
  edge: string;
  onPress(day: Day): void;
}

export const DAY_PERCENT = 14.28;

/** One text that takes its own presses, as a month draws thirty at once. */
const CalendarDay = ({day, label, mark, edge, onPress}: Props) => {
  const {colors, fonts} = useJournalTheme();
  const [pressed, setPressed] = useState(false);
  return (
    <Text
      role="button"
      aria-label={label}
      maxFontSizeMultiplier={1.3}
      suppressHighlighting
      onPress={() => onPress(day)}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      testID={`day-${day}`}
      style={[
        fonts.labelLarge,
        typography.figure,
        styles.day,
        !mark?.sign && styles.oneLine,
        paint.ink(mark?.accent.ink ?? colors.onSurface),
        paint.fill(pressed ? colors.pressed : mark?.accent.tint),
        paint.edge(edge),
      ]}>
      {Number(day.slice(8))}
      {mark?.sign && '\n'}
      {mark?.sign}
    </Text>
  );
};

const styles = StyleSheet.create({
  day: {
    width: `${DAY_PERCENT}%`,
    minHeight: TOUCH_SIZE,
    borderWidth: 2,
    borderRadius: 14,
    textAlign: 'center',
  },
  oneLine: {paddingVertical: 10},
});

export default CalendarDay;
