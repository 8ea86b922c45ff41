import {formatDuration} from './measures';

/** A month's time, in which the seconds that timers leave are noise. */
export const formatTotalTime = (seconds: number): string =>
  formatDuration(seconds < 60 ? seconds : Math.round(seconds / 60) * 60);
