import {
  EXPENSE_GROUPS,
  groupOf,
  INCOME_GROUPS,
} from '../../domain/money-groups';
import type {Findings} from '../findings';
import table from '../lexicon/leanings/groups';
import type {Way} from '../money/purposes-named';
import type {Token} from '../text/token';
import {faceOf} from './faces';
import {found, sizeOf} from './found';
import {
  knowsWord,
  placeOfHighest,
  probabilities,
  type Signs,
  weigherOf,
} from './leanings';

export const GROUPS = [...new Set([...EXPENSE_GROUPS, ...INCOME_GROUPS])];

const FITTING = {
  expense: EXPENSE_GROUPS.map(group => GROUPS.indexOf(group)),
  income: INCOME_GROUPS.map(group => GROUPS.indexOf(group)),
};
/** Below this chance, with nothing listed to go by, Other is the more honest answer. */
const LIKELY = 0.33;

const weigh = weigherOf(table);

const groupFor = (id: string): string => groupOf(id) ?? id;

const isFreeWord = ({kind, claimed}: Token): boolean =>
  kind === 'word' && !claimed;

const isKnown = ({listed, text}: Token): boolean =>
  listed || knowsWord(table, text);

/** What a payment was for lies in its words, and hardly in their order. `named` is the purpose that the lexicon gives. */
export const groupSigns = (
  {sentence: {tokens}, amount}: Findings,
  way: Way,
  named = 'nothing',
): Signs[] => [
  found(way, sizeOf(amount?.cents ?? 0)),
  found(way, 'for', named),
  found(way, 'within', groupFor(named)),
  ...tokens.filter(isFreeWord).map(token => faceOf(token)),
];

export const likeliestGroup = (
  findings: Findings,
  way: Way,
  named?: string,
): string => {
  const topics = findings.sentence.tokens.filter(
    token => isFreeWord(token) && !token.term.isGrammar,
  );
  // Where one listed thing is all that a sentence names, its list has the say.
  if (named && topics.length === 1 && topics[0]?.is[way]) {
    return groupFor(named);
  }
  if (way === 'expense' && !named && !topics.some(isKnown)) {
    return 'other';
  }
  const all = weigh(groupSigns(findings, way, named));
  const odds = FITTING[way].map(at => all[at] as number);
  const best = placeOfHighest(odds);
  return named || (probabilities(odds)[best] as number) >= LIKELY
    ? (GROUPS[FITTING[way][best] as number] as string)
    : 'other';
};
