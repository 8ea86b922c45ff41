import {
  type Draft,
  type Filed,
  type FiledRef,
  NOTHING_FILED,
} from '../../domain/draft';
import type {Journal} from '../journal';
import {learnFromForm} from '../learning/learning.effects';
import {readFiled} from './filing.reads';
import {type Kept, removeFiled, writeDraft} from './filing.writes';

/** Files go only after the commit. One that will not go is swept up at a later launch. */
const discardFiles = (
  journal: Journal,
  before: Filed,
  kept: Draft['attachments'],
): Promise<void> =>
  journal.files
    .remove(
      before.attachments
        .map(({localUri}) => localUri)
        .filter(path => !kept.some(({localUri}) => localUri === path)),
    )
    .catch(() => {});

export interface Saving {
  ref: FiledRef | null;
  draft: Draft;
  /** The finished timer whose time this draft holds. */
  timerId?: string;
}

/** Saves a form. Gives the entry's id. */
export const saveDraft = async (
  journal: Journal,
  {ref, draft, timerId}: Saving,
): Promise<string> => {
  const {before, entry} = await journal.write(async tables => {
    const filed = ref ? await readFiled(tables, ref) : NOTHING_FILED;
    const written = await writeDraft(tables, filed, draft);
    await learnFromForm(tables, filed, draft);
    const timer = await tables.timers.get(timerId ?? null);
    if (timer) {
      await tables.timers.save({...timer, handedOverSec: 0});
    }
    return {before: filed, entry: written};
  });
  const keepsFiles = draft.category === 'money' && !draft.unpaid;
  await discardFiles(journal, before, keepsFiles ? draft.attachments : []);
  return entry.id;
};

export const deleteFiled = async (
  journal: Journal,
  {ref, kept}: {ref: FiledRef; kept: Kept},
): Promise<void> => {
  const before = await journal.write(async tables => {
    const filed = await readFiled(tables, ref);
    await removeFiled(tables, filed, kept);
    return filed;
  });
  await discardFiles(
    journal,
    before,
    kept === 'record' ? before.attachments : [],
  );
};
