import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useFormat} from '../context/language-provider';
import {type Month, monthOf, shiftMonth} from '../domain/calendar';
import {layout, typography} from '../styles';
import ActionButton from './action-button';
import Icon from './icon';
import Pill from './pill';
import Sheet from './sheet';
import Stepper from './stepper';
import Text from './text';
import Touchable from './touchable';

interface Props {
  month: Month;
  onChange(month: Month): void;
  /** The dashboard's is "month". */
  testPrefix: string;
}

const MonthPicker = ({month, onChange, testPrefix}: Props) => {
  const {t, date, today} = useFormat();
  // January of the year on show, while the sheet is open.
  const [january, setJanuary] = useState<Month | null>(null);
  const choose = (chosen: Month): void => {
    setJanuary(null);
    onChange(chosen);
  };
  return (
    <Stepper
      unit="Month"
      testPrefix={testPrefix}
      onStep={count => onChange(shiftMonth(month, count))}>
      <Touchable
        accessibilityHint={t('common.chooseMonth')}
        onPress={() => setJanuary(`${month.slice(0, 4)}-01`)}
        testID={`${testPrefix}-choose`}
        style={[layout.touchable, styles.title]}>
        <Text
          variant="titleMedium"
          maxFontSizeMultiplier={1.3}
          style={[layout.shrink, typography.centred]}>
          {date(month, 'monthAndYear')}
        </Text>
        <Icon source="menu-down" size={22} />
      </Touchable>
      {january && (
        <Sheet
          title={t('common.chooseMonth')}
          onDismiss={() => setJanuary(null)}
          actions={
            <>
              <ActionButton
                label={t('common.cancel')}
                onPress={() => setJanuary(null)}
              />
              <ActionButton
                label={t('common.thisMonth')}
                onPress={() => choose(monthOf(today))}
              />
            </>
          }>
          <Stepper
            unit="Year"
            testPrefix="year"
            onStep={count => setJanuary(shiftMonth(january, 12 * count))}>
            <Text variant="titleMedium">{january.slice(0, 4)}</Text>
          </Stepper>
          <View style={styles.months}>
            {Array.from({length: 12}, (_, index) =>
              shiftMonth(january, index),
            ).map(option => (
              <View key={option} style={styles.month}>
                <Pill
                  label={date(option, 'shortMonth')}
                  spoken={date(option, 'monthAndYear')}
                  selected={option === month}
                  onPress={() => choose(option)}
                />
              </View>
            ))}
          </View>
        </Sheet>
      )}
    </Stepper>
  );
};

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: 22,
    maxWidth: '100%',
  },
  months: {flexDirection: 'row', flexWrap: 'wrap'},
  month: {width: '33.3%', paddingHorizontal: 4},
});

export default memo(MonthPicker);
