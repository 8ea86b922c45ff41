import {useFormContext, useWatch} from 'react-hook-form';

import AmountField from '../../../components/fields/amount-field';
import ChoiceField from '../../../components/fields/choice-field';
import RateField from '../../../components/fields/rate-field';
import SelectField from '../../../components/fields/select-field';
import TextField from '../../../components/fields/text-field';
import ToggleField from '../../../components/fields/toggle-field';
import QuietText from '../../../components/quiet-text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {type Rate, type Wallet, WALLET_KINDS} from '../../../domain/records';
import {fold} from '../../../domain/text';
import {knownRate} from '../../../domain/wallet-choice';
import {currencyOptions} from '../currency-options';
import {KIND_ICONS} from './kind-icons';

export interface WalletValues
  extends Omit<Wallet, 'id' | 'openingCents' | 'rateToBase'> {
  openingCents: number | null;
  rateToBase: Rate | null;
  makeDefault: boolean;
}

interface Props {
  /** Null for a new one. */
  wallet: Wallet | null;
  used: boolean;
}

const WalletFields = ({wallet, used}: Props) => {
  const {t, problem} = useFormat();
  const purse = usePurse();
  const {control, setValue} = useFormContext<WalletValues>();
  const [currency, archived] = useWatch({
    control,
    name: ['currency', 'archived'],
  });
  // The chat finds a wallet by its name.
  const isTaken = (name: string): boolean =>
    name !== wallet?.name &&
    purse.wallets.some(
      it => it.id !== wallet?.id && fold(it.name) === fold(name.trim()),
    );
  return (
    <>
      <TextField
        required
        name="name"
        label={t('common.fields.name')}
        check={name =>
          isTaken(name) ? problem({reason: 'nameTaken'}) : undefined
        }
      />
      <ChoiceField
        name="kind"
        label={t('money.wallets.kind')}
        options={WALLET_KINDS.map(value => ({
          value,
          label: t(`common.walletKinds.${value}`),
          icon: KIND_ICONS[value],
        }))}
      />
      {used ? (
        <QuietText>{t('money.wallets.currencyKept', {currency})}</QuietText>
      ) : (
        <SelectField
          name="currency"
          label={t('common.fields.currency')}
          options={currencyOptions(purse)}
          onChange={code => setValue('rateToBase', knownRate(purse, code))}
        />
      )}
      {currency !== purse.baseCurrency && (
        <RateField
          key={currency}
          name="rateToBase"
          currency={currency}
          base={purse.baseCurrency}
        />
      )}
      <AmountField
        name="openingCents"
        label={t('money.wallets.opening')}
        currency={currency}
        range="any"
        placeholder="0"
      />
      {wallet?.id !== purse.defaultWalletId && !archived && (
        <ToggleField
          name="makeDefault"
          label={t('money.wallets.makeDefault')}
        />
      )}
      {wallet && (
        <ToggleField name="archived" label={t('money.wallets.archived')} />
      )}
    </>
  );
};

export default WalletFields;
