import type {ExerciseSet} from '../../domain/records';
import {
  after,
  before,
  claim,
  endsClause,
  gather,
  isFreeNumber,
  isWhole,
  type Sentence,
  type Token,
} from '../text/token';
import {isMeasured} from './calendar-dates';
import {fractionAfter} from './quantity';
import type {Setting} from './setting';

/** Sets that share a load, with the repetitions of each. */
interface Block {
  reps: number[];
  kilos: number | null;
  first: Token;
  last: Token;
}

const MOST_SETS = 20;
const MOST_REPS = 500;
const MOST_KILOS = 1000;

const kilosAt = (token: Token): number => {
  const unit = token.next;
  const half = fractionAfter(unit)?.value ?? 0;
  return (
    Math.round((token.value + half) * Number(unit.is.kilos ?? 1) * 10) / 10
  );
};

const isReps = (token: Token): boolean =>
  isWhole(token, 1, MOST_REPS) && !isMeasured(token);
const repeat = (count: number, reps: Token): number[] =>
  Array<number>(count).fill(reps.value);

/** "3x8", "12x45kg", "60kg x 8", "100x5x3". */
const crossed = (first: Token): Block | null => {
  const cross = after(first, 'kilos', 'reps');
  const second = cross.next;
  if (!cross.is.times || !isFreeNumber(second)) {
    return null;
  }
  const third =
    second.next.is.times && isFreeNumber(second.next.next)
      ? second.next.next
      : null;
  if (second.next.is.kilos && isWhole(first, 1, MOST_REPS)) {
    return {
      reps: [first.value],
      kilos: kilosAt(second),
      first,
      last: second.next,
    };
  }
  if (!isReps(second)) {
    return null;
  }
  if (!first.next.is.kilos && isWhole(first, 1, MOST_SETS - 1)) {
    return {
      reps: repeat(first.value, second),
      kilos: third && kilosAt(third),
      first,
      last: third ?? second,
    };
  }
  const isSetsFirst =
    third && second.value < third.value && second.value <= MOST_SETS;
  const count = third && isWhole(third, 1, MOST_SETS) ? third.value : 1;
  return {
    reps: isSetsFirst ? repeat(second.value, third) : repeat(count, second),
    kilos: kilosAt(first),
    first,
    last: third ?? second,
  };
};

/** "3 sets of 8", "tre serie di squat da dieci". */
const spelledOut = (first: Token): Block | null => {
  const count =
    first.is.article === 'indefinite'
      ? 1
      : isWhole(first, 1, MOST_SETS)
      ? first.value
      : 0;
  const reps =
    count > 0 && first.next.is.sets
      ? after(first.next, 'of', 'from', 'times', 'exercise', 'pause', 'for')
      : null;
  return reps && isReps(reps)
    ? {reps: repeat(count, reps), kilos: null, first, last: reps}
    : null;
};

/** "Dips 12, 10, 8", "20 push-ups", "8 reps". */
const listed = (first: Token): Block | null => {
  if (!isReps(first) || first.prev.is.label || first.prev.is.at) {
    return null;
  }
  const reps = [first.value];
  let last = first;
  while (
    /^[,/+-]$/.test(last.next.text) &&
    isReps(last.next.next) &&
    !last.next.next.next.is.times &&
    !last.next.next.next.is.exercise &&
    !last.next.next.next.is.sets
  ) {
    last = last.next.next;
    reps.push(last.value);
  }
  const isCounted =
    reps.length > 2 ||
    last.next.is.reps ||
    (after(last, 'about').is.exercise && !first.prev.is.times) ||
    (before(first, 'times').is.exercise &&
      (reps.length > 1 || first.prev.is.times));
  return isCounted ? {reps, kilos: null, first, last} : null;
};

const isLoad = (token: Token, block: Block): boolean => {
  if (!isFreeNumber(token) || token.value > MOST_KILOS) {
    return false;
  }
  const lead = before(token, 'article');
  const isPlaced =
    token.prev === block.last ||
    token.next === block.first ||
    lead.is.at ||
    lead.is.with ||
    lead.is.from;
  return !!token.next.is.kilos || (!!isPlaced && !isMeasured(token));
};

export const readSets = (
  sentence: Sentence,
  setting: Setting,
): ExerciseSet[] => {
  const {tokens, has} = sentence;
  if (
    !setting.sport &&
    !(
      (has.kilos || has.sets) &&
      !setting.money &&
      !has.currency &&
      !has.expense
    )
  ) {
    return [];
  }
  const blocks = gather(sentence, token => {
    const block =
      spelledOut(token) ??
      (isFreeNumber(token)
        ? crossed(token) ?? (has.exercise || has.reps ? listed(token) : null)
        : null);
    if (block) {
      claim(block.first, block.last);
    }
    return block;
  });
  const isExercise = (token: Token): boolean => token.is.exercise !== undefined;
  const namedFirst =
    (tokens.find(isExercise)?.index ?? 0) < (blocks[0]?.first.index ?? 0);
  let exercise: string | undefined;

  return blocks.flatMap((block, at) => {
    const earlier = tokens
      .slice((blocks[at - 1]?.last.index ?? -1) + 1, block.first.index)
      .reverse();
    const later = tokens.slice(block.first.index, blocks[at + 1]?.first.index);
    const adjoining = [block.last.next, after(block.last, 'of', 'reps')].find(
      it => isExercise(it) && (endsClause(it.next) || !it.next.numeral),
    );
    exercise =
      (adjoining ?? (namedFirst ? earlier : later).find(isExercise))?.is
        .exercise ?? exercise;

    const nextExercise = namedFirst
      ? later.find(
          it =>
            isExercise(it) && it !== adjoining && it.index > block.last.index,
        )
      : undefined;
    const own = later.filter(
      it => !nextExercise || it.index < nextExercise.index,
    );
    const load =
      block.kilos === null
        ? [...own, ...earlier].find(it => isLoad(it, block))
        : undefined;
    const weightKg = block.kilos ?? (load ? kilosAt(load) : 0);
    if (load) {
      claim(load, load.next.is.kilos ? load.next : load);
    }
    const exerciseId = exercise && exercise !== 'unlisted' ? exercise : null;
    return weightKg > MOST_KILOS
      ? []
      : block.reps.map(reps => ({exerciseId, reps, weightKg}));
  });
};
