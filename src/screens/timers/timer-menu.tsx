import OverflowMenu, {type MenuAction} from '../../components/overflow-menu';
import {useAsk} from '../../context/ask';
import {useFormat} from '../../context/language-provider';
import type {Timer} from '../../domain/records';
import {
  useChangeTimerMutation,
  useDeleteTimerMutation,
} from '../../store/timers';

interface Props {
  timer: Timer;
}

const TimerMenu = ({timer: {id, name, state}}: Props) => {
  const {t} = useFormat();
  const ask = useAsk();
  const [changeTimer] = useChangeTimerMutation();
  const [deleteTimer] = useDeleteTimerMutation();
  const hasTime = state !== 'idle';

  const asking = (
    action: 'reset' | 'delete',
    label: string,
    icon: string,
    act: () => void,
  ): MenuAction => ({
    label,
    icon,
    testID: `timer-${action}`,
    onPress: async () => {
      const agreed = await ask({
        title: t(`timers.${action}Title`, {name}),
        message: hasTime ? t('timers.timeLost') : undefined,
        choices: [
          {value: true, label, destructive: true, testID: 'timer-confirm'},
        ],
      });
      if (agreed) {
        act();
      }
    },
  });
  const reset = asking('reset', t('timers.reset'), 'restore', () =>
    changeTimer({id, action: 'reset'}),
  );
  const remove = asking('delete', t('common.delete'), 'delete-outline', () =>
    deleteTimer(id),
  );
  return <OverflowMenu actions={hasTime ? [reset, remove] : [remove]} />;
};

export default TimerMenu;
