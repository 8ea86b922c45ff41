import {useFormat} from '../../context/language-provider';
import type {Entry} from '../../domain/records';
import type {MonthView} from '../../store/lists';
import type {CategoryView} from './category-view';
import {dueLine} from './due-line';
import {useMonthView} from './use-month-view';

/** The hook of a tile whose line is what falls due next. */
export const dueTile = (
  useSummary: (view: MonthView) => {data?: {count: number; next: Entry | null}},
  nothingDue: 'lists.note.none' | 'lists.goals.empty',
): CategoryView['useTile'] =>
  function useTile() {
    const format = useFormat();
    const {data} = useSummary(useMonthView());
    return (
      data && {
        count: data.count,
        line: data.next ? dueLine(data.next, format) : format.t(nothingDue),
      }
    );
  };
