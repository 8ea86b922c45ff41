import {useFormat} from '../../../context/language-provider';
import type {Entry} from '../../../domain/records';
import {type MoneyAnswer, useAnswerMoneyMutation} from '../../../store/chat';

export const useMoneyAnswer = (
  entry: Entry,
): ((answer: Pick<MoneyAnswer, 'given' | 'newWallet'>) => Promise<unknown>) => {
  const {language} = useFormat();
  const [answerMoney] = useAnswerMoneyMutation();
  return answer => answerMoney({...answer, entryId: entry.id, language});
};
