import {FormProvider, useForm} from 'react-hook-form';

import ActionButton from '../../../components/action-button';
import RateField from '../../../components/fields/rate-field';
import QuietText from '../../../components/quiet-text';
import Sheet from '../../../components/sheet';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Rate} from '../../../domain/records';
import {knownRate} from '../../../domain/wallet-choice';
import {useChangeBaseCurrencyMutation} from '../../../store/wallets';

interface Props {
  currency: string;
  onClose(): void;
}

const BaseChangeSheet = ({currency, onClose}: Props) => {
  const {t} = useFormat();
  const purse = usePurse();
  const form = useForm<{rate: Rate | null}>({defaultValues: {rate: null}});
  const [changeBase, {isLoading}] = useChangeBaseCurrencyMutation();
  const submit = form.handleSubmit(async ({rate}) => {
    if (!(await changeBase({currency, rate})).error) {
      onClose();
    }
  });
  return (
    <Sheet
      title={t('money.base.change', {currency})}
      onDismiss={onClose}
      actions={
        <>
          <ActionButton label={t('common.cancel')} onPress={onClose} />
          <ActionButton
            mode="tonal"
            label={t('money.base.confirm')}
            disabled={isLoading}
            onPress={() => submit()}
            testID="base-currency-confirm"
          />
        </>
      }>
      <QuietText variant="bodyLarge">{t('money.base.message')}</QuietText>
      {knownRate(purse, currency) === null && (
        <FormProvider {...form}>
          <RateField
            autoFocus
            name="rate"
            currency={currency}
            base={purse.baseCurrency}
            onSubmitEditing={() => submit()}
          />
        </FormProvider>
      )}
    </Sheet>
  );
};

export default BaseChangeSheet;
