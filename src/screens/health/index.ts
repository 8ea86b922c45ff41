import {useFormat} from '../../context/language-provider';
import type {Format} from '../../locales/format';
import {type HealthSummary, useHealthSummaryQuery} from '../../store/lists';
import type {CategoryView, Tile} from '../categories/category-view';
import {dueLine} from '../categories/due-line';
import {LINE_LENGTH, previewOf} from '../categories/preview-of';
import {useMonthView} from '../categories/use-month-view';
import HealthFields from './health-fields';
import HealthList from './health-list';
import {lookOf} from './health-looks';

const lineOf = ({next, latest}: HealthSummary, format: Format): string => {
  if (next) {
    return dueLine(next, format);
  }
  if (!latest) {
    return format.t('lists.health.none');
  }
  const {name, figure} = lookOf(latest, format);
  return name && figure ? `${name}: ${figure}` : previewOf(latest, LINE_LENGTH);
};

const useTile = (): Tile | undefined => {
  const format = useFormat();
  const {data} = useHealthSummaryQuery(useMonthView());
  return data && {count: data.count, line: lineOf(data, format)};
};

const health: CategoryView = {
  List: HealthList,
  Fields: HealthFields,
  shows: ['durationSec'],
  useTile,
};

export default health;
