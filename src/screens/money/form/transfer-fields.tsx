import {useWatch} from 'react-hook-form';

import TransferTargetFields from '../../../components/fields/transfer-target-fields';
import {usePurse} from '../../../context/purse';
import {walletById} from '../../../domain/wallet-choice';
import FieldNote from './field-note';
import {useCurrencyGuard} from './use-currency-guard';

const TransferFields = () => {
  const purse = usePurse();
  const from = walletById(purse, useWatch({name: 'walletId'}));
  const to = walletById(purse, useWatch({name: 'toWalletId'}));
  const received = to && to.currency !== from?.currency ? to.currency : null;
  const currencyNote = useCurrencyGuard('toAmountCents', received);
  return (
    <>
      <TransferTargetFields />
      <FieldNote text={currencyNote} />
    </>
  );
};

export default TransferFields;
