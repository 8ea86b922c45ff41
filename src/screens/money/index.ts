import type {CategoryView} from '../categories/category-view';

const money: CategoryView = {
  List: () => null,
  Fields: () => null,
  shows: [],
  useTile: () => undefined,
};

export default money;
