import {useNavigation} from '@react-navigation/native';

import IconAction from '../../../components/icon-action';
import Screen from '../../../components/screen';
import {useFormat} from '../../../context/language-provider';
import MonthView from './month-view';

const Dashboard = () => {
  const {t} = useFormat();
  const navigation = useNavigation();
  return (
    <Screen
      tab
      title={t('common.tabs.Money')}
      actions={
        <>
          <IconAction
            icon="magnify"
            label={t('common.search')}
            onPress={() => navigation.navigate('MoneySearch')}
            testID="open-search"
          />
          <IconAction
            icon="wallet-bifold-outline"
            label={t('money.wallets.title')}
            onPress={() => navigation.navigate('Wallets')}
            testID="open-wallets"
          />
          <IconAction
            icon="calendar-sync-outline"
            label={t('money.subscriptions.title')}
            onPress={() => navigation.navigate('Subscriptions')}
            testID="open-subscriptions"
          />
          <IconAction
            icon="plus"
            label={t('money.add')}
            onPress={() =>
              navigation.navigate('Editor', {blank: {category: 'money'}})
            }
            testID="money-add"
          />
        </>
      }>
      <MonthView />
    </Screen>
  );
};

export default Dashboard;
