import type {Tables} from '../../database/repository';
import {
  type Day,
  firstDayOf,
  lastDayOf,
  type Month,
} from '../../domain/calendar';
import {
  type EntryCategory,
  LIST_SECTIONS,
  type ListedEntry,
  type Section,
  type Span,
} from '../../domain/lists';
import {
  type Cursor,
  type Page,
  readPage,
  type Slice,
} from '../../domain/paging';
import type {HealthKind} from '../../domain/records';
import type {Journal} from '../journal';

export interface MonthView {
  month: Month;
  today: Day;
}

export interface EntryListView extends MonthView {
  category: EntryCategory;
  /** It looks in every month, and sets the filters aside. */
  search: string;
  /** One day of the month. */
  day?: Day | null;
  /** The starred notes, of every month. */
  starred?: boolean;
  healthKind?: HealthKind | null;
}

export const spanOf = ({month, today}: MonthView): Span => ({
  from: firstDayOf(month),
  to: lastDayOf(month),
  today,
});

const partsOf = (
  {lists}: Tables,
  view: EntryListView,
): ((slice: Slice) => Promise<ListedEntry[]>)[] => {
  const {category, search, day, starred, healthKind} = view;
  const span = {...spanOf(view), ...(day && {from: day, to: day}), healthKind};
  const listed: readonly Section[] = starred
    ? ['starred']
    : LIST_SECTIONS[category];
  return (search ? [null] : listed).map(section => async slice => {
    const entries = await (section
      ? lists.rows(section, span, slice)
      : lists.search(category, search, slice));
    return entries.map(entry => ({section, entry}));
  });
};

export const readEntryList = (
  journal: Journal,
  view: EntryListView,
  cursor: Cursor,
): Promise<Page<ListedEntry>> =>
  journal.read(tables => readPage(cursor, ...partsOf(tables, view)));
