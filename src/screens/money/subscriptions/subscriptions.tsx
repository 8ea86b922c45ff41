import {ScrollView} from 'react-native';

import ActionButton from '../../../components/action-button';
import EmptyState from '../../../components/empty-state';
import FilledCard from '../../../components/filled-card';
import IconAction from '../../../components/icon-action';
import ListRow from '../../../components/list-row';
import LoadState from '../../../components/load-state';
import Screen from '../../../components/screen';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {ScreenProps} from '../../../routes';
import {useSubscriptionsQuery} from '../../../store/subscriptions';
import {layout} from '../../../styles';
import HeadlineCard from '../headline-card';

type Props = ScreenProps<'Subscriptions'>;

const Subscriptions = ({navigation}: Props) => {
  const {t, dayInSentence, money} = useFormat();
  const {baseCurrency} = usePurse();
  const query = useSubscriptionsQuery();
  const add = {
    label: t('money.subscriptions.add'),
    onPress: () => navigation.navigate('SubscriptionForm'),
  };
  const rows = query.data?.rows.map(({subscription, wallet, yearly}) => {
    const {id, name, amountCents, frequency, nextDue, active} = subscription;
    const cost = t('money.subscriptions.yearly', {
      amount: money(yearly, wallet.currency),
    });
    const next = active
      ? t('money.subscriptions.next', {day: dayInSentence(nextDue)})
      : t('money.subscriptions.paused');
    return (
      <ListRow
        key={id}
        icon={active ? 'autorenew' : 'pause'}
        title={name}
        description={`${t(
          `money.subscriptions.frequencies.${frequency}`,
        )} · ${cost}\n${next}`}
        figure={money(amountCents, wallet.currency)}
        onPress={() =>
          navigation.navigate('SubscriptionForm', {subscriptionId: id})
        }
        testID="subscription-row"
      />
    );
  });
  return (
    <Screen
      title={t('money.subscriptions.title')}
      actions={<IconAction {...add} icon="plus" testID="subscription-add" />}>
      {query.data ? (
        <ScrollView contentContainerStyle={layout.page}>
          <HeadlineCard
            label={t('money.subscriptions.yearlyTotal')}
            figure={money(query.data.yearlyTotal, baseCurrency)}
            testID="yearly-total"
          />
          {rows?.length ? (
            <FilledCard flush>{rows}</FilledCard>
          ) : (
            <EmptyState
              icon="calendar-sync-outline"
              title={t('money.subscriptions.none')}
              hint={t('money.subscriptions.noneHint')}>
              <ActionButton {...add} mode="contained" />
            </EmptyState>
          )}
        </ScrollView>
      ) : (
        <LoadState query={query} />
      )}
    </Screen>
  );
};

export default Subscriptions;
