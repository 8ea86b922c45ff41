import {probabilities, sumLeanings} from '../../src/parser/classifier/leanings';
import {seededRandom} from '../seeded-random';
import type {Example} from './examples';

const ROUNDS = 14;
const RATE = 0.2;
const LEAST_SEEN = 2;
/** Hiding signs at random makes each stand on its own, as it must in a new sentence. */
const HIDDEN_PERCENT = 30;
/** How much the best label counts beyond being one of the acceptable. */
const PREFERENCE = 0.1;
/** How far a sign of each kind moves at a step. Rare ones must learn from few examples. */
const REACH: Record<string, number> = {
  word: 1,
  stem: 0.8,
  first: 0.7,
  found: 0.8,
  role: 0.5,
  cue: 0.8,
};

interface Fitting {
  name: string;
  isCue: boolean;
  reach: number;
  leaning: Float64Array;
  /** The squared slopes so far, by which AdaGrad shortens its steps. */
  travelled: number[];
}

const startFitting = (
  examples: Example[],
  outcomes: readonly string[],
): Map<string, Fitting> => {
  const seen = new Map<string, number>();
  for (const name of examples.flatMap(({signs}) => signs)) {
    seen.set(name, (seen.get(name) ?? 0) + 1);
  }
  const names = [...seen.keys()].filter(
    name => (seen.get(name) ?? 0) >= LEAST_SEEN,
  );
  return new Map(
    names.map(name => {
      const [kind = ''] = name.split(':');
      return [
        name,
        {
          name,
          isCue: kind === 'cue',
          reach: REACH[kind] ?? 1,
          leaning: new Float64Array(outcomes.length),
          travelled: outcomes.map(() => 0.3),
        },
      ];
    }),
  );
};

const learn = (
  signs: Fitting[],
  right: number[],
  outcomes: readonly string[],
): void => {
  const chances = probabilities(sumLeanings(signs, outcomes));
  const acceptable = right.reduce(
    (sum, at) => sum + (chances[at] ?? 0),
    Number.MIN_VALUE,
  );
  chances.forEach((chance, at) => {
    const wanted =
      (right.includes(at) ? ((1 - PREFERENCE) * chance) / acceptable : 0) +
      (at === right[0] ? PREFERENCE : 0);
    for (const {reach, leaning, travelled} of signs) {
      const slope = (chance - wanted) * reach;
      (travelled[at] as number) += slope ** 2;
      (leaning[at] as number) -=
        (RATE * reach * slope) / Math.sqrt(travelled[at] as number);
    }
  });
};

/** Multinomial logistic regression, in which any acceptable outcome is right. Seeded, so it repeats. */
export const fitLeanings = (
  examples: Example[],
  outcomes: readonly string[],
): Map<string, Float64Array> => {
  const below = seededRandom();
  const isShown = (): boolean => below(100) >= HIDDEN_PERCENT;
  const fitting = startFitting(examples, outcomes);
  const rows = examples.map(({signs, right}) => ({
    right: right.map(name => outcomes.indexOf(name)),
    signs: signs.flatMap(name => fitting.get(name) ?? []),
  }));
  for (let round = 0; round < ROUNDS; round++) {
    const shuffled = rows
      .map(row => ({row, place: below(1e9)}))
      .sort((a, b) => a.place - b.place);
    for (const {row} of shuffled) {
      // The rules were written with some of these sentences in view, so their cues go all together.
      const withCues = isShown();
      learn(
        row.signs.filter(({isCue}) => (isCue ? withCues : isShown())),
        row.right,
        outcomes,
      );
    }
  }
  return new Map(
    [...fitting.values()].map(({name, leaning}) => [name, leaning]),
  );
};
