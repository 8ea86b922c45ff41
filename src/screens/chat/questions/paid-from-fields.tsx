import {useFormContext, useWatch} from 'react-hook-form';

import AmountField from '../../../components/fields/amount-field';
import WalletField from '../../../components/fields/wallet-field';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Entry} from '../../../domain/records';
import {type Purse, walletById} from '../../../domain/wallet-choice';

interface Props {
  entry: Entry;
  label: string;
}

/** The sentence's figure, unless it named a currency that the wallet does not hold. */
export const amountIn = (
  purse: Purse,
  walletId: string | null,
  {currency, amountCents}: Entry,
): number | null =>
  currency === null || walletById(purse, walletId)?.currency === currency
    ? amountCents
    : null;

const PaidFromFields = ({entry, label}: Props) => {
  const {t} = useFormat();
  const purse = usePurse();
  const {setValue} = useFormContext();
  const wallet = walletById(purse, useWatch({name: 'walletId'}));
  return (
    <>
      <WalletField
        label={label}
        onChange={id => setValue('amountCents', amountIn(purse, id, entry))}
      />
      {wallet && amountIn(purse, wallet.id, entry) === null && (
        <AmountField
          required
          name="amountCents"
          label={t('common.fields.amount')}
          currency={wallet.currency}
        />
      )}
    </>
  );
};

export default PaidFromFields;
