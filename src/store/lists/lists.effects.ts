import {today} from '../../domain/calendar';
import {progressAfter, standingOf} from '../../domain/goals';
import type {Entry} from '../../domain/records';
import type {Journal} from '../journal';

/** Starts from the stored entry, so that a row shown before another change undoes nothing. */
const amend = (
  journal: Journal,
  entryId: string,
  change: (entry: Entry) => Partial<Entry>,
): Promise<void> =>
  journal.write(async ({entries}) => {
    const entry = await entries.need(entryId);
    await entries.save({...entry, ...change(entry)});
  });

export interface Marking {
  entryId: string;
  marks: Partial<Pick<Entry, 'pinned' | 'starred' | 'doneOn'>>;
}

export const markEntry = (
  journal: Journal,
  {entryId, marks}: Marking,
): Promise<void> => amend(journal, entryId, () => marks);

/** `added` is in the target's unit. Reaching the target marks the goal reached. */
export const addProgress = (
  journal: Journal,
  {entryId, added}: {entryId: string; added: number},
): Promise<void> =>
  amend(journal, entryId, goal => {
    const progress = progressAfter(goal, added);
    const {kind, reached} = standingOf({...goal, progress});
    return {
      progress,
      targetKind: kind,
      doneOn: goal.doneOn ?? (reached ? today() : null),
    };
  });
