import {useForm} from 'react-hook-form';

import ActionButton from '../../../components/action-button';
import RateField from '../../../components/fields/rate-field';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {Entry, Rate} from '../../../domain/records';
import {knownRate} from '../../../domain/wallet-choice';
import QuestionForm from './question-form';
import {useMoneyAnswer} from './use-money-answer';

interface Props {
  entry: Entry;
  currency: string;
  onOtherwise(): void;
}

const NewWalletAnswer = ({entry, currency, onOtherwise}: Props) => {
  const {t} = useFormat();
  const purse = usePurse();
  const answer = useMoneyAnswer(entry);
  const form = useForm<{rateToBase: Rate}>({
    defaultValues: {rateToBase: knownRate(purse, currency) ?? undefined},
  });
  const submit = form.handleSubmit(({rateToBase}) =>
    answer({
      newWallet: {name: currency, kind: 'account', currency, rateToBase},
    }),
  );
  return (
    <QuestionForm
      title={t('chat.ask.wallet', {currency})}
      form={form}
      onAnswer={submit}
      confirmLabel={t('chat.ask.createWallet', {currency})}
      otherwise={
        <ActionButton
          label={t('chat.ask.useWallet')}
          onPress={onOtherwise}
          testID="question-otherwise"
        />
      }>
      {currency !== purse.baseCurrency && (
        <RateField
          name="rateToBase"
          currency={currency}
          base={purse.baseCurrency}
          onSubmitEditing={() => submit()}
        />
      )}
    </QuestionForm>
  );
};

export default NewWalletAnswer;
