import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';

import ActionButton from '../../../components/action-button';
import TransferTargetFields from '../../../components/fields/transfer-target-fields';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {walletById, walletsInUse} from '../../../domain/wallet-choice';
import FieldNote from './field-note';
import {useCurrencyGuard} from './use-currency-guard';

const TransferFields = () => {
  const {t} = useFormat();
  const navigation = useNavigation();
  const purse = usePurse();
  const from = walletById(purse, useWatch({name: 'walletId'}));
  const to = walletById(purse, useWatch({name: 'toWalletId'}));
  const received = to && to.currency !== from?.currency ? to.currency : null;
  const currencyNote = useCurrencyGuard('toAmountCents', received);
  return (
    <>
      <TransferTargetFields />
      <FieldNote text={currencyNote} />
      {walletsInUse(purse).length < 2 && (
        <ActionButton
          mode="tonal"
          icon="plus"
          label={t('money.wallets.add')}
          onPress={() => navigation.navigate('WalletForm')}
          testID="wallet-add"
        />
      )}
    </>
  );
};

export default TransferFields;
