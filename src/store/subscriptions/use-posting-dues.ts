import {useCalendar} from '../session/use-calendar';

const nothingYet = (): void => {};

export const usePostingDues = (): void => useCalendar(nothingYet);
