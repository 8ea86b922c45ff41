import {useFormat} from '../../context/language-provider';
import {useLifeSummaryQuery} from '../../store/lists';
import type {CategoryView, Tile} from '../categories/category-view';
import {useMonthView} from '../categories/use-month-view';
import {diaryLine} from './diary-line';
import LifeFields from './life-fields';
import LifeList from './life-list';

const useTile = (): Tile | undefined => {
  const {t} = useFormat();
  const {data} = useLifeSummaryQuery(useMonthView());
  return (
    data && {
      count: data.count,
      line: data.count ? diaryLine(data, t) : t('lists.life.none'),
    }
  );
};

const life: CategoryView = {
  List: LifeList,
  Fields: LifeFields,
  shows: [],
  useTile,
};

export default life;
