import type {Day} from '../domain/calendar';
import type {Category} from '../domain/categories';
import {
  HEALTH_KINDS,
  type HealthKind,
  type TargetKind,
} from '../domain/records';
import type {Findings} from './findings';
import type {Reading} from './reading';
import {
  before,
  isNegated,
  isObject,
  plays,
  type Sentence,
  type Token,
} from './text/token';

/** Only where every feeling named points the same way, and none is denied. */
export const moodOf = ({tokens, has}: Sentence): number | null => {
  const felt = has.mood
    ? tokens.filter(({is}) => is.mood && is.mood !== '0')
    : [];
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
export const isRecord = (
  findings: Findings,
  category: Category,
  isUnpaid: boolean,
): boolean => {
  const {
    sets,
    distanceM,
    durationSec,
    measurement,
    sentence: {has},
  } = findings;
  if (category === 'money') {
    return !isUnpaid;
  }
  if (
    category === 'goals' ||
    category === 'note' ||
    findings.hasClockTime ||
    (has.fixture && !durationSec)
  ) {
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

/** "Finire il report", "da richiamare", "slides to finish", but not "call with Anna". */
const opensToDo = ({is, term, text, tense, prev, next}: Token): boolean =>
  term.verbForm === 'infinitive'
    ? !is.person && (prev.kind !== 'word' || !!prev.is.from)
    : !!is.task &&
      !tense &&
      !text.endsWith('ing') &&
      (!!prev.is.to ||
        (prev.kind !== 'word' && !next.is.with && !next.numeral));

const leavesWork = (token: Token): boolean =>
  token.tense === 'future' ||
  plays(token, 'modal', 'intention', 'rescheduled', 'every') ||
  token.is.deadline === 'due' ||
  opensToDo(token);

const isByAnother = (verb: Token): boolean => {
  const subject = before(verb, 'about', 'auxiliary');
  return (
    plays(before(verb, 'about'), 'thirdPerson', 'toMe') ||
    (plays(subject, 'payer', 'person') && !isObject(subject))
  );
};

/** "The client asked for a new logo" is in the past too, and leaves work to do. */
const isOwnDeed = (verb: Token): boolean =>
  verb.tense === 'past' &&
  !isNegated(verb) &&
  !verb.is.negation &&
  !verb.is.unspent &&
  !isByAnother(verb);

/** Of work: whether it is over, as hours put in or a thing finished. */
export const isDone = (
  {sentence: {tokens}, durationSec, hasClockTime}: Findings,
  {date, deadline}: Pick<Reading, 'date' | 'deadline'>,
  today: Day,
): boolean =>
  !deadline &&
  (date ?? today) <= today &&
  !tokens.some(leavesWork) &&
  (tokens.some(isOwnDeed) || (!!durationSec && !hasClockTime));
