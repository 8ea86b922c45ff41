import {useState} from 'react';

import {useFormat} from '../../context/language-provider';
import {type Day, monthOf, shiftMonth} from '../../domain/calendar';
import {useJournalTheme} from '../../themes/theme';
import ActionButton from '../action-button';
import MonthCalendar from '../month-calendar';
import Sheet from '../sheet';
import Stepper from '../stepper';
import Text from '../text';

interface Props {
  title: string;
  day: Day | null;
  /** Whether "no day" is on offer. */
  optional: boolean;
  onChoose(day: Day | null): void;
  onClose(): void;
}

const DaySheet = ({title, day, optional, onChoose, onClose}: Props) => {
  const {t, date, today} = useFormat();
  const {colors} = useJournalTheme();
  const [month, setMonth] = useState(monthOf(day ?? today));
  const chosen = {accent: {ink: colors.onPrimary, tint: colors.primary}};
  return (
    <Sheet
      flush
      title={title}
      onDismiss={onClose}
      actions={
        <>
          <ActionButton label={t('common.cancel')} onPress={onClose} />
          {optional && (
            <ActionButton
              label={t('common.noDate')}
              onPress={() => onChoose(null)}
            />
          )}
          <ActionButton
            label={t('common.today')}
            onPress={() => onChoose(today)}
          />
        </>
      }>
      <Stepper
        unit="Month"
        testPrefix="calendar"
        onStep={count => setMonth(shiftMonth(month, count))}>
        <Text variant="titleMedium">{date(month, 'monthAndYear')}</Text>
      </Stepper>
      <MonthCalendar
        ground={colors.elevation.level3}
        month={month}
        markOf={it => (it === day ? chosen : undefined)}
        onPress={onChoose}
      />
    </Sheet>
  );
};

export default DaySheet;
