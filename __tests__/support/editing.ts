import {today} from '../../src/domain/calendar';
import {openDraft, recategorise} from '../../src/store/filing/filing.drafts';
import {saveDraft} from '../../src/store/filing/filing.effects';

export const draftOf = async (journal, ref) =>
  (await openDraft(journal, {ref, start: {category: 'note'}, language: 'en'}))
    .draft;

/** As in the Entry Editor: open, change the category if one is given, edit, save. */
export const edit = async (journal, entryId, {category, ...values}) => {
  const ref = {entryId};
  const opened = await draftOf(journal, ref);
  const draft = category
    ? await recategorise(journal, {
        draft: opened,
        category,
        today: today(),
        language: 'en',
      })
    : opened;
  return saveDraft(journal, {ref, draft: {...draft, ...values}});
};
