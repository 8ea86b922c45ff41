import {useFormContext, useWatch} from 'react-hook-form';

import AmountField from '../../../components/fields/amount-field';
import ChoiceField from '../../../components/fields/choice-field';
import DayField from '../../../components/fields/day-field';
import TextField from '../../../components/fields/text-field';
import ToggleField from '../../../components/fields/toggle-field';
import WalletField from '../../../components/fields/wallet-field';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {shiftDay} from '../../../domain/calendar';
import {countDuesBefore} from '../../../domain/dues';
import {FREQUENCIES} from '../../../domain/records';
import type {Subcategory} from '../../../domain/money-groups';
import {walletById} from '../../../domain/wallet-choice';
import type {SubscriptionValues} from '../../../store/subscriptions';
import FieldNote from '../form/field-note';
import SubcategoryField from '../form/subcategory-field';
import {useCurrencyGuard} from '../form/use-currency-guard';

interface Props {
  isNew: boolean;
}

const RECURRING: Subcategory[] = [
  'streaming',
  'rent',
  'sport',
  'phone',
  'internet',
  'insurance',
  'electricity',
  'software',
];

const SubscriptionFields = ({isNew}: Props) => {
  const {t, problem, today} = useFormat();
  const purse = usePurse();
  const {control} = useFormContext<SubscriptionValues>();
  const [walletId, frequency, startDate, active] = useWatch({
    control,
    name: ['walletId', 'frequency', 'startDate', 'active'],
  });
  const currency = walletById(purse, walletId)?.currency ?? null;
  const currencyNote = useCurrencyGuard('amountCents', currency);
  const count =
    startDate && active
      ? countDuesBefore({startDate, frequency}, shiftDay(today, 1))
      : 0;
  const catchUp = count > 0 ? t('money.subscriptions.catchUp', {count}) : null;
  return (
    <>
      <TextField required name="name" label={t('common.fields.name')} />
      <AmountField
        required
        name="amountCents"
        label={t('common.fields.amount')}
        currency={currency}
      />
      <FieldNote text={currencyNote} />
      <WalletField
        check={id =>
          active && walletById(purse, id)?.archived
            ? problem({reason: 'walletArchived'})
            : undefined
        }
      />
      <ChoiceField
        name="frequency"
        label={t('money.subscriptions.frequency')}
        options={FREQUENCIES.map(value => ({
          value,
          label: t(`money.subscriptions.frequencies.${value}`),
        }))}
      />
      <DayField name="startDate" label={t('money.subscriptions.start')} />
      <FieldNote text={isNew ? catchUp : t('money.subscriptions.futureOnly')} />
      <SubcategoryField type="expense" group={null} suggested={RECURRING} />
      <ToggleField name="active" label={t('money.subscriptions.active')} />
    </>
  );
};

export default SubscriptionFields;
