import {useWatch} from 'react-hook-form';

import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import {walletsInUse} from '../../domain/wallet-choice';
import ChoiceField from './choice-field';
import type {OptionFieldProps} from './use-option';

type Props = Partial<Omit<OptionFieldProps<string>, 'options'>>;

/** The wallets in use, and an archived one only where the record is already in it. */
const WalletField = ({name = 'walletId', ...field}: Props) => {
  const {t} = useFormat();
  const purse = usePurse();
  const chosen = useWatch({name});
  const wallets = [
    ...walletsInUse(purse),
    ...purse.wallets.filter(({id, archived}) => archived && id === chosen),
  ];
  return (
    <ChoiceField
      required
      label={t('common.fields.wallet')}
      {...field}
      name={name}
      options={wallets.map(wallet => ({
        value: wallet.id,
        label:
          wallet.currency === purse.baseCurrency ||
          wallet.name === wallet.currency
            ? wallet.name
            : `${wallet.name} · ${wallet.currency}`,
      }))}
    />
  );
};

export default WalletField;
