import {EXPENSE_GROUPS, INCOME_GROUPS} from '../../domain/money-groups';
import type {TransactionType} from '../../domain/records';
import leanings from '../lexicon/leanings/groups.json';
import type {Sentence} from '../text/token';
import {probabilities, signsIn, sumLeanings} from './leanings';
import {termSigns} from './term-signs';

export const GROUPS = [...new Set([...EXPENSE_GROUPS, ...INCOME_GROUPS])];

/** Below this chance, Other is the more honest answer. */
const LIKELY = 0.3;

const signNamed = signsIn(leanings, GROUPS);

export const groupSigns = (
  {tokens}: Sentence,
  direction: TransactionType,
): string[] => [
  ...new Set(
    tokens
      .filter(({kind}) => kind === 'word')
      .flatMap(({term}) => termSigns(term)),
  ),
  `found:${direction}`,
];

/** The money category that the words lean toward, for a sentence that names nothing listed. */
export const guessGroup = (
  sentence: Sentence,
  direction: TransactionType,
): string => {
  const fitting = direction === 'income' ? INCOME_GROUPS : EXPENSE_GROUPS;
  const odds = sumLeanings(
    groupSigns(sentence, direction).map(signNamed),
    GROUPS,
  );
  const chances = probabilities(
    fitting.map(group => odds[GROUPS.indexOf(group)] ?? 0),
  );
  const best = Math.max(...chances);
  return (best >= LIKELY && fitting[chances.indexOf(best)]) || 'other';
};
