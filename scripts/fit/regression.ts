import {probabilities} from '../../src/parser/classifier/leanings';
import {seededRandom} from '../seeded-random';
import type {Example} from './examples';

const ROUNDS = 16;
/** The first step's length. It falls to nothing by the last, so that the end does not hang on the last few sentences. */
const RATE = 0.3;
/** Hiding signs at random makes each stand on its own, as it must in a new sentence. */
const HIDDEN_PERCENT = 30;
/** How much the best label counts beyond being one of the acceptable. */
const PREFERENCE = 0.05;
/** A slope too slight to be worth a step. */
const FLAT = 0.001;

/** For each family of signs, how far one moves at a step, and in how many sentences it must show. */
const FAMILIES: Record<string, {reach: number; least: number}> = {
  word: {reach: 1.4, least: 1},
  stem: {reach: 0.7, least: 2},
  found: {reach: 0.8, least: 2},
  role: {reach: 0.55, least: 2},
  pair: {reach: 0.8, least: 4},
};
const OTHER_FAMILIES = {reach: 0.55, least: 4};

export interface Fitted {
  name: string;
  seen: number;
  leaning: Float64Array;
}

interface Fitting extends Fitted {
  reach: number;
  /** The squared slopes so far, by which AdaGrad shortens its steps. */
  travelled: Float64Array;
}

const startFitting = (
  examples: Example[],
  outcomes: number,
): Map<string, Fitting> => {
  const counts = new Map<string, number>();
  for (const {names} of examples) {
    new Set(names).forEach(name =>
      counts.set(name, (counts.get(name) ?? 0) + 1),
    );
  }
  const fitting = new Map<string, Fitting>();
  counts.forEach((seen, name) => {
    const {reach, least} =
      FAMILIES[name.slice(0, name.indexOf(':'))] ?? OTHER_FAMILIES;
    if (seen >= least) {
      const leaning = new Float64Array(outcomes);
      const travelled = leaning.map(() => 0.3);
      fitting.set(name, {name, seen, reach, leaning, travelled});
    }
  });
  return fitting;
};

const learn = (
  signs: Fitting[],
  right: number[],
  outcomes: number,
  rate: number,
): void => {
  const odds = Array<number>(outcomes).fill(0);
  for (const {leaning} of signs) {
    for (let at = 0; at < outcomes; at += 1) {
      (odds[at] as number) += leaning[at] as number;
    }
  }
  const chances = probabilities(odds);
  const acceptable = right.reduce(
    (sum, at) => sum + (chances[at] ?? 0),
    Number.MIN_VALUE,
  );
  chances.forEach((chance, at) => {
    const wanted =
      (right.includes(at) ? ((1 - PREFERENCE) * chance) / acceptable : 0) +
      (at === right[0] ? PREFERENCE : 0);
    if (Math.abs(chance - wanted) < FLAT) {
      return;
    }
    for (const {reach, leaning, travelled} of signs) {
      const slope = (chance - wanted) * reach;
      (travelled[at] as number) += slope ** 2;
      (leaning[at] as number) -=
        (rate * reach * slope) / Math.sqrt(travelled[at] as number);
    }
  });
};

/** Multinomial logistic regression, in which any acceptable outcome is right. Seeded, so it repeats. */
export const fitLeanings = (
  examples: Example[],
  outcomes: readonly string[],
): Fitted[] => {
  const below = seededRandom();
  const isShown = (): boolean => below(100) >= HIDDEN_PERCENT;
  const fitting = startFitting(examples, outcomes.length);
  const rows = examples.map(({names, right}) => ({
    right: right.map(name => outcomes.indexOf(name)),
    signs: names.flatMap(name => fitting.get(name) ?? []),
  }));
  for (let round = 0; round < ROUNDS; round++) {
    rows
      .map(row => ({row, place: below(1e9)}))
      .sort((a, b) => a.place - b.place)
      .forEach(({row: {signs, right}}, step) => {
        const left = 1 - (round + step / rows.length) / ROUNDS;
        learn(signs.filter(isShown), right, outcomes.length, RATE * left);
      });
  }
  return [...fitting.values()];
};
