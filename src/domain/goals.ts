import {MAX_AMOUNT_CENTS} from './limits';
import {type EntryDetails, TARGET_KINDS, type TargetKind} from './records';

export const FULL_PERCENT = 100;

/** The detail that holds each kind of target. */
export const TARGET_DETAILS = {
  amount: 'amountCents',
  distance: 'distanceM',
  duration: 'durationSec',
} as const;

export type Goal = Pick<
  EntryDetails,
  | 'targetKind'
  | 'progress'
  | 'currency'
  | (typeof TARGET_DETAILS)[keyof typeof TARGET_DETAILS]
>;

/** A goal's figures, in its target's unit. */
export interface Standing {
  kind: TargetKind;
  /** Null while it has not been set. */
  target: number | null;
  progress: number;
  left: number;
  /** Rounded down, so that 100 means reached. */
  percent: number;
  reached: boolean;
}

const targetOf = (goal: Goal, kind: TargetKind): number | null =>
  kind === 'percent' ? FULL_PERCENT : goal[TARGET_DETAILS[kind]] || null;

export const standingOf = (goal: Goal): Standing => {
  // A blank form, a timer or a bare backup names no kind.
  const kind =
    goal.targetKind ?? TARGET_KINDS.find(it => targetOf(goal, it)) ?? 'percent';
  const target = targetOf(goal, kind);
  const progress = goal.progress ?? 0;
  const percent = target
    ? Math.min(FULL_PERCENT, Math.floor((progress * FULL_PERCENT) / target))
    : 0;
  return {
    kind,
    target,
    progress,
    left: Math.max(0, (target ?? 0) - progress),
    percent,
    reached: percent === FULL_PERCENT,
  };
};

/** A target can be passed, except one in percent. */
export const progressAfter = (goal: Goal, added: number): number => {
  const {kind, progress} = standingOf(goal);
  return Math.min(
    progress + added,
    kind === 'percent' ? FULL_PERCENT : MAX_AMOUNT_CENTS,
  );
};
