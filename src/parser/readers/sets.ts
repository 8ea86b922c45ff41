import type {ExerciseSet} from '../../domain/records';
import {
  after,
  before,
  claim,
  gather,
  isFreeNumber,
  isMeasured,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {mayOpenQuantity, withHundreds} from './quantity';
import {type Block, blockAt, kilosAt} from './set-blocks';
import type {Setting} from './setting';

const MOST_KILOS = 600;

const isExercise = (token: Token): boolean => token.is.exercise !== undefined;

const mayHoldSets = ({has}: Sentence, setting: Setting): boolean =>
  setting.sport ||
  (!!(has.kilos ?? has.sets) &&
    !setting.money &&
    !has.currency &&
    !(has.expense && !has.sets));

const isLoad = (token: Token, block: Block): boolean => {
  const isPlaced =
    before(token, 'article') === block.last ||
    token.next === block.first ||
    plays(before(token, 'article'), 'at', 'with', 'from');
  if (token.is.article) {
    return !!token.next.is.kilos;
  }
  return (
    isFreeNumber(token) &&
    token.value <= MOST_KILOS &&
    (!!token.next.is.kilos || (isPlaced && !isMeasured(token)))
  );
};

/** Claims the first load among the tokens. With none, the sets are body weight. */
const takeLoad = (block: Block, tokens: Token[]): number => {
  const load = tokens.find(token => isLoad(token, block));
  if (!load) {
    return 0;
  }
  const kilos = kilosAt(load);
  const {last} = withHundreds(load);
  claim(load, last.next.is.kilos ? last.next : last);
  return kilos;
};

export const readSets = (
  sentence: Sentence,
  setting: Setting,
): ExerciseSet[] => {
  if (sentence.numbers === 0 || !mayHoldSets(sentence, setting)) {
    return [];
  }
  const {tokens} = sentence;
  const blocks = gather(sentence, mayOpenQuantity, token => {
    const block = blockAt(token, sentence);
    if (block) {
      claim(block.first, block.last);
    }
    return block;
  });
  if (blocks.length === 0) {
    return [];
  }
  // A sentence keeps to one order: "squat 3x5, bench 3x8" or "3x5 squat, 3x8 bench".
  const namesFirst =
    (tokens.find(isExercise)?.index ?? 0) < (blocks[0]?.first.index ?? 0);
  let exerciseId: string | null = null;

  return blocks.flatMap((block, at) => {
    const earlier = tokens
      .slice((blocks[at - 1]?.last.index ?? -1) + 1, block.first.index)
      .reverse();
    const later = tokens.slice(block.first.index, blocks[at + 1]?.first.index);
    const following = after(block.last, 'of', 'reps');
    const named =
      isExercise(following) && !following.next.numeral
        ? following
        : (namesFirst ? earlier : later).find(isExercise);
    exerciseId = named?.is.exercise ?? exerciseId;

    const end = later.findIndex(token => isExercise(token) && token !== named);
    const weightKg =
      block.kilos ??
      takeLoad(block, [...(end < 0 ? later : later.slice(0, end)), ...earlier]);
    return weightKg > MOST_KILOS
      ? []
      : block.reps.map(reps => ({exerciseId, reps, weightKg}));
  });
};
