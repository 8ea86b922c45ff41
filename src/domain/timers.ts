import type {Timer} from './records';

/** A clock that was set back counts as no time, never as less. */
export const runningMs = ({state, startedAt}: Timer, now: number): number =>
  state === 'running' && startedAt
    ? Math.max(0, now - Date.parse(startedAt))
    : 0;

export const elapsedSec = (timer: Timer, now: number): number =>
  timer.accumulatedSec + Math.floor(runningMs(timer, now) / 1000);

const stoppedAt = (timer: Timer, accumulatedSec: number): Timer => ({
  ...timer,
  state: accumulatedSec > 0 ? 'paused' : 'idle',
  startedAt: null,
  accumulatedSec,
});

export const TIMER_ACTIONS = {
  start: (timer, now) =>
    timer.state === 'running'
      ? timer
      : {...timer, state: 'running', startedAt: new Date(now).toISOString()},
  pause: (timer, now) => stoppedAt(timer, elapsedSec(timer, now)),
  reset: timer => stoppedAt(timer, 0),
  /** Resets the timer, and holds its time until the form that took it is saved. */
  handOver: (timer, now) => ({
    ...stoppedAt(timer, 0),
    handedOverSec: timer.handedOverSec + elapsedSec(timer, now),
  }),
} satisfies Record<string, (timer: Timer, now: number) => Timer>;
export type TimerAction = keyof typeof TIMER_ACTIONS;

export const withTimeBack = (timer: Timer): Timer => ({
  ...timer,
  state: timer.state === 'idle' ? 'paused' : timer.state,
  accumulatedSec: timer.accumulatedSec + timer.handedOverSec,
  handedOverSec: 0,
});

/** "05:07", "1:05:07". */
export const formatClock = (seconds: number): string => {
  const hours = Math.floor(seconds / 3600);
  const rest = [Math.floor(seconds / 60) % 60, seconds % 60].map(part =>
    String(part).padStart(2, '0'),
  );
  return (hours > 0 ? [hours, ...rest] : rest).join(':');
};
