import {Pressable, StyleSheet, View} from 'react-native';

import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import type {Month} from '../../../domain/calendar';
import {layout, paint, typography} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';

interface Props {
  months: Month[];
  chosen: Month;
  onChoose(month: Month): void;
}

/** The chart's months, six to a row, for when its columns are narrower than a thumb. */
const MonthButtons = ({months, chosen, onChoose}: Props) => {
  const {t, date} = useFormat();
  const {colors} = useJournalTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('common.chooseMonth')}
      style={styles.rows}>
      {months.map(month => (
        <Pressable
          key={month}
          role="radio"
          aria-checked={month === chosen}
          aria-label={date(month, 'monthAndYear')}
          onPress={() => onChoose(month)}
          testID={`chart-month-${month}`}
          style={({pressed}) => [
            layout.touchable,
            styles.month,
            (month === chosen || pressed) && {
              backgroundColor: colors.background,
            },
          ]}>
          <Text
            variant="labelLarge"
            maxFontSizeMultiplier={1.3}
            style={[
              typography.centred,
              paint.ink(colors.primary),
              month === chosen && typography.strong,
            ]}>
            {date(month, 'shortMonth')}
          </Text>
        </Pressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: {flexDirection: 'row', flexWrap: 'wrap'},
  // Six fit and seven do not. At 320 points each is 44 wide.
  month: {flexBasis: '16%', flexGrow: 1, borderRadius: 12},
});

export default MonthButtons;
