import {groupOf} from '../../domain/money-groups';

export const groupFor = (id: string): string => groupOf(id) ?? id;

/** Where no rule holds, the words' leanings decide. */
export const firstThatHolds = (
  guesses: [unknown, string][],
): string | undefined => guesses.find(([holds]) => holds)?.[1];
