import {ScrollView} from 'react-native';

import FilledCard from '../../../components/filled-card';
import IconAction from '../../../components/icon-action';
import ListRow from '../../../components/list-row';
import LoadState from '../../../components/load-state';
import Screen from '../../../components/screen';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Wallet} from '../../../domain/records';
import type {ScreenProps} from '../../../routes';
import {useHoldingsQuery} from '../../../store/wallets';
import {layout} from '../../../styles';
import HeadlineCard from '../headline-card';
import {KIND_ICONS} from './kind-icons';

type Props = ScreenProps<'Wallets'>;

const Wallets = ({navigation}: Props) => {
  const {t, money} = useFormat();
  const {baseCurrency, defaultWalletId} = usePurse();
  const query = useHoldingsQuery();
  const describe = ({id, kind, currency, archived}: Wallet): string =>
    [
      t(`common.walletKinds.${kind}`),
      currency,
      id === defaultWalletId && t('money.wallets.default'),
      archived && t('money.wallets.archived'),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Screen
      title={t('money.wallets.title')}
      actions={
        <IconAction
          icon="plus"
          label={t('money.wallets.add')}
          onPress={() => navigation.navigate('WalletForm')}
          testID="wallet-add"
        />
      }>
      {query.data ? (
        <ScrollView contentContainerStyle={layout.page}>
          <HeadlineCard
            label={t('money.wallets.netWorth')}
            figure={money(query.data.netWorth, baseCurrency)}
            testID="net-worth"
          />
          <FilledCard flush>
            {query.data.rows.map(({wallet, balance}) => (
              <ListRow
                key={wallet.id}
                icon={
                  wallet.archived ? 'archive-outline' : KIND_ICONS[wallet.kind]
                }
                title={wallet.name}
                description={describe(wallet)}
                figure={money(balance, wallet.currency)}
                onPress={() =>
                  navigation.navigate('WalletForm', {walletId: wallet.id})
                }
                testID="wallet-row"
              />
            ))}
          </FilledCard>
        </ScrollView>
      ) : (
        <LoadState query={query} />
      )}
    </Screen>
  );
};

export default Wallets;
