import type {CategoryView} from '../categories/category-view';

const work: CategoryView = {
  List: () => null,
  Fields: () => null,
  shows: [],
  useTile: () => undefined,
};

export default work;
