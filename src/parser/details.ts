import type {Category} from '../domain/categories';
import {
  HEALTH_KINDS,
  type HealthKind,
  type TargetKind,
} from '../domain/records';
import type {Findings} from './findings';
import {isNegated, type Sentence} from './text/token';

/** Only where every feeling named points the same way, and none is denied. */
export const moodOf = ({tokens}: Sentence): number | null => {
  const felt = tokens.filter(token => token.is.mood && token.is.mood !== '0');
  if (felt.length === 0 || felt.some(isNegated)) {
    return null;
  }
  const moods = felt.map(token => Number(token.is.mood));
  const [lowest, highest] = [Math.min(...moods), Math.max(...moods)];
  return lowest >= 3 ? highest : highest <= 3 ? lowest : null;
};

export const healthKindOf = ({
  sentence: {tokens},
  measurement,
}: Findings): HealthKind | null =>
  measurement
    ? 'measurement'
    : HEALTH_KINDS.find(kind =>
        tokens.some(token => token.is.healthKind === kind),
      ) ?? null;

export const targetKindOf = (
  cents: number | null,
  metres: number | null,
  seconds: number | null,
): TargetKind =>
  cents ? 'amount' : metres ? 'distance' : seconds ? 'duration' : 'percent';

/** With no verb to say when, a result is in the past and an appointment is to come. */
export const isRecord = (findings: Findings, category: Category): boolean => {
  const {
    sets,
    distanceM,
    durationSec,
    measurement,
    movement,
    sentence: {has},
  } = findings;
  if (category === 'money') {
    return movement.state !== 'owed';
  }
  if (category === 'goals' || category === 'note' || findings.hasClockTime) {
    return false;
  }
  const hasResult =
    sets.length > 0 || !!(distanceM ?? durationSec ?? measurement);
  const isSuffered =
    has.healthKind === 'symptom' && healthKindOf(findings) !== 'visit';
  return (
    hasResult || isSuffered || (category === 'life' && !!has.mood && !has.task)
  );
};
