import type {Findings} from '../findings';
import type {DateMention} from '../readers/date-mentions';
import {isTerse} from '../text/token';
import type {Evidence} from './evidence';

/** In seconds: so many hours at one thing are mostly work. */
const LONG_STINT = 3 * 3600;

const weighDistance = (
  {sentence, setting, durationSec}: Findings,
  evidence: Evidence,
): void => {
  const isLogged = isTerse(sentence) && !sentence.has.person;
  evidence.add('training', setting.sport ? 3 : isLogged ? 2.2 : 1.5);
  evidence.addIf(durationSec, 'training', 2.5);
};

const weighDuration = (
  seconds: number,
  {sentence, setting}: Findings,
  evidence: Evidence,
): void => {
  const {has} = sentence;
  evidence.addIf(setting.sport && !has.spectator, 'training', 2.2);
  evidence.addIf(
    seconds < LONG_STINT && !has.self && !has.spend && isTerse(sentence),
    'training',
    1.2,
  );
  evidence.addIf(has.work, 'work', 1.5);
  evidence.addIf(
    seconds >= LONG_STINT && !has.mood && !has.person,
    'work',
    1.9,
  );
  evidence.addIf(has.healthKind === 'sleep', 'health', 5);
};

const isFarOff = ({phrase}: DateMention): boolean =>
  phrase.kind === 'monthEnd' ||
  (phrase.kind === 'periodEnd' && phrase.period === 'years');

const weighDeadline = (
  {sentence: {has}, setting, dates}: Findings,
  evidence: Evidence,
): void => {
  // What is months away, and neither work nor a bill, is an aim.
  evidence.addIf(
    !setting.work &&
      !has.bill &&
      !has.note &&
      !has.expense &&
      dates.some(isFarOff),
    'goals',
    setting.sport || setting.body ? 6.5 : 2.6,
  );
  const isDomestic = has.person ?? has.expense;
  evidence.add('work', has.work ? 2.5 : isDomestic ? 0.8 : 1.9);
  evidence.addIf(has.intention ?? has.goals, 'goals', 3);
};

/** What the readers found says what kind of entry it is. */
export const weighDetails = (findings: Findings, evidence: Evidence): void => {
  const {measurement, sets, distanceM, durationSec, hasDeadline} = findings;
  evidence.addIf(measurement, 'health', 4);
  evidence.addIf(sets.length > 0, 'training', 5);
  if (distanceM) {
    weighDistance(findings, evidence);
  }
  if (durationSec) {
    weighDuration(durationSec, findings, evidence);
  }
  if (hasDeadline) {
    weighDeadline(findings, evidence);
  }
};
