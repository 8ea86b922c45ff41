import {newId} from '../../device/new-id';
import type {Timer} from '../../domain/records';
import {
  TIMER_ACTIONS,
  type TimerAction,
  withTimeBack,
} from '../../domain/timers';
import type {Journal} from '../journal';

/** Makes a timer, already running. Gives its id. */
export const addTimer = async (
  journal: Journal,
  name: string,
): Promise<string> => {
  const timer: Timer = {
    id: newId(),
    name: name.trim(),
    state: 'running',
    startedAt: new Date().toISOString(),
    accumulatedSec: 0,
    handedOverSec: 0,
  };
  await journal.write(tables => tables.timers.save(timer));
  return timer.id;
};

/** Gives the timer as the action leaves it. */
export const changeTimer = (
  journal: Journal,
  {id, action}: {id: string; action: TimerAction},
): Promise<Timer> =>
  journal.write(async tables => {
    const timer = TIMER_ACTIONS[action](
      await tables.timers.need(id),
      Date.now(),
    );
    await tables.timers.save(timer);
    return timer;
  });

export const deleteTimer = (journal: Journal, id: string): Promise<void> =>
  journal.write(tables => tables.timers.remove(id));

/** Returns the time of each form that was left unsaved. Gives whether there was any. */
export const giveTimeBack = async (journal: Journal): Promise<boolean> => {
  const owed = await journal.read(tables => tables.timers.handedOver());
  if (owed.length > 0) {
    // Read again, or two calls at once would each return it.
    await journal.write(async ({timers}) =>
      timers.saveAll((await timers.handedOver()).map(withTimeBack)),
    );
  }
  return owed.length > 0;
};
