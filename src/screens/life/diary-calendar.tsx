import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import type {DayMark} from '../../components/calendar-day';
import FilledCard from '../../components/filled-card';
import Icon from '../../components/icon';
import MonthCalendar from '../../components/month-calendar';
import QuietText from '../../components/quiet-text';
import {useFormat} from '../../context/language-provider';
import type {Day, Month} from '../../domain/calendar';
import {useLifeSummaryQuery} from '../../store/lists';
import {TOUCH_SIZE, typography} from '../../styles';
import {type Accent, useJournalTheme} from '../../themes/theme';
import {useMonthView} from '../categories/use-month-view';
import {diaryWords} from './diary-words';
import {MIDDLE_MOOD, moodIcon, moodName} from './moods';

interface Props {
  month: Month;
  chosen: Day | null;
  onChoose(day: Day | null): void;
}

const LIST_MARGIN = 16;
const WEEK_WIDTH = 7 * TOUCH_SIZE;

/** A written day leads to its entries, and any other to a blank page of that date. */
const DiaryCalendar = ({month, chosen, onChoose}: Props) => {
  const {t} = useFormat();
  const {colors, accents} = useJournalTheme();
  const navigation = useNavigation();
  const {currentData: summary} = useLifeSummaryQuery(useMonthView(month));
  // On a narrow phone the card reaches into the list's margins, to keep its days thumb-sized.
  const room = (useWindowDimensions().width - WEEK_WIDTH) / 2 - LIST_MARGIN;
  const fit = {
    marginHorizontal: Math.min(0, room),
    paddingHorizontal: Math.min(8, Math.max(0, room)),
  };
  const written = new Map(summary?.days.map(it => [it.day, it]));

  // Low days are grey and good ones rosy, so that a month can be read at a glance.
  const accentOf = (day: Day, mood: number): Accent => {
    const {ink, tint} = accents.life;
    if (day === chosen) {
      return {ink: tint, tint: ink};
    }
    return mood < MIDDLE_MOOD
      ? {ink: colors.onSurface, tint: colors.outlineVariant}
      : {ink, tint: mood > MIDDLE_MOOD ? tint : colors.background};
  };

  const markOf = (day: Day): DayMark | undefined => {
    const {count, mood} = written.get(day) ?? {};
    if (!count) {
      return undefined;
    }
    const accent = accentOf(day, mood ?? MIDDLE_MOOD);
    const icon = mood ? moodIcon(mood) : 'circle-medium';
    return {
      accent,
      sign: <Icon source={icon} size={16} color={accent.ink} />,
      spoken: [t('lists.life.entries', {count}), mood && moodName(mood, t)]
        .filter(Boolean)
        .join(', '),
    };
  };

  const press = (date: Day): void =>
    written.has(date) || date === chosen
      ? onChoose(date === chosen ? null : date)
      : navigation.navigate('Editor', {blank: {category: 'life', date}});

  return (
    <FilledCard flush style={[styles.card, fit]}>
      <MonthCalendar
        month={month}
        ground={colors.surfaceVariant}
        markOf={markOf}
        onPress={press}
      />
      <QuietText
        testID="life-summary"
        style={[typography.centred, styles.line]}>
        {summary?.count
          ? diaryWords(summary, t).join(' · ')
          : t('lists.life.tapADay')}
      </QuietText>
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: 8, paddingBottom: 12},
  line: {paddingTop: 6, paddingHorizontal: 12},
});

export default memo(DiaryCalendar);
