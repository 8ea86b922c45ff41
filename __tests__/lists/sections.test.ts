import {shiftDay} from '../../src/domain/calendar';
import {detailsFor, entryDay} from '../../src/domain/draft';
import {dueDay} from '../../src/domain/lists';
import {newEntry} from '../../src/store/filing/filing.writes';
import {markEntry} from '../../src/store/lists/lists.effects';
import {
  readGoalSummary,
  readHealthSummary,
  readLifeSummary,
  readNoteSummary,
} from '../../src/store/lists/summaries.reads';
import {addByForm, freshJournal, say, setNow} from '../support/journal';
import {linesOf, listed, thisMonth} from './listed';

let journal;
const add = async (category, ...drafts) => {
  const ids = [];
  for (const draft of drafts) {
    ids.push(await addByForm(journal, category, draft));
  }
  return ids;
};

beforeEach(async () => {
  setNow('2027-01-11T09:00');
  journal = await freshJournal();
});

test('the diary runs newest first, and its calendar has each day with its mood', async () => {
  await add(
    'life',
    {text: 'first', date: '2027-01-01', mood: 2},
    {text: 'last', date: '2027-01-31'},
    {text: 'second', date: '2027-01-01', mood: 5},
    {text: 'December', date: '2026-12-31', mood: 1},
  );
  expect(await linesOf(journal, 'life')).toEqual([
    'diary: last',
    'diary: second',
    'diary: first',
  ]);
  expect(await linesOf(journal, 'life', {day: '2027-01-31'})).toEqual([
    'diary: last',
  ]);
  expect(await readLifeSummary(journal, thisMonth())).toEqual({
    count: 3,
    mood: 4,
    days: [
      {day: '2027-01-01', count: 2, mood: 4},
      {day: '2027-01-31', count: 1, mood: null},
    ],
  });
});

test('pinned notes and open reminders show in every month, and none twice', async () => {
  await add(
    'note',
    {text: 'old', date: '2026-03-01', starred: true},
    {text: 'old pin', date: '2026-03-01', pinned: true},
    {text: 'pinned reminder', pinned: true, deadline: '2027-01-20'},
    {text: 'later', deadline: '2027-05-01'},
    {text: 'late', date: '2026-11-01', deadline: '2026-12-01'},
    {text: 'on Friday', date: '2027-01-15'},
    {text: 'plain'},
  );
  const always = [
    'pinned: pinned reminder',
    'pinned: old pin',
    'reminders: late',
    'reminders: on Friday',
    'reminders: later',
  ];
  expect(await linesOf(journal, 'note')).toEqual([...always, 'notes: plain']);
  expect(await linesOf(journal, 'note', {month: '2026-03'})).toEqual([
    ...always,
    'notes: old',
  ]);
  expect(await linesOf(journal, 'note', {starred: true})).toEqual([
    'starred: old',
  ]);
  expect(await readNoteSummary(journal, thisMonth())).toMatchObject({
    notes: 2,
    reminders: 4,
    next: {text: 'late'},
  });
});

test('an old reminder stays in view in the month it is ticked', async () => {
  const [entryId] = await add('note', {
    text: 'tax',
    date: '2026-11-01',
    deadline: '2026-12-01',
  });
  await markEntry(journal, {entryId, marks: {doneOn: '2027-01-11'}});
  expect(await linesOf(journal, 'note')).toEqual(['ticked: tax']);
  expect(await linesOf(journal, 'note', {month: '2026-11'})).toEqual([]);
});

test('a mark changes nothing else, and refuses an entry that is gone', async () => {
  const [entryId] = await add('note', {text: 'keep', starred: true});
  const stored = () => journal.read(({entries}) => entries.need(entryId));
  const before = await stored();
  await markEntry(journal, {entryId, marks: {pinned: true}});
  expect(await stored()).toEqual({...before, pinned: true});
  await expect(
    markEntry(journal, {entryId: 'none', marks: {pinned: true}}),
  ).rejects.toThrow('gone');
});

test('open goals run by deadline, and reached ones by month', async () => {
  await add(
    'goals',
    {text: 'some day', date: '2025-01-01'},
    {text: 'June', deadline: '2027-06-30'},
    {text: 'missed', deadline: '2027-01-10'},
    {text: 'won', date: '2026-02-01', doneOn: '2027-01-02'},
    {text: 'won before', doneOn: '2026-12-31'},
  );
  expect(await linesOf(journal, 'goals')).toEqual([
    'open: missed',
    'open: June',
    'open: some day',
    'reached: won',
  ]);
  expect(await readGoalSummary(journal, thisMonth())).toMatchObject({
    late: 1,
    sections: {open: 3, reached: 1},
    next: {text: 'missed'},
  });
});

test('an appointment is coming through its day, and then joins the log', async () => {
  await add(
    'health',
    {text: 'eyes', healthKind: 'visit', date: '2027-03-02'},
    {text: 'dentist', healthKind: 'visit', date: '2027-01-15'},
    {text: 'night', healthKind: 'sleep', durationSec: 6 * 3600},
    {text: 'nap', healthKind: 'sleep', durationSec: 3600},
    {
      text: 'lie-in',
      healthKind: 'sleep',
      durationSec: 32400,
      date: '2027-01-03',
    },
  );
  const visits = today =>
    linesOf(journal, 'health', {healthKind: 'visit', today});
  expect(await visits('2027-01-15')).toEqual([
    'coming: dentist',
    'coming: eyes',
  ]);
  expect(await visits('2027-01-16')).toEqual(['coming: eyes', 'log: dentist']);
  expect(await readHealthSummary(journal, thisMonth())).toMatchObject({
    visits: 0,
    sleepSec: 8 * 3600,
    next: {text: 'dentist'},
  });
});

test('a search looks in every month of one category, and finds nothing pending', async () => {
  await add('note', {text: 'Caffè blue', date: '2020-01-01'}, {text: 'tea'});
  await add('life', {text: 'caffe blue'});
  await say(journal, 'blue');
  for (const search of ['CAFFE', 'blue', 'ff']) {
    expect(await linesOf(journal, 'note', {search, starred: true})).toEqual([
      'null: Caffè blue',
    ]);
  }
  expect(await linesOf(journal, 'note')).toEqual(['notes: tea']);
});

describe('over many pages of mixed entries', () => {
  const inMonth = day => day?.startsWith('2027-01') ?? false;
  const belongs = {
    life: it => inMonth(entryDay(it)),
    note: it =>
      it.pinned ||
      (it.doneOn ? inMonth(it.doneOn) : dueDay(it) || inMonth(entryDay(it))),
    goals: it => !it.doneOn || inMonth(it.doneOn),
    health: it => dueDay(it) >= '2027-01-11' || inMonth(entryDay(it)),
  };

  test.each([
    ['life', readLifeSummary],
    ['note', readNoteSummary],
    ['goals', readGoalSummary],
    ['health', readHealthSummary],
  ])(
    '%s lists each of its rows once, and counts them',
    async (category, read) => {
      let state = 7;
      const below = bound => (state = (state * 48271) % 2147483647) % bound;
      const day = () => shiftDay('2026-12-15', below(60));
      const maybe = () => (below(3) === 0 ? day() : null);
      const all = Array.from({length: 400}, () => {
        const entry = {...newEntry('form', 'x'), category, writtenOn: day()};
        const details = {date: maybe(), deadline: maybe(), doneOn: maybe()};
        return {
          ...entry,
          ...detailsFor(category, {
            ...entry,
            ...details,
            pinned: below(6) === 0,
          }),
          status: below(10) === 0 ? 'pending' : 'confirmed',
        };
      });
      await journal.write(({entries}) => entries.saveAll(all));
      const expected = all
        .filter(it => it.status === 'confirmed' && belongs[category](it))
        .map(({id}) => id);
      const shown = (await listed(journal, category)).map(
        ({entry}) => entry.id,
      );
      expect(shown.length).toBeGreaterThan(120);
      expect(shown.sort()).toEqual(expected.sort());
      expect((await read(journal, thisMonth())).count).toBe(shown.length);
    },
  );
});
