import {useCalendar} from '../session/use-calendar';
import {usePostDuesMutation} from './subscriptions.api';

export const usePostingDues = (): void => {
  const [postDues] = usePostDuesMutation();
  useCalendar(postDues);
};
