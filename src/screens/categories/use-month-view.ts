import {useFormat} from '../../context/language-provider';
import {type Month, monthOf} from '../../domain/calendar';
import type {MonthView} from '../../store/lists';

/** A tile and its list ask for the same summary this way, so the list opens with it at hand. */
export const useMonthView = (month?: Month): MonthView => {
  const {today} = useFormat();
  return {month: month ?? monthOf(today), today};
};
