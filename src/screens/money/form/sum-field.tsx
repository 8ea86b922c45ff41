import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';

import AmountField from '../../../components/fields/amount-field';
import IconAction from '../../../components/icon-action';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Draft} from '../../../domain/draft';
import {toBase} from '../../../domain/money';
import type {Wallet} from '../../../domain/records';
import CalculatorSheet from './calculator-sheet';
import FieldNote from './field-note';
import {useCurrencyGuard} from './use-currency-guard';

interface Props {
  /** Null for a bill, and until one is chosen. */
  wallet: Wallet | null;
  required: boolean;
}

/** The amount, with its calculator. */
const SumField = ({wallet, required}: Props) => {
  const {t, money} = useFormat();
  const {baseCurrency} = usePurse();
  const {control, setValue} = useFormContext<Draft>();
  const [cents, named] = useWatch({control, name: ['amountCents', 'currency']});
  const [calculating, setCalculating] = useState(false);
  const [blank] = useState(cents === null && required);
  const currency = wallet?.currency ?? named ?? baseCurrency;
  const currencyNote = useCurrencyGuard('amountCents', currency);
  const inBase =
    wallet && cents && currency !== baseCurrency
      ? t('money.form.inBase', {
          amount: money(toBase(cents, wallet.rateToBase), baseCurrency),
        })
      : null;
  return (
    <>
      <AmountField
        name="amountCents"
        label={t('common.fields.amount')}
        currency={currency}
        required={required}
        autoFocus={blank}
        trailing={
          <IconAction
            icon="calculator-variant-outline"
            label={t('money.calculator.title')}
            onPress={() => {
              // A dialog makes room only for a keyboard that opens after it.
              Keyboard.dismiss();
              setCalculating(true);
            }}
            testID="open-calculator"
          />
        }
      />
      <FieldNote text={currencyNote ?? inBase} />
      {calculating && (
        <CalculatorSheet
          cents={cents}
          currency={currency}
          onClose={() => setCalculating(false)}
          onInsert={total => {
            setCalculating(false);
            setValue('amountCents', total, {
              shouldDirty: true,
              shouldValidate: true,
            });
          }}
        />
      )}
    </>
  );
};

export default SumField;
