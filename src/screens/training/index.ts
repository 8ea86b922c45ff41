import type {CategoryView} from '../categories/category-view';
import SessionFields from './form/session-fields';
import SessionList from './session-list';
import {useTrainingTile} from './use-training-tile';

const training: CategoryView = {
  List: SessionList,
  Fields: SessionFields,
  shows: ['durationSec', 'distanceM'],
  useTile: useTrainingTile,
};

export default training;
