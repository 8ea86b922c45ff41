import type {Sentence} from '../../text/token';
import type {Amount} from '../amount';
import type {Movement} from '../movement';

/** The transaction that a sentence would make. */
export interface Proposal {
  sentence: Sentence;
  amount: Amount;
  movement: Movement;
  /** The user has taught one of its words as money. */
  isTaught: boolean;
}

/** A reason to ask before booking. */
export type Doubt = (proposal: Proposal) => unknown;

/** Where 200 is a lot of money, as it is not in yen. */
export const isInHardCurrency = ({currency}: Amount): boolean =>
  /^(EUR|USD|GBP|CHF)$/.test(currency ?? '');
