import type {CategoryView} from '../categories/category-view';
import WorkFields from './task/work-fields';
import {useWorkTile} from './use-work-tile';
import WorkList from './work-list';

const work: CategoryView = {
  List: WorkList,
  Fields: WorkFields,
  shows: ['amountCents', 'durationSec', 'deadline'],
  useTile: useWorkTile,
};

export default work;
