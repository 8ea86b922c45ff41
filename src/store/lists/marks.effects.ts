import type {Entry} from '../../domain/records';
import type {Journal} from '../journal';

export interface Marking {
  entryId: string;
  marks: Partial<Pick<Entry, 'pinned' | 'starred' | 'doneOn'>>;
}

/** Changes the stored entry, so that a row shown before another change undoes nothing. */
export const markEntry = (
  journal: Journal,
  {entryId, marks}: Marking,
): Promise<void> =>
  journal.write(async ({entries}) =>
    entries.save({...(await entries.need(entryId)), ...marks}),
  );
