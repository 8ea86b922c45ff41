import {useFormContext, useWatch} from 'react-hook-form';

import AmountField from '../../../components/fields/amount-field';
import ChoiceField from '../../../components/fields/choice-field';
import CurrencyField from '../../../components/fields/currency-field';
import RateField from '../../../components/fields/rate-field';
import TextField from '../../../components/fields/text-field';
import ToggleField from '../../../components/fields/toggle-field';
import QuietText from '../../../components/quiet-text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {type Rate, type Wallet, WALLET_KINDS} from '../../../domain/records';
import {fold} from '../../../domain/text';
import {knownRate} from '../../../domain/wallet-choice';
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
  /** Whether its currency becomes the base. */
  leadsBase: boolean;
}

const WalletFields = ({wallet, used, leadsBase}: Props) => {
  const {t, problem} = useFormat();
  const purse = usePurse();
  const {control, setValue} = useFormContext<WalletValues>();
  const [currency, archived] = useWatch({
    control,
    name: ['currency', 'archived'],
  });
  const foreign = currency !== purse.baseCurrency;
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
        <CurrencyField
          onChange={code =>
            setValue('rateToBase', leadsBase ? '1' : knownRate(purse, code))
          }
        />
      )}
      {foreign && leadsBase && (
        <QuietText>{t('money.base.follows', {currency})}</QuietText>
      )}
      {foreign && !leadsBase && (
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
