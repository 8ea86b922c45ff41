import {useFormat} from '../../context/language-provider';
import {useNoteSummaryQuery} from '../../store/lists';
import type {CategoryView, Tile} from '../categories/category-view';
import {dueLine} from '../categories/due-line';
import {useMonthView} from '../categories/use-month-view';
import NoteFields from './note-fields';
import NoteList from './note-list';

const useTile = (): Tile | undefined => {
  const format = useFormat();
  const {data} = useNoteSummaryQuery(useMonthView());
  return (
    data && {
      count: data.count,
      line: data.next
        ? dueLine(data.next, format)
        : format.t('lists.note.none'),
    }
  );
};

const note: CategoryView = {
  List: NoteList,
  Fields: NoteFields,
  shows: ['deadline'],
  useTile,
};

export default note;
