import {ABOUT_AMOUNT} from './amounts';
import type {Doubt, Proposal} from './doubt';
import {ABOUT_EARNINGS} from './earnings';
import {ABOUT_PARTIES} from './parties';
import {OF_EXPENSE_WITHOUT_VERB, WITHOUT_VERB} from './verbless';
import {ABOUT_ANY_WAY, ABOUT_WAY} from './ways';

const STATED = [
  ...ABOUT_ANY_WAY,
  ...ABOUT_AMOUNT,
  ...ABOUT_PARTIES,
  ...ABOUT_EARNINGS,
];
const IMPLIED = [...STATED, ...WITHOUT_VERB];
const IMPLIED_EXPENSE = [...IMPLIED, ...OF_EXPENSE_WITHOUT_VERB];

/** Whether the transaction would be a guess. A debt makes none. */
export const isGuesswork = (proposal: Proposal): boolean => {
  const {state, direction, verbs} = proposal.movement;
  const whenImplied = direction === 'expense' ? IMPLIED_EXPENSE : IMPLIED;
  const doubts = state === 'implied' ? whenImplied : STATED;
  const holds = (doubt: Doubt): unknown => doubt(proposal);
  return (
    state !== 'owed' &&
    (doubts.some(holds) ||
      (verbs.length === 0 && ABOUT_WAY[direction].some(holds)))
  );
};
