import OverflowMenu, {type MenuAction} from '../../components/overflow-menu';
import {useConfirmDelete} from '../../components/use-confirm-delete';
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
  const confirmDelete = useConfirmDelete();
  const [changeTimer] = useChangeTimerMutation();
  const [deleteTimer] = useDeleteTimerMutation();
  const hasTime = state !== 'idle';
  const message = hasTime ? t('timers.timeLost') : '';

  const reset: MenuAction = {
    label: t('timers.reset'),
    icon: 'restore',
    testID: 'timer-reset',
    onPress: async () => {
      const agreed = await ask({
        title: t('timers.resetTitle', {name}),
        message,
        choices: [
          {
            value: true,
            label: t('timers.reset'),
            destructive: true,
            testID: 'timer-reset-confirm',
          },
        ],
      });
      if (agreed) {
        changeTimer({id, action: 'reset'});
      }
    },
  };
  const remove: MenuAction = {
    label: t('common.delete'),
    icon: 'delete-outline',
    testID: 'timer-delete',
    onPress: async () => {
      if (await confirmDelete(t('timers.deleteTitle', {name}), message)) {
        deleteTimer(id);
      }
    },
  };
  return <OverflowMenu actions={hasTime ? [reset, remove] : [remove]} />;
};

export default TimerMenu;
