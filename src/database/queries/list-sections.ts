import type {EntryCategory, Span, Subset} from '../../domain/lists';
import type {SqlValue} from '../driver';

/** `dueDay` in SQL, spelled as its index spells it. */
export const DUE = 'coalesce(deadline, iif(day > writtenOn, day, NULL))';
export const NEWEST = 'day DESC, seq DESC';

export interface Selection {
  /** The SQL after "FROM entries", up to the order. */
  clauses: string;
  params: SqlValue[];
  order: string;
}

// Each index is named, so that a condition which cannot use it is an error rather than a slow list.
const within = (index: string, category: EntryCategory): string =>
  `INDEXED BY ${index} WHERE category = '${category}' AND status = 'confirmed'`;

const byDay = (category: EntryCategory, {from, to}: Span): Selection => ({
  clauses: `${within('entries_by_day', category)}
    AND linkedId IS NULL AND day BETWEEN ? AND ?`,
  params: [from, to],
  order: NEWEST,
});

const byDue = (category: EntryCategory): Selection => ({
  clauses: `${within('entries_by_due', category)} AND doneOn IS NULL`,
  params: [],
  order: `${DUE} NULLS LAST, seq`,
});

const byTick = (category: EntryCategory, {from, to}: Span): Selection => ({
  clauses: `${within('entries_by_tick', category)} AND doneOn BETWEEN ? AND ?`,
  params: [from, to],
  order: 'doneOn DESC, seq DESC',
});

const marked = (mark: 'pinned' | 'starred'): Selection => ({
  clauses: `${within(`entries_${mark}`, 'note')} AND ${mark}`,
  params: [],
  order: NEWEST,
});

const narrow = (
  {clauses, params, order}: Selection,
  condition: string,
  ...more: SqlValue[]
): Selection => ({
  clauses: `${clauses} AND ${condition}`,
  params: [...params, ...more],
  order,
});

const toDo = (): Selection => narrow(byDue('note'), `${DUE} > ''`);

const ofKind = (selection: Selection, {healthKind}: Span): Selection =>
  healthKind ? narrow(selection, 'healthKind = ?', healthKind) : selection;

export const SELECTIONS: Record<Subset, (span: Span) => Selection> = {
  diary: span => byDay('life', span),
  pinned: () => marked('pinned'),
  starred: () => marked('starred'),
  toDo,
  reminders: () => narrow(toDo(), 'NOT pinned'),
  notes: span =>
    narrow(
      byDay('note', span),
      `${DUE} IS NULL AND doneOn IS NULL AND NOT pinned`,
    ),
  ticked: span => narrow(byTick('note', span), 'NOT pinned'),
  open: () => byDue('goals'),
  reached: span => byTick('goals', span),
  coming: span =>
    ofKind(narrow(byDue('health'), `${DUE} >= ?`, span.today), span),
  log: span =>
    ofKind(
      narrow(byDay('health', span), `coalesce(${DUE}, '') < ?`, span.today),
      span,
    ),
};
