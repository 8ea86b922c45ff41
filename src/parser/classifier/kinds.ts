import {CATEGORIES, type Category} from '../../domain/categories';
import {placeOfHighest, probabilities} from './leanings';

/** Money that has gone out, come in or changed wallet, and money that has still to go or come. */
export const FLOWS = [
  'expense',
  'income',
  'transfer',
  'toPay',
  'toGet',
] as const;
export type Flow = (typeof FLOWS)[number];

const TOPICS = CATEGORIES.filter(
  (category): category is Exclude<Category, 'money'> => category !== 'money',
);

/** What a sentence can be. "unclear" is a line that no reader could file. */
export const KINDS = [...FLOWS, ...TOPICS, 'unclear'] as const;
export type Kind = (typeof KINDS)[number];

export const isOwed = (flow: Flow): flow is 'toPay' | 'toGet' =>
  flow === 'toPay' || flow === 'toGet';

export interface Chances {
  /** The three likeliest categories, best first, and the chance of the first. */
  choices: Category[];
  ofFirst: number;
  /** The likeliest flow, and its chance if the sentence is Money. */
  flow: Flow;
  ofFlow: number;
}

const RANKED = ['money', ...TOPICS] as const;
const FALLBACKS = [RANKED.indexOf('note'), RANKED.indexOf('life')];

/** From the odds of each kind. An unclear line is most often a note or a diary line. */
export const chancesFrom = (odds: number[]): Chances => {
  const chances = probabilities(odds);
  const ofFlows = chances.slice(0, FLOWS.length);
  const ofMoney = ofFlows.reduce(
    (sum, chance) => sum + chance,
    Number.MIN_VALUE,
  );
  const byCategory = chances.slice(FLOWS.length - 1, -1);
  byCategory[0] = ofMoney;

  const left = byCategory.slice();
  for (const at of FALLBACKS) {
    (left[at] as number) += (chances[KINDS.length - 1] as number) / 2;
  }
  const takeBest = (): number => {
    const best = placeOfHighest(left);
    left[best] = -1;
    return best;
  };
  const [first, second, third] = [takeBest(), takeBest(), takeBest()];
  const way = placeOfHighest(ofFlows);
  return {
    choices: [RANKED[first], RANKED[second], RANKED[third]] as Category[],
    ofFirst: byCategory[first] as number,
    flow: FLOWS[way] as Flow,
    ofFlow: (ofFlows[way] as number) / ofMoney,
  };
};
