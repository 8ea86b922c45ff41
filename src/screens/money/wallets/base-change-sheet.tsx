import {FormProvider, useForm} from 'react-hook-form';

import ActionButton from '../../../components/action-button';
import RateField from '../../../components/fields/rate-field';
import QuietText from '../../../components/quiet-text';
import Sheet from '../../../components/sheet';
import {useFormat} from '../../../context/language-provider';
import {type Books, walletsFollowBase} from '../../../domain/base-currency';
import type {Rate} from '../../../domain/records';
import {knownRate} from '../../../domain/wallet-choice';
import {useChangeBaseCurrencyMutation} from '../../../store/wallets';

interface Props {
  books: Books;
  currency: string;
  onClose(): void;
}

const BaseChangeSheet = ({books, currency, onClose}: Props) => {
  const {t} = useFormat();
  const together = walletsFollowBase(books);
  const form = useForm<{rate: Rate | null}>({defaultValues: {rate: null}});
  const [changeBase, {isLoading}] = useChangeBaseCurrencyMutation();
  const submit = form.handleSubmit(async ({rate}) => {
    if (!(await changeBase({currency, rate})).error) {
      onClose();
    }
  });
  return (
    <Sheet
      title={t(together ? 'money.base.use' : 'money.base.change', {currency})}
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
      <QuietText variant="bodyLarge">
        {together
          ? t('money.base.together', {currency, count: books.wallets.length})
          : t('money.base.message')}
      </QuietText>
      {!together && knownRate(books, currency) === null && (
        <FormProvider {...form}>
          <RateField
            autoFocus
            name="rate"
            currency={currency}
            base={books.baseCurrency}
            onSubmitEditing={() => submit()}
          />
        </FormProvider>
      )}
    </Sheet>
  );
};

export default BaseChangeSheet;
