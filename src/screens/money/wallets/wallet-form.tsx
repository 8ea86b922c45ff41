import {skipToken} from '@reduxjs/toolkit/query';
import {useForm} from 'react-hook-form';

import FormScreen from '../../../components/form-screen';
import {useConfirmDelete} from '../../../components/use-confirm-delete';
import {useAsk} from '../../../context/ask';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {baseFollowsWallet} from '../../../domain/base-currency';
import {walletById} from '../../../domain/wallet-choice';
import type {ScreenProps} from '../../../routes';
import {
  useBooksQuery,
  useDeleteWalletMutation,
  useSaveWalletMutation,
  useWalletUsesQuery,
} from '../../../store/wallets';
import WalletFields, {type WalletValues} from './wallet-fields';

type Props = ScreenProps<'WalletForm'>;

const WalletForm = ({route}: Props) => {
  const {t} = useFormat();
  const ask = useAsk();
  const confirmDelete = useConfirmDelete();
  const purse = usePurse();
  const id = route.params?.walletId ?? null;
  const wallet = walletById(purse, id);
  const {data: uses} = useWalletUsesQuery(id ?? skipToken);
  const {data: books} = useBooksQuery();
  const [saveWallet] = useSaveWalletMutation();
  const [deleteWallet] = useDeleteWalletMutation();
  const form = useForm<WalletValues>({
    defaultValues: {
      name: '',
      kind: 'account',
      currency: purse.baseCurrency,
      openingCents: null,
      rateToBase: '1',
      archived: false,
      makeDefault: false,
      ...wallet,
    },
  });
  const used = Boolean(uses?.transactions || uses?.subscriptions);

  const askToPause = (count: number): Promise<true | null> =>
    ask({
      title: t('money.wallets.archive.title'),
      message: t('money.wallets.archive.message', {count}),
      choices: [
        {
          value: true,
          label: t('money.wallets.archive.confirm'),
          testID: 'archive-confirm',
        },
      ],
    });

  const askToRevalue = (): Promise<boolean | null> =>
    ask({
      title: t('money.wallets.revalue.title'),
      message: t('money.wallets.revalue.message'),
      choices: [
        {
          value: true,
          label: t('money.wallets.revalue.yes'),
          testID: 'revalue-past',
        },
        {
          value: false,
          label: t('money.wallets.revalue.no'),
          testID: 'revalue-future',
        },
      ],
    });

  const save = async ({
    makeDefault,
    openingCents,
    rateToBase,
    ...rest
  }: WalletValues): Promise<boolean> => {
    const paused = rest.archived ? uses?.activeSubscriptions : 0;
    if (rateToBase === null || (paused && !(await askToPause(paused)))) {
      return false;
    }
    const rateChanged = uses?.transactions && rateToBase !== wallet?.rateToBase;
    const revalue = rateChanged ? await askToRevalue() : false;
    const values = {...rest, rateToBase, openingCents: openingCents ?? 0};
    return (
      revalue !== null &&
      !(await saveWallet({id, values, makeDefault, revalue})).error
    );
  };

  const remove = async (walletId: string): Promise<boolean> =>
    (await confirmDelete(
      t('money.wallets.remove'),
      t('editor.remove.final'),
    )) && !(await deleteWallet(walletId)).error;

  return (
    <FormScreen
      title={t(id ? 'money.wallets.edit' : 'money.wallets.add')}
      form={form}
      onSave={save}
      onDelete={id && uses && !used ? () => remove(id) : undefined}>
      <WalletFields
        wallet={wallet}
        used={used}
        leadsBase={books !== undefined && baseFollowsWallet(books, id)}
      />
    </FormScreen>
  );
};

export default WalletForm;
