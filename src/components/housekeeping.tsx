import {useFileSweep} from '../store/attachments/use-file-sweep';
import {usePostingDues} from '../store/subscriptions/use-posting-dues';
import {useTimerRecovery} from '../store/timers/use-timer-recovery';

/** What has to happen once the journal is open, whichever screen shows. */
const Housekeeping = () => {
  usePostingDues();
  useTimerRecovery();
  useFileSweep();
  return null;
};

export default Housekeeping;
