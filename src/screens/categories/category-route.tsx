import type {ScreenProps} from '../../routes';
import {CATEGORY_VIEWS} from './views';

type Props = ScreenProps<'CategoryList'>;

const CategoryRoute = ({route}: Props) => {
  const {category, ...list} = route.params;
  const {List} = CATEGORY_VIEWS[category];
  return <List {...list} />;
};

export default CategoryRoute;
