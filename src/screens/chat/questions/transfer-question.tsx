import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import ActionButton from '../../../components/action-button';
import TransferTargetFields from '../../../components/fields/transfer-target-fields';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {knownRate, walletsInUse} from '../../../domain/wallet-choice';
import {useMoneyHintsQuery} from '../../../store/chat';
import PaidFromFields, {amountIn} from './paid-from-fields';
import QuestionForm from './question-form';
import type {QuestionProps} from './question-props';
import {useMoneyAnswer} from './use-money-answer';

const TransferQuestion = ({entry}: QuestionProps) => {
  const {t, language} = useFormat();
  const purse = usePurse();
  const navigation = useNavigation();
  const answer = useMoneyAnswer(entry);
  const [choosing, setChoosing] = useState(false);
  const {data: hints} = useMoneyHintsQuery({entry, language});
  const {walletId = null, toWalletId = null, kinds = []} = hints ?? {};
  const form = useForm({
    values: {
      walletId,
      toWalletId,
      amountCents: amountIn(purse, walletId, entry),
      toAmountCents: null,
    },
  });

  const inUse = walletsInUse(purse);
  const kind = kinds.find(
    named => !inUse.some(wallet => wallet.kind === named),
  );
  const currency = entry.currency ?? inUse[0]?.currency ?? purse.baseCurrency;
  const rateToBase = knownRate(purse, currency);
  const name = kind && t(`common.walletKinds.${kind}`);
  const create =
    name && rateToBase
      ? {
          label: t('chat.ask.createKind', {name}),
          onPress: () =>
            answer({newWallet: {name, kind, currency, rateToBase}}),
        }
      : {
          label: t('chat.ask.newWallet'),
          onPress: () => navigation.navigate('WalletForm'),
        };

  const lacksWallet =
    inUse.length < 2 || (Boolean(name && rateToBase) && !choosing);
  return lacksWallet ? (
    <QuestionForm
      title={name ? t('chat.ask.noKind', {name}) : t('chat.ask.secondWallet')}
      form={form}
      onAnswer={create.onPress}
      confirmLabel={create.label}
      otherwise={
        inUse.length > 1 && (
          <ActionButton
            label={t('chat.ask.useWallet')}
            onPress={() => setChoosing(true)}
            testID="question-otherwise"
          />
        )
      }
    />
  ) : (
    <QuestionForm
      title={t('chat.ask.transfer')}
      form={form}
      onAnswer={form.handleSubmit(given => answer({given}))}
      otherwise={<ActionButton {...create} testID="question-otherwise" />}>
      <PaidFromFields entry={entry} label={t('common.fields.fromWallet')} />
      <TransferTargetFields />
    </QuestionForm>
  );
};

export default TransferQuestion;
