import {memo} from 'react';
import {Pressable, StyleSheet} from 'react-native';

import QuietText from '../../../components/quiet-text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Month} from '../../../domain/calendar';
import type {MonthFlow} from '../../../store/money';
import {paint, typography} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';
import {PLOT} from './chart-bars';

interface Props {
  flow: MonthFlow;
  chosen: boolean;
  /** With room for the month's initial only. */
  narrow: boolean;
  onChoose(month: Month): void;
}

/** A month's figures, for a screen reader. Where it is narrower than a thumb, `MonthButtons` does what a tap does. */
const ChartColumn = ({flow, chosen, narrow, onChoose}: Props) => {
  const {t, date, money} = useFormat();
  const {baseCurrency} = usePurse();
  const {colors} = useJournalTheme();
  return (
    <Pressable
      role="img"
      aria-label={t('money.chart.figures', {
        month: date(flow.month, 'monthAndYear'),
        income: money(flow.income, baseCurrency),
        spending: money(flow.expense, baseCurrency),
      })}
      accessibilityHint={t('money.chart.hint')}
      onPress={() => onChoose(flow.month)}
      testID={`chart-${flow.month}`}
      style={({pressed}) => [
        styles.column,
        (chosen || pressed) && paint.fill(colors.background),
      ]}>
      <QuietText
        variant="labelSmall"
        maxFontSizeMultiplier={1.3}
        style={[
          typography.centred,
          chosen && [typography.strong, paint.ink(colors.primary)],
        ]}>
        {date(flow.month, 'shortMonth').slice(0, narrow ? 1 : undefined)}
      </QuietText>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  column: {
    flex: 1,
    paddingTop: PLOT.above + PLOT.height + 6,
    paddingBottom: 6,
    borderRadius: 8,
  },
});

export default memo(ChartColumn);
