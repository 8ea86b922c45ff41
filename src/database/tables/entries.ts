import {entryDay} from '../../domain/draft';
import type {Slice} from '../../domain/paging';
import type {Entry} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, limitTo, type Table} from '../table';
import {matching, searchText} from '../text-search';

/** Lists are newest first, by order of writing, which a wrong clock cannot upset. */
export interface EntryTable extends Table<Entry> {
  inChat(slice: Slice): Promise<Entry[]>;
  pending(slice: Slice): Promise<Entry[]>;
  countPending(): Promise<number>;
  search(typed: string, slice: Slice): Promise<Entry[]>;
}

export const entryRows = defineTable<Entry>({
  name: 'entries',
  columns: {
    id: 'plain',
    text: 'plain',
    body: 'plain',
    origin: 'plain',
    category: 'plain',
    confidence: 'plain',
    status: 'plain',
    question: 'plain',
    choices: 'json',
    createdAt: 'plain',
    writtenOn: 'plain',
    linkedId: 'plain',
    plan: 'json',
    date: 'plain',
    deadline: 'plain',
    durationSec: 'plain',
    distanceM: 'plain',
    amountCents: 'plain',
    currency: 'plain',
    mood: 'plain',
    pinned: 'boolean',
    starred: 'boolean',
    doneOn: 'plain',
    targetKind: 'plain',
    progress: 'plain',
    client: 'plain',
    jobId: 'plain',
    healthKind: 'plain',
    measure: 'plain',
    measureUnit: 'plain',
    measureValue: 'plain',
    diastolic: 'plain',
  },
  derived: {
    day: entryDay,
    searchText: ({text, body, client}) => searchText(text, body, client),
  },
});

export const entryTable = (sql: Sql): EntryTable => {
  const rows = entryRows(sql);
  return {
    ...rows,
    inChat: slice =>
      rows.select(`WHERE origin = 'chat' ORDER BY seq DESC ${limitTo(slice)}`),
    pending: slice =>
      rows.select(
        `WHERE status = 'pending' ORDER BY seq DESC ${limitTo(slice)}`,
      ),
    countPending: async () => {
      const [row] = await sql<{n: number}>(
        "SELECT count(*) n FROM entries WHERE status = 'pending'",
      );
      return row?.n ?? 0;
    },
    search: (typed, slice) => {
      const {query, param} = matching('entry_search', typed);
      return rows.select(
        `WHERE seq IN (${query} ORDER BY rowid DESC ${limitTo(
          slice,
        )}) ORDER BY seq DESC`,
        [param],
      );
    },
  };
};
