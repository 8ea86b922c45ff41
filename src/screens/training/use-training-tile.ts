import {useFormat} from '../../context/language-provider';
import {monthOf} from '../../domain/calendar';
import {formatTotalTime} from '../../domain/total-time';
import {useTrainingTotalsQuery} from '../../store/training';
import type {Tile} from '../categories/category-view';
import {kilosText} from './figures';

export const useTrainingTile = (): Tile | undefined => {
  const format = useFormat();
  const {t} = format;
  const {data} = useTrainingTotalsQuery(monthOf(format.today));
  if (!data) {
    return undefined;
  }
  const {sessions: count, distanceM, volumeKg, durationSec} = data;
  const line =
    (distanceM &&
      t('training.tile.distance', {distance: format.distance(distanceM)})) ||
    (volumeKg &&
      t('training.tile.volume', {volume: kilosText(volumeKg, format)})) ||
    (durationSec &&
      t('training.tile.time', {time: formatTotalTime(durationSec)})) ||
    (count ? t('training.tile.sessions', {count}) : t('training.empty'));
  return {count, line};
};
