import {useWatch} from 'react-hook-form';

import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import {walletById} from '../../domain/wallet-choice';
import AmountField from './amount-field';
import WalletField from './wallet-field';

/** Where a transfer goes and, if the currencies differ, what arrived. */
const TransferTargetFields = () => {
  const {t, problem} = useFormat();
  const purse = usePurse();
  const from = walletById(purse, useWatch({name: 'walletId'}));
  const to = walletById(purse, useWatch({name: 'toWalletId'}));
  return (
    <>
      <WalletField
        name="toWalletId"
        label={t('common.fields.toWallet')}
        check={id =>
          id === from?.id ? problem({reason: 'sameWallet'}) : undefined
        }
      />
      {from && to && from.currency !== to.currency && (
        <AmountField
          required
          name="toAmountCents"
          label={t('common.fields.received')}
          currency={to.currency}
        />
      )}
    </>
  );
};

export default TransferTargetFields;
