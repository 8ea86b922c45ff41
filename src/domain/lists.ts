import type {Day} from './calendar';
import type {Entry, HealthKind} from './records';

/** The sections of each list, top to bottom. No entry belongs to two of a list's. */
export const LIST_SECTIONS = {
  life: ['diary'],
  note: ['pinned', 'reminders', 'notes', 'ticked'],
  goals: ['open', 'reached'],
  health: ['coming', 'log'],
} as const;

/** A category whose list holds entries and no other record. */
export type EntryCategory = keyof typeof LIST_SECTIONS;
export type Section = (typeof LIST_SECTIONS)[EntryCategory][number] | 'starred';
/** What can be read or counted: a section, or every open reminder, pinned or not. */
export type Subset = Section | 'toDo';

/** The days that a list covers. What is pinned, open or coming shows whatever they are. */
export interface Span {
  from: Day;
  to: Day;
  today: Day;
  healthKind?: HealthKind | null;
}

export interface ListedEntry {
  /** Null among a search's results. */
  section: Section | null;
  entry: Entry;
}

/** The deadline or, as in "call Mum on Friday", a date that was still to come when written. */
export const dueDay = ({deadline, date, writtenOn}: Entry): Day | null =>
  deadline ?? (date !== null && date > writtenOn ? date : null);

/** A note that can be ticked. */
export const isReminder = (note: Entry): boolean =>
  dueDay(note) !== null || note.doneOn !== null;
