import {dayOf} from '../calendar';
import type {Backup} from './shapes';

/** Training lists and totals sessions alone, so an entry that came without one is given its own. */
export const addMissingSessions = (
  backup: Backup,
  newId: () => string,
): void => {
  for (const entry of backup.entries) {
    const {category, status, linkedId, durationSec, distanceM} = entry;
    if (
      category === 'training' &&
      status === 'confirmed' &&
      linkedId === null
    ) {
      entry.linkedId = newId();
      backup.sessions.push({
        id: entry.linkedId,
        entryId: entry.id,
        date: entry.date ?? entry.writtenOn ?? dayOf(new Date(entry.createdAt)),
        durationSec,
        distanceM,
        routineId: null,
        note: entry.body ?? entry.text,
      });
    }
  }
};
