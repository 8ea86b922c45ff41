import type {CategoryView} from '../categories/category-view';

const goals: CategoryView = {
  List: () => null,
  Fields: () => null,
  shows: [],
  useTile: () => undefined,
};

export default goals;
