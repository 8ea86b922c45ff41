import {useIsFocused} from '@react-navigation/native';
import {useEffect, useReducer} from 'react';

import type {Timer} from '../../domain/records';
import {elapsedSec, runningMs} from '../../domain/timers';

/** The timer's seconds, worked out afresh as each one passes while the screen is in view. */
export const useElapsed = (timer: Timer): number => {
  const ticking = useIsFocused() && timer.state === 'running';
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (ticking) {
      const next = setTimeout(
        tick,
        1000 - (runningMs(timer, Date.now()) % 1000),
      );
      return () => clearTimeout(next);
    }
  }, [ticking, ticks, timer]);
  return elapsedSec(timer, Date.now());
};
