import {
  type Draft,
  type Filed,
  type FiledRef,
  NOTHING_FILED,
} from '../../domain/draft';
import {sweepFiles} from '../attachments/attachments.effects';
import type {Journal} from '../journal';
import {learnFromForm} from '../learning/learning.effects';
import {readFiled} from './filing.reads';
import {type Kept, removeFiled, writeDraft} from './filing.writes';

/** Files go only after the commit, and only those whose records went with it. */
const discardFiles = (journal: Journal, {attachments}: Filed): Promise<void> =>
  sweepFiles(journal, {among: attachments.map(({localUri}) => localUri)});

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
  await discardFiles(journal, before);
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
  await discardFiles(journal, before);
};
