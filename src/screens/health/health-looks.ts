import {formatReading} from '../../domain/health';
import type {Entry, HealthKind, Measure} from '../../domain/records';
import type {Format} from '../../locales/format';
import {CATEGORY_ICONS} from '../../themes/icons';

export const KIND_ICONS: Record<HealthKind, string> = {
  visit: 'stethoscope',
  medicine: 'pill',
  symptom: 'emoticon-sick-outline',
  measurement: 'gauge',
  sleep: 'weather-night',
};

const MEASURE_ICONS: Record<Measure, string> = {
  weight: 'scale-bathroom',
  pressure: 'heart-outline',
  temperature: 'thermometer',
  glucose: 'water-outline',
};

export interface HealthLook {
  icon: string;
  /** What was measured, or else the kind of entry. */
  name?: string;
  figure?: string;
}

export const lookOf = (
  {healthKind, measure, measureValue, durationSec, ...rest}: Entry,
  {t, language, duration}: Format,
): HealthLook => {
  if (measure && measureValue !== null) {
    return {
      icon: MEASURE_ICONS[measure],
      name: t(`lists.health.measures.${measure}`),
      figure: formatReading({...rest, measureValue}, language),
    };
  }
  return {
    icon: healthKind ? KIND_ICONS[healthKind] : CATEGORY_ICONS.health,
    name: healthKind ? t(`lists.health.kinds.${healthKind}`) : undefined,
    figure: durationSec ? duration(durationSec) : undefined,
  };
};
