import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import QuietText from '../../../components/quiet-text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {formatDate, monthOf} from '../../../domain/calendar';
import {balanceOf} from '../../../domain/money-figures';
import type {Overview} from '../../../store/money';
import {paint, typography} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';
import HeadlineCard from '../headline-card';
import ChangeLine from './change-line';
import {useOpenList} from './use-open-list';

interface Props {
  overview: Overview;
}

const MonthCards = ({overview}: Props) => {
  const {t, money, language, today} = useFormat();
  const {baseCurrency} = usePurse();
  const {colors} = useJournalTheme();
  const {month, flow, change, comparedWith} = overview;
  const open = useOpenList(month);
  return (
    <View style={styles.cards}>
      <HeadlineCard
        label={t('money.balance')}
        figure={money(balanceOf(flow), baseCurrency)}
        onPress={() => open()}
        testID="month-balance"
        style={paint.fill(colors.primaryContainer)}>
        <ChangeLine cents={balanceOf(change)} welcome="more" />
      </HeadlineCard>
      <View style={styles.pair}>
        <HeadlineCard
          small
          label={t('money.income')}
          figure={money(flow.income, baseCurrency)}
          color={colors.income}
          onPress={() => open({type: 'income'})}
          testID="month-income"
          style={styles.half}>
          <ChangeLine cents={change.income} welcome="more" />
        </HeadlineCard>
        <HeadlineCard
          small
          label={t('money.spending')}
          figure={money(flow.expense, baseCurrency)}
          onPress={() => open({type: 'expense'})}
          testID="month-spending"
          style={styles.half}>
          <ChangeLine cents={change.expense} welcome="less" />
        </HeadlineCard>
      </View>
      <QuietText variant="bodySmall" style={typography.centred}>
        {month === monthOf(today)
          ? t('money.change.sinceDay', {
              day: formatDate(comparedWith, 'dayAndMonth', language),
            })
          : t('money.change.sinceMonth', {
              month: formatDate(comparedWith, 'month', language),
            })}
      </QuietText>
    </View>
  );
};

const styles = StyleSheet.create({
  cards: {gap: 8},
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  // A figure too long for half the width takes a line of its own, and is never cut.
  half: {flexGrow: 1, minWidth: '47%', maxWidth: '100%'},
});

export default memo(MonthCards);
