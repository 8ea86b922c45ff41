import {useForm} from 'react-hook-form';

import AmountField from '../../../components/fields/amount-field';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {walletById} from '../../../domain/wallet-choice';
import {useMoneyHintsQuery} from '../../../store/chat';
import QuestionForm from './question-form';
import type {QuestionProps} from './question-props';
import {useMoneyAnswer} from './use-money-answer';

const AmountQuestion = ({entry}: QuestionProps) => {
  const {t, language} = useFormat();
  const purse = usePurse();
  const answer = useMoneyAnswer(entry);
  const {data: hints} = useMoneyHintsQuery({entry, language});
  const form = useForm<{amountCents: number | null}>({
    defaultValues: {amountCents: null},
  });
  const submit = form.handleSubmit(given => answer({given}));
  return (
    <QuestionForm title={t('chat.ask.amount')} form={form} onAnswer={submit}>
      <AmountField
        required
        hideLabel
        name="amountCents"
        label={t('common.fields.amount')}
        currency={
          entry.currency ??
          walletById(purse, hints?.walletId ?? null)?.currency ??
          null
        }
        onSubmitEditing={() => submit()}
      />
    </QuestionForm>
  );
};

export default AmountQuestion;
