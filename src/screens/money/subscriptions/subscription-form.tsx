import LoadState from '../../../components/load-state';
import Screen from '../../../components/screen';
import {useFormat} from '../../../context/language-provider';
import type {ScreenProps} from '../../../routes';
import {useSubscriptionQuery} from '../../../store/subscriptions';
import SubscriptionEditor from './subscription-editor';

type Props = ScreenProps<'SubscriptionForm'>;

const SubscriptionForm = ({route}: Props) => {
  const {t} = useFormat();
  const query = useSubscriptionQuery(route.params?.subscriptionId ?? null);
  return query.data === undefined ? (
    <Screen title={t('money.subscriptions.form')}>
      <LoadState query={query} />
    </Screen>
  ) : (
    <SubscriptionEditor subscription={query.data} />
  );
};

export default SubscriptionForm;
