import {useFormat} from '../../context/language-provider';
import {monthOf} from '../../domain/calendar';
import {formatTotalTime} from '../../domain/total-time';
import {useWorkTotalsQuery} from '../../store/work';
import type {Tile} from '../categories/category-view';

export const useWorkTile = (): Tile | undefined => {
  const {t, today, dayInSentence} = useFormat();
  const {data} = useWorkTotalsQuery({month: monthOf(today), today});
  if (!data) {
    return undefined;
  }
  const {open, done, overdue, nextDeadline, durationSec} = data;
  const line =
    (overdue && t('work.tile.overdue', {count: overdue})) ||
    (nextDeadline && t('work.tile.next', {day: dayInSentence(nextDeadline)})) ||
    (durationSec &&
      t('work.tile.hours', {time: formatTotalTime(durationSec)})) ||
    (open ? t('work.tile.open', {count: open}) : t('work.tile.clear'));
  return {count: open + done, line};
};
