import {useNavigation} from '@react-navigation/native';

import ActionButton from '../../../components/action-button';
import FilledCard from '../../../components/filled-card';
import Heading from '../../../components/heading';
import ListRow from '../../../components/list-row';
import QuietText from '../../../components/quiet-text';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {walletById} from '../../../domain/wallet-choice';
import type {JobRow} from '../../../store/work';
import {useJournalTheme} from '../../../themes/theme';

type Props = JobRow;

const JobPayments = ({job, payments}: Props) => {
  const {t, day, signed} = useFormat();
  const {colors} = useJournalTheme();
  const purse = usePurse();
  const navigation = useNavigation();
  return (
    <>
      <Heading title={t('work.job.payments')} />
      {payments.length === 0 ? (
        <QuietText>{t('work.job.noPayments')}</QuietText>
      ) : (
        <FilledCard flush>
          {payments.map(({id: transactionId, date, amountCents, walletId}) => {
            const wallet = walletById(purse, walletId);
            const currency = wallet?.currency ?? job.currency;
            return (
              <ListRow
                key={transactionId}
                title={day(date)}
                description={wallet?.name}
                figure={signed(amountCents, currency, 'income')}
                figureColor={colors.income}
                onPress={() =>
                  navigation.navigate('Editor', {ref: {transactionId}})
                }
                testID="payment-row"
              />
            );
          })}
        </FilledCard>
      )}
      <ActionButton
        mode="tonal"
        icon="cash-plus"
        label={t('work.payment.record')}
        onPress={() => navigation.navigate('JobPayment', {jobId: job.id})}
        testID="record-payment"
      />
    </>
  );
};

export default JobPayments;
