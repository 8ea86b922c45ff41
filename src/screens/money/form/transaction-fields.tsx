import {useFormContext, useWatch} from 'react-hook-form';

import ChoiceField from '../../../components/fields/choice-field';
import DayField from '../../../components/fields/day-field';
import TextField from '../../../components/fields/text-field';
import WalletField from '../../../components/fields/wallet-field';
import ToggleRow from '../../../components/toggle-row';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Draft} from '../../../domain/draft';
import {groupFits} from '../../../domain/money-usage';
import {TRANSACTION_TYPES, type TransactionType} from '../../../domain/records';
import {chooseWallet, walletById} from '../../../domain/wallet-choice';
import AttachmentsField from '../attachments/attachments-field';
import BillFields from './bill-fields';
import PurposeFields from './purpose-fields';
import SumField from './sum-field';
import TransferFields from './transfer-fields';

const EDIT = {shouldDirty: true};

/** The Transaction Form. */
const TransactionFields = () => {
  const {t, today} = useFormat();
  const purse = usePurse();
  const {control, getValues, setValue, formState} = useFormContext<Draft>();
  const [type, unpaid, walletId, deadline] = useWatch({
    control,
    name: ['type', 'unpaid', 'walletId', 'deadline'],
  });
  const wallet = walletById(purse, walletId);
  const transfer = type === 'transfer';

  // The draft's own currency is what a bill, or another category's form, reads the amount in.
  const takeCurrencyOf = (id: string | null): void => {
    const currency = walletById(purse, id)?.currency;
    if (currency) {
      setValue('currency', currency);
    }
  };

  const setUnpaid = (owed: boolean): void => {
    const currency = getValues('currency') ?? purse.baseCurrency;
    if (owed) {
      takeCurrencyOf(walletId);
    } else if (wallet?.currency !== currency) {
      setValue('walletId', chooseWallet(purse, null, currency)?.id ?? null);
    }
    if (!owed && formState.defaultValues?.unpaid) {
      setValue('date', today, EDIT);
    }
    setValue('unpaid', owed, EDIT);
  };

  const followType = (chosen: TransactionType): void => {
    if (unpaid && chosen === 'transfer') {
      setUnpaid(false);
    }
    if (
      chosen !== 'transfer' &&
      !groupFits(getValues('categoryName'), chosen)
    ) {
      setValue('categoryName', 'other', EDIT);
      setValue('subcategory', null, EDIT);
    }
  };

  return (
    <>
      <ChoiceField
        name="type"
        label={t('money.form.type')}
        options={TRANSACTION_TYPES.map(value => ({
          value,
          label: t(`common.types.${value}`),
          testID: `type-${value}`,
        }))}
        onChange={followType}
      />
      <SumField
        wallet={unpaid ? null : wallet}
        required={!unpaid || deadline === null}
      />
      {(unpaid || !transfer) && (
        <ToggleRow
          label={t(
            type === 'income' ? 'money.form.awaited' : 'money.form.unpaid',
          )}
          value={unpaid}
          onChange={setUnpaid}
          testID="field-unpaid"
        />
      )}
      {unpaid ? (
        <>
          <BillFields />
          {!transfer && <PurposeFields key={type} />}
        </>
      ) : (
        <>
          <WalletField
            label={t(`common.fields.${transfer ? 'fromWallet' : 'wallet'}`)}
            onChange={takeCurrencyOf}
          />
          {transfer ? <TransferFields /> : <PurposeFields key={type} />}
          <DayField name="date" />
        </>
      )}
      <TextField multiline name="text" label={t('money.form.note')} />
      {!unpaid && <AttachmentsField />}
    </>
  );
};

export default TransactionFields;
