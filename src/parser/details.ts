import type {Category} from '../domain/categories';
import {
  HEALTH_KINDS,
  type HealthKind,
  type TargetKind,
} from '../domain/records';

import type {Findings} from './findings';
import {purposeOf} from './money/purpose';
import {readClient} from './readers/client';
import {resolveDates} from './readers/dates';
import type {Measurement} from './readers/measurements';
import type {Reading, ReadingContext} from './reading';
import {isNegated, type Sentence} from './text/token';

type Details = Omit<Reading, 'category' | 'confidence' | 'choices'>;
type MoneyDetails = Pick<
  Reading,
  | 'amountCents'
  | 'currency'
  | 'type'
  | 'direction'
  | 'unpaid'
  | 'group'
  | 'subcategory'
  | 'wallet'
  | 'toWallet'
>;

const NO_MEASUREMENT: Measurement = {
  measure: null,
  measureUnit: null,
  measureValue: null,
  diastolic: null,
};

const moneyDetails = (
  findings: Findings,
  category: Category,
  isAnswered: boolean,
): MoneyDetails => {
  const {
    sentence,
    movement: {state, direction},
    wallets,
    lessons,
  } = findings;
  const isMoney = category === 'money';
  const amount =
    (isMoney && isAnswered) || findings.support === 'sure'
      ? findings.amount
      : null;
  const unpaid = isMoney && state === 'owed';
  return {
    amountCents: amount?.cents ?? null,
    currency: amount?.currency ?? null,
    type: isMoney && amount && !unpaid ? direction : null,
    direction,
    unpaid,
    ...(isMoney
      ? {
          ...purposeOf(sentence, direction, amount, lessons.words),
          wallet: wallets.wallet,
          toWallet: wallets.toWallet,
        }
      : {group: null, subcategory: null, wallet: null, toWallet: null}),
  };
};

/** Only where every feeling named points the same way, and none is denied. */
const moodOf = ({tokens}: Sentence): number | null => {
  const felt = tokens.filter(token => token.is.mood && token.is.mood !== '0');
  const moods = felt.map(token => Number(token.is.mood));
  if (felt.length === 0 || felt.some(token => isNegated(token))) {
    return null;
  }
  const [lowest, highest] = [Math.min(...moods), Math.max(...moods)];
  return lowest >= 3 ? highest : highest <= 3 ? lowest : null;
};

const healthKindOf = ({
  sentence: {tokens},
  measurement,
}: Findings): HealthKind | null =>
  measurement
    ? 'measurement'
    : HEALTH_KINDS.find(kind =>
        tokens.some(token => token.is.healthKind === kind),
      ) ?? null;

const targetKindOf = (
  cents: number | null,
  metres: number | null,
  seconds: number | null,
): TargetKind =>
  cents ? 'amount' : metres ? 'distance' : seconds ? 'duration' : 'percent';

/** With no verb to say when, a result is in the past and an appointment is to come. */
const isRecord = (
  findings: Findings,
  category: Category,
  money: MoneyDetails,
): boolean => {
  const {
    sets,
    distanceM,
    durationSec,
    measurement,
    hasClockTime,
    sentence: {has},
  } = findings;
  const hasResult =
    sets.length > 0 || !!(distanceM ?? durationSec ?? measurement);
  return category === 'money'
    ? !money.unpaid
    : category !== 'goals' &&
        category !== 'note' &&
        !hasClockTime &&
        (hasResult ||
          (has.healthKind === 'symptom' &&
            healthKindOf(findings) !== 'visit') ||
          (category === 'life' && !!has.mood && !has.task));
};

/** The details that count under a category. */
export const detailsUnder = (
  category: Category,
  findings: Findings,
  text: string,
  context: ReadingContext,
): Details => {
  const {sentence, dates, durationSec} = findings;
  const money = moneyDetails(
    findings,
    category,
    context.category !== undefined,
  );
  const isSport = category === 'training' || category === 'goals';
  const distanceM = findings.distanceM ?? (isSport ? findings.raceM : null);
  return {
    ...money,
    ...resolveDates(
      dates,
      sentence,
      context.today,
      isRecord(findings, category, money),
    ),
    ...((category === 'health' && findings.measurement) || NO_MEASUREMENT),
    durationSec,
    distanceM,
    sets: category === 'training' ? findings.sets : [],
    client: category === 'work' ? readClient(sentence, text) : null,
    mood: category === 'life' ? moodOf(sentence) : null,
    targetKind:
      category === 'goals'
        ? targetKindOf(money.amountCents, distanceM, durationSec)
        : null,
    healthKind: category === 'health' ? healthKindOf(findings) : null,
  };
};
