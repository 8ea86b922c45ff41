import {useNoteSummaryQuery} from '../../store/lists';
import type {CategoryView} from '../categories/category-view';
import {dueTile} from '../categories/due-tile';
import NoteFields from './note-fields';
import NoteList from './note-list';

const note: CategoryView = {
  List: NoteList,
  Fields: NoteFields,
  shows: ['deadline'],
  useTile: dueTile(useNoteSummaryQuery, 'lists.note.none'),
};

export default note;
