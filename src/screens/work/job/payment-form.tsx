import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import AmountField from '../../../components/fields/amount-field';
import DayField from '../../../components/fields/day-field';
import WalletField from '../../../components/fields/wallet-field';
import FilledCard from '../../../components/filled-card';
import FormScreen from '../../../components/form-screen';
import Pill from '../../../components/pill';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {jobBalance} from '../../../domain/jobs';
import {chooseWallet, walletById} from '../../../domain/wallet-choice';
import {
  type JobRow,
  type Payment,
  useRecordPaymentMutation,
} from '../../../store/work';
import {layout} from '../../../styles';
import PaidFigures from './paid-figures';

type Props = JobRow;

const PaymentForm = ({job, payments}: Props) => {
  const {t, today, money} = useFormat();
  const purse = usePurse();
  const [recordPayment] = useRecordPaymentMutation();
  const form = useForm<Payment>({
    defaultValues: {
      jobId: job.id,
      amountCents: null,
      walletId:
        chooseWallet(purse, null, job.currency)?.id ?? purse.defaultWalletId,
      date: today,
    },
  });
  const walletId = useWatch({control: form.control, name: 'walletId'});
  const currency = walletById(purse, walletId)?.currency ?? null;
  const balance = jobBalance(job, payments, purse);
  const {outstanding} = balance;

  return (
    <FormScreen
      title={t('work.payment.title')}
      form={form}
      onSave={async payment => !(await recordPayment(payment)).error}>
      <FilledCard>
        <Text variant="titleMedium">
          {[job.title, job.client].filter(Boolean).join(' · ')}
        </Text>
        <PaidFigures balance={balance} currency={job.currency} />
      </FilledCard>
      <View style={layout.tight}>
        <AmountField
          required
          autoFocus
          name="amountCents"
          label={t('common.fields.amount')}
          currency={currency}
        />
        {outstanding > 0n && currency === job.currency && (
          <View style={layout.wrap}>
            <Pill
              label={t('work.payment.all', {
                amount: money(outstanding, currency),
              })}
              onPress={() =>
                form.setValue('amountCents', Number(outstanding), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
              testID="pay-all"
            />
          </View>
        )}
      </View>
      <WalletField />
      <DayField name="date" />
    </FormScreen>
  );
};

export default PaymentForm;
