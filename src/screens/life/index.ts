import type {CategoryView} from '../categories/category-view';

const life: CategoryView = {
  List: () => null,
  Fields: () => null,
  shows: [],
  useTile: () => undefined,
};

export default life;
