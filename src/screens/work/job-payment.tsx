import LoadState from '../../components/load-state';
import Screen from '../../components/screen';
import {useFormat} from '../../context/language-provider';
import type {ScreenProps} from '../../routes';
import {useJobActivityQuery} from '../../store/work';
import PaymentForm from './job/payment-form';

type Props = ScreenProps<'JobPayment'>;

const JobPayment = ({route}: Props) => {
  const {t} = useFormat();
  const query = useJobActivityQuery(route.params.jobId);
  return query.data ? (
    <PaymentForm {...query.data} />
  ) : (
    <Screen title={t('work.payment.title')}>
      <LoadState query={query} />
    </Screen>
  );
};

export default JobPayment;
