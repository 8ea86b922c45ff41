import {useForm} from 'react-hook-form';

import FormScreen from '../../../components/form-screen';
import {useConfirmDelete} from '../../../components/use-confirm-delete';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Subscription} from '../../../domain/records';
import {
  type SubscriptionValues,
  useDeleteSubscriptionMutation,
  useSaveSubscriptionMutation,
} from '../../../store/subscriptions';
import SubscriptionFields from './subscription-fields';

interface Props {
  /** Null for a new one. */
  subscription: Subscription | null;
}

const SubscriptionEditor = ({subscription}: Props) => {
  const {t, today} = useFormat();
  const {defaultWalletId} = usePurse();
  const confirmDelete = useConfirmDelete();
  const [save] = useSaveSubscriptionMutation();
  const [deleteSubscription] = useDeleteSubscriptionMutation();
  const id = subscription?.id ?? null;
  const form = useForm<SubscriptionValues>({
    defaultValues: subscription ?? {
      name: '',
      walletId: defaultWalletId,
      subcategory: null,
      frequency: 'monthly',
      startDate: today,
      active: true,
    },
  });
  const remove = async (subscriptionId: string): Promise<boolean> =>
    (await confirmDelete(
      t('money.subscriptions.remove'),
      t('money.subscriptions.removeMessage'),
    )) && !(await deleteSubscription(subscriptionId)).error;
  return (
    <FormScreen
      title={t(subscription ? 'editor.editTitle' : 'money.subscriptions.form')}
      form={form}
      onSave={async values => !(await save({id, values})).error}
      onDelete={id ? () => remove(id) : undefined}>
      <SubscriptionFields isNew={id === null} />
    </FormScreen>
  );
};

export default SubscriptionEditor;
