import type {CategoryView} from '../categories/category-view';

const training: CategoryView = {
  List: () => null,
  Fields: () => null,
  shows: [],
  useTile: () => undefined,
};

export default training;
