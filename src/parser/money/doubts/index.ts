import {ABOUT_AMOUNT} from './amounts';
import type {Proposal} from './doubt';
import {ABOUT_PARTIES} from './parties';
import {OF_EXPENSE_WITHOUT_VERB, WITHOUT_VERB} from './verbless';

const STATED = [...ABOUT_AMOUNT, ...ABOUT_PARTIES];
const IMPLIED = [...STATED, ...WITHOUT_VERB];
const IMPLIED_EXPENSE = [...IMPLIED, ...OF_EXPENSE_WITHOUT_VERB];

/** Whether the transaction would be a guess. A debt makes none. */
export const isGuesswork = (proposal: Proposal): boolean => {
  const {state, direction} = proposal.movement;
  const whenImplied = direction === 'expense' ? IMPLIED_EXPENSE : IMPLIED;
  const doubts = state === 'implied' ? whenImplied : STATED;
  return state !== 'owed' && doubts.some(doubt => doubt(proposal));
};
