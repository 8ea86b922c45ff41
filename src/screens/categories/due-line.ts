import {dueDay} from '../../domain/lists';
import type {Entry} from '../../domain/records';
import type {Format} from '../../locales/format';
import {LINE_LENGTH, previewOf} from './preview-of';

/** A tile's line for what is due next: "Tomorrow: Call the vet". */
export const dueLine = (entry: Entry, {t, day, today}: Format): string => {
  const due = dueDay(entry);
  const when = due && (due < today ? t('lists.overdue') : day(due));
  return [when, previewOf(entry, LINE_LENGTH)].filter(Boolean).join(': ');
};
