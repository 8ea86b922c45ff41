import ListRow from '../../components/list-row';
import {useAsk} from '../../context/ask';
import {useFormat} from '../../context/language-provider';
import {useResetLearningMutation} from '../../store/learning';

const ResetLearningRow = () => {
  const {t} = useFormat();
  const ask = useAsk();
  const [resetLearning, {isSuccess}] = useResetLearningMutation();

  const reset = async (): Promise<void> => {
    const agreed = await ask({
      title: t('settings.learning.title'),
      message: t('settings.learning.message'),
      choices: [
        {
          value: true,
          label: t('settings.learning.confirm'),
          destructive: true,
          testID: 'reset-learning-confirm',
        },
      ],
    });
    if (agreed) {
      await resetLearning();
    }
  };

  return (
    <ListRow
      icon={isSuccess ? 'check' : 'restore'}
      title={t('settings.learning.reset')}
      description={t(`settings.learning.${isSuccess ? 'done' : 'hint'}`)}
      onPress={reset}
      testID="reset-learning"
    />
  );
};

export default ResetLearningRow;
