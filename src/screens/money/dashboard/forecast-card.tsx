import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';

import ActionButton from '../../../components/action-button';
import FilledCard from '../../../components/filled-card';
import Heading from '../../../components/heading';
import ListRow from '../../../components/list-row';
import QuietText from '../../../components/quiet-text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {formatDate, lastDayOf, monthOf} from '../../../domain/calendar';
import type {Forecast} from '../../../store/money';
import BillRow from '../bill-row';
import HeadlineCard from '../headline-card';
import {useOpenList} from './use-open-list';

interface Props {
  forecast: Forecast;
}

const ForecastCard = ({forecast}: Props) => {
  const {t, day, money, signed, language, today} = useFormat();
  const {baseCurrency} = usePurse();
  const navigation = useNavigation();
  const open = useOpenList(monthOf(today));
  const {remainder, dues, bills, billCount} = forecast;
  const lastDay = lastDayOf(monthOf(today));
  return (
    <FilledCard flush style={styles.card}>
      <HeadlineCard
        small
        label={t('money.forecast.remainder', {
          day: formatDate(lastDay, 'dayAndMonth', language),
        })}
        figure={money(remainder, baseCurrency)}
        onPress={() => open()}
        testID="month-forecast"
      />
      <Divider />
      <View style={styles.heading}>
        {dues.length > 0 ? (
          <Heading title={t('money.forecast.dues')} />
        ) : (
          <QuietText style={styles.note}>
            {t('money.forecast.noDues')}
          </QuietText>
        )}
      </View>
      {dues.map(({subscription: {id, name, amountCents}, ...due}) => (
        <ListRow
          key={id + due.day}
          icon="autorenew"
          title={name}
          description={
            due.currency === baseCurrency
              ? day(due.day)
              : `${day(due.day)} · ${money(amountCents, due.currency)}`
          }
          figure={signed(due.baseCents, baseCurrency, 'expense')}
          onPress={() =>
            navigation.navigate('SubscriptionForm', {subscriptionId: id})
          }
          testID="forecast-due"
        />
      ))}
      {bills.length > 0 && (
        <View style={styles.heading}>
          <Heading title={t('money.forecast.bills')} />
          <QuietText variant="bodySmall" style={styles.apart}>
            {t('money.forecast.billsApart')}
          </QuietText>
        </View>
      )}
      {bills.map(bill => (
        <BillRow key={bill.id} bill={bill} testID="forecast-bill" />
      ))}
      {billCount > bills.length && (
        <ActionButton
          label={t('money.forecast.allBills', {total: billCount})}
          onPress={() => open()}
        />
      )}
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  card: {paddingBottom: 8},
  heading: {paddingHorizontal: 12, paddingTop: 4},
  apart: {paddingHorizontal: 4},
  note: {paddingHorizontal: 4, paddingVertical: 8},
});

export default memo(ForecastCard);
