import {useForm} from 'react-hook-form';

import ActionButton from '../../../components/action-button';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Entry} from '../../../domain/records';
import {chooseWallet} from '../../../domain/wallet-choice';
import PaidFromFields, {amountIn} from './paid-from-fields';
import QuestionForm from './question-form';
import {useMoneyAnswer} from './use-money-answer';

interface Props {
  entry: Entry;
  currency: string;
  onOtherwise?(): void;
}

const ExistingWalletAnswer = ({entry, currency, onOtherwise}: Props) => {
  const {t} = useFormat();
  const purse = usePurse();
  const answer = useMoneyAnswer(entry);
  const walletId =
    chooseWallet(purse, null, currency)?.id ?? purse.defaultWalletId;
  const form = useForm({
    defaultValues: {walletId, amountCents: amountIn(purse, walletId, entry)},
  });
  return (
    <QuestionForm
      title={t('chat.ask.whichWallet', {currency})}
      form={form}
      onAnswer={form.handleSubmit(given => answer({given}))}
      otherwise={
        onOtherwise && (
          <ActionButton
            label={t('chat.ask.createWallet', {currency})}
            onPress={onOtherwise}
          />
        )
      }>
      <PaidFromFields entry={entry} label={t('common.fields.wallet')} />
    </QuestionForm>
  );
};

export default ExistingWalletAnswer;
