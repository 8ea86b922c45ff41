import type {CategoryView} from '../categories/category-view';

const health: CategoryView = {
  List: () => null,
  Fields: () => null,
  shows: [],
  useTile: () => undefined,
};

export default health;
