import type {Tempo} from '../../domain/workouts';
import type {Format} from '../../locales/format';

export const kilosText = (kilos: number, {number}: Format): string =>
  `${number(kilos)} kg`;

/** "5:30 /km", "2:05 /100 m", "24.5 km/h". */
export const tempoText = (tempo: Tempo, {number}: Format): string => {
  if ('kmPerHour' in tempo) {
    return `${number(tempo.kmPerHour, 1)} km/h`;
  }
  const minutes = Math.floor(tempo.seconds / 60);
  const seconds = String(tempo.seconds % 60).padStart(2, '0');
  const unit = tempo.perMetres === 1000 ? 'km' : `${tempo.perMetres} m`;
  return `${minutes}:${seconds} /${unit}`;
};

export const tempoLabel = (tempo: Tempo, {t}: Format): string =>
  t('kmPerHour' in tempo ? 'training.speed' : 'training.pace');
