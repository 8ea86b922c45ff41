import type {Category} from '../../domain/categories';
import goals from '../goals';
import health from '../health';
import life from '../life';
import money from '../money';
import note from '../note';
import training from '../training';
import work from '../work';
import type {CategoryView} from './category-view';

export const CATEGORY_VIEWS: Record<Category, CategoryView> = {
  life,
  money,
  note,
  training,
  goals,
  work,
  health,
};
