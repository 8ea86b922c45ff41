import type {CategoryView} from '../categories/category-view';

const note: CategoryView = {
  List: () => null,
  Fields: () => null,
  shows: [],
  useTile: () => undefined,
};

export default note;
