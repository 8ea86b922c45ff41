import {useFormat} from '../context/language-provider';
import {useAnswerMoneyMutation} from '../store/chat';
import {useJournalTheme} from '../themes/theme';
import Pill from './pill';

interface Props {
  entryId: string;
  /** When the payment cannot be booked yet, and its bubble now asks why. */
  onQuestion?(): void;
}

/** Turns a bill into its transaction. */
const PayButton = ({entryId, onQuestion}: Props) => {
  const {t, language} = useFormat();
  const {colors} = useJournalTheme();
  const [answer] = useAnswerMoneyMutation();
  const pay = async (): Promise<void> => {
    const {data} = await answer({entryId, language});
    if (data?.question) {
      onQuestion?.();
    }
  };
  return (
    <Pill
      label={t('chat.paid')}
      accent={{ink: colors.onPrimary, tint: colors.primary}}
      onPress={pay}
      testID="bill-paid"
    />
  );
};

export default PayButton;
