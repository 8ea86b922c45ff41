import {
  after,
  before,
  isFreeNumber,
  isMeasured,
  isWhole,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {fractionAfter, withHundreds} from './quantity';

/** Sets that share a load, with the repetitions of each. */
export interface Block {
  reps: number[];
  /** Null where the load, if there is one, is written elsewhere. */
  kilos: number | null;
  first: Token;
  last: Token;
}

const MOST_SETS = 15;
const MOST_REPS = 500;

export const kilosAt = (token: Token): number => {
  const {value, last} = withHundreds(token);
  const whole = token.numeral ? value : 1;
  const unit = last.next;
  const half = (fractionAfter(unit) ?? fractionAfter(token))?.value ?? 0;
  return Math.round((whole + half) * Number(unit.is.kilos ?? 1) * 10) / 10;
};

const isReps = (token: Token): boolean =>
  isWhole(token, 1, MOST_REPS) && !isMeasured(token);
const isSetCount = (token: Token): boolean =>
  isWhole(token, 1, MOST_SETS) && !token.next.is.kilos;
const repeat = (count: number, reps: Token): number[] =>
  Array<number>(count).fill(reps.value);

/** "3x8", "12x45kg", "60kg x 8", "100x5x3". */
const crossed = (first: Token, {has}: Sentence): Block | null => {
  const cross = after(first, 'kilos', 'reps');
  const second = cross.next;
  if (
    !(cross.is.times || (cross.is.for && first.value > MOST_SETS)) ||
    first.prev.is.currency ||
    !isFreeNumber(second)
  ) {
    return null;
  }
  const isRepsByLoad =
    second.next.is.kilos ||
    (second.value > (first.value > 5 ? 20 : has.kilos ? 50 : MOST_REPS) &&
      !second.next.is.times &&
      !isMeasured(second));
  if (
    isRepsByLoad &&
    isWhole(first, 1, MOST_REPS) &&
    (second.next.is.kilos || isSetCount(first))
  ) {
    return {
      reps: [first.value],
      kilos: kilosAt(second),
      first,
      last: second.next.is.kilos ? second.next : second,
    };
  }
  if (!isReps(second) || second.next.is.sets) {
    return null;
  }
  const third =
    second.next.is.times && isFreeNumber(second.next.next)
      ? second.next.next
      : null;
  const last = third ?? second;
  if (isSetCount(first)) {
    return {
      reps: repeat(first.value, second),
      kilos: third && kilosAt(third),
      first,
      last,
    };
  }
  const [fewer, more] =
    third && third.value > second.value ? [second, third] : [third, second];
  return {
    reps: repeat(fewer && isSetCount(fewer) ? fewer.value : 1, more),
    kilos: kilosAt(first),
    first,
    last,
  };
};

/** "3 sets of 8", "tre serie di squat da dieci". */
const spelledOut = (first: Token): Block | null => {
  const count =
    first.is.article === 'indefinite' ? 1 : isSetCount(first) && first.value;
  const isElided = first.prev.is.exercise && plays(first.next, 'of', 'from');
  if (!count || !(first.next.is.sets || isElided)) {
    return null;
  }
  const reps = after(
    first,
    'sets',
    'of',
    'from',
    'times',
    'exercise',
    'pause',
    'for',
  );
  return isReps(reps)
    ? {reps: repeat(count, reps), kilos: null, first, last: reps}
    : null;
};

/** The next number of "12, 10, 8" or "8 7 5", unless it opens something else. */
const nextInList = (token: Token): Token | null => {
  const next =
    /^[,/+-]$/.test(token.next.text) || token.next.is.and
      ? token.next.next
      : token.next;
  return isReps(next) && !plays(next.next, 'times', 'exercise', 'sets')
    ? next
    : null;
};

/** "Dips 12, 10, 8", "20 push-ups", "8 reps". */
const listed = (first: Token): Block | null => {
  if (
    !isReps(first) ||
    plays(first.prev, 'label', 'at') ||
    first.next.is.sets
  ) {
    return null;
  }
  const reps = [first.value];
  let last = first;
  for (let next = nextInList(last); next; next = nextInList(last)) {
    reps.push(next.value);
    last = next;
  }
  const followsExercise =
    before(first, 'times', 'pause').is.exercise &&
    (reps.length > 1 || first.prev.is.times);
  const countsExercise =
    !first.prev.is.times &&
    (last.next.is.exercise ||
      (last.next.kind === 'word' &&
        !last.next.is.stop &&
        last.next.next.is.exercise));
  return reps.length > 2 ||
    last.next.is.reps ||
    followsExercise ||
    countsExercise
    ? {reps, kilos: null, first, last}
    : null;
};

export const blockAt = (token: Token, sentence: Sentence): Block | null =>
  spelledOut(token) ??
  (isFreeNumber(token) ? crossed(token, sentence) : null) ??
  (sentence.has.exercise || sentence.has.reps ? listed(token) : null);
