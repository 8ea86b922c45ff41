import type {BackupReason} from './backup/reasons';

/** Each has a message in every language. */
export type Reason =
  | BackupReason
  | 'required'
  | 'tooLong'
  | 'sentenceTooLong'
  | 'notAnAmount'
  | 'amountNotPositive'
  | 'amountTooLarge'
  | 'tooManyDecimals'
  | 'notANumber'
  | 'notWhole'
  | 'outOfRange'
  | 'notADay'
  | 'notADuration'
  | 'notARate'
  | 'nameTaken'
  | 'sameWallet'
  | 'receivedRequired'
  | 'notASum'
  | 'walletInUse'
  | 'walletArchived'
  | 'lastWallet'
  | 'ratesOutOfRange'
  | 'gone'
  | 'newerDatabase'
  | 'openElsewhere'
  | 'cannotOpen'
  | 'diskFull'
  | 'readFailed'
  | 'writeFailed';

export interface Problem {
  reason: Reason;
  values?: Record<string, string | number>;
}

/** Thrown when the cause is known and can be told to the user. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(reason: Reason, values?: Problem['values']) {
    super(reason);
    this.problem = {reason, values};
  }
}

export const isProblem = (error: object): error is Problem => 'reason' in error;
