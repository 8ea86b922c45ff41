import {useFormat} from '../../context/language-provider';
import {useLifeSummaryQuery} from '../../store/lists';
import type {CategoryView, Tile} from '../categories/category-view';
import {useMonthView} from '../categories/use-month-view';
import {diaryWords} from './diary-words';
import LifeFields from './life-fields';
import LifeList from './life-list';

const useTile = (): Tile | undefined => {
  const {t} = useFormat();
  const {data} = useLifeSummaryQuery(useMonthView());
  return (
    data && {
      count: data.count,
      line: data.count ? diaryWords(data, t).join('\n') : t('lists.life.none'),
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
