import {
  EXPENSE_GROUPS,
  groupOf,
  INCOME_GROUPS,
} from '../../domain/money-groups';
import type {LearnedWord, TransactionType} from '../../domain/records';
import {isCircumstance, lexiconKey, type Recalled} from '../learning';
import type {Reading} from '../reading';
import type {Sentence, Token} from '../text/token';
import {thingBought} from './things';

export type Purpose = Pick<Reading, 'group' | 'subcategory'>;

/** A group of the user's own fits either way. */
export const fitsDirection = (
  group: string,
  direction: TransactionType,
): boolean => {
  const [own, opposite]: string[][] =
    direction === 'income'
      ? [INCOME_GROUPS, EXPENSE_GROUPS]
      : [EXPENSE_GROUPS, INCOME_GROUPS];
  return !!own?.includes(group) || !opposite?.includes(group);
};

export const groupTaught = ({
  category,
  categoryName,
  subcategory,
}: LearnedWord): string | null =>
  category === 'money'
    ? categoryName ?? (subcategory && (groupOf(subcategory) ?? 'other'))
    : null;

/** Beside another thing, a learned word may only say where, whose or for whom: "train to Milan", "Milan train". */
const isItselfBought = ({lesson, span}: Recalled, rival: Token): boolean =>
  lexiconKey(lesson.subcategory ?? '') === lesson.word ||
  span.some(thingBought) ||
  span.every(token => token.index < rival.index - 1 && !isCircumstance(token));

export const purposeTaught = (
  {tokens}: Sentence,
  direction: TransactionType,
  found: Recalled[],
): Purpose | null => {
  const fitting = found.filter(({lesson}) => {
    const group = groupTaught(lesson);
    return group && fitsDirection(group, direction);
  });
  const rival =
    fitting.length > 0 && direction === 'expense'
      ? tokens.find(
          token =>
            thingBought(token) &&
            !fitting.some(({span}) => span.includes(token)),
        )
      : undefined;
  const lesson = fitting.find(
    it => !rival || isItselfBought(it, rival),
  )?.lesson;
  return lesson
    ? {group: groupTaught(lesson), subcategory: lesson.subcategory}
    : null;
};
